import { join } from 'node:path';
import { sql } from 'kysely';
import { signUp } from './support/calls';
import { scratchFolder, serverOn } from './support/databases';
import { Phone, sendTo } from './support/phone';

let server, token, ann, bo;
beforeEach(async () => {
  server = await serverOn('SQLite');
  token = await signUp(server);
  [ann, bo] = ['ann', 'bo'].map((name) => new Phone(name, sendTo(server, token)));
});

const offline = () => Promise.reject(new Error('offline'));
const answering =
  (status, body = { statusCode: status, message: 'No.' }) =>
  async () => ({ status, body });
const syncAll = async () => {
  for (const phone of [ann, bo, ann]) expect(await phone.sync()).toBe('synced');
};

test('three quick checks survive a stale answer', async () => {
  const ids = ['milk', 'bread', 'eggs'];
  for (const id of ids) await ann.edit(id, { checked: false });
  await ann.sync(async (call) => {
    const stale = await ann.send(call);
    if (call.method === 'PUT') for (const id of ids) await ann.edit(id, { checked: true });
    return stale;
  });
  expect(ids.map((id) => ann.entry(id))).toMatchObject(
    ids.map(() => ({ queued: true, record: { checked: true } }))
  );
});

test('a check made offline lasts through a restart and a reconnection', async () => {
  await ann.edit('milk', { checked: true });
  expect(await ann.sync(offline)).toBe('retry');
  ann.restart();
  expect(ann.entry('milk')).toMatchObject({ queued: true, record: { checked: true } });
  await syncAll();
  for (const phone of [ann, bo])
    expect(phone.entry('milk')).toMatchObject({ queued: false, record: { checked: true } });
});

test('a deletion made offline reaches both, from a phone whose clock is behind too', async () => {
  await ann.edit('milk', { name: 'Milk', deleted: false });
  await syncAll();
  bo.clock = 0;
  await bo.edit('milk', { deleted: true });
  await syncAll();
  expect([ann, bo].map((phone) => phone.entry('milk').record.deleted)).toEqual([true, true]);
});

test('one phone checks milk and another bread', async () => {
  await ann.edit('milk', { checked: true });
  await bo.edit('bread', { checked: true });
  await syncAll();
  expect(Object.values(ann.records()).map(({ checked }) => checked)).toEqual([true, true]);
  expect(bo.records()).toEqual(ann.records());
});

test.each([
  ['a 503', answering(503), 'retry'],
  ['a 408', answering(408), 'retry'],
  ['a 429', answering(429), 'retry'],
  ["a captive portal's 200", answering(200, '<html>'), 'retry'],
  ["a captive portal's 401", answering(401, '<html>'), 'retry'],
  ["a captive portal's 403", answering(403, '<html>'), 'retry'],
  ['a 401', answering(401), 'signed-out'],
])('%s leaves the write in the queue', async (_name, send, outcome) => {
  await ann.edit('milk', { checked: true });
  expect(await ann.sync(send)).toBe(outcome);
  expect(ann.replica.waiting).toBe(1);
});

test.each([
  ['in a result', (send) => send],
  [
    'by a 4xx',
    (send) => (call) =>
      call.body?.records.some(({ qty }) => qty === 0) ? answering(400)() : send(call),
  ],
])('a write refused %s is flagged alone and keeps its value', async (_name, through) => {
  await ann.edit('milk', { qty: 0 });
  await ann.edit('bread', { qty: 1 });
  expect(await ann.sync(through(ann.send))).toBe('synced');
  expect(ann.entry('milk')).toMatchObject({
    queued: false,
    refusal: expect.any(String),
    record: { qty: 0 },
  });
  await bo.sync();
  expect(Object.keys(bo.records())).toEqual(['shopping-items/bread']);

  await ann.edit('milk', { qty: 2 });
  await syncAll();
  expect([ann.entry('milk').refusal, bo.entry('milk').record.qty]).toEqual([undefined, 2]);
});

test('a long queue goes in several calls, and the next sync is one call', async () => {
  for (let n = 0; n < 1200; n++) await ann.edit(`item-${n}`, { name: 'ü'.repeat(900) });
  await syncAll();
  expect(bo.records()).toEqual(ann.records());
  const send = jest.fn(bo.send);
  await bo.sync(send);
  expect(send).toHaveBeenCalledTimes(1);
});

test('after a restore, phones put back what the backup lacked', async () => {
  const file = join(scratchFolder(), 'backup');
  await sql`vacuum into ${file}`.execute(server.db);
  await ann.edit('milk', { checked: true });
  await ann.sync();

  ann.send = bo.send = sendTo(await serverOn('SQLite', { database: { file } }), token);
  await bo.edit('bread', { checked: true });
  for (const phone of [bo, ann, bo]) await phone.sync();
  expect(Object.keys(bo.records())).toHaveLength(2);
  expect(ann.records()).toEqual(bo.records());
});

test("two tabs on one disk keep each other's edits to one record", async () => {
  bo.disk = ann.disk;
  bo.restart();
  await ann.edit('milk', { checked: true });
  await bo.edit('milk', { qty: 2 });
  ann.replica.reread('records/shopping-items/milk');
  bo.restart();
  expect(bo.entry('milk')).toMatchObject({ queued: true, record: { checked: true, qty: 2 } });
});
