import type { Ingredient, Recipe } from '@meal-prep/core/catalog/schema';
import {
  createSearchIndex,
  indexingTasks,
  type SearchIndex,
} from '@meal-prep/core/discover/search/searchIndex';
import { create } from 'zustand';
import { mapInSlices } from '@/services/catalog/slices';

/** The last index answers while the next is being built. */
export const useSearchStore = create<{ index?: SearchIndex }>(() => ({}));

let wanted: readonly Recipe[] | undefined;

/** Builds between frames. The catalog store makes a new recipe list whenever anything changes. */
export async function indexCatalog(
  recipes: readonly Recipe[],
  ingredients: Iterable<Ingredient>
): Promise<void> {
  if (recipes === wanted) return;
  wanted = recipes;
  const index = createSearchIndex();
  await mapInSlices(indexingTasks(index, recipes, ingredients), (task) => {
    if (recipes === wanted) task();
  });
  if (recipes === wanted) useSearchStore.setState({ index });
}
