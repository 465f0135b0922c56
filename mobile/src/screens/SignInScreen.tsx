import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SignInForm } from '@/components/account/SignInForm';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Wordmark } from '@/components/ui/Wordmark';
import { continueAsGuest } from '@/stores/account';
import { isGuest, useOwner } from '@/stores/owner';
import { space } from '@/theme';

const toDiscover = (): void => router.dismissTo('/');

export function SignInScreen(): ReactElement {
  const { mode } = useLocalSearchParams<{ mode?: string }>();
  const { bottom } = useSafeAreaInsets();
  // As they were on arrival, so that the screen holds still while it is being left.
  const [{ owner, admitted }] = useState(useOwner.getState);

  const welcome = admitted
    ? 'Your lists and dishes come with you, and show on your other devices too.'
    : 'Cook once. Eat well all week.';
  return (
    <Screen scrolls pushed={admitted} title={admitted ? 'Your account' : undefined}>
      <View style={[styles.column, !admitted && styles.centred, { paddingBottom: bottom }]}>
        {!admitted && <Wordmark large />}
        <Text color="muted" centered={!admitted}>
          {isGuest(owner)
            ? welcome
            : 'Sign in again to sync. Your lists and dishes are safe on this device.'}
        </Text>
        <SignInForm
          firstMode={mode === 'signup' ? 'signup' : 'signin'}
          email={owner.email ?? ''}
          onSignedIn={toDiscover}
        />
        {!admitted && (
          <Button
            title="Continue as guest"
            variant="secondary"
            onPress={() => continueAsGuest().then(toDiscover)}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: space.md },
  centred: { flexGrow: 1, justifyContent: 'center' },
});
