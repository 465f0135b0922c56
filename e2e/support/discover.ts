import type { CompiledCatalog } from '@meal-prep/server/catalog/types';
import { readSoundCatalog } from '@meal-prep/server/publishing/folder';
import { startFakeServer, type FakeServer } from '@meal-prep/server/testing/fakeServer';
import kebabCase from 'lodash/kebabCase';
import uniqBy from 'lodash/uniqBy';
import type { Page } from 'playwright-core';
import { SMALL_CATALOG, WEB_FOLDER } from './server';

/** The recipe cards on screen, in reading order. */
export async function cardTitles(page: Page): Promise<string[]> {
  const cards = await page
    .getByRole('button', { name: /^Add .+ to To Cook$/ })
    .evaluateAll((buttons) =>
      buttons.map((each) => {
        const { top, left } = each.getBoundingClientRect();
        return { top, left, title: each.ariaLabel!.slice('Add '.length, -' to To Cook'.length) };
      })
    );
  return cards.sort((a, b) => a.top - b.top || a.left - b.left).map(({ title }) => title);
}

/** Retries the check while the screen catches up. */
export async function eventually(check: () => Promise<void>): Promise<void> {
  for (let triesLeft = 200; triesLeft > 0; triesLeft--) {
    try {
      return await check();
    } catch {
      await new Promise((resume) => setTimeout(resume, 100));
    }
  }
  return check();
}

export const expectCards = (page: Page, titles: string[]) =>
  eventually(async () => expect(await cardTitles(page)).toEqual(titles));

/** The catalog with one more dish: a copy of its first, under this title, made of this one food. */
export function withDish(
  catalog: CompiledCatalog,
  title: string,
  food,
  fields = {}
): CompiledCatalog {
  const [model] = catalog.recipes;
  const id = kebabCase(title);
  const ingredient = {
    ...catalog.ingredients[0],
    id: kebabCase(food.name),
    otherNames: [],
    allergens: [],
    contains: [],
    ...food,
  };
  const recipe = {
    ...model.recipe,
    id,
    title,
    allergens: ingredient.allergens,
    ingredients: [
      {
        ...model.recipe.ingredients[0],
        recipeId: id,
        ingredientId: ingredient.id,
        name: food.name,
      },
    ],
    steps: model.recipe.steps.map((step) => ({
      ...step,
      recipeId: id,
      ingredientIds: [],
      amounts: [],
    })),
    ...fields,
  };
  return {
    ...catalog,
    ingredients: uniqBy([ingredient, ...catalog.ingredients], 'id'),
    recipes: [...catalog.recipes, { ...model, recipe }],
  };
}

/** Gives a test the real handlers on a catalog of its own making, which it can slow, break and republish. */
export function setUpCatalogServers() {
  const servers: FakeServer[] = [];
  afterEach(() => Promise.all(servers.splice(0).map((server) => server.close())));
  return async (edit = (catalog: CompiledCatalog) => catalog) => {
    const catalog = edit(await readSoundCatalog(SMALL_CATALOG));
    const server = await startFakeServer({ catalog, webFolder: WEB_FOLDER });
    servers.push(server);
    return { ...server, catalog };
  };
}
