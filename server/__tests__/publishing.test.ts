import { catalogPageSchema } from '@meal-prep/core/catalog/schema';
import { applyPage, EMPTY_CATALOG } from '@meal-prep/core/discover/catalog';
import { readSoundCatalog } from '@meal-prep/server/publishing/folder';
import times from 'lodash/times';
import { call } from './support/calls';
import { ENGINES, serverOn, SMALL_CATALOG } from './support/databases';

let small;
beforeAll(async () => (small = await readSoundCatalog(SMALL_CATALOG)));

const recipe = (id, fields = {}) => ({
  ...small.recipes[0],
  recipe: { ...small.recipes[0].recipe, id, ...fields },
});
const withMore = (...recipes) => ({ ...small, recipes: [...small.recipes, ...recipes] });
const many = (count) => times(count, (n) => recipe(`dish-${n}`));
const idsOf = ({ recipes }) => recipes.map((it) => it.id ?? it.recipe.id).sort();

const page = async (server, cursor = '') =>
  catalogPageSchema.parse((await call(server, 'GET', `/catalog?updatedSince=${cursor}`)).body);

async function catchUp(server, cache) {
  for (let more = true; more;) {
    const next = await page(server, cache.cursor ?? '');
    cache = applyPage(cache, next, []);
    more = next.more;
  }
  return cache;
}

describe.each(ENGINES)('the catalog on %s', (engine) => {
  test('a publish brings only its changes and removals, and repeating it brings nothing', async () => {
    const server = await serverOn(engine, { catalog: withMore(recipe('old'), recipe('kept')) });
    const { cursor } = await page(server);
    const next = withMore(recipe('kept', { tip: 'Eat it warm.' }), recipe('new'));
    expect(await server.publish(next)).toHaveLength(3);
    const changes = await page(server, cursor);
    expect(idsOf(changes)).toEqual(['kept', 'new']);
    expect(changes).toMatchObject({
      deleted: [{ kind: 'recipes', id: 'old' }],
      ingredients: [],
      restarted: false,
    });

    expect(await server.publish(next)).toEqual([]);
    expect(await page(server, changes.cursor)).toEqual({ ...changes, recipes: [], deleted: [] });
  });

  test('a dated recipe arrives by itself when its date begins at UTC+14', async () => {
    let now = Date.parse('2090-03-04T09:59:59Z');
    const server = await serverOn(engine, { catalog: small, now: () => now });
    const { cursor } = await page(server);
    await server.publish(withMore(recipe('soon', { publishedAt: '2090-03-05' })));
    const early = await page(server, cursor);
    expect(JSON.stringify([early, await page(server)])).not.toContain('"soon"');

    now += 1000;
    const released = await page(server, early.cursor);
    expect(idsOf(released)).toEqual(['soon']);
    await server.publish(withMore(recipe('soon', { publishedAt: '2091-01-01' })));
    expect((await page(server, released.cursor)).deleted).toEqual([
      { kind: 'recipes', id: 'soon' },
    ]);
  });

  test("the first page opens Discover, and a publish in mid-download leaves the phone's copy true", async () => {
    const server = await serverOn(engine, { catalog: withMore(...many(700)) });
    const first = await page(server);
    expect(first).toMatchObject({ more: true, features: small.features, books: small.books });
    expect(first.recipes.length).toBeLessThan(60);
    expect(idsOf(first)).toEqual(expect.arrayContaining(small.features[0].recipeIds));
    const begun = applyPage(EMPTY_CATALOG, first, []);
    expect((await catchUp(server, begun)).recipes.size).toBe(708);

    const next = withMore(...many(800).filter((it) => !begun.recipes.has(it.recipe.id)));
    await server.publish(next);
    expect([...(await catchUp(server, begun)).recipes.keys()].sort()).toEqual(idsOf(next));
  });

  test("another database's cursor, or nonsense, restarts the download", async () => {
    const [one, other] = [
      await serverOn(engine, { catalog: small }),
      await serverOn(engine, { catalog: small }),
    ];
    for (const cursor of [(await page(other)).cursor, '2027-01-01T00:00:00Z', '....']) {
      const answer = await page(one, cursor);
      expect([answer.restarted, idsOf(answer)]).toEqual([true, idsOf(small)]);
    }
  });
});

test('the fake server fails, drops calls and refuses tokens when told to', async () => {
  const server = await serverOn('SQLite');
  const health = async () => (await call(server, 'GET', '/health', { token: 'any' })).status;
  server.setMode({ failure: 503, delayMs: 1 });
  expect(await health()).toBe(503);
  server.setMode({ unauthorised: true });
  expect(await health()).toBe(401);
  server.setMode({ failure: 'offline' });
  await expect(health()).rejects.toThrow();
  server.setMode();
  expect(await health()).toBe(200);
});
