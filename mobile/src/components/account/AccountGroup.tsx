import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Group, GroupRow } from '@/components/ui/Group';
import { deleteAccount, signOut } from '@/stores/account';
import { useOwner } from '@/stores/owner';
import { SyncStatus } from './SyncStatus';

export function AccountGroup(): ReactElement {
  const email = useOwner(({ owner }) => owner.email);
  return (
    <Group title="Your account">
      {email === null ? (
        <>
          <GroupRow
            icon="user-plus"
            title="Create account"
            detail="As a guest, your lists and dishes are on this device only"
            onPress={() => router.push('/sign-in?mode=signup')}
          />
          <GroupRow icon="log-in" title="Sign in" onPress={() => router.push('/sign-in')} />
        </>
      ) : (
        <>
          <GroupRow icon="user" title={email} />
          <SyncStatus />
          <GroupRow icon="log-out" title="Sign out" onPress={() => void signOut()} />
        </>
      )}
    </Group>
  );
}

export function DeletionGroup(): ReactElement {
  const email = useOwner(({ owner }) => owner.email);
  return (
    <Group title="Your data">
      <GroupRow
        icon="trash-2"
        color="expired"
        title={email === null ? 'Delete guest data' : 'Delete account'}
        onPress={() => void deleteAccount()}
      />
    </Group>
  );
}
