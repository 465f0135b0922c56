import union from 'lodash/union';
import { FLOAT_NOISE } from '../amounts/scale';
import { UNITS } from '../catalog/vocabulary';
import { queuedItems } from '../cookList/cookList';
import type { Change, CookListItem } from '../records/collections';
import { MAX_SOURCES, type Mark } from '../records/shoppingItem';
import { checkFields, itemChange, type ItemChange, type ItemFields } from './changes';
import { currentStays, holds, shortfall, stayOf, staysBehind } from './marks';
import { lineId, sumNeeds, type Batch, type Need } from './needs';
import { needsOf, type ShoppingState } from './state';

const byLine = (needs: Need[]): Map<string, Need> => new Map(needs.map((need) => [need.id, need]));

const rowDeletion = (id: string): Change => ({
  collection: 'cook-list',
  id,
  set: { deleted: true },
});

const changeIfAny = (id: string, set: ItemFields): ItemChange[] =>
  Object.keys(set).length > 0 ? [itemChange(id, set)] : [];

/** Passes each mark that holds through `revise`, which returns the mark itself to leave it be. */
function reviseMarks(
  state: ShoppingState,
  revise: (mark: Mark, id: string) => Mark | null
): ItemChange[] {
  const stays = currentStays(state.cookList);
  return [...state.items.values()].flatMap(({ id, checkMark, clearMark }) => {
    const check = holds(checkMark, stays) ? revise(checkMark, id) : checkMark;
    const clear = holds(clearMark, stays) ? revise(clearMark, id) : clearMark;
    const set = {
      ...(check !== checkMark && checkFields(check)),
      ...(clear !== clearMark && { clearMark: clear }),
    };
    return changeIfAny(id, set);
  });
}

/** When the measured line that held a "to taste" goes, its marks follow that to its own line. */
function followToTaste(
  state: ShoppingState,
  before: Map<string, Need>,
  after: Map<string, Need>
): ItemChange[] {
  const stays = currentStays(state.cookList);
  return [...after.values()].flatMap(({ id, ingredientId, qty, shares }) => {
    if (qty !== null) return [];
    const host = UNITS.map((unit) => before.get(lineId(ingredientId, unit))).find((need) =>
      need?.shares.some(({ recipeId }) => recipeId === shares[0].recipeId)
    );
    if (!host || host.id === id) return [];
    const { checkMark, clearMark } = state.items.get(host.id) ?? {};
    const mark = { qty: 0, stays: staysBehind(shares, state.cookList), cooked: [] };
    const set = {
      ...(holds(checkMark, stays) && checkFields(mark)),
      ...(holds(clearMark, stays) && { clearMark: mark }),
    };
    return changeIfAny(id, set);
  });
}

function without(
  cookList: ShoppingState['cookList'],
  rows: CookListItem[]
): Map<string, CookListItem> {
  const rest = new Map(cookList);
  for (const { id } of rows) rest.delete(id);
  return rest;
}

/**
 * Takes a recipe off To Cook uncooked. A line that other recipes still need passes its marks on
 * to them. Other marks lapse with the stay, and hold again if the removal is undone.
 */
export function removalChanges(state: ShoppingState, recipeId: string): Change[] {
  const row = state.cookList.get(recipeId);
  if (!row || row.deleted) return [];
  const leaving = stayOf(row);
  const stays = currentStays(state.cookList);
  const needs = byLine(needsOf(state));
  const handovers = reviseMarks(state, (mark, id) => {
    if (!mark.stays.includes(leaving)) return mark;
    const heirs = staysBehind(needs.get(id)?.shares ?? [], state.cookList);
    if (heirs.every((stay) => mark.stays.includes(stay))) return mark;
    const lasting = mark.stays.filter((stay) => stays.has(stay));
    return { ...mark, stays: union(heirs, lasting).slice(0, MAX_SOURCES) };
  });
  const after = byLine(needsOf({ ...state, cookList: without(state.cookList, [row]) }));
  return [...handovers, ...followToTaste(state, needs, after), rowDeletion(recipeId)];
}

/**
 * Takes cooked recipes off To Cook, and what they used off the marks. The marks come first and
 * note who was taken off, so a repeat after a half-stored write subtracts nothing twice.
 */
export function finishChanges(state: ShoppingState, cooked: readonly Batch[]): Change[] {
  const rows = queuedItems(state.cookList).filter(({ id }) =>
    cooked.some(({ recipe }) => recipe.id === id)
  );
  const cookList = without(state.cookList, rows);
  const leaving = rows.map(stayOf);
  const remaining = currentStays(cookList);
  const unread = new Set(
    [...cookList.values()].filter(({ id }) => !state.recipes.get(id)).map(stayOf)
  );
  const before = byLine(needsOf(state));
  const after = byLine(needsOf({ ...state, cookList }));
  const batches = cooked.filter(({ recipe }) => rows.some((row) => row.id === recipe.id));
  const used = byLine(sumNeeds(batches, state.ingredients));

  const leftovers = reviseMarks(state, (mark, id) => {
    const concerned = used.has(id) || mark.stays.some((stay) => leaving.includes(stay));
    if (!concerned || mark.cooked.some((stay) => leaving.includes(stay))) return mark;
    const [was, still] = [before.get(id), after.get(id)];
    const lasting = mark.stays.filter((stay) => remaining.has(stay));
    const stays = union(staysBehind(still?.shares ?? [], cookList), lasting).slice(0, MAX_SOURCES);
    // A line that showed as wholly bought was so, even if its exact need had crept up.
    const had = was && shortfall(was, mark) === 0 ? Math.max(mark.qty, was.qty ?? 0) : mark.qty;
    const left = had - (used.get(id)?.qty ?? 0);
    // A surplus would check next week's line, but a recipe that is not here yet may need it.
    const wanted = stays.some((stay) => remaining.has(stay) && unread.has(stay))
      ? Infinity
      : (still?.qty ?? 0);
    if (stays.length === 0 || (wanted > 0 && left < FLOAT_NOISE)) return null;
    return {
      qty: Math.max(0, Math.min(left, wanted)),
      stays,
      cooked: leaving.slice(0, MAX_SOURCES),
    };
  });
  return [
    ...leftovers,
    ...followToTaste(state, before, after),
    ...rows.map((row) => rowDeletion(row.id)),
  ];
}
