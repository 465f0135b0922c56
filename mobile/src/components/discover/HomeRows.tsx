import type { Book } from '@meal-prep/core/catalog/schema';
import { countOf } from '@meal-prep/core/cooking/words';
import { ALL_SHELF_ID, isCategory, type Shelf } from '@meal-prep/core/discover/shelves';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router, useScrollToTop } from 'expo-router';
import { memo, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useCardLayout } from '@/hooks/useCardLayout';
import { useBooks, useFeaturesShowing, type WithRecipes } from '@/hooks/useCollections';
import { useShelves } from '@/hooks/useShelves';
import { space } from '@/theme';
import { CardRow } from './CardRow';
import { FeaturedCarousel } from './FeaturedCarousel';
import { MosaicCard } from './MosaicCard';
import { PullToRefresh } from './PullToRefresh';
import { RecipeCard } from './RecipeCard';
import { Shortcuts } from './Shortcuts';

const ROWS_BEFORE_BOOKS = 3;
const BOOK_CARD_GROWTH = 1.4;

type Row = Shelf | { id: 'books'; books: WithRecipes<Book>[] };

function HomeRow({ row }: { row: Row }): ReactElement {
  const { cardWidth } = useCardLayout();
  if ('books' in row) {
    return (
      <CardRow title="Books" cardWidth={cardWidth * BOOK_CARD_GROWTH}>
        {row.books.map(({ id, title, recipes }) => (
          <MosaicCard
            key={id}
            title={title}
            detail={countOf(recipes.length, 'recipe')}
            recipes={recipes}
            href={`/book/${id}`}
          />
        ))}
      </CardRow>
    );
  }
  return (
    <CardRow title={row.name} href={`/category/${row.id}`} cardWidth={cardWidth}>
      {row.preview.map((recipe, place) => (
        // Keyed by place, so that a recycled row reuses its cards.
        <RecipeCard key={place} recipe={recipe} />
      ))}
    </CardRow>
  );
}

export const HomeRows = memo(function HomeRows(): ReactElement {
  const shelves = useShelves();
  const features = useFeaturesShowing();
  const books = useBooks();
  const list = useRef<FlashListRef<Row>>(null);
  useScrollToTop(list);
  const rows = useMemo(() => {
    const filled: Row[] = shelves.filter(
      ({ id, recipes }) => id !== ALL_SHELF_ID && recipes.length > 0
    );
    if (books.length > 0) filled.splice(ROWS_BEFORE_BOOKS, 0, { id: 'books', books });
    return filled;
  }, [shelves, books]);
  return (
    <FlashList
      ref={list}
      data={rows}
      renderItem={({ item }) => <HomeRow row={item} />}
      getItemType={(row) => ('books' in row ? 'books' : 'shelf')}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <>
          <Shortcuts
            categories={shelves.filter((shelf) => isCategory(shelf) && shelf.recipes.length > 0)}
          />
          {features.length > 0 && <FeaturedCarousel features={features} />}
        </>
      }
      ListFooterComponent={
        <Button
          variant="secondary"
          title="Browse all recipes"
          onPress={() => router.navigate(`/category/${ALL_SHELF_ID}`)}
          style={styles.browse}
        />
      }
    />
  );
});

const styles = StyleSheet.create({ browse: { margin: space.md } });
