import { existsSync } from 'node:fs';
import { isIPv6, type AddressInfo } from 'node:net';
import { join, resolve } from 'node:path';
import { buildApp } from '../app';
import type { Api } from '../context';
import { OperatorError, reasonOf } from '../errors';
import { loadBundledCatalog, type BundledCatalog } from '../publishing/bundled';
import { withDatabase, type Settings } from '../settings';

/** How long calls under way may take to finish once the server is told to stop. */
const GRACE_MS = 5000;

async function listen(api: Api, { host, port }: Settings): Promise<string> {
  try {
    await api.listen({ host, port });
  } catch (error) {
    throw new OperatorError(
      (error as NodeJS.ErrnoException).code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what is using it, or set PORT to another.`
        : `Cannot listen on ${host}, port ${port} (${reasonOf(error)}). Check HOST and PORT.`
    );
  }
  const name = ['0.0.0.0', '::'].includes(host) ? 'localhost' : host;
  return `http://${isIPv6(name) ? `[${name}]` : name}:${(api.server.address() as AddressInfo).port}`;
}

// The listeners stay, because npm passes on a Ctrl-C that the terminal has already sent.
const stopSignal = (): Promise<unknown> =>
  new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));

export function serve(settings: Settings, bundled: BundledCatalog, web: string): Promise<void> {
  return withDatabase(settings, async (db) => {
    await loadBundledCatalog(db, bundled);
    const hasWebApp = existsSync(join(web, 'index.html'));
    const api = await buildApp({
      ...settings,
      db,
      pictureFolder: join(settings.dataDir, 'pictures'),
      webFolder: hasWebApp ? resolve(web) : undefined,
    });
    try {
      const address = await listen(api, settings);
      const stopped = stopSignal();
      console.log(
        `Meal Prep Recipe${hasWebApp ? '' : "'s API, with no web app,"} is at ${address}`
      );
      await stopped;
    } finally {
      setTimeout(() => api.server.closeAllConnections(), GRACE_MS).unref();
      await api.close();
    }
  });
}
