import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { UpgradePrompt } from '@/components/account/UpgradePrompt';
import { ChangeMethodSheet } from '@/components/storage/ChangeMethodSheet';
import { DishCard } from '@/components/storage/DishCard';
import { PermissionBanner } from '@/components/storage/PermissionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useNow } from '@/hooks/useNow';
import { useStoredDishes } from '@/hooks/useStoredDishes';

const MINUTE_MS = 60_000;

export function StorageScreen(): ReactElement {
  const dishes = useStoredDishes();
  const now = useNow(MINUTE_MS);
  const [movingId, setMovingId] = useState<string>();
  const moving = dishes.find(({ id }) => id === movingId);
  return (
    <Screen title="Storage">
      <PermissionBanner hasDishes={dishes.length > 0} />
      {dishes.length === 0 ? (
        <EmptyState
          icon="fridge"
          title="Cooked dishes appear here"
          action={{ title: 'Go to To Cook', onPress: () => router.navigate('/to-cook') }}
        />
      ) : (
        <FlashList
          data={dishes}
          extraData={now}
          ListFooterComponent={UpgradePrompt}
          keyExtractor={({ id }) => id}
          // A new dish that expires first belongs at the top, in view.
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => <DishCard dish={item} now={now} onChangeMethod={setMovingId} />}
        />
      )}
      {moving && (
        <ChangeMethodSheet dish={moving} now={now} onClose={() => setMovingId(undefined)} />
      )}
    </Screen>
  );
}
