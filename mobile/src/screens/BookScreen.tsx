import { countOf } from '@meal-prep/core/cooking/words';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CardGrid } from '@/components/discover/CardGrid';
import { CollectionIntro } from '@/components/discover/CollectionIntro';
import { renderRecipeCard } from '@/components/discover/RecipeCard';
import { GridSkeleton } from '@/components/discover/Skeletons';
import { Unavailable } from '@/components/discover/Unavailable';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useBook } from '@/hooks/useCollections';

export function BookScreen(): ReactElement {
  const book = useBook(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen pushed>
      {book ? (
        <CardGrid
          items={book.recipes}
          renderCard={renderRecipeCard}
          header={
            <CollectionIntro
              title={book.title}
              description={book.description}
              avoidedCount={book.avoidedCount}
            >
              {book.credit !== '' && (
                <Text variant="small" color="muted">
                  {book.credit}
                </Text>
              )}
              <Text variant="label">{countOf(book.recipes.length, 'recipe')}</Text>
            </CollectionIntro>
          }
        />
      ) : (
        <Unavailable missing="This book is not in the catalog" skeleton={<GridSkeleton />} />
      )}
    </Screen>
  );
}
