import { COLLECTIONS, type Change, type Collection, type UserRecord } from './collections';

/** The stamp outranks all that this phone has seen of the record, however wrong its clock is. */
export function applyChange<C extends Collection>(
  record: UserRecord<C> | undefined,
  { collection, id, set }: Change<C>,
  now: number,
  installId: string
): UserRecord<C> {
  const stamps = { ...record?.stamps };
  const time = Math.max(now, ...Object.values(stamps).map((stamp) => (stamp?.[0] ?? 0) + 1));
  for (const field of Object.keys(set)) stamps[field] = [time, installId];
  const before: object = record ?? COLLECTIONS[collection].defaults;
  return { ...before, ...set, id, stamps } as object as UserRecord<C>;
}
