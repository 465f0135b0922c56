import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, corners, outlined, space, TOUCH_SIZE } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'surface',
  secondary: 'ink',
  dashed: 'ink',
  quiet: 'ink',
  danger: 'expired',
} as const;

interface Props {
  title: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  /** The accessible name, where the title alone would be ambiguous. */
  label?: string;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  label,
  busy,
  disabled,
  style,
}: Props): ReactElement {
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label ?? title}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={size === 'large' ? 24 : 18} color={color} />
      )}
      <Text
        variant={size === 'large' ? 'title' : 'label'}
        color={color}
        centered
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    borderRadius: corners.card,
  },
  title: { flexShrink: 1 },
  small: { minHeight: TOUCH_SIZE, paddingHorizontal: 12 },
  medium: { minHeight: 50, paddingHorizontal: space.md },
  large: { minHeight: 68, paddingHorizontal: space.md },
  primary: { backgroundColor: colors.ink },
  secondary: outlined,
  dashed: { borderWidth: 1, borderColor: colors.ink, borderStyle: 'dashed' },
  quiet: {},
  danger: { ...outlined, borderColor: colors.expired },
});
