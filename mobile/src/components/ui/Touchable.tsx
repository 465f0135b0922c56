import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { pressedLook } from '@/theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** On the web, Pressable answers the space bar for buttons only. */
function spaceBarFor({ role, onPress }: Props): object | undefined {
  if (Platform.OS !== 'web' || (role !== 'checkbox' && role !== 'radio' && role !== 'tab')) return;
  return {
    onKeyDown(event: GestureResponderEvent & { key: string; repeat: boolean }) {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress?.(event);
    },
  };
}

/** A button unless given another role, which shows that it is pressed or disabled. */
export function Touchable({ style, disabled, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && pressedLook, disabled && { opacity: 0.4 }]}
      {...(!disabled && spaceBarFor(rest))}
      {...rest}
    />
  );
}
