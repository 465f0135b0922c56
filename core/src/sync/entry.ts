import type { UserRecord } from '../records/collections';
import { mergeRecord, newerFields, type Stamped } from './merge';

/** A record with its place in the queue. They are stored as one value, so they cannot come apart. */
export interface Entry {
  record: UserRecord;
  queued: boolean;
  /** Why the server would not take it. It is then out of the queue until it is edited or retried. */
  refusal?: string;
}

export const queued = (record: UserRecord): Entry => ({ record, queued: true });

const hasNothingNewer = (record: Stamped, than: Stamped): boolean =>
  newerFields(than, record).length === 0;

/** Takes in what the server holds. A record leaves the queue only when it then equals that. */
export function withServerCopy(entry: Entry, serverCopy: Stamped): Entry {
  const record = mergeRecord(entry.record, serverCopy);
  const unsent = entry.queued || entry.refusal !== undefined;
  if (unsent && hasNothingNewer(record, serverCopy)) return { record, queued: false };
  return record === entry.record ? entry : { ...entry, record };
}

/** Takes in what another browser tab has stored for the same record. */
export function withTwin(entry: Entry, twin: Entry): Entry {
  if (!twin.queued && twin.refusal === undefined) return withServerCopy(entry, twin.record);
  const record = mergeRecord(entry.record, twin.record);
  return record === entry.record ? entry : queued(record);
}
