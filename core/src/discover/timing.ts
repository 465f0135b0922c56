import sumBy from 'lodash/sumBy';
import type { Recipe, Step } from '../catalog/schema';
import { isHandsOn } from '../catalog/vocabulary';
import { withMinutesFor } from '../planner/minutes';
import { planAlone } from '../planner/plan';

export const activeMinutesOf = (steps: readonly Pick<Step, 'kind' | 'minutes'>[]): number =>
  sumBy(steps, ({ kind, minutes }) => (isHandsOn(kind) ? minutes : 0));

/** The recipe with its steps' minutes, and its totals, set for these servings and this microwave. */
export function timedFor(recipe: Recipe, servings: number, microwaveWatts: number): Recipe {
  const timed = withMinutesFor(recipe, servings, microwaveWatts);
  if (timed.steps.every((step, at) => step.minutes === recipe.steps[at].minutes)) return recipe;
  return { ...timed, activeMin: activeMinutesOf(timed.steps), totalMin: planAlone(timed).minutes };
}
