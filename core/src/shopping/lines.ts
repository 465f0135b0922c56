import type { Aisle } from '../catalog/vocabulary';
import type { ShoppingItem } from '../records/collections';
import { currentStays, holds, shortfall } from './marks';
import type { Need } from './needs';
import { needsOf, type ShoppingState } from './state';

export interface RecipeLine extends Need {
  manual: false;
  checked: boolean;
  /** Above zero when the need has outgrown the amount that was checked. */
  moreQty: number;
  staple: boolean;
}

export interface ManualLine {
  manual: true;
  id: string;
  name: string;
  aisle: Aisle;
  qty: number | null;
  unit: string;
  checked: boolean;
}

export type Line = RecipeLine | ManualLine;

export const isShort = (line: Line): line is RecipeLine & { checked: true } =>
  !line.manual && line.moreQty > 0;
export const isBought = (line: Line): boolean => line.checked && !isShort(line);
export const isStaple = (line: Line): boolean => !line.manual && line.staple;

export const isListedManual = (item: ShoppingItem): boolean => item.manual && !item.deleted;

/**
 * The list is never stored: it is To Cook's needs under the user's marks, and the manual items.
 * So a rebuild writes nothing, and can neither lose a check nor undo another phone's.
 */
export function buildLines(
  state: ShoppingState,
  stapleIds: readonly string[],
  needs: readonly Need[] = needsOf(state)
): Line[] {
  const stays = currentStays(state.cookList);
  const staples = new Set(stapleIds);
  const lines: Line[] = [];
  for (const need of needs) {
    const { checkMark, clearMark } = state.items.get(need.id) ?? {};
    if (holds(clearMark, stays) && shortfall(need, clearMark) === 0) continue;
    const checked = holds(checkMark, stays);
    const moreQty = checked ? shortfall(need, checkMark) : 0;
    lines.push({
      ...need,
      manual: false,
      checked,
      moreQty,
      staple: staples.has(need.ingredientId),
    });
  }
  state.items.forEach((item) => {
    const { id, name, aisle, qty, unit, checked } = item;
    if (isListedManual(item)) lines.push({ manual: true, id, name, aisle, qty, unit, checked });
  });
  return lines;
}

export interface Progress {
  bought: number;
  total: number;
}

export const progressOf = (lines: readonly Line[]): Progress => ({
  bought: lines.filter(isBought).length,
  total: lines.length,
});

/** Staples are looked for at home, so they do not count in the shop. */
export const shopProgress = (lines: readonly Line[]): Progress =>
  progressOf(lines.filter((line) => !isStaple(line)));
