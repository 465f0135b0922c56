import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { colors, typefaces } from '@/theme';

interface Props extends TextProps {
  variant?: keyof typeof typefaces;
  color?: keyof typeof colors;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'ink',
  centered,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <NativeText
      style={[
        typefaces[variant],
        { color: colors[color] },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
