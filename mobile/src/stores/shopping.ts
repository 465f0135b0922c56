import { AISLES, type Aisle } from '@meal-prep/core/catalog/vocabulary';
import {
  clearCheckedChanges,
  deleteChange,
  itemChange,
  rebuildChanges,
  restoreChanges,
  toggleChange,
  type ItemChange,
} from '@meal-prep/core/shopping/changes';
import type { Line, RecipeLine } from '@meal-prep/core/shopping/lines';
import { addManualChange, type PlacedItem } from '@meal-prep/core/shopping/manualItem';
import { AT_HOME, moveAisle, sectionsByAisle } from '@meal-prep/core/shopping/sections';
import { lineName, listAsText } from '@meal-prep/core/shopping/wording';
import uuid from 'react-native-uuid';
import { shareText } from '@/services/share';
import { profileOf, saveProfile } from './profile';
import { saveChanges } from './records';
import { shoppingState, startEdition, useShoppingList } from './shoppingList';
import { showToast, showUndo } from './toast';

const currentLines = (): Line[] => [...useShoppingList.getState().lines.values()];

export function toggleLine(id: string): void {
  const line = useShoppingList.getState().lines.get(id);
  if (line) void saveChanges([toggleChange(shoppingState(), line)]);
}

/** Confirms only what was stored, so that the confirmation never covers a failure's message. */
async function saveWithUndo(deletions: ItemChange[], message: string): Promise<void> {
  const restore = restoreChanges(shoppingState(), deletions);
  if (await saveChanges(deletions)) showUndo(message, () => void saveChanges(restore));
}

export function deleteLine(id: string): void {
  const line = useShoppingList.getState().lines.get(id);
  if (line) void saveWithUndo([deleteChange(shoppingState(), line)], `${lineName(line)} deleted`);
}

export function clearChecked(): void {
  const deletions = clearCheckedChanges(shoppingState(), currentLines());
  void saveWithUndo(
    deletions,
    `${deletions.length} ${deletions.length === 1 ? 'item' : 'items'} cleared`
  );
}

/** Resolves to whether it was stored. */
export function rebuildShoppingList(): Promise<boolean> {
  startEdition();
  return saveChanges(rebuildChanges(shoppingState()));
}

/** Resolves to whether it was stored. */
export const saveManualItem = (item: PlacedItem, id?: string): Promise<boolean> =>
  saveChanges([id ? itemChange(id, item) : addManualChange(shoppingState(), item, uuid.v4())]);

function saveStaple(ingredientId: string, staple: boolean): Promise<boolean> {
  const others = profileOf().stapleIds.filter((id) => id !== ingredientId);
  return saveProfile({ stapleIds: staple ? [...others, ingredientId] : others });
}

export async function toggleStaple(line: RecipeLine): Promise<void> {
  if (!(await saveStaple(line.ingredientId, !line.staple))) return;
  showUndo(
    `${lineName(line)} moved to ${line.staple ? line.aisle : AT_HOME}`,
    () => void saveStaple(line.ingredientId, line.staple)
  );
}

export function placeAisle(aisle: Aisle, place: number): void {
  void saveProfile({ aisleOrder: moveAisle(profileOf().aisleOrder, aisle, place) });
}

export async function resetAisleOrder(): Promise<void> {
  const { aisleOrder } = profileOf();
  if (await saveProfile({ aisleOrder: [...AISLES] }))
    showUndo('Aisle order reset', () => void saveProfile({ aisleOrder }));
}

export async function shareShoppingList(): Promise<void> {
  const { aisleOrder, measures } = profileOf();
  const text = listAsText(sectionsByAisle(currentLines(), aisleOrder), measures);
  if (text === '') return showToast('Nothing is left to buy');
  const outcome = await shareText(text);
  if (outcome === 'copied') showToast('List copied to the clipboard');
  if (outcome === 'failed')
    showToast('Could not share or copy the list. Allow this site to use the clipboard.', {
      failure: true,
    });
}
