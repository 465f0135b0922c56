import type * as z from 'zod/mini';
import { cookListDefaults, cookListFields } from './cookListItem';
import { personalRecipeDefaults, personalRecipeFields } from './personalRecipe';
import { profileDefaults, profileFields } from './profile';
import { shoppingItemDefaults, shoppingItemFields } from './shoppingItem';
import { storedDishDefaults, storedDishFields } from './storedDish';

/** Every kind of user record, under the name of its API path. */
export const COLLECTIONS = {
  'cook-list': { fields: cookListFields, defaults: cookListDefaults },
  'shopping-items': { fields: shoppingItemFields, defaults: shoppingItemDefaults },
  'stored-dishes': { fields: storedDishFields, defaults: storedDishDefaults },
  'personal-recipes': { fields: personalRecipeFields, defaults: personalRecipeDefaults },
  profile: { fields: profileFields, defaults: profileDefaults },
};
export type Collection = keyof typeof COLLECTIONS;
export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as Collection[];

export type Fields<C extends Collection> = z.infer<(typeof COLLECTIONS)[C]['fields']>;

/** When a field was set, and by which install. */
export type Stamp = [time: number, installId: string];

export type UserRecord<C extends Collection = Collection> = Fields<C> & {
  id: string;
  /** By field. A field that still has its default has none. */
  stamps: Partial<Record<string, Stamp>>;
};

/** Sets some fields of one record, which is made from the defaults if it is new. */
export type Change<C extends Collection = Collection> = {
  [K in C]: { collection: K; id: string; set: Partial<Fields<K>> };
}[C];

export type CookListItem = UserRecord<'cook-list'>;
export type ShoppingItem = UserRecord<'shopping-items'>;
export type StoredDish = UserRecord<'stored-dishes'>;
export type PersonalRecipe = UserRecord<'personal-recipes'>;
