import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { CookSession } from '@meal-prep/core/cooking/session';
import { useSessionClock } from '@/hooks/useSession';
import { TimerPanel } from './TimerPanel';

/** Where a link or a notification leads when nothing is being cooked. Dishes may still be cooling. */
export function NoSession({ finished }: { finished: CookSession | null }): ReactElement {
  const now = useSessionClock();
  return (
    <Screen title="Cook Mode" pushed>
      {finished && <TimerPanel session={finished} now={now} />}
      <EmptyState
        icon="pot"
        title="Nothing is cooking"
        action={{ title: 'Open To Cook', onPress: () => router.dismissTo('/to-cook') }}
      />
    </Screen>
  );
}
