import * as z from 'zod/mini';
import { COLLECTION_NAMES, type Change, type Collection } from '../records/collections';
import { applyChange } from '../records/edit';
import { queued, withServerCopy, withTwin, type Entry } from './entry';
import { blankRecord, mergeRecord, newerFields, type Stamped } from './merge';
import { recordSchema } from './protocol';

export interface ReplicaStorage {
  names(): string[];
  read<T>(name: string, schema: z.ZodMiniType<T>): T | undefined;
  /** Resolves to whether these values, and all written before them, are stored. */
  write(values: [name: string, value: unknown][]): Promise<boolean>;
}

export type EntryChange = [collection: Collection, entry: Entry];

interface Table {
  entries: Map<string, Entry>;
  /** Kept apart so that a sync costs the same however many records there are. */
  queue: Set<string>;
  cursor?: string;
  entrySchema: z.ZodMiniType<Omit<Entry, 'record'> & { record: Stamped }>;
}

const entryName = (collection: Collection, id: string): string => `records/${collection}/${id}`;
const cursorName = (collection: Collection): string => `cursors/${collection}`;

/** One owner's records on one phone, with their queue and cursors. Changes show before they are stored. */
export class Replica {
  private readonly tables = {} as Record<Collection, Table>;

  constructor(
    private readonly storage: ReplicaStorage,
    private readonly onChange: (changes: EntryChange[]) => void = () => {}
  ) {
    for (const collection of COLLECTION_NAMES) {
      const table: Table = {
        entries: new Map(),
        queue: new Set(),
        cursor: storage.read(cursorName(collection), z.string()),
        entrySchema: z.object({
          record: recordSchema(collection),
          queued: z.boolean(),
          refusal: z.optional(z.string()),
        }),
      };
      this.tables[collection] = table;
      for (const name of storage.names()) {
        if (!name.startsWith(entryName(collection, ''))) continue;
        const entry = this.readEntry(collection, name);
        if (entry) this.hold(collection, entry);
        // The server may have a good copy of what could not be read.
        else table.cursor = undefined;
      }
    }
  }

  entries(collection: Collection): Entry[] {
    return [...this.tables[collection].entries.values()];
  }

  queue(collection: Collection): Entry[] {
    const { queue, entries } = this.tables[collection];
    return [...queue].flatMap((id) => entries.get(id) ?? []);
  }

  get waiting(): number {
    return COLLECTION_NAMES.reduce((sum, name) => sum + this.tables[name].queue.size, 0);
  }

  cursor(collection: Collection): string | undefined {
    return this.tables[collection].cursor;
  }

  edit(changes: Change[], now: number, installId: string): Promise<boolean> {
    return this.update(changes, ({ record }, change) =>
      queued(applyChange<Collection>(record, change, now, installId))
    );
  }

  /** Takes in the server's copies, from a PUT's answer or a GET. */
  receive(collection: Collection, records: Stamped[]): Promise<boolean> {
    const copies = records.map((copy) => ({ collection, id: copy.id, copy }));
    return this.update(copies, (entry, { copy }) => withServerCopy(entry, copy));
  }

  /** Flags a record, unless it has been edited since it was sent. */
  refuse(collection: Collection, sent: Stamped, refusal: string): Promise<boolean> {
    return this.update([{ collection, id: sent.id }], (entry) =>
      newerFields(sent, entry.record).length > 0
        ? entry
        : { record: entry.record, queued: false, refusal }
    );
  }

  /** Merges records in and queues them: a guest's, a flagged one, or all that a server has lost. */
  enqueue(collection: Collection, records: Stamped[]): Promise<boolean> {
    const copies = records.map((copy) => ({ collection, id: copy.id, copy }));
    return this.update(copies, ({ record }, { copy }) => queued(mergeRecord(record, copy)));
  }

  /** Call it only once the records before the cursor are stored. */
  async moveCursor(collection: Collection, cursor: string): Promise<void> {
    if (cursor === this.cursor(collection)) return;
    this.tables[collection].cursor = cursor;
    await this.storage.write([[cursorName(collection), cursor]]);
  }

  /** Takes in a value that another browser tab has stored, and puts back what it overwrote. */
  reread(name: string): void {
    const collection = COLLECTION_NAMES.find((it) => name.startsWith(entryName(it, '')));
    const twin = collection && this.readEntry(collection, name);
    if (!twin) return;
    const held = this.held(collection, twin.record.id);
    const entry = withTwin(held, twin);
    this.hold(collection, entry);
    if (newerFields(twin.record, entry.record).length > 0) void this.storage.write([[name, entry]]);
    if (entry !== held) this.onChange([[collection, entry]]);
  }

  private readEntry(collection: Collection, name: string): Entry | undefined {
    const stored = this.storage.read(name, this.tables[collection].entrySchema);
    if (!stored) return undefined;
    // Fields that an upgrade has added get their defaults.
    return {
      ...stored,
      record: mergeRecord(blankRecord(collection, stored.record.id), stored.record),
    };
  }

  private held(collection: Collection, id: string): Entry {
    const entry = this.tables[collection].entries.get(id);
    return entry ?? { record: blankRecord(collection, id), queued: false };
  }

  private hold(collection: Collection, entry: Entry): void {
    const { entries, queue } = this.tables[collection];
    entries.set(entry.record.id, entry);
    if (entry.queued) queue.add(entry.record.id);
    else queue.delete(entry.record.id);
  }

  private update<T extends { collection: Collection; id: string }>(
    targets: T[],
    next: (entry: Entry, target: T) => Entry
  ): Promise<boolean> {
    const changes = targets.flatMap((target): EntryChange[] => {
      const before = this.held(target.collection, target.id);
      const entry = next(before, target);
      if (entry === before) return [];
      this.hold(target.collection, entry);
      return [[target.collection, entry]];
    });
    const stored = this.storage.write(
      changes.map(([collection, entry]) => [entryName(collection, entry.record.id), entry])
    );
    if (changes.length > 0) this.onChange(changes);
    return stored;
  }
}
