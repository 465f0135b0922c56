import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

/** A small icon with its figure, for captions. */
export function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={12} color="muted" />
      <Text variant="tiny" color="muted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
