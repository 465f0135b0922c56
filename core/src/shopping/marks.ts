import { roundQty } from '../amounts/scale';
import type { CookListItem } from '../records/collections';
import { MAX_SOURCES, type Mark } from '../records/shoppingItem';
import type { Need, Share } from './needs';
import type { Plan } from './state';

/** Names one stay of a recipe on To Cook. Adding it again after it left begins another. */
export const stayOf = ({ id, timesAdded }: CookListItem): string => `${id}#${timesAdded}`;

export function currentStays(cookList: Plan['cookList']): Set<string> {
  const stays = new Set<string>();
  cookList.forEach((item) => {
    if (!item.deleted) stays.add(stayOf(item));
  });
  return stays;
}

export const staysBehind = (shares: readonly Share[], cookList: Plan['cookList']): string[] =>
  shares.slice(0, MAX_SOURCES).flatMap(({ recipeId }) => {
    const item = cookList.get(recipeId);
    return item ? [stayOf(item)] : [];
  });

export const holds = (mark: Mark | null | undefined, stays: ReadonlySet<string>): mark is Mark =>
  mark != null && mark.stays.some((stay) => stays.has(stay));

/** How much more the list shows than it showed when the mark was made. */
export function shortfall({ qty, unit }: Need, mark: Mark): number {
  if (qty === null) return 0;
  return Math.max(0, roundQty(qty, unit) - (mark.qty > 0 ? roundQty(mark.qty, unit) : 0));
}
