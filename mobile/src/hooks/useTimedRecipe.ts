import type { Recipe } from '@meal-prep/core/catalog/schema';
import { timedFor } from '@meal-prep/core/discover/timing';
import { useMemo } from 'react';
import { useSetting } from './useSetting';

/** The recipe with its minutes set for these servings and the user's microwave. */
export function useTimedRecipe(recipe: Recipe, servings: number): Recipe {
  const watts = useSetting('microwaveWatts');
  return useMemo(() => timedFor(recipe, servings, watts), [recipe, servings, watts]);
}
