import sumBy from 'lodash/sumBy';
import { kitchenFor } from './kitchen';
import { withoutDropped } from './progress';
import { solve } from './search/solve';
import { hasCycle } from './steps';
import { toPlan } from './timeline';
import type { Kitchen, Plan, PlanRecipe, Progress, Slot } from './types';

/** What Hermes does in under a second, and the most steps that six everyday recipes have. */
const USUAL_EFFORT = 1_250_000;
const USUAL_STEPS = 50;
const MAX_EFFORT = 20_000_000;

/** How much the search may do. It stops sooner when it can find no better plan. */
export function budgetFor(recipes: PlanRecipe[], { started, planned }: Progress): number {
  const steps = sumBy(recipes, (recipe) => recipe.steps.length) - started.length;
  const size = Math.max(1, steps / USUAL_STEPS, recipes.length / 8);
  const effort = Math.min(MAX_EFFORT, USUAL_EFFORT * size * size * size);
  // The plan being followed has had a full search, and the cook is waiting.
  return planned ? effort / 4 : effort;
}

/** Yields the best merged plan so far, if there is one. Recipes with a cycle never have one. */
export function* mergeInSlices(
  recipes: PlanRecipe[],
  alone: Slot[][],
  kitchen: Kitchen,
  progress: Progress,
  budget: number
): Generator<Plan | undefined, void> {
  if (recipes.some(hasCycle)) return;
  const session = {
    ...withoutDropped(recipes, progress),
    kitchen: kitchenFor(recipes, kitchen),
    alone: alone.flat(),
  };
  let plan: Plan | undefined;
  for (const slots of solve(session, budget)) {
    if (slots) plan = toPlan(recipes, kitchen, slots, false);
    yield plan;
  }
}
