/** Single spaces, and temperatures written one way: 74 °C. */
export const tidyProse = (text: string): string =>
  text
    .replace(/\s+/g, ' ')
    .replace(/ ([.,;:])/g, '$1')
    .replace(/\b(\d{2,3}) ?(?:℃|(?:[°º˚]|degrees)? ?C\b)/g, '$1 °C')
    .trim();

/** The temperatures in tidied text. */
export const temperaturesIn = (text: string): number[] =>
  [...text.matchAll(/\b(\d{2,3}) °C/g)].map((match) => Number(match[1]));
