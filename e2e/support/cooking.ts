import type { Locator, Page } from 'playwright-core';
import { button, openTab, text } from './browser';

/** Five dishes of the small catalog that between them use the hob, the oven and the microwave. */
export const FIVE_DISHES = {
  'teriyaki-chicken-and-broccoli': 'Teriyaki chicken and broccoli',
  'paprika-chicken-and-potato-tray-bake': 'Paprika chicken and potato tray bake',
  'chickpea-and-sweet-potato-stew': 'Chickpea and sweet potato stew',
  'japanese-mushroom-rice': 'Japanese mushroom rice',
  'green-beans-in-sesame-dressing': 'Green beans in sesame dressing',
};

/** Adds each recipe from its own page, and ends on To Cook. */
export async function queueRecipes(page: Page, ids: string[]): Promise<void> {
  for (const id of ids) {
    await page.goto(`/recipe/${id}`);
    await button(page, 'Add to To Cook').tap();
    await text(page, 'Added to To Cook').waitFor();
  }
  await page.goto('/');
  await openTab(page, 'To Cook');
}

export const stepHeading = (page: Page): Locator =>
  page.getByRole('heading', { name: /^(Step \d+ of \d+|No steps left)$/ });

/** Presses Next or Finish, says "It is ready" if a timer is in the way, and waits for the next page. */
export async function pressOn(page: Page): Promise<void> {
  const before = await stepHeading(page).innerText();
  await button(page, /^(Next|Finish)$/).tap();
  const movedOn = stepHeading(page)
    .filter({ hasNotText: before })
    .or(page.getByRole('heading', { name: 'Cool, pack and store' }));
  await movedOn.or(button(page, 'It is ready')).first().waitFor();
  if (await button(page, 'It is ready').isVisible()) await button(page, 'It is ready').tap();
  await movedOn.first().waitFor();
}

/** From any step of Cook Mode to the Finish screen, with no waiting. */
export async function cookToFinish(page: Page): Promise<void> {
  await stepHeading(page).waitFor();
  while (!page.url().endsWith('/finish')) {
    const last = await button(page, 'Finish').isVisible();
    await pressOn(page);
    if (last) await page.waitForURL('**/finish');
  }
}

/** From any step of Cook Mode to Storage, with each dish kept where it is by default. */
export async function cookToTheEnd(page: Page): Promise<void> {
  await cookToFinish(page);
  await page.getByRole('heading', { name: 'Cool, pack and store' }).waitFor();
  await button(page, 'Finish').tap();
  await page.waitForURL('**/storage');
}
