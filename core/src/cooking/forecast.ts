import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import type { Step } from '../catalog/schema';
import { isHandsOn } from '../catalog/vocabulary';
import { WASH_MINUTES, type Washing } from '../planner/washing';
import { blockersOf, isBinding, type Blocker } from './blockers';
import { MINUTE_MS, type CookSession, type Span } from './session';
import { followerIndex, realSpan, stepsOf, takenCount, washingOf } from './steps';

/** The session as it stands at one moment. Each list is in the order of its plan. */
export interface Forecast {
  now: number;
  steps: Step[];
  /** When each step ran, or will if the cook keeps to the order. */
  spans: Span[];
  blockers: Blocker[][];
  washing: Washing;
  /** The index of the first step that remains. */
  nextIndex: number;
  /** When the last step ends. */
  endsAt: number;
  /** The same, with time allowed for each wash on the way. */
  finishAt: number;
}

/** Each remaining step as early as the order, its blockers and `notBefore` allow. */
function schedule(
  session: CookSession,
  steps: Step[],
  blockers: Blocker[][],
  notBefore: number[],
  now: number
): Span[] {
  const spans: Span[] = [];
  const nextIndex = takenCount(session);
  let handsFreeAt = now;
  session.plan.forEach((slot, index) => {
    const { kind, minutes } = steps[index];
    const real = realSpan(slot, steps[index]);
    if (real) return void spans.push(real);
    const underWay = index === nextIndex && isHandsOn(kind);
    const startsAt = Math.max(
      underWay ? session.reachedAt + now - (session.pausedAt ?? now) : handsFreeAt,
      notBefore[index] ?? 0,
      ...blockers[index].map((blocker) => spans[blocker.index].endsAt)
    );
    const endsAt = Math.max(now, startsAt + minutes * MINUTE_MS);
    spans.push({ startsAt, endsAt });
    handsFreeAt = isHandsOn(kind) ? endsAt : startsAt;
  });
  return spans;
}

/** Holds back each step whose food would otherwise stand too long. Says whether it held any. */
function holdBack(
  session: CookSession,
  steps: Step[],
  spans: Span[],
  notBefore: number[]
): boolean {
  let held = false;
  steps.forEach((step, index) => {
    const slot = session.plan[index];
    if (step.maxStandMin === undefined || realSpan(slot, step)) return;
    const follower = followerIndex(steps, index);
    if (follower === -1) return;
    // The planned gap can always be met, so holding back comes to an end.
    const plannedGap = session.plan[follower].slotStartMin - slot.slotEndMin;
    const allowedMs = Math.max(step.maxStandMin, plannedGap) * MINUTE_MS;
    const excessMs = spans[follower].startsAt - spans[index].endsAt - allowedMs;
    if (excessMs < MINUTE_MS) return;
    notBefore[index] = spans[index].endsAt + excessMs - step.minutes * MINUTE_MS;
    held = true;
  });
  return held;
}

export function forecast(session: CookSession, now: number): Forecast {
  const steps = stepsOf(session);
  const washing = washingOf(session);
  const blockers = blockersOf(session, steps, washing);
  const notBefore: number[] = [];
  let spans = schedule(session, steps, blockers, notBefore, now);
  for (let pass = 0; pass < steps.length && holdBack(session, steps, spans, notBefore); pass++)
    spans = schedule(session, steps, blockers, notBefore, now);

  const nextIndex = takenCount(session);
  const endsAt = Math.max(now, ...spans.map((span) => span.endsAt));
  const washes = sumBy(washing.steps.slice(nextIndex), ({ wash }) => wash.length);
  const finishAt = endsAt + washes * WASH_MINUTES * MINUTE_MS;
  return { now, steps, spans, blockers, washing, nextIndex, endsAt, finishAt };
}

/** The hands-off steps that are running now. */
export const runningIndexes = (session: CookSession, { steps, now }: Forecast): number[] =>
  session.plan.flatMap(({ timer }, index) =>
    timer && timer.endsAt > now && !isHandsOn(steps[index].kind) ? [index] : []
  );

export interface Wait {
  until: number;
  /** What is still running in the way. None if the step is only held back. */
  blockers: Blocker[];
}

/** What the first remaining step, or after the last one Finish, has to wait for. */
export function waitOf(session: CookSession, outlook: Forecast): Wait | null {
  const { now, nextIndex, spans } = outlook;
  const running = runningIndexes(session, outlook);
  if (running.includes(nextIndex)) return null;
  const atEnd = nextIndex === session.plan.length;
  const until = atEnd ? outlook.endsAt : spans[nextIndex].startsAt;
  if (until <= now) return null;
  const blockers = atEnd
    ? running.map((index): Blocker => ({ index, reason: 'food' }))
    : outlook.blockers[nextIndex].filter(({ index }) => running.includes(index));
  return { until, blockers };
}

export const longestBlocker = ({ spans }: Forecast, blockers: Blocker[]): Blocker | undefined =>
  maxBy(blockers, ({ index }) => spans[index].endsAt);

export const bindingBlockers = (wait: Wait | null): Blocker[] =>
  wait?.blockers.filter(isBinding) ?? [];
