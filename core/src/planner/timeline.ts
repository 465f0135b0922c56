import { isHandsOn } from '../catalog/vocabulary';
import { hasCycle, stepFinder } from './steps';
import type { Kitchen, Plan, PlanRecipe, Slot } from './types';
import { washingAdvice } from './washing';

export const endOf = (slots: Slot[]): number =>
  slots.reduce((end, slot) => Math.max(end, slot.slotEndMin), 0);

/** The plan that these slots, in cooking order, make. */
export function toPlan(
  recipes: PlanRecipe[],
  kitchen: Kitchen,
  slots: Slot[],
  inTurn: boolean
): Plan {
  const stepOf = stepFinder(recipes);
  const handsOn = slots.map((slot) => isHandsOn(stepOf(slot).kind));
  const unattended = slots.filter((_, index) => !handsOn[index]);
  const steps = slots.map(({ recipeId, stepOrder, slotStartMin, slotEndMin }, index) => ({
    recipeId,
    stepOrder,
    slotStartMin,
    slotEndMin,
    parallel:
      handsOn[index] &&
      unattended.some(
        (other) => other.slotStartMin < slotEndMin && slotStartMin < other.slotEndMin
      ),
  }));
  return {
    steps,
    minutes: endOf(slots),
    washes: washingAdvice(recipes, kitchen, slots).washes,
    inTurn,
    cyclicRecipeIds: inTurn ? recipes.filter(hasCycle).map(({ id }) => id) : [],
  };
}
