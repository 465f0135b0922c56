import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';
import { sqliteFile } from '@meal-prep/server/database/open';
import { startFakeServer, type FakeOptions } from '@meal-prep/server/testing/fakeServer';

const POSTGRES = process.env.TEST_DATABASE_URL;

export const ENGINES = POSTGRES ? ['SQLite', 'PostgreSQL'] : ['SQLite'];
export const SMALL_CATALOG = join(__dirname, '../fixtures/catalog');

const cleanUps = [];
export const afterTest = (cleanUp) => void cleanUps.push(cleanUp);
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'meal-prep-'));
  afterTest(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

async function administer(statement) {
  const client = new Client(POSTGRES);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database, as a location for the fake server and as settings for the command. */
export async function newDatabase(engine) {
  const DATA_DIR = scratchFolder();
  if (engine === 'SQLite')
    return { location: { file: sqliteFile(DATA_DIR) }, env: { DATA_DIR, DATABASE_URL: '' } };
  const name = `meal_prep_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  afterTest(() => administer(`drop database ${name} with (force)`));
  const url = Object.assign(new URL(POSTGRES), { pathname: name }).href;
  return { location: { url }, env: { DATA_DIR, DATABASE_URL: url } };
}

export async function serverOn(engine, options: FakeOptions = {}) {
  const database = options.database ?? (await newDatabase(engine)).location;
  const server = await startFakeServer({ ...options, database });
  afterTest(() => server.close());
  return server;
}
