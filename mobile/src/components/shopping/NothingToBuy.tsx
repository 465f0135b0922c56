import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useRecipesById } from '@/hooks/useCatalog';
import { useCookList } from '@/hooks/useCookList';

export function NothingToBuy(): ReactElement | null {
  const items = useCookList();
  const recipes = useRecipesById();
  if (items.some(({ id }) => !recipes.has(id))) return null;
  return items.length > 0 ? (
    <EmptyState
      icon="check-circle"
      title="Nothing left to buy"
      action={{ title: 'Go to To Cook', onPress: () => router.navigate('/to-cook') }}
    />
  ) : (
    <EmptyState
      icon="shopping-cart"
      title="Your list builds itself"
      detail="Add recipes to To Cook and their ingredients appear here, added up and sorted by aisle."
      action={{ title: 'Find recipes', onPress: () => router.navigate('/') }}
    />
  );
}
