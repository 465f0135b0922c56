import type { Credentials } from '@meal-prep/core/account/credentials';
import { AccountError, giveUpToken, requestDeletion, requestSession } from '@/services/accountApi';
import { tokens } from '@/services/tokens';
import { confirm } from './confirm';
import { copyGuestTo, eraseGuest } from './guest';
import { setNotices } from './notices';
import { eraseOwner, GUEST, isGuest, openDevice, switchOwner, useOwner } from './owner';
import { useQueue } from './records';
import { sessionUnderWay } from './session';
import { syncNow } from './sync';
import { showToast } from './toast';

export type SignInMode = 'signin' | 'signup';

const NOT_STORED = 'Could not save on this device. Free some space, then sign in.';

/** Resolves to what went wrong, if anything did. */
export async function signIn(mode: SignInMode, credentials: Credentials): Promise<string | null> {
  try {
    const { token, userId, email } = await requestSession(mode, credentials);
    const account = { id: userId, email };
    await giveUpToken(useOwner.getState().owner.id);
    await tokens.set(userId, token);
    const joined = (await copyGuestTo(account)) && (await switchOwner(account, true, true));
    if (!joined) return NOT_STORED;
    await eraseGuest();
    return null;
  } catch (error) {
    return error instanceof AccountError ? error.message : NOT_STORED;
  }
}

/** Opens the last owner's data, and ends a sign-in that was cut short before its last step. */
export async function openAccount(): Promise<void> {
  await openDevice();
  // The switch to an account is stored only after the guest's data has been copied into it.
  if (!isGuest(useOwner.getState().owner)) await eraseGuest();
}

async function becomeGuest(admitted: boolean): Promise<void> {
  const { owner } = useOwner.getState();
  await switchOwner(GUEST, admitted);
  if (!isGuest(owner)) await giveUpToken(owner.id);
}

export const continueAsGuest = (): Promise<void> => becomeGuest(true);

export async function signOut(): Promise<void> {
  const { waiting, flags } = useQueue.getState();
  const warnings = [
    waiting + flags.size > 0 &&
      'Some changes have not synced. They stay on this device until you next sign in here.',
    sessionUnderWay() && 'You are cooking, and its timers will not ring while you are signed out.',
  ].filter(Boolean);
  const question = {
    title: 'Sign out?',
    detail: warnings.join(' '),
    confirmTitle: 'Sign out anyway',
  };
  if (warnings.length === 0 || (await confirm(question))) await becomeGuest(false);
}

export async function deleteAccount(): Promise<void> {
  const { owner } = useOwner.getState();
  const where = isGuest(owner) ? 'this device' : 'this device and the server';
  const agreed = await confirm({
    title: isGuest(owner) ? 'Delete your guest data?' : 'Delete your account?',
    detail: `Your lists, stored dishes, recipes, settings and reminders are deleted from ${where}. This cannot be undone.`,
    confirmTitle: 'Delete everything',
    danger: true,
  });
  if (!agreed) return;
  try {
    if (!isGuest(owner)) await requestDeletion(owner.id);
  } catch (error) {
    showToast(`Your account was not deleted. ${(error as Error).message}`, { failure: true });
    // If the token was refused, the sync finds that too, and returns to Sign-in.
    return syncNow();
  }
  await eraseOwner();
  await Promise.all([tokens.remove(owner.id), setNotices('use-by', []), setNotices('timers', [])]);
  showToast('Everything was deleted.');
}
