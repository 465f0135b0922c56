import type { Portion } from '@meal-prep/core/cooking/session';
import { useState, useSyncExternalStore } from 'react';
import { planningOf, type Planned } from '@/stores/plans';
import { useSetting } from './useSetting';

/**
 * Plans these dishes for the user's kitchen, in slices. Null until there is a plan. When the dishes
 * change, the last plan stays, marked not done, so that the screen does not jump.
 */
export function usePlan(portions: readonly Portion[]): Planned | null {
  const planning = planningOf(portions, useSetting('kitchen'), useSetting('microwaveWatts'));
  const planned = useSyncExternalStore(planning.subscribe, planning.current);
  const [last, setLast] = useState(planned);
  if (planned && planned !== last) setLast(planned);
  return planned ?? (last && { ...last, done: false });
}
