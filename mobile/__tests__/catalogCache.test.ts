import { applyPage, EMPTY_CATALOG } from '@meal-prep/core/discover/catalog';
import times from 'lodash/times';
import { createCatalogCache } from '@/services/catalog/cache';
import { page, recipe } from '../../core/__tests__/discover/support';

const RECIPES = times(120, (number) => recipe(`Dish ${number}`, ['leek']));
const OLD = applyPage(EMPTY_CATALOG, page('1', { recipes: RECIPES }), []);
const NEW = applyPage(OLD, page('2', { deleted: [{ kind: 'recipes', id: 'dish-0' }] }), []);

/** A shelf whose phone dies after `changesLeft` more writes and removals. */
function memoryShelf() {
  const values = new Map();
  const change = (apply) => {
    if (shelf.changesLeft-- <= 0) throw new Error('The phone died.');
    apply();
  };
  const shelf = {
    values,
    changesLeft: Infinity,
    read: async (key) => values.get(key) ?? null,
    write: async (key, text) => change(() => values.set(key, text)),
    remove: async (key) => change(() => values.delete(key)),
    keys: async () => [...values.keys()],
  };
  return shelf;
}

async function savedOn(shelf) {
  const cache = createCatalogCache(shelf);
  await cache.save(OLD);
  return cache;
}

test.each(times(8))(
  'a save that dies after %i changes leaves the old catalog or the new, whole',
  async (changes) => {
    const shelf = memoryShelf();
    const cache = await savedOn(shelf);
    shelf.changesLeft = changes;
    await cache.save(NEW).catch(() => {});
    const loaded = await createCatalogCache(shelf).load();
    expect(loaded).toEqual(loaded?.cursor === '2' ? NEW : OLD);
  }
);

test('one changed recipe rewrites one chunk, and leaves no old one behind', async () => {
  const shelf = memoryShelf();
  await savedOn(shelf);
  const before = await shelf.keys();
  const cache = createCatalogCache(shelf);
  const changed = page('2', { recipes: [{ ...RECIPES[70], title: 'Renamed' }] });
  await cache.save(applyPage(await cache.load(), changed, []));
  const after = await shelf.keys();
  expect(after).toHaveLength(before.length);
  expect(after.filter((key) => !before.includes(key))).toHaveLength(1);
});

test('two browser tabs that save in turn leave a whole catalog', async () => {
  const shelf = memoryShelf();
  const first = await savedOn(shelf);
  await createCatalogCache(shelf).save(NEW);
  await first.save(OLD);
  expect(await createCatalogCache(shelf).load()).toEqual(OLD);
});

test('a cache with a damaged chunk is not used', async () => {
  const shelf = memoryShelf();
  await savedOn(shelf);
  shelf.values.set((await shelf.keys())[0], '[[{"id":');
  expect(await createCatalogCache(shelf).load()).toBeUndefined();
});
