import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountGroup, DeletionGroup } from '@/components/account/AccountGroup';
import { ReminderTimeRow } from '@/components/account/ReminderTimeRow';
import { SavedRecipesGroup } from '@/components/account/SavedRecipesGroup';
import { PremiumGroup } from '@/components/premium/PremiumGroup';
import { MeasuresRow } from '@/components/shopping/MeasuresRow';
import { Group, GroupRow } from '@/components/ui/Group';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export function AccountScreen(): ReactElement {
  return (
    <Screen scrolls title="Account">
      <AccountGroup />
      <PremiumGroup />
      <Group title="Settings">
        <GroupRow icon="pot" title="My kitchen" onPress={() => router.push('/kitchen')} />
        <GroupRow icon="slash" title="Foods I avoid" onPress={() => router.push('/avoid')} />
        <GroupRow
          icon="shopping-cart"
          title="Aisle order"
          onPress={() => router.push('/aisle-order')}
        />
        <MeasuresRow />
        <ReminderTimeRow />
      </Group>
      <SavedRecipesGroup />
      <DeletionGroup />
      <Text variant="small" color="muted">
        The bundled recipes are model-written and have not been tested in a kitchen. Keep days
        follow the USDA’s FoodKeeper, for a fridge at 4 °C and a freezer at −18 °C. Check the labels
        of what you buy for allergens.
      </Text>
    </Screen>
  );
}
