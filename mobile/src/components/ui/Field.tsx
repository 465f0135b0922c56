import type { ReactElement, Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { colors, corners, fonts, outlined, space } from '@/theme';
import { Text } from './Text';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function Field({ label, error, style, ...rest }: Props): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <Text variant="small" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        style={[styles.input, error !== undefined && styles.invalid]}
        {...rest}
      />
      {error !== undefined && (
        <Text role="alert" variant="small" color="expired">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    ...outlined,
    minHeight: 48,
    paddingHorizontal: 12,
    borderRadius: corners.md,
    color: colors.ink,
    fontFamily: fonts.text,
    fontSize: 16,
  },
  invalid: { borderColor: colors.expired },
});
