import { COLLECTIONS, type Collection, type Stamp, type UserRecord } from '../records/collections';

/** Any record, whole or not, seen as stamped values. */
export interface Stamped {
  id: string;
  stamps: Partial<Record<string, Stamp>>;
}

const valueOf = (record: Stamped, field: string): unknown => Reflect.get(record, field);

/** The same text for equal values, in whatever order their keys were set. */
const canonical = (value: unknown): string =>
  JSON.stringify(value, (_key, part) =>
    typeof part === 'object' && part !== null && !Array.isArray(part)
      ? Object.entries(part).sort(([a], [b]) => (a < b ? -1 : 1))
      : part
  );

function outranks(challenger: Stamped, holder: Stamped, field: string): boolean {
  const next = challenger.stamps[field];
  const held = holder.stamps[field];
  if (!next || valueOf(challenger, field) === undefined) return false;
  if (!held) return true;
  if (next[0] !== held[0]) return next[0] > held[0];
  if (next[1] !== held[1]) return next[1] > held[1];
  // One install can stamp twice alike, as a guest and as a user. All must still pick the same value.
  return canonical(valueOf(challenger, field)) > canonical(valueOf(holder, field));
}

/** The fields in which `incoming` is newer than `held`. */
export const newerFields = (held: Stamped, incoming: Stamped): string[] =>
  Object.keys(incoming.stamps).filter((field) => outranks(incoming, held, field));

export const blankRecord = <C extends Collection>(collection: C, id: string): UserRecord<C> =>
  ({ ...COLLECTIONS[collection].defaults, id, stamps: {} }) as object as UserRecord<C>;

/**
 * Field by field, the higher stamp wins, so the order and number of merges never matter.
 * Returns `held` itself when `incoming` has nothing newer.
 */
export function mergeRecord<R extends Stamped>(held: R, incoming: Stamped): R {
  const fields = newerFields(held, incoming);
  if (fields.length === 0) return held;
  const values = Object.fromEntries(fields.map((field) => [field, valueOf(incoming, field)]));
  const stamps = Object.fromEntries(fields.map((field) => [field, incoming.stamps[field]]));
  return { ...held, ...values, id: held.id, stamps: { ...held.stamps, ...stamps } };
}
