import { oneAfterAnother, roughlyAlone, slotsInTurn } from './alone';
import { kitchenFor } from './kitchen';
import { budgetFor, mergeInSlices } from './merge';
import { NOT_STARTED, withoutDropped } from './progress';
import { finish } from './slices';
import { toPlan } from './timeline';
import type { Kitchen, Plan, PlanRecipe, Progress } from './types';

/** One recipe after another. With `progress`, what is left is planned from what has happened. */
export function planInTurn(recipes: PlanRecipe[], kitchen: Kitchen, progress = NOT_STARTED): Plan {
  const left = withoutDropped(recipes, progress);
  return toPlan(recipes, kitchen, slotsInTurn(left.recipes, left.progress), true);
}

/** A recipe's own best plan, whose minutes are its `totalMin`. */
export const planAlone = (recipe: PlanRecipe): Plan => planInTurn([recipe], kitchenFor([recipe]));

function* planWithin(
  budget: number,
  recipes: PlanRecipe[],
  kitchen: Kitchen,
  progress: Progress
): Generator<Plan, Plan> {
  const alone = roughlyAlone(recipes);
  const stopgap =
    progress === NOT_STARTED ? toPlan(recipes, kitchen, oneAfterAnother(alone), true) : undefined;
  let merged: Plan | undefined;
  for (merged of mergeInSlices(recipes, alone, kitchen, progress, budget)) {
    const plan = merged ?? stopgap;
    if (plan) yield plan;
  }
  merged ??= planInTurn(recipes, kitchen, progress);
  yield merged;
  return merged;
}

/** As `planMerged`, yielding the plan so far after each short slice of work. */
export const planMergedInSlices = (
  recipes: PlanRecipe[],
  kitchen: Kitchen,
  progress = NOT_STARTED
): Generator<Plan, Plan> => planWithin(budgetFor(recipes, progress), recipes, kitchen, progress);

/** The best merged plan. With `progress`, what is left is planned from what has happened. */
export const planMerged = (recipes: PlanRecipe[], kitchen: Kitchen, progress?: Progress): Plan =>
  finish(planMergedInSlices(recipes, kitchen, progress));

/** The first merged plan that the search finds, for ranking many sets. */
export const estimateMerged = (recipes: PlanRecipe[], kitchen: Kitchen): Plan =>
  finish(planWithin(0, recipes, kitchen, NOT_STARTED));
