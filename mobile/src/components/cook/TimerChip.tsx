import type { Timer } from '@meal-prep/core/cooking/timers';
import { countdown } from '@meal-prep/core/cooking/words';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { corners, outlined, space, TOUCH_SIZE } from '@/theme';

interface Props {
  timer: Timer;
  now: number;
  color: string;
  /** Three to a row, so that many fit. */
  narrow: boolean;
  onPress: () => void;
}

export const readingOf = ({ endsAt }: Timer, now: number): string =>
  now < endsAt ? countdown(endsAt - now) : 'Ready';

export function TimerChip({ timer, now, color, narrow, onPress }: Props): ReactElement {
  const { title, place, startsAt, endsAt } = timer;
  const reading = readingOf(timer, now);
  const share = now < endsAt ? Math.min(1, (endsAt - now) / (endsAt - startsAt)) : 0;
  return (
    <Touchable
      aria-label={`${title}, ${place}, ${reading}`}
      onPress={onPress}
      style={[styles.chip, { borderColor: color, flexBasis: narrow ? '30%' : '45%' }]}
    >
      <Text variant="small" numberOfLines={1} style={{ color }}>
        {title}
      </Text>
      <View style={styles.reading}>
        <Text variant={narrow ? 'heading' : 'title'} style={styles.time}>
          {reading}
        </Text>
        <Text variant="tiny" color="muted">
          {place}
        </Text>
      </View>
      <View style={[styles.progress, { width: `${100 * share}%`, backgroundColor: color }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...outlined,
    flexGrow: 1,
    minWidth: 0,
    overflow: 'hidden',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.sm,
    paddingTop: 2,
    paddingBottom: space.xs,
    borderRadius: corners.md,
  },
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
  time: { fontVariant: ['tabular-nums'] },
  progress: { position: 'absolute', left: 0, bottom: 0, height: 4 },
});
