import { comparePlans, comparePlansInSlices } from '@meal-prep/core/planner/compare';
import {
  estimateMerged,
  planAlone,
  planInTurn,
  planMerged,
  planMergedInSlices,
} from '@meal-prep/core/planner/plan';
import { washingAdvice } from '@meal-prep/core/planner/washing';
import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { takeNextStep } from './support/cook';
import { anyKitchen, branchingRecipe, dice, unrulyRecipe } from './support/generate';
import { ROOMY } from './support/recipes';
import { faults, lateMinutes, washingFaults } from './support/validate';

const sessions = fc.integer({ min: 1, max: 1e9 }).map((seed) => {
  const roll = dice(seed);
  const recipes = Array.from({ length: roll.between(1, 4) }, (_, index) =>
    roll.chance(15) ? branchingRecipe(`r${index}`, roll) : unrulyRecipe(`r${index}`, roll, 8)
  );
  return { recipes, kitchen: anyKitchen(roll, 0), roll };
});

const forSessions = (numRuns, check) =>
  fc.assert(fc.property(sessions, check), { seed: 3, numRuns, endOnFailure: true });

function expectValid(recipes, kitchen, plan, progress?) {
  expect(faults(recipes, kitchen, plan, progress)).toEqual([]);
  const advice = washingAdvice(recipes, kitchen, plan.steps);
  expect(washingFaults(recipes, kitchen, plan, advice)).toEqual([]);
}

test('merging is valid and never costs time, washes or standing', () => {
  forSessions(80, ({ recipes, kitchen }) => {
    const { merged, inTurn, separate } = comparePlans(recipes, kitchen);
    expectValid(recipes, kitchen, merged);
    expectValid(recipes, kitchen, inTurn);
    expect(inTurn).toEqual(planInTurn(recipes, kitchen));
    expect(separate.minutes).toBe(sumBy(recipes.map(planAlone), 'minutes'));
    expect(merged.minutes).toBeLessThanOrEqual(separate.minutes);
    expect(merged.washes).toBeLessThanOrEqual(separate.washes);
    expect(lateMinutes(recipes, merged)).toBeLessThanOrEqual(lateMinutes(recipes, inTurn));
  });
});

test('every slice and the estimate are valid, and the last slice is the plan', () => {
  forSessions(25, ({ recipes, kitchen }) => {
    const plans = [...planMergedInSlices(recipes, kitchen)];
    for (const plan of new Set(plans)) expectValid(recipes, kitchen, plan);
    expectValid(recipes, kitchen, estimateMerged(recipes, kitchen));
    expect(plans.at(-1)).toEqual(planMerged(recipes, kitchen));
    expect([...comparePlansInSlices(recipes, kitchen)].at(-1)).toEqual(
      comparePlans(recipes, kitchen)
    );
  });
});

test.each([planMerged, planInTurn])('%p stays valid however the cooking goes', (replan) => {
  forSessions(25, ({ recipes, kitchen, roll }) => {
    let plan = replan(recipes, kitchen);
    let progress = { nowMin: 0, started: [] };
    while (progress.started.length < plan.steps.length) {
      progress = takeNextStep(recipes, plan, progress, roll);
      plan = (plan.inTurn ? planInTurn : planMerged)(recipes, kitchen, progress);
      expectValid(recipes, kitchen, plan, progress);
      progress.started.forEach(({ recipeId, stepOrder, slotStartMin }, index) =>
        expect(plan.steps[index]).toMatchObject({ recipeId, stepOrder, slotStartMin })
      );
    }
  });
});

test('fifty recipes of any shape get a valid plan', () => {
  const roll = dice(50);
  const recipes = Array.from({ length: 50 }, (_, index) => unrulyRecipe(`r${index}`, roll, 6));
  expectValid(recipes, ROOMY, comparePlans(recipes, ROOMY).merged);
});
