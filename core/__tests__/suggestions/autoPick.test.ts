import { DISH_KINDS } from '@meal-prep/core/catalog/vocabulary';
import { autoPick, PICK_TAGS, pickRequestSchema } from '@meal-prep/core/suggestions/autoPick';
import fc from 'fast-check';

const pick = (recipes, request) =>
  autoPick(
    recipes,
    pickRequestSchema.parse(request),
    { avoidsRecipe: (recipe) => recipe.avoided },
    () => 0.5
  );

test('picks are distinct, never avoided, and match a tag while the supply lasts', () => {
  const tags = fc.subarray([...PICK_TAGS]);
  const dish = fc.record({ kind: fc.constantFrom(...DISH_KINDS), tags, avoided: fc.boolean() });
  fc.assert(
    fc.property(
      fc.array(dish, { maxLength: 20 }),
      tags,
      fc.integer({ min: 1, max: 6 }),
      (dishes, wanted, count) => {
        const recipes = dishes.map((one, index) => ({ ...one, id: String(index) }));
        const allowed = recipes.filter(({ avoided }) => !avoided);
        const matching = (list) =>
          list.filter((recipe) => wanted.some((tag) => recipe.tags.includes(tag))).length;
        const picked = pick(recipes, { count, tags: wanted, history: [['0', '1']] }).recipeIds.map(
          (id) => recipes[id]
        );
        expect(new Set(picked).size).toBe(Math.min(count, allowed.length));
        expect(allowed).toEqual(expect.arrayContaining(picked));
        expect(matching(picked)).toBe(Math.min(count, matching(allowed)));
      }
    ),
    { seed: 1, numRuns: 300 }
  );
});

test('the mix of kinds gives way first, then the history, then the tags', () => {
  const recipes = [
    { id: 'a', kind: 'main', tags: ['fish'] },
    { id: 'b', kind: 'main', tags: ['fish'] },
    { id: 'recent', kind: 'side', tags: ['fish'] },
    { id: 'untagged', kind: 'vegetable', tags: [] },
  ];
  const relaxed = (count) =>
    pick(recipes, { count, tags: ['fish'], history: [['recent']] }).relaxed;
  expect([1, 2, 3, 4].map(relaxed)).toEqual([
    [],
    ['kinds'],
    ['kinds', 'history'],
    ['history', 'tags'],
  ]);
});
