import { tallyTools } from '@meal-prep/core/cooking/words';
import type { Washing } from '@meal-prep/core/planner/washing';
import type { ReactElement } from 'react';
import { Group, GroupRow } from '@/components/ui/Group';

export function WashUp({ washing }: { washing: Washing }): ReactElement | null {
  if (washing.atEnd.length === 0) return null;
  return (
    <Group title="Left to wash">
      <GroupRow
        icon="droplet"
        title={tallyTools(washing.atEnd).join(', ')}
        detail="In hot, soapy water. Wipe down the worktop too."
      />
    </Group>
  );
}
