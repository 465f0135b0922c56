import type { Residue, StepKind } from '@meal-prep/core/catalog/vocabulary';
import type { Kitchen, Plan, PlanRecipe, PlanStep } from '@meal-prep/core/planner/types';

export const ROOMY: Kitchen = { pan: 2, pot: 2, bowl: 3, 'heatproof-bowl': 2, tray: 2 };
export const TINY: Kitchen = { pan: 1, pot: 1, bowl: 1, 'heatproof-bowl': 1, tray: 1 };

type Line = [StepKind, number, string[], Residue, Partial<PlanStep>?];

/** Each step waits for the one before it, unless it says otherwise. */
export const recipe = (id: string, ...lines: Line[]): PlanRecipe => ({
  id,
  steps: lines.map(([kind, minutes, toolIds, residue, more], index) => ({
    order: index + 1,
    kind,
    minutes,
    toolIds,
    residue,
    dependsOn: index > 0 ? [index] : [],
    ...more,
  })),
});

export const stew = recipe(
  'stew',
  ['prep', 4, ['board'], 'plain'],
  ['prep', 3, ['board'], 'meat', { dependsOn: [] }],
  ['stove', 5, ['pot'], 'dish', { dependsOn: [1, 2], maxStandMin: 0 }],
  ['wait', 20, ['pot'], 'dish'],
  ['assemble', 2, ['pot'], 'dish']
);

export const salad = recipe(
  'salad',
  ['prep', 6, ['board'], 'plain'],
  ['assemble', 3, ['bowl'], 'dish']
);

export const eggs = recipe(
  'eggs',
  ['wait', 6, ['pot'], 'plain', { maxStandMin: 5 }],
  ['stove', 1, ['pot'], 'plain', { maxStandMin: 0 }],
  ['wait', 8, ['pot'], 'plain', { maxStandMin: 1 }],
  ['assemble', 2, ['pot'], 'plain']
);

export const indexOf = (plan: Plan, id: string, order: number) =>
  plan.steps.findIndex((step) => step.recipeId === id && step.stepOrder === order);

export const slotOf = (plan: Plan, id: string, order: number) =>
  plan.steps[indexOf(plan, id, order)];
