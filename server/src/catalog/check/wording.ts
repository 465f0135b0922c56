import { isHandsOn } from '@meal-prep/core/catalog/vocabulary';
import type { Report } from '../faults';
import type { Dish } from '../recipe/dish';
import { heatsFood } from '../recipe/graph';

const NUMBER = String.raw`(?:\b\d[\d./]*|[¼½¾⅓⅔]|\b(?:one|two|three|four|five|six|eight|ten|twelve))`;
const MEASURE = String.raw`(?:k?g|grams?|ml|litres?|tsp|tbsp|teaspoons?|tablespoons?|cups?|oz)`;
const PORTIONS = String.raw`(?:patties|\w*balls|burgers|\w*cakes|fritters|muffins|parcels|portions|boxes|containers|jars|bags)`;
/** The size of a tin, and a measure for each piece or serving, stay true at any servings. */
const UNSCALED = String.raw`(?![^.]{0,40}\b(?:each|per|at a time)\b| (?:\w+ )?(?:tin|dish)\b| of (?:the )?(?:filling|mixture|batter|dough))`;
const AMOUNT = new RegExp(
  String.raw`(?:${NUMBER} ?${MEASURE}|\b(?:into|make|between|among) (?!one)${NUMBER} (?:\w+ )?${PORTIONS})\b${UNSCALED}`,
  'i'
);
const MICROWAVE_TIME = /(?<!\b(?:stand|rest)\b[^.]{0,20})\bfor (?:about )?\d+ (?:more )?minutes?/i;

const FORBIDDING = /\b(not|never|no|without|don['’]t)\b[^.;,]*/gi;
const HEATING =
  /\b(microwave|reheat|heat|simmer|warm(ed| it| them| in| for| through| gently))\b|\bor (warm|hot)\b/i;
const EATEN_COLD = /\b(cold|chilled|room temperature)\b/i;

function checkReheat(dish: Dish, report: Report): void {
  const { reheat, lineOf } = dish.head;
  const refuse = (reason: string): void => report(lineOf('reheat'), `reheat: ${reason}`);
  if (reheat.includes('74 °C')) {
    if (dish.has('rice') && !/\bonce\b/i.test(reheat)) refuse('say to reheat rice only once.');
  } else if (!EATEN_COLD.test(reheat)) {
    refuse('say to heat it to 74 °C, or that it is eaten cold.');
  } else if (HEATING.test(reheat.replace(FORBIDDING, '')) && !dish.hasTrait('cake', 'bread')) {
    refuse('if it may be warmed, say to heat it to 74 °C.');
  }
}

function checkPacking({ head, steps, lastStep }: Dish, report: Report): void {
  const { text, line, kind } = lastStep;
  if (!isHandsOn(kind) || !/\b(pack|box|container|jar|bag|tub|wrap|cover)/i.test(text)) {
    report(line, 'End with an assemble step that says how to pack the dish: a box, jar or bag.');
  } else if (!/fridge|refrigerat|freez|chill\b/i.test(text)) {
    report(line, 'Say in the last step that the dish goes in the fridge or freezer.');
  }
  if (!head.kit && steps.some(heatsFood) && !/\b(cool|cold)/i.test(text)) {
    report(line, 'Say in the last step how to cool the dish.');
  }
}

export function checkWording(dish: Dish, report: Report): void {
  for (const { text, line, kind } of dish.steps) {
    const amount = AMOUNT.exec(text)?.[0];
    if (amount) {
      report(
        line,
        `"${amount}" would not scale. Put it in an @ingredient{}, or say "per serving".`
      );
    }
    const time = kind === 'microwave' && MICROWAVE_TIME.exec(text)?.[0];
    if (time) report(line, `Leave out "${time}". The timer changes with servings and wattage.`);
  }
  checkPacking(dish, report);
  if (!dish.head.kit) checkReheat(dish, report);
}
