import {
  entitlementSchema,
  hasPremium,
  NO_ENTITLEMENT,
  type Entitlement,
  type Perk,
} from '@meal-prep/core/premium/gate';
import { create } from 'zustand';
import { localBilling } from '@/services/billing';
import { createOwnedValue } from './ownedValue';
import { useOwner } from './owner';
import { showToast } from './toast';

/** The answer of the last check that succeeded. */
export const entitlement = createOwnedValue('entitlement', entitlementSchema, NO_ENTITLEMENT);

interface PremiumState {
  /** Why the premium prompt is showing. */
  wanted: Perk | null;
  error: string | null;
}

export const usePremiumState = create<PremiumState>(() => ({ wanted: null, error: null }));

export const isPremium = (): boolean => hasPremium(entitlement.get(), Date.now());

export const showPremiumPrompt = (wanted: Perk | null): void =>
  usePremiumState.setState({ wanted });

/** True with premium. Without it, shows the prompt. */
export function requirePremium(perk: Perk): boolean {
  if (!isPremium()) showPremiumPrompt(perk);
  return isPremium();
}

/** Resolves to null, and keeps the cached entitlement, if the store fails. */
export async function askBilling(
  call: keyof ReturnType<typeof localBilling>
): Promise<Entitlement | null> {
  const ownerId = useOwner.getState().owner.id;
  try {
    const answer = await localBilling(ownerId)[call]();
    if (useOwner.getState().owner.id !== ownerId) return null;
    usePremiumState.setState({ error: null });
    await entitlement.set(answer);
    return answer;
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    usePremiumState.setState({ error: `The store could not be reached: ${cause}` });
    return null;
  }
}

export async function subscribe(): Promise<void> {
  if (!(await askBilling('subscribe'))) return;
  showPremiumPrompt(null);
  showToast('Premium is on');
}

export async function restorePurchases(): Promise<void> {
  const restored = await askBilling('restore');
  if (restored)
    showToast(restored.premium ? 'Premium restored' : 'No current membership was found');
}
