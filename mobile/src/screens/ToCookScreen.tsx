import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function ToCookScreen(): ReactElement {
  return <Screen title="ToCook">{null}</Screen>;
}
