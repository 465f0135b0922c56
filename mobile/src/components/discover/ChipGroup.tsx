import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Wrap } from '@/components/ui/Wrap';
import { space } from '@/theme';

interface Props {
  title: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

export function ChipGroup({ title, role = 'group', children }: Props): ReactElement {
  return (
    <View style={styles.group}>
      <Text role="heading" aria-level={2} variant="label">
        {title}
      </Text>
      <Wrap role={role} aria-label={title}>
        {children}
      </Wrap>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: space.sm } });
