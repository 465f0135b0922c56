import kebabCase from 'lodash/kebabCase';
import type { CatalogPage, Feature, Ingredient, Recipe } from '../../src/catalog/schema';

export const ingredient = (name: string, fields: Partial<Ingredient> = {}): Ingredient => ({
  id: kebabCase(name),
  name,
  otherNames: [],
  aisle: 'Other',
  unit: 'g',
  allergens: [],
  contains: [],
  bought: true,
  ...fields,
});

export function recipe(title: string, foods: string[] = [], fields: Partial<Recipe> = {}): Recipe {
  const id = kebabCase(title);
  return {
    id,
    title,
    photoUrl: `/pictures/${id}`,
    illustrated: true,
    color: '#aa7744',
    categoryIds: [],
    tags: [],
    kind: 'main',
    traits: [],
    allergens: [],
    baseServings: 2,
    activeMin: 10,
    totalMin: 20,
    fridgeDays: 3,
    freezerDays: null,
    chillWithinMin: 120,
    reheat: 'Until steaming.',
    tip: '',
    modelWritten: true,
    sourceBookId: null,
    publishedAt: '2027-01-01',
    ingredients: foods.map((name) => ({
      recipeId: id,
      ingredientId: kebabCase(name),
      name,
      qty: 100,
      unit: 'g',
      toTaste: false,
      aisle: 'Other',
    })),
    steps: [],
    ...fields,
  };
}

export const feature = (id: string, startsAt: string, endsAt: string, yearly = false): Feature => ({
  id,
  title: id,
  description: '',
  recipeIds: [],
  startsAt,
  endsAt,
  yearly,
  oneSession: false,
});

export const page = (cursor: string, fields: Partial<CatalogPage> = {}): CatalogPage => ({
  recipes: [],
  features: [],
  categories: [],
  books: [],
  ingredients: [],
  deleted: [],
  cursor,
  more: false,
  restarted: false,
  ...fields,
});

export const titles = (recipes: Iterable<Recipe>) => [...recipes].map(({ title }) => title);
