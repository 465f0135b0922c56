import { buildLines, isStaple, type Line } from '@meal-prep/core/shopping/lines';
import type { Need } from '@meal-prep/core/shopping/needs';
import { needsOf, type ShoppingState } from '@meal-prep/core/shopping/state';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { useCatalogStore } from './catalog';
import { profileOf } from './profile';
import { useRecords } from './records';

interface ShoppingList {
  /** A line keeps its identity until it changes, so a check redraws one row. */
  lines: ReadonlyMap<string, Line>;
  /** The lines as of the last change to what is listed or where. Its checks may be stale. */
  outline: readonly Line[];
  /** Goes up when To Cook changes or the list is built, which opens the folded aisles. */
  edition: number;
}

export const useShoppingList = create<ShoppingList>(() => ({
  lines: new Map(),
  outline: [],
  edition: 0,
}));

export function shoppingState(): ShoppingState {
  const { 'cook-list': cookList, 'shopping-items': items } = useRecords.getState();
  const { recipesById: recipes, catalog } = useCatalogStore.getState();
  return { cookList, items, recipes, ingredients: catalog.ingredients };
}

export const startEdition = (): void =>
  useShoppingList.setState(({ edition }) => ({ edition: edition + 1 }));

const samePlace = (a: Line, b: Line): boolean =>
  a.id === b.id && a.name === b.name && a.aisle === b.aisle && isStaple(a) === isStaple(b);

let needs: Need[] = [];

function refresh(planChanged: boolean): void {
  const state = shoppingState();
  if (planChanged) needs = needsOf(state);
  const built = buildLines(state, profileOf().stapleIds, needs);
  useShoppingList.setState(({ lines, outline }) => {
    const unmoved =
      !planChanged &&
      built.length === outline.length &&
      built.every((line, at) => samePlace(line, outline[at]));
    const kept = built.map((line): [string, Line] => {
      const before = lines.get(line.id);
      return [line.id, before && shallow(before, line) ? before : line];
    });
    return { lines: new Map(kept), outline: unmoved ? outline : built };
  });
}

useRecords.subscribe((now, before) => {
  const planChanged = now['cook-list'] !== before['cook-list'];
  if (planChanged) startEdition();
  if (
    planChanged ||
    now['shopping-items'] !== before['shopping-items'] ||
    now.profile !== before.profile
  )
    refresh(planChanged);
});
useCatalogStore.subscribe((now, before) => {
  if (now.catalog !== before.catalog) refresh(true);
});
refresh(true);
