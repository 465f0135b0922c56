import type { Ingredient, Recipe } from '@meal-prep/core/catalog/schema';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { refreshCatalog, useCatalogStore } from '@/stores/catalog';

export interface CatalogStatus {
  /** Nothing to show yet, and the cache or the first page is on its way. */
  loading: boolean;
  /** Every page has come at least once, so a recipe that is missing has left the catalog. */
  complete: boolean;
  /** The last try to reach the server failed. */
  offline: boolean;
}

/** Keeps a recipe that left the catalog while it was on To Cook. */
export const useRecipesById = (): ReadonlyMap<string, Recipe> =>
  useCatalogStore((state) => state.recipesById);

export const useRecipe = (id: string | null | undefined): Recipe | undefined =>
  useCatalogStore((state) => (id ? state.recipesById.get(id) : undefined));

/** Published by today's local date, newest first. Foods that the user avoids are still in. */
export const useRecipes = (): Recipe[] => useCatalogStore((state) => state.published);

export const useIngredients = (): ReadonlyMap<string, Ingredient> =>
  useCatalogStore((state) => state.catalog.ingredients);

export const useCatalogStatus = (): CatalogStatus =>
  useCatalogStore(
    useShallow(({ catalog, offline }) => ({
      loading: catalog.cursor === null && !offline,
      complete: catalog.complete,
      offline,
    }))
  );

/** A refresh that the user asked for. Those that run behind the screen show no spinner. */
export function usePulledRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void refreshCatalog().then(() => setRefreshing(false));
    },
  };
}
