import type { Recipe } from '../catalog/schema';
import { rankBy } from './rank';

export const SWITCHES = [
  'freezable',
  'microwave-only',
  'no-oven',
  'lunchbox',
  'vegetarian',
] as const;
export type Switch = (typeof SWITCHES)[number];

export interface Filters {
  maxTotalMin: number | null;
  /** In the fridge. */
  minKeepDays: number | null;
  switches: readonly Switch[];
}

export const NO_FILTERS: Filters = { maxTotalMin: null, minKeepDays: null, switches: [] };

export const countFilters = ({ maxTotalMin, minKeepDays, switches }: Filters): number =>
  Number(maxTotalMin !== null) + Number(minKeepDays !== null) + switches.length;

/** The recipes that pass every filter, in their given order. */
export function filterRecipes(recipes: readonly Recipe[], filters: Filters): readonly Recipe[] {
  const { maxTotalMin, minKeepDays, switches } = filters;
  let passed = recipes;
  if (maxTotalMin !== null) passed = passed.filter((recipe) => recipe.totalMin <= maxTotalMin);
  if (minKeepDays !== null) passed = passed.filter((recipe) => recipe.fridgeDays >= minKeepDays);
  for (const name of switches) {
    passed = passed.filter((recipe) =>
      name === 'freezable' ? recipe.freezerDays !== null : recipe.tags.includes(name)
    );
  }
  return passed;
}

/** `given` is the list's own order: newest first, or the best match first in a search. */
export type Order = 'given' | 'newest' | 'quickest' | 'longest-keeping';

/** More than any dish keeps in the freezer, so that freezer days only break ties. */
const FRIDGE_WEIGHT = 10_000;

const RANKS: Record<Exclude<Order, 'given'>, (recipe: Recipe) => number> = {
  newest: (recipe) => -Date.parse(recipe.publishedAt),
  quickest: (recipe) => recipe.totalMin,
  'longest-keeping': (recipe) => -(recipe.fridgeDays * FRIDGE_WEIGHT + (recipe.freezerDays ?? 0)),
};

export const sortRecipes = (recipes: readonly Recipe[], order: Order): readonly Recipe[] =>
  order === 'given' ? recipes : rankBy(recipes, RANKS[order]);
