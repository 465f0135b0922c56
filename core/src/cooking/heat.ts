import type { Step } from '../catalog/schema';
import { isRaw, type Vessel } from '../catalog/vocabulary';
import { vesselOf } from '../planner/kitchen';
import { follows } from './steps';

export const hobVesselOf = (step: Step): Vessel | undefined =>
  step.toolIds.map(vesselOf).find((vessel) => vessel === 'pan' || vessel === 'pot');

/** A wait in a pan or pot is an unattended simmer, unless nothing has heated that yet: then it is a soak. */
export function isHeating(step: Step, steps: Step[]): boolean {
  if (step.kind !== 'wait') return step.kind !== 'prep' && step.kind !== 'assemble';
  const vessel = hobVesselOf(step);
  if (!vessel) return false;
  const earlier = steps.filter((other) => follows(step, other));
  return earlier.length === 0 || earlier.some((other) => isHeating(other, steps));
}

export const isPreheating = (step: Step): boolean =>
  step.kind === 'oven' &&
  step.toolIds.length + step.ingredientIds.length + step.dependsOn.length === 0;

/** Meat or fish that is raw, or only part cooked. */
export const leavesRawFood = ({ residue }: Step): boolean => isRaw(residue);

export const isResting = (step: Step, steps: Step[]): boolean =>
  step.kind === 'wait' && !isHeating(step, steps);

/** The steps that this one's food goes through, in order. */
export function onwardSteps(step: Step, steps: Step[]): Step[] {
  const follower = steps.find((other) => follows(other, step));
  return follower ? [follower, ...onwardSteps(follower, steps)] : [];
}
