import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function StorageScreen(): ReactElement {
  return <Screen title="Storage">{null}</Screen>;
}
