import type { PlanRecipe, PlanStep, StepRef } from './types';

export const stepKey = ({ recipeId, stepOrder }: StepRef): string => `${stepOrder} ${recipeId}`;

/** Looks up the step that a slot of a plan stands for. */
export function stepFinder<S extends PlanStep>(
  recipes: { id: string; steps: S[] }[]
): (ref: StepRef) => S {
  const steps = new Map<string, S>();
  for (const recipe of recipes)
    for (const step of recipe.steps)
      steps.set(stepKey({ recipeId: recipe.id, stepOrder: step.order }), step);
  return (ref) => {
    const step = steps.get(stepKey(ref));
    if (!step) throw new Error(`Recipe ${ref.recipeId} has no step ${ref.stepOrder}.`);
    return step;
  };
}

/** The nodes 0 to n - 1, each after those listed for it, or null if there is a cycle. */
export function dependencyOrder(before: number[][]): number[] | null {
  const order: number[] = [];
  const marks: ('entered' | 'ordered')[] = [];
  const visit = (node: number): boolean => {
    if (marks[node]) return marks[node] === 'ordered';
    marks[node] = 'entered';
    if (!before[node].every(visit)) return false;
    marks[node] = 'ordered';
    order.push(node);
    return true;
  };
  return before.every((_, node) => visit(node)) ? order : null;
}

export function hasCycle({ steps }: PlanRecipe): boolean {
  const orders = steps.map((step) => step.order);
  const before = steps.map(({ dependsOn }) =>
    dependsOn.map((order) => orders.indexOf(order)).filter((index) => index >= 0)
  );
  return dependencyOrder(before) === null;
}

/** The recipe with each step waiting for the one written before it, and for nothing else. */
export function inWrittenOrder(recipe: PlanRecipe): PlanRecipe {
  const written = [...recipe.steps].sort((a, b) => a.order - b.order);
  return {
    id: recipe.id,
    steps: written.map((step, index) => ({
      ...step,
      dependsOn: index > 0 ? [written[index - 1].order] : [],
    })),
  };
}
