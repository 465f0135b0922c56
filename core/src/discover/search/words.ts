import deburr from 'lodash/deburr';

const APOSTROPHES = /['\u2019]/g;
const SPACES_AND_PUNCTUATION = /[\s!-/:-@[-`{-~\u2010-\u205e]+/;

/** Lower case, without accents: "Pumpkin purée, stir-fried" is pumpkin, puree, stir, fried. */
export const wordsOf = (text: string): string[] =>
  deburr(text).toLowerCase().replace(APOSTROPHES, '').split(SPACES_AND_PUNCTUATION).filter(Boolean);

/** One form for a singular and its plural. It need not be a word: curry and curries are "curri". */
export function stemOf(word: string): string {
  if (word.length < 4) return word;
  return word
    .replace(/(ies|ie|y)$/, 'i')
    .replace(/(ea|oa)ves$/, '$1f')
    .replace(/(o|ch|sh|x|ss)es?$/, '$1')
    .replace(/([^su])s$/, '$1');
}

export const FILLER_WORDS = ['a', 'and', 'in', 'of', 'on', 'the', 'with', 'recipe', 'recipes'];
