import { readCatalog } from '@meal-prep/server/catalog/readCatalog';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fault, fry, read, recipeFile, STIR_FRY, TABLE } from './kitchen';

const ROOT = path.join(__dirname, '../../..');
const SUPPER = { 'recipes/supper.cook': recipeFile(STIR_FRY) };
const book = (id, recipeIds) =>
  `- { id: ${id}, title: A, description: B, credit: C, recipeIds: [${recipeIds}], releasedAt: 2026-09-01 }\n`;
const feature = (recipeIds, endsAt) =>
  `- { id: week, title: A, description: B, recipeIds: [${recipeIds}], startsAt: 2026-09-01, endsAt: ${endsAt} }\n`;
const rearrangement = (staples) =>
  `- { id: toast, title: A, minutes: 5, suits: [curry], staples: [${staples}], steps: [Mix.] }\n`;

test('lists, photos and unused ingredients are read, and drafts are not', async () => {
  const { catalog, faults, unusedIngredientIds } = await read({
    ...SUPPER,
    'recipes/supper.JPG': '',
    'recipes/supper.2.webp': '',
    'recipes/drafts/rough.cook': 'not yet',
    'books.yaml': book('first', 'supper'),
    'features.yaml': feature('supper', '2026-09-07'),
    'rearrangements.yaml': rearrangement('mayonnaise, soy sauce'),
  });
  expect(faults).toEqual([]);
  expect(catalog.recipes).toHaveLength(1);
  expect(catalog.recipes[0].recipe.sourceBookId).toBe('first');
  expect(catalog.recipes[0].photos).toEqual({
    0: expect.stringMatching(/supper\.JPG$/),
    2: expect.stringMatching(/supper\.2\.webp$/),
  });
  expect(catalog.categories[1]).toEqual({ id: 'vegan', name: 'Vegan', order: 2 });
  expect(catalog.features[0]).toMatchObject({ endsAt: '2026-09-07', yearly: false });
  expect(catalog.rearrangements[0]).toMatchObject({
    staples: ['mayonnaise', 'soy-sauce'],
    allergens: ['gluten', 'egg', 'soy'],
  });
  expect(catalog.ingredients.filter(({ bought }) => !bought).map(({ id }) => id)).toEqual([
    'water',
  ]);
  expect(unusedIngredientIds).toContain('salmon');
  expect(unusedIngredientIds).not.toContain('egg');
});

test.each([
  ['features.yaml', feature('gone', '2026-09-07'), 'no gone.cook'],
  ['features.yaml', feature('supper', '2026-08-01'), 'before startsAt'],
  ['features.yaml', 'id: week', 'as a list'],
  ['books.yaml', book('a', 'supper, supper'), 'twice'],
  ['books.yaml', book('a', 'supper') + book('b', 'supper'), 'already in a'],
  ['rearrangements.yaml', rearrangement('caviar'), '"caviar"'],
  ['rearrangements.yaml', rearrangement('egg') + rearrangement('egg'), 'also has the id'],
  ['recipes/super.png', '', 'no super.cook'],
  ['recipes/supper.9.png', '', 'no step 9'],
  ['recipes/lunch.cook.txt', '', 'ends in .cook'],
  ['ingredients.csv', undefined, 'missing'],
  ['ingredients.csv', `${TABLE}\nyam,yam`, 'well-formed'],
  ['ingredients.csv', TABLE.replace('garlic,garlic', 'garlic,Onions'), 'same id or name'],
  ['ingredients.csv', TABLE.replace(',beef,meat,', ',cow,meat,'), '"cow"'],
  ['ingredients.csv', TABLE.replace('crustacean', 'prawn'), 'allergens: "prawn"'],
  ['ingredients.csv', TABLE.replace(',allergens,', ',notes,'), 'Add these columns: allergens'],
])('a bad %s is refused (%#)', async (file, content, reason) => {
  expect((await read({ ...SUPPER, [file]: content })).faults).toEqual([fault('', reason, file)]);
});

test('a table saved by a spreadsheet with semicolons, decimal commas and moved columns reads the same', async () => {
  const cellsOf = (row) => row.split(/,(?! pasta)/).map((cell) => cell.replaceAll('"', ''));
  const rows = TABLE.split('\n').map((row) =>
    cellsOf(row)
      .reverse()
      .map((cell) => `"${cell.replace(/(\d)\.(\d)/, '$1,$2')}"`)
      .join(';')
  );
  const saved = ['\uFEFFIngredients;;', ...rows, ';'.repeat(14)].join('\r\n');
  expect(await read({ ...SUPPER, 'ingredients.csv': saved })).toEqual(await read(SUPPER));
});

test.each([
  ['its id', 'recipes/more/supper.cook', recipeFile([fry('@tofu{300%g}')]), 'same name'],
  [
    'its title',
    'recipes/b.cook',
    recipeFile([fry('@tofu{300%g}')], { title: 'The suppers' }),
    'titles',
  ],
  [
    'all but one ingredient',
    'recipes/b.cook',
    recipeFile(STIR_FRY, { title: 'Other' }).replace('@chicken', '@beef'),
    'one ingredient changed',
  ],
])('two recipes that share %s are both refused', async (_name, file, text, reason) => {
  expect((await read({ ...SUPPER, [file]: text })).faults).toEqual([
    fault('', reason, file),
    fault('', reason),
  ]);
});

test('the same ingredients cooked another way are another dish', async () => {
  const steps = [
    'stove done | Poach @chicken{300%g} with @onion{1} and @soy sauce{1%tbsp} in a #pot{}, to 74 °C. ~{20%min}',
  ];
  const { faults } = await read({
    ...SUPPER,
    'recipes/b.cook': recipeFile(steps, { title: 'Other' }),
  });
  expect(faults).toEqual([]);
});

test("the manual's models pass the check", async () => {
  const text = (file) => readFileSync(path.join(ROOT, file), 'utf8');
  const models = [...text('docs/recipe-format.md').matchAll(/```\n(---[^`]+)```/g)];
  const { catalog, faults } = await read({
    'ingredients.csv': text('catalog/ingredients.csv'),
    'categories.yaml': text('catalog/categories.yaml'),
    ...Object.fromEntries(models.map(([, model], index) => [`recipes/m${index}.cook`, model])),
  });
  expect(faults).toEqual([]);
  expect(catalog.recipes).toHaveLength(3);
});

test('the bundled catalog passes the check', async () => {
  expect((await readCatalog(path.join(ROOT, 'catalog'))).faults).toEqual([]);
});
