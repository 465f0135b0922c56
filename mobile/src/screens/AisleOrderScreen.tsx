import { AISLES } from '@meal-prep/core/catalog/vocabulary';
import { orderedAisles } from '@meal-prep/core/shopping/sections';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AisleRow, type Drag } from '@/components/shopping/AisleRow';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSetting } from '@/hooks/useSetting';
import { resetAisleOrder } from '@/stores/shopping';

export function AisleOrderScreen(): ReactElement {
  const aisles = orderedAisles(useSetting('aisleOrder'));
  const [drag, setDrag] = useState<Drag>();
  return (
    <Screen pushed scrolls title="Aisle order">
      <Text color="muted">
        Put the aisles in the order that you walk your shop. Drag a handle or use the arrows.
      </Text>
      <View role="list">
        {aisles.map((aisle, place) => (
          <AisleRow
            key={aisle}
            aisle={aisle}
            place={place}
            lastPlace={aisles.length - 1}
            drag={drag}
            onDrag={setDrag}
          />
        ))}
      </View>
      <Button
        variant="secondary"
        title="Reset order"
        disabled={aisles.every((aisle, place) => aisle === AISLES[place])}
        onPress={() => void resetAisleOrder()}
      />
    </Screen>
  );
}
