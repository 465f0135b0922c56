import { shopProgress } from '@meal-prep/core/shopping/lines';
import { countShoppingLines } from '@meal-prep/core/shopping/needs';
import { moveAisle, sectionsByAisle, sectionsByRecipe } from '@meal-prep/core/shopping/sections';
import { listAsText, wordLine } from '@meal-prep/core/shopping/wording';
import { phoneWith, recipe } from './support';

const salt = ['salt', null, 'tsp'];

test.each([
  [
    'counts, and to taste once',
    [['egg', 2, 'pc'], salt],
    [['egg', 3, 'pc'], salt],
    ['egg 5 pc', 'salt'],
  ],
  [
    'halves, with what to buy',
    [['onion', 1, 'pc']],
    [['onion', 0.5, 'pc']],
    ['onion 1.5 pc buy 2'],
  ],
  ['spoons', [['soy', 3, 'tsp']], [['soy', 3, 'tsp']], ['soy 2 tbsp']],
  [
    'different units apart',
    [['onion', 1, 'pc']],
    [['onion', 100, 'g']],
    ['onion 1 pc', 'onion 100 g'],
  ],
  ['before rounding', [['onion', 0.25, 'pc']], [['onion', 0.25, 'pc']], ['onion 0.5 pc buy 1']],
  ['to taste into a measured line', [salt], [['salt', 10, 'g']], ['salt 10 g']],
  ['to taste in two units', [salt], [['salt', null, 'g']], ['salt']],
  ['no tap water', [['water', 200, 'ml']], [['egg', 1, 'pc']], ['egg 1 pc']],
])('sums %s', (_, first, second, shown) => {
  const recipes = [recipe('a', first), recipe('b', second)];
  const phone = phoneWith(...recipes);
  expect(phone.shown()).toEqual(shown);
  expect(countShoppingLines(recipes, phone.state.ingredients)).toBe(shown.length);
});

const curry = recipe('curry', [
  ['chicken', 200, 'g'],
  ['onion', 0.5, 'pc'],
  ['onion', 0.5, 'pc'],
  salt,
]);
const soup = recipe('soup', [
  ['onion', 0.5, 'pc'],
  ['onion', 100, 'g'],
  ['carrot', 2, 'pc'],
]);
const names = (sections) =>
  sections.map(({ title, lines }) => [title, ...lines.map((line) => line.name)]);

test('a line has one share for each source, and loses it with the recipe', () => {
  const phone = phoneWith(curry, soup);
  expect(phone.line('onion').shares).toEqual([
    { recipeId: 'curry', title: 'curry', qty: 1 },
    { recipeId: 'soup', title: 'soup', qty: 0.5 },
  ]);
  expect(wordLine(phone.line('onion'), 'metric', 'soup')).toMatchObject({
    amount: '0.5 pc',
    hint: '1.5 pc in all',
  });
  expect(phone.remove(soup).line('onion')).toMatchObject({
    qty: 1,
    shares: [{ recipeId: 'curry' }],
  });
});

test('a recipe added twice counts once, with the later servings', () => {
  expect(phoneWith(curry).add(curry, 4).shown()).toEqual(['chicken 400 g', 'onion 2 pc', 'salt']);
});

describe('with a staple and a manual item', () => {
  const phone = phoneWith(curry, soup).type('éclairs', '2').type('foil').tap('carrot');
  phone.stapleIds = ['salt'];

  test('aisles follow the order of the shop, with the units of one ingredient side by side', () => {
    expect(names(sectionsByAisle(phone.lines(), moveAisle([], 'Meat', 0)))).toEqual([
      ['Meat', 'chicken'],
      ['Fruit and vegetables', 'carrot', 'onion', 'onion'],
      ['Other', 'éclairs', 'foil'],
      ['Check at home', 'salt'],
    ]);
  });

  test('a shared line is under each of its recipes', () => {
    expect(names(sectionsByRecipe(phone.lines(), [soup, curry]))).toEqual([
      ['soup', 'carrot', 'onion', 'onion'],
      ['curry', 'chicken', 'onion'],
      ['Added by you', 'éclairs', 'foil'],
      ['Check at home', 'salt'],
    ]);
  });

  test('progress leaves the staple out', () => {
    expect(shopProgress(phone.lines())).toEqual({ bought: 1, total: 6 });
  });

  test('the text holds what is left to buy', () => {
    expect(listAsText(sectionsByAisle(phone.lines(), []), 'us').split('\n\n')).toEqual([
      'Shopping list',
      'Fruit and vegetables\n- Onion: 3.5 oz\n- Onion: 1.5 pc (buy 2)',
      'Meat\n- Chicken: 7.1 oz',
      'Other\n- éclairs: 2\n- foil',
      'Check at home\n- Salt',
    ]);
  });
});

test('the text asks only for the rest of a line that is short', () => {
  const lines = phoneWith(curry).tap('chicken').add(curry, 3).lines();
  expect(listAsText(sectionsByAisle(lines, []), 'metric')).toContain('- Chicken: 100 g more');
});
