import type { Step } from '../catalog/schema';
import type { Vessel } from '../catalog/vocabulary';
import { vesselOf } from '../planner/kitchen';

export const hobVesselOf = (step: Step): Vessel | undefined =>
  step.toolIds.map(vesselOf).find((vessel) => vessel === 'pan' || vessel === 'pot');

/** A wait that names a pan or pot is an unattended simmer. */
export const isHeating = (step: Step): boolean =>
  step.kind === 'wait'
    ? hobVesselOf(step) !== undefined
    : step.kind !== 'prep' && step.kind !== 'assemble';

export const isPreheating = (step: Step): boolean =>
  step.kind === 'oven' &&
  step.toolIds.length + step.ingredientIds.length + step.dependsOn.length === 0;
