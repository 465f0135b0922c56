import type { Page } from 'playwright-core';
import { button, enterAsGuest, openTab, shellIsCached, swipe, text } from './support/browser';
import { queueRecipes } from './support/cooking';
import { setUpSuite } from './support/suite';

const suite = setUpSuite();

const TERIYAKI = 'teriyaki-chicken-and-broccoli';

/** Tall enough for the list to draw every row. */
const TALL = { viewport: { width: 390, height: 2400 } };

const row = (page: Page, name: string | RegExp, checked?: boolean) =>
  page.getByRole('checkbox', { name, exact: true, checked });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const GONE = { state: 'detached' } as const;

async function shopFor(ids: string[], options = {}) {
  const page = await suite.newPhone({ ...TALL, ...options });
  await enterAsGuest(page);
  await queueRecipes(page, ids);
  await page.goto('/shopping');
  return page;
}

async function swipeRow(page: Page, name: string | RegExp, distance: number) {
  const { y, height } = await row(page, name).boundingBox();
  await swipe(page, { x: 300, y: y + height / 2 }, { x: 300 - distance, y: y + height / 2 });
  // Chromium takes a tap during a fling as a request to stop it, and sends no click.
  await page.waitForTimeout(1000);
}

test('2: 200 g of chicken for 2, added for 4, is 400 g', async () => {
  const page = await shopFor([]);
  await page.goto(`/recipe/${TERIYAKI}`);
  await button(page, 'More servings').tap();
  await button(page, 'More servings').tap();
  await button(page, 'Add to To Cook').tap();
  await text(page, 'Added to To Cook').waitFor();
  await page.goto('/shopping');
  await row(page, 'Chicken thigh fillet, 400 g').waitFor();
  expect(await row(page, /^Water/).count()).toBe(0);

  await openTab(page, 'Account');
  await page.getByRole('radio', { name: 'US', exact: true }).tap();
  await openTab(page, 'Shopping');
  await row(page, 'Chicken thigh fillet, 14.1 oz').waitFor();
});

test('3 and 4: onions add up under both sources, and a check survives a third recipe', async () => {
  const page = await shopFor(['chickpea-and-sweet-potato-stew', 'ginger-pork']);
  expect(await row(page, 'Onion, 1.5 pc, buy 2').innerText()).toContain(
    'Chickpea and sweet potato stew · Ginger pork'
  );
  await button(page, 'Details of Onion').tap();
  expect(await page.getByRole('group', { name: 'Onion' }).innerText()).toMatch(
    /stew\s+1 pc\s+Ginger pork\s+0.5 pc/
  );

  await row(page, /^Soy sauce/).tap();
  await queueRecipes(page, [TERIYAKI]);
  await page.goto('/to-cook');
  await button(page, 'Build shopping list').tap();
  await row(page, 'Soy sauce, 2½ tbsp, 1 tbsp more', true).waitFor();
  await openTab(page, 'By recipe');
  await row(page, 'Onion, 0.5 pc, 1.5 pc in all').waitFor();
});

test('with no network: checks, swipes, Undo and Clear checked last through a reload', async () => {
  const page = await shopFor([TERIYAKI]);
  await row(page, /^Broccoli/).waitFor();
  await shellIsCached(page);
  await page.context().setOffline(true);

  await swipeRow(page, /^Mirin/, 50);
  await swipeRow(page, /^Sugar/, 200);
  await row(page, /^Sugar/).waitFor(GONE);
  await button(page, 'Undo').tap();
  await row(page, /^Sugar/, false).waitFor();
  await swipeRow(page, /^Cornflour/, 200);
  await row(page, /^Broccoli/).tap();
  await button(page, 'Clear checked').tap();
  await row(page, /^Chicken/).tap();
  await text(page, '1 of 6').waitFor();

  await page.reload();
  await row(page, /^Chicken/, true).waitFor();
  await row(page, /^Mirin/, false).waitFor();
  expect(await row(page, /^(Broccoli|Cornflour)/).count()).toBe(0);
  expect(await page.getByRole('tab', { name: 'Shopping' }).innerText()).toMatch(/\b5\b/);

  await button(page, /^More servings of/).tap();
  await row(page, 'Chicken thigh fillet, 300 g, 100 g more', true).waitFor();
});

test('a checked row stays put, its finished aisle folds later, and staples wait at home', async () => {
  const page = await shopFor([TERIYAKI]);
  const before = await row(page, /^Broccoli/).boundingBox();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await row(page, /^Broccoli/).press('Space');
  expect(await row(page, /^Broccoli/, true).boundingBox()).toEqual(before);
  await page.clock.resume();
  await row(page, /^Broccoli/).waitFor(GONE);
  await button(page, 'Fruit and vegetables, Done').tap();
  await row(page, /^Broccoli/, true).waitFor();

  await button(page, 'Details of Sugar').tap();
  await row(page, 'I always have this').tap();
  await row(page, /^Sugar/).waitFor(GONE);
  await page.reload();
  await button(page, 'Check at home, 1 left').tap();
  await row(page, /^Sugar/).waitFor();
});

test('manual items are checked, suggested, kept as a draft, edited and deleted', async () => {
  const page = await shopFor([TERIYAKI]);
  await button(page, 'Add item').tap();
  await field(page, 'Quantity').fill('0');
  await button(page, 'Add').tap();
  await text(page, 'Enter a name.').waitFor();
  await text(page, 'Enter a quantity above 0, or leave it empty.').waitFor();
  await field(page, 'Name').fill('carr');
  await button(page, 'Carrot, in Fruit and vegetables').tap();
  await field(page, 'Quantity').fill('0,5 kg');
  await button(page, 'Add and next').tap();
  await text(page, 'Added Carrot').waitFor();
  await field(page, 'Name').fill('7UP 🥤');
  await button(page, 'Close').tap();
  await button(page, 'Add item').tap();
  await field(page, 'Name').press('Enter');
  await row(page, 'Carrot, 0.5 kg').waitFor();
  await button(page, 'Fruit and vegetables, 2 left').waitFor();

  await button(page, 'Details of 7UP 🥤').tap();
  await button(page, 'Edit 7UP 🥤').tap();
  await field(page, 'Quantity').fill('2');
  await button(page, 'Save').tap();
  await row(page, '7UP 🥤, 2').waitFor();
  await button(page, 'Delete 7UP 🥤').tap();
  await row(page, /^7UP/).waitFor(GONE);
});

test('aisles are dragged into order, which the shared text follows', async () => {
  const page = await shopFor([TERIYAKI], { permissions: ['clipboard-read', 'clipboard-write'] });
  await button(page, 'Aisle order').tap();
  const { x, y, height } = await page.getByRole('listitem').first().boundingBox();
  await swipe(page, { x: x + 22, y: y + 22 }, { x: x + 22, y: y + 22 + 2 * height });
  await button(page, 'Move Meat up').and(page.locator('[aria-disabled=true]')).waitFor();
  await page.goto('/shopping');
  await row(page, /^Broccoli/).waitFor();
  await page.evaluate('navigator.share = undefined');
  await button(page, 'Share list').tap();
  await text(page, 'List copied to the clipboard').waitFor();
  expect(await page.evaluate('navigator.clipboard.readText()')).toContain(
    'Shopping list\n\nMeat\n- Chicken thigh fillet: 200 g\n\nFruit and vegetables\n- Broccoli: 150 g'
  );
});

test('the user is told when a tap cannot be stored', async () => {
  const page = await shopFor([TERIYAKI]);
  await page.evaluate('Storage.prototype.setItem = () => { throw new Error("full"); }; 0');
  await row(page, /^Broccoli/).tap();
  await text(page, /^Could not save/).waitFor();
  await row(page, /^Broccoli/, true).waitFor();
});
