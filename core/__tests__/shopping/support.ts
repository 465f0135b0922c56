import { additionChanges } from '@meal-prep/core/cookList/cookList';
import { applyChange } from '@meal-prep/core/records/edit';
import { COLLECTIONS } from '@meal-prep/core/records/collections';
import {
  clearCheckedChanges,
  deleteChange,
  rebuildChanges,
  toggleChange,
} from '@meal-prep/core/shopping/changes';
import { finishChanges, removalChanges } from '@meal-prep/core/shopping/leaveCookList';
import { buildLines } from '@meal-prep/core/shopping/lines';
import { addManualChange, manualItemSchema } from '@meal-prep/core/shopping/manualItem';
import { wordLine } from '@meal-prep/core/shopping/wording';

const AISLE_OF = {
  chicken: 'Meat',
  mince: 'Meat',
  onion: 'Fruit and vegetables',
  carrot: 'Fruit and vegetables',
};

export const ingredient = (id, more = {}) => ({
  id,
  name: id,
  otherNames: [],
  aisle: AISLE_OF[id] ?? 'Other',
  unit: 'g',
  allergens: [],
  contains: [],
  bought: id !== 'water',
  ...more,
});

/** Each amount is [ingredient, quantity, unit]. */
export const recipe = (id, amounts, baseServings = 2) => ({
  id,
  title: id,
  baseServings,
  ingredients: amounts.map(([ingredientId, qty, unit]) => ({
    recipeId: id,
    ingredientId,
    name: ingredientId,
    aisle: ingredient(ingredientId).aisle,
    qty,
    unit,
    toTaste: qty === null,
  })),
});

/** One phone's records, driven as the app drives them. Every write must fit its schema. */
export function phoneWith(...queued) {
  const state = {
    cookList: new Map(),
    items: new Map(),
    recipes: new Map(),
    ingredients: { get: (id) => ingredient(id) },
  };
  let now = 0;
  const phone = {
    state,
    stapleIds: [],
    save(changes) {
      for (const change of changes) {
        const records = change.collection === 'cook-list' ? state.cookList : state.items;
        const record = applyChange(records.get(change.id), change, ++now, 'phone');
        COLLECTIONS[change.collection].fields.parse(record);
        records.set(change.id, record);
      }
      return phone;
    },
    lines: () => buildLines(state, phone.stapleIds),
    line: (name) => phone.lines().find((line) => line.name === name),
    /** As "[x] chicken 600 g 300 g more". */
    shown: () =>
      phone
        .lines()
        .map((line) =>
          [line.checked && '[x]', line.name, ...Object.values(wordLine(line, 'metric'))]
            .filter(Boolean)
            .join(' ')
        )
        .sort(),
    add(dish, servings = dish.baseServings) {
      state.recipes.set(dish.id, dish);
      return phone.save(additionChanges(state.cookList, [{ recipe: dish, servings }], ++now));
    },
    remove: (dish) => phone.save(removalChanges(state, dish.id)),
    finishing: (...dishes) =>
      finishChanges(
        state,
        dishes.map((dish) => ({
          recipe: dish,
          servings: state.cookList.get(dish.id)?.servings ?? 2,
        }))
      ),
    finish: (...dishes) => phone.save(phone.finishing(...dishes)),
    tap: (name) => phone.save([toggleChange(state, phone.line(name))]),
    delete: (name) => phone.save([deleteChange(state, phone.line(name))]),
    clearChecked: () => phone.save(clearCheckedChanges(state, phone.lines())),
    build: () => phone.save(rebuildChanges(state)),
    type(name, quantity = '', unit = '') {
      const item = manualItemSchema.parse({ name, quantity, unit, aisle: 'Other' });
      return phone.save([
        addManualChange(state, { ...item, ingredientId: null }, `manual-${++now}`),
      ]);
    },
  };
  for (const dish of queued) phone.add(dish);
  return phone;
}
