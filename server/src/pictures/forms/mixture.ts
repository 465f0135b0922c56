import { brightness, enrich, lighten, mix, shade, stain, vividness, WHITE } from '../canvas/color';
import { around, blob, move, polar, roughen, scaled, times, type Curve } from '../canvas/geometry';
import type { Finish, Pen } from '../canvas/pen';
import { blendOf, GRAINS, gramsOf, isFine, sauced, type Dish } from '../food/dish';
import { crustOf, type Food } from '../food/piece';
import { pieceOf } from '../food/pieceOf';
import { circle, edgeOf, grow, shrink, somewhereIn, type Area } from '../scene/area';
import { grainBed } from '../scene/grains';
import { pool, strew } from '../scene/heap';

/** What a patty, a batter or a filling is made of. */
export interface Mixture {
  inside: string;
  outside: string;
  /** Bits that show in it. */
  flecks: Food[];
  browned: boolean;
  glaze: string | null;
  crumbed: boolean;
}

export function mixtureOf(dish: Dish, apart: Food[] = []): Mixture {
  const within = dish.foods.filter((food) => !apart.includes(food) && food.cut !== 'garnish');
  const bulk = within.filter(
    (food) =>
      food.grams > 40 &&
      food.shape !== 'liquid' &&
      (isFine(food) ||
        (food === dish.solids[0] && food.shape !== 'berry' && food.shape !== 'raisin') ||
        !dish.solids.includes(food))
  );
  const blend = blendOf(bulk.length > 0 ? bulk : within);
  // Black beans and flour average to a grey that no food has.
  const inside = enrich(
    brightness(blend) < 0.6 && vividness(blend) < 0.15 ? stain(blend, '#ffa850', 0.5) : blend,
    0.15
  );
  const floured = dish.foods.some((food) => food.id.includes('flour'));
  const crumbs = dish.foods.find(
    (food) =>
      food.shape === 'crumb' && food.grams >= (floured ? 30 : 70) && brightness(food.color) < 0.93
  );
  const toasted = crumbs?.color ?? (dish.browned ? mix(inside, crustOf(inside), 0.3) : inside);
  const standsOut = (food: Food): boolean =>
    Math.abs(brightness(food.color) - brightness(inside)) > 0.14 ||
    vividness(food.color) > vividness(inside) + 0.15;
  return {
    inside,
    outside:
      dish.given && dish.cooked && !hasGravy(dish)
        ? mix(toasted, dish.sauce, brightness(dish.given) < 0.42 ? 0.12 : 0.6)
        : toasted,
    flecks: [...dish.solids, ...dish.garnishes]
      .filter((food) => within.includes(food) && food.shape !== 'mince' && standsOut(food))
      .slice(0, 3),
    browned: dish.browned,
    crumbed: crumbs !== undefined,
    glaze: dish.cooked && (hasGravy(dish) || isGlazed(dish)) ? dish.sauce : null,
  };
}

export function speckle(
  pen: Pen,
  area: Area,
  color: string,
  count: number,
  size: number,
  opacity: number
): void {
  const { random } = pen;
  const specks = times(count, () =>
    move(
      blob(random, size * random.between(0.6, 1.3), size * 0.62, 0.3, 5),
      ...somewhereIn(random, area),
      random.angle()
    )
  );
  pen.fill(specks, color, opacity);
}

export function fleck(pen: Pen, area: Area, flecks: Food[], count: number, size = 9): void {
  for (const food of flecks)
    speckle(
      pen,
      area,
      food.color,
      count / Math.sqrt(flecks.length),
      food.shape === 'herb' || food.shape === 'seed' ? size * 0.65 : size,
      0.95
    );
}

/** A golden top, with darker freckles. */
export function toast(pen: Pen, area: Area, color: string, strength = 0.7): void {
  const crust = crustOf(color);
  pen.glow(0, 0, area.rx * 1.12, area.ry * 1.12, crust, strength);
  speckle(pen, shrink(area, 0.85), shade(crust, 0.3), 20, Math.min(area.rx, area.ry) * 0.15, 0.42);
}

export function crumbCoat(pen: Pen, area: Area, color: string): void {
  pen.glow(0, 0, area.rx, area.ry, crustOf(color), 0.35);
  speckle(pen, area, crustOf(color), 45, 4.5, 0.7);
  speckle(pen, area, lighten(color, 0.55), 60, 5, 0.9);
}

/** One shaped portion of a mixture. `top` is the part of it that faces up. */
export function moulded(
  pen: Pen,
  shape: Curve,
  top: Area,
  mixture: Mixture,
  finish: Finish = {}
): void {
  const { outside, glaze } = mixture;
  pen.solid(shape, outside, { round: 0.36, lift: 8, edge: 1.8, ...finish, gloss: 0 });
  if (mixture.crumbed) return crumbCoat(pen, grow(top, 14), outside);
  if (mixture.browned) toast(pen, top, outside);
  speckle(pen, grow(top, 8), lighten(outside, 0.4), 26, 8, 0.5);
  speckle(pen, grow(top, 8), shade(outside, 0.3), 22, 7, 0.5);
  fleck(pen, top, mixture.flecks, 10, 9);
  if (!glaze) return pen.gloss(shape, 0.16);
  // The sauce lies over the top and runs off in tongues.
  const tongues = around(18, (angle, i) => {
    const out = i % 3 ? pen.random.between(0.75, 0.95) : pen.random.between(1.25, 1.5);
    return polar(angle, Math.min(top.rx * out, top.rx + 30), top.ry * out);
  });
  pen.fill(shape, glaze, 0.16);
  pen.fill(tongues, lighten(glaze, 0.12), 0.42);
  speckle(pen.at(-top.rx * 0.25, -top.ry * 0.35), shrink(top, 0.5), WHITE, 5, 6.5, 0.6);
}

/** Baking paper, which is dark under pale food so that the food stands out. */
export function paper(pen: Pen, area: Area, food: string): void {
  if (area.unlined) return;
  const color =
    brightness(food) > 0.76 ? pen.random.pick(['#55756a', '#a9794b', '#4f6178']) : '#f3e5c6';
  pen.solid(roughen(pen.random, edgeOf(area, -3), 2), color, {
    round: 0,
    gloss: 0,
    lift: 2,
    edge: 0.6,
  });
}

/** What is served beside the portions, and is not in them. */
export const sidesOf = (dish: Dish, main: Food | undefined = dish.solids[0]): Food[] =>
  dish.solids.filter(
    (food) =>
      food !== main &&
      !isFine(food) &&
      food.grams >= (food.shape === 'bulb' ? 250 : 70) &&
      pieceOf(food).radius < 70
  );

/** What portions lie on: their vegetables, their sauce, or else baking paper. */
export function bed(
  pen: Pen,
  area: Area,
  dish: Dish,
  sides: Food[],
  portion: string,
  wet = dish.saucy
): void {
  const grain = sides.find((food) => GRAINS.includes(food.shape));
  const others = sauced(
    dish,
    0.3,
    sides.filter((food) => food !== grain)
  );
  if (grain) grainBed(pen, area, grain);
  else if (wet && hasGravy(dish)) pool(pen, area, dish.sauce);
  else if (wet) juices(pen, area, dish.sauce);
  else if (others.length === 0) paper(pen, area, portion);
  if (others.length > 0 && !grain) strew(pen, area, others, 1.25, 1.2);
}

/** A little sauce, thin enough at its edge to show the dish through it. */
function juices(pen: Pen, area: Area, color: string): void {
  const spill = roughen(pen.random, edgeOf(area, -20, 22), 15);
  pen.fill(spill, mix(color, '#f5b23c', 0.55), 0.75);
  pen.blush(scaled(spill, 0.95), color, mix(color, '#f0a030', 0.3));
}

export const ROUND_TOP = circle(72);

/** Whether the dish is made with a sauce to sit in, and not merely seasoned. */
export const hasGravy = (dish: Dish): boolean =>
  dish.saucy &&
  gramsOf(dish.foods.filter((food) => food.shape === 'liquid' || food.shape === 'paste')) >= 190;

/** Whether it has a dark, sticky sauce, such as teriyaki or ketchup. */
const isGlazed = (dish: Dish): boolean =>
  gramsOf(
    dish.foods.filter(
      (food) => (food.shape === 'liquid' || food.shape === 'paste') && brightness(food.color) < 0.45
    )
  ) >= 28;
