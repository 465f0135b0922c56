import type { Recipe } from '@meal-prep/core/catalog/schema';
import { queuedItems } from '@meal-prep/core/cookList/cookList';
import { applyPage, EMPTY_CATALOG, type Catalog } from '@meal-prep/core/discover/catalog';
import { localDay, recipesPublished } from '@meal-prep/core/discover/schedule';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { createCatalogCache } from '@/services/catalog/cache';
import { downloadPage } from '@/services/catalog/download';
import { shelf } from '@/services/catalog/shelf';
import { onForeground } from '@/services/foreground';
import { useRecords } from './records';

/** A phone tells no one when its connection returns, so an offline app asks again this often. */
const TICK_MS = 15_000;

interface CatalogState {
  catalog: Catalog;
  today: string;
  /** Newest first. */
  published: Recipe[];
  /** With the withdrawn recipes. */
  recipesById: ReadonlyMap<string, Recipe>;
  /** The last try to reach the server failed. */
  offline: boolean;
  refreshing: boolean;
}

function viewOf(catalog: Catalog): Omit<CatalogState, 'offline' | 'refreshing'> {
  const today = localDay(Date.now());
  const { recipes, withdrawn } = catalog;
  return {
    catalog,
    today,
    published: recipesPublished(recipes.values(), today),
    recipesById: withdrawn.size > 0 ? new Map([...withdrawn, ...recipes]) : recipes,
  };
}

export const useCatalogStore = create<CatalogState>(() => ({
  ...viewOf(EMPTY_CATALOG),
  offline: false,
  refreshing: false,
}));
const { getState, setState } = useCatalogStore;

const cache = createCatalogCache(shelf);
let cacheLoaded: Promise<void> | undefined;
let running: Promise<void> | undefined;

async function loadCache(): Promise<void> {
  const saved = await cache.load();
  if (saved) setState(viewOf(saved));
}

export const toCookIds = (): string[] =>
  queuedItems(useRecords.getState()['cook-list']).map(({ id }) => id);

async function downloadChanges(): Promise<void> {
  for (let more = true; more;) {
    const page = await downloadPage(getState().catalog.cursor);
    const before = getState().catalog;
    const catalog = applyPage(before, page, toCookIds());
    setState({ ...(catalog !== before && viewOf(catalog)), offline: false });
    // With the phone's storage full the catalog still works from memory.
    if (catalog !== before) await cache.save(catalog).catch(() => undefined);
    more = page.more;
  }
}

async function refresh(): Promise<void> {
  setState({ refreshing: true });
  await cacheLoaded;
  await downloadChanges().catch(() => setState({ offline: true }));
  running = undefined;
  setState({ refreshing: false });
}

/** Never rejects. Joins a refresh that is already under way. */
export function refreshCatalog(): Promise<void> {
  return (running ??= refresh());
}

function tick(): void {
  const { catalog, today, offline } = getState();
  const newDay = today !== localDay(Date.now());
  if (newDay) setState(viewOf(catalog));
  if (newDay || offline) void refreshCatalog();
}

/** Shows the saved catalog and keeps it fresh, until the returned function is called. */
export function startCatalog(): () => void {
  cacheLoaded = loadCache();
  void refreshCatalog();
  const timer = setInterval(tick, TICK_MS);
  const stopWatchingConnection = onlineManager.subscribe(() => void refreshCatalog());
  const stopWatchingApp = onForeground(() => {
    tick();
    void refreshCatalog();
  });
  return () => {
    clearInterval(timer);
    stopWatchingConnection();
    stopWatchingApp();
  };
}
