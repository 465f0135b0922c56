import memoize from 'lodash/memoize';
import type { Ingredient, Recipe } from '../../catalog/schema';
import type { Tag } from '../../catalog/vocabulary';
import { append } from '../rank';
import { createDictionary, type Dictionary } from './spelling';
import { stemOf, wordsOf } from './words';

const TAG_WORDS: Partial<Record<Tag, string>> = {
  lunchbox: 'lunchbox packed lunch',
  'freezer-prep': 'freezer prep kit',
  vegetarian: 'vegetarian veggie',
  vegan: 'vegan',
  fish: 'fish',
  meat: 'meat',
  microwave: 'microwave',
};

/** An ingredient with the stems of its names, its own name first. */
export interface Food {
  ingredient: Ingredient;
  names: string[][];
  /** Positions in the index's `recipes`. */
  usedIn: number[];
}

/** Every key is a stem, or stems joined by spaces. */
export interface SearchIndex {
  recipes: Recipe[];
  dictionary: Dictionary;
  titles: Map<string, number[]>;
  tags: Map<string, number[]>;
  foods: Map<string, Food>;
  /** By any whole name. */
  foodsNamed: Map<string, Food[]>;
  /** By a word of the food's name. */
  foodsWithWord: Map<string, Food[]>;
  /** Words that name a food as they stand, such as "egg" and "pear". */
  foodNouns: Set<string>;
  stemsOf(text: string): string[];
}

export function createSearchIndex(): SearchIndex {
  const dictionary = createDictionary();
  const learn = memoize((word: string): string => {
    dictionary.add(word);
    return stemOf(word);
  });
  return {
    recipes: [],
    dictionary,
    titles: new Map(),
    tags: new Map(),
    foods: new Map(),
    foodsNamed: new Map(),
    foodsWithWord: new Map(),
    foodNouns: new Set(),
    stemsOf: (text) => wordsOf(text).map((word) => learn(word)),
  };
}

function addFood(index: SearchIndex, ingredient: Ingredient): void {
  const names = [ingredient.name, ...ingredient.otherNames].map(index.stemsOf);
  const food: Food = { ingredient, names, usedIn: [] };
  index.foods.set(ingredient.id, food);
  for (const stem of names[0]) append(index.foodsWithWord, stem, food);
  for (const name of names) {
    append(index.foodsNamed, name.join(' '), food);
    index.foodNouns.add(name[name.length - 1]);
  }
}

/** "Garbanzo" finds chickpeas, but the "green" of "green onion" already means other foods. */
function addForeignWords(index: SearchIndex): void {
  const ownWords = new Set(index.foodsWithWord.keys());
  index.foods.forEach((food) => {
    for (const stem of new Set(food.names.flat())) {
      if (!ownWords.has(stem)) append(index.foodsWithWord, stem, food);
    }
  });
}

/** The work of filling an index, in order, in pieces small enough to run between frames. */
export function indexingTasks(
  index: SearchIndex,
  recipes: readonly Recipe[],
  ingredients: Iterable<Ingredient>
): (() => void)[] {
  const stemsOfTag = memoize((tag: Tag) => index.stemsOf(TAG_WORDS[tag] ?? ''));
  function addRecipe(recipe: Recipe): void {
    const position = index.recipes.push(recipe) - 1;
    index.stemsOf(recipe.title).forEach((stem) => append(index.titles, stem, position));
    recipe.tags.forEach((tag) =>
      stemsOfTag(tag).forEach((stem) => append(index.tags, stem, position))
    );
    recipe.ingredients.forEach((line) => index.foods.get(line.ingredientId)?.usedIn.push(position));
  }
  return [
    ...[...ingredients].map((ingredient) => () => addFood(index, ingredient)),
    () => addForeignWords(index),
    ...recipes.map((recipe) => () => addRecipe(recipe)),
  ];
}
