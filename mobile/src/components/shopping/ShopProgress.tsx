import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useShopProgress } from '@/hooks/useShoppingList';
import { colors, corners, space } from '@/theme';

export function ShopProgress(): ReactElement | null {
  const { bought, total } = useShopProgress();
  if (total === 0) return null;
  const color = bought === total ? 'ok' : 'ink';
  const count = `${bought} of ${total}`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Bought"
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={bought}
      aria-valuetext={count}
      style={styles.progress}
    >
      <View style={styles.track}>
        <View
          style={[
            styles.fill,
            { width: `${(100 * bought) / total}%`, backgroundColor: colors[color] },
          ]}
        />
      </View>
      <Text variant="small" color={color}>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    paddingBottom: space.xs,
  },
  track: {
    flex: 1,
    height: 6,
    overflow: 'hidden',
    borderRadius: corners.pill,
    backgroundColor: colors.faint,
  },
  fill: { height: '100%' },
});
