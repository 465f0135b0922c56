import { queuedItems } from '@meal-prep/core/cookList/cookList';
import type { CookListItem } from '@meal-prep/core/records/collections';
import { useMemo } from 'react';
import { useRecords } from '@/stores/records';

/** In the order added. */
export function useCookList(): CookListItem[] {
  const items = useRecords((records) => records['cook-list']);
  return useMemo(() => queuedItems(items), [items]);
}

/** Undefined unless the recipe is on To Cook. */
export const useCookListItem = (recipeId: string): CookListItem | undefined =>
  useRecords((records) => {
    const item = records['cook-list'].get(recipeId);
    return item?.deleted ? undefined : item;
  });
