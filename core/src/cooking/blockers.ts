import type { Step } from '../catalog/schema';
import { isHandsOn } from '../catalog/vocabulary';
import { vesselOf } from '../planner/kitchen';
import type { Tool, Washing } from '../planner/washing';
import type { CookSession } from './session';
import { follows } from './steps';

/** Why a step waits: for the earlier step's food, for a thing that it holds, or for its dish's turn. */
export type Reason = 'food' | 'microwave' | 'oven' | 'turn' | Tool;

export interface Blocker {
  /** The earlier hands-off step, in the plan. */
  index: number;
  reason: Reason;
}

/** To go on regardless would cut the earlier step short. A cook can get round any other wait. */
export const isBinding = ({ reason }: Blocker): boolean =>
  reason === 'food' || reason === 'microwave' || reason === 'oven';

/** For each step of the plan, the earlier hands-off steps that must end before it starts. */
export function blockersOf(session: CookSession, steps: Step[], washing: Washing): Blocker[][] {
  function reasonFor(index: number, earlierIndex: number): Reason | undefined {
    const [step, earlier] = [steps[index], steps[earlierIndex]];
    if (follows(step, earlier)) return 'food';
    if (step.kind === 'microwave' && earlier.kind === 'microwave') return 'microwave';
    if (step.kind === 'oven' && earlier.kind === 'oven' && step.ovenC !== earlier.ovenC)
      return 'oven';
    if (step.recipeId === earlier.recipeId) return undefined;
    if (!session.merged) return 'turn';
    if (session.plan[earlierIndex].slotEndMin > session.plan[index].slotStartMin) return undefined;
    const { wash, reuse } = washing.steps[index];
    return [...wash, ...reuse].find((tool) => earlier.toolIds.some((id) => vesselOf(id) === tool));
  }

  const handsOff: number[] = [];
  return steps.map((step, index) => {
    const blockers: Blocker[] = [];
    for (const earlierIndex of handsOff) {
      const reason = reasonFor(index, earlierIndex);
      if (reason) blockers.push({ index: earlierIndex, reason });
    }
    if (!isHandsOn(step.kind)) handsOff.push(index);
    return blockers;
  });
}
