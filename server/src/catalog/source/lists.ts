import { TAGS, TRAITS } from '@meal-prep/core/catalog/vocabulary';
import { existsSync } from 'node:fs';
import * as z from 'zod';
import { reporter } from '../faults';
import type { Fault } from '../types';
import { day, flag, id, listOf, oneOf, parseFields, text, wholeNumber } from './fields';
import { tidyProse } from './prose';
import { MAX_LIST_KB, readText } from './text';
import { parseYaml } from './yaml';

export const categoryEntry = z.strictObject({
  id,
  name: text,
  tag: oneOf(TAGS).optional(),
  maxMinutes: wholeNumber(1, 600).optional(),
});
export type CategoryEntry = z.infer<typeof categoryEntry>;

export const featureEntry = z.strictObject({
  id,
  title: text,
  description: text,
  recipeIds: listOf(id),
  startsAt: day,
  endsAt: day,
  yearly: flag,
  oneSession: flag,
});

export const bookEntry = z.strictObject({
  id,
  title: text,
  description: text,
  credit: text,
  recipeIds: listOf(id),
  releasedAt: day,
});

export const rearrangementEntry = z.strictObject({
  id,
  title: text,
  minutes: wholeNumber(1, 240),
  suits: listOf(oneOf(TRAITS)).refine((traits) => traits.length > 0, 'name at least one trait'),
  except: listOf(oneOf(TRAITS)),
  staples: listOf(text),
  steps: z
    .array(z.string('put a step that holds a colon in "quotes"').transform(tidyProse))
    .min(1, 'write at least one'),
});

export interface Listed<Entry> {
  entry: Entry;
  /** Records a fault at a field of the entry. */
  refuse: (path: PropertyKey[], reason: string) => void;
}

/** The sound entries of a YAML list. A file that is absent is an empty list. */
export function readList<Entry extends { id: string }>(
  file: string,
  schema: z.ZodType<Entry>,
  faults: Fault[]
): Listed<Entry>[] {
  const report = reporter(faults, file);
  const yaml = existsSync(file) ? readText(file, MAX_LIST_KB, report) : null;
  const source = yaml === null ? null : parseYaml(yaml, report);
  if (!source?.value) return [];
  if (!Array.isArray(source.value)) {
    report(1, 'Write this file as a list, with "- id: …" opening each entry.');
    return [];
  }
  const ids = new Set<string>();
  return source.value.flatMap((value, index) => {
    const refuse = (path: PropertyKey[], reason: string): void =>
      report(source.lineOf(index, ...path), reason);
    const entry = parseFields(schema, value, refuse);
    if (!entry) return [];
    if (ids.has(entry.id)) refuse(['id'], `An entry above also has the id "${entry.id}".`);
    ids.add(entry.id);
    return { entry, refuse };
  });
}
