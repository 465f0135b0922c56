import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { reporter } from './faults';
import { readRecipe, type ReadRecipe } from './readRecipe';
import { ID_PATTERN } from './source/fields';
import type { FoodTable } from './source/foods';
import { MAX_RECIPE_KB, readText } from './source/text';
import type { Fault } from './types';

export interface RecipeFolder {
  recipes: ReadRecipe[];
  /** Of every file, readable or not, so that one bad file is not also a dangling id. */
  ids: Set<string>;
}

const PHOTO_NAME = /^(.+?)(?:\.(\d+))?\.(?:jpe?g|png|webp)$/i;

async function listFiles(folder: string): Promise<string[]> {
  const entries = await readdir(folder, { withFileTypes: true });
  const lists = await Promise.all(
    entries
      .filter(({ name }) => !name.startsWith('.') && name !== 'drafts')
      .map((entry) => {
        const entryPath = path.join(folder, entry.name);
        return entry.isDirectory() ? listFiles(entryPath) : [entryPath];
      })
  );
  return lists.flat();
}

function attachPhotos(files: string[], found: RecipeFolder, faults: Fault[]): void {
  const byId = new Map(found.recipes.map((read) => [read.recipe.id, read]));
  for (const file of files) {
    const [, id, step = '0'] = PHOTO_NAME.exec(path.basename(file)) ?? [];
    if (!id) continue;
    const report = reporter(faults, file);
    const read = byId.get(id);
    const order = Number(step);
    if (!found.ids.has(id)) report(1, `There is no ${id}.cook for this photo.`);
    if (!read) continue;
    if (order > read.recipe.steps.length) report(1, `${id} has no step ${order}.`);
    else if (read.photos[order]) report(1, `Keep either this or ${read.photos[order]}.`);
    else read.photos[order] = file;
  }
}

export async function readRecipeFolder(
  folder: string,
  table: FoodTable,
  faults: Fault[]
): Promise<RecipeFolder> {
  const files = existsSync(folder) ? (await listFiles(folder)).sort() : [];
  const fileById = new Map<string, string>();
  const recipes: ReadRecipe[] = [];
  for (const file of files.filter((name) => /\.cook$/i.test(name))) {
    const report = reporter(faults, file);
    const id = path.parse(file).name;
    const namesake = fileById.get(id);
    if (namesake) {
      report(1, `${namesake} has the same name. Rename one.`);
      reporter(faults, namesake)(1, `${file} has the same name. Rename one.`);
      continue;
    }
    fileById.set(id, file);
    if (!ID_PATTERN.test(id)) report(1, 'Name the file in lower-case letters, digits and hyphens.');
    const text = readText(file, MAX_RECIPE_KB, report);
    const read = text === null ? null : readRecipe(id, text, table, report);
    if (read) recipes.push(read);
  }
  for (const file of files.filter((name) => /\.cook\.\w+$/i.test(name))) {
    reporter(faults, file)(1, 'Rename this file so that it ends in .cook, or remove it.');
  }
  const found = { recipes, ids: new Set(fileById.keys()) };
  attachPhotos(files, found, faults);
  return found;
}
