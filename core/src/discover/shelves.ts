import sortBy from 'lodash/sortBy';
import type { Category, Recipe } from '../catalog/schema';
import { append } from './rank';
import { newThisWeek } from './schedule';

export const ALL_SHELF_ID = 'all';
export const NEW_SHELF_ID = 'new';

const PREVIEW_LENGTH = 8;
/** How many of a preview show before any scrolling. */
export const PREVIEW_LEAD = 3;

/** A list to browse: a category, this week's recipes or all of them. */
export interface Shelf {
  id: string;
  name: string;
  recipes: readonly Recipe[];
  /** The few that stand for it on Discover. */
  preview: Recipe[];
}

/** The newest, but led by some that lead no earlier shelf, so that no two rows open alike. */
function previewOf(recipes: readonly Recipe[], leaders: Set<Recipe>): Recipe[] {
  const preview = new Set<Recipe>();
  for (let at = 0; at < recipes.length && preview.size < PREVIEW_LEAD; at++) {
    if (!leaders.has(recipes[at])) preview.add(recipes[at]);
  }
  preview.forEach((recipe) => leaders.add(recipe));
  return [...new Set([...preview, ...recipes.slice(0, PREVIEW_LENGTH)])].slice(0, PREVIEW_LENGTH);
}

/** This week's, each category in the editor's order, then all. Any of them may be empty. */
export function shelvesOf(
  recipes: readonly Recipe[],
  categories: Iterable<Category>,
  today: string
): Shelf[] {
  const byCategory = new Map<string, Recipe[]>();
  recipes.forEach((recipe) => recipe.categoryIds.forEach((id) => append(byCategory, id, recipe)));
  const leaders = new Set<Recipe>();
  return [
    { id: NEW_SHELF_ID, name: 'New this week', recipes: newThisWeek(recipes, today) },
    ...sortBy([...categories], 'order').map(({ id, name }) => ({
      id,
      name,
      recipes: byCategory.get(id) ?? [],
    })),
    { id: ALL_SHELF_ID, name: 'All recipes', recipes },
  ].map((shelf) => ({ ...shelf, preview: previewOf(shelf.recipes, leaders) }));
}

export const isCategory = ({ id }: Shelf): boolean => id !== ALL_SHELF_ID && id !== NEW_SHELF_ID;
