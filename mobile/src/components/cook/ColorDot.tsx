import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners } from '@/theme';

/** Decoration only: the recipe's name always stands beside it. */
export function ColorDot({ color }: { color: string }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({ dot: { width: 14, height: 14, borderRadius: corners.pill } });
