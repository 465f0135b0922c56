import SearchableMap from 'minisearch/SearchableMap';
import { FOOD_WORDS } from './foodWords';
import { stemOf } from './words';

/** Shorter foods are too alike to guess between: beef, beer, beet. */
const MIN_TYPO_LENGTH = 5;
const MIN_TWO_TYPOS_LENGTH = 8;

/** Every word that the catalog uses, for finishing and correcting what is typed. */
export interface Dictionary {
  add(word: string): void;
  /** The catalog uses it, or it is a food that the catalog lacks. */
  has(word: string): boolean;
  /** The words that begin with it. */
  completions(beginning: string): string[];
  /** What a word that the dictionary lacks almost surely means. */
  corrections(typed: string): string[];
  /** What it might mean: for offering, never for assuming. */
  guess(typed: string): string | undefined;
}

const withNeighboursSwapped = (word: string): string[] =>
  Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2)
  );

/** People seldom get the start wrong, and many foods differ there: duckling, dumpling. */
function near(among: SearchableMap<true>, typed: string, typos: 1 | 2): string[] {
  const start = typed.slice(0, typos === 1 ? 1 : 3);
  return [...among.fuzzyGet(typed, typos).keys()].filter((word) => word.startsWith(start));
}

export function createDictionary(): Dictionary {
  const words = new SearchableMap<true>();
  const stems = new Set(FOOD_WORDS.map(stemOf));
  /** So that "brocol" is understood while it is being typed. */
  const beginnings = new SearchableMap<true>();

  const completions = (beginning: string): string[] => [...words.atPrefix(beginning).keys()];

  function corrections(typed: string): string[] {
    if (FOOD_WORDS.some((food) => food.startsWith(typed))) return [];
    const swapped = withNeighboursSwapped(typed).filter((word) => words.has(word));
    if (swapped.length > 0 || typed.length < MIN_TYPO_LENGTH) return swapped;
    const whole = near(words, typed, 1);
    if (whole.length > 0) return whole;
    const begun = near(beginnings, typed, 1).filter((word) => word.length >= typed.length);
    if (begun.length > 0) return [...new Set(begun.flatMap(completions))];
    return typed.length >= MIN_TWO_TYPOS_LENGTH ? near(words, typed, 2) : [];
  }

  return {
    add(word) {
      if (words.has(word)) return;
      words.set(word, true);
      stems.add(stemOf(word));
      for (let end = MIN_TYPO_LENGTH; end < word.length; end++) {
        beginnings.set(word.slice(0, end), true);
      }
    },
    has: (word) => stems.has(stemOf(word)),
    completions,
    corrections,
    guess: (typed) => near(words, typed, typed.length < MIN_TYPO_LENGTH ? 1 : 2)[0],
  };
}
