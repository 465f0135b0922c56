import { isKit, type Recipe } from '@meal-prep/core/catalog/schema';
import type { Allergen } from '@meal-prep/core/catalog/vocabulary';
import { countOf } from '@meal-prep/core/cooking/words';

export function keepingOf(recipe: Recipe): string {
  const fridge = `${countOf(recipe.fridgeDays, 'day')} in the fridge`;
  if (recipe.freezerDays === null) return `Keeps ${fridge}`;
  const freezer = `${countOf(recipe.freezerDays, 'day')} in the freezer`;
  return isKit(recipe) ? `Freezer kit. Keeps ${freezer}` : `Keeps ${fridge} or ${freezer}`;
}

export const ALLERGEN_NAMES: Record<Allergen, string> = {
  gluten: 'Gluten',
  egg: 'Egg',
  milk: 'Milk',
  soy: 'Soy',
  peanut: 'Peanuts',
  'tree-nut': 'Tree nuts',
  sesame: 'Sesame',
  fish: 'Fish',
  crustacean: 'Crustaceans',
  mollusc: 'Molluscs',
  celery: 'Celery',
  mustard: 'Mustard',
  sulphite: 'Sulphites',
  lupin: 'Lupin',
};
