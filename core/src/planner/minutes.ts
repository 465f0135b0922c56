import type { PlanRecipe, PlanStep } from './types';

const CATALOG_WATTS = 600;

export interface Batch {
  baseServings: number;
  servings: number;
  microwaveWatts: number;
}

/** A step's minutes for this batch, rounded up so that nothing is under-cooked. */
export function stepMinutes(step: PlanStep, batch: Batch): number {
  const { baseServings, servings, microwaveWatts } = batch;
  if (step.kind === 'microwave') {
    // A small load absorbs less of the power: half the food takes two thirds of the time.
    const loadInThirds = Math.max(3 * servings, baseServings + 2 * servings);
    return Math.ceil(
      (step.minutes * loadInThirds * CATALOG_WATTS) / (3 * baseServings * microwaveWatts)
    );
  }
  const isCutting = step.kind === 'prep' && step.toolIds.includes('board');
  return isCutting ? Math.ceil((step.minutes * servings) / baseServings) : step.minutes;
}

/** The recipe with its steps' minutes set for these servings and this microwave. */
export function withMinutesFor<R extends PlanRecipe & Pick<Batch, 'baseServings'>>(
  recipe: R,
  servings: number,
  microwaveWatts: number
): R {
  const batch = { baseServings: recipe.baseServings, servings, microwaveWatts };
  return {
    ...recipe,
    steps: recipe.steps.map((step) => ({ ...step, minutes: stepMinutes(step, batch) })),
  };
}
