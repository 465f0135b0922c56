import sumBy from 'lodash/sumBy';
import type { Report } from '../faults';
import type { Dish } from '../recipe/dish';

/** Grams a serving, as bought and without water. */
const PORTION_GRAMS = { main: [80, 900], side: [20, 600], vegetable: [20, 600] };
const LEAST_SALT_GRAMS = 0.1;
const MOST_SALT_GRAMS = { main: 4.5, side: 3, vegetable: 3 };
/** Most of a brine or marinade is left in the jar. */
const MOST_BRINE_SALT_GRAMS = 5;

export function checkPortions(dish: Dish, report: Report): void {
  const { servings, kind, lineOf, picture } = dish.head;
  const refuse = (reason: string): void => report(lineOf('servings'), reason);
  const portion = Math.round(dish.grams / servings);
  const [least, most] = PORTION_GRAMS[kind];
  if (portion < least || portion > most) {
    refuse(`A serving weighs ${portion} g. For kind ${kind}, make it ${least} to ${most} g.`);
  }

  const saltOf = ({ food, grams }: Dish['uses'][number]): number =>
    (grams * food.saltPercent) / 100 / servings;
  const salt = sumBy(dish.uses, saltOf);
  const brined = dish.hasTrait('pickle') || picture.form === 'eggs';
  const mostSalt = brined ? MOST_BRINE_SALT_GRAMS : MOST_SALT_GRAMS[kind];
  if (salt > mostSalt) {
    const saltiest = dish.uses.toSorted((a, b) => saltOf(b) - saltOf(a))[0].food.ingredient.name;
    refuse(`A serving has ${salt.toFixed(1)} g of salt, over ${mostSalt} g. Use less ${saltiest}.`);
  }
  const toTaste = dish.uses.some(({ food, qty }) => qty === null && food.saltPercent > 0);
  const needsSalt = !dish.hasTrait('sweet', 'fruit', 'cake', 'oats', 'rice', 'grains');
  if (salt < LEAST_SALT_GRAMS && needsSalt && !toTaste) {
    refuse('This has almost no salt. Season it, add @salt{} to taste, or give it the trait sweet.');
  }
}
