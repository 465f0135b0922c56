import sortBy from 'lodash/sortBy';
import * as z from 'zod/mini';
import type { Rearrangement } from '../catalog/rearrangement';
import type { Trait } from '../catalog/vocabulary';
import type { Avoidance } from '../discover/avoid';
import type { Change, StoredDish } from '../records/collections';
import { identifier } from '../records/fields';
import { storedDishFields } from '../records/storedDish';
import { isExpired } from '../storage/expiry';
import { avoidedFoodsShape } from './autoPick';

const MAX_SUGGESTIONS = 3;

export const rearrangeRequestSchema = z.object({
  recipeId: identifier,
  /** The stored dish's own copy, used when its recipe has left the catalog. */
  traits: z.optional(storedDishFields.shape.traits),
  ...avoidedFoodsShape,
});
export type RearrangeRequest = z.infer<typeof rearrangeRequestSchema>;

const suggestionSchema = z.object({
  id: z.string(),
  title: z.string(),
  minutes: z.int(),
  /** By name. */
  staples: z.array(z.string()),
  steps: z.array(z.string()),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

export const suggestionsSchema = z.object({ suggestions: z.array(suggestionSchema) });

export const canRearrange = (dish: StoredDish, now: number): boolean =>
  !dish.raw && !isExpired(dish, now);

/** Those for the dish's first traits lead, and among them the ones written for the fewest kinds of dish. */
export function rearrangementsFor(
  traits: Trait[],
  all: readonly Rearrangement[],
  avoidance: Pick<Avoidance, 'avoidsAnyOf'>
): Rearrangement[] {
  const firstSuited = (list: Trait[]): number => traits.findIndex((trait) => list.includes(trait));
  const fitting = all.filter(
    ({ suits, except, staples }) =>
      firstSuited(suits) >= 0 && firstSuited(except) < 0 && !avoidance.avoidsAnyOf(staples)
  );
  return sortBy(fitting, [
    ({ suits }) => firstSuited(suits),
    ({ suits }) => suits.length,
    'id',
  ]).slice(0, MAX_SUGGESTIONS);
}

export const savedSuggestionId = (dish: StoredDish, suggestion: Suggestion): string =>
  `${dish.recipeId}:${suggestion.id}`;

export const saveSuggestion = (
  dish: StoredDish,
  suggestion: Suggestion
): Change<'personal-recipes'> => ({
  collection: 'personal-recipes',
  id: savedSuggestionId(dish, suggestion),
  set: {
    title: suggestion.title,
    staples: suggestion.staples,
    steps: suggestion.steps,
    minutes: suggestion.minutes,
    basedOnRecipeId: dish.recipeId ?? '',
    basedOnTitle: dish.title,
    deleted: false,
  },
});
