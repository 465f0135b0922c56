import type { StoredDish } from '@meal-prep/core/records/collections';
import type { Suggestion } from '@meal-prep/core/suggestions/rearrange';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '@/services/queryClient';
import { fetchSuggestions } from '@/services/suggestions';
import { useSetting } from './useSetting';

export function useSuggestions({ recipeId, traits }: StoredDish): UseQueryResult<Suggestion[]> {
  const request = {
    recipeId: recipeId ?? '',
    traits,
    avoidedAllergens: useSetting('avoidedAllergens'),
    avoidedIngredientIds: useSetting('avoidedIngredientIds'),
  };
  return useQuery(
    { queryKey: ['rearrange', request], queryFn: () => fetchSuggestions(request), gcTime: 0 },
    queryClient
  );
}
