import { readCatalog } from '@meal-prep/server/catalog/readCatalog';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const TABLE = [
  'id,name,otherNames,aisle,unit,grams,saltPercent,allergens,contains,group,raw,shape,color,cookedColor,accentColor',
  ...[
    'onion,onion,,Fruit and vegetables,pc,150,0,,,vegetable,',
    'garlic,garlic,,Fruit and vegetables,clove,5,0,,,vegetable,',
    'aubergine,aubergine,eggplant,Fruit and vegetables,g,1,0,,,vegetable,',
    'bay-leaf,bay leaf,,Herbs and spices,pc,0.2,0,,,herb,',
    'olives,black olives,,Tins and jars,g,1,2,,,vegetable,',
    'chicken,chicken,,Meat,g,1,0.1,,,poultry,poultry',
    'beef,beef,,Meat,g,1,0.1,,,meat,meat',
    'beef-mince,beef mince,mince,Meat,g,1,0.1,,beef,meat,mince',
    'turkey-mince,turkey mince,mince,Meat,g,1,0.1,,,poultry,mince',
    'salmon,salmon,,Fish,g,1,0.1,fish,,fish,fish',
    'prawns,prawns,,Fish,g,1,0.4,crustacean,,shellfish,shellfish',
    'egg,egg,,Dairy and eggs,pc,55,0.3,egg,,egg,egg',
    'tofu,tofu,,Chilled,g,1,0,soy,,tofu,',
    'rice,rice,,"Rice, pasta and grains",g,1,0,,,rice,',
    'penne,penne,,"Rice, pasta and grains",g,1,0,gluten,,pasta,',
    'mayonnaise,mayonnaise,,Oils and sauces,tsp,5,1.5,,egg,seasoning,',
    'soy-sauce,soy sauce,,World foods,tsp,6,14,soy;gluten,,seasoning,',
    'fish-sauce,fish sauce,,World foods,tsp,6,20,fish,,seasoning,',
    'stock,chicken stock,,Tins and jars,ml,1,0.5,celery,chicken,liquid,',
    'honey,honey,,Tins and jars,tsp,7,0,,,honey,',
    'salt,salt,,Herbs and spices,tsp,6,100,,,seasoning,',
    'water,water,,Other,ml,1,0,,,water,',
  ].map((row) => `${row},grain,#aabbcc,#998877,`),
].join('\n');

const CATEGORIES = `
- { id: mains, name: Mains }
- { id: vegan, name: Vegan, tag: vegan }
- { id: quick, name: Quick, maxMinutes: 15 }
`;

const HEAD = {
  title: 'Supper',
  servings: 2,
  kind: 'main',
  categories: '[mains]',
  traits: '[spiced]',
  fridge: 1,
  freezer: 'no',
  picture: 'pieces box',
  reheat: 'Heat to 74 °C, only once.',
  tip: 'Keep it covered.',
  published: '2026-09-01',
};

/** Steps are "kind options | text", numbered here. A packing step follows the last. */
export function recipeFile(steps, head = {}) {
  const pack = `assemble after ${steps.length} | Season with @salt{}, cool, box and refrigerate. ~{1%min}`;
  const fields = Object.entries({ ...HEAD, ...head }).filter(([, value]) => value !== undefined);
  return [
    ['---', ...fields.map(([key, value]) => `${key}: ${value}`), '---'].join('\n'),
    ...[...steps, pack].map((step, index) => `[- ${index + 1} ${step.replace(' | ', ' -] ')}`),
  ].join('\n\n');
}

export const CUT_ONION = 'prep | Slice the @onion{1}(slices) on the #board{}. ~{2%min}';
export const fry = (food, test = '') => `stove done | Fry ${food} in a #pan{} ${test}. ~{8%min}`;
export const STIR_FRY = [
  CUT_ONION,
  'prep | Cut the @chicken{200%g}(chunks) on the #board{}. ~{3%min}',
  'stove after 1 2 done | Fry both in a #frying pan{} with the @soy sauce{1%tbsp} to 74 °C. ~{8%min}',
];

/** Reads a catalog of these files. A fault comes with the text of its line. */
export async function read(files) {
  const folder = mkdtempSync(path.join(tmpdir(), 'catalog-'));
  const all = { 'ingredients.csv': TABLE, 'categories.yaml': CATEGORIES, ...files };
  try {
    for (const [name, content] of Object.entries(all)) {
      if (content === undefined) continue;
      mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
      writeFileSync(path.join(folder, name), content);
    }
    const reading = await readCatalog(folder);
    const faults = reading.faults.map(({ file, line, reason }) => {
      const name = path.relative(folder, file).replaceAll(path.sep, '/');
      return { file: name, at: String(all[name]).split('\n')[line - 1], reason };
    });
    return { ...reading, faults };
  } finally {
    rmSync(folder, { recursive: true });
  }
}

export async function compileText(text) {
  const { catalog, faults } = await read({ 'recipes/supper.cook': text });
  expect(faults).toEqual([]);
  return catalog.recipes[0];
}

export const compile = async (steps, head) => (await compileText(recipeFile(steps, head))).recipe;

export const faultsOf = async (steps, head) =>
  (await read({ 'recipes/supper.cook': recipeFile(steps, head) })).faults;

export const fault = (at, reason, file = 'recipes/supper.cook') => ({
  file,
  at: expect.stringContaining(at),
  reason: expect.stringContaining(reason),
});
