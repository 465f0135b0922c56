import { suggestItems, type KnownItem } from '@meal-prep/core/shopping/suggestions';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { space, TOUCH_SIZE } from '@/theme';

interface Props {
  known: KnownItem[];
  typed: string;
  onPick: (item: KnownItem) => void;
}

/** Keeps its height when empty, so that the fields do not jump while the user types. */
export function ItemSuggestions({ known, typed, onPick }: Props): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {suggestItems(known, typed).map((item) => (
        <Chip
          key={item.name}
          role="button"
          title={item.name}
          label={`${item.name}, in ${item.aisle}`}
          onPress={() => onPick(item)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ row: { gap: space.sm, minHeight: TOUCH_SIZE } });
