import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen pushed>
      <EmptyState
        icon="map"
        title="There is no such page"
        action={{ title: 'Go to Discover', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
