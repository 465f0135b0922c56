import type { Page } from 'playwright-core';
import { syntheticCatalog } from '../bench/support/syntheticCatalog';
import { button, enterAsGuest, shellIsCached, swipe, text } from './support/browser';
import { eventually, setUpCatalogServers, withDish } from './support/discover';
import { setUpSuite } from './support/suite';

const suite = setUpSuite();
const serve = setUpCatalogServers();

const banner = (page: Page) => text(page, /showing saved recipes/);
const isCatalogCall = (url: URL) => url.pathname === '/catalog';

/** The cache's head is written last. */
const catalogIsSaved = (page: Page) =>
  eventually(async () => {
    const keys = await page.evaluate(
      () =>
        new Promise((resolve) => {
          const opening = indexedDB.open('meal-prep-catalog');
          opening.onsuccess = () => {
            const reading = opening.result
              .transaction('catalog')
              .objectStore('catalog')
              .getAllKeys();
            reading.onsuccess = () => resolve(reading.result);
          };
        })
    );
    expect(keys).toContainEqual(expect.stringMatching(/^head/));
  });

async function phoneWithCatalog(options = {}) {
  const page = await suite.newPhone(options);
  await enterAsGuest(page);
  await text(page, 'Featured').waitFor();
  await catalogIsSaved(page);
  return page;
}

test('acceptance 10: in airplane mode the banner shows and Recipe Detail opens', async () => {
  const page = await phoneWithCatalog();
  await shellIsCached(page);
  await page.context().setOffline(true);
  await page.reload();
  await banner(page).waitFor();
  await button(page, 'Ginger pork').first().tap();
  await text(page, 'Ingredients').waitFor();
  await button(page, 'Back').tap();
  await page.context().setOffline(false);
  await banner(page).waitFor({ state: 'hidden' });
});

test('with the server stopped, a recipe on To Cook opens with all its pictures', async () => {
  const page = await phoneWithCatalog();
  await shellIsCached(page);
  await button(page, 'Add Ginger pork to To Cook').first().tap();
  const { recipes } = await (await page.request.get('/catalog')).json();
  const lastPicture = recipes.find(({ id }) => id === 'ginger-pork').steps.at(-1).photoUrl;
  await eventually(async () =>
    expect(await page.evaluate(async (url) => !!(await caches.match(url)), lastPicture)).toBe(true)
  );
  await suite.server.pause();
  try {
    await page.reload();
    await banner(page).waitFor();
    await page.goto('/recipe/ginger-pork');
    const picture = page.getByRole('img', { name: 'Step 2' });
    await picture.scrollIntoViewIfNeeded();
    await eventually(async () =>
      expect(await picture.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0)
    );
  } finally {
    await suite.server.restart();
  }
});

test('with a slow server the saved recipes show first, and the banner after the wait', async () => {
  const page = await phoneWithCatalog({ serviceWorkers: 'block' });
  await page.route(isCatalogCall, () => {});
  await page.reload();
  await button(page, 'A first session').waitFor();
  await banner(page).waitFor();
  await page.unroute(isCatalogCall);
  await button(page, 'Retry').tap();
  await banner(page).waitFor({ state: 'hidden' });
});

test("with nothing saved, a captive portal's page counts as offline, and Retry loads", async () => {
  const page = await suite.newPhone({ serviceWorkers: 'block' });
  let portal = true;
  await page.route(isCatalogCall, (route) =>
    portal
      ? route.fulfill({ contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' })
      : route.continue()
  );
  await enterAsGuest(page);
  await text(page, 'Connect to load recipes').waitFor();
  portal = false;
  await button(page, 'Retry').tap();
  await text(page, 'Featured').waitFor();
});

test('a broken download keeps its first page, and resumes after a restart', async () => {
  const server = await serve((small) => syntheticCatalog(small, 300));
  const page = await suite.newPhone({ baseURL: server.url, serviceWorkers: 'block' });
  await page.route('**/pictures/**', (route) => route.abort());
  await page.route(/\/catalog\?updatedSince/, (route) => route.abort());
  await page.goto('/category/all');
  await banner(page).waitFor();
  await text(page, /^\d+ recipes so far$/).waitFor();

  await page.goto('about:blank');
  await page.unroute(/\/catalog\?updatedSince/);
  const firstCall = page.waitForRequest((request) => isCatalogCall(new URL(request.url())));
  await page.goto('/category/all');
  await text(page, '300 recipes').waitFor();
  expect((await firstCall).url()).toContain('updatedSince');
});

test('pulling down brings changes and removals, and a removed recipe on To Cook still opens', async () => {
  const server = await serve();
  const page = await phoneWithCatalog({ baseURL: server.url });
  await button(page, 'Add Soy-marinated eggs to To Cook').first().tap();
  await page.goto('/category/all');
  await text(page, '8 recipes').waitFor();

  const gone = ['soy-marinated-eggs', 'miso-salmon-kit'];
  const next = withDish(server.catalog, 'Autumn soup', { name: 'swede' });
  await server.publish({
    ...next,
    recipes: next.recipes.filter(({ recipe }) => !gone.includes(recipe.id)),
  });
  await swipe(page, { x: 200, y: 300 }, { x: 200, y: 600 });
  await text(page, '7 recipes').waitFor();

  await page.goto('/recipe/soy-marinated-eggs');
  await button(page, 'Cook this now').waitFor();
  await page.goto('/recipe/miso-salmon-kit');
  await text(page, 'This recipe is not in the catalog').waitFor();
});
