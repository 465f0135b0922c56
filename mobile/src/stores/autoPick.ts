import { queuedItems } from '@meal-prep/core/cookList/cookList';
import { createAvoidance } from '@meal-prep/core/discover/avoid';
import {
  autoPick,
  historyAfterPick,
  historyAfterShuffle,
  type AutoPick,
  type PickRequest,
  type PickTag,
} from '@meal-prep/core/suggestions/autoPick';
import { fetchPick } from '@/services/suggestions';
import { useCatalogStore } from './catalog';
import { profileOf, saveProfile } from './profile';
import { useRecords } from './records';

async function pick(
  wish: Pick<PickRequest, 'count' | 'tags' | 'keptIds' | 'excludedIds'>
): Promise<AutoPick> {
  const { autoPickHistory: history, avoidedAllergens, avoidedIngredientIds } = profileOf();
  const queuedIds = queuedItems(useRecords.getState()['cook-list']).map(({ id }) => id);
  const request = {
    ...wish,
    excludedIds: [...wish.excludedIds, ...queuedIds],
    history,
    avoidedAllergens,
    avoidedIngredientIds,
  };
  const answer = await fetchPick(request).catch(() => null);
  const { published, catalog } = useCatalogStore.getState();
  // The server may name a recipe that has not arrived here yet, or whose day has not begun here.
  if (answer?.recipeIds.every((id) => published.some((recipe) => recipe.id === id))) return answer;
  return autoPick(
    published,
    request,
    createAvoidance(request, catalog.ingredients.values()),
    Math.random
  );
}

export async function pickSet(count: number, tags: PickTag[]): Promise<AutoPick> {
  const set = await pick({ count, tags, keptIds: [], excludedIds: [] });
  void saveProfile({
    autoPickHistory: historyAfterPick(profileOf().autoPickHistory, set.recipeIds),
  });
  return set;
}

/** The set with one dish replaced, or null if there is no other to offer. */
export async function shuffleOne(
  set: AutoPick,
  recipeId: string,
  tags: PickTag[]
): Promise<AutoPick | null> {
  const keptIds = set.recipeIds.filter((id) => id !== recipeId);
  const {
    recipeIds: [replacement],
    relaxed,
  } = await pick({ count: 1, tags, keptIds, excludedIds: [recipeId] });
  if (replacement === undefined) return null;
  void saveProfile({
    autoPickHistory: historyAfterShuffle(profileOf().autoPickHistory, replacement),
  });
  return {
    recipeIds: set.recipeIds.map((id) => (id === recipeId ? replacement : id)),
    relaxed: [...new Set([...set.relaxed, ...relaxed])],
  };
}
