import { additionChanges, passesFreeLimit, type Addition } from '@meal-prep/core/cookList/cookList';
import { removalChanges } from '@meal-prep/core/shopping/leaveCookList';
import { requirePremium } from './premium';
import { saveChanges, useRecords } from './records';
import { shoppingState } from './shoppingList';
import { showToast, showUndo } from './toast';

/** Adds all of them or, past the free limit, none. Returns whether it added. */
export function addToCookList(additions: Addition[]): boolean {
  const items = useRecords.getState()['cook-list'];
  const ids = additions.map(({ recipe }) => recipe.id);
  if (passesFreeLimit(items, ids) && !requirePremium('more-recipes')) return false;
  void saveChanges(additionChanges(items, additions, Date.now()));
  showToast(
    additions.length === 1 ? 'Added to To Cook' : `${additions.length} dishes added to To Cook`
  );
  return true;
}

export function setCookListServings(recipeId: string, servings: number): void {
  void saveChanges([{ collection: 'cook-list', id: recipeId, set: { servings } }]);
}

export function removeFromCookList(recipeId: string): void {
  const undo = (): void =>
    void saveChanges([{ collection: 'cook-list', id: recipeId, set: { deleted: false } }]);
  void saveChanges(removalChanges(shoppingState(), recipeId)).then((stored) => {
    if (stored) showUndo('Removed from To Cook', undo);
  });
}
