import { featuresShowing, newThisWeek, recipesPublished } from '../../src/discover/schedule';
import { shelvesOf } from '../../src/discover/shelves';
import { feature, recipe, titles } from './support';

test.each([
  ['2027-01-04', '2027-01-10', false, '2027-01-03', false],
  ['2027-01-04', '2027-01-10', false, '2027-01-04', true],
  ['2027-01-04', '2027-01-10', false, '2027-01-10', true],
  ['2027-01-04', '2027-01-10', false, '2027-01-11', false],
  ['2027-01-04', '2027-01-10', false, '2028-01-05', false],
  ['2027-01-04', '2027-01-10', true, '2040-01-10', true],
  ['2027-01-04', '2027-01-10', true, '2026-01-05', false],
  ['2026-12-28', '2027-01-03', true, '2031-01-03', true],
  ['2026-12-28', '2027-01-03', true, '2031-12-28', true],
  ['2026-12-28', '2027-01-03', true, '2026-01-02', false],
  ['2026-12-28', '2027-01-03', true, '2031-01-04', false],
  ['2028-02-23', '2028-02-29', true, '2029-02-28', true],
  ['2028-02-23', '2028-02-29', true, '2029-03-01', false],
  ['2027-02-22', '2027-02-28', true, '2028-02-29', true],
  ['2027-02-22', '2027-02-28', true, '2028-03-01', false],
])('a feature from %s to %s (yearly: %s) on %s shows: %s', (from, to, yearly, day, shows) => {
  expect(featuresShowing([feature('a', from, to, yearly)], day)).toHaveLength(shows ? 1 : 0);
});

test('the feature whose present run began last leads, whatever its first year', () => {
  const features = [
    feature('month', '2030-03-01', '2030-03-31'),
    feature('week', '2020-03-08', '2020-03-14', true),
  ];
  expect(featuresShowing(features, '2030-03-09').map(({ id }) => id)).toEqual(['week', 'month']);
});

test('a recipe appears on its date and is new for seven days', () => {
  const days = ['2026-12-30', '2026-12-31', '2027-01-06', '2027-01-07'];
  const published = recipesPublished(
    days.map((day) => recipe(day, [], { publishedAt: day })),
    '2027-01-06'
  );
  expect(titles(published)).toEqual(['2027-01-06', '2026-12-31', '2026-12-30']);
  expect(titles(newThisWeek(published, '2027-01-06'))).toEqual(['2027-01-06', '2026-12-31']);
});

test("shelves follow the editor's order, and open on different dishes", () => {
  const recipes = [...'abcdefg'].map((title) =>
    recipe(title, [], { categoryIds: ['soups', 'quick'] })
  );
  const categories = [
    { id: 'soups', name: 'Soups', order: 2 },
    { id: 'quick', name: 'Quick', order: 1 },
  ];
  const previews = shelvesOf(recipes, categories, '2030-01-01').map(({ id, preview }) => [
    id,
    titles(preview).join(''),
  ]);
  expect(previews).toEqual([
    ['new', ''],
    ['quick', 'abcdefg'],
    ['soups', 'defabcg'],
    ['all', 'gabcdef'],
  ]);
});
