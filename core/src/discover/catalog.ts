import { CATALOG_KINDS, type CatalogKind, type CatalogPage, type Recipe } from '../catalog/schema';

type Entry<K extends CatalogKind> = CatalogPage[K][number];
type Tables = { [K in CatalogKind]: ReadonlyMap<string, Entry<K>> };

/** The phone's copy of the catalog. A table that a page leaves alone keeps its identity. */
export interface Catalog extends Tables {
  /** Recipes that left the catalog while the user still meant to cook them. */
  withdrawn: ReadonlyMap<string, Recipe>;
  /** Null until the first page has come. */
  cursor: string | null;
  /** The last page has come at least once. */
  complete: boolean;
  /** While a download that started over is under way, the entries that it has not sent again. */
  unconfirmed: CatalogPage['deleted'];
}

export const EMPTY_CATALOG: Catalog = {
  recipes: new Map(),
  features: new Map(),
  categories: new Map(),
  books: new Map(),
  ingredients: new Map(),
  withdrawn: new Map(),
  cursor: null,
  complete: false,
  unconfirmed: [],
};

export const byId = <T extends { id: string }>(entries: readonly T[]): Map<string, T> =>
  new Map(entries.map((entry) => [entry.id, entry]));

function updateTable<T extends { id: string }>(
  table: ReadonlyMap<string, T>,
  changed: readonly T[],
  deletedIds: readonly string[]
): ReadonlyMap<string, T> {
  if (changed.length === 0 && !deletedIds.some((id) => table.has(id))) return table;
  const updated = new Map(table);
  for (const id of deletedIds) updated.delete(id);
  for (const entry of changed) updated.set(entry.id, entry);
  return updated;
}

function stillUnconfirmed(catalog: Catalog, page: CatalogPage): Catalog['unconfirmed'] {
  return CATALOG_KINDS.flatMap((kind) => {
    const sent = new Set(page[kind].map(({ id }) => id));
    const doubted = page.restarted
      ? [...catalog[kind].keys()].map((id) => ({ kind, id }))
      : catalog.unconfirmed.filter((entry) => entry.kind === kind);
    return doubted.filter(({ id }) => !sent.has(id));
  });
}

/**
 * Returns the same catalog when the page changes nothing. A download that starts over removes
 * nothing before its last page, so breaking off half way leaves every saved recipe in place.
 */
export function applyPage(
  catalog: Catalog,
  page: CatalogPage,
  toCookIds: readonly string[]
): Catalog {
  const unconfirmed = stillUnconfirmed(catalog, page);
  const deleted = page.more ? page.deleted : [...page.deleted, ...unconfirmed];
  const tables = Object.fromEntries(
    CATALOG_KINDS.map((kind) => {
      const deletedIds = deleted.filter((entry) => entry.kind === kind).map(({ id }) => id);
      return [kind, updateTable<Entry<CatalogKind>>(catalog[kind], page[kind], deletedIds)];
    })
  ) as Tables;
  const complete = catalog.complete || !page.more;
  const unchanged =
    page.cursor === catalog.cursor &&
    complete === catalog.complete &&
    CATALOG_KINDS.every((kind) => tables[kind] === catalog[kind]);
  if (unchanged) return catalog;

  const gone = toCookIds.filter((id) => !tables.recipes.has(id));
  return {
    ...tables,
    withdrawn: byId(
      gone.flatMap((id) => catalog.recipes.get(id) ?? catalog.withdrawn.get(id) ?? [])
    ),
    cursor: page.cursor,
    complete,
    unconfirmed: page.more ? unconfirmed : [],
  };
}
