import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { COMMAND } from '../../e2e/support/server';
import { authenticate, call, getItems, putItems, signUp } from './support/calls';
import {
  afterTest,
  ENGINES,
  newDatabase,
  scratchFolder,
  serverOn,
  SMALL_CATALOG,
} from './support/databases';

const withSettings = (env) => ({ env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...env } });

const run = (env, ...args) =>
  spawnSync(process.execPath, [...COMMAND, ...args], { ...withSettings(env), encoding: 'utf8' });

async function serve(env, catalog = SMALL_CATALOG) {
  const child = spawn(process.execPath, [...COMMAND, '--catalog', catalog], withSettings(env));
  const exited = once(child, 'exit');
  const stop = (signal) => (child.kill(signal), exited);
  afterTest(() => stop('SIGKILL'));
  const [line] = await Promise.race([once(child.stdout, 'data'), exited]);
  return { url: /http:\S+/.exec(String(line))[0], stop };
}

function catalogWithout(recipeId) {
  const folder = scratchFolder();
  cpSync(SMALL_CATALOG, folder, { recursive: true });
  rmSync(join(folder, 'recipes', `${recipeId}.cook`));
  return folder;
}

const recipeIds = async (server) =>
  (await call(server, 'GET', '/catalog')).body.recipes.map(({ id }) => id);

describe.each(ENGINES)('the command on %s', (engine) => {
  test('an acknowledged write survives kill -9 and a restore, and SIGTERM ends it cleanly', async () => {
    const { env } = await newDatabase(engine);
    let server = await serve(env);
    const token = await signUp(server);
    await putItems(server, token, [{ id: 'milk', checked: true }]);
    await server.stop('SIGKILL');
    server = await serve(env);
    const file = join(scratchFolder(), 'backup');
    expect(run(env, 'backup', file)).toMatchObject({ status: 0, stderr: '' });
    expect(await server.stop('SIGTERM')).toEqual([0, null]);

    const { location: database } = await newDatabase(engine);
    if (database.file) copyFileSync(file, database.file);
    else expect(spawnSync('pg_restore', ['--no-owner', '-d', database.url, file]).status).toBe(0);
    const restored = await serverOn(engine, { database });
    expect((await getItems(restored, token)).records).toMatchObject([
      { id: 'milk', checked: true },
    ]);
  });

  test("an upgrade loads its catalog, but never over an editor's", async () => {
    const { env } = await newDatabase(engine);
    await (await serve(env, catalogWithout('miso-salmon-kit'))).stop('SIGTERM');
    const upgraded = await serve(env);
    const edited = catalogWithout('chickpea-and-sweet-potato-stew');
    expect(run(env, 'publish', edited, '--dry-run').stdout).toContain('remove recipes/chickpea');
    expect(await recipeIds(upgraded)).toHaveLength(8);

    expect(run(env, 'publish', edited).status).toBe(0);
    const published = await recipeIds(upgraded);
    expect(published).toHaveLength(7);
    await upgraded.stop('SIGTERM');
    expect(await recipeIds(await serve(env, catalogWithout('miso-salmon-kit')))).toEqual(published);
  });

  test('reset-password ends the old password and its tokens', async () => {
    const { env, location: database } = await newDatabase(engine);
    const server = await serverOn(engine, { database });
    const token = await signUp(server);
    const password = run(env, 'reset-password', 'Ann@example.com').stdout.trim().split('\n').at(-1);
    expect((await getItems(server, token)).statusCode).toBe(401);
    expect((await authenticate(server, 'signin')).status).toBe(401);
    expect((await authenticate(server, 'signin', 'ann@example.com', password)).status).toBe(200);
  });

  test('a database from a newer version is refused', async () => {
    const { env, location: database } = await newDatabase(engine);
    const { db } = await serverOn(engine, { database });
    await sql`insert into kysely_migration values ('9999-later', '2099-01-01T00:00:00Z')`.execute(
      db
    );
    expect(run(env)).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^.*newer version.*\n$/),
    });
  });
});

test('a port in use, a bad setting or a data folder that cannot be made gets one line', async () => {
  const { env } = await newDatabase('SQLite');
  const { port } = new URL((await serverOn('SQLite')).url);
  for (const [setting, line] of [
    [{ PORT: port }, /^Port \d+ is in use.*\n$/],
    [{ PORT: 'http' }, /^PORT must be a whole number.*\n$/],
    [{ DATA_DIR: join(__filename, 'data') }, /^Cannot write to the data folder.*\n$/],
  ]) {
    const result = run({ ...env, ...setting }, '--catalog', SMALL_CATALOG);
    expect(result).toMatchObject({ status: 1, stderr: expect.stringMatching(line) });
  }
});

test("the web build answers the app's routes, compressed, with hashed files kept for good", async () => {
  const webFolder = scratchFolder();
  const script = `js/entry-${'a'.repeat(32)}.js`;
  mkdirSync(join(webFolder, 'js'));
  writeFileSync(join(webFolder, 'index.html'), '<title>App</title>');
  writeFileSync(join(webFolder, script), 'start()');
  writeFileSync(join(webFolder, `${script}.gz`), gzipSync('start()'));
  const { api } = await serverOn('SQLite', { webFolder });
  const get = (url, headers?) => api.inject({ url, headers });

  for (const page of [
    await get('/'),
    await get('/recipe/stew'),
    await get('/account', { accept: 'text/html' }),
  ]) {
    expect([page.body, page.headers['cache-control']]).toEqual(['<title>App</title>', 'no-cache']);
    expect(page.headers['content-security-policy']).toContain("script-src 'self'");
  }
  expect((await get(`/${script}`, { 'accept-encoding': 'gzip, br' })).headers).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': expect.stringContaining('immutable'),
  });
  expect((await get('/js/missing.js')).statusCode).toBe(404);
  expect((await get('/openapi.json')).json().paths['/cook-list'].put.security).toEqual([
    { token: [] },
  ]);
});
