import type { Amount } from '../catalog/schema';
import type { Unit } from '../catalog/vocabulary';

export const TSP_PER_TBSP = 3;

/** From here on spoons are always shown as tablespoons, so they round to a quarter of one. */
export const TBSP_ONLY_FROM_TSP = 6;

/** Far below any kitchen's precision, and far above the error of summing floats. */
export const FLOAT_NOISE = 1e-9;

/** The exact amount for `servings`. Round it only to show it. */
export function scaleAmount<A extends Pick<Amount, 'qty'>>(
  amount: A,
  servings: number,
  baseServings: number
): A {
  return { ...amount, qty: amount.qty === null ? null : (amount.qty * servings) / baseServings };
}

/** The nearest multiple of `step`, and never zero. */
export const roundToStep = (qty: number, step: number): number =>
  Math.max(1, Math.round(qty / step + FLOAT_NOISE)) * step;

export function roundQty(qty: number, unit: Unit): number {
  if (unit === 'g' || unit === 'ml') return roundToStep(qty, 1);
  if (unit === 'tsp') return roundToStep(qty, qty < TBSP_ONLY_FROM_TSP ? 0.25 : TSP_PER_TBSP / 4);
  return roundToStep(qty, 0.5);
}
