import type { CatalogKind } from '@meal-prep/core/catalog/schema';
import type { Kysely } from 'kysely';

export type EntryKind = CatalogKind | 'rearrangements';

/** Who published last. Once an editor has, the bundled catalog is left alone. */
export type Publisher = 'nobody' | 'editor' | `bundled:${string}`;

/** Times are in milliseconds, days are YYYY-MM-DD, and bodies are JSON. */
export interface Tables {
  /** One row, which is also the lock that publishers take. */
  catalog_state: { revision: number; publisher: Publisher };
  /** A random mark tells this database's revision from another's with the same number. */
  catalog_revisions: { revision: number; mark: string };
  catalog_entries: {
    kind: EntryKind;
    id: string;
    revision: number;
    /** Null once it has been removed. */
    body: string | null;
    picture_source: string | null;
    /** The day from which it is served. */
    release_day: string;
    /** The earliest release day that it has ever had: before then, no phone can hold it. */
    first_day: string;
  };
  photos: { recipe_id: string; step_order: number; size: string; bytes: Buffer };
  users: {
    id: string;
    email: string;
    password_hash: string;
    created_at: number;
    /** Counts the changes to this user's records. */
    revision: number;
    mark: string;
    record_count: number;
    record_bytes: number;
  };
  tokens: { hash: string; user_id: string; expires_at: number };
  records: { user_id: string; collection: string; id: string; revision: number; body: string };
  /** A user's latest revisions, to tell a true cursor from one that a restore has orphaned. */
  record_revisions: { user_id: string; revision: number; mark: string };
}

export type Database = Kysely<Tables>;
