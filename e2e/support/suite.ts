import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import { launchBrowser, newPhone } from './browser';
import { startServer, type RunningServer } from './server';

/** One server and browser for a test file. A test fails if any of its pages throws. */
export function setUpSuite(serverOptions?: Parameters<typeof startServer>[0]) {
  let browser: Browser;
  let server: RunningServer;
  let errors: string[] = [];

  beforeAll(async () => {
    [browser, server] = await Promise.all([launchBrowser(), startServer(serverOptions)]);
  });
  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    const thrown = errors;
    errors = [];
    expect(thrown).toEqual([]);
  });
  afterAll(() => Promise.all([browser?.close(), server?.stop()]));

  return {
    get server() {
      return server;
    },
    async newPhone(options?: BrowserContextOptions): Promise<Page> {
      const page = await newPhone(browser, server.url, options);
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      return page;
    },
  };
}
