import { forecast } from '@meal-prep/core/cooking/forecast';
import { needsReplanning, replanInSlices } from '@meal-prep/core/cooking/replan';
import { ringsBetween, timerNotices, timersOf, type Timer } from '@meal-prep/core/cooking/timers';
import { soundAlarm } from '@/services/alarm';
import { onForeground } from '@/services/foreground';
import { runInSlices } from '@/services/slices';
import { askToNotify, setNotices } from './notices';
import { changeSession, cookSession, sessionUnderWay, setSession } from './session';

const TICK_MS = 1000;

/** Rings the session's timers and keeps its plan true, on every screen. Returns the way to stop. */
export function watchSession(): () => void {
  let timers: Timer[] = [];
  let checkedAt = Date.now();
  let ticker: ReturnType<typeof setTimeout> | undefined;
  let stopPlanning: (() => void) | undefined;

  function replanIfDue(now: number): void {
    const session = cookSession.get();
    if (
      stopPlanning ||
      session?.state !== 'active' ||
      !needsReplanning(session, forecast(session, now))
    )
      return;
    stopPlanning = runInSlices(replanInSlices(session, now), (latest) => {
      if (latest.done) changeSession(() => latest.value);
    });
  }

  function tick(): void {
    clearTimeout(ticker);
    const now = Date.now();
    if (timers.some((timer) => ringsBetween(timer, checkedAt, now))) soundAlarm();
    checkedAt = now;
    replanIfDue(now);
    if (sessionUnderWay() || timers.some(({ endsAt }) => endsAt > now))
      ticker = setTimeout(tick, TICK_MS);
    else if (cookSession.get()) setSession(null);
  }

  function stop(): void {
    clearTimeout(ticker);
    stopPlanning?.();
    stopPlanning = undefined;
  }

  /** A plan that was under way was for the session as it was, so it is dropped. */
  function follow(): void {
    stop();
    const session = cookSession.get();
    timers = session ? timersOf(session) : [];
    const notices = session ? timerNotices(session, Date.now()) : [];
    void setNotices('timers', notices);
    if (notices.length > 0) void askToNotify();
    ticker = setTimeout(tick, 0);
  }

  follow();
  const stops = [cookSession.useStore.subscribe(follow), onForeground(follow), stop];
  return () => stops.forEach((each) => each());
}
