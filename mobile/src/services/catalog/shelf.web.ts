import { createStore, del, get, keys, set } from 'idb-keyval';
import type { Shelf } from './types';

// IndexedDB, because the catalog would leave localStorage little room for the user's own records.
const store = createStore('meal-prep-catalog', 'catalog');

export const shelf: Shelf = {
  read: async (key) => (await get<string>(key, store)) ?? null,
  write: (key, text) => set(key, text, store),
  remove: (key) => del(key, store),
  keys: () => keys<string>(store),
};
