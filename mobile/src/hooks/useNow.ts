import { useEffect, useState } from 'react';
import { onForeground } from '@/services/foreground';

/** The time, renewed on each whole period of the clock and on returning to the app. */
export function useNow(periodMs: number): number {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    const renew = (): void => setNow(Date.now());
    const timeout = setTimeout(renew, periodMs - (Date.now() % periodMs));
    const stopWatching = onForeground(renew);
    return () => {
      clearTimeout(timeout);
      stopWatching();
    };
  }, [now, periodMs]);
  return now;
}
