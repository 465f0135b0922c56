import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import { bestCompanions, shortlistCompanions } from '../../src/discover/alongside';
import { byId } from '../../src/discover/catalog';
import { filterRecipes, sortRecipes, SWITCHES } from '../../src/discover/filters';
import { ingredient, recipe } from './support';

const recipes = fc.array(
  fc
    .record({
      totalMin: fc.integer({ min: 10, max: 20 }),
      fridgeDays: fc.integer({ min: 1, max: 5 }),
      freezerDays: fc.constantFrom(null, 30, 90),
      tags: fc.subarray(['microwave-only', 'no-oven', 'lunchbox', 'vegetarian']),
      publishedAt: fc.constantFrom('2026-12-31', '2027-01-01', '2027-10-01'),
    })
    .map((fields) => recipe('Dish', [], fields)),
  { maxLength: 40, size: 'max' }
);

test('filters combine, and their limits are inclusive', () => {
  const filters = fc.record({
    maxTotalMin: fc.constantFrom(null, 15),
    minKeepDays: fc.constantFrom(null, 3),
    switches: fc.subarray([...SWITCHES], { maxLength: 2 }),
  });
  fc.assert(
    fc.property(recipes, filters, (all, wanted) => {
      const passes = ({ totalMin, fridgeDays, freezerDays, tags }) =>
        totalMin <= (wanted.maxTotalMin ?? Infinity) &&
        fridgeDays >= (wanted.minKeepDays ?? 0) &&
        wanted.switches.every((name) => [...tags, freezerDays && 'freezable'].includes(name));
      expect(filterRecipes(all, wanted)).toEqual(all.filter(passes));
    }),
    { seed: 5 }
  );
});

test.each([
  ['newest', [(dish) => -new Date(dish.publishedAt)]],
  ['quickest', [(dish) => dish.totalMin]],
  ['longest-keeping', [(dish) => -dish.fridgeDays, (dish) => -(dish.freezerDays ?? 0)]],
])('sorting by %s is stable', (order, keys) => {
  fc.assert(
    fc.property(recipes, (all) => {
      expect(sortRecipes(all, order)).toEqual(sortBy(all, keys));
    }),
    { seed: 5 }
  );
});

test('cook alongside prefers few minutes and shared ingredients, and tap water is free', () => {
  const stew = recipe('Stew', ['carrot', 'onion'], { totalMin: 60 });
  const candidates = [
    stew,
    recipe('Exotic', ['okra', 'yam', 'lime']),
    recipe('Slow', ['carrot'], { totalMin: 180 }),
    recipe('Carrots', ['carrot', 'water']),
  ];
  const ingredients = byId([ingredient('water', { bought: false })]);
  const best = bestCompanions(shortlistCompanions(candidates, { recipes: [stew], ingredients }));
  expect(best.map((each) => [each.recipe.title, each.addedMin, each.newIngredients])).toEqual([
    ['Carrots', 10, 0],
    ['Exotic', 10, 3],
    ['Slow', 120, 0],
  ]);
});
