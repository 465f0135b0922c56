import type { Recipe } from '@meal-prep/core/catalog/schema';
import type { AutoPick, PickTag } from '@meal-prep/core/suggestions/autoPick';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { queryClient } from '@/services/queryClient';
import { pickSet, shuffleOne } from '@/stores/autoPick';
import { showToast } from '@/stores/toast';
import { useRecipesById } from './useCatalog';

interface Picked extends AutoPick {
  count: number;
  tags: PickTag[];
}

interface AutoPicker {
  /** Undefined before the first pick. */
  picked?: Picked & { recipes: Recipe[] };
  busy: boolean;
  pick(count: number, tags: PickTag[]): void;
  shuffle(recipeId: string): void;
}

export function useAutoPick(): AutoPicker {
  const recipesById = useRecipesById();
  const [picked, setPicked] = useState<Picked>();
  const { mutate, isPending } = useMutation(
    {
      mutationFn: (work: () => Promise<Picked | null>) => work(),
      onSuccess: (next) => (next ? setPicked(next) : showToast('There is no other dish to offer')),
    },
    queryClient
  );
  return {
    picked: picked && {
      ...picked,
      recipes: picked.recipeIds.flatMap((id) => recipesById.get(id) ?? []),
    },
    busy: isPending,
    pick: (count, tags) => mutate(async () => ({ ...(await pickSet(count, tags)), count, tags })),
    shuffle: (recipeId) =>
      mutate(async () => {
        const set = picked && (await shuffleOne(picked, recipeId, picked.tags));
        return set ? { ...picked, ...set } : null;
      }),
  };
}
