import { isHandsOn } from '../catalog/vocabulary';
import type { StepRef } from '../planner/types';
import { isBinding } from './blockers';
import { forecast, runningIndexes, type Forecast } from './forecast';
import { isHeating } from './heat';
import { fillIdleTime } from './replan';
import { MINUTE_MS, type CookSession, type SessionStep } from './session';
import { dueForFridge } from './standing';
import { dishOf, realSpan, stepsOf, takenCount, updateDish, updateStep } from './steps';

const ended = (
  { timer }: SessionStep,
  now: number,
  dismissed = true
): Pick<SessionStep, 'timer'> => ({
  timer: timer && { ...timer, endsAt: Math.min(timer.endsAt, now), dismissed },
});

/** Silences a timer. If it was still running, its step ends now. */
export const dismissTimer = (session: CookSession, step: StepRef, now: number): CookSession =>
  updateStep(session, step, (slot) => ended(slot, now));

export const addMinute = (session: CookSession, step: StepRef, now: number): CookSession =>
  updateStep(session, step, ({ timer }) => ({
    timer: timer && { ...timer, endsAt: Math.max(timer.endsAt, now) + MINUTE_MS, dismissed: false },
  }));

const dismissAll = (session: CookSession, indexes: number[], now: number): CookSession => ({
  ...session,
  plan: session.plan.map((slot, index) =>
    indexes.includes(index) ? { ...slot, ...ended(slot, now) } : slot
  ),
});

/** To begin a step shows that the food that it needs is ready, and that its appliance is empty. */
function clearWay(session: CookSession, { blockers, nextIndex, now }: Forecast): CookSession {
  const inTheWay = blockers[nextIndex].filter(isBinding).map(({ index }) => index);
  return dismissAll(session, inTheWay, now);
}

const timerFor = (minutes: number, now: number): SessionStep['timer'] => ({
  startsAt: now,
  endsAt: now + minutes * MINUTE_MS,
  dismissed: false,
});

/** Starts the timer of the step that the cook has reached, or starts it again once it is dismissed. */
export function startTimer(session: CookSession, now: number): CookSession {
  const outlook = forecast(session, now);
  const slot = session.plan[outlook.nextIndex];
  if (!slot || slot.timer?.dismissed === false) return session;
  const timer = timerFor(outlook.steps[outlook.nextIndex].minutes, now);
  return updateStep(clearWay(session, outlook), slot, () => ({ timer }));
}

/** A hands-on step is done, and a hands-off one has been started. On an earlier step, it only turns the page. */
export function next(session: CookSession, now: number): CookSession {
  const index = session.currentIndex;
  if (index >= session.plan.length) return session;
  if (index < takenCount(session)) return { ...session, currentIndex: index + 1 };

  const outlook = forecast(session, now);
  const { kind, minutes } = outlook.steps[index];
  const chilled = dueForFridge(session, outlook);
  const cleared = clearWay(session, outlook);
  const plan = cleared.plan.map((slot, other) =>
    chilled.includes(other) ? { ...slot, inFridge: true } : slot
  );
  plan[index] = {
    ...plan[index],
    taken: { startsAt: Math.min(outlook.spans[index].startsAt, now), endsAt: now },
    timer: plan[index].timer ?? (isHandsOn(kind) ? null : timerFor(minutes, now)),
  };
  return fillIdleTime({ ...cleared, plan, currentIndex: index + 1, reachedAt: now }, now);
}

/** Shows a step that was taken, or the first that remains. Nothing else changes. */
export const goTo = (session: CookSession, index: number): CookSession => ({
  ...session,
  currentIndex: Math.max(0, Math.min(index, takenCount(session))),
});

export const back = (session: CookSession): CookSession => goTo(session, session.currentIndex - 1);

/** Only the latest Next can be undone, and only while nothing has been built on it. */
export function canUndo(session: CookSession): boolean {
  const index = session.currentIndex;
  if (index !== takenCount(session) - 1 || session.plan[index + 1]?.timer) return false;
  return dishOf(session, session.plan[index].recipeId).status === 'out';
}

/** The step on screen was not done after all, or, if it is hands-off, not started. */
export function undo(session: CookSession): CookSession {
  if (!canUndo(session)) return session;
  const slot = session.plan[session.currentIndex];
  const handsOn = isHandsOn(stepsOf(session)[session.currentIndex].kind);
  const reopened = updateStep(session, slot, () => ({
    taken: null,
    inFridge: false,
    timer: handsOn ? slot.timer : null,
  }));
  return { ...reopened, reachedAt: slot.taken?.startsAt ?? session.reachedAt };
}

/** Timers are end times, so they run on. */
export const pause = (session: CookSession, now: number): CookSession =>
  session.state === 'active' ? { ...session, state: 'paused', pausedAt: now } : session;

export function resume(session: CookSession, now: number): CookSession {
  if (session.state !== 'paused') return session;
  const reachedAt = session.reachedAt + Math.max(0, now - (session.pausedAt ?? now));
  return { ...session, state: 'active', pausedAt: null, reachedAt };
}

/** The cook says that all that is still running is done. */
export const endLastSteps = (session: CookSession, now: number): CookSession =>
  dismissAll(session, runningIndexes(session, forecast(session, now)), now);

/** Its remaining steps go. Whatever it has on the heat rings now, so that it is not left there. */
export function dropDish(session: CookSession, recipeId: string, now: number): CookSession {
  const steps = stepsOf(session);
  const plan = session.plan.flatMap((slot, index): SessionStep[] => {
    if (slot.recipeId !== recipeId) return [slot];
    const span = realSpan(slot, steps[index]);
    if (!span) return [];
    const rings = isHeating(steps[index], steps) && slot.timer?.dismissed === false;
    return [
      {
        ...slot,
        ...ended(slot, now, !rings),
        taken: slot.taken ?? { startsAt: span.startsAt, endsAt: now },
      },
    ];
  });
  const dropped = updateDish({ ...session, plan, settled: false }, recipeId, { status: 'dropped' });
  if (session.plan[takenCount(session)]?.recipeId !== recipeId) return dropped;
  return fillIdleTime(
    { ...dropped, currentIndex: takenCount(dropped), reachedAt: session.pausedAt ?? now },
    now
  );
}
