import type { Profile } from '@meal-prep/core/records/profile';
import { profileOf } from '@/stores/profile';
import { useRecords } from '@/stores/records';

export const useSetting = <K extends keyof Profile>(name: K): Profile[K] =>
  useRecords((records) => profileOf(records)[name]);
