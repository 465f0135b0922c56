import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, space } from '@/theme';
import { Text } from './Text';

export function NumberedStep({
  number,
  children,
}: {
  number: number;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.step}>
      <View style={styles.circle}>
        <Text variant="label" color="surface">
          {number}
        </Text>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  circle: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.pill,
    backgroundColor: colors.ink,
  },
  content: { flex: 1, gap: space.sm, paddingTop: 3 },
});
