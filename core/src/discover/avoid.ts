import type { Ingredient, Recipe } from '../catalog/schema';
import type { Profile } from '../records/profile';

export type AvoidedFoods = Pick<Profile, 'avoidedAllergens' | 'avoidedIngredientIds'>;

export interface Avoidance {
  avoidsRecipe(recipe: Pick<Recipe, 'allergens' | 'ingredients'>): boolean;
  avoidsAnyOf(ingredientIds: readonly string[]): boolean;
}

/** The given ingredients, and all that are a kind of one or are made from one, however remotely. */
export function withDerivatives(ids: Iterable<string>, table: readonly Ingredient[]): Set<string> {
  const found = new Set(ids);
  for (let before = 0; found.size > before;) {
    before = found.size;
    for (const { id, contains } of table) {
      if (contains.some((part) => found.has(part))) found.add(id);
    }
  }
  return found;
}

/** Make it once for a list: each test is then a few look-ups. */
export function createAvoidance(foods: AvoidedFoods, ingredients: Iterable<Ingredient>): Avoidance {
  const table = [...ingredients];
  const hasAllergen = ({ allergens }: Pick<Recipe, 'allergens'>): boolean =>
    foods.avoidedAllergens.some((allergen) => allergens.includes(allergen));
  const avoided = withDerivatives(
    [...foods.avoidedIngredientIds, ...table.filter(hasAllergen).map(({ id }) => id)],
    table
  );
  return {
    avoidsRecipe: (recipe) =>
      hasAllergen(recipe) ||
      (avoided.size > 0 && recipe.ingredients.some((line) => avoided.has(line.ingredientId))),
    avoidsAnyOf: (ingredientIds) => ingredientIds.some((id) => avoided.has(id)),
  };
}

/** What in this recipe the user avoids, as allergens and as the recipe's own ingredient lines. */
export function avoidedIn(
  recipe: Recipe,
  foods: AvoidedFoods,
  ingredients: Iterable<Ingredient>
): Pick<Recipe, 'allergens' | 'ingredients'> {
  const { avoidsAnyOf } = createAvoidance(foods, ingredients);
  return {
    allergens: recipe.allergens.filter((allergen) => foods.avoidedAllergens.includes(allergen)),
    ingredients: recipe.ingredients.filter((line) => avoidsAnyOf([line.ingredientId])),
  };
}
