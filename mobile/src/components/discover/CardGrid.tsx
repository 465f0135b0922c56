import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCardLayout } from '@/hooks/useCardLayout';
import { space } from '@/theme';
import { CARD_GAP } from './cardStyles';
import { PullToRefresh } from './PullToRefresh';

interface Props<T> {
  items: readonly T[];
  renderCard: (item: T) => ReactElement;
  header?: ReactElement;
  empty?: ReactElement;
  /** The grid goes back to its top when this changes. */
  subject?: string;
}

export function CardGrid<T>({ items, renderCard, header, empty, subject }: Props<T>): ReactElement {
  const { columns } = useCardLayout();
  const list = useRef<FlashListRef<T>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);
  const renderItem = useCallback(
    ({ item }: { item: T }) => <View style={styles.cell}>{renderCard(item)}</View>,
    [renderCard]
  );
  return (
    <FlashList
      ref={list}
      data={items}
      numColumns={columns}
      renderItem={renderItem}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={empty}
    />
  );
}

const EDGE = space.md - CARD_GAP / 2;

const styles = StyleSheet.create({
  content: { paddingHorizontal: EDGE, paddingBottom: space.md },
  header: { marginHorizontal: -EDGE },
  cell: { flexGrow: 1, padding: CARD_GAP / 2 },
});
