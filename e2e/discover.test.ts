import AxeBuilder from '@axe-core/playwright';
import type { Page } from 'playwright-core';
import { syntheticCatalog } from '../bench/support/syntheticCatalog';
import { button, enterAsGuest, text } from './support/browser';
import {
  cardTitles,
  eventually,
  expectCards,
  setUpCatalogServers,
  withDish,
} from './support/discover';
import { setUpSuite } from './support/suite';

const suite = setUpSuite();
const serve = setUpCatalogServers();

const TERIYAKI = 'Teriyaki chicken and broccoli';
const BEANS = 'Green beans in sesame dressing';
const EGGS = 'Soy-marinated eggs';

async function openDiscover(options = {}) {
  const page = await suite.newPhone(options);
  await enterAsGuest(page);
  await text(page, 'Featured').waitFor();
  return page;
}

const searchFor = (page: Page, query: string) => page.getByRole('searchbox').fill(query);
const tick = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true }).tap();

test('every search case holds, with no connection', async () => {
  const aubergine = { name: 'aubergine', otherNames: ['eggplant'] };
  const dishes = [
    ['Chicken and spinach curry', { name: 'spinach' }],
    ['Pumpkin purée', { name: 'pumpkin' }],
    ['Pork stir-fry', { name: 'pak choi' }],
    ['Ratatouille', aubergine],
    ['Miso aubergine', aubergine],
    ['Fish cakes', { name: 'tinned tuna' }],
    ['Tuna pasta', { name: 'tinned tuna' }],
    ['Mustard greens', { name: 'kale' }],
  ] as const;
  const server = await serve((small) =>
    dishes.reduce((catalog, [title, food]) => withDish(catalog, title, food), small)
  );
  const page = await openDiscover({ baseURL: server.url });
  await searchFor(page, '-');
  await text(page, '16 recipes').waitFor();
  await page.context().setOffline(true);

  for (const [query, titles] of Object.entries({
    'curry chicken': ['Chicken and spinach curry'],
    puree: ['Pumpkin purée'],
    aubergine: ['Miso aubergine', 'Ratatouille'],
    'stir fry': ['Pork stir-fry'],
    eggplant: ['Miso aubergine', 'Ratatouille'],
    tuna: ['Tuna pasta', 'Fish cakes'],
    brocoli: [TERIYAKI],
  })) {
    await searchFor(page, query);
    await expectCards(page, titles);
  }
  await text(page, '1 recipe for “broccoli”').waitFor();

  await searchFor(page, 'chick');
  await eventually(async () =>
    expect(await cardTitles(page)).toEqual(
      expect.arrayContaining([TERIYAKI, 'Chickpea and sweet potato stew'])
    )
  );
  await searchFor(page, 'custard');
  await text(page, 'No recipes for “custard”').waitFor();
  await searchFor(page, 'pumpkin custard');
  await button(page, 'Search for “pumpkin”').tap();
  await expectCards(page, ['Pumpkin purée']);
});

test('avoiding egg hides mayonnaise too, is kept, and is said on a recipe opened directly', async () => {
  const server = await serve((small) =>
    withDish(small, 'Coleslaw', { name: 'mayonnaise', contains: ['egg'] })
  );
  const page = await openDiscover({ baseURL: server.url });
  await button(page, 'Foods I avoid').tap();
  await searchFor(page, 'egg');
  await page
    .getByRole('group', { name: 'Matching ingredients' })
    .getByRole('checkbox', { name: 'Egg' })
    .tap();
  await text(page, 'Showing 7 of 9 recipes').waitFor();

  await page.goto('/recipe/coleslaw');
  await text(page, 'Contains foods you avoid: mayonnaise.').waitFor();
  await page.goto('/collection/first-session');
  await expectCards(page, [TERIYAKI, BEANS]);
  await text(page, 'The foods you avoid hide 1 dish.').waitFor();
  await page.goto('/');
  await searchFor(page, 'coleslaw');
  await text(page, 'The foods you avoid hide 1 recipe.').waitFor();
});

test('filters combine with a count, and lists sort and switch category', async () => {
  const page = await openDiscover();
  await button(page, 'Categories').tap();
  await button(page, 'Lunchbox').tap();
  await text(page, '4 recipes').waitFor();
  await tick(page, 'Freezable');
  await button(page, 'Sort by: Newest').tap();
  await page.getByRole('radio', { name: 'Quickest' }).tap();
  await expectCards(page, [BEANS, 'Ginger pork', TERIYAKI]);

  await button(page, 'Filters (1)').tap();
  await page.getByRole('radio', { name: '4 days' }).tap();
  await button(page, 'Show 1 recipe').tap();
  await expectCards(page, ['Ginger pork']);

  await button(page, 'Category: Lunchbox').tap();
  await page.getByRole('radio', { name: 'Freezer kits' }).tap();
  await button(page, 'Clear filters').tap();
  await button(page, 'Miso salmon kit').tap();
  await text(page, 'Cook before eating').waitFor();
});

test('going back keeps the filters and the scroll position', async () => {
  const server = await serve((small) => syntheticCatalog(small, 120));
  const page = await suite.newPhone({ baseURL: server.url, serviceWorkers: 'block' });
  await page.route('**/pictures/**', (route) => route.abort());
  await page.goto('/category/all');
  await text(page, '120 recipes').waitFor();
  await tick(page, 'Freezable');
  const top = await cardTitles(page);
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 4000);
  await eventually(async () => expect(await cardTitles(page)).not.toContain(top[0]));
  const card = button(page, (await cardTitles(page))[4]).first();
  // Rows settle as they are measured, so the card's place is taken once it has stopped moving.
  let before;
  await eventually(async () => {
    await card.tap({ trial: true });
    before = await card.boundingBox();
    await page.waitForTimeout(500);
    expect(await card.boundingBox()).toEqual(before);
  });
  await card.tap();
  await button(page, 'Back').tap();
  await eventually(async () => expect(await card.boundingBox()).toEqual(before));
  expect(await page.getByRole('checkbox', { name: 'Freezable' }).isChecked()).toBe(true);
});

test("features and new recipes follow the phone's own calendar, the last day included", async () => {
  const server = await serve((small) => ({
    ...withDish(small, 'Autumn soup', { name: 'swede' }, { publishedAt: '2026-10-12' }),
    features: [
      ...small.features,
      {
        ...small.features[0],
        id: 'week',
        title: 'This week only',
        startsAt: '2026-10-05',
        endsAt: '2026-10-11',
        yearly: false,
      },
    ],
  }));
  const page = await suite.newPhone({ baseURL: server.url, timezoneId: 'America/Los_Angeles' });
  await page.clock.setFixedTime('2026-10-11T23:59:00-07:00');
  await enterAsGuest(page);
  await button(page, 'This week only').waitFor();
  expect(await text(page, 'New this week').count()).toBe(0);
  await page.goto('/recipe/autumn-soup');
  await text(page, 'This recipe is not in the catalog').waitFor();

  await page.clock.setFixedTime('2026-10-12T00:01:00-07:00');
  await button(page, 'Go to Discover').tap();
  await page.reload();
  await button(page, 'See all: New this week').waitFor();
  expect(await button(page, 'This week only').count()).toBe(0);
  await button(page, 'See all: New this week').tap();
  await expectCards(page, ['Autumn soup']);
});

test('a one-session collection shows what merging saves, and adds all its dishes', async () => {
  const page = await openDiscover();
  await button(page, 'A first session').tap();
  await text(page, /share one board/).waitFor();
  const summary = page.getByRole('group', { name: 'One cooking session' });
  const [, merged, separate] = /(\d+) min\s+merged\s+(\d+) min separately/.exec(
    await summary.innerText()
  )!;
  expect(Number(merged)).toBeLessThan(Number(separate));
  expect(await summary.innerText()).toMatch(/\d+ washes[^]+11 items/);

  await button(page, `Add ${BEANS} to To Cook`).tap();
  await button(page, 'Add all').tap();
  for (const title of [TERIYAKI, BEANS, EGGS])
    await button(page, `In To Cook. Remove ${title}`).waitFor();
  await button(page, `In To Cook. Remove ${EGGS}`).tap();
  await expectCards(page, [EGGS]);
});

test('Recipe Detail scales, names its allergens and book, and suggests dishes to cook alongside', async () => {
  const page = await suite.newPhone();
  await page.goto('/recipe/teriyaki-chicken-and-broccoli');
  const chicken = page.getByRole('listitem').filter({ hasText: 'Chicken thigh fillet' });
  await chicken.getByText('200 g').waitFor();
  await button(page, 'More servings').tap();
  await chicken.getByText('300 g').waitFor();
  for (const words of [
    'Illustration',
    'Fridge 3 days',
    'Freezer 30 days',
    /^300 g chicken thigh fillet, /,
    /^Allergens: gluten, soy/,
    /until steaming/,
    /model-written and not kitchen-tested/,
  ]) {
    await text(page, words).waitFor();
  }
  await button(page, 'Add to To Cook').tap();
  await button(page, 'In To Cook').waitFor();
  await page.reload();
  await chicken.getByText('300 g').waitFor();

  await button(page.getByRole('region', { name: 'Cook alongside' }), BEANS).tap();
  await button(page, 'Weekday lunchboxes').tap();
  await expectCards(page, ['Ginger pork', 'Japanese mushroom rice', BEANS]);
  await button(page, 'Back').tap();
  await page.getByRole('heading', { name: BEANS }).waitFor();
  await button(page, 'Back').tap();
  await page.getByRole('heading', { name: TERIYAKI }).waitFor();
});

test.each([
  ['/', 'Featured'],
  ['/categories', 'Lunchbox'],
  ['/category/lunchbox', '4 recipes'],
  ['/collection/first-session', 'merged'],
  ['/book/weekday-lunchboxes', '3 recipes'],
  ['/recipe/ginger-pork', 'Cook alongside'],
  ['/avoid', 'Showing 8 of 8 recipes'],
])('%s has no accessibility fault, and fits 320 px', async (route, landmark) => {
  const page = await openDiscover({ viewport: { width: 320, height: 640 }, bypassCSP: true });
  await page.goto(route);
  await text(page, landmark).waitFor();
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
    .analyze();
  expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual(
    []
  );
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});
