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

export interface MergedStep {
  recipeId: string;
  stepOrder: number;
  slotStartMin: number;
  parallel: boolean;
}

export interface Plan {
  /** In cooking order. */
  steps: MergedStep[];
  minutes: number;
  washes: number;
}
