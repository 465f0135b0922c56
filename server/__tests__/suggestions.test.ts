import { startFakeServer } from '@meal-prep/server/testing/fakeServer';
import path from 'node:path';

let server;
beforeAll(async () => {
  server = await startFakeServer({ catalog: path.join(__dirname, 'fixtures/catalog') });
});
afterAll(() => server.close());

const post = (url, payload) => server.api.inject({ method: 'POST', url, payload });

test('a guest gets a pick without the foods they avoid, and a count of seven is refused', async () => {
  const { recipeIds } = (await post('/autopick', { count: 6, avoidedAllergens: ['soy'] })).json();
  expect(recipeIds.sort()).toEqual([
    'chickpea-and-sweet-potato-stew',
    'paprika-chicken-and-potato-tray-bake',
  ]);
  const refused = await post('/autopick', { count: 7 });
  expect([refused.statusCode, refused.json().message]).toEqual([
    400,
    expect.stringContaining('count'),
  ]);
});

test('a dish whose recipe is gone is rearranged by its own traits, and a raw kit never', async () => {
  const { suggestions } = (
    await post('/rearrange', { recipeId: 'gone', traits: ['beans'] })
  ).json();
  expect(suggestions).toMatchObject([
    { title: 'Quick tomato stew', staples: ['tinned chopped tomatoes'] },
  ]);
  expect((await post('/rearrange', { recipeId: 'gone' })).statusCode).toBe(404);
  expect((await post('/rearrange', { recipeId: 'miso-salmon-kit' })).statusCode).toBe(422);
});
