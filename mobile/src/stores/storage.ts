import type { Change, StoredDish } from '@meal-prep/core/records/collections';
import { moveDish } from '@meal-prep/core/storage/dishes';
import { formatLastDay } from '@meal-prep/core/storage/expiry';
import { saveChanges, useRecords } from './records';
import { showToast, showUndo } from './toast';

const update = (id: string, set: Change<'stored-dishes'>['set']): void =>
  void saveChanges([{ collection: 'stored-dishes', id, set }]);

export function takeOut({ id, title }: StoredDish, state: 'eaten' | 'discarded'): void {
  update(id, { state });
  showUndo(`${title} ${state}`, () => update(id, { state: 'stored' }));
}

/** Judged at the tap, since the sheet may have been open past midnight. */
export function changeMethod(id: string): void {
  const dish = useRecords.getState()['stored-dishes'].get(id);
  const moved = dish && moveDish(dish, Date.now());
  if (typeof moved !== 'object')
    return showToast('It is too late to move this dish.', { failure: true });
  update(id, moved);
  showToast(`In the ${moved.method}. Use by ${formatLastDay(moved)}.`);
}
