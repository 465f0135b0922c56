import { COLLECTION_NAMES } from '@meal-prep/core/records/collections';
import { TOKEN_LIFE_MS } from '@meal-prep/server/accounts/tokens';
import { authenticate, call, getItems, PASSWORD, putItems, signUp } from './support/calls';
import { ENGINES, serverOn } from './support/databases';

const CALLS_WITH_A_TOKEN = [
  ...COLLECTION_NAMES.flatMap((name) => [
    ['GET', `/${name}`],
    ['PUT', `/${name}`, { records: [] }],
  ]),
  ['POST', '/auth/signout'],
  ['DELETE', '/account'],
];

const rowsOf = (server, table) => server.db.selectFrom(table).selectAll().execute();

describe.each(ENGINES)('accounts on %s', (engine) => {
  test('an address matches in any case and spacing, and no secret is stored as it is', async () => {
    const server = await serverOn(engine);
    const token = await signUp(server, ' Ann@Example.com ');
    expect((await authenticate(server, 'signin', 'ANN@example.COM\n')).status).toBe(200);
    expect((await authenticate(server, 'signup')).status).toBe(409);

    const wrong = await authenticate(server, 'signin', 'ann@example.com', 'another one');
    expect(wrong.status).toBe(401);
    expect((await authenticate(server, 'signin', 'bo@example.com')).body).toEqual(wrong.body);

    const stored = JSON.stringify([await rowsOf(server, 'users'), await rowsOf(server, 'tokens')]);
    expect(stored).toContain('$argon2id$');
    expect(stored).not.toContain(token);
    expect(stored).not.toContain(PASSWORD);
  });

  test('every call refuses a missing, unknown, signed-out or expired token', async () => {
    let now = 1e12;
    const server = await serverOn(engine, { now: () => now });
    const expired = await signUp(server);
    const inUse = await signUp(server, 'bo@example.com');
    now += TOKEN_LIFE_MS - 1;
    await getItems(server, inUse);
    now += 1;
    const signedOut = (await authenticate(server, 'signin', 'bo@example.com')).body.token;
    await call(server, 'POST', '/auth/signout', { token: signedOut });

    for (const [method, path, body] of CALLS_WITH_A_TOKEN) {
      for (const token of [undefined, 'unknown', signedOut, expired]) {
        const { status } = await call(server, method, path, { token, body });
        expect([method, path, status]).toEqual([method, path, 401]);
      }
    }
    expect((await getItems(server, inUse)).records).toEqual([]);
  });

  test.each(COLLECTION_NAMES)("another user's token neither reads nor changes %s", async (name) => {
    const server = await serverOn(engine);
    const ann = (await authenticate(server, 'signup')).body;
    const bo = await signUp(server, 'bo@example.com');
    const field = { profile: 'notifyHour', 'personal-recipes': 'minutes', 'shopping-items': 'qty' };
    const key = field[name] ?? 'servings';
    const put = (token, value) => {
      const records = [{ id: 'profile', userId: ann.userId, [key]: value }];
      return call(server, 'PUT', `/${name}`, { token, body: { records } });
    };
    const values = async (token) =>
      (await call(server, 'GET', `/${name}`, { token })).body.records.map((it) => it[key]);

    await put(ann.token, 7);
    expect(await values(bo)).not.toContain(7);
    await put(bo, 5);
    expect([await values(ann.token), await values(bo)]).toEqual([[7], [5]]);
  });

  test("deleting an account removes all its rows and nobody else's", async () => {
    const server = await serverOn(engine);
    const { token, userId } = (await authenticate(server, 'signup')).body;
    const bo = await signUp(server, 'bo@example.com');
    for (const each of [token, bo]) await putItems(server, each, [{ id: 'milk', checked: true }]);

    expect((await call(server, 'DELETE', '/account', { token })).status).toBe(200);
    for (const table of ['users', 'tokens', 'records', 'record_revisions'])
      expect(JSON.stringify(await rowsOf(server, table))).not.toContain(userId);
    expect((await getItems(server, bo)).records).toHaveLength(1);
  });

  test.each([
    [{ email: 'ann', password: PASSWORD }, /email/],
    [{ email: 'a\0@example.com', password: PASSWORD }, /email/],
    [{ email: 'ann@example.com', password: 'short' }, /at least 8/],
    [{ email: 'ann@example.com', password: 'x'.repeat(201) }, /at most 200/],
    ['{', /JSON/],
  ])('sign-up refuses %j and says why', async (body, cause) => {
    const answer = await call(await serverOn(engine), 'POST', '/auth/signup', { body });
    expect(answer).toMatchObject({ status: 400, body: { message: expect.stringMatching(cause) } });
  });
});

describe('rate limits', () => {
  const rateLimits = { publicCalls: 2, signIn: 2 };
  const from = (client) => ({ 'x-forwarded-for': `192.0.2.${client}` });

  test.each([
    [undefined, [200, 200, 429, 429]],
    ['127.0.0.1', [200, 200, 429, 200]],
  ])('with the proxy setting %s, public calls get %j', async (trustProxy, expected) => {
    const server = await serverOn('SQLite', { rateLimits, trustProxy });
    const statuses = [];
    for (const client of [1, 1, 1, 2])
      statuses.push((await call(server, 'GET', '/catalog', { headers: from(client) })).status);
    expect(statuses).toEqual(expected);
  });

  test('wrong passwords for one account are limited across addresses; right ones are not', async () => {
    const server = await serverOn('SQLite', { rateLimits, trustProxy: '127.0.0.1' });
    await signUp(server);
    const statuses = [];
    for (const [client, password] of [PASSWORD, PASSWORD, PASSWORD, 'a', 'b', 'c'].entries()) {
      const options = { body: { email: 'ann@example.com', password }, headers: from(client) };
      statuses.push((await call(server, 'POST', '/auth/signin', options)).status);
    }
    expect(statuses).toEqual([200, 200, 200, 401, 401, 429]);
  });
});
