import * as z from 'zod/mini';
import { AISLES, ALLERGENS, VESSELS } from '../catalog/vocabulary';
import { identifier, wholeNumber } from './fields';

/** A user has one profile record. */
export const PROFILE_ID = 'profile';

export const MAX_VESSELS = 9;

const ingredientIds = z.array(identifier).check(z.maxLength(1000));

/** Premium is not here: `Billing` is its only source. */
export const profileFields = z.object({
  notifyHour: wholeNumber(0, 23),
  /** The recipe ids of the last few picks, newest pick first. */
  autoPickHistory: z.array(z.array(identifier).check(z.maxLength(100))).check(z.maxLength(3)),
  kitchen: z.record(z.enum(VESSELS), wholeNumber(0, MAX_VESSELS)),
  microwaveWatts: wholeNumber(400, 1500),
  measures: z.enum(['metric', 'us']),
  aisleOrder: z.array(z.enum(AISLES)).check(z.maxLength(AISLES.length)),
  stapleIds: ingredientIds,
  avoidedAllergens: z.array(z.enum(ALLERGENS)).check(z.maxLength(ALLERGENS.length)),
  avoidedIngredientIds: ingredientIds,
});
export type Profile = z.infer<typeof profileFields>;

export const profileDefaults: Profile = {
  notifyHour: 9,
  autoPickHistory: [],
  kitchen: { pan: 2, pot: 2, bowl: 3, 'heatproof-bowl': 2, tray: 2 },
  microwaveWatts: 600,
  measures: 'metric',
  aisleOrder: [...AISLES],
  stapleIds: [],
  avoidedAllergens: [],
  avoidedIngredientIds: [],
};
