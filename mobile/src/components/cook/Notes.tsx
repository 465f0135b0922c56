import type { Note } from '@meal-prep/core/cooking/advice';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, corners, outlined, space } from '@/theme';

const LOOKS: Record<Note['topic'], { icon: IconName; color: keyof typeof colors }> = {
  wash: { icon: 'droplet', color: 'soon' },
  'no-wash': { icon: 'check', color: 'ok' },
  fridge: { icon: 'fridge', color: 'soon' },
  unsafe: { icon: 'alert-triangle', color: 'expired' },
  cool: { icon: 'snowflake', color: 'ink' },
};

export function Notes({ notes }: { notes: Note[] }): ReactElement[] {
  return notes.map(({ topic, text }) => {
    const { icon, color } = LOOKS[topic];
    const urgent = color === 'soon' || color === 'expired';
    return (
      <View
        key={text}
        style={[styles.note, urgent && [styles.urgent, { borderColor: colors[color] }]]}
      >
        <Icon name={icon} size={22} color={color} />
        <Text variant="large" color={color} style={styles.text}>
          {text}
        </Text>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: space.xs },
  urgent: {
    ...outlined,
    borderWidth: 2,
    borderRadius: corners.md,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
});
