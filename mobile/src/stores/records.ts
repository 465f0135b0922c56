import {
  COLLECTION_NAMES,
  type Change,
  type Collection,
  type UserRecord,
} from '@meal-prep/core/records/collections';
import { Replica, type EntryChange } from '@meal-prep/core/sync/replica';
import { create } from 'zustand';
import type { Shelf } from '@/services/deviceStorage';
import { loadForEachOwner, saveOn, useOwner } from './owner';

export type Records = { [C in Collection]: ReadonlyMap<string, UserRecord<C>> };

const noRecords = (): Records =>
  Object.fromEntries(COLLECTION_NAMES.map((name) => [name, new Map()])) as object as Records;

export const useRecords = create<Records>(noRecords);

/** A record that the server would not take. It keeps its value on this phone. */
export interface Flag {
  collection: Collection;
  record: UserRecord;
  refusal: string;
}

interface Queue {
  replica?: Replica;
  /** How many records have changes that the server has not had. */
  waiting: number;
  flags: ReadonlyMap<string, Flag>;
}

export const useQueue = create<Queue>(() => ({ waiting: 0, flags: new Map() }));

export const flagKey = (collection: Collection, id: string): string => `${collection}/${id}`;

/** Copies only the maps that change, so that the rest keep their identity. */
function show(replica: Replica, changes: EntryChange[], records: Records, flags: Queue['flags']) {
  const changed: Partial<Record<Collection, Map<string, UserRecord>>> = {};
  let changedFlags: Map<string, Flag> | undefined;
  for (const [collection, { record, refusal }] of changes) {
    if ((changed[collection] ?? records[collection]).get(record.id) !== record) {
      changed[collection] ??= new Map<string, UserRecord>(records[collection]);
      changed[collection].set(record.id, record);
    }
    const key = flagKey(collection, record.id);
    if (refusal !== undefined)
      (changedFlags ??= new Map(flags)).set(key, { collection, record, refusal });
    else if (flags.has(key)) (changedFlags ??= new Map(flags)).delete(key);
  }
  useQueue.setState({ replica, waiting: replica.waiting, flags: changedFlags ?? flags });
  if (Object.keys(changed).length > 0 || records !== useRecords.getState()) {
    useRecords.setState({ ...records, ...changed } as Records);
  }
}

export const replicaOn = (shelf: Shelf, onChange?: (changes: EntryChange[]) => void): Replica =>
  new Replica({ ...shelf, write: (values) => saveOn(shelf, values) }, onChange);

loadForEachOwner((shelf) => {
  const replica = replicaOn(shelf, (changes) => {
    const { replica: open, flags } = useQueue.getState();
    if (replica === open) show(replica, changes, useRecords.getState(), flags);
  });
  shelf.watch((name) => replica.reread(name));
  const everything = COLLECTION_NAMES.flatMap((name) =>
    replica.entries(name).map((entry): EntryChange => [name, entry])
  );
  show(replica, everything, noRecords(), new Map());
});

function openReplica(): Replica {
  const { replica } = useQueue.getState();
  if (!replica) throw new Error('Storage is not open yet.');
  return replica;
}

/** Shows at once, and resolves to whether it was stored. */
export const saveChanges = (changes: Change[]): Promise<boolean> =>
  openReplica().edit(changes, Date.now(), useOwner.getState().installId);

export const retryFlagged = ({ collection, record }: Flag): Promise<boolean> =>
  openReplica().enqueue(collection, [record]);
