import { isHandsOn, RESIDUES, VESSELS } from '../../catalog/vocabulary';
import { BOARD, kitchenFor, vesselOf } from '../kitchen';
import { stepKey } from '../steps';
import type { Kitchen, PlanRecipe, PlanStep, Progress, Slot, StepRef } from '../types';

/** Later than any plan, and still a small integer, which engines handle fastest. */
export const NEVER = 1 << 28;
export const NONE = -1;
/** The oven's tool number. The vessels' numbers are their places in `VESSELS`. */
export const OVEN = VESSELS.length;

/** A step, as the search reads it. */
export interface Task {
  index: number;
  /** Scattered bits, which combine into the fingerprint of a set of tasks. */
  fingerprint: number;
  ref: StepRef;
  /** Its real time, if it has been started. */
  history: Slot | undefined;
  minutes: number;
  handsOn: boolean;
  microwave: boolean;
  /** Its residue's place in `RESIDUES`, or `NONE` if it is not on the board. */
  boardRank: number;
  ovenC: number;
  maxStandMin: number;
  dependsOn: Task[];
  holds: Hold[];
}

/** One recipe's claim on a vessel or the oven, from the first of these tasks to the last. */
export interface Hold {
  index: number;
  tool: number;
  tasks: Task[];
  plain: boolean;
  /** Holds with the same setting can share the oven. */
  ovenSetting: number;
}

/** `next` must start within `from.maxStandMin` of the end of `from`. */
export interface Stand {
  from: Task;
  next: Task;
}

export interface Problem {
  /** Those already started come first, in the order started. */
  tasks: Task[];
  holds: Hold[];
  stands: Stand[];
  /** The vessels of tool `t` are numbered from `firstVessel[t]` up to `firstVessel[t + 1]`. */
  firstVessel: number[];
  nowMin: number;
  /** When the last of the started tasks ends. */
  historyEndMin: number;
  /** The tasks still to start and their starts, in the order of the plan being followed. */
  planned: Map<Task, number>;
}

function toTask(recipeId: string, step: PlanStep, history: Slot | undefined): Task {
  return {
    index: NONE,
    fingerprint: 0,
    ref: { recipeId, stepOrder: step.order },
    history,
    minutes: history ? history.slotEndMin - history.slotStartMin : step.minutes,
    handsOn: isHandsOn(step.kind),
    microwave: step.kind === 'microwave',
    boardRank: step.toolIds.includes(BOARD) ? RESIDUES.indexOf(step.residue) : NONE,
    ovenC: step.ovenC ?? 0,
    maxStandMin: step.maxStandMin ?? NEVER,
    dependsOn: [],
    holds: [],
  };
}

function addHolds(steps: PlanStep[], tasks: Task[], holds: Hold[]): void {
  const add = (tool: number, uses: (step: PlanStep) => boolean): void => {
    const users = tasks.filter((_, index) => uses(steps[index]));
    if (users.length === 0) return;
    const oneHeat = users.every(({ ovenC }) => ovenC === users[0].ovenC);
    const hold = {
      index: holds.length,
      tool,
      tasks: users,
      plain: steps.every((step) => !uses(step) || step.residue === 'plain'),
      ovenSetting: oneHeat ? users[0].ovenC : NEVER - holds.length,
    };
    holds.push(hold);
    for (const task of users) task.holds.push(hold);
  };
  add(OVEN, (step) => step.kind === 'oven');
  for (const toolId of new Set(steps.flatMap((step) => step.toolIds))) {
    const vessel = vesselOf(toolId);
    if (vessel) add(VESSELS.indexOf(vessel), (step) => step.toolIds.includes(toolId));
  }
}

export function toProblem(recipes: PlanRecipe[], kitchen: Kitchen, progress: Progress): Problem {
  const started = new Map(progress.started.map((slot) => [stepKey(slot), slot]));
  const holds: Hold[] = [];
  const all = recipes.flatMap(({ id, steps }) => {
    const own = steps.map((step) =>
      toTask(id, step, started.get(stepKey({ recipeId: id, stepOrder: step.order })))
    );
    own.forEach((task, index) => {
      if (task.history) return;
      task.dependsOn = own.filter(({ ref }) => steps[index].dependsOn.includes(ref.stepOrder));
    });
    addHolds(steps, own, holds);
    return own;
  });

  const byKey = new Map(all.map((task) => [stepKey(task.ref), task]));
  const tasks = [
    ...[...started.keys()].flatMap((key) => byKey.get(key) ?? []),
    ...all.filter((task) => !task.history),
  ];
  let bits = 1;
  tasks.forEach((task, index) => {
    bits = (bits * 48_271) % 2_147_483_647;
    task.index = index;
    task.fingerprint = bits >> 1;
  });
  const stands = tasks.flatMap((next) =>
    next.dependsOn.filter((from) => from.maxStandMin < NEVER).map((from) => ({ from, next }))
  );

  const owned = kitchenFor(recipes, kitchen);
  const firstVessel = [0];
  VESSELS.forEach((vessel, tool) => {
    const uses = holds.filter((hold) => hold.tool === tool).length;
    firstVessel.push(firstVessel[tool] + Math.min(owned[vessel], uses));
  });
  const historyEndMin = Math.max(0, ...progress.started.map((slot) => slot.slotEndMin));
  const planned = new Map<Task, number>();
  for (const slot of progress.planned ?? []) {
    const task = byKey.get(stepKey(slot));
    if (task && !task.history) planned.set(task, slot.slotStartMin);
  }
  return { tasks, holds, stands, firstVessel, nowMin: progress.nowMin, historyEndMin, planned };
}
