/**
 * A stable sort, lowest rank first, for ranks that take few distinct values. It calls `rankOf` once
 * an item, where a comparison sort of 10,000 recipes would take several frames on Hermes.
 */
export function rankBy<T>(items: readonly T[], rankOf: (item: T) => number): T[] {
  const buckets = new Map<number, T[]>();
  items.forEach((item) => append(buckets, rankOf(item), item));
  return [...buckets.keys()].sort((a, b) => a - b).flatMap((rank) => buckets.get(rank) ?? []);
}

export function append<K, T>(lists: Map<K, T[]>, key: K, item: T): void {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}
