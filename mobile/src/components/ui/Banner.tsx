import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, corners, outlined, space, TOUCH_SIZE } from '@/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  text: string;
  color?: keyof typeof colors;
  action?: { title: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ icon, text, color = 'ink', action, style }: Props): ReactElement {
  return (
    <View role="status" style={[styles.banner, { borderColor: colors[color] }, style]}>
      <Icon name={icon} color={color} />
      <Text variant="small" color={color} style={styles.text}>
        {text}
      </Text>
      {action && <Button variant="quiet" size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...outlined,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 12,
    borderRadius: corners.md,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140, paddingVertical: space.sm },
});
