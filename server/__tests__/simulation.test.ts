import fc from 'fast-check';
import { createUser } from '@meal-prep/server/accounts/users';
import { ENGINES, serverOn } from './support/databases';
import { Phone, sendTo } from './support/phone';

const phone = fc.nat(2);
const item = (set) =>
  fc.tuple(fc.constantFrom('milk', 'bread', 'eggs'), set, fc.constant('shopping-items'));
const edit = fc.oneof(
  item(fc.record({ checked: fc.boolean() })),
  item(fc.record({ deleted: fc.boolean() })),
  item(fc.record({ name: fc.string(), qty: fc.integer({ min: 1, max: 99 }) })),
  fc.tuple(
    fc.constant('stew'),
    fc.record({ servings: fc.integer({ min: 1, max: 8 }) }),
    fc.constant('cook-list')
  )
);
const fate = fc.constantFrom('sound', 'sound', 'sound', 'sound', 'lost', 'answer lost', 'repeated');
const event = fc.oneof(
  { weight: 5, arbitrary: fc.record({ phone, edit }) },
  { weight: 3, arbitrary: fc.record({ phone, sync: fc.constant(true) }) },
  { weight: 14, arbitrary: fc.record({ deliver: fc.nat(), fate }) },
  { weight: 1, arbitrary: fc.record({ phone, clock: fc.integer({ min: 0, max: 2_000_000 }) }) },
  { weight: 1, arbitrary: fc.record({ phone, restart: fc.constant(true) }) }
);

const outranks = ([time, install], [heldTime, heldInstall]) =>
  time > heldTime || (time === heldTime && install > heldInstall);

/** Requests and answers wait in `inFlight` until an event delivers them, in any order. */
async function simulate(send, events) {
  const phones = ['a', 'b', 'c'].map((name) => new Phone(name, send));
  const inFlight = [];
  const syncs = [];
  const winners = new Map();
  const unreliable = (call) =>
    new Promise((resolve, reject) =>
      inFlight.push(async (fate) => {
        if (fate === 'lost') return reject(new Error(fate));
        const answer = await send(call);
        if (fate === 'repeated') inFlight.push(() => send(call));
        if (fate === 'answer lost') reject(new Error(fate));
        else inFlight.push(async () => resolve(answer));
      })
    );
  async function deliver(index, fate) {
    await inFlight.splice(index % inFlight.length, 1)[0]?.(fate);
    await new Promise(setImmediate);
  }

  for (const event of events) {
    const phone = phones[event.phone];
    if (event.fate) await deliver(event.deliver, event.fate);
    else if (event.sync) {
      syncs.push(phone.sync(unreliable));
      await new Promise(setImmediate);
    } else if (event.restart) phone.restart();
    else if (!event.edit) phone.clock = event.clock;
    else {
      const [id, set, collection] = event.edit;
      const seen = phone.entry(id, collection)?.record.stamps ?? {};
      await phone.edit(id, set, collection);
      for (const [field, value] of Object.entries(set)) {
        const stamp = phone.entry(id, collection).record.stamps[field];
        // An edit beats all that its phone had seen, whatever the clock says.
        expect(stamp[0]).toBeGreaterThan(seen[field]?.[0] ?? -1);
        const key = `${collection}/${id}.${field}`;
        if (!winners.has(key) || outranks(stamp, winners.get(key).stamp))
          winners.set(key, { stamp, value });
      }
    }
  }
  while (inFlight.length > 0) await deliver(0, 'sound');
  await Promise.all(syncs);

  const everyone = [...phones, new Phone('new', send)];
  for (const each of [...phones, ...everyone]) expect(await each.sync()).toBe('synced');
  for (const each of everyone) {
    expect(each.replica.waiting).toBe(0);
    expect(each.records()).toEqual(phones[0].records());
    for (const [key, { value }] of winners) expect(each.records()).toHaveProperty(key, value);
  }
}

test.each(ENGINES)(
  'on %s, phones with wrong clocks and lost, late and repeated messages agree and lose no edit',
  async (engine) => {
    const server = await serverOn(engine);
    let users = 0;
    await fc.assert(
      fc.asyncProperty(fc.array(event, { minLength: 60, maxLength: 150 }), async (events) => {
        const { token } = await createUser(server.db, `${users++}@example.com`, '', Date.now());
        await simulate(sendTo(server, token), events);
      }),
      { seed: 8, numRuns: Number(process.env.SIMULATION_RUNS ?? 40), endOnFailure: true }
    );
  }
);
