import type { Portion } from '@meal-prep/core/cooking/session';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { dishColor } from '@/components/cook/dishColor';
import { CookListRow } from '@/components/cookList/CookListRow';
import { SessionPreview } from '@/components/cookList/SessionPreview';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Wrap } from '@/components/ui/Wrap';
import { useRecipesById } from '@/hooks/useCatalog';
import { useCookList } from '@/hooks/useCookList';
import { rebuildShoppingList } from '@/stores/shopping';
import { startCooking } from '@/stores/startCooking';
import { space } from '@/theme';

function buildShoppingList(): void {
  rebuildShoppingList();
  router.navigate('/shopping');
}

export function ToCookScreen(): ReactElement {
  const items = useCookList();
  const recipes = useRecipesById();
  const [starting, setStarting] = useState(false);

  if (items.length === 0)
    return (
      <Screen title="To Cook">
        <EmptyState
          icon="pot"
          title="Add recipes from Discover"
          action={{ title: 'Browse recipes', onPress: () => router.navigate('/') }}
        />
      </Screen>
    );

  const portions = items.flatMap(({ recipeId, servings }): Portion[] => {
    const recipe = recipes.get(recipeId);
    return recipe ? [{ recipe, servings }] : [];
  });

  function start(): void {
    setStarting(true);
    void startCooking(portions).finally(() => setStarting(false));
  }

  const rows = (
    <View role="list" aria-label="Recipes to cook" style={styles.rows}>
      {items.map((item) => {
        const recipe = recipes.get(item.recipeId);
        return (
          <CookListRow
            key={item.id}
            item={item}
            recipe={recipe}
            color={recipe && dishColor(portions, recipe.id)}
          />
        );
      })}
    </View>
  );
  const footer = (
    <Wrap>
      <Button
        variant="secondary"
        title="Build shopping list"
        onPress={buildShoppingList}
        style={styles.action}
      />
      <Button
        title="Start cooking"
        busy={starting}
        disabled={portions.length === 0}
        onPress={start}
        style={styles.action}
      />
    </Wrap>
  );
  return (
    <Screen title="To Cook" scrolls footer={footer}>
      {portions.length > 0 ? <SessionPreview portions={portions}>{rows}</SessionPreview> : rows}
    </Screen>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 12 },
  action: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.sm },
});
