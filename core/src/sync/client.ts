import memoize from 'lodash/memoize';
import type * as z from 'zod/mini';
import { COLLECTION_NAMES, type Collection, type UserRecord } from '../records/collections';
import {
  MAX_BODY_BYTES,
  MAX_RECORDS_PER_CALL,
  ourError,
  pageSchema,
  recordSchema,
  resultsSchema,
  type Call,
  type Send,
} from './protocol';
import type { Replica } from './replica';

export type SyncOutcome = 'synced' | 'retry' | 'signed-out';

class Interrupted extends Error {
  constructor(readonly outcome: SyncOutcome) {
    super(outcome);
  }
}

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
/** A character is at most 3 bytes, and a slow connection must manage a batch within the timeout. */
const BATCH_CHARACTERS = MAX_BODY_BYTES / 8;

/** `chance`, from 0 to 1, spreads out the phones that one outage stopped together. */
export const retryDelay = (failures: number, chance: number): number =>
  Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (0.5 + chance / 2);

const answersOf = memoize((collection: Collection) => {
  const record = recordSchema(collection);
  return { page: pageSchema(record), results: resultsSchema(record) };
});

async function ask<T>(
  send: Send,
  call: Call,
  schema: z.ZodMiniType<T>
): Promise<{ answer: T } | { refusal: string }> {
  const { status, body } = await send(call).catch(() => ({ status: 0, body: undefined }));
  const answer = status === 200 && schema.safeParse(body).data;
  if (answer) return { answer };
  const error = ourError({ status, body });
  if (!error) throw new Interrupted('retry');
  if (status === 401) throw new Interrupted('signed-out');
  if (status < 400 || status >= 500 || status === 408 || status === 429) {
    throw new Interrupted('retry');
  }
  return { refusal: error.message };
}

function inBatches(records: UserRecord[]): UserRecord[][] {
  const batches: UserRecord[][] = [];
  let room = 0;
  for (const record of records) {
    const { length } = JSON.stringify(record);
    if (length > room || batches[batches.length - 1].length === MAX_RECORDS_PER_CALL) {
      batches.push([]);
      room = BATCH_CHARACTERS;
    }
    batches[batches.length - 1].push(record);
    room -= length;
  }
  return batches;
}

async function push(replica: Replica, send: Send, collection: Collection, records: UserRecord[]) {
  const call: Call = { method: 'PUT', path: `/${collection}`, body: { records } };
  const reply = await ask(send, call, answersOf(collection).results);
  if ('refusal' in reply) {
    if (records.length === 1) await replica.refuse(collection, records[0], reply.refusal);
    // Sending each alone finds the one at fault.
    else for (const record of records) await push(replica, send, collection, [record]);
    return;
  }
  const { results } = reply.answer;
  await replica.receive(
    collection,
    results.flatMap((result) => ('record' in result ? [result.record] : []))
  );
  for (const [index, sent] of records.entries()) {
    const result = results[index];
    if (result && 'refusal' in result) await replica.refuse(collection, sent, result.refusal);
  }
}

async function pushQueue(replica: Replica, send: Send, collection: Collection): Promise<void> {
  const records = replica.queue(collection).map(({ record }) => record);
  for (const batch of inBatches(records)) await push(replica, send, collection, batch);
}

async function pull(replica: Replica, send: Send, collection: Collection): Promise<void> {
  let restarted = false;
  for (let more = true; more;) {
    const cursor = replica.cursor(collection);
    const query = cursor ? `?updatedSince=${encodeURIComponent(cursor)}` : '';
    const call: Call = { method: 'GET', path: `/${collection}${query}` };
    const reply = await ask(send, call, answersOf(collection).page);
    if ('refusal' in reply) throw new Interrupted('retry');

    const page = reply.answer;
    if (page.restarted) {
      restarted = true;
      const everything = replica.entries(collection).map(({ record }) => record);
      void replica.enqueue(collection, everything);
    }
    if (!(await replica.receive(collection, page.records))) throw new Interrupted('retry');
    await replica.moveCursor(collection, page.cursor);
    more = page.more;
  }
  if (restarted) await pushQueue(replica, send, collection);
}

/** Sends the queue, then fetches what is new. With nothing to do, it makes one call. */
export async function syncOnce(replica: Replica, send: Send): Promise<SyncOutcome> {
  try {
    for (const collection of COLLECTION_NAMES) await pushQueue(replica, send, collection);
    let latest: string | undefined;
    for (const collection of COLLECTION_NAMES) {
      if (latest && replica.cursor(collection) === latest) continue;
      await pull(replica, send, collection);
      latest = replica.cursor(collection);
    }
    return 'synced';
  } catch (error) {
    if (error instanceof Interrupted) return error.outcome;
    throw error;
  }
}
