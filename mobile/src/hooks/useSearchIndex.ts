import type { SearchIndex } from '@meal-prep/core/discover/search/searchIndex';
import { useEffect } from 'react';
import { indexCatalog, useSearchStore } from '@/stores/catalogSearch';
import { useIngredients, useRecipes } from './useCatalog';

/** Long enough for the screen that asks to paint first. */
const INDEX_DELAY_MS = 100;

/** Undefined until the first index is built. */
export function useSearchIndex(): SearchIndex | undefined {
  const recipes = useRecipes();
  const ingredients = useIngredients();
  useEffect(() => {
    if (recipes.length === 0) return;
    const timer = setTimeout(() => indexCatalog(recipes, ingredients.values()), INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, [recipes, ingredients]);
  return useSearchStore((state) => state.index);
}
