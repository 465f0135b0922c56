import clamp from 'lodash/clamp';
import { isKit, type Step } from '../catalog/schema';
import { isHandsOn } from '../catalog/vocabulary';
import { stepKey } from '../planner/steps';
import type { StepRef } from '../planner/types';
import type { Notice } from '../storage/reminders';
import { chillBy, coolingAdvice } from './chilling';
import { hobVesselOf, isHeating, isPreheating } from './heat';
import { MINUTE_MS, type CookSession, type Dish, type Span } from './session';
import { dishOf, doneAt, followerIndex, stepsOf, takenCount } from './steps';
import { placeOf, timeOfDay } from './words';

/** A chill timer rings this long before its end, while the dish can still be put away in time. */
const CHILL_WARNING_MS = 10 * MINUTE_MS;

/** A kit is raw and has no need to cool, so it is called for sooner. */
const KIT_WARNING_MS = 20 * MINUTE_MS;

const REPEAT_MS = 30_000;
const MAX_RINGS = 10;

/** iOS keeps 64 pending notifications, and use-by reminders have the rest. */
const MAX_NOTICES = 20;

export interface Timer extends Span {
  id: string;
  recipeId: string;
  title: string;
  /** Null for a dish's chill-by timer. */
  step: StepRef | null;
  place: string;
  /** What it is timing. */
  task: string;
  ringsAt: number;
  /** What to do when it rings. */
  action: string;
}

function ovenAction(session: CookSession, steps: Step[], index: number): string {
  if (isPreheating(steps[index])) return 'The oven is hot.';
  const endOf = (other: number): number => session.plan[other].timer?.endsAt ?? Infinity;
  const stillNeeded = steps.some(
    ({ kind }, other) => kind === 'oven' && endOf(other) > endOf(index)
  );
  return `Check it and take it out of the oven.${stillNeeded ? '' : ' Turn the oven off.'}`;
}

function firstAction(session: CookSession, steps: Step[], index: number, follower?: Step): string {
  const step = steps[index];
  const vessel = hobVesselOf(step);
  if (step.kind === 'microwave') return 'Take it out of the microwave. Mind the steam.';
  if (step.kind === 'oven') return ovenAction(session, steps, index);
  if (isHandsOn(step.kind)) return 'Time is up. Check whether it is done.';
  if (!isHeating(step, steps)) return follower ? 'It has stood long enough.' : 'It is done.';
  return follower && isHeating(follower, steps) && hobVesselOf(follower) === vessel
    ? `Check the ${vessel}, and turn the heat down if it has to wait.`
    : `Check the ${vessel}, and turn off the heat if it is on.`;
}

function actionOf(session: CookSession, steps: Step[], index: number): string {
  const step = steps[index];
  const { recipe, status } = dishOf(session, step.recipeId);
  if (status === 'dropped')
    return 'You dropped this dish. Take it off the heat, and turn off whatever nothing else needs.';
  const follower = followerIndex(steps, index);
  const action = firstAction(session, steps, index, steps[follower]);
  if (isHandsOn(step.kind)) return action;
  if (doneAt(session, recipe.id) === session.plan[index].timer?.endsAt)
    return `${action} ${coolingAdvice(recipe)}`;
  const isDue =
    follower !== -1 && (step.maxStandMin !== undefined || follower === takenCount(session));
  return isDue ? `${action} Next: ${steps[follower].text}` : action;
}

function stepTimers(session: CookSession): Timer[] {
  const steps = stepsOf(session);
  return session.plan.flatMap(({ recipeId, stepOrder, timer }, index) => {
    if (!timer || timer.dismissed) return [];
    const step = { recipeId, stepOrder };
    const { startsAt, endsAt } = timer;
    return {
      id: stepKey(step),
      recipeId,
      title: dishOf(session, recipeId).recipe.title,
      step,
      place: placeOf(steps[index]),
      task: steps[index].text,
      startsAt,
      endsAt,
      ringsAt: endsAt,
      action: actionOf(session, steps, index),
    };
  });
}

export function chillTimerOf(session: CookSession, dish: Dish): Timer | null {
  const { id, title } = dish.recipe;
  const endsAt = chillBy(session, dish);
  const startsAt = doneAt(session, id);
  if (endsAt === null || startsAt === null) return null;
  return {
    id: `chill ${id}`,
    recipeId: id,
    title,
    step: null,
    place: 'To chill',
    task: coolingAdvice(dish.recipe),
    startsAt,
    endsAt,
    ringsAt: Math.min(
      endsAt - CHILL_WARNING_MS,
      isKit(dish.recipe) ? startsAt + KIT_WARNING_MS : Infinity
    ),
    action: `Put it in the fridge or freezer now. It must be in by ${timeOfDay(endsAt)}.`,
  };
}

const chillTimers = (session: CookSession): Timer[] =>
  session.dishes.flatMap((dish) => chillTimerOf(session, dish) ?? []);

/** Every timer that the cook has not dismissed, the first to ring first. */
export const timersOf = (session: CookSession): Timer[] =>
  [...stepTimers(session), ...chillTimers(session)].sort((a, b) => a.ringsAt - b.ringsAt);

/** A finished session asks no more questions, so its chill timers go when they end. */
export const timersShowing = (session: CookSession, now: number): Timer[] =>
  timersOf(session).filter(
    ({ step, startsAt, endsAt }) =>
      step || (startsAt <= now && (session.state !== 'finished' || now < endsAt))
  );

export const isRinging = ({ ringsAt }: Timer, now: number): boolean => now >= ringsAt;

/** Once a chill timer has ended, it is too late to advise putting the dish away. */
export const ringingText = ({ step, endsAt, action }: Timer, now: number): string =>
  step || now < endsAt
    ? action
    : `Was it in the fridge or freezer by ${timeOfDay(endsAt)}? If not, throw it away.`;

/** Whether it sounds after `from` and up to `to`. A step's timer nags for a while, until it is dismissed. */
export function ringsBetween({ step, ringsAt }: Timer, from: number, to: number): boolean {
  const ringsBy = (time: number): number =>
    clamp(Math.floor((time - ringsAt) / REPEAT_MS) + 1, 0, step ? MAX_RINGS : 1);
  return ringsBy(to) > ringsBy(from);
}

/** The nearest notifications that are still to come. */
export function timerNotices(session: CookSession, now: number): Notice[] {
  const notices = timersOf(session).flatMap(({ id, title, step, ringsAt, endsAt, action }) => {
    const notice = { subjectId: id, at: ringsAt, title, body: action };
    const lastCall = `It had to be chilled by ${timeOfDay(endsAt)}. If it stands out past that, throw it away.`;
    return step ? [notice] : [notice, { ...notice, at: endsAt, body: lastCall }];
  });
  return notices
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_NOTICES);
}
