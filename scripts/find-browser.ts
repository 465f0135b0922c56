import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];

/** Chrome or Chromium: from CHROME_PATH, from PATH, or where its installers put it. */
export function findBrowser(): string | undefined {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  return (
    process.env.CHROME_PATH ||
    [
      ...NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name))),
      '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
      'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
      chromium.executablePath(),
    ].find((file) => existsSync(file))
  );
}
