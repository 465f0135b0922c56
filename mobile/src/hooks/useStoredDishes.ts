import type { StoredDish } from '@meal-prep/core/records/collections';
import { dishesByExpiry } from '@meal-prep/core/storage/dishes';
import { useMemo } from 'react';
import { useRecords } from '@/stores/records';

export function useStoredDishes(): StoredDish[] {
  const dishes = useRecords((records) => records['stored-dishes']);
  return useMemo(() => dishesByExpiry(dishes.values()), [dishes]);
}
