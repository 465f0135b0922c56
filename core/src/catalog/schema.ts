import * as z from 'zod/mini';
import {
  AISLES,
  ALLERGENS,
  DISH_KINDS,
  RESIDUES,
  STEP_KINDS,
  TAGS,
  TRAITS,
  UNITS,
} from './vocabulary';

const ids = z.array(z.string());

/** A calendar day, YYYY-MM-DD, read in the user's own time zone. */
const day = z.iso.date();

export const ingredientSchema = z.object({
  id: z.string(),
  name: z.string(),
  otherNames: z.array(z.string()),
  aisle: z.enum(AISLES),
  unit: z.enum(UNITS),
  allergens: z.array(z.enum(ALLERGENS)),
  /** Ingredients that this one is a kind of or is made from: mayonnaise has egg. */
  contains: ids,
  /** False for tap water, which no shopping list shows. */
  bought: z.boolean(),
});
export type Ingredient = z.infer<typeof ingredientSchema>;

/** An amount at the recipe's base servings. No quantity means "to taste". */
const amountSchema = z.object({
  ingredientId: z.string(),
  qty: z.nullable(z.number()),
  unit: z.enum(UNITS),
});
export type Amount = z.infer<typeof amountSchema>;

const recipeIngredientSchema = z.extend(amountSchema, {
  recipeId: z.string(),
  name: z.string(),
  toTaste: z.boolean(),
  aisle: z.enum(AISLES),
});
export type RecipeIngredient = z.infer<typeof recipeIngredientSchema>;

const stepSchema = z.object({
  recipeId: z.string(),
  order: z.int(),
  text: z.string(),
  photoUrl: z.nullable(z.string()),
  kind: z.enum(STEP_KINDS),
  /** `board` and vessels. A second vessel of one kind is `bowl#2`. */
  toolIds: ids,
  /** At the base servings and, in the microwave, at 600 W. */
  minutes: z.int(),
  dependsOn: z.array(z.int()),
  ingredientIds: ids,
  amounts: z.array(amountSchema),
  residue: z.enum(RESIDUES),
  ovenC: z.optional(z.int()),
  maxStandMin: z.optional(z.int()),
});
export type Step = z.infer<typeof stepSchema>;

export const recipeSchema = z.object({
  id: z.string(),
  title: z.string(),
  /** A path on the server. Add `?size=card` for the small one. */
  photoUrl: z.string(),
  /** True when the dish's picture is a drawing. */
  illustrated: z.boolean(),
  /** Stands in for the picture while it loads. */
  color: z.string(),
  categoryIds: ids,
  tags: z.array(z.enum(TAGS)),
  kind: z.enum(DISH_KINDS),
  traits: z.array(z.enum(TRAITS)),
  allergens: z.array(z.enum(ALLERGENS)),
  baseServings: z.int(),
  activeMin: z.int(),
  totalMin: z.int(),
  fridgeDays: z.int(),
  freezerDays: z.nullable(z.int()),
  /** How soon the finished dish must be in the fridge or freezer. */
  chillWithinMin: z.int(),
  /** For a raw freezer kit, how to cook it through. */
  reheat: z.string(),
  tip: z.string(),
  /** Written by a language model, and not tested in a kitchen. */
  modelWritten: z.boolean(),
  sourceBookId: z.nullable(z.string()),
  publishedAt: day,
  ingredients: z.array(recipeIngredientSchema),
  steps: z.array(stepSchema),
});
export type Recipe = z.infer<typeof recipeSchema>;

export const featureSchema = z.object({
  id: z.string(),
  title: z.string(),
  /** Why these dishes belong together. */
  description: z.string(),
  recipeIds: ids,
  startsAt: day,
  /** The last day on which it shows. */
  endsAt: day,
  /** Shows on the same days of every later year too. */
  yearly: z.boolean(),
  /** Its dishes are meant to be cooked together. */
  oneSession: z.boolean(),
});
export type Feature = z.infer<typeof featureSchema>;

export const categorySchema = z.object({ id: z.string(), name: z.string(), order: z.int() });
export type Category = z.infer<typeof categorySchema>;

export const bookSchema = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  credit: z.string(),
  recipeIds: ids,
  releasedAt: day,
});
export type Book = z.infer<typeof bookSchema>;

export const CATALOG_KINDS = ['recipes', 'features', 'categories', 'books', 'ingredients'] as const;
export type CatalogKind = (typeof CATALOG_KINDS)[number];

export const catalogPageSchema = z.object({
  recipes: z.array(recipeSchema),
  features: z.array(featureSchema),
  categories: z.array(categorySchema),
  books: z.array(bookSchema),
  ingredients: z.array(ingredientSchema),
  deleted: z.array(z.object({ kind: z.enum(CATALOG_KINDS), id: z.string() })),
  /** Pass as `updatedSince` for the next page and for later changes. */
  cursor: z.string(),
  more: z.boolean(),
  /** The cursor was not this catalog's, so the pages start over and replace what was cached. */
  restarted: z.boolean(),
});
export type CatalogPage = z.infer<typeof catalogPageSchema>;

export const isKit = (recipe: Pick<Recipe, 'tags'>): boolean =>
  recipe.tags.includes('freezer-prep');
