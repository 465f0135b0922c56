import sortBy from 'lodash/sortBy';
import path from 'node:path';
import { checkDuplicates } from './check/duplicates';
import { fillCategories, resolveBook, resolveFeature, resolveRearrangement } from './collections';
import { reporter } from './faults';
import { readRecipeFolder } from './readRecipeFolder';
import { readIngredientTable } from './source/ingredientTable';
import {
  bookEntry,
  categoryEntry,
  featureEntry,
  readList,
  rearrangementEntry,
} from './source/lists';
import type { CompiledCatalog, Fault } from './types';

export interface CatalogReading {
  /** Fit to publish only when there are no faults. */
  catalog: CompiledCatalog;
  faults: Fault[];
  /** Rows of the ingredient table that nothing uses. A partial catalog may have some. */
  unusedIngredientIds: string[];
}

function findUnused({ ingredients, recipes, rearrangements }: CompiledCatalog): string[] {
  const used = new Set([
    ...recipes.flatMap(({ recipe }) => recipe.ingredients.map(({ ingredientId }) => ingredientId)),
    ...rearrangements.flatMap(({ staples }) => staples),
  ]);
  const parts = new Set(ingredients.flatMap(({ id, contains }) => (used.has(id) ? contains : [])));
  return ingredients.map(({ id }) => id).filter((id) => !used.has(id) && !parts.has(id));
}

/** Reads a catalog folder and runs the whole catalog check on it. */
export async function readCatalog(folder: string): Promise<CatalogReading> {
  const faults: Fault[] = [];
  const at = (name: string): string => path.join(folder, name);
  const table = readIngredientTable(at('ingredients.csv'), reporter(faults, at('ingredients.csv')));
  // With no table, every ingredient of every recipe would bury the one fault that matters.
  const found =
    table.foods.length === 0 && faults.length > 0
      ? { recipes: [], ids: new Set<string>() }
      : await readRecipeFolder(at('recipes'), table, faults);
  checkDuplicates(found.recipes);

  const catalog: CompiledCatalog = {
    ingredients: table.foods.map(({ ingredient }) => ingredient),
    categories: fillCategories(
      readList(at('categories.yaml'), categoryEntry, faults),
      found.recipes
    ),
    features: readList(at('features.yaml'), featureEntry, faults).map((listed) =>
      resolveFeature(listed, found)
    ),
    books: readList(at('books.yaml'), bookEntry, faults).map((listed) =>
      resolveBook(listed, found)
    ),
    rearrangements: readList(at('rearrangements.yaml'), rearrangementEntry, faults).map((listed) =>
      resolveRearrangement(listed, table)
    ),
    recipes: found.recipes.map(({ refuse, ...compiled }) => compiled),
  };
  return {
    catalog,
    faults: sortBy(faults, ['file', 'line']),
    unusedIngredientIds: findUnused(catalog),
  };
}
