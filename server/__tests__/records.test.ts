import { MAX_BODY_BYTES, MAX_RECORDS_PER_CALL } from '@meal-prep/core/sync/protocol';
import { MAX_BYTES_PER_USER, MAX_RECORDS_PER_USER } from '@meal-prep/server/records/write';
import times from 'lodash/times';
import { call, getItems, putItems, signUp } from './support/calls';
import { ENGINES, newDatabase, serverOn } from './support/databases';

describe.each(ENGINES)('records on %s', (engine) => {
  let server, token;
  beforeEach(async () => {
    server = await serverOn(engine);
    token = await signUp(server);
  });

  test('changes come in pages, with one made between pages, and then nothing does', async () => {
    for (const batch of [0, 1])
      await putItems(
        server,
        token,
        times(300, (n) => ({ id: `${batch}-${n}`, checked: false }))
      );
    const first = await getItems(server, token);
    await putItems(server, token, [{ id: '0-0', checked: true }]);
    const second = await getItems(server, token, first.cursor);
    expect([first.more, first.records.length]).toEqual([true, 500]);
    expect([second.more, second.records.length]).toEqual([false, 101]);
    expect(second.records.at(-1)).toMatchObject({ id: '0-0', checked: true });
    expect(await getItems(server, token, second.cursor)).toEqual({ ...second, records: [] });
  });

  test('a profile reports no premium, whatever is put', async () => {
    const stamp = [1, 'phone'];
    const stamps = { premium: stamp, notifyHour: stamp };
    const records = [{ id: 'profile', premium: true, notifyHour: 7, stamps }];
    await call(server, 'PUT', '/profile', { token, body: { records } });
    expect((await call(server, 'GET', '/profile', { token })).body.records).toMatchObject([
      { premium: false, premiumUntil: null, notifyHour: 7 },
    ]);
  });

  test('a bad record is refused alone, and text is kept exactly', async () => {
    const name = `'); <b>"\0\ud83d 🥕`;
    const { body } = await putItems(server, token, [
      { id: 'bad', qty: 0 },
      { id: "o'k", name },
    ]);
    expect(body.results[0]).toEqual({ id: 'bad', refusal: expect.stringMatching(/^qty/) });
    expect((await getItems(server, token)).records).toMatchObject([{ id: "o'k", name }]);
  });

  test('malformed input and input past a limit get a 4xx that names the cause', async () => {
    const cases = [
      ['{"records":', 400, /JSON/],
      [{}, 400, /records/],
      [{ records: times(MAX_RECORDS_PER_CALL + 1, () => ({})) }, 400, /500/],
      [{ records: [null] }, 422, /record/],
      [{ records: [{ id: 'a\0' }] }, 422, /^id/],
      [{ records: [{ id: 'a', later: 1, stamps: { later: [1, 'x'] } }] }, 422, /^later/],
      [{ records: [{ id: 'a', checked: true, stamps: { checked: [-1, 'x'] } }] }, 422, /^stamps/],
      [`{"records":[{"id":"a","name":${'['.repeat(1e5)}${']'.repeat(1e5)}}]}`, 422, /^name/],
    ];
    for (const [body, status, cause] of cases) {
      expect(await call(server, 'PUT', '/shopping-items', { token, body })).toMatchObject({
        status,
        body: { message: expect.stringMatching(cause) },
      });
    }
    const tooLarge = await server.api.inject({
      method: 'PUT',
      url: '/shopping-items',
      headers: { authorization: `Bearer ${token}` },
      payload: { records: ['x'.repeat(MAX_BODY_BYTES)] },
    });
    expect(tooLarge.json()).toMatchObject({
      statusCode: 413,
      message: expect.stringContaining('1048576'),
    });
  });

  test.each([
    ['record_count', MAX_RECORDS_PER_USER],
    ['record_bytes', MAX_BYTES_PER_USER],
  ])('an account at its %s takes no new record', async (column, limit) => {
    await server.db
      .updateTable('users')
      .set({ [column]: limit })
      .execute();
    const { status, body } = await putItems(server, token, [{ id: 'milk', checked: true }]);
    expect([status, body.message]).toEqual([422, expect.stringContaining(String(limit))]);
  });
});

describe.each(ENGINES)('%s', (engine) => {
  test('a reader misses none of many writes made at once, through two servers on PostgreSQL', async () => {
    const { location: database } = await newDatabase(engine);
    const count = engine === 'PostgreSQL' ? 2 : 1;
    const servers = await Promise.all(times(count, () => serverOn(engine, { database })));
    const token = await signUp(servers[0]);
    let writing = true;
    const writes = Promise.all(
      times(80, (n) => putItems(servers[n % count], token, [{ id: `item-${n}`, checked: true }]))
    ).finally(() => (writing = false));

    const seen = new Set();
    for (let turn = 0, cursor = '', last = false; !last; turn++) {
      last = !writing;
      const page = await getItems(servers[turn % count], token, cursor);
      expect(page.restarted).toBe(false);
      page.records.forEach(({ id }) => seen.add(id));
      cursor = page.cursor;
    }
    await writes;
    expect(seen.size).toBe(80);
  });
});
