import type { Feature } from '@meal-prep/core/catalog/schema';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CardGrid } from '@/components/discover/CardGrid';
import { CollectionIntro } from '@/components/discover/CollectionIntro';
import { renderRecipeCard } from '@/components/discover/RecipeCard';
import { SessionSummary } from '@/components/discover/SessionSummary';
import { GridSkeleton } from '@/components/discover/Skeletons';
import { Unavailable } from '@/components/discover/Unavailable';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useFeature, type WithRecipes } from '@/hooks/useCollections';
import { useCookList } from '@/hooks/useCookList';
import { addToCookList } from '@/stores/cookList';

function Collection({ feature }: { feature: WithRecipes<Feature> }): ReactElement {
  const { title, description, avoidedCount, recipes, oneSession } = feature;
  const queued = new Map(useCookList().map(({ id, servings }) => [id, servings]));
  const portions = recipes.map((recipe) => ({
    recipe,
    servings: queued.get(recipe.id) ?? recipe.baseServings,
  }));
  const missing = portions.filter(({ recipe }) => !queued.has(recipe.id));
  const isSession = oneSession && recipes.length > 1;
  const action =
    missing.length > 0 ? (
      <Button icon="plus" title="Add all" onPress={() => addToCookList(missing)} />
    ) : (
      <Button icon="check" title="All in To Cook" onPress={() => router.dismissTo('/to-cook')} />
    );
  return (
    <Screen pushed footer={isSession && action}>
      <CardGrid
        items={recipes}
        renderCard={renderRecipeCard}
        header={
          <CollectionIntro title={title} description={description} avoidedCount={avoidedCount}>
            {isSession && <SessionSummary portions={portions} />}
          </CollectionIntro>
        }
      />
    </Screen>
  );
}

export function CollectionScreen(): ReactElement {
  const feature = useFeature(useLocalSearchParams<{ id: string }>().id);
  if (feature) return <Collection feature={feature} />;
  return (
    <Screen pushed>
      <Unavailable missing="This collection is not in the catalog" skeleton={<GridSkeleton />} />
    </Screen>
  );
}
