import type { Plan, PlanRecipe, Progress, Slot } from '@meal-prep/core/planner/types';
import type { Dice } from './generate';
import { timed } from './validate';

/** Takes the plan's next step, sometimes slowly or quickly, and sometimes drops a dish. */
export function takeNextStep(
  recipes: PlanRecipe[],
  plan: Plan,
  progress: Progress,
  dice: Dice
): Progress {
  const next = timed(recipes, plan)[progress.started.length];
  const slip = next.handsOn && dice.chance(40) ? dice.between(-2, 9) : 0;
  const slot: Slot = {
    recipeId: next.recipeId,
    stepOrder: next.order,
    slotStartMin: next.start,
    slotEndMin: Math.max(next.start, next.end + slip),
  };
  const dropped = dice.chance(4) ? [dice.pick(recipes).id] : [];
  return {
    nowMin: dice.chance(50) && next.handsOn ? slot.slotEndMin : next.start,
    started: [...plan.steps.slice(0, progress.started.length), slot],
    droppedRecipeIds: [...(progress.droppedRecipeIds ?? []), ...dropped],
    planned: plan.steps,
  };
}
