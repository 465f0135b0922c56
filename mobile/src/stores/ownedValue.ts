import type * as z from 'zod/mini';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { loadForEachOwner, saveForOwner } from './owner';

interface OwnedValue<T> {
  useStore: UseBoundStore<StoreApi<{ value: T }>>;
  get(): T;
  /** Shows at once, and resolves to whether it was stored. */
  set(value: T): Promise<boolean>;
}

/** One value that is kept on this phone for each owner, and never synced. */
export function createOwnedValue<T>(
  name: string,
  schema: z.ZodMiniType<T>,
  initial: T
): OwnedValue<T> {
  const key = `values/${name}`;
  const useStore = create(() => ({ value: initial }));
  loadForEachOwner((shelf) => {
    const load = (): void => useStore.setState({ value: shelf.read(key, schema) ?? initial });
    load();
    shelf.watch((changed) => changed === key && load());
  });
  return {
    useStore,
    get: () => useStore.getState().value,
    set(value) {
      const saved = saveForOwner([[key, value]]);
      useStore.setState({ value });
      return saved;
    },
  };
}
