import type { Page } from 'playwright-core';
import { button, enterAsGuest, openTab, shellIsCached, text } from './support/browser';
import { queueRecipes } from './support/cooking';
import { setUpSuite } from './support/suite';

const suite = setUpSuite();

const line = (page: Page, name: string, checked?: boolean) =>
  page.getByRole('checkbox', { name: new RegExp(`^${name}`), checked });

async function submit(page: Page, action: string) {
  await page.getByLabel('Email', { exact: true }).fill('Ann@example.com ');
  await page.getByLabel('Password', { exact: true }).fill('correct horse');
  await button(page, action).tap();
  await openTab(page, 'Account');
  await text(page, 'Everything is synced').waitFor();
}

/** Its soy sauce and mirin share an aisle with sake, which keeps that aisle from folding away. */
async function guestWithAList(): Promise<Page> {
  const page = await suite.newPhone();
  await enterAsGuest(page);
  await queueRecipes(page, ['ginger-pork']);
  await openTab(page, 'Shopping');
  return page;
}

test('a guest signs up, two browsers change the list offline, and both agree on reconnecting', async () => {
  const first = await guestWithAList();
  await openTab(first, 'Account');
  await button(first, 'Create account').tap();
  await submit(first, 'Create account');
  const second = await suite.newPhone();
  await second.goto('/');
  await submit(second, 'Sign in');

  for (const [page, name] of [
    [first, 'Mirin'],
    [second, 'Soy sauce'],
  ] as const) {
    await openTab(page, 'Shopping');
    await line(page, name).waitFor();
    await shellIsCached(page);
    await page.context().setOffline(true);
    await line(page, name).tap();
    await openTab(page, 'Account');
    await text(page, '1 change waiting').waitFor();
  }
  await second.reload();
  await text(second, '1 change waiting').waitFor();

  for (const page of [first, second]) await page.context().setOffline(false);
  for (const page of [first, second]) {
    await text(page, 'Everything is synced').waitFor();
    await openTab(page, 'Shopping');
  }
  for (const page of [first, second]) {
    await line(page, 'Mirin', true).waitFor();
    await line(page, 'Soy sauce', true).waitFor();
    expect(await page.getByRole('checkbox', { checked: true }).count()).toBe(2);
  }
});

test("two tabs of one browser show each other's changes", async () => {
  const first = await guestWithAList();
  const second = await first.context().newPage();
  await second.goto('/shopping');
  await line(second, 'Soy sauce').tap();
  await line(first, 'Soy sauce', true).tap();
  await line(second, 'Soy sauce', false).waitFor();
  await second.reload();
  await line(second, 'Soy sauce').waitFor();
  expect(await line(second, 'Soy sauce').isChecked()).toBe(false);
});
