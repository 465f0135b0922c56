import { ALLERGENS, isHandsOn } from '@meal-prep/core/catalog/vocabulary';
import { planAlone } from '@meal-prep/core/planner/plan';
import type { Plan } from '@meal-prep/core/planner/types';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import type { CompiledRecipe, Drawing } from '../types';
import type { Dish } from './dish';
import { compileSteps, sumAmounts } from './steps';
import { tagsOf } from './tags';

const CHILL_WITHIN_MIN = { rice: 60, other: 120 };

function drawingOf({ head, uses }: Dish): Drawing {
  const byIngredient = Object.values(groupBy(uses, ({ food }) => food.ingredient.id));
  return {
    ...head.picture,
    ingredients: byIngredient.map((same) => ({
      ingredientId: same[0].food.ingredient.id,
      grams: sumBy(same, 'grams'),
      cut: same.find(({ cut }) => cut)?.cut ?? null,
      look: same[0].food.look,
    })),
  };
}

/** The catalog's lists add its book and further categories, and its folder adds photos. */
export function compileRecipe(id: string, dish: Dish): { compiled: CompiledRecipe; plan: Plan } {
  const { head, uses } = dish;
  const steps = compileSteps(id, dish.steps);
  const plan = planAlone({ id, steps });
  const recipe: CompiledRecipe['recipe'] = {
    id,
    title: head.title,
    categoryIds: head.categories,
    tags: tagsOf(dish),
    kind: head.kind,
    traits: head.traits,
    allergens: ALLERGENS.filter((allergen) =>
      uses.some(({ food }) => food.ingredient.allergens.includes(allergen))
    ),
    baseServings: head.servings,
    activeMin: sumBy(steps, ({ kind, minutes }) => (isHandsOn(kind) ? minutes : 0)),
    totalMin: plan.minutes,
    fridgeDays: head.fridge,
    freezerDays: head.freezer,
    chillWithinMin: dish.has('rice') ? CHILL_WITHIN_MIN.rice : CHILL_WITHIN_MIN.other,
    reheat: head.reheat,
    tip: head.tip,
    modelWritten: head.author === 'model',
    sourceBookId: null,
    publishedAt: head.published,
    ingredients: sumAmounts(uses).map(({ food, ...amount }) => ({
      ...amount,
      recipeId: id,
      name: food.ingredient.name,
      toTaste: amount.qty === null,
      aisle: food.ingredient.aisle,
    })),
    steps,
  };
  return { compiled: { recipe, drawing: drawingOf(dish), photos: {} }, plan };
}
