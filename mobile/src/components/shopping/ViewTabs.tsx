import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ShoppingView } from '@/hooks/useShoppingList';
import { colors, space, TOUCH_SIZE } from '@/theme';

const VIEWS = [
  ['aisle', 'By aisle'],
  ['recipe', 'By recipe'],
] as const;

interface Props {
  view: ShoppingView;
  onChange: (view: ShoppingView) => void;
}

export function ViewTabs({ view, onChange }: Props): ReactElement {
  return (
    <View role="tablist" style={styles.tabs}>
      {VIEWS.map(([each, title]) => (
        <Touchable
          key={each}
          role="tab"
          aria-selected={each === view}
          onPress={() => onChange(each)}
          style={[styles.tab, each === view && styles.selected]}
        >
          <Text color={each === view ? 'ink' : 'muted'}>{title}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    paddingHorizontal: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.faint,
  },
  tab: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.ink },
});
