import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { GroupRow } from '@/components/ui/Group';
import { Wrap } from '@/components/ui/Wrap';
import { useSetting } from '@/hooks/useSetting';
import { saveProfile } from '@/stores/profile';

const CHOICES = [
  ['metric', 'Metric'],
  ['us', 'US'],
] as const;

export function MeasuresRow(): ReactElement {
  const current = useSetting('measures');
  return (
    <GroupRow icon="sliders" title="Measures">
      <Wrap role="radiogroup" aria-label="Measures">
        {CHOICES.map(([measures, title]) => (
          <Chip
            key={measures}
            role="radio"
            title={title}
            selected={measures === current}
            onPress={() => void saveProfile({ measures })}
          />
        ))}
      </Wrap>
    </GroupRow>
  );
}
