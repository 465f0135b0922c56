import { comparePlans } from '@meal-prep/core/planner/compare';
import { planAlone, planInTurn, planMerged } from '@meal-prep/core/planner/plan';
import { washingAdvice } from '@meal-prep/core/planner/washing';
import sessions from '../../../bench/planner/sessions.json';
import { eggs, indexOf, recipe, ROOMY, salad, slotOf, stew, TINY } from './support/recipes';
import { faults, keepsBoardOrder, lateMinutes } from './support/validate';

describe('the merged plan', () => {
  test('works on one dish while another waits, and so beats separate time', () => {
    const { merged, separate } = comparePlans([stew, salad], ROOMY);
    expect(separate).toEqual({ minutes: 43, washes: 4 });
    expect(merged).toMatchObject({ minutes: 40, washes: 3, inTurn: false });
    expect(slotOf(merged, 'salad', 2).parallel).toBe(true);
    expect(keepsBoardOrder([stew, salad], merged)).toBe(true);
  });

  test('lights the oven late enough that it does not stand hot and empty', () => {
    const roast = recipe(
      'roast',
      ['oven', 10, [], 'plain', { ovenC: 200, maxStandMin: 15 }],
      ['wait', 60, ['tray'], 'poultry', { dependsOn: [] }],
      ['oven', 30, ['tray'], 'dish', { ovenC: 200, dependsOn: [1, 2] }]
    );
    expect(planAlone(roast).minutes).toBe(90);
    expect(slotOf(planAlone(roast), 'roast', 1).slotStartMin).toBe(35);
  });

  test('shares the oven only at one heat', () => {
    const bake = (id, ovenC) => recipe(id, ['oven', 20, ['tray'], 'dish', { ovenC }]);
    expect(planMerged([bake('a', 180), bake('b', 180)], ROOMY).minutes).toBe(20);
    expect(planMerged([bake('a', 180), bake('b', 200)], ROOMY).minutes).toBe(40);
  });

  test('gives way to one after another when the order of the board makes it slower', () => {
    const { recipes, kitchen } = sessions.find(({ id }) => id === '2-11');
    expect(planMerged(recipes, kitchen).minutes).toBe(87);
    expect(comparePlans(recipes, kitchen).merged).toMatchObject({ minutes: 83, inTurn: true });
  });

  test('washes the board for a garnish cut after the meat', () => {
    const garnished = recipe(
      'garnished',
      ['prep', 3, ['board'], 'poultry'],
      ['oven', 25, ['tray'], 'dish', { ovenC: 200 }],
      ['prep', 1, ['board'], 'plain']
    );
    const plan = planMerged([garnished, salad], ROOMY);
    const advice = washingAdvice([garnished, salad], ROOMY, plan.steps);
    expect(plan).toMatchObject({ minutes: 29, washes: 4, inTurn: false });
    const [first] = [indexOf(plan, 'salad', 1), indexOf(plan, 'garnished', 3)].sort(
      (a, b) => a - b
    );
    expect(advice.steps[first].wash).toEqual(['board']);
  });

  test('plans an extra wash when two recipes need the only pot across the order of the board', () => {
    const potful = (id) =>
      recipe(
        id,
        ['stove', 2, ['pot'], 'dish'],
        ['prep', 2, ['board'], 'plain'],
        ['prep', 2, ['board'], 'meat'],
        ['stove', 2, ['pot'], 'dish']
      );
    const recipes = [potful('a'), potful('b')];
    const plan = planMerged(recipes, TINY);
    expect(faults(recipes, TINY, plan)).toEqual([]);
    expect(plan).toMatchObject({ minutes: 16, washes: 4, cyclicRecipeIds: [] });
  });

  test('lets food stand as little as it can when its own limits conflict', () => {
    const hurried = recipe(
      'hurried',
      ['stove', 2, ['pan'], 'dish', { maxStandMin: 0 }],
      ['assemble', 5, [], 'dish'],
      ['assemble', 1, [], 'dish', { dependsOn: [1] }]
    );
    expect(lateMinutes([hurried, eggs], planMerged([hurried, eggs], ROOMY))).toBe(1);
  });

  test('falls back to one after another on a cycle, and names the recipe', () => {
    const knot = recipe(
      'knot',
      ['prep', 2, [], 'plain', { dependsOn: [2] }],
      ['wait', 5, [], 'plain']
    );
    const { merged } = comparePlans([knot, salad], ROOMY);
    expect(merged).toMatchObject({ minutes: 16, inTurn: true, cyclicRecipeIds: ['knot'] });
    expect(planMerged([knot, salad], ROOMY)).toEqual(merged);
  });

  test('of nothing is empty', () => {
    expect(planMerged([], ROOMY)).toMatchObject({ steps: [], minutes: 0, washes: 0 });
  });
});

describe('washing advice', () => {
  test('reuses a pot that only boiled water, and washes one that held a dish', () => {
    const potAdvice = (recipes) => {
      const { steps, atEnd } = washingAdvice(recipes, TINY, planInTurn(recipes, TINY).steps);
      const count = (kind) => steps.filter((step) => step[kind].includes('pot')).length;
      return { wash: count('wash'), reuse: count('reuse'), atEnd };
    };
    expect(potAdvice([eggs, stew])).toEqual({ wash: 0, reuse: 1, atEnd: ['board', 'pot'] });
    expect(potAdvice([stew, eggs])).toEqual({ wash: 1, reuse: 0, atEnd: ['board', 'pot'] });
  });

  test('has hands washed after the last raw step in a row', () => {
    const kit = recipe(
      'kit',
      ['prep', 2, ['board'], 'meat'],
      ['prep', 2, ['bowl'], 'meat'],
      ['assemble', 1, [], 'dish']
    );
    const { steps } = washingAdvice([kit], ROOMY, planAlone(kit).steps);
    expect(steps.map((step) => step.washHandsAfter)).toEqual([false, true, false]);
  });
});

describe('planning again', () => {
  const slot = (recipeId, stepOrder, slotStartMin, slotEndMin) => ({
    recipeId,
    stepOrder,
    slotStartMin,
    slotEndMin,
  });
  const boiling = [slot('eggs', 1, 0, 6), slot('eggs', 2, 6, 7), slot('eggs', 3, 7, 15)];

  test('leaves a long step for later when it would keep the cook from the eggs', () => {
    const plan = planMerged([eggs, salad], ROOMY, { nowMin: 12, started: boiling });
    expect(plan.steps[3]).toMatchObject({ recipeId: 'eggs', slotStartMin: 15 });
  });

  test('serves overdue food first, after the step on screen', () => {
    const started = [...boiling, slot('salad', 1, 7, 22)];
    const plan = planMerged([eggs, salad], ROOMY, { nowMin: 20, started });
    expect(plan.steps.slice(0, 4)).toMatchObject(started);
    expect(plan.steps[4]).toMatchObject({ recipeId: 'eggs', slotStartMin: 22 });
    expect(plan.minutes).toBe(27);
  });

  test.each([planMerged, planInTurn])('frees the pot of a dropped dish', (replan) => {
    const plan = replan([eggs, stew], TINY, {
      nowMin: 8,
      started: boiling,
      droppedRecipeIds: ['eggs'],
    });
    expect(slotOf(plan, 'eggs', 3).slotEndMin).toBe(8);
    expect(indexOf(plan, 'eggs', 4)).toBe(-1);
    expect(plan.minutes).toBe(42);
  });

  test('changes nothing while the cook keeps to the plan', () => {
    const recipes = [stew, eggs, salad];
    const plan = planMerged(recipes, ROOMY);
    plan.steps.forEach(({ slotStartMin }, index) => {
      const started = plan.steps.slice(0, index + 1);
      expect(
        planMerged(recipes, ROOMY, { nowMin: slotStartMin, started, planned: plan.steps })
      ).toEqual(plan);
    });
  });
});
