import { equipmentFor } from '@meal-prep/core/cooking/preview';
import type { Menu } from '@meal-prep/core/cooking/session';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Group, GroupRow } from '@/components/ui/Group';
import { useSetting } from '@/hooks/useSetting';

export function GetReady({ menu }: { menu: Menu }): ReactElement {
  const watts = useSetting('microwaveWatts');
  const { tools, containers } = equipmentFor(menu);
  return (
    <Group title="Get out before you start">
      {tools.length > 0 && <GroupRow icon="pan" title={tools.join(', ')} />}
      <GroupRow icon="package" title={containers.join(', ')} />
      <GroupRow
        icon="sliders"
        title="My kitchen"
        detail={`Planned for your pans and a ${watts} W microwave`}
        onPress={() => router.push('/kitchen')}
      />
    </Group>
  );
}
