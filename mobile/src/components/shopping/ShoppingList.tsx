import type { Section } from '@meal-prep/core/shopping/sections';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFolding } from '@/hooks/useFolding';
import { useSections, type ShoppingView } from '@/hooks/useShoppingList';
import { toggleLine } from '@/stores/shopping';
import { space } from '@/theme';
import { LineRow } from './LineRow';
import { MissingRecipes } from './MissingRecipes';
import { NothingToBuy } from './NothingToBuy';
import { SectionHeading } from './SectionHeading';
import { SourceStrip } from './SourceStrip';
import { ViewTabs } from './ViewTabs';

/** A section's heading, or with `lineId` one of its rows. */
interface Entry {
  key: string;
  section: Section;
  lineId?: string;
}

const keyOf = (entry: Entry): string => entry.key;
const typeOf = (entry: Entry): string => (entry.lineId ? 'line' : 'heading');

export const ShoppingList = memo(function ShoppingList({
  onEdit,
}: {
  onEdit: (lineId: string) => void;
}): ReactElement {
  const [view, setView] = useState<ShoppingView>('aisle');
  const [openKey, setOpenKey] = useState<string | null>(null);
  const sections = useSections(view);
  const { isFolded, setFolded, foldWhenQuiet, postpone } = useFolding(sections);

  const entries = useMemo(
    () =>
      sections.flatMap((section): Entry[] => [
        { key: section.key, section },
        ...(isFolded(section.key) ? [] : section.lines).map(({ id }) => ({
          key: `${section.key}/${id}`,
          section,
          lineId: id,
        })),
      ]),
    [sections, isFolded]
  );

  const toggle = useCallback(
    (lineId: string) => {
      toggleLine(lineId);
      foldWhenQuiet();
    },
    [foldWhenQuiet]
  );

  const renderEntry = useCallback<ListRenderItem<Entry>>(
    ({ item: { key, section, lineId } }) =>
      lineId ? (
        <LineRow
          rowKey={key}
          lineId={lineId}
          recipeId={section.recipeId}
          open={key === openKey}
          onOpen={setOpenKey}
          onToggle={toggle}
          onEdit={onEdit}
        />
      ) : (
        <SectionHeading section={section} folded={isFolded(key)} onFold={setFolded} />
      ),
    [openKey, toggle, onEdit, isFolded, setFolded]
  );

  return (
    <View onTouchStart={postpone} style={styles.fill}>
      <FlashList
        data={entries}
        renderItem={renderEntry}
        keyExtractor={keyOf}
        getItemType={typeOf}
        onScroll={postpone}
        contentContainerStyle={styles.content}
        ListEmptyComponent={NothingToBuy}
        ListHeaderComponent={
          <View style={styles.header}>
            <SourceStrip />
            <MissingRecipes />
            {sections.length > 0 && <ViewTabs view={view} onChange={setView} />}
          </View>
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: space.xs },
  // Lets the last row scroll clear of a toast.
  content: { paddingBottom: 72 },
});
