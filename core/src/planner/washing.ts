import {
  isHandsOn,
  isRaw,
  RESIDUES,
  VESSELS,
  type Residue,
  type Vessel,
} from '../catalog/vocabulary';
import { BOARD, kitchenFor, vesselOf } from './kitchen';
import { stepFinder } from './steps';
import type { Kitchen, PlanRecipe, PlanStep, Slot } from './types';

export const WASH_MINUTES = 2;

export type Tool = typeof BOARD | Vessel;

export interface StepWashing {
  /** To wash before the step. */
  wash: Tool[];
  /** Already used, and fit for this step with no wash. */
  reuse: Tool[];
  /** The step handles raw food, and the next one must not meet it. */
  washHandsAfter: boolean;
}

export interface Washing {
  /** One for each of the steps given. */
  steps: StepWashing[];
  /** One entry for each thing left to wash. It is also all that the session needs got out. */
  atEnd: Tool[];
  /** All washes of tools, on the way and at the end. */
  washes: number;
}

/** One recipe's use of one vessel, which the step at `index` begins. */
interface Use {
  vessel: Vessel;
  index: number;
  startMin: number;
  endMin: number;
  plain: boolean;
}

/** Whether a surface that has met `last` must be washed before it meets `next`. */
export const needsWash = (last: Residue, next: Residue): boolean =>
  RESIDUES.indexOf(next) < RESIDUES.indexOf(last) || (next === 'dish' && isRaw(last));

function vesselUses(slots: Slot[], steps: PlanStep[]): Use[] {
  const uses = new Map<string, Use>();
  slots.forEach(({ recipeId, slotStartMin: startMin, slotEndMin: endMin }, index) => {
    for (const toolId of steps[index].toolIds) {
      const vessel = vesselOf(toolId);
      if (!vessel) continue;
      const key = `${toolId} ${recipeId}`;
      const use = uses.get(key) ?? { vessel, index, startMin, endMin, plain: true };
      use.endMin = Math.max(use.endMin, endMin);
      use.plain &&= steps[index].residue === 'plain';
      uses.set(key, use);
    }
  });
  return [...uses.values()];
}

/** Hands out one kind of vessel, and returns how many of them were got out. */
function adviseVessel(uses: Use[], owned: number, advice: StepWashing[]): number {
  const lastUses: Use[] = [];
  for (const use of uses) {
    const free = lastUses.filter((last) => last.endMin <= use.startMin);
    const last = free.find(({ plain }) => plain) ?? (lastUses.length < owned ? undefined : free[0]);
    if (last) {
      advice[use.index][last.plain ? 'reuse' : 'wash'].push(use.vessel);
      lastUses.splice(lastUses.indexOf(last), 1);
    }
    lastUses.push(use);
  }
  return lastUses.length;
}

function touchesRaw(step: PlanStep | undefined): step is PlanStep {
  return step !== undefined && isHandsOn(step.kind) && isRaw(step.residue);
}

/** When to wash what, for steps in cooking order with those already done included. */
export function washingAdvice(recipes: PlanRecipe[], kitchen: Kitchen, slots: Slot[]): Washing {
  const steps = slots.map(stepFinder(recipes));
  const advice = steps.map((step, index): StepWashing => {
    const next = steps[index + 1];
    const rawGoesOn = touchesRaw(next) && !needsWash(step.residue, next.residue);
    return { wash: [], reuse: [], washHandsAfter: touchesRaw(step) && !rawGoesOn };
  });

  let onBoard: Residue | undefined;
  steps.forEach(({ toolIds, residue }, index) => {
    if (!toolIds.includes(BOARD)) return;
    if (onBoard) advice[index][needsWash(onBoard, residue) ? 'wash' : 'reuse'].push(BOARD);
    onBoard = residue;
  });

  const atEnd: Tool[] = onBoard ? [BOARD] : [];
  const uses = vesselUses(slots, steps);
  const owned = kitchenFor(recipes, kitchen);
  for (const vessel of VESSELS) {
    const ofKind = uses.filter((use) => use.vessel === vessel);
    atEnd.push(...Array<Tool>(adviseVessel(ofKind, owned[vessel], advice)).fill(vessel));
  }
  const washes = advice.reduce((sum, { wash }) => sum + wash.length, atEnd.length);
  return { steps: advice, atEnd, washes };
}
