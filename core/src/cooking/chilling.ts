import { isKit, type Recipe } from '../catalog/schema';
import { stepFinder } from '../planner/steps';
import { isHeating, onwardSteps } from './heat';
import { MINUTE_MS, type CookSession, type Dish } from './session';
import { doneAt, realSpan } from './steps';

/** How long cooked food may take to reach its last step before that counts against its time to chill. */
const PACKING_MS = 15 * MINUTE_MS;

/** When the parts of a dish that have stayed out since came off the heat for good. */
function offHeatTimes(session: CookSession, recipe: Recipe): number[] {
  const { steps } = recipe;
  const stepOf = stepFinder([recipe]);
  return session.plan.flatMap((slot) => {
    if (slot.recipeId !== recipe.id || slot.inFridge) return [];
    const step = stepOf(slot);
    const isLastHeat =
      isHeating(step, steps) && !onwardSteps(step, steps).some((later) => isHeating(later, steps));
    return isLastHeat && step.residue === 'dish' ? (realSpan(slot, step)?.endsAt ?? []) : [];
  });
}

/** When a dish whose last step ends at `done` must be in the fridge or freezer. */
export function chillDeadline(session: CookSession, recipe: Recipe, done: number): number {
  const coolingSince = Math.min(
    done,
    ...offHeatTimes(session, recipe).map((time) => time + PACKING_MS)
  );
  return coolingSince + recipe.chillWithinMin * MINUTE_MS;
}

/** Null unless the dish is done and still out. */
export function chillBy(session: CookSession, { recipe, status }: Dish): number | null {
  const done = status === 'out' ? doneAt(session, recipe.id) : null;
  return done === null ? null : chillDeadline(session, recipe, done);
}

export const SPOILED_ADVICE =
  'It stood out too long to be safe, even reheated. Throw it away. It will not be stored.';

export function coolingAdvice(recipe: Recipe): string {
  const { steps, traits } = recipe;
  if (isKit(recipe))
    return 'It is still raw, so seal it and put it in the freezer or fridge at once.';
  if (!steps.some((step) => isHeating(step, steps)))
    return 'Cover it and put it in the fridge at once.';
  return traits.includes('rice')
    ? 'Rice must cool fast, so spread it thinly, uncovered.'
    : 'While it steams, leave it uncovered in a shallow layer.';
}

export function packingAdvice({ recipe, method }: Dish): string {
  if (isKit(recipe))
    return method === 'freezer'
      ? 'Freeze it flat, labelled “raw”. Cook before eating.'
      : 'Keep it on the bottom shelf, below cooked food. Cook before eating.';
  return method === 'freezer'
    ? 'Freeze it in single portions, airtight and dated, with a little room to swell.'
    : 'Keep it airtight, above any raw food, at 5 °C or below.';
}
