import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="alert-triangle"
        title="Something went wrong"
        detail={error.message}
        action={{ title: 'Try again', onPress: retry }}
      />
    </Screen>
  );
}
