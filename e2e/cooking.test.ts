import AxeBuilder from '@axe-core/playwright';
import type { Page } from 'playwright-core';
import { button, enterAsGuest, openTab, subscribe, text } from './support/browser';
import { cookToFinish, FIVE_DISHES, pressOn, queueRecipes, stepHeading } from './support/cooking';
import { setUpSuite } from './support/suite';

const suite = setUpSuite();

const STEW = 'chickpea-and-sweet-potato-stew';
const BEANS = 'green-beans-in-sesame-dressing';
const RICE = 'japanese-mushroom-rice';

/** A phone whose date stands at 14:00 on 10 January until the test moves it. */
async function kitchenWith(recipeIds: string[], { premium = true } = {}) {
  const page = await suite.newPhone({ timezoneId: 'Europe/London' });
  let now = Date.parse('2027-01-10T14:00:00Z');
  await page.clock.setFixedTime(now);
  await page.addInitScript('navigator.vibrate = () => (window.vibrated = true)');
  await enterAsGuest(page);
  if (premium) await subscribe(page);
  await queueRecipes(page, recipeIds);
  /** The phone is locked for this long, and then unlocked. */
  async function pass(minutes: number) {
    await page.clock.setFixedTime((now += minutes * 60_000));
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }
  return { page, pass };
}

async function startCooking(page: Page) {
  await button(page, 'Start cooking').tap();
  await stepHeading(page).waitFor();
}

const minutesIn = (words: string) =>
  60 * Number(/(\d+) h\b/.exec(words)?.[1] ?? 0) + Number(/(\d+) min/.exec(words)?.[1] ?? 0);

async function figure(page: Page, name: string) {
  const group = page.locator('[aria-busy="false"]').getByRole('group', { name });
  return minutesIn((await group.getAttribute('aria-label'))!);
}

const doneBy = async (page: Page) => (await text(page, /^Done by/).innerText()).slice(-5);

/** Does the step on screen as a punctual cook would: waits if told to, and takes its minutes. */
async function doStep(page: Page, pass) {
  const wait = text(page, /^Wait \d+:\d+$/);
  if (await wait.isVisible()) {
    const [minutes, seconds] = (await wait.innerText())
      .slice('Wait '.length)
      .split(':')
      .map(Number);
    await pass(minutes + seconds / 60);
    await wait.waitFor({ state: 'hidden' });
  }
  if (await text(page, 'I have done this').isVisible())
    await pass(minutesIn(await text(page, /^\d+ min$/).innerText()));
  await pressOn(page);
}

async function expectAccessible(page: Page) {
  await page.waitForFunction(() => document.getAnimations().length === 0);
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual(
    []
  );
}

test('five dishes are cooked to the end, with a late step and a reload on the way', async () => {
  const { page, pass } = await kitchenWith(Object.keys(FIVE_DISHES));
  expect(await figure(page, 'Merged')).toBeLessThan(0.6 * (await figure(page, 'Separate')));
  await expectAccessible(page);
  const promised = /\d\d:\d\d/.exec(await text(page, /^Start now/).innerText())![0];
  await startCooking(page);
  expect(await doneBy(page)).toBe(promised);

  for (let step = 0; step < 5 || !(await text(page, 'I have done this').isVisible()); step++)
    await doStep(page, pass);
  const onTime = await doneBy(page);
  const heading = await stepHeading(page).innerText();
  const picture = page.getByRole('img', { name: /^A picture of this step/ });
  const address = await picture.getAttribute('src');
  await pass(25);
  await text(page, `Done by ${onTime}`).waitFor({ state: 'hidden' });
  expect((await doneBy(page)) > onTime).toBe(true);
  await expectAccessible(page);

  const timers = () => page.getByRole('group', { name: 'Timers' }).innerText();
  const before = await timers();
  await page.reload();
  await text(page, heading).waitFor();
  expect(await timers()).toBe(before);
  expect(await picture.getAttribute('src')).toBe(address);

  while (!page.url().endsWith('/finish')) {
    const last = await button(page, 'Finish').isVisible();
    await doStep(page, pass);
    if (last) await page.waitForURL('**/finish');
  }
  await page
    .getByRole('group', { name: FIVE_DISHES[STEW] })
    .getByRole('radio', { name: 'Freezer' })
    .tap();
  await expectAccessible(page);
  await button(page, 'Finish').tap();
  await page.waitForURL('**/storage');
  await button(page, 'All put away').tap();
  for (const title of Object.values(FIVE_DISHES)) await text(page, title).waitFor();
  expect(await text(page, 'Freezer').count()).toBe(1);
  await openTab(page, 'To Cook');
  await text(page, 'Add recipes from Discover').waitFor();
}, 300_000);

test('acceptance check 6: a step of another dish is parallel during a 20-minute wait', async () => {
  const { page, pass } = await kitchenWith([STEW, BEANS]);
  expect(await figure(page, 'Merged')).toBeLessThan(await figure(page, 'Separate'));
  await startCooking(page);
  const simmering = button(page, new RegExp(`^${FIVE_DISHES[STEW]}, Pot`));
  while (!(await simmering.isVisible()) || !(await text(page, 'I have done this').isVisible()))
    await doStep(page, pass);
  await page.getByRole('heading', { name: FIVE_DISHES[BEANS] }).waitFor();
  await text(page, 'parallel').waitFor();
});

test('a timer runs on through Pause, leaving and a restart, and rings on any screen', async () => {
  const { page, pass } = await kitchenWith([BEANS], { premium: false });
  await startCooking(page);
  await pressOn(page);
  await pressOn(page);
  await text(page, 'Wait 4:00').waitFor();
  await button(page, 'Next').tap();
  await button(page, 'Keep waiting').tap();
  await button(page, 'Pause').tap();
  await pass(1);
  await button(page, /Microwave, 3:00$/).waitFor();

  await button(page, 'Leave Cook Mode').tap();
  await page.goto('/shopping');
  await text(page, '3:00 left').waitFor();
  await pass(3);
  await page.getByRole('alert').getByText('Take it out of the microwave').waitFor();
  await page.waitForFunction(() => 'vibrated' in window);
  await button(page, 'Done').tap();
  await button(page, 'Resume').tap();
  await text(page, 'Step 3 of 4').waitFor();
});

test('a free user cooks one after another, sees the merged time, and is asked before losing anything', async () => {
  const { page } = await kitchenWith([STEW, BEANS], { premium: false });
  expect(await figure(page, 'Merged')).toBeLessThan(await figure(page, 'Separate'));
  const separate = await figure(page, 'Separate');
  await button(page, 'Cook them merged with Premium').tap();
  await button(page, 'Not now').tap();
  await startCooking(page);
  expect(Number((await doneBy(page)).slice(-2))).toBeGreaterThanOrEqual(separate);

  await button(page, 'All steps').tap();
  await button(page, `Drop ${FIVE_DISHES[STEW]}`).tap();
  await button(page, 'Drop dish').tap();
  await text(page, 'Step 1 of 4').waitFor();

  await button(page, 'Leave Cook Mode').tap();
  await button(page, 'Start cooking').tap();
  await button(page, 'Keep it').tap();
  await text(page, '4 steps to go').waitFor();
  await button(page, 'Start cooking').tap();
  await button(page, 'Discard and start').tap();
  await text(page, 'Step 1 of 8').waitFor();
});

test('rice that stood out past its hour is asked about, and not stored', async () => {
  const { page, pass } = await kitchenWith([RICE], { premium: false });
  await startCooking(page);
  await cookToFinish(page);
  await pass(61);
  await text(page, /^Was it in the fridge or freezer by 15:00\?/).waitFor();
  expect(await button(page, 'Finish').isDisabled()).toBe(true);
  await button(page, 'No').tap();
  await text(page, /Throw it away/).waitFor();
  await button(page, 'Finish').tap();
  await text(page, 'Cooked dishes appear here').waitFor();
});

test('My kitchen changes the minutes, and a recipe says what the kitchen lacks', async () => {
  const { page } = await kitchenWith([BEANS], { premium: false });
  expect(await figure(page, 'Cooking time')).toBe(12);
  await button(page, 'My kitchen').tap();
  await page.getByRole('radio', { name: '1200 W' }).tap();
  await button(page, 'Fewer heatproof bowls').tap();
  await button(page, 'Fewer heatproof bowls').tap();
  await button(page, 'Back').tap();
  await text(page, 'Needs 1 heatproof bowl (you have none).').waitFor();
  expect(await figure(page, 'Cooking time')).toBe(10);
});
