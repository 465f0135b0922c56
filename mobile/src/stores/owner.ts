import uuid from 'react-native-uuid';
import * as z from 'zod/mini';
import { create } from 'zustand';
import { openShelf, type Shelf } from '@/services/deviceStorage';
import { showToast } from './toast';

const ownerSchema = z.object({ id: z.string(), email: z.nullable(z.string()) });

/** Whose records are open: an account, or this phone's guest. */
export type Owner = z.infer<typeof ownerSchema>;

export const GUEST: Owner = { id: 'guest', email: null };

const installSchema = z.object({
  installId: z.string(),
  owner: ownerSchema,
  /** False until Sign-in has been passed, by signing in or as a guest. */
  admitted: z.boolean(),
});
type Install = z.infer<typeof installSchema>;

export const useOwner = create<Install>(() => ({ installId: '', owner: GUEST, admitted: false }));

let deviceShelf: Shelf | undefined;
let ownerShelf: Shelf | undefined;
const loaders: ((shelf: Shelf) => void)[] = [];

export const openOwnerShelf = (owner: Owner): Promise<Shelf> => openShelf(`owners/${owner.id}`);

/** Fills a store from each owner's shelf as it opens, starting with the one that is open now. */
export function loadForEachOwner(load: (shelf: Shelf) => void): void {
  loaders.push(load);
  if (ownerShelf) load(ownerShelf);
}

async function save(shelf: Shelf | undefined, values: [string, unknown][]): Promise<boolean> {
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

/** Resolves to whether the values were stored, and tells the user if not. */
export const saveForOwner = (values: [name: string, value: unknown][]): Promise<boolean> =>
  save(ownerShelf, values);

export async function switchOwner(owner: Owner, admitted: boolean): Promise<void> {
  // The same owner keeps the open shelf, which may hold values that could not be stored yet.
  const shelf =
    ownerShelf && owner.id === useOwner.getState().owner.id
      ? ownerShelf
      : await openOwnerShelf(owner);
  useOwner.setState({ owner, admitted });
  if (shelf !== ownerShelf) {
    ownerShelf = shelf;
    for (const load of loaders) load(shelf);
  }
  await save(deviceShelf, [['install', useOwner.getState()]]);
}

/** Opens the last owner's data. Nothing may be read or saved before this resolves. */
export async function openDevice(): Promise<void> {
  deviceShelf = await openShelf('device');
  ownerShelf = undefined;
  const install = deviceShelf.read('install', installSchema);
  useOwner.setState({ installId: install?.installId ?? uuid.v4() });
  await switchOwner(install?.owner ?? GUEST, install?.admitted ?? false);
}
