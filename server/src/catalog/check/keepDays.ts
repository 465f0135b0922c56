import minBy from 'lodash/minBy';
import type { Report } from '../faults';
import type { Dish } from '../recipe/dish';
import { heatsFood } from '../recipe/graph';
import { isEggInShell } from '../recipe/rawFood';
import { KEEP_DAYS, SAFETY_CLASSES, type SafetyClass } from '../safetyClasses';

/** Above this part of its weight, an ingredient decides what kind of dish it is. */
const DEFINING_SHARE = 0.25;

type Membership = Partial<Record<SafetyClass, boolean>>;

function kitClasses({ lastStep }: Dish): Membership {
  const raw = lastStep.raw.map(({ food }) => food.group);
  const meat = raw.includes('meat') || raw.includes('poultry');
  const fish = raw.includes('fish') || raw.includes('shellfish');
  return { 'kit-meat': meat, 'kit-fish': fish, 'kit-vegetarian': !meat && !fish };
}

function dishClasses(dish: Dish): Membership {
  const { head, steps, uses } = dish;
  const hot = steps.filter(heatsFood);
  const unheated = steps
    .filter((step) => !hot.some((later) => later === step || later.ancestors.has(step)))
    .flatMap((step) => step.uses);
  const stew = dish.hasTrait('stew', 'soup', 'curry') || /stew|soup/.test(head.picture.form);
  const pickle = dish.hasTrait('pickle') && !dish.has('meat', 'poultry');
  const boiledEgg = uses.some((use) => isEggInShell(use, steps));
  return {
    poultry: dish.has('poultry'),
    'poultry-in-sauce':
      dish.has('poultry') && (stew || dish.hasTrait('tomato-sauce', 'creamy', 'sauce')),
    meat: dish.has('meat'),
    fish: dish.has('fish', 'shellfish'),
    stew,
    egg: !boiledEgg && (dish.hasTrait('egg') || dish.shareOf(['egg']) > DEFINING_SHARE),
    'boiled-egg': boiledEgg,
    mayonnaise: unheated.some(({ food: { ingredient } }) =>
      [ingredient.id, ...ingredient.contains].some((id) => id.includes('mayonnaise'))
    ),
    pasta: dish.has('pasta'),
    vegetables: !stew && dish.shareOf(['vegetable', 'pulse', 'tofu']) > 2 * DEFINING_SHARE,
    other: !stew && dish.hasTrait('grains', 'bread', 'cake', 'oats'),
    uncooked:
      !pickle &&
      (hot.length === 0 || dish.shareOf(['vegetable', 'fruit'], unheated) > DEFINING_SHARE),
    pickle,
  };
}

/** The classes that the ingredients, steps and traits force, and any that the editor adds. */
function safetyClassesOf(dish: Dish): SafetyClass[] {
  const membership = dish.head.kit ? kitClasses(dish) : dishClasses(dish);
  membership.rice = dish.has('rice');
  const forced = SAFETY_CLASSES.filter((name) => membership[name]);
  return [...(forced.length > 0 ? forced : (['other'] as const)), ...dish.head.safety];
}

export function checkKeepDays(dish: Dish, report: Report): void {
  const { head } = dish;
  const classes = safetyClassesOf(dish);
  for (const place of ['fridge', 'freezer'] as const) {
    const strictest = minBy(classes, (name) => KEEP_DAYS[name][place] ?? 0)!;
    const ceiling = KEEP_DAYS[strictest][place];
    if ((head[place] ?? 0) <= (ceiling ?? 0)) continue;
    const limit = ceiling === null ? 'is not frozen, so write no' : `allows ${ceiling} at most`;
    report(
      head.lineOf(place),
      `${place}: this dish is in the class "${strictest}", which ${limit}.`
    );
  }
  if (head.kit && head.freezer === null) {
    report(head.lineOf('freezer'), 'freezer: a kit needs its days in the freezer.');
  }
}
