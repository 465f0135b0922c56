import clamp from 'lodash/clamp';
import { isKit, type Step } from '../catalog/schema';
import { isHandsOn } from '../catalog/vocabulary';
import { stepKey } from '../planner/steps';
import type { StepRef } from '../planner/types';
import type { Notice } from '../storage/reminders';
import { chillBy, coolingAdvice } from './chilling';
import { hobVesselOf, isHeating, isPreheating, isResting } from './heat';
import { MINUTE_MS, type CookSession, type Dish, type Span } from './session';
import { dishOf, doneAt, followerIndex, stepsOf } from './steps';
import { placeOf, timeOfDay } from './words';

/** A chill timer rings this long before its end, while the dish can still be put away in time. */
const CHILL_WARNING_MS = 10 * MINUTE_MS;

/** A kit is raw and has no need to cool, so it is called for sooner. */
const KIT_WARNING_MS = 20 * MINUTE_MS;

const SHORT_STAND_MIN = 5;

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
  /** The step that must follow it, and by when. */
  sequel: { text: string; dueAt: number } | null;
  /** False when nothing comes to harm by waiting, as with a hot oven or a soak. */
  urgent: boolean;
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
  const endsDish = doneAt(session, recipe.id) === session.plan[index].timer?.endsAt;
  return endsDish ? `${action} ${coolingAdvice(recipe)}` : action;
}

/** The step that this one's food is waiting for, if it must not wait long. */
function sequelOf(steps: Step[], index: number, endsAt: number): Timer['sequel'] {
  const { maxStandMin = Infinity } = steps[index];
  const follower = steps[followerIndex(steps, index)];
  if (!follower || maxStandMin > SHORT_STAND_MIN || isPreheating(steps[index])) return null;
  return { text: follower.text, dueAt: endsAt + maxStandMin * MINUTE_MS };
}

function stepTimers(session: CookSession): Timer[] {
  const steps = stepsOf(session);
  return session.plan.flatMap(({ recipeId, stepOrder, timer }, index) => {
    if (!timer || timer.dismissed) return [];
    const step = { recipeId, stepOrder };
    const { startsAt, endsAt } = timer;
    const sequel = isHandsOn(steps[index].kind) ? null : sequelOf(steps, index, endsAt);
    const canWait = isPreheating(steps[index]) || isResting(steps[index], steps);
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
      sequel,
      urgent: sequel !== null || !canWait || dishOf(session, recipeId).status === 'dropped',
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
    sequel: null,
    urgent: true,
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

/** It has rung, and calls for the cook. */
export const isAlarm = (timer: Timer, now: number): boolean =>
  timer.urgent && isRinging(timer, now);

/** What to do now. Once a chill timer has ended, it is too late to advise putting the dish away. */
export function ringingText({ step, endsAt, action, sequel }: Timer, now: number): string {
  if (!step && now >= endsAt)
    return `Was it in the fridge or freezer by ${timeOfDay(endsAt)}? If not, throw it away.`;
  return sequel && now >= sequel.dueAt ? `${action} Now: ${sequel.text}` : action;
}

/** Whether it sounds after `from` and up to `to`. An urgent step nags for a while, until it is dismissed. */
export function ringsBetween({ step, ringsAt, urgent }: Timer, from: number, to: number): boolean {
  const ringsBy = (time: number): number =>
    clamp(Math.floor((time - ringsAt) / REPEAT_MS) + 1, 0, step && urgent ? MAX_RINGS : 1);
  return ringsBy(to) > ringsBy(from);
}

/** The nearest notifications that are still to come. */
export function timerNotices(session: CookSession, now: number): Notice[] {
  const notices = timersOf(session).flatMap(
    ({ id, title, step, ringsAt, endsAt, action, sequel }) => {
      const notice = {
        subjectId: id,
        at: ringsAt,
        title,
        body: sequel ? `${action} Next: ${sequel.text}` : action,
      };
      const lastCall = `It had to be chilled by ${timeOfDay(endsAt)}. If it stands out past that, throw it away.`;
      return step ? [notice] : [notice, { ...notice, at: endsAt, body: lastCall }];
    }
  );
  return notices
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_NOTICES);
}
