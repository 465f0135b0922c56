import { ringingText, type Timer } from '@meal-prep/core/cooking/timers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, corners, space } from '@/theme';
import { TimerActions } from './TimerActions';

interface Props {
  timer: Timer;
  now: number;
  /** The cook is in the middle of handling raw food. */
  rawHands: boolean;
}

/** A timer that has rung. It stays until the cook answers it. */
export function Alarm({ timer, now, rawHands }: Props): ReactElement {
  return (
    <View role="alert" aria-label={timer.title} style={styles.alarm}>
      <View style={styles.title}>
        <Icon name="bell" color="surface" />
        <Text variant="heading" color="surface" style={styles.fill}>
          {timer.title}
        </Text>
      </View>
      <Text variant="large" color="surface">
        {`${rawHands ? 'Wash your hands first. ' : ''}${ringingText(timer, now)}`}
      </Text>
      <TimerActions timer={timer} now={now} />
    </View>
  );
}

const styles = StyleSheet.create({
  alarm: {
    gap: space.xs,
    padding: 12,
    borderRadius: corners.card,
    backgroundColor: colors.expired,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
});
