import * as z from 'zod';

// Field types for YAML and CSV, whose values all arrive as text.

export const ID_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/;

export const id = z.string().regex(ID_PATTERN, 'use lower-case letters, digits and hyphens');

export const text = z.string().trim().min(1, 'write something here');

export const flag = z.stringbool({ error: 'write true or false' }).default(false);

export const day = z.iso.date('write a date as YYYY-MM-DD');

export const color = z.string().regex(/^#[0-9a-f]{6}$/i, 'write a colour as #rrggbb');

export function wholeNumber(min: number, max: number): z.ZodType<number> {
  const error = `write a whole number from ${min} to ${max}`;
  return text.transform(Number).pipe(z.int(error).min(min, error).max(max, error));
}

export const oneOf = <const Word extends string>(words: readonly Word[]): z.ZodType<Word> =>
  z.enum(words, { error: ({ input }) => `"${String(input)}" is not one of ${words.join(', ')}` });

/** A YAML list, or words split by commas or semicolons. Absent means empty. */
export const listOf = <Item>(item: z.ZodType<Item>): z.ZodType<Item[]> =>
  z
    .preprocess(
      (value) =>
        typeof value === 'string'
          ? value.split(/[,;]/).flatMap((word) => word.trim() || [])
          : value,
      z.array(item)
    )
    .default([]);

/** A parsed value, or the reason for each bad field with its path. */
export function parseFields<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
  refuse: (path: PropertyKey[], reason: string) => void
): Value | null {
  const result = schema.safeParse(input, { reportInput: true });
  for (const issue of result.error?.issues ?? []) {
    const field = issue.path.findLast((key) => typeof key === 'string');
    if (issue.code === 'unrecognized_keys') {
      for (const key of issue.keys) refuse([...issue.path, key], `"${key}" is not a known key.`);
    } else if (field === undefined) {
      refuse(issue.path, 'Write each field here as "key: value".');
    } else {
      const reason = issue.input === undefined ? 'this is missing, so add it' : issue.message;
      refuse(issue.path, `${field}: ${reason}.`);
    }
  }
  return result.success ? result.data : null;
}
