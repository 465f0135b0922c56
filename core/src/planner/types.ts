import type { Step } from '../catalog/schema';
import type { Vessel } from '../catalog/vocabulary';

export type PlanStep = Pick<
  Step,
  'order' | 'kind' | 'toolIds' | 'minutes' | 'dependsOn' | 'residue' | 'ovenC' | 'maxStandMin'
>;

export interface PlanRecipe {
  id: string;
  steps: PlanStep[];
}

/** How many of each vessel there are. */
export type Kitchen = Record<Vessel, number>;

export interface StepRef {
  recipeId: string;
  stepOrder: number;
}

/** A step and its time, in minutes from the start of the session. */
export interface Slot extends StepRef {
  slotStartMin: number;
  slotEndMin: number;
}

export interface MergedStep extends Slot {
  parallel: boolean;
}

export interface Totals {
  minutes: number;
  washes: number;
}

export interface Plan extends Totals {
  /** In cooking order. */
  steps: MergedStep[];
  /** True when the recipes are cooked one after another. */
  inTurn: boolean;
  /** Recipes whose `dependsOn` has a cycle, for the caller to log. */
  cyclicRecipeIds: string[];
}

export interface Comparison {
  /** Never longer than `separate`, and never with more washes. */
  merged: Plan;
  /** The plan for cooking one recipe after another. */
  inTurn: Plan;
  /** The sums of each recipe's own best plan. */
  separate: Totals;
}

/** What has really happened in a session. */
export interface Progress {
  nowMin: number;
  /** In the order started. A step that is running or on screen has the end that is expected. */
  started: Slot[];
  droppedRecipeIds?: string[];
  /** The steps of the plan being followed. Their order stays unless a better one is found. */
  planned?: Slot[];
}
