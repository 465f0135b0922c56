import type { Step } from '../catalog/schema';
import { isHandsOn, isRaw } from '../catalog/vocabulary';
import type { Forecast } from './forecast';
import { isHeating } from './heat';
import { MINUTE_MS, type CookSession } from './session';
import { dishOf, followerIndex, follows } from './steps';

const RAW_STAND_MS = 30 * MINUTE_MS;

/** A shorter stay is not worth the trip. */
const SHORTEST_STAY_MS = 5 * MINUTE_MS;

export const leavesRawFood = (step: Step): boolean => isRaw(step.residue) && !isHeating(step);

export const isResting = (step: Step): boolean => step.kind === 'wait' && !isHeating(step);

export const usesFoodFromFridge = (session: CookSession, steps: Step[], index: number): boolean =>
  session.plan.some(({ inFridge }, earlier) => inFridge && follows(steps[index], steps[earlier]));

/** From the dish's first raw step until this step's food is heated or packed, however many steps that takes. */
function rawStandMs({ steps, spans }: Forecast, index: number): number {
  const first = steps.findIndex(
    (step) => step.recipeId === steps[index].recipeId && leavesRawFood(step)
  );
  let last = index;
  while (!isHeating(steps[last]) && followerIndex(steps, last) !== -1)
    last = followerIndex(steps, last);
  const until = isHeating(steps[last]) ? spans[last].startsAt : spans[last].endsAt;
  const since = isHandsOn(steps[first].kind) ? spans[first].endsAt : spans[first].startsAt;
  return until - since;
}

function standsTooLong(session: CookSession, outlook: Forecast, index: number): boolean {
  const { steps, spans, now, nextIndex } = outlook;
  const step = steps[index];
  const follower = followerIndex(steps, index);
  if (isResting(step) && index === nextIndex && usesFoodFromFridge(session, steps, index))
    return true;
  if (follower < nextIndex) return false;

  const neededAt = spans[follower].startsAt;
  const idleFrom = isResting(step) ? spans[index].startsAt : spans[index].endsAt;
  if (neededAt - Math.max(now, idleFrom) < SHORTEST_STAY_MS) return false;
  if (leavesRawFood(step)) return rawStandMs(outlook, index) > RAW_STAND_MS;

  // Cooked food may use up half of its time to chill, which leaves the rest for the finished dish.
  const isOffTheHeat = isHandsOn(step.kind) || (index < nextIndex && spans[index].endsAt <= now);
  const limitMs = (dishOf(session, step.recipeId).recipe.chillWithinMin * MINUTE_MS) / 2;
  return (
    step.residue === 'dish' && isHeating(step) && isOffTheHeat && neededAt - idleFrom > limitMs
  );
}

/** The steps, up to the one that the cook has reached, whose food should go in the fridge now. */
export const dueForFridge = (session: CookSession, outlook: Forecast): number[] =>
  session.plan
    .slice(0, outlook.nextIndex + 1)
    .flatMap(({ inFridge }, index) =>
      !inFridge && standsTooLong(session, outlook, index) ? [index] : []
    );
