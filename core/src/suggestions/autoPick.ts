import * as z from 'zod/mini';
import type { Recipe } from '../catalog/schema';
import { DISH_KINDS } from '../catalog/vocabulary';
import type { Avoidance } from '../discover/avoid';
import { identifier, wholeNumber } from '../records/fields';
import { profileFields } from '../records/profile';

export const PICK_TAGS = ['lunchbox', 'freezer-prep', 'vegetable', 'meat', 'fish'] as const;
export type PickTag = (typeof PICK_TAGS)[number];

export const MAX_PICKS = 6;
const PICKS_REMEMBERED = 3;

const recipeIds = z._default(z.array(identifier).check(z.maxLength(1000)), []);

export const avoidedFoodsShape = {
  avoidedAllergens: z._default(profileFields.shape.avoidedAllergens, []),
  avoidedIngredientIds: z._default(profileFields.shape.avoidedIngredientIds, []),
};

export const pickRequestSchema = z.object({
  /** How many to pick, beside those kept. */
  count: wholeNumber(1, MAX_PICKS),
  tags: z._default(z.array(z.enum(PICK_TAGS)).check(z.maxLength(PICK_TAGS.length)), []),
  history: z._default(profileFields.shape.autoPickHistory, []),
  /** The rest of the set, when one dish is shuffled. */
  keptIds: recipeIds,
  /** Never picked: the dish shuffled away, and those on To Cook. */
  excludedIds: recipeIds,
  ...avoidedFoodsShape,
});
export type PickRequest = z.infer<typeof pickRequestSchema>;

export const pickSchema = z.object({
  recipeIds: z.array(z.string()),
  /** The wishes that gave way, which they do in this order. */
  relaxed: z.array(z.enum(['kinds', 'history', 'tags'])),
});
export type AutoPick = z.infer<typeof pickSchema>;

type Candidate = Pick<Recipe, 'id' | 'kind' | 'tags' | 'allergens' | 'ingredients'>;

/** Keeps the best by the first score, then of those the best by the next. */
const bestBy = <T>(items: T[], scores: ((item: T) => number)[]): T[] =>
  scores.reduce((best, score) => {
    const top = best.reduce((most, item) => Math.max(most, score(item)), -Infinity);
    return best.filter((item) => score(item) === top);
  }, items);

export function autoPick(
  recipes: readonly Candidate[],
  { count, tags, history, keptIds, excludedIds }: PickRequest,
  avoidance: Pick<Avoidance, 'avoidsRecipe'>,
  random: () => number
): AutoPick {
  const barred = new Set([...keptIds, ...excludedIds]);
  const recent = new Set(history.flat());
  const set = recipes.filter(({ id }) => keptIds.includes(id));
  let pool = recipes.filter((recipe) => !barred.has(recipe.id) && !avoidance.avoidsRecipe(recipe));
  const picked: Candidate[] = [];

  const matches = (recipe: Candidate, wanted: PickTag[]): number =>
    wanted.filter((tag) => recipe.tags.includes(tag)).length;
  const unmetTags = (): PickTag[] =>
    tags.filter((tag) => !set.some((recipe) => recipe.tags.includes(tag)));
  const timesUsed = (kind: Candidate['kind']): number =>
    set.filter((recipe) => recipe.kind === kind).length;

  while (picked.length < count && pool.length > 0) {
    const unmet = unmetTags();
    // With more tags than places left, a dish has to cover several.
    const share = Math.max(1, unmet.length - (count - picked.length - 1));
    const best = bestBy(pool, [
      (recipe) => Math.min(matches(recipe, unmet), share),
      (recipe) => Math.min(matches(recipe, tags), 1),
      (recipe) => Number(!recent.has(recipe.id)),
      (recipe) => -timesUsed(recipe.kind),
      (recipe) => -DISH_KINDS.indexOf(recipe.kind),
    ]);
    const choice = best[Math.floor(random() * best.length)];
    picked.push(choice);
    set.push(choice);
    pool = pool.filter((recipe) => recipe !== choice);
  }

  const uses = DISH_KINDS.map(timesUsed);
  const relaxed: AutoPick['relaxed'] = [];
  if (Math.max(...uses) - Math.min(...uses) > 1) relaxed.push('kinds');
  if (picked.some(({ id }) => recent.has(id))) relaxed.push('history');
  if (
    tags.length > 0 &&
    (unmetTags().length > 0 || picked.some((recipe) => matches(recipe, tags) === 0))
  )
    relaxed.push('tags');
  return { recipeIds: picked.map(({ id }) => id), relaxed };
}

export const historyAfterPick = (history: string[][], recipeIds: string[]): string[][] =>
  [recipeIds, ...history].slice(0, PICKS_REMEMBERED);

/** A shuffled-in dish belongs to the latest pick, and so do those that it replaced. */
export const historyAfterShuffle = (
  [latest = [], ...earlier]: string[][],
  recipeId: string
): string[][] => [[...latest, recipeId].slice(-100), ...earlier];
