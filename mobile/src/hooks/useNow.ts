import { useEffect, useState } from 'react';
import { onForeground } from '@/services/foreground';

/** The time, renewed on each whole period of the clock and on returning to the app. */
export function useNow(periodMs: number): number {
  // An object, so that the next tick is set even when the clock has not moved.
  const [tick, setTick] = useState(() => ({ now: Date.now() }));
  useEffect(() => {
    const renew = (): void => setTick({ now: Date.now() });
    const timeout = setTimeout(renew, periodMs - (Date.now() % periodMs));
    const stopWatching = onForeground(renew);
    return () => {
      clearTimeout(timeout);
      stopWatching();
    };
  }, [tick, periodMs]);
  return tick.now;
}
