import deburr from 'lodash/deburr';
import groupBy from 'lodash/groupBy';
import union from 'lodash/union';
import { AISLES, type Aisle } from '../catalog/vocabulary';
import { isStaple, type Line } from './lines';
import type { ShoppingRecipe } from './needs';

export const AT_HOME = 'Check at home';
const ADDED_BY_YOU = 'Added by you';

export interface Section {
  key: string;
  title: string;
  lines: Line[];
  /** In the view by recipe, the recipe whose shares it shows. */
  recipeId?: string;
}

export const foldName = (name: string): string => deburr(name).toLowerCase();

/** The user's order, then any aisle that it lacks. */
export const orderedAisles = (aisleOrder: readonly Aisle[]): Aisle[] => union(aisleOrder, AISLES);

export function moveAisle(aisleOrder: readonly Aisle[], aisle: Aisle, place: number): Aisle[] {
  const aisles = orderedAisles(aisleOrder).filter((other) => other !== aisle);
  aisles.splice(Math.max(0, place), 0, aisle);
  return aisles;
}

/** Never by check, so that a row stays under the thumb. `localeCompare` is slow on Hermes. */
const byName = (lines: readonly Line[]): Line[] =>
  lines
    .map((line) => ({ line, key: `${foldName(line.name)}\n${line.id}` }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ line }) => line);

const titled = (title: string, lines: Line[] = []): Section => ({ key: title, title, lines });

const hasLines = (section: Section): boolean => section.lines.length > 0;

export function sectionsByAisle(lines: readonly Line[], aisleOrder: readonly Aisle[]): Section[] {
  const groups = groupBy(byName(lines), (line) => (isStaple(line) ? AT_HOME : line.aisle));
  return [...orderedAisles(aisleOrder), AT_HOME]
    .map((title) => titled(title, groups[title]))
    .filter(hasLines);
}

/** A line that several recipes share is under each of them. */
export function sectionsByRecipe(
  lines: readonly Line[],
  recipes: readonly Pick<ShoppingRecipe, 'id' | 'title'>[]
): Section[] {
  const sections = new Map<string, Section>(
    recipes.map(({ id, title }) => [id, { key: `recipe:${id}`, title, lines: [], recipeId: id }])
  );
  const [added, atHome] = [titled(ADDED_BY_YOU), titled(AT_HOME)];
  for (const line of byName(lines)) {
    if (line.manual) added.lines.push(line);
    else if (line.staple) atHome.lines.push(line);
    else for (const { recipeId } of line.shares) sections.get(recipeId)?.lines.push(line);
  }
  return [...sections.values(), added, atHome].filter(hasLines);
}
