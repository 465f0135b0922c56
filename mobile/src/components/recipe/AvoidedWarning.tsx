import type { Recipe } from '@meal-prep/core/catalog/schema';
import { listOf } from '@meal-prep/core/cooking/words';
import { avoidedIn } from '@meal-prep/core/discover/avoid';
import type { ReactElement } from 'react';
import { ALLERGEN_NAMES } from '@/components/discover/wording';
import { Banner } from '@/components/ui/Banner';
import { useAvoidedFoods } from '@/hooks/useAvoidance';
import { useIngredients } from '@/hooks/useCatalog';

/** Lists hide such a recipe, but a link or To Cook still opens it. */
export function AvoidedWarning({ recipe }: { recipe: Recipe }): ReactElement | null {
  const { allergens, ingredients } = avoidedIn(
    recipe,
    useAvoidedFoods(),
    useIngredients().values()
  );
  const names = new Set([
    ...allergens.map((allergen) => ALLERGEN_NAMES[allergen].toLowerCase()),
    ...ingredients.map(({ name }) => name),
  ]);
  if (names.size === 0) return null;
  return (
    <Banner
      icon="alert-triangle"
      color="expired"
      text={`Contains foods you avoid: ${listOf([...names])}.`}
    />
  );
}
