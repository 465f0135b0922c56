import type { Recipe } from '@meal-prep/core/catalog/schema';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCookListItem } from '@/hooks/useCookList';
import { addToCookList, removeFromCookList } from '@/stores/cookList';
import { colors, corners, outlined, space, TOUCH_SIZE } from '@/theme';

/** Sits on a card's picture. It says whether the recipe is in To Cook, and adds or removes it. */
export function QuickAdd({ recipe }: { recipe: Recipe }): ReactElement {
  const queued = useCookListItem(recipe.id) !== undefined;
  return (
    <Touchable
      aria-label={queued ? `In To Cook. Remove ${recipe.title}` : `Add ${recipe.title} to To Cook`}
      onPress={() =>
        queued
          ? removeFromCookList(recipe.id)
          : addToCookList([{ recipe, servings: recipe.baseServings }])
      }
      style={styles.target}
    >
      <View style={[styles.pill, queued && styles.queued]}>
        <Icon name={queued ? 'check' : 'plus'} size={18} color={queued ? 'surface' : 'ink'} />
        {queued && (
          <Text variant="tiny" color="surface" maxFontSizeMultiplier={1.5}>
            In To Cook
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', top: 0, right: 0, minHeight: TOUCH_SIZE, padding: 7 },
  pill: {
    ...outlined,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: 32,
    minHeight: 32,
    borderRadius: corners.pill,
  },
  queued: { backgroundColor: colors.ink, paddingLeft: space.sm, paddingRight: 10 },
});
