import type { Recipe } from '@meal-prep/core/catalog/schema';
import { adviceFor } from '@meal-prep/core/cooking/advice';
import { forecast } from '@meal-prep/core/cooking/forecast';
import { next } from '@meal-prep/core/cooking/moves';
import { MINUTE_MS, startSession, type CookSession } from '@meal-prep/core/cooking/session';
import { comparePlans } from '@meal-prep/core/planner/compare';
import type { PlanRecipe } from '@meal-prep/core/planner/types';
import { profileDefaults } from '@meal-prep/core/records/profile';

export const START = new Date(2027, 0, 10, 14).getTime();
export const at = (minutes: number) => START + minutes * MINUTE_MS;

export const asRecipe = ({ id, steps }: PlanRecipe, fields = {}): Recipe => ({
  id,
  title: id,
  photoUrl: '/dish',
  illustrated: true,
  color: '#ffffff',
  categoryIds: [],
  tags: [],
  kind: 'main',
  traits: [],
  allergens: [],
  baseServings: 2,
  activeMin: 1,
  totalMin: 1,
  fridgeDays: 3,
  freezerDays: 30,
  chillWithinMin: 120,
  reheat: '',
  tip: '',
  modelWritten: true,
  sourceBookId: null,
  publishedAt: '2026-01-01',
  ingredients: [],
  steps: steps.map((step) => ({
    ...step,
    recipeId: id,
    text: `${id} ${step.order}.`,
    photoUrl: null,
    ingredientIds: [],
    amounts: [],
  })),
  ...fields,
});

/** Each step is [kind, minutes, tool, residue, more], and follows the one before it. */
export const chain = (id: string, steps, fields = {}) =>
  asRecipe(
    {
      id,
      steps: steps.map(([kind, minutes, tool, residue = 'dish', more], index) => ({
        order: index + 1,
        kind,
        minutes,
        toolIds: tool ? [tool] : [],
        residue,
        dependsOn: index > 0 ? [index] : [],
        ...more,
      })),
    },
    fields
  );

export const stew = chain('Stew', [
  ['stove', 5, 'pot', 'dish', { maxStandMin: 0 }],
  ['wait', 20, 'pot', 'dish', { maxStandMin: 5 }],
  ['assemble', 2, 'pot'],
]);
export const salad = chain('Salad', [
  ['prep', 6, 'board', 'plain'],
  ['assemble', 3, 'bowl'],
]);
export const greens = chain('Greens', [
  ['microwave', 10, 'heatproof-bowl', 'plain'],
  ['assemble', 2],
]);

export function begin(
  recipes: Recipe[],
  { merged = true, kitchen = profileDefaults.kitchen } = {}
) {
  const plan = comparePlans(recipes, kitchen)[merged ? 'merged' : 'inTurn'];
  return startSession(
    'session',
    { portions: recipes.map((recipe) => ({ recipe, servings: 2 })), kitchen, plan },
    START
  );
}

/** Presses Next at each of these minutes. */
export const pressAt = (session: CookSession, ...minutes: number[]) =>
  minutes.reduce((current, minute) => next(current, at(minute)), session);

export function onScreen({ plan, currentIndex }: CookSession) {
  return plan[currentIndex] && `${plan[currentIndex].recipeId} ${plan[currentIndex].stepOrder}`;
}

export function notesAt(session: CookSession, minute: number) {
  const { before, after } = adviceFor(session, forecast(session, at(minute)), session.currentIndex);
  return [...before, ...after].map(({ text }) => text).join(' ');
}
