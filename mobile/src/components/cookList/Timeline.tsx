import { dishesInTurn, lanesOf } from '@meal-prep/core/cooking/preview';
import type { Portion } from '@meal-prep/core/cooking/session';
import { lengthOf } from '@meal-prep/core/cooking/words';
import type { Slot } from '@meal-prep/core/planner/types';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { dishColor } from '@/components/cook/dishColor';
import { Text } from '@/components/ui/Text';
import type { Planned } from '@/stores/plans';
import { colors, space } from '@/theme';

interface LaneProps {
  name: string;
  rows: Slot[][];
  portions: Portion[];
  /** The minutes that the full width stands for, and how many of them this lane's plan takes. */
  scale: number;
  minutes: number;
}

function Lane({ name, rows, portions, scale, minutes }: LaneProps): ReactElement {
  const share = (length: number) => `${(100 * length) / scale}%` as const;
  return (
    <View style={styles.lane}>
      <Text variant="tiny" color="muted">
        {name}
      </Text>
      {(rows.length > 0 ? rows : [[]]).map((slots, row) => (
        <View key={row} style={rows.length > 1 ? styles.thinRow : styles.row}>
          <View style={[styles.block, styles.track, { width: share(minutes) }]} />
          {slots.map(({ recipeId, slotStartMin, slotEndMin }, index) => (
            <View
              key={index}
              style={[
                styles.block,
                {
                  left: share(slotStartMin),
                  width: share(slotEndMin - slotStartMin),
                  backgroundColor: dishColor(portions, recipeId),
                },
              ]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

/** Both ways of cooking on one scale, so that the saving shows as empty space. */
export const Timeline = memo(function Timeline({ planned }: { planned: Planned }): ReactElement {
  const { portions, kitchen, merged, inTurn } = planned;
  const scale = Math.max(1, inTurn.minutes);
  const saved = scale - merged.minutes;
  const common = { portions, scale };
  const label = `Timeline of hands, microwave, oven and waiting: ${lengthOf(merged.minutes)} in all`;
  return (
    <View role="img" accessible aria-label={label} style={styles.timeline}>
      <View style={styles.timeline}>
        {saved > 0 && (
          <View style={[styles.saving, { width: `${(100 * saved) / scale}%` }]}>
            {saved / scale >= 0.25 && (
              <Text variant="label" color="ok" centered maxFontSizeMultiplier={1.2}>
                {`${lengthOf(saved)}\nsaved`}
              </Text>
            )}
          </View>
        )}
        {lanesOf({ portions, kitchen, plan: merged }).map((lane) => (
          <Lane key={lane.name} {...lane} {...common} minutes={merged.minutes} />
        ))}
      </View>
      {portions.length > 1 && (
        <Lane name="One after another" rows={[dishesInTurn(inTurn)]} {...common} minutes={scale} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  timeline: { gap: space.xs },
  lane: { gap: 2 },
  row: { height: 16 },
  thinRow: { height: 9 },
  block: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: 3,
    borderRightWidth: 1,
    borderColor: colors.surface,
  },
  track: { left: 0, backgroundColor: colors.faint },
  saving: {
    position: 'absolute',
    top: 18,
    bottom: 0,
    right: 0,
    justifyContent: 'center',
    borderLeftWidth: 2,
    borderColor: colors.ok,
  },
});
