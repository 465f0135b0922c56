import type { Recipe, Step } from '../catalog/schema';
import { isHandsOn } from '../catalog/vocabulary';
import { stepFinder } from '../planner/steps';
import type { StepRef } from '../planner/types';
import { washingAdvice, type Washing } from '../planner/washing';
import type { CookSession, Dish, SessionStep, Span } from './session';

const sameStep = (a: StepRef, b: StepRef): boolean =>
  a.recipeId === b.recipeId && a.stepOrder === b.stepOrder;

export const recipesOf = ({ dishes }: CookSession): Recipe[] => dishes.map(({ recipe }) => recipe);

export function dishOf({ dishes }: CookSession, recipeId: string): Dish {
  const dish = dishes.find(({ recipe }) => recipe.id === recipeId);
  if (!dish) throw new Error(`The session has no recipe ${recipeId}.`);
  return dish;
}

export const keptDishes = ({ dishes }: CookSession): Dish[] =>
  dishes.filter(({ status }) => status !== 'dropped');

/** The recipes' steps, in the order of the session's plan. */
export const stepsOf = (session: CookSession): Step[] =>
  session.plan.map(stepFinder(recipesOf(session)));

export const washingOf = (session: CookSession): Washing =>
  washingAdvice(recipesOf(session), session.kitchen, session.plan);

export const follows = (later: Step, earlier: Step): boolean =>
  later.recipeId === earlier.recipeId && later.dependsOn.includes(earlier.order);

/** The index of the first step that uses what this one made, or -1. */
export const followerIndex = (steps: Step[], index: number): number =>
  steps.findIndex((step, later) => later > index && follows(step, steps[index]));

/** How many steps were taken, which is also the index of the first that remains. */
export function takenCount({ plan }: CookSession): number {
  const index = plan.findIndex(({ taken }) => !taken);
  return index === -1 ? plan.length : index;
}

/** When a step really ran, if that is known. A hands-off step runs with its timer. */
export const realSpan = ({ taken, timer }: SessionStep, step: Step): Span | null =>
  isHandsOn(step.kind) ? taken : timer;

/** When a dish's last step ended or will end. Null while any of its steps is still to come. */
export function doneAt(session: CookSession, recipeId: string): number | null {
  const stepOf = stepFinder([dishOf(session, recipeId).recipe]);
  let latest = session.startedAt;
  for (const slot of session.plan) {
    if (slot.recipeId !== recipeId) continue;
    const span = realSpan(slot, stepOf(slot));
    if (!span) return null;
    latest = Math.max(latest, span.endsAt);
  }
  return latest;
}

export const updateStep = (
  session: CookSession,
  ref: StepRef,
  change: (slot: SessionStep) => Partial<SessionStep>
): CookSession => ({
  ...session,
  plan: session.plan.map((slot) => (sameStep(slot, ref) ? { ...slot, ...change(slot) } : slot)),
});

export const updateDish = (
  session: CookSession,
  recipeId: string,
  change: Partial<Dish>
): CookSession => ({
  ...session,
  dishes: session.dishes.map((dish) =>
    dish.recipe.id === recipeId ? { ...dish, ...change } : dish
  ),
});
