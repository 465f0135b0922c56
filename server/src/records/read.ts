import type { Collection } from '@meal-prep/core/records/collections';
import type { RecordPage } from '@meal-prep/core/sync/protocol';
import type { Caller } from '../accounts/tokens';
import type { Database } from '../database/schema';

const RECORDS_PER_PAGE = 500;

/** The user's revision and its mark, then, between pages, the revision that the last one reached. */
const CURSOR = /^(\d{1,15})_([0-9a-f]+)(?:_(\d{1,15}))?$/;

/** The revision up to which the cursor's holder has everything, if it is from this history. */
async function revisionOf(db: Database, userId: string, cursor: string) {
  const [, revision, mark, reached = revision] = CURSOR.exec(cursor) ?? [];
  if (!mark) return undefined;
  const known = await db
    .selectFrom('record_revisions')
    .select('mark')
    .where('user_id', '=', userId)
    .where('revision', '=', Number(revision))
    .executeTakeFirst();
  return known?.mark === mark ? Number(reached) : undefined;
}

export async function readChanges(
  db: Database,
  caller: Caller,
  collection: Collection,
  cursor: string | undefined
): Promise<RecordPage> {
  const latest = `${caller.revision}_${caller.mark}`;
  if (cursor === latest) return { records: [], cursor, more: false, restarted: false };

  const since = cursor ? await revisionOf(db, caller.userId, cursor) : 0;
  const rows = await db
    .selectFrom('records')
    .select(['revision', 'body'])
    .where('user_id', '=', caller.userId)
    .where('collection', '=', collection)
    .where('revision', '>', since ?? 0)
    .where('revision', '<=', caller.revision)
    .orderBy('revision')
    .limit(RECORDS_PER_PAGE + 1)
    .execute();
  const page = rows.slice(0, RECORDS_PER_PAGE);
  const more = rows.length > page.length;
  return {
    records: page.map(({ body }) => JSON.parse(body)),
    cursor: more ? `${latest}_${page[page.length - 1].revision}` : latest,
    more,
    restarted: since === undefined,
  };
}
