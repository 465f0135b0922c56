import { sessionSchema, type CookSession } from '@meal-prep/core/cooking/session';
import * as z from 'zod/mini';
import { create } from 'zustand';
import { createOwnedValue } from './ownedValue';

/** The one session. A finished one stays for as long as its chill timers run. */
export const cookSession = createOwnedValue('cook-session', z.nullable(sessionSchema), null);

/** When the session last changed, which may be since the screen's clock last ticked. */
export const useChangedAt = create(() => 0);

export function sessionUnderWay(): CookSession | null {
  const session = cookSession.get();
  return session?.state === 'finished' ? null : session;
}

export function setSession(session: CookSession | null, now = Date.now()): void {
  useChangedAt.setState(now, true);
  void cookSession.set(session);
}

export function changeSession(change: (session: CookSession, now: number) => CookSession): void {
  const session = cookSession.get();
  const now = Date.now();
  const changed = session && change(session, now);
  if (changed !== session) setSession(changed, now);
}
