import type { Ingredient } from '@meal-prep/core/catalog/schema';
import deburr from 'lodash/deburr';
import groupBy from 'lodash/groupBy';
import type { Look } from '../types';

export const GROUPS = [
  'vegetable',
  'fruit',
  'herb',
  'pulse',
  'tofu',
  'rice',
  'pasta',
  'grain',
  'bread',
  'nut',
  'dairy',
  'egg',
  'honey',
  'meat',
  'poultry',
  'fish',
  'shellfish',
  'seasoning',
  'fat',
  'liquid',
  'water',
] as const;
export type Group = (typeof GROUPS)[number];

export const FLESH: Group[] = ['meat', 'poultry', 'fish', 'shellfish'];

export const RAW_CLASSES = ['fish', 'shellfish', 'meat', 'mince', 'poultry', 'egg'] as const;
export type RawClass = (typeof RAW_CLASSES)[number];

/** A row of the ingredient table. */
export interface Food {
  ingredient: Ingredient;
  /** The weight of one of its usual unit. */
  grams: number;
  saltPercent: number;
  group: Group;
  /** Its own group, and those of all that it contains. */
  origins: Group[];
  raw: RawClass | null;
  look: Look;
}

/** A name's words, without case, accents, punctuation or plural endings. */
export const nameWords = (name: string): string[] =>
  deburr(name)
    .toLowerCase()
    .replace(/['’]/g, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean)
    .map((word) => word.replace(/(lea|hal|loa)ves$/, '$1f').replace(/(ies?|y|i|es?|s)$/, ''));

export const nameKey = (name: string): string => nameWords(name).join(' ');

export class FoodTable {
  private readonly byName = new Map<string, Food>();

  constructor(readonly foods: Food[]) {
    const aliases = foods.flatMap((food) =>
      food.ingredient.otherNames.map((name) => ({ name, food }))
    );
    // An other name that two rows share helps search, but names neither of them.
    for (const [first, ...rest] of Object.values(groupBy(aliases, ({ name }) => nameKey(name)))) {
      if (rest.every(({ food }) => food === first.food)) this.add(first.name, first.food);
    }
    // Later entries win: a name beats an id, and an id beats another row's other name.
    for (const food of foods) this.add(food.ingredient.id, food);
    for (const food of foods) this.add(food.ingredient.name, food);
  }

  find(name: string): Food | undefined {
    return this.byName.get(nameKey(name));
  }

  /** Why a name is refused, with the names that share most words with it. */
  explainUnknown(name: string): string {
    const words = nameWords(name).map((word) => word.slice(0, 4));
    const near = [...this.byName]
      .map(([key, food]) => {
        const others = key.split(' ');
        const shared = others.filter((other) => words.includes(other.slice(0, 4))).length;
        return { food, likeness: shared / (words.length + others.length) };
      })
      .filter(({ likeness }) => likeness > 0)
      .sort((a, b) => b.likeness - a.likeness)
      .map(({ food }) => food.ingredient.name);
    const hint = near.length > 0 ? ` Nearest: ${[...new Set(near)].slice(0, 4).join('; ')}.` : '';
    return `"${name}" is not in ingredients.csv. Use a name from there, or add a row.${hint}`;
  }

  private add(name: string, food: Food): void {
    this.byName.set(nameKey(name), food);
  }
}
