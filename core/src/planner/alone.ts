import { kitchenFor } from './kitchen';
import { NOT_STARTED } from './progress';
import { solve } from './search/solve';
import { hasCycle, inWrittenOrder } from './steps';
import { endOf } from './timeline';
import type { PlanRecipe, Progress, Slot } from './types';

const BUDGET = 500_000;

/** One recipe's best slots. With its own vessels and the oven to itself, it always has some. */
export function slotsAlone(recipe: PlanRecipe, progress = NOT_STARTED): Slot[] {
  const recipes = [hasCycle(recipe) ? inWrittenOrder(recipe) : recipe];
  let best: Slot[] = [];
  for (const slots of solve(recipes, kitchenFor(recipes), progress, BUDGET)) best = slots ?? best;
  return best;
}

const shifted = (slot: Slot, minutes: number): Slot => ({
  ...slot,
  slotStartMin: slot.slotStartMin + minutes,
  slotEndMin: slot.slotEndMin + minutes,
});

/** Each recipe's slots after those of the one before. */
export function oneAfterAnother(recipeSlots: Slot[][], fromMin = 0): Slot[] {
  return recipeSlots.flatMap((slots) => {
    const startMin = fromMin;
    fromMin += endOf(slots);
    return slots.map((slot) => shifted(slot, startMin));
  });
}

/** What has happened, then the rest of any recipe under way, then the others in their order. */
export function slotsInTurn(recipes: PlanRecipe[], progress: Progress): Slot[] {
  const slots = [...progress.started];
  const startedOf = ({ id }: PlanRecipe): Slot[] =>
    progress.started.filter((slot) => slot.recipeId === id);
  let nowMin = progress.nowMin;
  for (const recipe of recipes) {
    const started = startedOf(recipe);
    if (started.length === 0 || started.length === recipe.steps.length) continue;
    const own = slotsAlone(recipe, { nowMin, started, planned: progress.planned });
    slots.push(...own.slice(started.length));
    nowMin = Math.max(nowMin, endOf(slots));
  }
  const untouched = recipes.filter((recipe) => startedOf(recipe).length === 0);
  const rest = untouched.map((recipe) => slotsAlone(recipe));
  return [...slots, ...oneAfterAnother(rest, Math.max(nowMin, endOf(slots)))];
}

/** The recipe with any `maxStandMin` that even its own best plan breaks raised to what that takes. */
export function withStandsInReach(recipe: PlanRecipe, alone: Slot[]): PlanRecipe {
  const slotOf = new Map(alone.map((slot) => [slot.stepOrder, slot]));
  const steps = recipe.steps.map((step) => {
    if (step.maxStandMin === undefined) return step;
    const endMin = slotOf.get(step.order)?.slotEndMin ?? 0;
    const stands = recipe.steps
      .filter((next) => next.dependsOn.includes(step.order))
      .map((next) => (slotOf.get(next.order)?.slotStartMin ?? 0) - endMin);
    return { ...step, maxStandMin: Math.max(step.maxStandMin, ...stands) };
  });
  return { id: recipe.id, steps };
}
