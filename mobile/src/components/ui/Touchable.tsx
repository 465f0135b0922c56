import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { pressedLook } from '@/theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button unless given another role, which shows that it is pressed or disabled. */
export function Touchable({ style, disabled, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && pressedLook, disabled && { opacity: 0.4 }]}
      {...rest}
    />
  );
}
