import { shortages } from '@meal-prep/core/planner/kitchen';
import { withMinutesFor } from '@meal-prep/core/planner/minutes';
import { recipe, ROOMY, TINY } from './support/recipes';

const dish = {
  ...recipe(
    'dish',
    ['prep', 5, ['board'], 'plain'],
    ['microwave', 5, ['heatproof-bowl'], 'plain'],
    ['prep', 2, ['bowl', 'bowl#2'], 'dish']
  ),
  baseServings: 4,
};

test.each([
  [4, 600, [5, 5, 2]],
  [8, 600, [10, 10, 2]],
  [2, 600, [3, 4, 2]],
  [4, 900, [5, 4, 2]],
  [4, 500, [5, 6, 2]],
  [1, 1500, [2, 1, 2]],
])('%i servings at %i W take %j minutes', (servings, watts, minutes) => {
  expect(withMinutesFor(dish, servings, watts).steps.map((step) => step.minutes)).toEqual(minutes);
});

test('a recipe says what the kitchen lacks', () => {
  expect(shortages(dish, ROOMY)).toEqual([]);
  expect(shortages(dish, { ...TINY, 'heatproof-bowl': 0 })).toEqual([
    { vessel: 'bowl', needed: 2, owned: 1 },
    { vessel: 'heatproof-bowl', needed: 1, owned: 0 },
  ]);
});
