import type { Amount, Recipe, RecipeIngredient, Step } from '../catalog/schema';
import { byId, type Catalog } from './catalog';

/** Raise it whenever the packed form or the catalog's schema changes: old caches are then ignored. */
export const PACKING_VERSION = 1;

type PackedAmount = [ingredientId: string, qty: Amount['qty'], unit: Amount['unit']];

type PackedIngredient = [
  amount: PackedAmount,
  name: string,
  toTaste: 0 | 1,
  aisle: RecipeIngredient['aisle'],
];

type PackedStep = [
  order: number,
  text: string,
  photoUrl: Step['photoUrl'],
  kind: Step['kind'],
  toolIds: string[],
  minutes: number,
  dependsOn: number[],
  ingredientIds: string[],
  amounts: PackedAmount[],
  residue: Step['residue'],
  rest: Pick<Step, 'ovenC' | 'maxStandMin'>,
];

/** Ingredients and steps as tuples: their repeated keys are nearly half of a recipe's JSON. */
export type PackedRecipe = [
  fields: Omit<Recipe, 'ingredients' | 'steps'>,
  ingredients: PackedIngredient[],
  steps: PackedStep[],
];

const packAmount = ({ ingredientId, qty, unit }: Amount): PackedAmount => [ingredientId, qty, unit];

const unpackAmount = (packed: PackedAmount): Amount => ({
  ingredientId: packed[0],
  qty: packed[1],
  unit: packed[2],
});

function packStep(step: Step): PackedStep {
  return [
    step.order,
    step.text,
    step.photoUrl,
    step.kind,
    step.toolIds,
    step.minutes,
    step.dependsOn,
    step.ingredientIds,
    step.amounts.map(packAmount),
    step.residue,
    { ovenC: step.ovenC, maxStandMin: step.maxStandMin },
  ];
}

export function packRecipe({ ingredients, steps, ...fields }: Recipe): PackedRecipe {
  return [
    fields,
    ingredients.map((line) => [packAmount(line), line.name, line.toTaste ? 1 : 0, line.aisle]),
    steps.map(packStep),
  ];
}

// Tuples are read by index, because destructuring runs the iterator protocol, which is slow on Hermes.
export function unpackRecipe(packed: PackedRecipe): Recipe {
  const recipeId = packed[0].id;
  return {
    ...packed[0],
    ingredients: packed[1].map((line) => ({
      recipeId,
      ingredientId: line[0][0],
      qty: line[0][1],
      unit: line[0][2],
      name: line[1],
      toTaste: line[2] === 1,
      aisle: line[3],
    })),
    steps: packed[2].map((step) => ({
      recipeId,
      order: step[0],
      text: step[1],
      photoUrl: step[2],
      kind: step[3],
      toolIds: step[4],
      minutes: step[5],
      dependsOn: step[6],
      ingredientIds: step[7],
      amounts: step[8].map(unpackAmount),
      residue: step[9],
      ...step[10],
    })),
  };
}

type Outline = Omit<Catalog, 'recipes'>;

/** All of a catalog but its recipes, with each table as a list. */
export type PackedOutline = {
  [K in keyof Outline]: Outline[K] extends ReadonlyMap<string, infer T> ? T[] : Outline[K];
};

export function packOutline({ recipes, ...outline }: Catalog): PackedOutline {
  return {
    ...outline,
    features: [...outline.features.values()],
    categories: [...outline.categories.values()],
    books: [...outline.books.values()],
    ingredients: [...outline.ingredients.values()],
    withdrawn: [...outline.withdrawn.values()],
  };
}

export function unpackOutline(packed: PackedOutline): Outline {
  return {
    ...packed,
    features: byId(packed.features),
    categories: byId(packed.categories),
    books: byId(packed.books),
    ingredients: byId(packed.ingredients),
    withdrawn: byId(packed.withdrawn),
  };
}
