import { readFileSync, statSync } from 'node:fs';
import type { Report } from '../faults';

export const MAX_RECIPE_KB = 32;
export const MAX_LIST_KB = 2048;

/** A file's text with plain line ends and spaces, or null once the reason is reported. */
export function readText(file: string, maxKb: number, report: Report): string | null {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) {
    report(1, 'This file is missing.');
    return null;
  }
  if (stats.size > maxKb * 1024) {
    report(1, `This file is over the limit of ${maxKb} KB.`);
    return null;
  }
  const text = new TextDecoder().decode(readFileSync(file));
  const unreadable = text.search(/[\0\uFFFD]/);
  if (unreadable >= 0) {
    report(text.slice(0, unreadable).split('\n').length, 'Save this file as UTF-8 text.');
    return null;
  }
  return text
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00A0\u2009\u202F]/g, ' ')
    .replace(/[\u200B\uFEFF]/g, '');
}
