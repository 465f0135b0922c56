import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function ShoppingScreen(): ReactElement {
  return <Screen title="Shopping">{null}</Screen>;
}
