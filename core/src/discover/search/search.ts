import intersection from 'lodash/intersection';
import type { Ingredient, Recipe } from '../../catalog/schema';
import { withDerivatives } from '../avoid';
import { rankBy } from '../rank';
import { guessAt, readQuery, type Term } from './query';
import type { Food, SearchIndex } from './searchIndex';

/** A word in the title outweighs any two found elsewhere. */
const IN_TITLE = 5;
const IN_INGREDIENTS = 2;
const RELATED = 1;

export interface SearchResult {
  /** Best first. Equal matches keep the index's order. */
  recipes: Recipe[];
  /** The query as it was understood, if a typo was corrected. */
  correctedQuery: string | null;
  /** For a query that finds nothing: a guess at its spelling, or a part of it, that finds something. */
  otherQuery: string | null;
}

const withAll = <T>(lists: Map<string, T[]>, stems: string[]): T[] =>
  stems.length === 1
    ? (lists.get(stems[0]) ?? [])
    : intersection(...stems.map((stem) => lists.get(stem) ?? []));

/** Cheddar for "cheese". Keeping to one aisle leaves out what is only made from it, like pesto. */
function kindsOf(index: SearchIndex, named: Food[]): Food[] {
  if (named.length === 0) return [];
  const aisles = new Set(named.map(({ ingredient }) => ingredient.aisle));
  const neighbours = [...index.foods.values()]
    .map(({ ingredient }) => ingredient)
    .filter(({ aisle }) => aisles.has(aisle));
  const namedIds = named.map(({ ingredient }) => ingredient.id);
  return [...withDerivatives(namedIds, neighbours)].flatMap((id) => index.foods.get(id) ?? []);
}

/** How well each recipe matches one term, by position; 0 where it does not. */
function scoreTerm(index: SearchIndex, { readings }: Term): Uint8Array {
  const scores = new Uint8Array(index.recipes.length);
  function mark(lists: number[][], score: number): void {
    new Set(lists).forEach((positions) => {
      for (let at = 0; at < positions.length; at++) scores[positions[at]] = score;
    });
  }
  const usedIn = (foods: Food[]): number[][] => foods.map((food) => food.usedIn);
  const look = <T>(lists: Map<string, T[]>, phrases: string[][]): T[][] =>
    phrases.map((stems) => withAll(lists, stems));

  const named = readings.flatMap((stems) => index.foodsNamed.get(stems.join(' ')) ?? []);
  // The food's own name stands in for the one typed, so "eggplant" finds all that "aubergine" does.
  const phrases = [...readings, ...named.map(({ names }) => names[0])];
  const synonyms = named.flatMap(({ names }) => names.slice(1));
  const namedInTitle = look(index.titles, synonyms);

  mark([...look(index.tags, readings), ...usedIn(kindsOf(index, named))], RELATED);
  mark(usedIn(look(index.foodsWithWord, phrases).flat()), IN_INGREDIENTS);
  // Other names can be loose ("stock"), so they only promote dishes that have the ingredient.
  const promoted = namedInTitle.map((positions) => positions.filter((at) => scores[at] > RELATED));
  mark([...look(index.titles, phrases), ...promoted], IN_TITLE);
  return scores;
}

/** The recipes that match every term. */
function ranked(recipes: Recipe[], scoresByTerm: Uint8Array[]): Recipe[] {
  const byTotal = Array.from({ length: scoresByTerm.length * IN_TITLE + 1 }, (): Recipe[] => []);
  for (let position = 0; position < recipes.length; position++) {
    let total = 0;
    let term = 0;
    for (; term < scoresByTerm.length && scoresByTerm[term][position] > 0; term++) {
      total += scoresByTerm[term][position];
    }
    if (term === scoresByTerm.length) byTotal[total].push(recipes[position]);
  }
  return ([] as Recipe[]).concat(...byTotal.reverse());
}

const textOf = (terms: Term[]): string => terms.map(({ text }) => text).join(' ');

const matching = (index: SearchIndex, terms: Term[]): Recipe[] =>
  ranked(
    index.recipes,
    terms.map((term) => scoreTerm(index, term))
  );

function otherQueryFor(index: SearchIndex, terms: Term[]): string | null {
  const guessed = terms.map((term) => guessAt(index, term));
  const candidates = [guessed, ...terms.map((term) => [term])];
  const found = candidates.find((some) => matching(index, some).length > 0);
  return found ? textOf(found) : null;
}

/** A query without words finds every recipe. */
export function search(index: SearchIndex, query: string): SearchResult {
  const terms = readQuery(index, query);
  const recipes = matching(index, terms);
  return {
    recipes,
    correctedQuery: terms.some((term) => term.corrected) ? textOf(terms) : null,
    otherQuery: recipes.length > 0 ? null : otherQueryFor(index, terms),
  };
}

/** The ingredients whose names answer the query, shortest name first: "chicken" before its cuts. */
export function searchIngredients(index: SearchIndex, query: string): Ingredient[] {
  const matches = readQuery(index, query).map(({ readings }) =>
    readings.flatMap((stems) => [
      ...(index.foodsNamed.get(stems.join(' ')) ?? []),
      ...withAll(index.foodsWithWord, stems),
    ])
  );
  const found = intersection(...matches).map(({ ingredient }) => ingredient);
  return rankBy(found, ({ name }) => name.length);
}
