import { entitlementSchema } from '@meal-prep/core/premium/gate';
import { COLLECTION_NAMES } from '@meal-prep/core/records/collections';
import * as z from 'zod/mini';
import type { Shelf } from '@/services/deviceStorage';
import { createOwnedValue } from './ownedValue';
import { GUEST, openOwnerShelf, saveForOwner, saveOn, type Owner } from './owner';
import { replicaOn } from './records';

const PHONE_ONLY_VALUE = /^(values|billing)\//;

export const upgradeDeclined = createOwnedValue('upgrade-declined', z.boolean(), false);

const paidUntil = (value: unknown): number =>
  Date.parse(entitlementSchema.safeParse(value).data?.premiumUntil ?? '') || 0;

/** The guest's value is the one in use, unless it is empty or the account's premium lasts longer. */
function valuesToCarry(guest: Shelf, account: Shelf): [string, unknown][] {
  return guest
    .names()
    .filter((name) => PHONE_ONLY_VALUE.test(name))
    .flatMap((name): [string, unknown][] => {
      const value = guest.read(name, z.unknown());
      const outlasted = paidUntil(account.read(name, z.unknown())) > paidUntil(value);
      return value == null || outlasted ? [] : [[name, value]];
    });
}

/** Resolves to whether all of the guest's data is stored in the account too. It is safe to repeat. */
export async function copyGuestTo(owner: Owner): Promise<boolean> {
  if (!(await saveForOwner([]))) return false;
  const [guest, account] = await Promise.all([openOwnerShelf(GUEST), openOwnerShelf(owner)]);
  const [from, to] = [replicaOn(guest), replicaOn(account)];
  for (const collection of COLLECTION_NAMES) {
    const records = from.entries(collection).map(({ record }) => record);
    if (!(await to.enqueue(collection, records))) return false;
  }
  return saveOn(account, valuesToCarry(guest, account));
}

export const eraseGuest = async (): Promise<void> => (await openOwnerShelf(GUEST)).erase();
