import type { Tag, Trait } from '@meal-prep/core/catalog/vocabulary';
import type { Report } from '../faults';
import type { Dish } from '../recipe/dish';
import { FLESH, type Group } from '../source/foods';

const TRAIT_NEEDS: Partial<Record<Trait, Group[]>> = {
  'meat-pieces': ['meat', 'poultry'],
  'fish-pieces': ['fish', 'shellfish'],
  tofu: ['tofu'],
  egg: ['egg'],
  rice: ['rice'],
  pasta: ['pasta'],
};
const MOST_FLESH_IN_VEGETABLE_DISH = 0.35;

/** What the editor calls the dish agrees with what is in it. */
export function checkLabels(dish: Dish, tags: Tag[], report: Report): void {
  const { head } = dish;
  const refuse = (key: string, reason: string): void =>
    report(head.lineOf(key), `${key}: ${reason}`);
  for (const trait of head.traits) {
    const groups = TRAIT_NEEDS[trait];
    if (groups && !dish.has(...groups)) {
      refuse('traits', `"${trait}" needs an ingredient of the group ${groups.join(' or ')}.`);
    }
  }
  if (head.traits.length === 0 && !head.kit) {
    refuse('traits', 'give at least one, so that Rearrange can suit the dish.');
  }
  for (const diet of ['vegetarian', 'vegan'] as const) {
    if (head.title.toLowerCase().includes(diet) && !tags.includes(diet)) {
      refuse('title', `the ingredients are not all ${diet}.`);
    }
  }
  if (head.kind === 'vegetable' && dish.shareOf(FLESH) > MOST_FLESH_IN_VEGETABLE_DISH) {
    refuse('kind', 'this has too much meat or fish for vegetable. Make it a side or a main.');
  }
  if (head.lunchbox && (dish.hasTrait('soup') || head.picture.form === 'soup')) {
    refuse('lunchbox', 'a soup does not travel in a lunchbox. Remove this line.');
  }
}
