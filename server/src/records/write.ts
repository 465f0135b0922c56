import type { Change, Collection, UserRecord } from '@meal-prep/core/records/collections';
import { applyChange } from '@meal-prep/core/records/edit';
import { blankRecord, mergeRecord } from '@meal-prep/core/sync/merge';
import type { WriteResult } from '@meal-prep/core/sync/protocol';
import { newMark } from '../database/mark';
import type { Database, Tables } from '../database/schema';
import type { Refused, Write } from './check';

export const MAX_RECORD_BYTES = 128 * 1024;
export const MAX_RECORDS_PER_USER = 100_000;
export const MAX_BYTES_PER_USER = 100 * 1024 * 1024;

/** A phone that is further behind than this many changes compares all its records again. */
const KEPT_REVISIONS = 10_000;
const SERVER_INSTALL_ID = 'server';

type Usage = Pick<Tables['users'], 'revision' | 'record_count' | 'record_bytes'>;

interface WriteCall {
  userId: string;
  collection: Collection;
  writes: (Write | Refused)[];
  now: number;
}

function merged(held: UserRecord, { id, fields, stamps }: Write, call: WriteCall): UserRecord {
  if (stamps) return mergeRecord(held, { ...fields, id, stamps });
  const change = { collection: call.collection, id, set: fields } as Change;
  return applyChange(held, change, call.now, SERVER_INSTALL_ID);
}

function limitPassed(recordBytes: number, usage: Usage): string | undefined {
  if (recordBytes > MAX_RECORD_BYTES) return `A record may be at most ${MAX_RECORD_BYTES} bytes`;
  if (usage.record_count > MAX_RECORDS_PER_USER) {
    return `An account may hold at most ${MAX_RECORDS_PER_USER} records`;
  }
  if (usage.record_bytes > MAX_BYTES_PER_USER) {
    return `An account may hold at most ${MAX_BYTES_PER_USER} bytes of records`;
  }
  return undefined;
}

async function storedBodies(db: Database, call: WriteCall): Promise<Map<string, string>> {
  const ids = call.writes.flatMap((write) => ('refusal' in write ? [] : write.id));
  if (ids.length === 0) return new Map();
  const rows = await db
    .selectFrom('records')
    .select(['id', 'body'])
    .where('user_id', '=', call.userId)
    .where('collection', '=', call.collection)
    .where('id', 'in', ids)
    .execute();
  return new Map(rows.map(({ id, body }) => [id, body]));
}

async function store(db: Database, userId: string, rows: Tables['records'][], usage: Usage) {
  const mark = newMark();
  await db
    .insertInto('records')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'collection', 'id']).doUpdateSet((next) => ({
        revision: next.ref('excluded.revision'),
        body: next.ref('excluded.body'),
      }))
    )
    .execute();
  await db
    .updateTable('users')
    .set({ ...usage, mark })
    .where('id', '=', userId)
    .execute();
  await db
    .insertInto('record_revisions')
    .values({ user_id: userId, revision: usage.revision, mark })
    .execute();
  if (usage.revision <= KEPT_REVISIONS) return;
  await db
    .deleteFrom('record_revisions')
    .where('user_id', '=', userId)
    .where('revision', '<', usage.revision - KEPT_REVISIONS)
    .execute();
}

/** Merges records in, and resolves once they are on disk. Gives nothing if the user is gone. */
export function writeRecords(db: Database, call: WriteCall): Promise<WriteResult[] | undefined> {
  const { userId, collection } = call;
  return db.transaction().execute(async (trx) => {
    // Writing first locks the user, so their revisions commit in order, whichever server is asked.
    const before = await trx
      .updateTable('users')
      .set((user) => ({ revision: user.ref('revision') }))
      .where('id', '=', userId)
      .returning(['revision', 'record_count', 'record_bytes'])
      .executeTakeFirst();
    if (!before) return undefined;

    let usage: Usage = before;
    const bodies = await storedBodies(trx, call);
    const changed = new Map<string, Tables['records']>();
    const results = call.writes.map((write): WriteResult => {
      if ('refusal' in write) return write;
      const { id } = write;
      const heldBody = bodies.get(id);
      const held = { ...blankRecord(collection, id), ...JSON.parse(heldBody ?? '{}') };
      const record = merged(held, write, call);
      const body = JSON.stringify(record);
      if (record !== held) {
        const bytes = Buffer.byteLength(body);
        const next = {
          revision: usage.revision + 1,
          record_count: usage.record_count + (heldBody ? 0 : 1),
          record_bytes: usage.record_bytes + bytes - Buffer.byteLength(heldBody ?? ''),
        };
        const refusal = limitPassed(bytes, next);
        if (refusal) return { id, refusal };
        usage = next;
        bodies.set(id, body);
        changed.set(id, { user_id: userId, collection, id, revision: usage.revision, body });
      }
      return { id, record: JSON.parse(body) };
    });
    if (changed.size > 0) await store(trx, userId, [...changed.values()], usage);
    return results;
  });
}
