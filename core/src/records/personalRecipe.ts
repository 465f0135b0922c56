import * as z from 'zod/mini';
import { identifier, text, wholeNumber } from './fields';

export const personalRecipeFields = z.object({
  title: text(200),
  staples: z.array(text(200)).check(z.maxLength(30)),
  steps: z.array(text(1000)).check(z.maxLength(30)),
  minutes: wholeNumber(0, 1440),
  basedOnRecipeId: identifier,
  basedOnTitle: text(200),
  deleted: z.boolean(),
});

export const personalRecipeDefaults: z.infer<typeof personalRecipeFields> = {
  title: '',
  staples: [],
  steps: [],
  minutes: 0,
  basedOnRecipeId: '',
  basedOnTitle: '',
  deleted: false,
};
