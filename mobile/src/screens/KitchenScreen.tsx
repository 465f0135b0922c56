import { VESSELS, type Vessel } from '@meal-prep/core/catalog/vocabulary';
import { toolName } from '@meal-prep/core/cooking/words';
import { MAX_VESSELS } from '@meal-prep/core/records/profile';
import capitalize from 'lodash/capitalize';
import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Group, GroupRow } from '@/components/ui/Group';
import { Screen } from '@/components/ui/Screen';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { Wrap } from '@/components/ui/Wrap';
import { useSetting } from '@/hooks/useSetting';
import { saveProfile } from '@/stores/profile';

const WATTAGES = [500, 600, 700, 750, 800, 850, 900, 1000, 1100, 1200];

const USES: Record<Vessel, string> = {
  pan: 'For frying',
  pot: 'For boiling and simmering',
  bowl: 'For mixing',
  'heatproof-bowl': 'Safe in the microwave',
  tray: 'Oven trays, tins and dishes',
};

export function KitchenScreen(): ReactElement {
  const kitchen = useSetting('kitchen');
  const watts = useSetting('microwaveWatts');
  return (
    <Screen title="My kitchen" pushed scrolls>
      <Text color="muted">
        Plans use only what you have, and say when to wash something to use it again.
      </Text>
      <Group title="How many you have">
        {VESSELS.map((vessel) => (
          <GroupRow
            key={vessel}
            icon={vessel === 'heatproof-bowl' ? 'bowl' : vessel}
            title={`${capitalize(toolName(vessel))}s`}
            detail={USES[vessel]}
          >
            <Stepper
              noun={`${toolName(vessel)}s`}
              value={kitchen[vessel]}
              min={0}
              max={MAX_VESSELS}
              onChange={(count) => void saveProfile({ kitchen: { ...kitchen, [vessel]: count } })}
            />
          </GroupRow>
        ))}
      </Group>
      <Group title="Microwave">
        <GroupRow
          icon="microwave"
          title="Wattage"
          detail="The output on its door or label. If it is not here, choose the next one down."
        >
          <Wrap role="radiogroup" aria-label="Wattage" style={{ width: '100%' }}>
            {WATTAGES.map((option) => (
              <Chip
                key={option}
                role="radio"
                title={`${option} W`}
                selected={option === watts}
                onPress={() => void saveProfile({ microwaveWatts: option })}
              />
            ))}
          </Wrap>
        </GroupRow>
      </Group>
    </Screen>
  );
}
