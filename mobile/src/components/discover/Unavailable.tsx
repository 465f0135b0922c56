import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCatalogStatus, usePulledRefresh } from '@/hooks/useCatalog';
import { useCatalogStore } from '@/stores/catalog';

interface Props {
  /** Shown once it is certain that the catalog lacks it. */
  missing: string;
  skeleton: ReactElement;
}

/** Stands in for something that the phone does not have: not yet, not offline, or not at all. */
export function Unavailable({ missing, skeleton }: Props): ReactElement {
  const { complete, offline } = useCatalogStatus();
  const { refreshing: retrying, onRefresh: retry } = usePulledRefresh();
  const refreshing = useCatalogStore((state) => state.refreshing);
  if (retrying) return skeleton;
  if (offline) {
    return (
      <EmptyState
        icon="wifi-off"
        title="Connect to load recipes"
        detail="Once loaded, they work without a connection."
        action={{ title: 'Retry', onPress: retry }}
      />
    );
  }
  if (refreshing || !complete) return skeleton;
  return (
    <EmptyState
      icon="search"
      title={missing}
      action={{ title: 'Go to Discover', onPress: () => router.dismissTo('/') }}
    />
  );
}
