import type { Step } from '../catalog/schema';
import { isHandsOn } from '../catalog/vocabulary';
import type { Forecast } from './forecast';
import { isHeating, isResting, leavesRawFood, onwardSteps } from './heat';
import { MINUTE_MS, type CookSession } from './session';
import { dishOf, followerIndex, follows } from './steps';

const RAW_STAND_MS = 30 * MINUTE_MS;

/** Raw food that has been out for longer is not safe to cook. */
const RAW_LIMIT_MS = 120 * MINUTE_MS;

/** A shorter stay is not worth the trip. */
const SHORTEST_STAY_MS = 5 * MINUTE_MS;

export const usesFoodFromFridge = (session: CookSession, steps: Step[], index: number): boolean =>
  session.plan.some(({ inFridge }, earlier) => inFridge && follows(steps[index], steps[earlier]));

/** From the dish's first raw step until this step's food is heated or packed, however many steps that takes. */
function rawStandMs({ steps, spans }: Forecast, index: number): number {
  const first = steps.findIndex(
    (step) => step.recipeId === steps[index].recipeId && leavesRawFood(step)
  );
  const onward = onwardSteps(steps[index], steps);
  const last = onward.find((step) => isHeating(step, steps)) ?? onward[onward.length - 1];
  const since = isResting(steps[first], steps) ? spans[first].startsAt : spans[first].endsAt;
  return spans[steps.indexOf(last)].startsAt - since;
}

function standsTooLong(session: CookSession, outlook: Forecast, index: number): boolean {
  const { steps, spans, now, nextIndex } = outlook;
  const step = steps[index];
  const follower = followerIndex(steps, index);
  if (follower < nextIndex) return false;
  const resting = isResting(step, steps);
  if (resting && usesFoodFromFridge(session, steps, index)) return true;
  const stillHeating =
    !resting && !isHandsOn(step.kind) && (index === nextIndex || spans[index].endsAt > now);
  if (stillHeating) return false;

  const neededAt = spans[follower].startsAt;
  const idleFrom = resting ? spans[index].startsAt : spans[index].endsAt;
  if (neededAt - Math.max(now, idleFrom) < SHORTEST_STAY_MS) return false;
  if (leavesRawFood(step)) return rawStandMs(outlook, index) > RAW_STAND_MS;

  // Cooked food may use up half of its time to chill, which leaves the rest for the finished dish.
  const limitMs = (dishOf(session, step.recipeId).recipe.chillWithinMin * MINUTE_MS) / 2;
  return step.residue === 'dish' && isHeating(step, steps) && neededAt - idleFrom > limitMs;
}

/** The steps, up to the one that the cook has reached, whose food should go in the fridge now. */
export const dueForFridge = (session: CookSession, outlook: Forecast): number[] =>
  session.plan
    .slice(0, outlook.nextIndex + 1)
    .flatMap(({ inFridge }, index) =>
      !inFridge && standsTooLong(session, outlook, index) ? [index] : []
    );

/** The steps whose raw food is waiting for its next step, and was not sent to the fridge. */
export const rawFoodOut = (session: CookSession, { steps, nextIndex }: Forecast): number[] =>
  session.plan
    .slice(0, nextIndex)
    .flatMap(({ inFridge }, index) =>
      !inFridge && leavesRawFood(steps[index]) && followerIndex(steps, index) >= nextIndex
        ? [index]
        : []
    );

export const rawFoodInDoubt = (session: CookSession, outlook: Forecast): number[] =>
  rawFoodOut(session, outlook).filter(
    (index) => outlook.now - outlook.spans[index].endsAt > RAW_LIMIT_MS
  );
