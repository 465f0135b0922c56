import type { Amount } from '../catalog/schema';
import type { Profile } from '../records/profile';
import { roundQty, roundToStep, TBSP_ONLY_FROM_TSP, TSP_PER_TBSP } from './scale';

export type Measures = Profile['measures'];

const G_PER_OZ = 28.349523125;
const OZ_PER_LB = 16;
const ML_PER_TSP = 4.92892159375;
const ML_PER_FL_OZ = 6 * ML_PER_TSP;
const ML_PER_CUP = 8 * ML_PER_FL_OZ;

/** How far a quarter-cup mark may be from the true volume. It lets 250 ml be 1 cup. */
const CUP_TOLERANCE = 0.06;

const QUARTERS = ['', '¼', '½', '¾'];

/** Spoons and cups are marked in fractions, so they are written that way. */
function inQuarters(qty: number): string {
  const quarters = Math.round(qty * 4);
  return `${Math.floor(quarters / 4) || ''}${QUARTERS[quarters % 4]}`;
}

function spoons(exactTsp: number): string {
  const tsp = roundQty(exactTsp, 'tsp');
  const tbsp = tsp / TSP_PER_TBSP;
  const fitsTablespoons = tsp >= TBSP_ONLY_FROM_TSP || (tbsp >= 1 && Number.isInteger(tbsp * 2));
  return fitsTablespoons ? `${inQuarters(tbsp)} tbsp` : `${inQuarters(tsp)} tsp`;
}

/** "1.167 kg" reads as over a thousand to many, so such an amount stays in the small unit. */
function metric(exact: number, small: 'g' | 'ml', large: string): string {
  const qty = roundQty(exact, small);
  return qty >= 1000 && qty % 10 === 0 ? `${qty / 1000} ${large}` : `${qty} ${small}`;
}

function usWeight(grams: number): string {
  // Under half an ounce, US packets and scales use grams too.
  if (grams < G_PER_OZ / 2) return metric(grams, 'g', 'kg');
  const tenths = Math.round((grams / G_PER_OZ) * 10);
  if (tenths < OZ_PER_LB * 10) return `${tenths / 10} oz`;
  const ounces = Math.round(grams / G_PER_OZ);
  const pounds = `${Math.floor(ounces / OZ_PER_LB)} lb`;
  return ounces % OZ_PER_LB === 0 ? pounds : `${pounds} ${ounces % OZ_PER_LB} oz`;
}

function usVolume(ml: number): string {
  const cups = roundToStep(ml / ML_PER_CUP, 0.25);
  if (Math.abs(cups * ML_PER_CUP - ml) <= ml * CUP_TOLERANCE) {
    return `${inQuarters(cups)} ${cups > 1 ? 'cups' : 'cup'}`;
  }
  if (ml < ML_PER_CUP / 2) return spoons(ml / ML_PER_TSP);
  return `${roundToStep(ml / ML_PER_FL_OZ, 0.5)} fl oz`;
}

/** Takes an exact amount and rounds it once: "467 g", "1½ tbsp", "1.5 pc", "to taste". */
export function formatAmount(
  { qty, unit }: Pick<Amount, 'qty' | 'unit'>,
  measures: Measures
): string {
  if (qty === null) return 'to taste';
  if (unit === 'tsp') return spoons(qty);
  if (unit === 'g') return measures === 'us' ? usWeight(qty) : metric(qty, 'g', 'kg');
  if (unit === 'ml') return measures === 'us' ? usVolume(qty) : metric(qty, 'ml', 'l');
  const count = roundQty(qty, unit);
  return `${count} ${unit}${count > 1 && unit !== 'pc' ? 's' : ''}`;
}
