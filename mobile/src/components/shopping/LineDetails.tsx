import { formatAmount } from '@meal-prep/core/amounts/format';
import type { Line } from '@meal-prep/core/shopping/lines';
import { lineName } from '@meal-prep/core/shopping/wording';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { Wrap } from '@/components/ui/Wrap';
import { useSetting } from '@/hooks/useSetting';
import { toggleStaple } from '@/stores/shopping';
import { space, TOUCH_SIZE } from '@/theme';

interface Props {
  line: Line;
  onEdit: () => void;
  onDelete: () => void;
}

export function LineDetails({ line, onEdit, onDelete }: Props): ReactElement {
  const measures = useSetting('measures');
  const name = lineName(line);
  return (
    <View role="group" aria-label={name} style={styles.details}>
      {!line.manual &&
        line.shares.map(({ recipeId, title, qty }) => (
          <View key={recipeId} accessible style={styles.share}>
            <Text variant="small" style={styles.title}>
              {title}
            </Text>
            <Text variant="small" color="muted">
              {formatAmount({ qty, unit: line.unit }, measures)}
            </Text>
          </View>
        ))}
      <Wrap style={styles.actions}>
        {line.manual ? (
          <Button
            variant="secondary"
            size="small"
            icon="edit-2"
            title="Edit"
            label={`Edit ${name}`}
            onPress={onEdit}
          />
        ) : (
          <Chip
            icon="home"
            title="I always have this"
            selected={line.staple}
            onPress={() => void toggleStaple(line)}
          />
        )}
        <Button
          variant="danger"
          size="small"
          icon="trash-2"
          title="Delete"
          label={`Delete ${name}`}
          onPress={onDelete}
        />
      </Wrap>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: space.xs, paddingLeft: TOUCH_SIZE, paddingRight: space.md, paddingBottom: 12 },
  share: { flexDirection: 'row', gap: space.sm },
  title: { flex: 1 },
  actions: { paddingTop: space.xs },
});
