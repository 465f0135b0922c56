import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Wordmark } from '@/components/ui/Wordmark';
import { GUEST, switchOwner } from '@/stores/owner';

async function continueAsGuest(): Promise<void> {
  await switchOwner(GUEST, true);
  router.replace('/');
}

export function SignInScreen(): ReactElement {
  return (
    <Screen scrolls>
      <Wordmark large />
      <Button title="Continue as guest" onPress={continueAsGuest} />
    </Screen>
  );
}
