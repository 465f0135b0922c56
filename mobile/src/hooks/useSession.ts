import type { CookSession } from '@meal-prep/core/cooking/session';
import { cookSession, useChangedAt } from '@/stores/session';
import { useNow } from './useNow';

export const useSession = (): CookSession | null => cookSession.useStore(({ value }) => value);

/** Ticks each second, and never lags behind a timer that was just started. */
export const useSessionClock = (): number => Math.max(useNow(1000), useChangedAt());
