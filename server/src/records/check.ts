import { COLLECTIONS, type Collection } from '@meal-prep/core/records/collections';
import { PROFILE_ID } from '@meal-prep/core/records/profile';
import type { Stamped } from '@meal-prep/core/sync/merge';
import { recordIdSchema, recordSchema } from '@meal-prep/core/sync/protocol';
import memoize from 'lodash/memoize';
import pick from 'lodash/pick';
import * as z from 'zod/mini';

/** The spec's profile has these, but only the phone's `Billing` knows them. */
export const NO_PREMIUM = { premium: false, premiumUntil: null };

/** PostgreSQL cannot hold a NUL, and half a surrogate pair does not survive UTF-8. */
const STORABLE_ID = /^[^\0\p{Surrogate}]*$/u;

/** Without `stamps`, every field that is given counts as set now. */
export const writeSchema = memoize((collection: Collection) =>
  z.partial(recordSchema(collection), { stamps: true })
);

const identified = z.object({ id: recordIdSchema });

export interface Write {
  id: string;
  fields: Record<string, unknown>;
  stamps?: Stamped['stamps'];
}

export interface Refused {
  id: string;
  refusal: string;
}

export function checkWrite(collection: Collection, sent: unknown): Write | Refused {
  const id = identified.safeParse(sent).data?.id ?? '';
  const refused = (refusal: string): Refused => ({ id, refusal });
  const { data, error } = writeSchema(collection).safeParse(sent);
  if (error)
    return refused(`${error.issues[0].path.join('.') || 'record'}: ${error.issues[0].message}`);
  if (!STORABLE_ID.test(id)) return refused('id: It holds a character that cannot be stored');
  if (collection === 'profile' && id !== PROFILE_ID) return refused(`id: Expected "${PROFILE_ID}"`);

  const fields = pick(data, Object.keys(COLLECTIONS[collection].defaults));
  if (!data.stamps) return { id, fields };
  // Dropping such a field would tell the phone that it was saved.
  const stray = Object.keys(data.stamps).find(
    (field) => !Object.hasOwn(fields, field) && !Object.hasOwn(NO_PREMIUM, field)
  );
  if (stray !== undefined)
    return refused(`${stray}: Stamped, but missing or unknown to this server`);
  return { id, fields, stamps: data.stamps };
}
