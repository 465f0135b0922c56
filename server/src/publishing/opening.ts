import type { Recipe } from '@meal-prep/core/catalog/schema';
import { featuresShowing, newThisWeek, recipesPublished } from '@meal-prep/core/discover/schedule';
import type { CatalogView } from './published';

const PER_CATEGORY = 3;
const NEWEST = 8;
/** A mosaic's pictures. */
const PER_BOOK = 3;
const PER_FEATURE = 12;
const DAY_MS = 86_400_000;

/** The recipes that Discover shows before any scrolling sideways. They come in the first page. */
export function openingRecipeIds(view: CatalogView): Set<string> {
  // Three dates are in use somewhere at any moment.
  const days = [0, 1, 2].map((back) =>
    new Date(Date.parse(view.today) - back * DAY_MS).toISOString().slice(0, 10)
  );
  const recipes = recipesPublished(view.recipes(), view.today);
  const ids = new Set([
    ...days
      .flatMap((day) => featuresShowing(view.features(), day))
      .flatMap(({ recipeIds }) => recipeIds.slice(0, PER_FEATURE)),
    ...view.books().flatMap(({ recipeIds }) => recipeIds.slice(0, PER_BOOK)),
    ...newThisWeek(recipes, view.today)
      .slice(0, NEWEST)
      .map(({ id }) => id),
  ]);

  const seen = new Map<string, number>();
  const leadsARow = ({ categoryIds }: Recipe): boolean => {
    for (const id of categoryIds) seen.set(id, (seen.get(id) ?? 0) + 1);
    return categoryIds.some((id) => (seen.get(id) ?? 0) <= PER_CATEGORY);
  };
  for (const { id } of recipes.filter(leadsARow)) ids.add(id);
  return ids;
}
