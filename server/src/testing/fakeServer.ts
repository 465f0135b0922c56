import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { buildApp, type AppOptions } from '../app';
import type { CompiledCatalog } from '../catalog/types';
import type { Api } from '../context';
import { openDatabase, type DatabaseLocation } from '../database/open';
import type { Database } from '../database/schema';
import { signedOut } from '../http/authentication';
import { errorBody } from '../http/errors';
import { readSoundCatalog } from '../publishing/folder';
import { publishCatalog, type CatalogChange } from '../publishing/publish';

/** A catalog folder, or one that has been read. */
type CatalogSource = string | CompiledCatalog;

export interface FakeMode {
  delayMs?: number;
  /** The status of every answer, or `offline` to drop each connection. */
  failure?: number | 'offline';
  /** Every call that carries a token gets a 401. */
  unauthorised?: boolean;
}

export interface FakeOptions extends Partial<Omit<AppOptions, 'db' | 'pictureFolder'>> {
  catalog?: CatalogSource;
  database?: DatabaseLocation;
}

export interface FakeServer {
  url: string;
  api: Api;
  db: Database;
  /** Replaces the mode. With no argument, the server behaves again. */
  setMode(mode?: FakeMode): void;
  publish(catalog: CatalogSource): Promise<CatalogChange[]>;
  close(): Promise<void>;
}

/** The real handlers on an in-memory database and a loopback port, with no rate limits. */
export async function startFakeServer(options: FakeOptions = {}): Promise<FakeServer> {
  const { catalog, database = { file: ':memory:' }, ...appOptions } = options;
  const db = await openDatabase(database);
  const publish: FakeServer['publish'] = async (source) =>
    publishCatalog(db, typeof source === 'string' ? await readSoundCatalog(source) : source);
  if (catalog) await publish(catalog);

  const pictureFolder = mkdtempSync(join(tmpdir(), 'meal-prep-pictures-'));
  const rateLimits = { publicCalls: 0, signIn: 0 };
  const api = await buildApp({ db, pictureFolder, rateLimits, ...appOptions });
  const closing = new AbortController();
  let mode: FakeMode = {};
  api.addHook('preParsing', async (request, reply) => {
    const { delayMs, failure, unauthorised } = mode;
    if (delayMs) await sleep(delayMs, undefined, closing).catch(() => {});
    if (failure === 'offline' || closing.signal.aborted) {
      reply.hijack();
      request.raw.destroy();
    } else if (failure) {
      await reply.code(failure).send(errorBody(failure, 'The fake server was told to fail.'));
    } else if (unauthorised && request.headers.authorization) {
      throw signedOut();
    }
  });

  return {
    url: await api.listen({ host: '127.0.0.1', port: 0 }),
    api,
    db,
    publish,
    setMode: (next = {}) => void (mode = next),
    async close() {
      closing.abort();
      api.server.closeAllConnections();
      await api.close();
      await db.destroy();
      rmSync(pictureFolder, { recursive: true, force: true });
    },
  };
}
