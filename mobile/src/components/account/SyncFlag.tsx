import type { Collection } from '@meal-prep/core/records/collections';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { flagKey, retryFlagged, useQueue, type Flag } from '@/stores/records';
import { space } from '@/theme';

export function flagTitle({ record }: Flag): string {
  if ('title' in record) return record.title;
  return 'name' in record ? record.name : 'Settings';
}

export function RetryButton({ flag }: { flag: Flag }): ReactElement {
  return (
    <Button
      title="Retry"
      label={`Retry ${flagTitle(flag)}`}
      variant="quiet"
      size="small"
      onPress={() => retryFlagged(flag)}
    />
  );
}

/** Goes in a record's row, and shows only while the server has refused that record. */
export function SyncFlag(props: { collection: Collection; id: string }): ReactElement | null {
  const flag = useQueue(({ flags }) => flags.get(flagKey(props.collection, props.id)));
  if (!flag) return null;
  return (
    <View style={styles.flag}>
      <Icon name="cloud-off" size={16} color="expired" />
      <Text variant="small" color="expired" style={styles.words}>
        Not synced
      </Text>
      <RetryButton flag={flag} />
    </View>
  );
}

const styles = StyleSheet.create({
  flag: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.md },
  words: { flex: 1 },
});
