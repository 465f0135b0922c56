import type { ReadRecipe } from '../readRecipe';
import { nameWords } from '../source/foods';

type Recipe = ReadRecipe['recipe'];

/** The share of word pairs above which two methods are one. */
const SAME_METHOD = 0.5;
const JOINING_WORDS = nameWords('a and with in the of');

const titleKey = ({ title }: Recipe): string =>
  nameWords(title)
    .filter((word) => !JOINING_WORDS.includes(word))
    .sort()
    .join(' ');

/** Two recipes share a key when one ingredient added, dropped or swapped makes them equal. */
function ingredientKeys({ ingredients }: Recipe): string[] {
  const ids = ingredients.flatMap(({ ingredientId, toTaste }) => (toTaste ? [] : ingredientId));
  ids.sort();
  return [ids, ...ids.map((_id, index) => ids.toSpliced(index, 1))].map((rest) => rest.join());
}

/** The last step is left out, since most dishes are packed alike. */
function wordPairs({ steps }: Recipe): Set<string> {
  const words = steps.slice(0, -1).flatMap(({ text }) => nameWords(text));
  return new Set(words.slice(1).map((word, index) => `${words[index]} ${word}`));
}

function likeness(a: Set<string>, b: Set<string>): number {
  const shared = [...a].filter((pair) => b.has(pair)).length;
  return shared / (a.size + b.size - shared);
}

function refuseBoth(a: ReadRecipe, b: ReadRecipe, reason: string): void {
  a.refuse('title', `This is too like ${b.recipe.id}: ${reason}.`);
  b.refuse('title', `This is too like ${a.recipe.id}: ${reason}.`);
}

/** Reports both recipes of each pair, since either may be the new one. */
export function checkDuplicates(recipes: ReadRecipe[]): void {
  const byTitle = new Map<string, ReadRecipe>();
  const byIngredients = new Map<string, { read: ReadRecipe; pairs: Set<string> }[]>();
  for (const read of recipes) {
    const title = titleKey(read.recipe);
    const namesake = byTitle.get(title);
    if (namesake) refuseBoth(read, namesake, 'the titles have the same words');
    byTitle.set(title, read);

    const pairs = wordPairs(read.recipe);
    const keys = ingredientKeys(read.recipe);
    const twin = keys
      .flatMap((key) => byIngredients.get(key) ?? [])
      .find((other) => likeness(pairs, other.pairs) >= SAME_METHOD);
    if (twin) {
      refuseBoth(read, twin.read, 'the same method, with at most one ingredient changed');
      continue;
    }
    for (const key of keys) {
      byIngredients.set(key, [...(byIngredients.get(key) ?? []), { read, pairs }]);
    }
  }
}
