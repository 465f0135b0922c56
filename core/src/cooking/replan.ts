import { planInTurn, planMergedInSlices } from '../planner/plan';
import type { Plan, Progress, Slot } from '../planner/types';
import { WASH_MINUTES } from '../planner/washing';
import { forecast, waitOf, type Forecast } from './forecast';
import { MINUTE_MS, untouched, type CookSession } from './session';
import { recipesOf } from './steps';

/** As much planning as fits inside a tap. */
const SLICES_IN_A_TAP = 8;

const minuteOf = (session: CookSession, time: number): number =>
  Math.round((time - session.startedAt) / MINUTE_MS);

/** The first `count` steps, at the times at which they ran or are expected to. */
const fixedSlots = (session: CookSession, { spans }: Forecast, count: number): Slot[] =>
  session.plan.slice(0, count).map(({ recipeId, stepOrder }, index) => ({
    recipeId,
    stepOrder,
    slotStartMin: minuteOf(session, spans[index].startsAt),
    slotEndMin: minuteOf(session, spans[index].endsAt),
  }));

/** Plans all but the first `count` steps again, and yields the best session so far after each slice. */
function* replanAfter(
  session: CookSession,
  outlook: Forecast,
  count: number
): Generator<CookSession> {
  const started = fixedSlots(session, outlook, count);
  const progress: Progress = {
    nowMin: minuteOf(session, outlook.now),
    started,
    planned: session.plan,
    droppedRecipeIds: session.dishes
      .filter(({ status }) => status === 'dropped')
      .map(({ recipe }) => recipe.id),
  };
  const task = [recipesOf(session), session.kitchen, progress] as const;
  const plans: Iterable<Plan> = session.merged
    ? planMergedInSlices(...task)
    : [planInTurn(...task)];
  for (const { steps } of plans)
    yield {
      ...session,
      plan: steps.map((step, index) =>
        index < started.length
          ? { ...session.plan[index], ...step, ...started[index] }
          : untouched(step)
      ),
    };
}

/** Whether the cook has drifted from the plan by a minute or more, with steps left to reorder. */
export function needsReplanning(session: CookSession, outlook: Forecast): boolean {
  const count = outlook.nextIndex + 1;
  if (count >= session.plan.length) return false;
  const drifted = fixedSlots(session, outlook, count).some(
    ({ slotEndMin }, index) => slotEndMin !== session.plan[index].slotEndMin
  );
  return drifted || !session.settled;
}

/** Plans the steps after the one that the cook has reached, from what has really happened. */
export function* replanInSlices(
  session: CookSession,
  now: number
): Generator<undefined, CookSession> {
  const outlook = forecast(session, now);
  let best = session;
  for (best of replanAfter(session, outlook, outlook.nextIndex + 1)) yield;
  return { ...best, settled: true };
}

const costOf = ({ endsAt, washing }: Forecast): number =>
  endsAt + washing.washes * WASH_MINUTES * MINUTE_MS;

/** Before a step is shown that would keep the cook idle, looks quickly for one that need not. */
export function fillIdleTime(session: CookSession, now: number): CookSession {
  const outlook = forecast(session, now);
  const { nextIndex } = outlook;
  const idleMs = (waitOf(session, outlook)?.until ?? now) - now;
  if (idleMs < MINUTE_MS || !needsReplanning(session, outlook)) return session;

  let best = session;
  let slices = 0;
  for (best of replanAfter(session, outlook, nextIndex)) if (++slices === SLICES_IN_A_TAP) break;
  const gainMs = costOf(outlook) - costOf(forecast(best, now));
  return gainMs >= MINUTE_MS ? { ...best, settled: false } : session;
}
