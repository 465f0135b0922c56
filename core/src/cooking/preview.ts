import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { isKit, type Recipe } from '../catalog/schema';
import { isHandsOn, type StepKind } from '../catalog/vocabulary';
import { shortages } from '../planner/kitchen';
import { stepFinder } from '../planner/steps';
import type { Kitchen, Plan, Slot } from '../planner/types';
import { WASH_MINUTES, washingAdvice } from '../planner/washing';
import type { Menu } from './session';
import { countOf, listOf, tallyTools, toolName } from './words';

const LANES = ['Hands', 'Microwave', 'Oven', 'Waiting'] as const;

export interface Lane {
  name: (typeof LANES)[number];
  /** More than one where steps overlap. */
  rows: Slot[][];
}

const recipesOn = ({ portions }: Menu): Recipe[] => portions.map(({ recipe }) => recipe);

function laneOf(kind: StepKind): Lane['name'] {
  if (isHandsOn(kind)) return 'Hands';
  return kind === 'wait' ? 'Waiting' : kind === 'oven' ? 'Oven' : 'Microwave';
}

export function lanesOf(menu: Menu): Lane[] {
  const stepOf = stepFinder(recipesOn(menu));
  const lanes = LANES.map((name): Lane => ({ name, rows: [] }));
  for (const slot of menu.plan.steps) {
    const { rows } = lanes[LANES.indexOf(laneOf(stepOf(slot).kind))];
    const row = rows.find((slots) => slots[slots.length - 1].slotEndMin <= slot.slotStartMin);
    if (row) row.push(slot);
    else rows.push([slot]);
  }
  return lanes;
}

/** One slot for each whole dish. */
export const dishesInTurn = ({ steps }: Plan): Slot[] =>
  Object.values(groupBy(steps, 'recipeId')).map((slots) => ({
    ...slots[0],
    slotEndMin: Math.max(...slots.map(({ slotEndMin }) => slotEndMin)),
  }));

/** The plan's minutes, with time allowed for each wash on the way. */
export function minutesWithWashing(menu: Menu): number {
  const { steps } = washingAdvice(recipesOn(menu), menu.kitchen, menu.plan.steps);
  return menu.plan.minutes + WASH_MINUTES * sumBy(steps, ({ wash }) => wash.length);
}

/** What to get out before starting. */
export function equipmentFor(menu: Menu): { tools: string[]; containers: string[] } {
  const recipes = recipesOn(menu);
  const { atEnd } = washingAdvice(recipes, menu.kitchen, menu.plan.steps);
  const bags = recipes.filter(isKit).length;
  const boxes = recipes.length - bags;
  const containers = [
    ...(boxes > 0
      ? [countOf(boxes, 'shallow container with a lid', 'shallow containers with lids')]
      : []),
    ...(bags > 0 ? [countOf(bags, 'freezer bag')] : []),
  ];
  return { tools: tallyTools(atEnd), containers };
}

/** Says what a recipe needs that the kitchen lacks, if anything. */
export function shortageNote(recipe: Recipe, kitchen: Kitchen): string | null {
  const lacks = shortages(recipe, kitchen).map(
    ({ vessel, needed, owned }) =>
      `${countOf(needed, toolName(vessel))} (you have ${owned || 'none'})`
  );
  return lacks.length > 0 ? `Needs ${listOf(lacks)}.` : null;
}
