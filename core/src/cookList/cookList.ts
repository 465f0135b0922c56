import type { Recipe } from '../catalog/schema';
import { FREE_RECIPE_LIMIT } from '../premium/gate';
import type { Change, CookListItem } from '../records/collections';

export interface Addition {
  recipe: Pick<Recipe, 'id' | 'title'>;
  servings: number;
}

export const queuedItems = (items: ReadonlyMap<string, CookListItem>): CookListItem[] =>
  [...items.values()]
    .filter((item) => !item.deleted)
    .sort((a, b) => Date.parse(a.addedAt) - Date.parse(b.addedAt) || (a.id < b.id ? -1 : 1));

const isQueued = (item: CookListItem | undefined): boolean => item?.deleted === false;

/** The cap blocks new rows only, so a list that outgrew it with premium can still be changed. */
export function passesFreeLimit(
  items: ReadonlyMap<string, CookListItem>,
  recipeIds: string[]
): boolean {
  const added = new Set(recipeIds.filter((id) => !isQueued(items.get(id)))).size;
  return added > 0 && queuedItems(items).length + added > FREE_RECIPE_LIMIT;
}

/** A recipe that is there already keeps its row and takes the later servings. */
export const additionChanges = (
  items: ReadonlyMap<string, CookListItem>,
  additions: Addition[],
  now: number
): Change<'cook-list'>[] =>
  additions.map(({ recipe: { id, title }, servings }, place) => {
    const item = items.get(id);
    const row = {
      recipeId: id,
      title,
      // A millisecond apart, so that a set keeps its order.
      addedAt: new Date(now + place).toISOString(),
      timesAdded: (item?.timesAdded ?? 0) + 1,
    };
    return {
      collection: 'cook-list',
      id,
      set: { ...(isQueued(item) ? {} : row), servings, deleted: false },
    };
  });
