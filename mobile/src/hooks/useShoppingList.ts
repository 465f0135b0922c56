import { progressOf, shopProgress, type Line, type Progress } from '@meal-prep/core/shopping/lines';
import { sectionsByAisle, sectionsByRecipe, type Section } from '@meal-prep/core/shopping/sections';
import { knownItems, type KnownItem } from '@meal-prep/core/shopping/suggestions';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useRecords } from '@/stores/records';
import { useShoppingList } from '@/stores/shoppingList';
import { useIngredients } from './useCatalog';
import { useCookList } from './useCookList';
import { useSetting } from './useSetting';

export type ShoppingView = 'aisle' | 'recipe';

export const useLine = (id: string): Line | undefined =>
  useShoppingList(({ lines }) => lines.get(id));

export const useShopProgress = (): Progress =>
  useShoppingList(useShallow(({ lines }) => shopProgress([...lines.values()])));

export function useLeftToBuy(): number {
  const { bought, total } = useShopProgress();
  return total - bought;
}

export const useAnyBought = (): boolean =>
  useShoppingList(({ lines }) => progressOf([...lines.values()]).bought > 0);

/** Stays the same across checks, so read each line with `useLine`. */
export function useSections(view: ShoppingView): Section[] {
  const outline = useShoppingList((list) => list.outline);
  const aisleOrder = useSetting('aisleOrder');
  const recipes = useCookList();
  return useMemo(
    () =>
      view === 'aisle' ? sectionsByAisle(outline, aisleOrder) : sectionsByRecipe(outline, recipes),
    [view, outline, aisleOrder, recipes]
  );
}

export const sectionProgress = (section: Section, lines: ReadonlyMap<string, Line>): Progress =>
  progressOf(section.lines.flatMap(({ id }) => lines.get(id) ?? []));

export const useSectionProgress = (section: Section): Progress =>
  useShoppingList(useShallow(({ lines }) => sectionProgress(section, lines)));

export function useKnownItems(): KnownItem[] {
  const items = useRecords((records) => records['shopping-items']);
  const ingredients = useIngredients();
  return useMemo(() => knownItems(items.values(), ingredients.values()), [items, ingredients]);
}
