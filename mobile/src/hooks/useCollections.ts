import type { Book, Feature, Recipe } from '@meal-prep/core/catalog/schema';
import { booksReleased, featuresShowing } from '@meal-prep/core/discover/schedule';
import { useCallback, useMemo } from 'react';
import { useCatalogStore } from '@/stores/catalog';
import { useAvoidance } from './useAvoidance';

/** A feature or book with those of its recipes that are published and suit the user. */
export type WithRecipes<T> = T & { recipes: Recipe[]; avoidedCount: number };

type Resolve = <T extends Feature | Book>(collection: T) => WithRecipes<T>;

function useCollections() {
  const catalog = useCatalogStore((state) => state.catalog);
  const today = useCatalogStore((state) => state.today);
  const { avoidsRecipe } = useAvoidance();
  const resolve = useCallback<Resolve>(
    (collection) => {
      const published = collection.recipeIds
        .flatMap((id) => catalog.recipes.get(id) ?? [])
        .filter((recipe) => recipe.publishedAt <= today);
      const recipes = published.filter((recipe) => !avoidsRecipe(recipe));
      return { ...collection, recipes, avoidedCount: published.length - recipes.length };
    },
    [catalog, today, avoidsRecipe]
  );
  return { features: catalog.features, books: catalog.books, today, resolve };
}

const hasRecipes = ({ recipes }: WithRecipes<unknown>): boolean => recipes.length > 0;

export function useFeaturesShowing(): WithRecipes<Feature>[] {
  const { features, today, resolve } = useCollections();
  return useMemo(
    () => featuresShowing(features.values(), today).map(resolve).filter(hasRecipes),
    [features, today, resolve]
  );
}

export function useBooks(): WithRecipes<Book>[] {
  const { books, today, resolve } = useCollections();
  return useMemo(
    () => booksReleased(books.values(), today).map(resolve).filter(hasRecipes),
    [books, today, resolve]
  );
}

/** A link to a feature still opens after its run, but not before it. */
export function useFeature(id: string): WithRecipes<Feature> | undefined {
  const { features, today, resolve } = useCollections();
  const feature = features.get(id);
  return useMemo(
    () => (feature && feature.startsAt <= today ? resolve(feature) : undefined),
    [feature, today, resolve]
  );
}

export function useBook(id: string | null): WithRecipes<Book> | undefined {
  const { books, today, resolve } = useCollections();
  const book = id === null ? undefined : books.get(id);
  return useMemo(
    () => (book && book.releasedAt <= today ? resolve(book) : undefined),
    [book, today, resolve]
  );
}
