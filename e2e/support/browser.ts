import {
  chromium,
  type Browser,
  type BrowserContextOptions,
  type Locator,
  type Page,
} from 'playwright-core';
import { findBrowser } from '../../scripts/find-browser';

export const launchBrowser = (): Promise<Browser> =>
  chromium.launch({ executablePath: findBrowser(), args: ['--disable-gpu', '--disable-quic'] });

/** A new install on a phone-sized touch screen, with nothing opened yet. */
export async function newPhone(
  browser: Browser,
  url: string,
  options: BrowserContextOptions = {}
): Promise<Page> {
  const context = await browser.newContext({
    baseURL: url,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    ...options,
  });
  context.setDefaultTimeout(30_000);
  return context.newPage();
}

/** Screens further back in the stack stay in the page, hidden. */
export const text = (page: Page, words: string | RegExp): Locator =>
  page.getByText(words, { exact: true }).filter({ visible: true });

export const button = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole('button', { name, exact: true });

export const openTab = (page: Page, name: string): Promise<void> =>
  page.getByRole('tab', { name, exact: true }).tap();

export async function enterAsGuest(page: Page): Promise<void> {
  await page.goto('/');
  await button(page, 'Continue as guest').tap();
  await page.getByRole('tab', { name: 'Discover' }).waitFor();
}

export async function subscribe(page: Page): Promise<void> {
  await openTab(page, 'Account');
  await button(page, 'Subscribe').tap();
  await text(page, 'Premium is on').waitFor();
}

/** Resolves once the app would open with no network. */
export async function shellIsCached(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

interface Point {
  x: number;
  y: number;
}

/** A real touch drag, which Playwright's own API lacks. */
export async function swipe(page: Page, from: Point, to: Point): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  for (let step = 1; step <= 12; step++) {
    const point = {
      x: from.x + ((to.x - from.x) * step) / 12,
      y: from.y + ((to.y - from.y) * step) / 12,
    };
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await devTools.detach();
}
