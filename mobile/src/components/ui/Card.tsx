import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { corners, outlined } from '@/theme';

export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[styles.card, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { ...outlined, gap: 12, padding: 12, borderRadius: corners.card },
});
