import { retryDelay, syncOnce, type SyncOutcome } from '@meal-prep/core/sync/client';
import type { Send } from '@meal-prep/core/sync/protocol';
import type { Replica } from '@meal-prep/core/sync/replica';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { sendAs } from '@/services/accountApi';
import { onForeground } from '@/services/foreground';
import { onReconnect } from '@/services/reconnection';
import { isGuest, switchOwner, useOwner } from './owner';
import { useQueue } from './records';
import { cookSession, sessionUnderWay } from './session';

/** Quick taps go in one call. */
const GATHER_MS = 300;
/** Two people in one shop see each other's checks this soon. */
const POLL_MS = 10_000;

/** How the last sync ended. Null before the first, and for a guest. */
export const useSyncOutcome = create<{ outcome: SyncOutcome | null }>(() => ({ outcome: null }));

/** Keeps one account's records in step, one sync at a time, until it is stopped. */
class SyncLoop {
  private timer?: ReturnType<typeof setTimeout>;
  private dueAt = Infinity;
  private running = false;
  private wantedAgain = false;
  private stopped = false;
  private failures = 0;

  constructor(
    private readonly replica: Replica,
    private readonly userId: string
  ) {}

  /** Never puts off a sync that is due sooner. */
  syncIn(delayMs: number): void {
    if (this.running) this.wantedAgain = true;
    const dueAt = performance.now() + delayMs;
    if (this.running || this.stopped || dueAt >= this.dueAt) return;
    clearTimeout(this.timer);
    this.dueAt = dueAt;
    this.timer = setTimeout(() => void this.run(), delayMs);
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  /** An answer that comes after a sign-out or a deletion must not be stored. */
  private readonly send: Send = async (call) => {
    const answer = this.stopped ? undefined : await sendAs(this.userId)(call);
    if (!answer || this.stopped) throw new Error('This sync was stopped.');
    return answer;
  };

  private async run(): Promise<void> {
    this.dueAt = Infinity;
    // Coming back to the app starts the polling again.
    if (AppState.currentState === 'background' && this.replica.waiting === 0) return;
    this.running = true;
    this.wantedAgain = false;
    const outcome = await syncOnce(this.replica, this.send).finally(() => (this.running = false));
    if (this.stopped) return;
    this.failures = outcome === 'retry' ? this.failures + 1 : 0;
    if (outcome === 'signed-out') this.stop();
    else if (outcome === 'retry') this.syncIn(retryDelay(this.failures, Math.random()));
    else this.syncIn(this.wantedAgain && this.replica.waiting > 0 ? GATHER_MS : POLL_MS);
    useSyncOutcome.setState({ outcome });
  }
}

let loop: SyncLoop | undefined;

export const syncNow = (): void => loop?.syncIn(0);

function restartLoop(): void {
  const { owner, admitted } = useOwner.getState();
  const { replica } = useQueue.getState();
  loop?.stop();
  loop = replica && admitted && !isGuest(owner) ? new SyncLoop(replica, owner.id) : undefined;
  useSyncOutcome.setState({ outcome: null });
  syncNow();
}

/** A 401 returns the user to Sign-in with their data kept, but never in the middle of cooking. */
function returnToSignIn(): void {
  if (useSyncOutcome.getState().outcome !== 'signed-out' || sessionUnderWay()) return;
  void switchOwner(useOwner.getState().owner, false);
}

/** Returns the way to stop. */
export function startSync(): () => void {
  restartLoop();
  const stops = [
    useOwner.subscribe(restartLoop),
    useQueue.subscribe(({ replica, waiting }, before) => {
      if (replica !== before.replica) {
        loop?.stop();
        useSyncOutcome.setState({ outcome: null });
      } else if (waiting > 0) loop?.syncIn(GATHER_MS);
    }),
    useSyncOutcome.subscribe(returnToSignIn),
    cookSession.useStore.subscribe(returnToSignIn),
    onForeground(syncNow),
    onReconnect(syncNow),
    () => loop?.stop(),
  ];
  return () => stops.forEach((stop) => stop());
}
