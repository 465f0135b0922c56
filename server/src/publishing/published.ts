import type { Rearrangement } from '@meal-prep/core/catalog/rearrangement';
import type { Book, Category, Feature, Ingredient, Recipe } from '@meal-prep/core/catalog/schema';
import once from 'lodash/once';
import type { Database, EntryKind, Tables } from '../database/schema';
import type { PictureLookup } from '../pictures/routes';
import { ALWAYS } from './publish';

/** A date begins first at UTC+14. */
const EARLIEST_ZONE_MS = 14 * 3_600_000;

export type EntryRow = Omit<Tables['catalog_entries'], 'picture_source'>;

interface Snapshot {
  revision: number;
  revisionsByMark: ReadonlyMap<string, number>;
  mark: string;
  rows: EntryRow[];
}

export const isServed = (row: EntryRow, today: string): row is EntryRow & { body: string } =>
  row.body !== null && row.release_day <= today;

/** The catalog as it is served at one revision on one day. It never changes, so cache against it. */
export class CatalogView {
  /** The latest release day that has come. */
  readonly releasedTo: string;

  constructor(
    readonly snapshot: Snapshot,
    /** The latest date that has begun anywhere on Earth. */
    readonly today: string
  ) {
    this.releasedTo = snapshot.rows.reduce(
      (latest, { release_day: day }) => (day <= today && day > latest ? day : latest),
      ALWAYS
    );
  }

  private parsed<T>(kind: EntryKind): () => readonly T[] {
    return once(() =>
      this.snapshot.rows.flatMap((row) =>
        row.kind === kind && isServed(row, this.today) ? [JSON.parse(row.body) as T] : []
      )
    );
  }

  readonly recipes = this.parsed<Recipe>('recipes');
  readonly ingredients = this.parsed<Ingredient>('ingredients');
  readonly features = this.parsed<Feature>('features');
  readonly categories = this.parsed<Category>('categories');
  readonly books = this.parsed<Book>('books');
  readonly rearrangements = this.parsed<Rearrangement>('rearrangements');
}

async function loadSnapshot(db: Database): Promise<Snapshot> {
  // One statement sees one whole publish, so the revision is taken from its rows.
  const rows = await db
    .selectFrom('catalog_entries')
    .select(['kind', 'id', 'revision', 'body', 'release_day', 'first_day'])
    .execute();
  rows.sort((a, b) => Number(a.id > b.id) - Number(a.id < b.id));
  const revision = rows.reduce((latest, row) => Math.max(latest, row.revision), 0);
  const published = await db
    .selectFrom('catalog_revisions')
    .selectAll()
    .where('revision', '<=', revision)
    .orderBy('revision')
    .execute();
  const revisions = [{ mark: '0', revision: 0 }, ...published];
  return {
    rows,
    revision,
    mark: revisions[revisions.length - 1].mark,
    revisionsByMark: new Map(revisions.map((row) => [row.mark, row.revision])),
  };
}

/** Keeps the published catalog in memory, and notices a publish by any process. */
export class PublishedCatalog {
  private loading?: { mark: string | undefined; snapshot: Promise<Snapshot> };
  private view?: CatalogView;

  constructor(
    private readonly db: Database,
    private readonly now: () => number
  ) {}

  /** Costs one small query, unless something has changed. */
  async current(): Promise<CatalogView> {
    const snapshot = await this.snapshot();
    const today = this.today();
    if (this.view?.snapshot !== snapshot || this.view.today !== today) {
      this.view = new CatalogView(snapshot, today);
    }
    return this.view;
  }

  private today(): string {
    return new Date(this.now() + EARLIEST_ZONE_MS).toISOString().slice(0, 10);
  }

  private async snapshot(): Promise<Snapshot> {
    const latest = await this.db
      .selectFrom('catalog_revisions')
      .select('mark')
      .orderBy('revision', 'desc')
      .limit(1)
      .executeTakeFirst();
    if (!this.loading || this.loading.mark !== latest?.mark) {
      this.loading = { mark: latest?.mark, snapshot: loadSnapshot(this.db) };
      this.loading.snapshot.catch(() => (this.loading = undefined));
    }
    return this.loading.snapshot;
  }

  readonly pictures: PictureLookup = {
    source: async (recipeId) => {
      const row = await this.db
        .selectFrom('catalog_entries')
        .select('picture_source')
        .where('kind', '=', 'recipes')
        .where('id', '=', recipeId)
        .where('release_day', '<=', this.today())
        .executeTakeFirst();
      return row?.picture_source ? JSON.parse(row.picture_source) : undefined;
    },
    photo: async (recipeId, order, size) => {
      const row = await this.db
        .selectFrom('photos')
        .select('bytes')
        .where('recipe_id', '=', recipeId)
        .where('step_order', '=', order)
        .where('size', '=', size)
        .executeTakeFirst();
      return row?.bytes;
    },
  };
}
