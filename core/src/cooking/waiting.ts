import type { Blocker } from './blockers';
import { longestBlocker, runningIndexes, type Forecast, type Wait } from './forecast';
import { hobVesselOf, isPreheating } from './heat';
import type { CookSession } from './session';
import { rawFoodOut } from './standing';
import { dishOf } from './steps';
import { countdown, listOf, placeOf, toolName } from './words';

const titleAt = (session: CookSession, index: number): string =>
  dishOf(session, session.plan[index].recipeId).recipe.title;

/** Completes "Waiting for …". */
function awaited(session: CookSession, { steps }: Forecast, { index, reason }: Blocker): string {
  const [step, title] = [steps[index], titleAt(session, index)];
  if (isPreheating(step)) return 'the oven to heat';
  if (reason === 'turn') return `${title} to finish`;
  if (reason !== 'food') {
    const thing = reason === 'microwave' || reason === 'oven' ? reason : toolName(reason);
    return `the ${thing}, which has ${title} in it`;
  }
  const place = step.kind === 'wait' ? hobVesselOf(step) : step.kind;
  return place ? `${title} in the ${place}` : `${title} to stand`;
}

export function waitText(session: CookSession, outlook: Forecast, { blockers }: Wait): string {
  const blocker = longestBlocker(outlook, blockers);
  return blocker
    ? `Waiting for ${awaited(session, outlook, blocker)}.`
    : 'Started any sooner, this would be ready before you can use it.';
}

/** What going on now would cut short. */
export function earlyWarning(session: CookSession, outlook: Forecast, blockers: Blocker[]): string {
  const left = blockers.map(
    ({ index }) =>
      `${titleAt(session, index)} has ${countdown(outlook.spans[index].endsAt - outlook.now)} left`
  );
  return `${listOf(left)}. Going on stops ${left.length > 1 ? 'those timers' : 'that timer'}. Food on the heat must be cooked through first.`;
}

/** What is running while the cook's hands are busy. Empty if nothing is. */
export function meanwhileText(session: CookSession, outlook: Forecast): string {
  const running = runningIndexes(session, outlook);
  if (running.length === 0) return '';
  if (running.length === 1) {
    const [index] = running;
    return isPreheating(outlook.steps[index])
      ? 'Meanwhile the oven heats'
      : `Meanwhile: ${titleAt(session, index)}`;
  }
  // Their timers name the dishes, and the step needs the room.
  const places = running.map((index) => placeOf(outlook.steps[index]).toLowerCase());
  return `Meanwhile: ${places.join(', ')}`;
}

export function pauseText(session: CookSession, outlook: Forecast): string {
  const raw = [...new Set(rawFoodOut(session, outlook).map((index) => titleAt(session, index)))];
  const timers = 'Whatever is on the heat goes on cooking, so timers still run and ring.';
  return raw.length > 0
    ? `${timers} Put the raw food for ${listOf(raw)} in the fridge while you are away.`
    : timers;
}
