import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  action?: { title: string; onPress: () => void };
}

export function EmptyState({ icon, title, detail, action }: Props): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.empty} keyboardShouldPersistTaps="handled">
      <Icon name={icon} size={48} color="muted" />
      <Text variant="heading" centered>
        {title}
      </Text>
      {detail && (
        <Text color="muted" centered>
          {detail}
        </Text>
      )}
      {action && <Button {...action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
});
