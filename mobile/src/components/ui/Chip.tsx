import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, corners, outlined, space, TOUCH_SIZE } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  onPress: () => void;
  selected?: boolean;
  role?: 'checkbox' | 'radio' | 'button';
  icon?: IconName;
  label?: string;
  disabled?: boolean;
}

export function Chip({
  title,
  onPress,
  selected = false,
  role = 'checkbox',
  icon,
  label,
  disabled,
}: Props): ReactElement {
  const color = selected ? 'surface' : 'ink';
  return (
    <Touchable
      role={role}
      aria-label={label ?? title}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="small" color={color} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...outlined,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: corners.pill,
  },
  selected: { backgroundColor: colors.ink },
  title: { flexShrink: 1 },
});
