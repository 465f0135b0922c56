import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, outlined, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  text: string;
  icon?: IconName;
  color?: keyof typeof colors;
  filled?: boolean;
}

export function Badge({ text, icon, color = 'ink', filled }: Props): ReactElement {
  const contentColor = filled ? 'surface' : color;
  return (
    <View
      style={[
        styles.badge,
        { borderColor: colors[color] },
        filled && { backgroundColor: colors[color] },
      ]}
    >
      {icon && <Icon name={icon} size={14} color={contentColor} />}
      <Text variant="small" color={contentColor} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...outlined,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: corners.card,
  },
  text: { flexShrink: 1 },
});
