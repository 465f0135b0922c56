import type { Aisle } from '@meal-prep/core/catalog/vocabulary';
import { orderedAisles } from '@meal-prep/core/shopping/sections';
import { useState, type ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Wrap } from '@/components/ui/Wrap';
import { useSetting } from '@/hooks/useSetting';

interface Props {
  aisle: Aisle;
  onChange: (aisle: Aisle) => void;
}

export function AislePicker({ aisle, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const aisles = orderedAisles(useSetting('aisleOrder'));
  if (!open) {
    return (
      <Wrap>
        <Chip
          role="button"
          icon="chevron-down"
          title={`Aisle: ${aisle}`}
          onPress={() => setOpen(true)}
        />
      </Wrap>
    );
  }
  return (
    <Wrap role="radiogroup" aria-label="Aisle">
      {aisles.map((each) => (
        <Chip
          key={each}
          role="radio"
          title={each}
          selected={each === aisle}
          onPress={() => {
            onChange(each);
            setOpen(false);
          }}
        />
      ))}
    </Wrap>
  );
}
