import { isKit, type Recipe } from '../catalog/schema';
import { isHeating } from './heat';
import { MINUTE_MS, type CookSession, type Dish } from './session';
import { doneAt } from './steps';
import { lengthOf } from './words';

/** When a dish that is done, and still out, must be in the fridge or freezer. */
export function chillBy(session: CookSession, { recipe, status }: Dish): number | null {
  const done = status === 'out' ? doneAt(session, recipe.id) : null;
  return done === null ? null : done + recipe.chillWithinMin * MINUTE_MS;
}

/** Its time passed unconfirmed, so only the cook knows whether it is safe. */
export const isInDoubt = (session: CookSession, dish: Dish, now: number): boolean =>
  now >= (chillBy(session, dish) ?? Infinity);

export const SPOILED_ADVICE =
  'It stood out too long to be safe, even reheated. Throw it away. It will not be stored.';

export function coolingAdvice(recipe: Recipe): string {
  if (isKit(recipe))
    return 'It is still raw. Seal it with the air pressed out, and put it in the freezer or fridge now.';
  if (!recipe.steps.some(isHeating)) return 'Cover it and put it in the fridge now.';
  const start = recipe.traits.includes('rice')
    ? 'Rice must cool fast, so spread it thinly in shallow containers.'
    : 'Cool it in shallow containers, lids off, until it stops steaming.';
  return `${start} Cover and chill it within ${lengthOf(recipe.chillWithinMin)}.`;
}

export function packingAdvice({ recipe, method }: Dish): string {
  if (isKit(recipe))
    return method === 'freezer'
      ? 'Freeze it flat, labelled “raw”. Cook before eating.'
      : 'Keep it sealed on the bottom shelf, below cooked food. Cook before eating.';
  return method === 'freezer'
    ? 'Freeze it in single portions, airtight, with a little room to swell. Label each with the date.'
    : 'Keep it airtight, above any raw food, at 5 °C or below.';
}
