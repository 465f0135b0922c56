import uniq from 'lodash/uniq';
import type { Use } from '../source/amounts';
import { heatedVessels, type LinkedStep, vesselsIn } from './graph';

export interface TracedStep extends LinkedStep {
  /** The raw food that it handles, including what it cooks through. */
  raw: Use[];
  /** Vessels that it names, which held raw food and have not been heated through since. */
  soiledToolIds: string[];
}

export const isEggInShell = (use: Use, steps: LinkedStep[]): boolean =>
  use.food.raw === 'egg' &&
  steps.some((step) => step.uses.includes(use) && /\bin (their|its|the) shells?/i.test(step.text));

/** Follows raw food along the steps and through the vessels, until a step marked `done`. */
export function traceRawFood(steps: LinkedStep[]): TracedStep[] {
  const rawAt = new Map<LinkedStep, Use[]>();
  const leftIn = new Map<string, Use[]>();
  return steps.map((step) => {
    const earlier = [...step.ancestors];
    const cooking = earlier.filter(({ done }) => done);
    const carried = earlier
      .filter((source) => !source.done && !cooking.some(({ ancestors }) => ancestors.has(source)))
      .flatMap((source) => rawAt.get(source) ?? []);
    const soiledToolIds = vesselsIn(step).filter((toolId) => leftIn.get(toolId)?.length);
    const raw = uniq([
      ...step.uses.filter(({ food }) => food.raw),
      ...carried,
      ...soiledToolIds.flatMap((toolId) => leftIn.get(toolId) ?? []),
    ]);
    rawAt.set(step, raw);
    const cleansed = step.done ? heatedVessels(step) : [];
    const soiling = raw.filter((use) => !isEggInShell(use, steps));
    for (const toolId of vesselsIn(step)) {
      leftIn.set(toolId, cleansed.includes(toolId) ? [] : soiling);
    }
    return Object.assign(step, { raw, soiledToolIds });
  });
}
