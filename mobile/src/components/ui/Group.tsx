import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A small capital heading over a rounded group of rows. */
export function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      <Text role="heading" aria-level={2} variant="tiny" color="muted" style={styles.heading}>
        {title}
      </Text>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

interface RowProps {
  title: string;
  icon?: IconName;
  detail?: string;
  color?: keyof typeof colors;
  /** Makes the whole row a button. */
  onPress?: () => void;
  /** A control at the row's end. */
  children?: ReactNode;
}

export function GroupRow({
  title,
  icon,
  detail,
  color,
  onPress,
  children,
}: RowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.words}>
        <Text color={color}>{title}</Text>
        {detail && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={detail}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-right" color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  heading: { textTransform: 'uppercase', letterSpacing: 1, paddingHorizontal: space.xs },
  rows: {
    gap: 1,
    overflow: 'hidden',
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: colors.faint,
    backgroundColor: colors.faint,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.surface,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
});
