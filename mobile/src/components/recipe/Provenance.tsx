import type { Recipe } from '@meal-prep/core/catalog/schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Group, GroupRow } from '@/components/ui/Group';
import { Text } from '@/components/ui/Text';
import { useBook } from '@/hooks/useCollections';

/** Where the recipe comes from. */
export function Provenance({ recipe }: { recipe: Recipe }): ReactElement {
  const book = useBook(recipe.sourceBookId);
  return (
    <>
      {book && (
        <Group title="From the book">
          <GroupRow
            icon="book-open"
            title={book.title}
            detail={book.credit || undefined}
            onPress={() => router.navigate(`/book/${book.id}`)}
          />
        </Group>
      )}
      {recipe.modelWritten && (
        <Text variant="small" color="muted">
          This recipe is model-written and not kitchen-tested. Check that food is cooked through.
        </Text>
      )}
    </>
  );
}
