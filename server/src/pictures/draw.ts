import type { Subject } from './source';

/** Part of every picture's address. Raise it whenever the drawings change. */
export const DRAWING_VERSION = 1;

export const placeholderColor = (subject: Subject): string => subject.color ?? '#e8c9a0';

export function drawPicture(subject: Subject, order: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 800 600"><circle cx="400" cy="300" r="${280 - order}" fill="${placeholderColor(subject)}"/></svg>`;
}
