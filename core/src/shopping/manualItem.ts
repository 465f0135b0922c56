import round from 'lodash/round';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod/mini';
import { readQuantity } from '../amounts/typed';
import { AISLES } from '../catalog/vocabulary';
import { MAX_NAME_CODE_UNITS, MAX_UNIT_LENGTH } from '../records/shoppingItem';
import { itemChange, type ItemChange } from './changes';
import { isListedManual } from './lines';
import { addQty } from './needs';
import type { ShoppingState } from './state';

const MAX_NAME_LENGTH = 60;

/** Spaces, and the characters of no width that pasting brings along. */
const BLANK = /^[\s\u00ad\u200b-\u200f\u2060]*$/;

/** Counts characters as people see them: a family emoji is one. */
const fitsName = (name: string): boolean =>
  name.length <= MAX_NAME_CODE_UNITS && countGraphemes(name) <= MAX_NAME_LENGTH;

/** From the form's text to an item's fields. */
export const manualItemSchema = z.pipe(
  z.object({
    name: z.string().check(
      z.trim(),
      z.refine((name) => !BLANK.test(name), 'Enter a name.'),
      z.refine(fitsName, `Use ${MAX_NAME_LENGTH} characters or fewer.`)
    ),
    quantity: z.pipe(
      z.string(),
      z.transform((typed: string, { issues }) => {
        const read = readQuantity(typed);
        if (!('problem' in read)) return read;
        issues.push({ code: 'custom', message: read.problem, input: typed });
        return z.NEVER;
      })
    ),
    unit: z.string().check(z.trim()),
    aisle: z.enum(AISLES),
  }),
  z.transform(({ name, quantity, unit, aisle }, { issues }) => {
    const refuseUnit = (message: string): void =>
      void issues.push({ code: 'custom', path: ['unit'], message, input: unit });
    const item = { name, qty: quantity.qty, unit: quantity.unit || unit, aisle };
    if (unit && !sameWords(item.unit, unit)) refuseUnit(`The quantity is already in ${item.unit}.`);
    if (item.unit.length > MAX_UNIT_LENGTH)
      refuseUnit(`Use ${MAX_UNIT_LENGTH} characters or fewer.`);
    return item;
  })
);
export type ManualItemForm = z.input<typeof manualItemSchema>;
export type ManualItem = z.output<typeof manualItemSchema>;

export type PlacedItem = ManualItem & { ingredientId: string | null };

const sameWords = (a: string, b: string): boolean =>
  a.normalize().toLowerCase() === b.normalize().toLowerCase();

/** An item that is on the list already grows, or is wanted again if it was bought. */
export function addManualChange(
  { items }: ShoppingState,
  item: PlacedItem,
  newId: string
): ItemChange {
  const twin = [...items.values()].find(
    (other) =>
      isListedManual(other) && sameWords(other.name, item.name) && sameWords(other.unit, item.unit)
  );
  if (!twin) return itemChange(newId, { ...item, manual: true });
  const qty = twin.checked ? item.qty : addQty(twin.qty, item.qty);
  return itemChange(twin.id, { qty: qty === null ? null : round(qty, 3), checked: false });
}
