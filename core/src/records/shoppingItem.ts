import * as z from 'zod/mini';
import { AISLES } from '../catalog/vocabulary';
import { identifier, text } from './fields';

export const shoppingItemFields = z.object({
  ingredientId: z.nullable(identifier),
  name: text(1000),
  qty: z.nullable(z.number().check(z.positive())),
  unit: text(20),
  aisle: z.enum(AISLES),
  checked: z.boolean(),
  manual: z.boolean(),
  sourceRecipeIds: z.array(identifier).check(z.maxLength(500)),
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
  deleted: false,
};
