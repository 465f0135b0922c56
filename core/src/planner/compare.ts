import sumBy from 'lodash/sumBy';
import { aloneInSlices, oneAfterAnother } from './alone';
import { budgetFor, mergeInSlices } from './merge';
import { NOT_STARTED } from './progress';
import { finish } from './slices';
import { toPlan } from './timeline';
import type { Comparison, Kitchen, PlanRecipe, Slot } from './types';
import { washingAdvice } from './washing';

function unmerged(recipes: PlanRecipe[], kitchen: Kitchen, alone: Slot[][]): Comparison {
  const inTurn = toPlan(recipes, kitchen, oneAfterAnother(alone), true);
  const washes = sumBy(
    recipes.map((recipe, index) => washingAdvice([recipe], kitchen, alone[index])),
    'washes'
  );
  return { merged: inTurn, inTurn, separate: { minutes: inTurn.minutes, washes } };
}

/** As `comparePlans`, yielding the best so far after each short slice of work. */
export function* comparePlansInSlices(
  recipes: PlanRecipe[],
  kitchen: Kitchen
): Generator<Comparison, Comparison> {
  const slices = aloneInSlices(recipes);
  let alone = slices.next().value ?? [];
  let comparison = unmerged(recipes, kitchen, alone);
  yield comparison;
  for (const latest of slices) {
    if (latest !== alone) comparison = unmerged(recipes, kitchen, (alone = latest));
    yield comparison;
  }
  if (recipes.length < 2) return comparison;

  const { separate } = comparison;
  const budget = budgetFor(recipes, NOT_STARTED);
  for (const merged of mergeInSlices(recipes, alone, kitchen, NOT_STARTED, budget)) {
    const saves = merged && merged.minutes <= separate.minutes && merged.washes <= separate.washes;
    if (saves && merged !== comparison.merged) comparison = { ...comparison, merged };
    yield comparison;
  }
  return comparison;
}

/** The plans to cook from, merged and in turn, beside the cost of cooking each dish separately. */
export const comparePlans = (recipes: PlanRecipe[], kitchen: Kitchen): Comparison =>
  finish(comparePlansInSlices(recipes, kitchen));
