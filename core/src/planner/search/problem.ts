import { isHandsOn, RESIDUES, VESSELS } from '../../catalog/vocabulary';
import { BOARD, vesselOf } from '../kitchen';
import { stepKey } from '../steps';
import type { Kitchen, PlanRecipe, PlanStep, Progress, Slot, StepRef } from '../types';
import { MARKS } from './marks';
import { scatter } from './scatter';

const { NEVER, NONE, OVEN } = MARKS;

export interface Session {
  /** With no cycle, and none that needs more than the kitchen has. */
  recipes: PlanRecipe[];
  kitchen: Kitchen;
  progress: Progress;
  /** Each recipe's slots when it is cooked alone, where those are known. */
  alone: Slot[];
}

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
  /** Whether what follows it must start within a time. */
  hasStand: boolean;
  dependsOn: Task[];
  holds: Hold[];
}

/** One recipe's claim on a vessel or the oven, from the first of these tasks to the last. */
export interface Hold {
  index: number;
  fingerprint: number;
  tool: number;
  tasks: Task[];
  plain: boolean;
  /** Holds with the same setting can share the oven. */
  ovenSetting: number;
}

/** `next` must start within `maxMin` of the end of `from`. */
export interface Stand {
  from: Task;
  next: Task;
  maxMin: number;
}

export interface Problem {
  /** Those already started come first, in the order started. */
  tasks: Task[];
  holds: Hold[];
  stands: Stand[];
  /** The vessels of tool `t` are numbered from `firstVessel[t]` up to `firstVessel[t + 1]`. */
  firstVessel: number[];
  nowMin: number;
  /** Whether a plan that leaves food standing too long is better than none. */
  mayBeLate: boolean;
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
    hasStand: step.maxStandMin !== undefined,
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
      fingerprint: 0,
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

/** Makes one recipe's tasks wait for each other, and returns the limits on those waits. */
function link(steps: PlanStep[], tasks: Task[], alone: Map<string, Slot>): Stand[] {
  const stands: Stand[] = [];
  tasks.forEach((next, place) => {
    if (next.history) return;
    next.dependsOn = tasks.filter(({ ref }) => steps[place].dependsOn.includes(ref.stepOrder));
    for (const from of next.dependsOn) {
      const { maxStandMin } = steps[tasks.indexOf(from)];
      if (maxStandMin === undefined) continue;
      // A limit that the recipe breaks even alone is raised to what it then takes.
      const startMin = alone.get(stepKey(next.ref))?.slotStartMin ?? 0;
      const endMin = alone.get(stepKey(from.ref))?.slotEndMin ?? 0;
      stands.push({ from, next, maxMin: Math.max(maxStandMin, startMin - endMin) });
    }
  });
  return stands;
}

function numberVessels(holds: Hold[], owned: Kitchen): number[] {
  const firstVessel = [0];
  VESSELS.forEach((vessel, tool) => {
    const uses = holds.filter((hold) => hold.tool === tool).length;
    firstVessel.push(firstVessel[tool] + Math.min(owned[vessel], uses));
  });
  return firstVessel;
}

const byStep = (slots: Slot[]): Map<string, Slot> =>
  new Map(slots.map((slot) => [stepKey(slot), slot]));

export function toProblem({ recipes, kitchen, progress, alone }: Session): Problem {
  const started = byStep(progress.started);
  const slotsAlone = byStep(alone);
  const holds: Hold[] = [];
  const stands: Stand[] = [];
  const all = recipes.flatMap(({ id, steps }) => {
    const own = steps.map((step) =>
      toTask(id, step, started.get(stepKey({ recipeId: id, stepOrder: step.order })))
    );
    stands.push(...link(steps, own, slotsAlone));
    addHolds(steps, own, holds);
    return own;
  });

  const byKey = new Map(all.map((task) => [stepKey(task.ref), task]));
  const tasks = [
    ...[...started.keys()].flatMap((key) => byKey.get(key) ?? []),
    ...all.filter((task) => !task.history),
  ];
  tasks.forEach((task, index) => (task.index = index));
  let bits = 1;
  for (const member of [...tasks, ...holds]) member.fingerprint = (bits = scatter(bits)) >> 1;

  const planned = new Map<Task, number>();
  for (const slot of progress.planned ?? []) {
    const task = byKey.get(stepKey(slot));
    if (task && !task.history) planned.set(task, slot.slotStartMin);
  }
  return {
    tasks,
    holds,
    stands,
    firstVessel: numberVessels(holds, kitchen),
    nowMin: progress.nowMin,
    // Before anything is started, cooking in turn is a way to keep every limit.
    mayBeLate: recipes.length === 1 || started.size > 0,
    historyEndMin: Math.max(0, ...progress.started.map((slot) => slot.slotEndMin)),
    planned,
  };
}
