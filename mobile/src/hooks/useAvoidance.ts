import type { Recipe } from '@meal-prep/core/catalog/schema';
import { createAvoidance, type Avoidance, type AvoidedFoods } from '@meal-prep/core/discover/avoid';
import { useMemo } from 'react';
import { useIngredients, useRecipes } from './useCatalog';
import { useSetting } from './useSetting';

export function useAvoidedFoods(): AvoidedFoods {
  const avoidedAllergens = useSetting('avoidedAllergens');
  const avoidedIngredientIds = useSetting('avoidedIngredientIds');
  return useMemo(
    () => ({ avoidedAllergens, avoidedIngredientIds }),
    [avoidedAllergens, avoidedIngredientIds]
  );
}

export function useAvoidance(): Avoidance {
  const foods = useAvoidedFoods();
  const ingredients = useIngredients();
  return useMemo(() => createAvoidance(foods, ingredients.values()), [foods, ingredients]);
}

/** The published recipes without the foods that the user avoids, newest first. */
export function useSuitableRecipes(): Recipe[] {
  const recipes = useRecipes();
  const { avoidsRecipe } = useAvoidance();
  return useMemo(() => recipes.filter((recipe) => !avoidsRecipe(recipe)), [recipes, avoidsRecipe]);
}
