import type { Recipe } from '@meal-prep/core/catalog/schema';
import { byId, type Catalog } from '@meal-prep/core/discover/catalog';
import {
  packOutline,
  packRecipe,
  PACKING_VERSION,
  unpackOutline,
  unpackRecipe,
  type PackedOutline,
  type PackedRecipe,
} from '@meal-prep/core/discover/packing';
import chunk from 'lodash/chunk';
import uuid from 'react-native-uuid';
import { mapInSlices } from './slices';
import type { Shelf } from './types';

const HEAD_KEY = `head-${PACKING_VERSION}`;

/** About 100 KB a value, far below Android's 2 MB, and a few milliseconds to parse. */
const RECIPES_PER_CHUNK = 50;

interface Head {
  outline: PackedOutline;
  chunkKeys: string[];
}

interface Chunk {
  key: string;
  recipes: Recipe[];
}

export interface CatalogCache {
  /** Undefined when nothing is saved, or what is saved cannot be read. */
  load(): Promise<Catalog | undefined>;
  save(catalog: Catalog): Promise<void>;
}

const holds = ({ recipes }: Chunk, wanted: Recipe[]): boolean =>
  recipes.length === wanted.length && recipes.every((recipe, at) => recipe === wanted[at]);

/**
 * A chunk is never overwritten. Changed ones go under new keys and then one write of the head
 * switches to them, so a save that breaks off leaves the previous catalog whole.
 */
export function createCatalogCache(shelf: Shelf): CatalogCache {
  let saved: Chunk[] = [];

  async function readWhole(): Promise<Catalog> {
    const { outline, chunkKeys } = JSON.parse((await shelf.read(HEAD_KEY)) ?? '') as Head;
    const stored = await Promise.all(
      chunkKeys.map(async (key) => ({ key, text: await shelf.read(key) }))
    );
    saved = await mapInSlices(stored, ({ key, text }) => ({
      key,
      recipes: (JSON.parse(text ?? '') as PackedRecipe[]).map(unpackRecipe),
    }));
    return { ...unpackOutline(outline), recipes: byId(saved.flatMap(({ recipes }) => recipes)) };
  }

  async function writeChunk(recipes: Recipe[]): Promise<Chunk> {
    const key = uuid.v4();
    await shelf.write(key, JSON.stringify(recipes.map(packRecipe)));
    return { key, recipes };
  }

  async function removeAllBut(chunks: Chunk[]): Promise<void> {
    const wanted = new Set([HEAD_KEY, ...chunks.map(({ key }) => key)]);
    const unwanted = (await shelf.keys()).filter((key) => !wanted.has(key));
    await Promise.all(unwanted.map((key) => shelf.remove(key)));
  }

  async function save(catalog: Catalog): Promise<void> {
    // Another tab of the web app may have replaced chunks since this one read them.
    const present = new Set(await shelf.keys());
    const chunks: Chunk[] = [];
    try {
      for (const recipes of chunk([...catalog.recipes.values()], RECIPES_PER_CHUNK)) {
        const old = saved[chunks.length];
        const reusable = old && present.has(old.key) && holds(old, recipes);
        chunks.push(reusable ? old : await writeChunk(recipes));
      }
      const head: Head = { outline: packOutline(catalog), chunkKeys: chunks.map(({ key }) => key) };
      await shelf.write(HEAD_KEY, JSON.stringify(head));
      saved = chunks;
    } finally {
      // After a failure too: a full store must get its room back for the user's own records.
      await removeAllBut(saved);
    }
  }

  return { load: () => readWhole().catch(() => undefined), save };
}
