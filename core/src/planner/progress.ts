import { stepKey } from './steps';
import type { PlanRecipe, Progress } from './types';

export const NOT_STARTED: Progress = { nowMin: 0, started: [] };

/** The session with each dropped dish cut short: it keeps its started steps, which end by now. */
export function withoutDropped(
  recipes: PlanRecipe[],
  progress: Progress
): { recipes: PlanRecipe[]; progress: Progress } {
  const { nowMin, droppedRecipeIds = [] } = progress;
  const started = progress.started.map((slot) => {
    const dropped = droppedRecipeIds.includes(slot.recipeId);
    const endMin = dropped ? Math.min(slot.slotEndMin, nowMin) : slot.slotEndMin;
    return { ...slot, slotEndMin: Math.max(slot.slotStartMin, endMin) };
  });
  const keys = new Set(started.map(stepKey));
  const cutShort = ({ id, steps }: PlanRecipe): PlanRecipe => ({
    id,
    steps: steps.filter(({ order }) => keys.has(stepKey({ recipeId: id, stepOrder: order }))),
  });
  return {
    recipes: recipes.map((recipe) =>
      droppedRecipeIds.includes(recipe.id) ? cutShort(recipe) : recipe
    ),
    progress: { ...progress, started },
  };
}
