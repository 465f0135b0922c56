import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { GroupRow } from '@/components/ui/Group';
import { useQueue } from '@/stores/records';
import { syncNow, useSyncOutcome } from '@/stores/sync';
import { flagTitle, RetryButton } from './SyncFlag';

function StatusRow(): ReactElement | null {
  const { waiting, flags } = useQueue();
  const { outcome } = useSyncOutcome();
  const count = waiting > 0 && `${waiting} ${waiting === 1 ? 'change' : 'changes'} waiting`;

  if (outcome === 'signed-out') {
    return (
      <GroupRow
        icon="log-in"
        title="Sign in again"
        detail={count || 'Syncing is paused until you do'}
        onPress={() => router.push('/sign-in')}
      />
    );
  }
  if (outcome === 'retry') {
    return (
      <GroupRow
        icon="cloud-off"
        title={count || 'Nothing is waiting'}
        detail="The server cannot be reached. Syncing goes on when it can."
      >
        <Button title="Sync now" variant="quiet" size="small" onPress={syncNow} />
      </GroupRow>
    );
  }
  if (count || !outcome) return <GroupRow icon="refresh-cw" title={count || 'Syncing'} />;
  return flags.size > 0 ? null : <GroupRow icon="check-circle" title="Everything is synced" />;
}

export function SyncStatus(): ReactElement {
  const flags = useQueue((queue) => queue.flags);
  return (
    <>
      <StatusRow />
      {[...flags].map(([key, flag]) => (
        <GroupRow
          key={key}
          icon="alert-circle"
          color="expired"
          title={`Not synced: ${flagTitle(flag)}`}
          detail={flag.refusal}
        >
          <RetryButton flag={flag} />
        </GroupRow>
      ))}
    </>
  );
}
