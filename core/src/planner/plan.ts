import { isHandsOn } from '../catalog/vocabulary';
import { kitchenFor } from './kitchen';
import { hasCycle, inWrittenOrder, stepFinder } from './steps';
import type { Kitchen, Plan, PlanRecipe, Progress, Slot } from './types';
import { washingAdvice } from './washing';

export function planInTurn(recipes: PlanRecipe[], kitchen: Kitchen, progress?: Progress): Plan {
  const slots: Slot[] = [...(progress?.started ?? [])];
  let minutes = Math.max(progress?.nowMin ?? 0, ...slots.map((slot) => slot.slotEndMin));
  for (const { id, steps } of recipes.map(inWrittenOrder))
    for (const step of progress?.droppedRecipeIds?.includes(id) ? [] : steps)
      if (!slots.some((slot) => slot.recipeId === id && slot.stepOrder === step.order))
        slots.push({
          recipeId: id,
          stepOrder: step.order,
          slotStartMin: minutes,
          slotEndMin: (minutes += step.minutes),
        });
  const stepOf = stepFinder(recipes);
  const unattended = slots.filter((slot) => !isHandsOn(stepOf(slot).kind));
  const steps = slots.map((slot) => ({
    ...slot,
    parallel:
      isHandsOn(stepOf(slot).kind) &&
      unattended.some((o) => o.slotStartMin < slot.slotEndMin && slot.slotStartMin < o.slotEndMin),
  }));
  const { washes } = washingAdvice(recipes, kitchen, slots);
  return {
    steps,
    minutes,
    washes,
    inTurn: true,
    cyclicRecipeIds: recipes.filter(hasCycle).map(({ id }) => id),
  };
}

export const planAlone = (recipe: PlanRecipe): Plan => planInTurn([recipe], kitchenFor([recipe]));

export const planMerged = (recipes: PlanRecipe[], kitchen: Kitchen, progress?: Progress): Plan =>
  planInTurn(recipes, kitchen, progress);

export const estimateMerged = (recipes: PlanRecipe[], kitchen: Kitchen): Plan =>
  planInTurn(recipes, kitchen);

export function* planMergedInSlices(
  recipes: PlanRecipe[],
  kitchen: Kitchen,
  progress?: Progress
): Generator<Plan, Plan> {
  const plan = planMerged(recipes, kitchen, progress);
  yield plan;
  return plan;
}
