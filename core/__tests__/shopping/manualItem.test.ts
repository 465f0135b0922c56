import { manualItemSchema } from '@meal-prep/core/shopping/manualItem';
import { knownItems, recogniseItem, suggestItems } from '@meal-prep/core/shopping/suggestions';
import { ingredient, phoneWith } from './support';

const read = (form) =>
  manualItemSchema.safeParse({ name: 'milk', quantity: '', unit: '', aisle: 'Other', ...form });

test.each([
  '7UP',
  '2 for 1 pizza',
  'crème fraîche',
  '醤油',
  'حليب',
  '<b>foil</b>',
  'a'.repeat(60),
  '👨‍👩‍👧‍👦'.repeat(60),
])('the name %s is kept as typed', (name) =>
  expect(read({ name: ` ${name} ` }).data.name).toBe(name)
);

test.each([
  [{ name: '   ' }, 'name', 'Enter a name.'],
  [{ name: '\u200b' }, 'name', 'Enter a name.'],
  [{ name: 'a'.repeat(61) }, 'name', 'Use 60 characters or fewer.'],
  [{ quantity: '0' }, 'quantity', 'Enter a quantity above 0, or leave it empty.'],
  [{ quantity: '500g', unit: 'kg' }, 'unit', 'The quantity is already in g.'],
  [{ unit: 'u'.repeat(21) }, 'unit', 'Use 20 characters or fewer.'],
])('%j is refused beside its field', (form, field, message) => {
  expect(read(form).error.issues).toMatchObject([{ path: [field], message }]);
});

test('a manual amount is not rounded', () => {
  expect(
    phoneWith().type('cream', '0,3', 'l').type('eggs', '6').type('rice', '500g').shown()
  ).toEqual(['cream 0.3 l', 'eggs 6', 'rice 500 g']);
});

test('adding an item again adds to it, or wants it anew once bought', () => {
  const phone = phoneWith().type('milk', '0.1', 'l').type('Milk', '0.2', 'L');
  expect(phone.shown()).toEqual(['milk 0.3 l']);
  expect(phone.tap('milk').type('milk', '2', 'l').shown()).toEqual(['milk 2 l']);
  expect(phone.type('milk', '1', 'pint').shown()).toEqual(['milk 1 pint', 'milk 2 l']);
});

describe('known items', () => {
  const known = knownItems(phoneWith().type('Bin bags').delete('Bin bags').state.items.values(), [
    ingredient('butter', { aisle: 'Dairy and eggs' }),
    ingredient('salted butter'),
    ingredient('butternut squash'),
    ingredient('aubergine', { otherNames: ['eggplant'] }),
    ingredient('tomato'),
    ingredient('crème fraîche'),
    ingredient('water'),
  ]);

  test.each([
    ['But', ['Butter', 'Butternut squash', 'Salted butter']],
    ['eggp', ['Aubergine']],
    ['creme', ['Crème fraîche']],
    ['bin', ['Bin bags']],
    ['utter', []],
    ['water', []],
    [' ', []],
  ])('%j suggests %j', (typed, names) => {
    expect(suggestItems(known, typed).map(({ name }) => name)).toEqual(names);
  });

  test.each([
    ['Butter ', 'butter'],
    ['tomatoes', 'tomato'],
    ['eggplants', 'aubergine'],
    ['peanut butter', undefined],
    ['', undefined],
  ])('%j is recognised as %s', (typed, id) => {
    expect(recogniseItem(known, typed)?.ingredientId).toBe(id);
  });
});
