import type { SearchIndex } from './searchIndex';
import { FILLER_WORDS, stemOf, wordsOf } from './words';

export const MAX_QUERY_LENGTH = 80;
const MAX_WORDS = 8;
const LONGEST_NAME = 4;

/** One thing that the user asks for. */
export interface Term {
  /** As typed, or as corrected. */
  text: string;
  corrected: boolean;
  /** What it may mean: each reading is the stems of a word, or of a food's name. */
  readings: string[][];
}

const termOf = (text: string, words: string[], corrected = false): Term => ({
  text,
  corrected,
  readings: [...new Set(words.map(stemOf))].map((stem) => [stem]),
});

/** "Stirfry" as two words that the catalog knows. */
const splitsOf = ({ dictionary }: SearchIndex, word: string): string[][] =>
  Array.from(word, (_, at) => [word.slice(0, at), word.slice(at)])
    .filter((halves) => halves.every((half) => half.length > 2 && dictionary.has(half)))
    .map((halves) => halves.map(stemOf));

function readWord(index: SearchIndex, word: string): Term {
  // A whole food is not the start of another: "egg" is no eggplant, and "pear" no pearl barley.
  if (index.foodNouns.has(stemOf(word))) return termOf(word, [word]);
  const completions = index.dictionary.completions(word);
  if (completions.length > 0 || index.dictionary.has(word)) {
    return termOf(word, [word, ...completions]);
  }
  const corrections = index.dictionary.corrections(word);
  if (corrections.length > 0) return termOf(corrections[0], corrections, true);
  return { text: word, corrected: false, readings: splitsOf(index, word) };
}

/** A term that was not understood, as the word that it might be. */
export function guessAt(index: SearchIndex, term: Term): Term {
  const guess = term.readings.length === 0 && index.dictionary.guess(term.text);
  return guess ? termOf(guess, [guess]) : term;
}

/** The longest run of the first words that is one food ("spring onion") or one word ("meat balls"). */
function readPhrase(index: SearchIndex, words: string[]): [term: Term, length: number] | undefined {
  for (let length = Math.min(LONGEST_NAME, words.length); length > 1; length--) {
    const phrase = words.slice(0, length);
    const stems = phrase.map(stemOf);
    const text = phrase.join(' ');
    const joined = phrase.join('');
    const readings = [
      ...(index.foodsNamed.has(stems.join(' ')) ? [stems] : []),
      // A lone letter is the start of the next word: "chicken s" is not yet "chickens".
      ...(phrase[length - 1].length > 1 && index.dictionary.has(joined)
        ? [[stemOf(joined)], stems]
        : []),
    ];
    if (readings.length > 0) return [{ text, corrected: false, readings }, length];
  }
  return undefined;
}

/** "Egg free" must not become freezer kits with egg, nor "no egg" egg noodles. */
const isNegation = (words: string[], at: number): boolean =>
  words[at] === 'free' ? at > 0 : ['no', 'without'].includes(words[at]) && at < words.length - 1;

/** The user wants dishes without something, which is what Foods I avoid is for. */
export const asksToAvoid = (query: string): boolean =>
  wordsOf(query).some((_, at, words) => isNegation(words, at));

export function readQuery(index: SearchIndex, query: string): Term[] {
  const words = wordsOf(query.slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_WORDS);
  const terms: Term[] = [];
  for (let at = 0; at < words.length;) {
    const word = words[at];
    const phrase = readPhrase(index, words.slice(at));
    const beingTyped = at === words.length - 1;
    const isFiller = FILLER_WORDS.some((filler) =>
      beingTyped ? terms.length > 0 && filler.startsWith(word) : filler === word
    );
    if (phrase) terms.push(phrase[0]);
    else if (isNegation(words, at)) terms.push(termOf(word, [word]));
    else if (!isFiller) terms.push(readWord(index, word));
    at += phrase?.[1] ?? 1;
  }
  return terms;
}
