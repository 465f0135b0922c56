import sumBy from 'lodash/sumBy';
import { planAlone, planInTurn, planMergedInSlices } from './plan';
import { finish } from './slices';
import type { Comparison, Kitchen, Plan, PlanRecipe } from './types';

/** As `comparePlans`, yielding the best so far after each short slice of work. */
export function* comparePlansInSlices(
  recipes: PlanRecipe[],
  kitchen: Kitchen
): Generator<Comparison, Comparison> {
  const inTurn = planInTurn(recipes, kitchen);
  const washes = sumBy(recipes, (recipe) => planAlone(recipe).washes);
  const separate = { minutes: inTurn.minutes, washes };
  const saves = (plan: Plan): boolean => plan.minutes <= separate.minutes && plan.washes <= washes;

  let comparison = { merged: inTurn, inTurn, separate };
  yield comparison;
  for (const merged of planMergedInSlices(recipes, kitchen)) {
    if (merged !== comparison.merged && saves(merged)) comparison = { merged, inTurn, separate };
    yield comparison;
  }
  return comparison;
}

/** The plans to cook from, merged and in turn, beside the cost of cooking each dish separately. */
export const comparePlans = (recipes: PlanRecipe[], kitchen: Kitchen): Comparison =>
  finish(comparePlansInSlices(recipes, kitchen));
