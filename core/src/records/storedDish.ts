import * as z from 'zod/mini';
import { TRAITS } from '../catalog/vocabulary';
import { EPOCH, identifier, instant, servings, text, wholeNumber } from './fields';

export const STORAGE_METHODS = ['fridge', 'freezer'] as const;
export type StorageMethod = (typeof STORAGE_METHODS)[number];

const keepDays = wholeNumber(0, 3650);

/** A dish copies what it needs from its recipe, which may change or leave the catalog. */
export const storedDishFields = z.object({
  recipeId: z.nullable(identifier),
  personalRecipeId: z.nullable(identifier),
  title: text(200),
  servings,
  reheat: text(2000),
  traits: z.array(z.enum(TRAITS)).check(z.maxLength(TRAITS.length)),
  fridgeDays: keepDays,
  freezerDays: z.nullable(keepDays),
  /** A raw freezer kit. */
  raw: z.boolean(),
  cookedAt: instant,
  // These four are always set together, so that a merge never mixes two phones' moves.
  method: z.enum(STORAGE_METHODS),
  expiresAt: instant,
  /** When its present stay in the freezer began. */
  frozenAt: z.nullable(instant),
  /** The length of its earlier stays in the freezer. */
  frozenMs: wholeNumber(0, Number.MAX_SAFE_INTEGER),
  state: z.enum(['stored', 'eaten', 'discarded']),
});

export const storedDishDefaults: z.infer<typeof storedDishFields> = {
  recipeId: null,
  personalRecipeId: null,
  title: '',
  servings: 2,
  reheat: '',
  traits: [],
  fridgeDays: 0,
  freezerDays: null,
  raw: false,
  cookedAt: EPOCH,
  method: 'fridge',
  expiresAt: EPOCH,
  frozenAt: null,
  frozenMs: 0,
  state: 'stored',
};
