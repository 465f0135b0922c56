import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

/** A row of chips, badges or buttons that flows onto more lines. */
export function Wrap({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[styles.wrap, style]} {...rest} />;
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
