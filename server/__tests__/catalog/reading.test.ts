import fc from 'fast-check';
import {
  compile,
  compileText,
  CUT_ONION,
  fault,
  faultsOf,
  fry,
  read,
  recipeFile,
  STIR_FRY,
} from './kitchen';

const withTofu = (mention) => [fry(`@tofu{300%g} and ${mention}`)];

test('a recipe compiles to steps, amounts and all that follows from them', async () => {
  const head = { author: 'model', lunchbox: true, picture: 'pieces box #8a4a1c' };
  const { recipe, drawing } = await compileText(recipeFile(STIR_FRY, head));
  expect(recipe).toMatchObject({
    id: 'supper',
    tags: ['lunchbox', 'meat', 'no-oven'],
    allergens: ['gluten', 'soy'],
    categoryIds: ['mains', 'quick'],
    activeMin: 14,
    totalMin: 14,
    freezerDays: null,
    chillWithinMin: 120,
    modelWritten: true,
  });
  expect(recipe.ingredients.map((i) => [i.name, i.qty, i.unit, i.aisle, i.toTaste])).toEqual([
    ['onion', 1, 'pc', 'Fruit and vegetables', false],
    ['chicken', 200, 'g', 'Meat', false],
    ['soy sauce', 3, 'tsp', 'World foods', false],
    ['salt', null, 'tsp', 'Herbs and spices', true],
  ]);
  expect(recipe.steps[0].text).toBe('Slice the onion on the board.');
  expect(recipe.steps[2]).toMatchObject({
    kind: 'stove',
    toolIds: ['pan'],
    minutes: 8,
    dependsOn: [1, 2],
    amounts: [{ ingredientId: 'soy-sauce', qty: 3, unit: 'tsp' }],
  });
  expect(drawing).toMatchObject({ form: 'pieces', container: 'box', color: '#8a4a1c' });
  expect(drawing.ingredients[0]).toMatchObject({ grams: 150, cut: 'slices' });
});

test.each([
  ['@onion{½}', 0.5],
  ['@onions{1½}', 1.5],
  ['@Onion{1 1/2}', 1.5],
  ['@onion{0,5%pc}', 0.5],
  ['@garlic{2%cloves}', 2],
  ['@bay leaves{2}', 2],
  ['@black olive{20%g}', 20],
  ['@eggplant{0.25%kg}', 250],
  ['@water{0.5%l}', 500],
  ['@water{2%tbsp}', 30],
  ['@honey{10%ml}', 2],
  ['@honey{14%g}', 2],
  ['@honey{1%tsp} and more @honey{1%tbsp}', 4],
])('%s is %d of its usual unit', async (mention, qty) => {
  expect((await compile(withTofu(mention))).ingredients[1].qty).toBe(qty);
});

test.each([
  ['@unicorn mince{1%g}', 'Nearest: beef mince'],
  ['@mince{100%g}', 'not in ingredients.csv'],
  ['@onion{100%g}', 'counted in pc, 150 g each'],
  ['@aubergine{1}', 'measured in g'],
  ['@aubergine{1%cup}', 'measured in g'],
  ['@aubergine{1,500%g}', 'could be 1.5 or 1500'],
  ['@onion{1-2}', 'one number above 0'],
  ['@onion{1/0}', 'one number above 0'],
  ['@onion{}', 'an amount'],
  ['@onion{1}(chopped)', 'not a cut'],
  ['@honey {1%tsp}', 'not markup'],
  ['a #blender{}', 'plain words'],
  ['wait ~{2%min}', 'only timer'],
])('%s is refused at its step', async (mention, reason) => {
  expect(await faultsOf(withTofu(mention))).toContainEqual(fault('[- 1', reason));
});

test.each([
  [{ servings: 9 }, 'servings: 9', 'from 1 to 8'],
  [{ kind: 'pudding' }, 'kind:', 'main, side, vegetable'],
  [{ picture: 'pieces box red"/>' }, 'picture:', '#rrggbb'],
  [{ published: '01/09/2026' }, 'published:', 'YYYY-MM-DD'],
  [{ tip: 'Note: keep it' }, 'tip:', '"quotes"'],
  [{ lunchbx: true }, 'lunchbx:', 'not a known key'],
  [{ fridge: undefined }, 'title:', 'fridge: this is missing'],
  [{ categories: '[nope]' }, 'categories:', 'not one of mains'],
  [{ categories: '[vegan]' }, 'categories:', 'does not meet the rule'],
])('front matter %j is refused at its line', async (head, at, reason) => {
  expect(await faultsOf(STIR_FRY, head)).toEqual([fault(at, reason)]);
});

test('faults in the front matter and in several steps come at once', async () => {
  const steps = ['chop | Cut. ~{1%min}', 'prep after 2 | Cut @yam{1}.'];
  expect(await faultsOf(steps, { servings: 0 })).toEqual([
    fault('servings', 'from 1 to 8'),
    fault('[- 1', 'KIND is one of'),
    fault('[- 2', 'cannot be after 2'),
    fault('[- 2', 'only timer'),
    fault('[- 2', '"yam"'),
  ]);
});

test('a file reads the same however it was saved or typed', async () => {
  const text = recipeFile(STIR_FRY);
  const clean = await compileText(text);
  const habits = [
    (t) => t.replaceAll('74 °C', '74ºC'),
    (t) => t.replace('title: Supper', 'title: “Supper”'),
    (t) => t.replace('[mains]', 'mains'),
    (t) => t.replace('after 1 2', 'after 1, 2'),
    (t) => t.replace(' with the', '\nwith the'),
    (t) => t.replace('[- 2', '-- a note\n[- 2'),
    (t) => t.replaceAll(' the ', '\u00A0the '),
    (t) => t.replaceAll('\n', '  \n'),
    (t) => t.replaceAll('\n', '\r\n'),
    (t) => `\n${t}\n\n`,
    (t) => `\uFEFF${t}`,
  ];
  await fc.assert(
    fc.asyncProperty(fc.subarray(habits), async (chosen) => {
      expect(await compileText(chosen.reduce((t, habit) => habit(t), text))).toEqual(clean);
    }),
    { seed: 1, numRuns: 30 }
  );
});

test('a damaged file compiles or is refused at one of its lines, and never throws', async () => {
  const text = recipeFile(STIR_FRY);
  const junk = fc.constantFrom(...'@#~{}%()[]-:&*|=>"\n0'.split(''), '', '---', '[- 9');
  await fc.assert(
    fc.asyncProperty(fc.nat(text.length), fc.nat(12), junk, async (at, length, insert) => {
      const damaged = text.slice(0, at) + insert + text.slice(at + length);
      const { catalog, faults } = await read({ 'recipes/supper.cook': damaged });
      expect(catalog.recipes.length + faults.length).toBeGreaterThan(0);
      expect(faults.filter((found) => found.at === undefined)).toEqual([]);
    }),
    { seed: 1, numRuns: 200 }
  );
});

test.each([
  ['x'.repeat(40_000), 'limit of 32 KB'],
  [Buffer.from(recipeFile(STIR_FRY), 'latin1'), 'UTF-8'],
  ['Fry an onion.', 'front matter'],
])('a file that is not a recipe is refused (%#)', async (content, reason) => {
  expect((await read({ 'recipes/supper.cook': content })).faults).toEqual([fault('', reason)]);
});

test.each([
  ['@honey{1%tsp}', ['vegetarian']],
  ['@mayonnaise{1%tsp}', ['vegetarian']],
  ['@fish sauce{1%tsp}', []],
  ['@chicken stock{100%ml}', []],
  ['@soy sauce{1%tsp}', ['vegetarian', 'vegan']],
])('tofu with %s is %j', async (mention, diets) => {
  expect((await compile(withTofu(mention))).tags).toEqual([...diets, 'no-oven']);
});

test('an ingredient brings the allergens of what it contains', async () => {
  expect((await compile(withTofu('@mayonnaise{1%tsp}'))).allergens).toEqual(['egg', 'soy']);
});

describe('steps', () => {
  const residues = async (steps) => (await compile(steps)).steps.map((step) => step.residue);

  test('food is raw until it is done', async () => {
    expect(await residues(STIR_FRY)).toEqual(['plain', 'poultry', 'dish', 'dish']);
  });

  test('beaten egg is raw poultry, and so is all that is stirred into it', async () => {
    const steps = [
      'prep | Beat the @eggs{4} in a #bowl{}. ~{1%min}',
      'prep | Stir the @tofu{50%g} into the #bowl{}. ~{1%min}',
      'stove after 2 done | Fry in a #pan{} until set. ~{4%min}',
    ];
    expect(await residues(steps)).toEqual(['poultry', 'poultry', 'dish', 'dish']);
  });

  test('eggs in their shells are plain', async () => {
    const steps = ['stove done | Boil @eggs{4} in their shells in a #pot{} until hard. ~{9%min}'];
    expect(await residues(steps)).toEqual(['plain', 'plain']);
  });

  test('the board is plain for tofu, and dish for what has been cooked', async () => {
    const steps = [
      'prep | Cut the @tofu{300%g} on the #board{}. ~{1%min}',
      'stove after 1 | Fry it in a #pan{}. ~{4%min}',
      'prep after 2 | Slice it on the #board{}. ~{1%min}',
    ];
    expect(await residues(steps)).toEqual(['plain', 'dish', 'dish', 'dish']);
  });

  test('a sauced vessel is never passed on as plain', async () => {
    const steps = ['prep | Cut @tofu{300%g} on the #board{} into a #bowl{}. ~{1%min}'];
    expect((await residues(steps))[0]).toBe('dish');
  });

  test('a bake follows its preheat, keeps its temperature and holds its tray until packed', async () => {
    const { steps } = await compile([
      'oven | Heat the oven to 200C (180C fan). ~{10%min}',
      'prep | Lay @tofu{300%g} in a #baking dish{}. ~{2%min}',
      'oven | Bake in the #baking dish{}. ~{20%min}',
    ]);
    expect(steps[0]).toMatchObject({ ovenC: 200, maxStandMin: 20 });
    expect(steps[2]).toMatchObject({ ovenC: 200, maxStandMin: 5, dependsOn: [1, 2] });
    expect(steps[3].toolIds).toEqual(['tray']);
  });

  test('cooked food is packed from its pan, not from the bowl that it came from raw', async () => {
    const { steps } = await compile([
      'prep | Beat the @eggs{4} in a #bowl{}. ~{1%min}',
      'stove done | Heat a #pan{} and stir in the eggs from the #bowl{} until set. ~{4%min}',
    ]);
    expect(steps[2].toolIds).toEqual(['pan']);
  });

  test('a wait overlaps other work in the total time', async () => {
    const recipe = await compile([
      'stove stand 0 | Boil @rice{150%g} in a #saucepan{}. ~{3%min}',
      'wait | Simmer in the #saucepan{}. ~{12%min}',
      CUT_ONION,
      'assemble after 1 2 3 | Mix in a #bowl{} and a #second bowl{}. ~{1%min}',
    ]);
    expect(recipe).toMatchObject({ activeMin: 7, totalMin: 17, chillWithinMin: 60 });
    expect(recipe.steps[3]).toMatchObject({
      dependsOn: [2, 3],
      toolIds: ['bowl', 'bowl#2', 'pot'],
    });
  });
});
