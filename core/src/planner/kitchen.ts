import { VESSELS, type Vessel } from '../catalog/vocabulary';
import type { Kitchen, PlanRecipe } from './types';

export const BOARD = 'board';

export interface Shortage {
  vessel: Vessel;
  needed: number;
  owned: number;
}

const kitchenOf = (count: (vessel: Vessel) => number): Kitchen =>
  Object.fromEntries(VESSELS.map((vessel) => [vessel, count(vessel)])) as Kitchen;

/** The kind of vessel that a tool id such as `bowl#2` names, if any. */
export function vesselOf(toolId: string): Vessel | undefined {
  const [kind] = toolId.split('#');
  return VESSELS.find((vessel) => vessel === kind);
}

export function vesselsNeeded(recipe: PlanRecipe): Kitchen {
  const named = [...new Set(recipe.steps.flatMap((step) => step.toolIds))].map(vesselOf);
  return kitchenOf((vessel) => named.filter((kind) => kind === vessel).length);
}

/** What the recipe needs and the kitchen lacks. */
export function shortages(recipe: PlanRecipe, kitchen: Kitchen): Shortage[] {
  const needs = vesselsNeeded(recipe);
  return VESSELS.map((vessel) => ({
    vessel,
    needed: needs[vessel],
    owned: kitchen[vessel],
  })).filter(({ needed, owned }) => needed > owned);
}

/** The kitchen, with whatever any one recipe cannot do without taken as borrowed. */
export function kitchenFor(recipes: PlanRecipe[], kitchen?: Kitchen): Kitchen {
  const needs = recipes.map(vesselsNeeded);
  return kitchenOf((vessel) =>
    Math.max(kitchen?.[vessel] ?? 0, ...needs.map((need) => need[vessel]))
  );
}
