import * as z from 'zod/mini';
import { AISLES } from '../catalog/vocabulary';
import { identifier, text } from './fields';

export const MAX_SOURCES = 500;
export const MAX_NAME_CODE_UNITS = 1000;
export const MAX_UNIT_LENGTH = 20;

const stays = z.array(text(220)).check(z.maxLength(MAX_SOURCES));

/** What the user did to a recipe line. It is one field, so a merge never mixes two of them. */
const markSchema = z.object({
  /** The exact amount that it covers. Zero covers "to taste". */
  qty: z.number().check(z.minimum(0)),
  /** It holds while one of these stays of a recipe on To Cook lasts. */
  stays,
  /** The cooked stays whose amounts were already taken off `qty`. */
  cooked: stays,
});
export type Mark = z.infer<typeof markSchema>;

/** A manual item, or the marks on a line that is worked out from To Cook. */
export const shoppingItemFields = z.object({
  ingredientId: z.nullable(identifier),
  name: text(MAX_NAME_CODE_UNITS),
  qty: z.nullable(z.number().check(z.positive())),
  unit: text(MAX_UNIT_LENGTH),
  aisle: z.enum(AISLES),
  checked: z.boolean(),
  manual: z.boolean(),
  sourceRecipeIds: z.array(identifier).check(z.maxLength(MAX_SOURCES)),
  checkMark: z.nullable(markSchema),
  /** Keeps a cleared or deleted line off the list. */
  clearMark: z.nullable(markSchema),
  deleted: z.boolean(),
});

export const shoppingItemDefaults: z.infer<typeof shoppingItemFields> = {
  ingredientId: null,
  name: '',
  qty: null,
  unit: '',
  aisle: 'Other',
  checked: false,
  manual: false,
  sourceRecipeIds: [],
  checkMark: null,
  clearMark: null,
  deleted: false,
};
