import type { Rearrangement } from '@meal-prep/core/catalog/rearrangement';
import type { Book, Category, Feature } from '@meal-prep/core/catalog/schema';
import { ALLERGENS } from '@meal-prep/core/catalog/vocabulary';
import type { ReadRecipe } from './readRecipe';
import type { RecipeFolder } from './readRecipeFolder';
import type { FoodTable } from './source/foods';
import type { CategoryEntry, Listed } from './source/lists';

const hasRule = ({ tag, maxMinutes }: CategoryEntry): boolean => Boolean(tag ?? maxMinutes);

const meetsRule = (
  { recipe }: ReadRecipe,
  { tag, maxMinutes = Infinity }: CategoryEntry
): boolean => (!tag || recipe.tags.includes(tag)) && recipe.totalMin <= maxMinutes;

/** Puts each recipe in the categories that it names, and in those whose rule it meets. */
export function fillCategories(listed: Listed<CategoryEntry>[], recipes: ReadRecipe[]): Category[] {
  const entries = listed.map(({ entry }) => entry);
  const choices = entries.flatMap((entry) => (hasRule(entry) ? [] : entry.id)).join(', ');
  for (const read of recipes) {
    const refuse = (reason: string): void => read.refuse('categories', `categories: ${reason}`);
    const named = read.recipe.categoryIds;
    for (const id of named) {
      const entry = entries.find((candidate) => candidate.id === id);
      if (!entry) refuse(`"${id}" is not one of ${choices}.`);
      else if (!meetsRule(read, entry)) refuse(`this recipe does not meet the rule of "${id}".`);
    }
    read.recipe.categoryIds = entries
      .filter((entry) => (hasRule(entry) ? meetsRule(read, entry) : named.includes(entry.id)))
      .map(({ id }) => id);
    if (named.length + read.recipe.categoryIds.length === 0) refuse(`name one of ${choices}.`);
  }
  return entries.map(({ id, name }, index) => ({ id, name, order: index + 1 }));
}

function checkRecipeIds({ entry, refuse }: Listed<Feature | Book>, known: Set<string>): void {
  if (entry.recipeIds.length === 0) refuse(['recipeIds'], 'recipeIds: name at least one recipe.');
  const seen = new Set<string>();
  entry.recipeIds.forEach((id, index) => {
    if (!known.has(id)) refuse(['recipeIds', index], `recipeIds: there is no ${id}.cook.`);
    if (seen.has(id)) refuse(['recipeIds', index], `recipeIds: "${id}" is here twice.`);
    seen.add(id);
  });
}

export function resolveFeature(listed: Listed<Feature>, { ids }: RecipeFolder): Feature {
  checkRecipeIds(listed, ids);
  const { entry, refuse } = listed;
  if (entry.endsAt < entry.startsAt) refuse(['endsAt'], 'endsAt: this is before startsAt.');
  return entry;
}

/** Marks the book's recipes as coming from it. */
export function resolveBook(listed: Listed<Book>, { ids, recipes }: RecipeFolder): Book {
  checkRecipeIds(listed, ids);
  const { entry, refuse } = listed;
  const inBook = new Set(entry.recipeIds);
  for (const { recipe } of recipes.filter((read) => inBook.has(read.recipe.id))) {
    if (recipe.sourceBookId) {
      refuse(['recipeIds'], `recipeIds: "${recipe.id}" is already in ${recipe.sourceBookId}.`);
    }
    recipe.sourceBookId ??= entry.id;
  }
  return entry;
}

export function resolveRearrangement(
  { entry, refuse }: Listed<Omit<Rearrangement, 'allergens'>>,
  table: FoodTable
): Rearrangement {
  const staples = entry.staples.flatMap((name, index) => {
    const food = table.find(name);
    if (!food) refuse(['staples', index], `staples: ${table.explainUnknown(name)}`);
    return food?.ingredient ?? [];
  });
  return {
    ...entry,
    staples: staples.map(({ id }) => id),
    allergens: ALLERGENS.filter((name) =>
      staples.some(({ allergens }) => allergens.includes(name))
    ),
  };
}
