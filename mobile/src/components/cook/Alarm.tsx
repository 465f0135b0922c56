import { ringingText, type Timer } from '@meal-prep/core/cooking/timers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
      <View style={styles.words}>
        <Text variant="label" color="surface">
          {timer.title}
        </Text>
        <Text variant="large" color="surface">
          {`${rawHands ? 'Wash your hands. ' : ''}${ringingText(timer, now)}`}
        </Text>
      </View>
      <TimerActions timer={timer} now={now} style={styles.actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  alarm: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingLeft: 12,
    borderRadius: corners.card,
    backgroundColor: colors.expired,
  },
  words: { flexGrow: 100, flexShrink: 1, flexBasis: 160 },
  actions: { flexGrow: 1, flexBasis: 92, gap: space.xs },
});
