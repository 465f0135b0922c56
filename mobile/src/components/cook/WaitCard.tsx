import { countdown } from '@meal-prep/core/cooking/words';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors, corners, space } from '@/theme';

export function WaitCard({ msLeft, text }: { msLeft: number; text: string }): ReactElement {
  return (
    <View style={styles.card}>
      <Text variant="hero" color="surface" style={styles.time}>{`Wait ${countdown(msLeft)}`}</Text>
      <Text variant="large" color="surface">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderRadius: corners.card,
    backgroundColor: colors.ink,
  },
  time: { fontVariant: ['tabular-nums'] },
});
