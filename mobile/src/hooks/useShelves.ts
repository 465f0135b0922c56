import { shelvesOf, type Shelf } from '@meal-prep/core/discover/shelves';
import { useMemo } from 'react';
import { useCatalogStore } from '@/stores/catalog';
import { useSuitableRecipes } from './useAvoidance';

export function useShelves(): Shelf[] {
  const recipes = useSuitableRecipes();
  const categories = useCatalogStore((state) => state.catalog.categories);
  const today = useCatalogStore((state) => state.today);
  return useMemo(
    () => shelvesOf(recipes, categories.values(), today),
    [recipes, categories, today]
  );
}
