import uuid from 'react-native-uuid';
import * as z from 'zod/mini';
import { create } from 'zustand';
import { openShelf, type Shelf } from '@/services/deviceStorage';
import { showToast } from './toast';

const ownerSchema = z.object({ id: z.string(), email: z.nullable(z.string()) });

/** Whose records are open: an account, or this phone's guest. */
export type Owner = z.infer<typeof ownerSchema>;

export const GUEST: Owner = { id: 'guest', email: null };

export const isGuest = (owner: Owner): boolean => owner.id === GUEST.id;

const installSchema = z.object({
  installId: z.string(),
  owner: ownerSchema,
  /** False until Sign-in has been passed, by signing in or as a guest. */
  admitted: z.boolean(),
});
type Install = z.infer<typeof installSchema>;

export const useOwner = create<Install>(() => ({ installId: '', owner: GUEST, admitted: false }));

type Values = [name: string, value: unknown][];

let deviceShelf: Shelf | undefined;
let ownerShelf: Shelf | undefined;
const loaders: ((shelf: Shelf) => void)[] = [];

export const openOwnerShelf = (owner: Owner): Promise<Shelf> => openShelf(`owners/${owner.id}`);

/** Fills a store from each owner's shelf as it opens, starting with the one that is open now. */
export function loadForEachOwner(load: (shelf: Shelf) => void): void {
  loaders.push(load);
  if (ownerShelf) load(ownerShelf);
}

/** Resolves to whether the values were stored, and tells the user if not. */
export async function saveOn(shelf: Shelf | undefined, values: Values): Promise<boolean> {
  if (!shelf) throw new Error('Storage is not open yet.');
  try {
    await shelf.write(values);
    return true;
  } catch {
    showToast('Could not save on this device. Free some space and keep the app open.', {
      failure: true,
    });
    return false;
  }
}

export const saveForOwner = (values: Values): Promise<boolean> => saveOn(ownerShelf, values);

async function show(owner: Owner, admitted: boolean, reopen: boolean): Promise<void> {
  // The same owner keeps the open shelf, which may hold values that could not be stored yet.
  const kept = !reopen && owner.id === useOwner.getState().owner.id;
  if (kept) return useOwner.setState({ owner, admitted });
  const shelf = await openOwnerShelf(owner);
  ownerShelf?.stopWatching();
  ownerShelf = shelf;
  for (const load of loaders) load(shelf);
  useOwner.setState({ owner, admitted });
}

export async function switchOwner(
  owner: Owner,
  admitted: boolean,
  reopen = false
): Promise<boolean> {
  await show(owner, admitted, reopen);
  return saveOn(deviceShelf, [['install', useOwner.getState()]]);
}

/** Deletes all that this phone keeps for the present owner, and goes back to Sign-in. */
export async function eraseOwner(): Promise<void> {
  await ownerShelf?.erase();
  await switchOwner(GUEST, false, true);
}

/** Opens the last owner's data. Nothing may be read or saved before this resolves. */
export async function openDevice(): Promise<void> {
  const shelf = await openShelf('device');
  deviceShelf?.stopWatching();
  deviceShelf = shelf;
  const install = shelf.read('install', installSchema);
  useOwner.setState({ installId: install?.installId ?? uuid.v4() });
  await switchOwner(install?.owner ?? GUEST, install?.admitted ?? false, true);

  // Signing in or out in one browser tab does so in all.
  shelf.watch(() => {
    const latest = shelf.read('install', installSchema);
    if (latest) void show(latest.owner, latest.admitted, !latest.admitted);
  });
}
