import sortBy from 'lodash/sortBy';
import type { Ingredient, Recipe } from '../catalog/schema';
import { DISH_KINDS } from '../catalog/vocabulary';
import { rankBy } from './rank';

/** One more thing to buy weighs as much as this many more minutes in the kitchen. */
const MINUTES_PER_INGREDIENT = 4;

/** Only so many are tried in the planner. */
const SHORTLIST = 12;

export interface Companion {
  recipe: Recipe;
  addedMin: number;
  newIngredients: number;
}

interface Session {
  /** What is to be cooked already. */
  recipes: readonly Recipe[];
  ingredients: ReadonlyMap<string, Ingredient>;
}

const costOf = ({ addedMin, newIngredients }: Companion): number =>
  addedMin + newIngredients * MINUTES_PER_INGREDIENT;

/**
 * The likeliest dishes to cook alongside, by a guess at their minutes: their own hands-on time, or
 * as much as they outlast the session. Sides would win every time, so each kind of dish gets a share.
 */
export function shortlistCompanions(
  candidates: readonly Recipe[],
  { recipes, ingredients }: Session
): Companion[] {
  const taken = new Set(recipes.map(({ id }) => id));
  const atHand = new Set(recipes.flatMap((recipe) => recipe.ingredients.map(idOf)));
  const isNew = (id: string): boolean => !atHand.has(id) && ingredients.get(id)?.bought !== false;
  const longest = Math.max(0, ...recipes.map(({ totalMin }) => totalMin));
  const guesses = candidates
    .filter(({ id }) => !taken.has(id))
    .map((recipe) => ({
      recipe,
      addedMin: Math.max(recipe.activeMin, recipe.totalMin - longest),
      newIngredients: new Set(recipe.ingredients.map(idOf).filter(isNew)).size,
    }));
  const ranked = rankBy(guesses, costOf);
  return DISH_KINDS.flatMap((kind) =>
    ranked.filter(({ recipe }) => recipe.kind === kind).slice(0, SHORTLIST / DISH_KINDS.length)
  );
}

const idOf = (line: Recipe['ingredients'][number]): string => line.ingredientId;

/** Fewest added minutes and new ingredients first. */
export const bestCompanions = (companions: readonly Companion[]): Companion[] =>
  sortBy(companions, costOf);
