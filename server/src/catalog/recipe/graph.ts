import { BOARD, vesselOf } from '@meal-prep/core/planner/kitchen';
import type { Vessel } from '@meal-prep/core/catalog/vocabulary';
import { temperaturesIn } from '../source/prose';
import type { WrittenStep } from '../source/step';

export interface LinkedStep extends WrittenStep {
  /** The steps that it directly follows. */
  parents: LinkedStep[];
  ancestors: Set<LinkedStep>;
  /** For an oven step, the temperature that it or the oven step above it states. */
  ovenC?: number;
}

const LOWEST_OVEN_C = 100;

export const vesselsIn = (step: Pick<WrittenStep, 'toolIds'>): string[] =>
  step.toolIds.filter((toolId) => toolId !== BOARD);

export const namedOfKind = (step: WrittenStep, kinds: Vessel[]): string[] =>
  vesselsIn(step).filter((toolId) => kinds.some((kind) => kind === vesselOf(toolId)));

export const isPreheat = (step: WrittenStep): boolean =>
  step.kind === 'oven' && step.toolIds.length === 0 && step.uses.length === 0;

/** The vessels that are hot during a step. A wait keeps hot what the step before it heated. */
export function heatedVessels(step: LinkedStep): string[] {
  switch (step.kind) {
    case 'stove':
      return namedOfKind(step, ['pan', 'pot']);
    case 'microwave':
      return namedOfKind(step, ['heatproof-bowl']);
    case 'oven': {
      const metal = namedOfKind(step, ['tray', 'pan', 'pot']);
      return metal.length > 0 ? metal : namedOfKind(step, ['heatproof-bowl']);
    }
    case 'wait':
      return vesselsIn(step).filter((toolId) => wasHeated(step, toolId));
    default:
      return [];
  }
}

function wasHeated(step: LinkedStep, toolId: string): boolean {
  return [...step.ancestors].some(
    (earlier) => earlier.kind !== 'wait' && heatedVessels(earlier).includes(toolId)
  );
}

export const heatsFood = (step: LinkedStep): boolean => heatedVessels(step).length > 0;

/** Adds the links that go without saying, and drops those that others imply. */
export function linkSteps(written: WrittenStep[]): LinkedStep[] {
  const steps: LinkedStep[] = [];
  for (const step of written) {
    const oven = step.kind === 'oven' ? steps.filter(({ kind }) => kind === 'oven') : [];
    const links = new Set(
      [
        ...step.after.map((order) => steps[order - 1]),
        ...vesselsIn(step).map((id) => steps.findLast(({ toolIds }) => toolIds.includes(id))),
        oven.findLast(isPreheat),
      ].filter((link) => link !== undefined)
    );
    const implied = new Set([...links].flatMap((link) => [...link.ancestors]));
    const statedC = temperaturesIn(step.text).find((degrees) => degrees >= LOWEST_OVEN_C);
    steps.push({
      ...step,
      parents: steps.filter((earlier) => links.has(earlier) && !implied.has(earlier)),
      ancestors: new Set([...implied, ...links]),
      ovenC: step.kind === 'oven' ? (statedC ?? oven.at(-1)?.ovenC) : undefined,
    });
  }
  return steps;
}
