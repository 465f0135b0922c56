import { applyPage, EMPTY_CATALOG } from '../../src/discover/catalog';
import { packOutline, packRecipe, unpackOutline, unpackRecipe } from '../../src/discover/packing';
import { feature, ingredient, page, recipe, titles } from './support';

const [SOUP, STEW, PIE] = ['Soup', 'Stew', 'Pie'].map((title) => recipe(title, ['leek']));
const SAVED = applyPage(
  EMPTY_CATALOG,
  page('1', {
    recipes: [SOUP, STEW],
    ingredients: [ingredient('leek')],
    features: [feature('a', '2027-01-01', '2027-01-07')],
  }),
  []
);
const removal = (...ids) => ({ deleted: ids.map((id) => ({ kind: 'recipes', id })) });
const stored = (value) => JSON.parse(JSON.stringify(value));

test('a page adds, changes and removes, and leaves other tables as they are', () => {
  const changes = { recipes: [{ ...SOUP, title: 'Broth' }, PIE], ...removal('stew', 'unknown') };
  const next = applyPage(SAVED, page('2', changes), []);
  expect(titles(next.recipes.values())).toEqual(['Broth', 'Pie']);
  expect(next.ingredients).toBe(SAVED.ingredients);
  expect(titles(SAVED.recipes.values())).toEqual(['Soup', 'Stew']);
});

test('a refresh with no change gives the same catalog', () => {
  expect(applyPage(SAVED, page('1'), [])).toBe(SAVED);
});

test('it is complete only after a last page', () => {
  const first = applyPage(EMPTY_CATALOG, page('1', { more: true }), []);
  expect([first.complete, applyPage(first, page('2'), []).complete]).toEqual([false, true]);
});

test('a download that starts over removes nothing until it ends', () => {
  const begun = applyPage(SAVED, page('a', { recipes: [PIE], restarted: true, more: true }), []);
  expect(titles(begun.recipes.values())).toEqual(['Soup', 'Stew', 'Pie']);
  const reopened = { ...begun, ...unpackOutline(stored(packOutline(begun))) };
  const ended = applyPage(reopened, page('b', { recipes: [STEW] }), []);
  expect(titles(ended.recipes.values())).toEqual(['Stew', 'Pie']);
  expect(ended.features.size).toBe(0);
});

test('a removed recipe is kept for as long as it is on To Cook', () => {
  const removed = applyPage(SAVED, page('2', removal('soup', 'stew')), ['soup']);
  expect([removed.recipes.size, titles(removed.withdrawn.values())]).toEqual([0, ['Soup']]);
  expect(applyPage(removed, page('3'), ['soup']).withdrawn.size).toBe(1);
  expect(applyPage(removed, page('3'), []).withdrawn.size).toBe(0);
  expect(applyPage(removed, page('3', { recipes: [SOUP] }), ['soup']).withdrawn.size).toBe(0);
});

test('packing loses nothing', () => {
  const step = {
    recipeId: 'pie',
    order: 1,
    text: 'Bake.',
    photoUrl: null,
    kind: 'oven',
    toolIds: ['tray'],
    minutes: 20,
    dependsOn: [],
    ingredientIds: ['leek'],
    amounts: [{ ingredientId: 'leek', qty: null, unit: 'g' }],
    residue: 'dish',
  };
  const pie = {
    ...PIE,
    ingredients: [...PIE.ingredients, { ...PIE.ingredients[0], qty: null, toTaste: true }],
    steps: [
      step,
      { ...step, order: 2, dependsOn: [1], photoUrl: '/2', ovenC: 200, maxStandMin: 0 },
    ],
  };
  expect(unpackRecipe(stored(packRecipe(pie)))).toStrictEqual(pie);
  expect({ ...unpackOutline(stored(packOutline(SAVED))), recipes: SAVED.recipes }).toEqual(SAVED);
});
