import sumBy from 'lodash/sumBy';
import {
  average,
  brightness,
  enrich,
  isGreen,
  lighten,
  mix,
  stain,
  vividness,
} from '../canvas/color';
import type { Cut, Shape } from '../vocabulary';
import type { Food } from './piece';

/** Foods sorted by the part that they play in a picture. */
export interface Dish {
  foods: Food[];
  /** What shows as pieces, the heaviest first. */
  solids: Food[];
  garnishes: Food[];
  sauce: string;
  /** Whether there is enough sauce to see. */
  saucy: boolean;
  /** The editor's colour for its sauce or crust. */
  given: string | null;
  /** The colour of it all mixed together. */
  blend: string;
  cooked: boolean;
  browned: boolean;
}

export const MEATS: Shape[] = ['meat', 'mince', 'drumstick', 'sausage', 'rasher', 'rib'];
export const GRAINS: Shape[] = ['grain', 'bead', 'oat'];
export const NOODLES: Shape[] = ['noodle', 'thick-noodle'];
const SCATTERED: Shape[] = ['herb', 'soft-leaf', 'frond', 'seed', 'kernel'];
const FLUIDS: Shape[] = ['liquid', 'paste', 'oil', 'powder'];
const FINE_CUTS: (Cut | null)[] = ['minced', 'grated', 'mashed', 'crumbled', 'dice', 'flakes'];

/** Less than this is a seasoning, not a part of the heap. */
const SEASONING_GRAMS = 22;
const BUNCH_GRAMS = 60;
const PALE_BROTH = '#e9c877';

export const gramsOf = (foods: Food[]): number => sumBy(foods, 'grams');

/** Dry grains, pulses and pasta swell as they cook. */
const SWELLING: Shape[] = [...GRAINS, ...NOODLES, 'lentil', 'pasta', 'fusilli', 'macaroni'];

/** The room that foods take up, in grams as eaten. */
export const bulkOf = (foods: Food[]): number =>
  sumBy(foods, (food) => food.grams * (SWELLING.includes(food.shape) ? 2.4 : 1));

export const isFluid = (food: Food): boolean => FLUIDS.includes(food.shape);

/** Small enough to be mixed into a patty, a batter or a filling. */
export const isFine = (food: Food): boolean =>
  FINE_CUTS.includes(food.cut) || ['mince', 'flake', 'crumb', 'egg'].includes(food.shape);

const isSeen = (food: Food): boolean =>
  food.cut !== 'hidden' && (food.cut === 'garnish' || !isFluid(food));

const isGarnish = (food: Food): boolean =>
  food.cut === 'garnish' ||
  (SCATTERED.includes(food.shape) && food.grams < BUNCH_GRAMS) ||
  (food.grams < SEASONING_GRAMS &&
    ['chilli', 'scallion', 'flake', 'nut', 'leaf', 'knob', 'sheet'].includes(food.shape));

/** A spoon of soy sauce or turmeric colours more than a cup of milk, and water not at all. */
function tintingPower({ id, shape, color, grams }: Food): number {
  if (id === 'water' || shape === 'oil') return grams * 0.01;
  const depth = Math.max(1 - brightness(color), vividness(color) * 0.8);
  if (shape === 'powder') return depth > 0.4 ? Math.min(grams, 40) * 14 * depth : grams * 0.02;
  return grams * (0.25 + 5 * depth ** 3);
}

export const blendOf = (foods: Food[]): string =>
  average(
    foods.map((food) => ({
      color: food.color,
      weight:
        food.id === 'water'
          ? 0
          : food.grams + (isFluid(food) || food.cut === 'hidden' ? tintingPower(food) / 2 : 0),
    }))
  );

/** Dark sauces are lifted, as they are by the light on them. */
const glistening = (color: string): string =>
  enrich(lighten(color, Math.max(0, 0.45 - brightness(color)) * 0.8), 0.15);

export function dishOf(foods: Food[], given: string | null): Dish {
  const seen = foods.filter(isSeen).sort((a, b) => b.grams - a.grams);
  // In a dish of nothing else, such as a seed mix, the garnishes are the food.
  const allGarnish = seen.every(isGarnish) && gramsOf(seen) > gramsOf(foods) / 2;
  const pieces = allGarnish ? seen : seen.filter((food) => !isGarnish(food));
  const tints = foods
    .filter((food) => !seen.includes(food) && isFluid(food))
    .map((food) => ({ color: food.color, weight: tintingPower(food) }));
  const strength = tints.reduce((sum, tint) => sum + tint.weight, 0);
  const least = Math.min(SEASONING_GRAMS, gramsOf(pieces) / 25);
  return {
    foods,
    solids: pieces.filter((food) => food.grams >= least),
    garnishes: seen.filter((food) => !pieces.includes(food)),
    sauce: glistening(given ?? average([...tints, { color: PALE_BROTH, weight: 25 }])),
    saucy: given !== null || strength > 30 + gramsOf(pieces) / 25,
    given,
    blend: blendOf(foods.filter((food) => food.cut !== 'garnish')),
    cooked: foods.some((food) => food.cooked),
    browned: foods.some((food) => food.browned),
  };
}

/** The food with sauce on it. Greens keep most of their colour, as they do on the plate. */
export function coated(food: Food, sauce: string, amount: number): Food {
  const taken = amount * (isGreen(food.color) ? 0.25 : Math.min(1, brightness(food.color) * 1.25));
  // A thin film of any dark or red sauce is golden.
  const film =
    brightness(sauce) < 0.55 && !isGreen(sauce) ? enrich(mix(sauce, '#f59a23', 0.5), 0.15) : sauce;
  const color = mix(
    stain(food.color, film, taken * 0.6),
    film,
    amount * (isGreen(food.color) ? 0.06 : 0.36)
  );
  const skin = food.skin && mix(food.skin, film, amount * 0.25);
  return { ...food, color, skin, coat: amount > 0.3 && !isGreen(food.color) ? sauce : null };
}

export const sauced = (dish: Dish, amount: number, foods = dish.solids): Food[] =>
  dish.saucy ? foods.map((food) => coated(food, dish.sauce, amount)) : foods;

/** The heaviest food of these shapes, and all foods of other shapes. */
export function split(
  dish: Dish,
  shapes: Food['shape'][]
): [base: Food | undefined, others: Food[]] {
  return [
    dish.solids.find((food) => shapes.includes(food.shape)),
    dish.solids.filter((food) => !shapes.includes(food.shape)),
  ];
}

/** How much of a base, such as rice, these foods hide. */
export const coverFor = (others: Food[], dish: Dish): number =>
  Math.min(0.62, 0.1 + (bulkOf(others) / bulkOf(dish.solids)) * 0.75);
