import pick from 'lodash/pick';
import type { Change, Fields } from '../records/collections';
import { MAX_SOURCES, shoppingItemDefaults, type Mark } from '../records/shoppingItem';
import { isBought, type Line, type RecipeLine } from './lines';
import { staysBehind } from './marks';
import type { ShoppingState } from './state';

export type ItemChange = Change<'shopping-items'>;
export type ItemFields = Partial<Fields<'shopping-items'>>;

export const itemChange = (id: string, set: ItemFields): ItemChange => ({
  collection: 'shopping-items',
  id,
  set,
});

export const checkFields = (checkMark: Mark | null): ItemFields => ({
  checked: checkMark !== null,
  checkMark,
});

const markFor = (line: RecipeLine, { cookList }: ShoppingState): Mark => ({
  qty: line.qty ?? 0,
  stays: staysBehind(line.shares, cookList),
  cooked: [],
});

/** The app works these out afresh. They make the record whole for other readers of the API. */
const description = ({ ingredientId, name, qty, unit, aisle, shares }: RecipeLine): ItemFields => ({
  ingredientId,
  name,
  qty,
  unit,
  aisle,
  sourceRecipeIds: shares.slice(0, MAX_SOURCES).map((share) => share.recipeId),
});

/** A tap on a line that is short checks the rest of it. */
export function toggleChange(state: ShoppingState, line: Line): ItemChange {
  if (line.manual) return itemChange(line.id, { checked: !line.checked });
  const checkMark = isBought(line) ? null : markFor(line, state);
  return itemChange(line.id, { ...description(line), ...checkFields(checkMark), clearMark: null });
}

/** A recipe line keeps its check while it is away, so what was bought never returns unbought. */
export const deleteChange = (state: ShoppingState, line: Line): ItemChange =>
  itemChange(
    line.id,
    line.manual ? { deleted: true } : { ...description(line), clearMark: markFor(line, state) }
  );

export const clearCheckedChanges = (state: ShoppingState, lines: readonly Line[]): ItemChange[] =>
  lines.filter(isBought).map((line) => deleteChange(state, line));

/** "Build shopping list" brings back the cleared and deleted recipe lines. */
export const rebuildChanges = ({ items }: ShoppingState): ItemChange[] =>
  [...items.values()]
    .filter((item) => item.clearMark)
    .map(({ id }) => itemChange(id, { clearMark: null }));

/** Undoes deleting and clearing, and leaves alone whatever else has changed since. */
export const restoreChanges = (
  { items }: ShoppingState,
  deletions: readonly ItemChange[]
): ItemChange[] =>
  deletions.map(({ id }) => {
    const before = items.get(id) ?? shoppingItemDefaults;
    return itemChange(id, pick(before, before.manual ? 'deleted' : 'clearMark'));
  });
