import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_SIZE, type colors } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: keyof typeof colors;
  size?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 22,
  disabled,
  style,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
