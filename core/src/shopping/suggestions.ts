import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import upperFirst from 'lodash/upperFirst';
import type { Ingredient } from '../catalog/schema';
import type { Aisle } from '../catalog/vocabulary';
import type { ShoppingItem } from '../records/collections';
import { foldName } from './sections';

const MAX_SUGGESTIONS = 5;

export interface KnownItem {
  name: string;
  aisle: Aisle;
  ingredientId: string | null;
  /** Every name that it goes by, folded. */
  keys: string[];
}

const lastEdit = (item: ShoppingItem): number => item.stamps.aisle?.[0] ?? 0;

/** What the user has added before, latest first, and then the catalog's ingredients. */
export function knownItems(
  items: Iterable<ShoppingItem>,
  ingredients: Iterable<Ingredient>
): KnownItem[] {
  const own = sortBy(
    [...items].filter((item) => item.manual),
    (item) => -lastEdit(item)
  ).map(({ name, aisle, ingredientId }) => ({ name, aisle, ingredientId, keys: [foldName(name)] }));
  const listed = [...ingredients]
    .filter((ingredient) => ingredient.bought)
    .map(({ id, name, otherNames, aisle }) => ({
      name: upperFirst(name),
      aisle,
      ingredientId: id,
      keys: [name, ...otherNames].map(foldName),
    }));
  return [...own, ...listed];
}

/** Whole names only, give or take a plural: "peanut butter" is not in the aisle of "butter". */
export function recogniseItem(known: readonly KnownItem[], name: string): KnownItem | undefined {
  const key = foldName(name.trim());
  const forms = [key, `${key}s`, `${key}es`, key.replace(/s$/, ''), key.replace(/es$/, '')];
  return (
    known.find(({ keys }) => keys.includes(key)) ??
    known.find(({ keys }) => keys.some((each) => forms.includes(each)))
  );
}

/** Names that start with what was typed, then those with a later word or another name that does. */
export function suggestItems(known: readonly KnownItem[], typed: string): KnownItem[] {
  const start = foldName(typed.trim());
  if (start === '') return [];
  const matches = known.filter(({ keys }) => keys.some((key) => ` ${key}`.includes(` ${start}`)));
  const ranked = sortBy(
    uniqBy(matches, ({ keys }) => keys[0]),
    [({ keys }) => !keys[0].startsWith(start), ({ name }) => name.length]
  );
  return ranked.slice(0, MAX_SUGGESTIONS);
}
