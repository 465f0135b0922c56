import fc from 'fast-check';
import { FOOD_WORDS } from '../../src/discover/search/foodWords';
import { asksToAvoid } from '../../src/discover/search/query';
import { search, searchIngredients } from '../../src/discover/search/search';
import { createSearchIndex, indexingTasks } from '../../src/discover/search/searchIndex';
import { ingredient, recipe, titles } from './support';

const RECIPES = [
  recipe('Pasta bake', ['tinned tuna', 'Cheddar', 'spring onion']),
  recipe('Chicken and spinach curry', ['chicken thigh', 'spinach']),
  recipe('Pumpkin purée', ['pumpkin', 'butter']),
  recipe('Pork stir-fry', ['pork', 'broccoli', 'green beans']),
  recipe('Broccoli soup', ['broccoli', 'mustard']),
  recipe('Chickpea stew', ['tinned chickpeas', 'tomato', 'chilli']),
  recipe('Ratatouille', ['aubergine', 'tomato']),
  recipe('Miso aubergine', ['aubergine']),
  recipe('Eggplant dip', ['aubergine']),
  recipe('Tuna patties', ['tinned tuna', 'egg', 'nori'], { tags: ['freezer-prep'] }),
  recipe("Shepherd's pie", ['beef', 'peas'], { tags: ['lunchbox'] }),
  recipe('Beef meatballs', ['beef', 'pearl barley']),
];

const FIELDS = {
  aubergine: { otherNames: ['eggplant'] },
  'spring onion': { otherNames: ['scallion', 'green onion'] },
  'tinned chickpeas': { otherNames: ['garbanzo beans'] },
  Cheddar: { contains: ['cheese'] },
};
const USED = RECIPES.flatMap(({ ingredients }) => ingredients.map(({ name }) => name));
const TABLE = [...new Set([...USED, 'cheese', 'pear', 'chicken'])].map((name) =>
  ingredient(name, FIELDS[name])
);

const index = createSearchIndex();
indexingTasks(index, RECIPES, TABLE).forEach((task) => task());
const find = (query) => titles(search(index, query).recipes);

test.each([
  ['curry chicken', ['Chicken and spinach curry']],
  ['  CHICKEN,  with curries! ', ['Chicken and spinach curry']],
  ['puree', ['Pumpkin purée']],
  ['pure\u0301e', ['Pumpkin purée']],
  ['stir fry', ['Pork stir-fry']],
  ['stirfry', ['Pork stir-fry']],
  ['meat balls', ['Beef meatballs']],
  ['shepherd’s', ["Shepherd's pie"]],
  ['tomatoes', ['Chickpea stew', 'Ratatouille']],
  ['chillies', ['Chickpea stew']],
  ['chick', ['Chicken and spinach curry', 'Chickpea stew']],
  ['tuna', ['Tuna patties', 'Pasta bake']],
  ['green onion', ['Pasta bake']],
  ['green', ['Pork stir-fry']],
  ['garbanzo', ['Chickpea stew']],
  ['cheese', ['Pasta bake']],
  ['lunchbox beef', ["Shepherd's pie"]],
])('"%s" finds %j', (query, expected) => {
  expect(find(query)).toEqual(expected);
  expect(search(index, query).correctedQuery).toBeNull();
});

test.each(['brocoli', 'borccoli', 'brocolli', 'brocol'])(
  '"%s" is understood as broccoli',
  (typo) => {
    expect(find(typo)).toEqual(['Broccoli soup', 'Pork stir-fry']);
    expect(search(index, typo).correctedQuery).toBe('broccoli');
  }
);

test('two names of one food find the same dishes in the same order', () => {
  expect(find('aubergine')).toEqual(['Miso aubergine', 'Eggplant dip', 'Ratatouille']);
  expect(find('eggplant')).toEqual(find('aubergine'));
});

test('a whole food is not taken for the start of another', () => {
  expect(find('egg')).toEqual(['Tuna patties']);
  expect(find('pea')).toEqual(["Shepherd's pie"]);
  expect(find('pear')).toEqual([]);
});

test.each(['custard', 'batter', 'beer', 'port', 'potato', 'paste', 'pasty'])(
  '"%s" is not turned into another food',
  (food) => expect(find(food)).toEqual([])
);

test('no food that it knows is ever corrected', () => {
  const corrected = [...FOOD_WORDS, ...USED].filter((food) => search(index, food).correctedQuery);
  expect(corrected).toEqual([]);
});

test('a dish stays among the results at every keystroke of its title', () => {
  for (const { title } of RECIPES.filter(({ id }) => id !== 'eggplant-dip')) {
    for (let end = 1; end <= title.length; end++) {
      expect([title.slice(0, end), find(title.slice(0, end))]).toEqual([
        expect.anything(),
        expect.arrayContaining([title]),
      ]);
    }
  }
});

test.each([
  ['pumpkin zzz tuna', 'pumpkin'],
  ['tuma bake', 'tuna bake'],
  ['custard', null],
])('"%s" finds nothing, and offers %j', (query, otherQuery) => {
  expect(search(index, query)).toMatchObject({ recipes: [], otherQuery });
});

test.each(['egg free', 'egg-free', 'no egg', 'patties without egg'])(
  '"%s" finds no dish with egg',
  (query) => {
    expect([find(query), asksToAvoid(query)]).toEqual([[], true]);
  }
);

test('any text is a query, and finds no dish twice', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 200 }),
    fc.constantFrom('__proto__', 'constructor')
  );
  fc.assert(
    fc.property(text, (query) => new Set(find(query)).size === find(query).length),
    { seed: 5 }
  );
  expect(find('寿司')).toEqual([]);
});

test('ingredients are found by any name, the general one first', () => {
  const names = (query) => searchIngredients(index, query).map(({ name }) => name);
  expect(names('chicken')).toEqual(['chicken', 'chicken thigh']);
  expect(names('scall')).toEqual(['spring onion']);
  expect(names('')).toEqual([]);
});
