import * as z from 'zod/mini';
import { COLLECTIONS, type Collection, type UserRecord } from './collections';
import { text } from './fields';

const stamp = z.tuple([z.int().check(z.minimum(0)), text(64)]);

/** A whole record of a collection, with its id and stamps. */
export function recordSchema<C extends Collection>(collection: C): z.ZodMiniType<UserRecord<C>> {
  const { shape } = COLLECTIONS[collection].fields;
  const schema: z.ZodMiniType = z.object({
    ...shape,
    id: text(300).check(z.minLength(1)),
    stamps: z.partialRecord(z.enum(Object.keys(shape)), stamp),
  });
  return schema as z.ZodMiniType<UserRecord<C>>;
}
