import { featuresShowing, recipesPublished } from '@meal-prep/core/discover/schedule';
import { PREVIEW_LEAD, shelvesOf } from '@meal-prep/core/discover/shelves';
import type { CatalogView } from './published';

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
  const shownOn = (day: string): string[] => [
    ...featuresShowing(view.features(), day).flatMap((it) => it.recipeIds.slice(0, PER_FEATURE)),
    ...shelvesOf(recipesPublished(view.recipes(), day), view.categories(), day).flatMap((shelf) =>
      shelf.preview.slice(0, PREVIEW_LEAD).map(({ id }) => id)
    ),
  ];
  return new Set([
    ...days.flatMap(shownOn),
    ...view.books().flatMap(({ recipeIds }) => recipeIds.slice(0, PER_BOOK)),
  ]);
}
