import moment from 'moment';
import { isKit, type Recipe } from '../catalog/schema';
import type { Change, Fields, StoredDish } from '../records/collections';
import type { StorageMethod } from '../records/storedDish';
import { expiryOf, isExpired } from './expiry';

export interface CookedDish {
  sessionId: string;
  recipe: Pick<
    Recipe,
    'id' | 'title' | 'reheat' | 'traits' | 'tags' | 'fridgeDays' | 'freezerDays'
  >;
  servings: number;
  method: StorageMethod;
  /** When its last step was done. */
  cookedAt: number;
}

export type Placement = Pick<StoredDish, 'method' | 'expiresAt' | 'frozenAt' | 'frozenMs'>;

export const defaultMethod = (recipe: CookedDish['recipe']): StorageMethod =>
  isKit(recipe) && recipe.freezerDays !== null ? 'freezer' : 'fridge';

/** What is stored for a cooked dish. One that cannot be frozen gets the fridge's date. */
export function cookedDishFields({
  recipe,
  servings,
  ...dish
}: Omit<CookedDish, 'sessionId'>): Omit<Fields<'stored-dishes'>, 'state'> {
  const { title, reheat, traits, fridgeDays, freezerDays } = recipe;
  const cookedAt = moment(dish.cookedAt).format();
  const method = freezerDays === null ? 'fridge' : dish.method;
  const keeping = { cookedAt, method, fridgeDays, freezerDays, frozenMs: 0 };
  return {
    ...keeping,
    recipeId: recipe.id,
    personalRecipeId: null,
    title,
    servings,
    reheat,
    traits,
    raw: isKit(recipe),
    frozenAt: method === 'freezer' ? cookedAt : null,
    expiresAt: expiryOf(keeping),
  };
}

/** Safe to repeat: the id is derived, and the state is left alone. */
export const storeCookedDish = (dish: CookedDish): Change<'stored-dishes'> => ({
  collection: 'stored-dishes',
  id: `${dish.sessionId}:${dish.recipe.id}`,
  set: cookedDishFields(dish),
});

/** The dish moved from the fridge to the freezer or back, or why it may not be. */
export function moveDish(
  dish: StoredDish,
  now: number
): Placement | 'expired' | 'unfreezable' | 'no-days-left' {
  if (isExpired(dish, now)) return 'expired';
  if (dish.method === 'fridge') {
    if (dish.freezerDays === null) return 'unfreezable';
    const expiresAt = expiryOf({ ...dish, method: 'freezer' });
    return {
      method: 'freezer',
      expiresAt,
      frozenAt: moment(now).format(),
      frozenMs: dish.frozenMs,
    };
  }
  const frozenMs = dish.frozenMs + Math.max(0, now - Date.parse(dish.frozenAt ?? dish.cookedAt));
  const expiresAt = expiryOf({ ...dish, method: 'fridge', frozenMs });
  if (isExpired({ expiresAt }, now)) return 'no-days-left';
  return { method: 'fridge', expiresAt, frozenAt: null, frozenMs };
}

export const dishesByExpiry = (dishes: Iterable<StoredDish>): StoredDish[] =>
  [...dishes]
    .filter((dish) => dish.state === 'stored')
    .sort((a, b) => Date.parse(a.expiresAt) - Date.parse(b.expiresAt) || (a.id < b.id ? -1 : 1));
