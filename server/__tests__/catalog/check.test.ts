import { CUT_ONION, fault, faultsOf, fry, read, recipeFile, STIR_FRY } from './kitchen';

const TOFU = fry('@tofu{300%g}');
const MARINATE = 'prep | Put the @chicken{300%g} in a #bowl{}. ~{2%min}';
const PREHEAT = 'oven | Heat the oven to 200 °C. ~{10%min}';

describe('doneness', () => {
  test.each([
    ['@chicken{300%g}', 'to 74 °C'],
    ['@beef mince{300%g}', 'to 71 °C'],
    ['@beef{300%g}', 'to 63 °C, then rest it'],
    ['@beef{300%g}', 'until it falls apart'],
    ['@beef{300%g}(strips)', 'until no pink remains'],
    ['@salmon{300%g}', 'to 63 °C'],
    ['@prawns{300%g} and @egg{1}', 'until opaque and set'],
  ])('%s may be cooked %s', async (food, test) => {
    expect(await faultsOf([fry(food, test)])).toEqual([]);
  });

  test.each([
    ['@chicken{300%g}', 'to 71 °C', '74 °C'],
    ['@chicken{300%g}(strips)', 'until no pink remains', '74 °C'],
    ['@chicken{300%g}', 'at 180 °C', '74 °C'],
    ['@turkey mince{300%g}', 'to 71 °C', '74 °C'],
    ['@beef mince{300%g}', 'until no pink remains', '71 °C'],
    ['@beef{300%g}', 'until no pink remains', '63 °C'],
    ['@beef{300%g}', 'to 63 °C', 'rest'],
    ['@salmon{300%g} and @egg{1}', 'until set, at 63 °C', '71 °C'],
  ])('%s may not be cooked %s', async (food, test, reason) => {
    expect(await faultsOf([fry(food, test)])).toEqual([fault('[- 1', reason)]);
  });

  test.each([
    [
      'it is never done',
      [MARINATE, 'stove after 1 | Fry in a #pan{}. ~{5%min}'],
      2,
      'never cooked',
    ],
    [
      'it is done without heat',
      [MARINATE, 'wait after 1 done | Leave to 74 °C. ~{5%min}'],
      2,
      'heats',
    ],
    [
      'it joins after the cooking',
      [TOFU, 'assemble after 1 | Add the @salmon{50%g}. ~{1%min}'],
      2,
      'Raw salmon',
    ],
    [
      'its marinade becomes the dressing',
      [
        MARINATE,
        'prep after 1 | Stir @honey{1%tsp} into the marinade. ~{1%min}',
        'stove after 1 done | Fry in a #pan{} to 74 °C. ~{5%min}',
        'assemble after 2 3 | Dress it. ~{1%min}',
      ],
      2,
      'never cooked',
    ],
    [
      'a later step refills its bowl',
      [
        MARINATE,
        'stove after 1 done | Fry in a #pan{} to 74 °C. ~{5%min}',
        'assemble after 2 | Toss in the #bowl{}. ~{1%min}',
      ],
      3,
      'bowl held raw chicken',
    ],
    [
      'the cooking step refills its bowl',
      [MARINATE, 'stove done | Fry in a #pan{} to 74 °C and return it to the #bowl{}. ~{5%min}'],
      2,
      'bowl held raw',
    ],
  ])('raw food is refused when %s', async (_name, steps, order, reason) => {
    expect(await faultsOf(steps)).toEqual([fault(`[- ${order}`, reason)]);
  });

  test('food may come from its raw bowl, and stay in the vessel that cooked it', async () => {
    const steps = [
      MARINATE,
      'stove done | Fry in a #pan{}, with the marinade from the #bowl{}, to 74 °C. ~{5%min}',
      'assemble | Toss in the #pan{}, then in a #second bowl{}. ~{1%min}',
    ];
    expect(await faultsOf(steps)).toEqual([]);
  });

  test('a kit stays raw, and says how to cook it through', async () => {
    const kit = { kit: true, freezer: 90 };
    expect(await faultsOf([MARINATE], kit)).toEqual([]);
    expect(await faultsOf([MARINATE], { ...kit, reheat: 'Fry until golden.' })).toEqual([
      fault('reheat', '74 °C'),
    ]);
    expect(
      await faultsOf([CUT_ONION], { ...kit, kind: 'side', freezer: 30, reheat: 'Fry.' })
    ).toEqual([fault('reheat', 'until')]);
  });
});

describe('keep days', () => {
  const boil = (food) => [`stove done | Boil ${food} in a #pot{} to 74 °C. ~{9%min}`];

  test.each([
    ['poultry', boil('@chicken{300%g}'), {}, 4, 60],
    ['poultry-in-sauce', boil('@chicken{300%g}'), { traits: 'curry' }, 4, 30],
    ['poultry-in-sauce', boil('@chicken{300%g}'), { safety: 'poultry-in-sauce' }, 4, 30],
    ['meat', boil('@beef{300%g}'), {}, 4, 60],
    ['fish', boil('@beef{300%g} and @prawns{50%g}'), { traits: 'stew' }, 3, 30],
    ['stew', boil('@tofu{300%g}'), { traits: 'soup' }, 4, 60],
    ['vegetables', boil('@tofu{300%g}'), {}, 4, 30],
    ['egg', boil('@eggs{4}'), {}, 3, 60],
    ['boiled-egg', boil('@eggs{4} in their shells'), {}, 4, null],
    ['pasta', boil('@penne{200%g}'), {}, 3, 30],
    ['rice', boil('@beef{300%g} and @rice{20%g}'), { safety: 'meat' }, 1, 30],
    ['mayonnaise', [TOFU, 'assemble after 1 | Add @mayonnaise{1%tbsp}. ~{1%min}'], {}, 3, null],
    ['uncooked', [TOFU, 'assemble after 1 | Add @onion{1}. ~{1%min}'], {}, 3, null],
    ['pickle', [CUT_ONION], { traits: 'pickle', kind: 'side' }, 4, null],
    ['kit-meat', [MARINATE], { kit: true }, 1, 90],
    ['kit-fish', ['prep | Bag @beef{200%g} and @salmon{90%g}. ~{1%min}'], { kit: true }, 1, 60],
    ['kit-vegetarian', ['prep | Bag @tofu{300%g}. ~{1%min}'], { kit: true }, 1, 30],
  ])('a dish of class %s keeps to its ceilings', async (name, steps, head, fridge, freezer) => {
    expect(await faultsOf(steps, { ...head, fridge, freezer: freezer ?? 'no' })).toEqual([]);
    expect(
      await faultsOf(steps, { ...head, fridge: fridge + 1, freezer: (freezer ?? 0) + 1 })
    ).toEqual([fault('fridge', `allows ${fridge} at most`), fault('freezer', `"${name}"`)]);
  });
});

test.each([
  [[CUT_ONION, TOFU], 1, 'Nothing follows'],
  [['stove | Fry @tofu{300%g}. ~{5%min}'], 1, 'Name the #pan{}'],
  [['microwave | Heat @tofu{300%g} in a #bowl{}. ~{5%min}'], 1, '#heatproof bowl{}'],
  [['microwave | Heat @tofu{300%g} in a #heatproof bowl{} under foil. ~{5%min}'], 1, 'Metal'],
  [['microwave | Heat @tofu{300%g} in a #heatproof bowl{} for 5 minutes. ~{5%min}'], 1, 'wattage'],
  [['oven | Bake @tofu{300%g} on a #tray{} at 200 °C. ~{5%min}'], 1, 'Heat the oven'],
  [[PREHEAT, 'oven | Bake @tofu{300%g}. ~{5%min}'], 2, 'goes in the oven'],
  [
    ['oven | Heat the oven. ~{9%min}', 'oven | Bake @tofu{300%g} on a #tray{}. ~{5%min}'],
    1,
    'temperature',
  ],
  [[TOFU, 'wait after 1 | Simmer. ~{20%min}'], 2, 'holds its vessel'],
  [[fry('@tofu{300%g} from the #board{}')], 1, 'Only prep and assemble'],
  [[fry('@tofu{300%g} from a #small bowl{} and a #large bowl{}')], 1, 'same vessel'],
  [[fry('@tofu{300%g} in a #second pan{}, a #third pan{} and')], 1, 'a kitchen has 2'],
  [[fry('@tofu{300%g} and 2 tbsp of oil')], 1, '"2 tbsp" would not scale'],
  [[fry('@tofu{300%g}, shaped into 6 patties,')], 1, 'would not scale'],
  [
    [
      'stove stand 0 | Fry @tofu{300%g} in a #pan{}. ~{5%min}',
      'prep after 1 | Crumble half. ~{2%min}',
      'prep after 1 | Slice half. ~{2%min}',
      'assemble after 2 3 | Mix. ~{1%min}',
    ],
    1,
    'cannot start within 0 minutes',
  ],
])('untrue steps are refused: %j', async (steps, order, reason) => {
  expect(await faultsOf(steps)).toContainEqual(fault(`[- ${order}`, reason));
});

test.each([
  'in 2 cm cubes',
  'shaped into 3 patties per serving',
  'a tablespoon at a time',
  'as pressed in a 900 g loaf tin',
  'with 1 tsp of the filling',
])('"%s" is true at any servings', async (words) => {
  expect(await faultsOf([fry(`@tofu{300%g}, ${words},`)])).toEqual([]);
});

test.each([
  [[TOFU], { reheat: 'Heat until hot.' }, 'reheat', '74 °C'],
  [[TOFU], { reheat: 'Eat cold, or warm it gently.' }, 'reheat', '74 °C'],
  [[fry('@rice{200%g}')], { reheat: 'Heat to 74 °C.' }, 'reheat', 'only once'],
  [[TOFU], { lunchbox: true, traits: 'soup' }, 'lunchbox', 'soup'],
  [[TOFU], { traits: 'fish-pieces' }, 'traits', 'group fish'],
  [[TOFU], { traits: undefined }, 'title', 'at least one'],
  [STIR_FRY, { title: 'Vegan supper' }, 'title', 'not all vegan'],
  [STIR_FRY, { kind: 'vegetable' }, 'kind', 'too much meat'],
  [[fry('@tofu{3%kg}')], {}, 'servings', 'weighs 1500 g'],
  [[fry('@tofu{30%g}')], {}, 'servings', 'weighs 15 g'],
  [[fry('@tofu{300%g} and @soy sauce{6%tbsp}')], {}, 'servings', 'Use less soy sauce'],
])('a dish that is not what it says is refused (%#)', async (steps, head, at, reason) => {
  expect(await faultsOf(steps, head)).toEqual([fault(at, reason)]);
});

test.each(['Eat cold with warm bread.', 'Eat chilled. Do not reheat it in the microwave.'])(
  '"%s" needs no temperature',
  async (reheat) => {
    expect(await faultsOf([TOFU], { reheat })).toEqual([]);
  }
);

test.each([
  ['cool, box and refrigerate', 'serve cold', '[- 2', 'how to pack'],
  ['cool, box and refrigerate', 'cool and box', '[- 2', 'fridge or freezer'],
  ['cool, box', 'box', '[- 2', 'how to cool'],
  ['@salt{}', 'love', 'servings', 'almost no salt'],
])('a last step with "%s" changed to "%s" is refused', async (words, others, at, reason) => {
  const { faults } = await read({
    'recipes/supper.cook': recipeFile([TOFU]).replace(words, others),
  });
  expect(faults).toEqual([fault(at, reason)]);
});
