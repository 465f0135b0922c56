import { queuedItems } from '../cookList/cookList';
import type { CookListItem, ShoppingItem } from '../records/collections';
import {
  sumNeeds,
  type Batch,
  type IngredientTable,
  type Need,
  type ShoppingRecipe,
} from './needs';

/** All that the list is worked out from. `recipes` may lack some, as on a new phone. */
export interface ShoppingState {
  cookList: ReadonlyMap<string, CookListItem>;
  items: ReadonlyMap<string, ShoppingItem>;
  recipes: Pick<ReadonlyMap<string, ShoppingRecipe>, 'get'>;
  ingredients: IngredientTable;
}

export type Plan = Omit<ShoppingState, 'items'>;

export const batchesOf = ({ cookList, recipes }: Plan): Batch[] =>
  queuedItems(cookList).flatMap(({ id, servings }) => {
    const recipe = recipes.get(id);
    return recipe ? [{ recipe, servings }] : [];
  });

export const needsOf = (plan: Plan): Need[] => sumNeeds(batchesOf(plan), plan.ingredients);
