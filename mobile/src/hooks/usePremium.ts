import { hasPremium } from '@meal-prep/core/premium/gate';
import { entitlement } from '@/stores/premium';

export const usePremium = (): boolean =>
  entitlement.useStore(({ value }) => hasPremium(value, Date.now()));
