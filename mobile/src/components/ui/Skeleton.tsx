import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, corners } from '@/theme';

export function Skeleton({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  return <View aria-hidden style={[styles.block, style]} />;
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.faint, borderRadius: corners.card },
});
