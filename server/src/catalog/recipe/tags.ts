import { type Allergen, type StepKind, type Tag, TAGS } from '@meal-prep/core/catalog/vocabulary';
import { FLESH, type Group } from '../source/foods';
import type { Dish } from './dish';

const MOSTLY = 0.5;

export function tagsOf(dish: Dish): Tag[] {
  const { head, steps, uses } = dish;
  const does = (kind: StepKind): boolean => steps.some((step) => step.kind === kind);
  const isFreeOf = (groups: Group[], allergens: Allergen[]): boolean =>
    uses.every(
      ({ food }) =>
        !food.origins.some((group) => groups.includes(group)) &&
        !food.ingredient.allergens.some((allergen) => allergens.includes(allergen))
    );
  const vegetarian = isFreeOf(FLESH, ['fish', 'crustacean', 'mollusc']);
  const holds: Record<Tag, boolean> = {
    lunchbox: head.lunchbox,
    'freezer-prep': head.kit,
    vegetable:
      head.kind === 'vegetable' || (!dish.has(...FLESH) && dish.shareOf(['vegetable']) >= MOSTLY),
    meat: dish.has('meat', 'poultry'),
    fish: dish.has('fish', 'shellfish'),
    vegetarian,
    vegan: vegetarian && isFreeOf(['dairy', 'egg', 'honey'], ['milk', 'egg']),
    microwave: does('microwave'),
    'microwave-only': does('microwave') && !does('stove') && !does('oven') && !head.kit,
    'no-oven': !does('oven') && !(head.kit && /\b(oven|bake|roast|grill)\b/i.test(head.reheat)),
  };
  return TAGS.filter((tag) => holds[tag]);
}
