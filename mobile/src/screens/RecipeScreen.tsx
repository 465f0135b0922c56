import type { Recipe } from '@meal-prep/core/catalog/schema';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ShortageBanner } from '@/components/cookList/ShortageBanner';
import { RecipeSkeleton } from '@/components/discover/Skeletons';
import { Unavailable } from '@/components/discover/Unavailable';
import { AvoidedWarning } from '@/components/recipe/AvoidedWarning';
import { CookAlongside } from '@/components/recipe/CookAlongside';
import { Ingredients } from '@/components/recipe/Ingredients';
import { Keeping } from '@/components/recipe/Keeping';
import { Provenance } from '@/components/recipe/Provenance';
import { RecipeActions } from '@/components/recipe/RecipeActions';
import { RecipeHero } from '@/components/recipe/RecipeHero';
import { Steps } from '@/components/recipe/Steps';
import { Screen } from '@/components/ui/Screen';
import { useRecipe } from '@/hooks/useCatalog';
import { useCookListItem } from '@/hooks/useCookList';
import { useTimedRecipe } from '@/hooks/useTimedRecipe';
import { useCatalogStore } from '@/stores/catalog';

function RecipeDetail({ recipe }: { recipe: Recipe }): ReactElement {
  const queued = useCookListItem(recipe.id);
  const [chosenServings, setServings] = useState<number>();
  const servings = chosenServings ?? queued?.servings ?? recipe.baseServings;
  const timed = useTimedRecipe(recipe, servings);
  return (
    <Screen
      pushed
      scrolls
      title={recipe.title}
      footer={<RecipeActions recipe={recipe} servings={servings} />}
    >
      <AvoidedWarning recipe={recipe} />
      <ShortageBanner recipe={recipe} />
      <RecipeHero recipe={timed} />
      <Ingredients recipe={recipe} servings={servings} onChangeServings={setServings} />
      <Steps recipe={timed} servings={servings} />
      <Keeping recipe={recipe} />
      <Provenance recipe={recipe} />
      <CookAlongside recipe={recipe} servings={servings} />
    </Screen>
  );
}

export function RecipeScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const recipe = useRecipe(id);
  const today = useCatalogStore((state) => state.today);
  const queued = useCookListItem(id);
  if (recipe && (recipe.publishedAt <= today || queued))
    return <RecipeDetail key={id} recipe={recipe} />;
  return (
    <Screen pushed>
      <Unavailable missing="This recipe is not in the catalog" skeleton={<RecipeSkeleton />} />
    </Screen>
  );
}
