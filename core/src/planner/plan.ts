import { oneAfterAnother, slotsAlone, slotsInTurn, withStandsInReach } from './alone';
import { kitchenFor } from './kitchen';
import { NOT_STARTED, withoutDropped } from './progress';
import { solve } from './search/solve';
import { finish } from './slices';
import { hasCycle } from './steps';
import { toPlan } from './timeline';
import type { Kitchen, Plan, PlanRecipe, Progress } from './types';

/** The search's allowance in units of its own effort, about 1,000 to a millisecond on Hermes. */
const budgetFor = (recipes: PlanRecipe[]): number => (recipes.length <= 6 ? 1_500_000 : 6_000_000);

/** One recipe after another. With `progress`, what is left is planned from what has happened. */
export function planInTurn(
  allRecipes: PlanRecipe[],
  kitchen: Kitchen,
  progress = NOT_STARTED
): Plan {
  const session = withoutDropped(allRecipes, progress);
  return toPlan(allRecipes, kitchen, slotsInTurn(session.recipes, session.progress), true);
}

/** A recipe's own best plan, whose minutes are its `totalMin`. */
export const planAlone = (recipe: PlanRecipe): Plan => planInTurn([recipe], kitchenFor([recipe]));

function* mergeInSlices(
  allRecipes: PlanRecipe[],
  kitchen: Kitchen,
  allProgress: Progress | undefined,
  budget: number
): Generator<Plan, Plan> {
  if (allRecipes.some(hasCycle)) {
    const plan = planInTurn(allRecipes, kitchen, allProgress);
    yield plan;
    return plan;
  }
  const alone = allRecipes.map((recipe) => slotsAlone(recipe));
  let plan = allProgress ? undefined : toPlan(allRecipes, kitchen, oneAfterAnother(alone), true);
  if (plan) yield plan;

  const { recipes, progress } = withoutDropped(
    allRecipes.map((recipe, index) => withStandsInReach(recipe, alone[index])),
    allProgress ?? NOT_STARTED
  );
  for (const slots of solve(recipes, kitchenFor(allRecipes, kitchen), progress, budget)) {
    if (slots) plan = toPlan(allRecipes, kitchen, slots, false);
    if (plan) yield plan;
  }
  plan ??= planInTurn(allRecipes, kitchen, allProgress);
  yield plan;
  return plan;
}

/** As `planMerged`, yielding the plan so far after each short slice of work. */
export const planMergedInSlices = (
  recipes: PlanRecipe[],
  kitchen: Kitchen,
  progress?: Progress
): Generator<Plan, Plan> => mergeInSlices(recipes, kitchen, progress, budgetFor(recipes));

/** The best merged plan. With `progress`, what is left is planned from what has happened. */
export const planMerged = (recipes: PlanRecipe[], kitchen: Kitchen, progress?: Progress): Plan =>
  finish(planMergedInSlices(recipes, kitchen, progress));

/** A valid plan from the first and narrowest pass of the search, for ranking many sets. */
export const estimateMerged = (recipes: PlanRecipe[], kitchen: Kitchen): Plan =>
  finish(mergeInSlices(recipes, kitchen, undefined, 0));
