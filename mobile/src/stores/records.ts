import {
  COLLECTION_NAMES,
  type Change,
  type Collection,
  type UserRecord,
} from '@meal-prep/core/records/collections';
import { applyChange } from '@meal-prep/core/records/edit';
import { recordSchema } from '@meal-prep/core/records/recordSchema';
import * as z from 'zod/mini';
import { create } from 'zustand';
import type { Shelf } from '@/services/deviceStorage';
import { loadForEachOwner, saveForOwner, useOwner } from './owner';

export type Records = { [C in Collection]: ReadonlyMap<string, UserRecord<C>> };

const byCollection = (make: (collection: Collection) => Map<string, UserRecord>): Records =>
  Object.fromEntries(COLLECTION_NAMES.map((name) => [name, make(name)])) as object as Records;

export const useRecords = create<Records>(() => byCollection(() => new Map()));

/** Each record is one stored value with its place in the queue, so the two cannot come apart. */
const nameOf = (collection: Collection, id: string): string => `records/${collection}/${id}`;

function readCollection(shelf: Shelf, collection: Collection): Map<string, UserRecord> {
  const entry = z.object({ record: recordSchema(collection), queued: z.boolean() });
  const records = shelf
    .names()
    .filter((name) => name.startsWith(nameOf(collection, '')))
    .flatMap((name) => shelf.read(name, entry)?.record ?? []);
  return new Map(records.map((record) => [record.id, record]));
}

loadForEachOwner((shelf) =>
  useRecords.setState(byCollection((name) => readCollection(shelf, name)))
);

/** Shows at once, and resolves to whether it was stored. */
export function saveChanges(changes: Change[]): Promise<boolean> {
  const { installId } = useOwner.getState();
  const changed: Partial<Record<Collection, Map<string, UserRecord>>> = {};
  const values = changes.map((change): [string, unknown] => {
    const { collection, id } = change;
    const records = (changed[collection] ??= new Map<string, UserRecord>(
      useRecords.getState()[collection]
    ));
    const record = applyChange<Collection>(records.get(id), change, Date.now(), installId);
    records.set(id, record);
    return [nameOf(collection, id), { record, queued: true }];
  });
  const saved = saveForOwner(values);
  useRecords.setState(changed as Partial<Records>);
  return saved;
}
