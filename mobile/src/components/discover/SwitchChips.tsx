import { SWITCHES, type Switch } from '@meal-prep/core/discover/filters';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import type { Browsing } from '@/hooks/useBrowsing';

const NAMES: Record<Switch, string> = {
  freezable: 'Freezable',
  'microwave-only': 'Microwave only',
  'no-oven': 'No oven',
  lunchbox: 'Lunchbox',
  vegetarian: 'Vegetarian',
};

export function SwitchChips({
  filters,
  setFilters,
}: Pick<Browsing, 'filters' | 'setFilters'>): ReactElement[] {
  return SWITCHES.map((name) => (
    <Chip
      key={name}
      title={NAMES[name]}
      selected={filters.switches.includes(name)}
      onPress={() => setFilters({ ...filters, switches: xor(filters.switches, [name]) })}
    />
  ));
}
