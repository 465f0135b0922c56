import type { Insertable } from 'kysely';
import chunk from 'lodash/chunk';
import type { CompiledCatalog } from '../catalog/types';
import { newMark } from '../database/mark';
import type { Database, EntryKind, Publisher, Tables } from '../database/schema';
import { addPictures } from '../pictures/publish';
import type { StoredPhoto } from '../pictures/source';

/** The release day of what is served from the moment it is published. */
export const ALWAYS = '0';

const ROWS_PER_STATEMENT = 200;

interface Entry {
  kind: EntryKind;
  id: string;
  body: string;
  releaseDay: string;
  pictureSource?: string;
  photos?: StoredPhoto[];
}

export interface CatalogChange {
  action: 'add' | 'change' | 'remove';
  kind: EntryKind;
  id: string;
}

interface PlannedChange extends CatalogChange {
  row: Omit<Insertable<Tables['catalog_entries']>, 'revision'>;
  photos: StoredPhoto[];
}

export interface PublishOptions {
  publisher?: Publisher;
  dryRun?: boolean;
  onProgress?: (recipesDone: number) => void;
}

const entry = (kind: EntryKind, value: { id: string }, releaseDay = ALWAYS): Entry => ({
  kind,
  id: value.id,
  body: JSON.stringify(value),
  releaseDay,
});

async function entriesOf(catalog: CompiledCatalog, options: PublishOptions): Promise<Entry[]> {
  const recipes: Entry[] = [];
  for (const compiled of catalog.recipes) {
    const { recipe, source, photos } = await addPictures(compiled);
    const pictureSource = JSON.stringify(source);
    recipes.push({ ...entry('recipes', recipe, recipe.publishedAt), pictureSource, photos });
    options.onProgress?.(recipes.length);
  }
  const undated = ['ingredients', 'categories', 'features', 'rearrangements'] as const;
  return [
    ...recipes,
    ...catalog.books.map((book) => entry('books', book, book.releasedAt)),
    ...undated.flatMap((kind) => catalog[kind].map((value) => entry(kind, value))),
  ];
}

const keyOf = ({ kind, id }: { kind: EntryKind; id: string }): string => `${kind}/${id}`;

async function planChanges(db: Database, entries: Entry[]): Promise<PlannedChange[]> {
  const rows = await db
    .selectFrom('catalog_entries')
    .select(['kind', 'id', 'body', 'release_day', 'first_day'])
    .execute();
  const stored = new Map(rows.map((row) => [keyOf(row), row]));
  const wanted = new Set(entries.map(keyOf));

  const upserts = entries.flatMap((next): PlannedChange[] => {
    const { kind, id, body, releaseDay, pictureSource = null, photos = [] } = next;
    const before = stored.get(keyOf(next));
    if (before?.body === body) return [];
    const first_day = before && before.first_day < releaseDay ? before.first_day : releaseDay;
    const row = {
      kind,
      id,
      body,
      picture_source: pictureSource,
      release_day: releaseDay,
      first_day,
    };
    return [{ action: before?.body ? 'change' : 'add', kind, id, row, photos }];
  });
  const removals = rows
    .filter((row) => row.body !== null && !wanted.has(keyOf(row)))
    .map((row): PlannedChange => {
      const emptied = { ...row, body: null, picture_source: null };
      return { action: 'remove', kind: row.kind, id: row.id, row: emptied, photos: [] };
    });
  return [...upserts, ...removals];
}

async function storeChanges(db: Database, changes: PlannedChange[], revision: number) {
  await db.updateTable('catalog_state').set({ revision }).execute();
  await db.insertInto('catalog_revisions').values({ revision, mark: newMark() }).execute();
  for (const batch of chunk(changes, ROWS_PER_STATEMENT)) {
    await db
      .insertInto('catalog_entries')
      .values(batch.map(({ row }) => ({ ...row, revision })))
      .onConflict((conflict) =>
        conflict.columns(['kind', 'id']).doUpdateSet((next) => ({
          revision,
          body: next.ref('excluded.body'),
          picture_source: next.ref('excluded.picture_source'),
          release_day: next.ref('excluded.release_day'),
          first_day: next.ref('excluded.first_day'),
        }))
      )
      .execute();
    const recipeIds = batch.filter(({ kind }) => kind === 'recipes').map(({ id }) => id);
    if (recipeIds.length === 0) continue;
    await db.deleteFrom('photos').where('recipe_id', 'in', recipeIds).execute();
  }
  for (const { id, photos } of changes.filter((change) => change.photos.length > 0)) {
    await db
      .insertInto('photos')
      .values(photos.map(({ order, ...photo }) => ({ ...photo, recipe_id: id, step_order: order })))
      .execute();
  }
}

/** Makes the published catalog equal this one, all at once or not at all, and lists what differed. */
export async function publishCatalog(
  db: Database,
  catalog: CompiledCatalog,
  options: PublishOptions = {}
): Promise<CatalogChange[]> {
  const { publisher = 'editor', dryRun = false } = options;
  const entries = await entriesOf(catalog, options);
  const changes = dryRun
    ? await planChanges(db, entries)
    : await db.transaction().execute(async (trx) => {
        // Writing first takes the lock, so publishers go one at a time.
        const state = await trx
          .updateTable('catalog_state')
          .set({ publisher })
          .$if(publisher !== 'editor', (update) => update.where('publisher', '!=', 'editor'))
          .returning('revision')
          .executeTakeFirst();
        if (!state) return [];
        const planned = await planChanges(trx, entries);
        if (planned.length > 0) await storeChanges(trx, planned, state.revision + 1);
        return planned;
      });
  return changes.map(({ action, kind, id }) => ({ action, kind, id }));
}
