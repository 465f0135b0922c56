import { countOf } from '@meal-prep/core/cooking/words';
import { countFilters, NO_FILTERS } from '@meal-prep/core/discover/filters';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import type { Browsing } from '@/hooks/useBrowsing';
import { ChipGroup } from './ChipGroup';
import { SwitchChips } from './SwitchChips';

const LIMITS = [
  { field: 'maxTotalMin', title: 'Total time, at most', unit: 'min', values: [15, 30, 60] },
  {
    field: 'minKeepDays',
    title: 'Keeps in the fridge, at least',
    unit: 'days',
    values: [3, 4, 5],
  },
] as const;

interface Props {
  browsing: Browsing;
  onClose: () => void;
}

export function FilterSheet({ browsing, onClose }: Props): ReactElement {
  const { filters, setFilters, results } = browsing;
  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={
        <>
          <Button title={`Show ${countOf(results.length, 'recipe')}`} onPress={onClose} />
          <Button
            variant="quiet"
            size="small"
            title="Clear filters"
            disabled={countFilters(filters) === 0}
            onPress={() => setFilters(NO_FILTERS)}
          />
        </>
      }
    >
      {LIMITS.map(({ field, title, unit, values }) => (
        <ChipGroup key={field} title={title} role="radiogroup">
          {[null, ...values].map((value) => (
            <Chip
              key={value ?? 'any'}
              role="radio"
              title={value === null ? 'Any' : `${value} ${unit}`}
              selected={filters[field] === value}
              onPress={() => setFilters({ ...filters, [field]: value })}
            />
          ))}
        </ChipGroup>
      ))}
      <ChipGroup title="Only show">
        <SwitchChips filters={filters} setFilters={setFilters} />
      </ChipGroup>
    </Sheet>
  );
}
