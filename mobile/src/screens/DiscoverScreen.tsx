import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function DiscoverScreen(): ReactElement {
  return <Screen title="Discover">{null}</Screen>;
}
