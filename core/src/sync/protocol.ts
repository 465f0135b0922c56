import * as z from 'zod/mini';
import { COLLECTIONS, type Collection } from '../records/collections';
import { text } from '../records/fields';

export const MAX_BODY_BYTES = 1_048_576;
export const MAX_RECORDS_PER_CALL = 500;

const stampSchema = z.tuple([z.int().check(z.minimum(0)), text(64)]);

export const recordIdSchema = text(300).check(z.minLength(1));

/**
 * A record on its way between phone and server. Only its stamped fields count, so it may leave out
 * the rest, and it may have fields that only a newer version knows.
 */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types
export const recordSchema = (collection: Collection) =>
  z.looseObject({
    ...z.partial(COLLECTIONS[collection].fields as z.ZodMiniObject).shape,
    id: recordIdSchema,
    stamps: z.record(text(64), stampSchema),
  });
export type SentRecord = z.infer<ReturnType<typeof recordSchema>>;

export const errorSchema = z.object({ statusCode: z.int(), message: z.string() });

export const doneSchema = z.object({ done: z.literal(true) });

export interface Call {
  method: 'GET' | 'PUT';
  path: string;
  body?: unknown;
}

export interface Answer {
  status: number;
  body: unknown;
}

/** Makes a call with the owner's token. It rejects when no answer comes. */
export type Send = (call: Call) => Promise<Answer>;

/** Only an error in our own shape is believed: a captive portal can send any status. */
export function ourError({ status, body }: Answer): z.infer<typeof errorSchema> | undefined {
  const error = errorSchema.safeParse(body).data;
  return error?.statusCode === status ? error : undefined;
}

export interface RecordPage {
  records: SentRecord[];
  /** Once `more` is false, it is the same for all of a user's collections until one changes. */
  cursor: string;
  more: boolean;
  /** The server has lost the history that the cursor named, so it needs every record again. */
  restarted: boolean;
}

export const pageSchema = (record: z.ZodMiniType<SentRecord>): z.ZodMiniType<RecordPage> =>
  z.object({
    records: z.array(record),
    cursor: z.string(),
    more: z.boolean(),
    restarted: z.boolean(),
  });

export type WriteResult = { id: string; record: SentRecord } | { id: string; refusal: string };

/** One result for each record that was sent, in the same order. */
export const resultsSchema = (
  record: z.ZodMiniType<SentRecord>
): z.ZodMiniType<{ results: WriteResult[] }> =>
  z.object({
    results: z.array(
      z.union([
        z.object({ id: z.string(), record }),
        z.object({ id: z.string(), refusal: z.string() }),
      ])
    ),
  });
