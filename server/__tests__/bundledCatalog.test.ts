import { isKit } from '@meal-prep/core/catalog/schema';
import { featuresShowing } from '@meal-prep/core/discover/schedule';
import { rearrangementsFor } from '@meal-prep/core/suggestions/rearrange';
import { readCatalog } from '@meal-prep/server/catalog/readCatalog';
import path from 'node:path';

let catalog;
beforeAll(async () => {
  ({ catalog } = await readCatalog(path.join(__dirname, '../../catalog')));
});

test('every cooked recipe has at least two rearrangements', () => {
  const lacking = catalog.recipes
    .map(({ recipe }) => recipe)
    .filter(
      (recipe) =>
        !isKit(recipe) &&
        rearrangementsFor(recipe.traits, catalog.rearrangements, { avoidsAnyOf: () => false })
          .length < 2
    );
  expect(catalog.rearrangements.length).toBeGreaterThanOrEqual(60);
  expect(lacking.map(({ id, traits }) => `${id}: ${traits}`)).toEqual([]);
});

test('at least four features show on every day of six years', () => {
  const days = Array.from({ length: 6 * 366 }, (_, day) =>
    new Date(Date.UTC(2027, 0, 1 + day)).toISOString().slice(0, 10)
  );
  expect(days.filter((day) => featuresShowing(catalog.features, day).length < 4)).toEqual([]);
});
