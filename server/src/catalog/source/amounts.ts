import { roundQty, TSP_PER_TBSP } from '@meal-prep/core/amounts/scale';
import type { Unit } from '@meal-prep/core/catalog/vocabulary';
import type { FixedValue, Ingredient as Mention } from '@tmlmt/cooklang-parser';
import { numericQuantity } from 'numeric-quantity';
import { type Cut, CUTS } from '../../pictures/vocabulary';
import { type Food, type FoodTable, type Group, nameKey } from './foods';

/** One `@` in a step. */
export interface Use {
  food: Food;
  /** In the food's usual unit. Null means "to taste". */
  qty: number | null;
  grams: number;
  cut: Cut | null;
}

const ML_PER_TSP = 5;
const TO_TASTE_GRAMS = 0.5;
const TO_TASTE_GROUPS: Group[] = ['seasoning', 'herb', 'fat', 'water'];

const SPELLINGS: [names: string[], unit: Unit, factor: number][] = [
  [['g', 'gram'], 'g', 1],
  [['kg'], 'g', 1000],
  [['ml'], 'ml', 1],
  [['l', 'litre'], 'ml', 1000],
  [['tsp', 'teaspoon'], 'tsp', 1],
  [['tbsp', 'tablespoon'], 'tsp', TSP_PER_TBSP],
  [['pc', 'piece'], 'pc', 1],
  [['clove'], 'clove', 1],
  [['slice'], 'slice', 1],
  [['sheet'], 'sheet', 1],
];
const UNIT_NAMES = new Map(
  SPELLINGS.flatMap(([names, unit, factor]) =>
    names.map((name) => [nameKey(name), { unit, factor }] as const)
  )
);

const isCounted = (unit: Unit): boolean => unit !== 'g' && unit !== 'ml' && unit !== 'tsp';

function toNumber({ value }: FixedValue): number {
  if (value.type === 'fraction') return value.num / value.den;
  return value.type === 'decimal' ? value.value : numericQuantity(value.value);
}

function inUsualUnit(number: number, unitName: string | undefined, food: Food): number | null {
  const usual = food.ingredient.unit;
  if (!unitName) return isCounted(usual) ? number : null;
  const written = UNIT_NAMES.get(nameKey(unitName));
  if (!written) return null;
  const qty = number * written.factor;
  if (written.unit === usual) return qty;
  if (written.unit === 'tsp' && usual === 'ml') return qty * ML_PER_TSP;
  if (written.unit === 'ml' && usual === 'tsp') return qty / ML_PER_TSP;
  if (written.unit === 'g' && !isCounted(usual)) return roundQty(qty / food.grams, usual);
  return null;
}

function explainUnit(name: string, { ingredient: { unit }, grams }: Food): string {
  if (isCounted(unit)) return `"${name}" is counted in ${unit}, ${grams} g each: @${name}{1}.`;
  const units = unit === 'g' ? 'g' : 'tsp, tbsp or ml';
  return `"${name}" is measured in ${units}: @${name}{1%${unit}}.`;
}

/** What a mention adds to the dish, or the reason to refuse it. */
export function resolveUse(mention: Mention, table: FoodTable): Use | string {
  const { name, quantity, preparation } = mention;
  const food = table.find(name);
  if (!food) return table.explainUnknown(name);
  const cut = CUTS.find((word) => word === preparation?.trim().toLowerCase()) ?? null;
  if (preparation && !cut) return `(${preparation}) is not a cut. Use one of ${CUTS.join(', ')}.`;
  if (!quantity) {
    return TO_TASTE_GROUPS.includes(food.group)
      ? { food, qty: null, grams: TO_TASTE_GRAMS, cut }
      : `Give "${name}" an amount. If an earlier step added it, write it without the @.`;
  }
  const number = quantity.type === 'fixed' ? toNumber(quantity) : NaN;
  if (!(number > 0 && Number.isFinite(number))) {
    return `Write the amount of "${name}" as one number above 0, then % and the unit: {200%g}.`;
  }
  const qty = inUsualUnit(number, mention.unit, food);
  return qty === null ? explainUnit(name, food) : { food, qty, grams: qty * food.grams, cut };
}
