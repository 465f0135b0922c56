import type { Rearrangement } from '@meal-prep/core/catalog/rearrangement';
import type { Book, Category, Feature, Ingredient, Recipe } from '@meal-prep/core/catalog/schema';
import type { Container, Cut, Form } from '../pictures/vocabulary';

/** What an ingredient looks like, from the ingredient table. */
export interface Look {
  shape: string;
  color: string;
  cookedColor: string;
  /** Its skin, rind or stalk, where that shows. */
  accentColor: string | null;
}

export interface DrawnIngredient {
  ingredientId: string;
  grams: number;
  cut: Cut | null;
  look: Look;
}

/** What the pictures need beyond the recipe's own fields. */
export interface Drawing {
  form: Form;
  container: Container;
  /** The colour of its sauce, broth or crust, where the editor gives one. */
  color: string | null;
  ingredients: DrawnIngredient[];
}

/** A recipe as read from its file. Publishing adds its pictures' addresses and colour. */
export interface CompiledRecipe {
  recipe: Omit<Recipe, 'photoUrl' | 'illustrated' | 'color'>;
  drawing: Drawing;
  /** Paths of the editor's photos, by step order. 0 is the dish. */
  photos: Record<number, string>;
}

export interface CompiledCatalog {
  ingredients: Ingredient[];
  recipes: CompiledRecipe[];
  categories: Category[];
  features: Feature[];
  books: Book[];
  rearrangements: Rearrangement[];
}

/** One reason to refuse a catalog. */
export interface Fault {
  file: string;
  line: number;
  reason: string;
}
