import { isHandsOn } from '@meal-prep/core/catalog/vocabulary';
import { BOARD } from '@meal-prep/core/planner/kitchen';
import type { Report } from '../faults';
import type { Dish } from '../recipe/dish';
import { heatsFood, isPreheat, type LinkedStep, namedOfKind, vesselsIn } from '../recipe/graph';
import { toolIdOf } from '../source/tools';

const HOTTEST_OVEN_C = 260;

function ovenFault(step: LinkedStep): string | null {
  if (isPreheat(step)) {
    if (!/heat\b.*\b(oven|grill)|preheat/i.test(step.text)) {
      return 'Name the #tray{} that is in the oven.';
    }
  } else if (!heatsFood(step)) {
    return 'Name the #tray{}, #baking dish{} or #pot{} that goes in the oven.';
  } else if (![...step.ancestors].some(isPreheat)) {
    return 'Add an oven step above this one: "Heat the oven to 200 °C. ~{10%min}".';
  }
  return step.ovenC === undefined || step.ovenC > HOTTEST_OVEN_C
    ? `Say the oven's temperature, from 100 °C to ${HOTTEST_OVEN_C} °C.`
    : null;
}

function microwaveFault(step: LinkedStep): string | null {
  if (!heatsFood(step)) return 'Name the #heatproof bowl{} that goes in the microwave.';
  const metal = namedOfKind(step, ['pan', 'pot', 'tray'])[0] ?? /\bfoil\b/i.exec(step.text)?.[0];
  return metal ? `Metal cannot go in the microwave. Keep the ${metal} out of this step.` : null;
}

function equipmentFault(step: LinkedStep): string | null {
  if (step.toolIds.includes(BOARD) && (step.kind === 'stove' || !isHandsOn(step.kind))) {
    return 'Only prep and assemble steps use the #board{}. Give the cutting its own step.';
  }
  switch (step.kind) {
    case 'oven':
      return ovenFault(step);
    case 'microwave':
      return microwaveFault(step);
    case 'stove':
      return heatsFood(step) ? null : 'Name the #pan{} or #pot{} that is on the stove.';
    case 'wait':
      return /\b(simmer|braise)\b/i.test(step.text) && !heatsFood(step)
        ? 'A simmer holds its vessel. Name the #pot{} or #pan{} that a stove step heated.'
        : null;
    default:
      return null;
  }
}

/** A small bowl and a large bowl read as two, but would be planned and traced as one. */
function checkSizes(steps: LinkedStep[], report: Report): void {
  const sizes = new Map<string | null, string>();
  for (const { cookware, line } of steps) {
    for (const name of cookware) {
      const size = /\b(small|medium|large)\b/i.exec(name)?.[0].toLowerCase();
      if (!size) continue;
      if ((sizes.get(toolIdOf(name)) ?? size) !== size) {
        report(line, `#${name} is the same vessel as one above. For another, write "second".`);
      }
      sizes.set(toolIdOf(name), size);
    }
  }
}

export function checkEquipment({ steps }: Dish, report: Report): void {
  const named = new Set(steps.flatMap(vesselsIn));
  for (const step of steps) {
    const fault = equipmentFault(step);
    if (fault) report(step.line, fault);
    for (const toolId of vesselsIn(step).filter((id) => !named.has(id.split('#')[0]))) {
      report(step.line, `This step names ${toolId}, but no step names the first of its kind.`);
    }
  }
  checkSizes(steps, report);
}
