import type { Step } from '@meal-prep/core/catalog/schema';
import { shortages } from '@meal-prep/core/planner/kitchen';
import type { Plan } from '@meal-prep/core/planner/types';
import { profileDefaults } from '@meal-prep/core/records/profile';
import keyBy from 'lodash/keyBy';
import type { Report } from '../faults';
import type { Dish } from '../recipe/dish';

/** Every step leads to the last, and one cook in an ordinary kitchen can keep to the plan. */
export function checkSchedule(dish: Dish, steps: Step[], plan: Plan, report: Report): void {
  for (const step of dish.steps.slice(0, -1)) {
    if (!dish.steps.some(({ ancestors }) => ancestors.has(step))) {
      report(step.line, `Nothing follows this step. Add "after ${step.order}" where it is used.`);
    }
  }
  const slots = keyBy(plan.steps, 'stepOrder');
  for (const { order, dependsOn } of steps) {
    for (const earlier of dependsOn) {
      const { maxStandMin = Infinity } = steps[earlier - 1];
      if (slots[order].slotStartMin - slots[earlier].slotEndMin <= maxStandMin) continue;
      report(
        dish.steps[earlier - 1].line,
        `Step ${order} cannot start within ${maxStandMin} minutes of this one. ` +
          'Give this step a longer "stand", or add a step that takes its food off the heat.'
      );
    }
  }
  for (const { vessel, needed, owned } of shortages({ id: '', steps }, profileDefaults.kitchen)) {
    report(dish.steps[0].line, `This needs ${needed} of ${vessel}, and a kitchen has ${owned}.`);
  }
}
