import { canRearrange } from '@meal-prep/core/suggestions/rearrange';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Suggestions } from '@/components/storage/Suggestions';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useNow } from '@/hooks/useNow';
import { useStoredDishes } from '@/hooks/useStoredDishes';

export function RearrangeScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const dish = useStoredDishes().find((stored) => stored.id === id);
  const now = useNow(60_000);
  return (
    <Screen pushed scrolls title="Rearrange">
      {dish && canRearrange(dish, now) ? (
        <Suggestions dish={dish} />
      ) : (
        <EmptyState
          icon="slash"
          title="This dish cannot be rearranged"
          detail="It has to be cooked, in Storage and within its date."
        />
      )}
    </Screen>
  );
}
