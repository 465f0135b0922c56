import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Wrap } from '@/components/ui/Wrap';
import { upgradeDeclined } from '@/stores/guest';
import { isGuest, useOwner } from '@/stores/owner';
import { corners, outlined, space } from '@/theme';

/** Goes under a guest's stored dishes: that is when they first have something to lose. */
export function UpgradePrompt(): ReactElement | null {
  const guest = useOwner(({ owner }) => isGuest(owner));
  const declined = upgradeDeclined.useStore(({ value }) => value);
  if (!guest || declined) return null;
  return (
    <View style={styles.card}>
      <Text variant="small">
        These dates are on this device only. An account keeps them safe, and shows them on your
        other devices.
      </Text>
      <Wrap>
        <Button
          title="Create account"
          variant="secondary"
          size="small"
          onPress={() => router.push('/sign-in?mode=signup')}
        />
        <Button
          title="Not now"
          variant="quiet"
          size="small"
          onPress={() => upgradeDeclined.set(true)}
        />
      </Wrap>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...outlined,
    gap: space.sm,
    marginHorizontal: space.md,
    marginBottom: space.md,
    padding: space.md,
    borderRadius: corners.card,
    borderStyle: 'dashed',
  },
});
