import { COLLECTION_NAMES, type Collection } from '@meal-prep/core/records/collections';
import { identifier } from '@meal-prep/core/records/fields';
import { PROFILE_ID } from '@meal-prep/core/records/profile';
import { blankRecord } from '@meal-prep/core/sync/merge';
import {
  errorSchema,
  MAX_RECORDS_PER_CALL,
  pageSchema,
  recordSchema,
  resultsSchema,
  type SentRecord,
} from '@meal-prep/core/sync/protocol';
import { validatorCompiler } from 'fastify-type-provider-zod';
import * as z from 'zod/mini';
import type { Api, Context } from '../context';
import { Refusal } from '../errors';
import { signedOut } from '../http/authentication';
import { checkWrite, NO_PREMIUM, writeSchema } from '../records/check';
import { readChanges } from '../records/read';
import { writeRecords } from '../records/write';

const tags = ['records'];

const batchOf = <T extends z.ZodMiniType>(record: T) =>
  z.object({ records: z.array(record).check(z.maxLength(MAX_RECORDS_PER_CALL)) });

/** Each record is checked by itself later, so that one bad record holds up no other. */
const outline = batchOf(z.unknown());

const presented = (collection: Collection, userId: string, record: SentRecord): SentRecord => ({
  ...blankRecord(collection, record.id),
  ...record,
  userId,
  ...(collection === 'profile' && NO_PREMIUM),
});

function addGet(api: Api, { db }: Context, collection: Collection): void {
  const schema = {
    summary: `A page of ${collection} records, or of their changes since a cursor`,
    tags,
    querystring: z.object({ updatedSince: z.optional(identifier) }),
    response: { 200: pageSchema(recordSchema(collection)), '4xx': errorSchema },
  };
  api.get(`/${collection}`, { schema }, async ({ caller, query }) => {
    const page = await readChanges(db, caller, collection, query.updatedSince);
    const untouched = collection === 'profile' && !query.updatedSince && page.records.length === 0;
    const records = untouched ? [{ id: PROFILE_ID, stamps: {} }] : page.records;
    return { ...page, records: records.map((it) => presented(collection, caller.userId, it)) };
  });
}

function addPut(api: Api, { db, now }: Context, collection: Collection): void {
  const schema = {
    summary: `Merge changed ${collection} records in`,
    tags,
    body: batchOf(writeSchema(collection)),
    response: { 200: resultsSchema(recordSchema(collection)), '4xx': errorSchema },
  };
  api.put(
    `/${collection}`,
    { schema, validatorCompiler: (route) => validatorCompiler({ ...route, schema: outline }) },
    async ({ caller: { userId }, body }) => {
      const writes = body.records.map((sent) => checkWrite(collection, sent));
      const results = await writeRecords(db, { userId, collection, writes, now: now() });
      if (!results) throw signedOut();
      if (results.length > 0 && results.every((result) => 'refusal' in result)) {
        throw new Refusal(422, results[0].refusal);
      }
      return {
        results: results.map((result) =>
          'record' in result
            ? { ...result, record: presented(collection, userId, result.record) }
            : result
        ),
      };
    }
  );
}

export function recordRoutes(api: Api, context: Context): void {
  for (const collection of COLLECTION_NAMES) {
    addGet(api, context, collection);
    addPut(api, context, collection);
  }
}
