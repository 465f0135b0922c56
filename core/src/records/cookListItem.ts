import * as z from 'zod/mini';
import { EPOCH, identifier, instant, servings, text, wholeNumber } from './fields';

/** Its id is the recipe's, so two phones that add one recipe make one row. */
export const cookListFields = z.object({
  recipeId: identifier,
  /** Names the row when the recipe has left the catalog. */
  title: text(200),
  servings,
  addedAt: instant,
  /** Tells one stay on the list from the next, so that old checks do not come back. */
  timesAdded: wholeNumber(0, 1_000_000),
  deleted: z.boolean(),
});

export const cookListDefaults: z.infer<typeof cookListFields> = {
  recipeId: '',
  title: '',
  servings: 2,
  addedAt: EPOCH,
  timesAdded: 0,
  deleted: false,
};
