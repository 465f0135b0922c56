import type { Amount, Step } from '@meal-prep/core/catalog/schema';
import { isRaw, type Residue } from '@meal-prep/core/catalog/vocabulary';
import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import type { Use } from '../source/amounts';
import { heatedVessels, heatsFood, isPreheat, type LinkedStep, vesselsIn } from './graph';
import type { TracedStep } from './rawFood';
import { residueOf } from './residue';

const STAND_MIN = { onHeat: 5, partCooked: 15, cookedRice: 15, preheated: 20, raw: 120 };

const SIMMERS = /\b(simmer|boil|braise|poach|steam(?! dry| escape| off))\b/i;

/** One amount for each ingredient. A measured amount covers the same one "to taste". */
export const sumAmounts = (uses: Use[]): (Amount & Pick<Use, 'food'>)[] =>
  Object.values(groupBy(uses, ({ food }) => food.ingredient.id)).map((same) => ({
    food: same[0].food,
    ingredientId: same[0].food.ingredient.id,
    qty: sumBy(same, ({ qty }) => qty ?? 0) || null,
    unit: same[0].food.ingredient.unit,
  }));

/** How long a step's food may be left where the editor does not say. */
function usualStand(step: TracedStep, residue: Residue): number | undefined {
  if (isPreheat(step)) return STAND_MIN.preheated;
  const simmers = step.kind === 'wait' && heatsFood(step) && SIMMERS.test(step.text);
  if (step.kind === 'oven' || simmers) return STAND_MIN.onHeat;
  if (isRaw(residue)) return heatsFood(step) ? STAND_MIN.partCooked : STAND_MIN.raw;
  const cooked = [...step.ancestors, step].filter(heatsFood);
  const hasRice = cooked
    .flatMap((hot) => [...hot.ancestors, hot])
    .some(({ uses }) => uses.some(({ food }) => food.group === 'rice'));
  return hasRice ? STAND_MIN.cookedRice : undefined;
}

/** Food stays in its vessel until the next step takes it out, whether or not that step names it. */
function heldTools(steps: TracedStep[], residues: Residue[]): string[][] {
  const held = steps.map(({ toolIds }) => [...toolIds]);
  const restingIn = new Map<LinkedStep, string | undefined>();
  for (const step of steps) {
    // Cooked food never rests in the bowl that it came from raw.
    const unfit = step.done ? difference(step.soiledToolIds, heatedVessels(step)) : [];
    const named = difference(vesselsIn(step), unfit).at(-1);
    restingIn.set(step, named);
    for (const parent of step.parents) {
      const vessel = restingIn.get(parent);
      const emptied = named !== undefined && residues[parent.order - 1] === 'plain';
      if (!vessel || emptied || held.slice(parent.order).flat().includes(vessel)) continue;
      held[step.order - 1].push(vessel);
      if (step.kind === 'wait') restingIn.set(step, named ?? vessel);
    }
  }
  return held;
}

export function compileSteps(recipeId: string, steps: TracedStep[]): Step[] {
  const residues = steps.map((step) => residueOf(step, steps));
  const tools = heldTools(steps, residues);
  return steps.map((step, index) => {
    const amounts = sumAmounts(step.uses).map(({ food, ...amount }) => amount);
    const maxStandMin = step.stand ?? usualStand(step, residues[index]);
    return {
      recipeId,
      order: step.order,
      text: step.text,
      photoUrl: null,
      kind: step.kind,
      toolIds: tools[index],
      minutes: step.minutes,
      dependsOn: step.parents.map(({ order }) => order),
      ingredientIds: amounts.map(({ ingredientId }) => ingredientId),
      amounts,
      residue: residues[index],
      ...(step.ovenC !== undefined && { ovenC: step.ovenC }),
      ...(maxStandMin !== undefined && step !== steps.at(-1) && { maxStandMin }),
    };
  });
}
