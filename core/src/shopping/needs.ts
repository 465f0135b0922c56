import { scaleAmount } from '../amounts/scale';
import type { Ingredient, Recipe, RecipeIngredient } from '../catalog/schema';
import { UNITS, type Aisle, type Unit } from '../catalog/vocabulary';

export type ShoppingRecipe = Pick<Recipe, 'id' | 'title' | 'baseServings' | 'ingredients'>;
export type IngredientTable = Pick<ReadonlyMap<string, Ingredient>, 'get'>;

export interface Batch {
  recipe: ShoppingRecipe;
  servings: number;
}

/** One recipe's part of a line. Quantities are exact, and null is "to taste". */
export interface Share {
  recipeId: string;
  title: string;
  qty: number | null;
}

/** All that the recipes need of one ingredient in one unit. */
export interface Need {
  id: string;
  ingredientId: string;
  name: string;
  aisle: Aisle;
  unit: Unit;
  qty: number | null;
  shares: Share[];
}

interface Use {
  recipe: ShoppingRecipe;
  amount: RecipeIngredient;
}

export const lineId = (ingredientId: string, unit: Unit): string => `${ingredientId}:${unit}`;

export const addQty = (a: number | null, b: number | null): number | null =>
  a === null ? b : a + (b ?? 0);

function usesByIngredient(batches: readonly Batch[]): Map<string, Use[]> {
  const uses = new Map<string, Use[]>();
  // A fixed order makes float sums, and so their rounding, the same on every phone.
  const ordered = [...batches].sort((a, b) => (a.recipe.id < b.recipe.id ? -1 : 1));
  for (const { recipe, servings } of ordered) {
    for (const listed of recipe.ingredients) {
      const use = { recipe, amount: scaleAmount(listed, servings, recipe.baseServings) };
      const others = uses.get(listed.ingredientId);
      if (others) others.push(use);
      else uses.set(listed.ingredientId, [use]);
    }
  }
  return uses;
}

/** "To taste" joins a measured line of the ingredient, so that salt is never listed twice. */
function unitForToTaste(uses: Use[], usual: Unit | undefined): Unit | undefined {
  const measured = uses.filter(({ amount }) => amount.qty !== null);
  if (measured.length === 0 && usual) return usual;
  const hosts = measured.length > 0 ? measured : uses;
  return UNITS.find((unit) => hosts.some(({ amount }) => amount.unit === unit));
}

export function sumNeeds(batches: readonly Batch[], ingredients: IngredientTable): Need[] {
  const needs = new Map<string, Need>();
  usesByIngredient(batches).forEach((uses, ingredientId) => {
    const ingredient = ingredients.get(ingredientId);
    if (ingredient?.bought === false) return;
    const toTasteUnit =
      uses.some(({ amount }) => amount.qty === null) && unitForToTaste(uses, ingredient?.unit);
    for (const { recipe, amount } of uses) {
      const unit = (amount.qty === null && toTasteUnit) || amount.unit;
      const id = lineId(ingredientId, unit);
      const { name, aisle } = ingredient ?? amount;
      const need = needs.get(id) ?? { id, ingredientId, name, aisle, unit, qty: null, shares: [] };
      needs.set(id, need);
      need.qty = addQty(need.qty, amount.qty);
      const share = need.shares[need.shares.length - 1];
      if (share?.recipeId === recipe.id) share.qty = addQty(share.qty, amount.qty);
      else need.shares.push({ recipeId: recipe.id, title: recipe.title, qty: amount.qty });
    }
  });
  return [...needs.values()];
}

/** How many lines these recipes put on an empty shopping list. */
export const countShoppingLines = (
  recipes: readonly ShoppingRecipe[],
  ingredients: IngredientTable
): number =>
  sumNeeds(
    recipes.map((recipe) => ({ recipe, servings: recipe.baseServings })),
    ingredients
  ).length;
