import { lighten, mix, WHITE } from '../canvas/color';
import { blob, dot, roughen, times, TURN } from '../canvas/geometry';
import type { Pen } from '../canvas/pen';
import { GRAINS, gramsOf, isFine, isFluid, NOODLES, sauced, type Dish } from '../food/dish';
import { smooth, soup, stew } from '../forms/liquid';
import { noodles, pieces, rice } from '../forms/loose';
import { fleck, mixtureOf, speckle } from '../forms/mixture';
import { circle, edgeOf, grow, onEdge, shrink, somewhereIn, type Area } from '../scene/area';
import { droplets, pool, strew } from '../scene/heap';
import { sprinkle } from '../scene/toppings';

const WATER = '#cfe6ea';
const OIL = '#e6b93f';

/** The weight that fills a pan. */
const PANFUL_GRAMS = 650;

function bubbles(pen: Pen, area: Area): void {
  const domes = times(22, () =>
    dot(...somewhereIn(pen.random, shrink(area, 0.9)), pen.random.between(5, 13))
  );
  pen.fill(domes, WHITE, 0.25);
  pen.outline(domes, WHITE, 2, 0.75);
}

function inWater(pen: Pen, area: Area, dish: Dish): void {
  pool(pen, area, WATER);
  strew(pen, grow(area, -12), dish.solids, 0.8, 1.1);
  pen.fill(edgeOf(area, -5), WATER, 0.35);
  strew(pen, shrink(area, 0.8), dish.solids, 0.45, 1.1);
}

/** A dough, a batter or seasoned mince. */
function mixed(pen: Pen, area: Area, dish: Dish): void {
  const { flecks, ...mixture } = mixtureOf(dish);
  const inside = mix(mixture.inside, dish.given ?? mixture.inside, 0.6);
  const top = shrink(area, 0.8);
  pen.solid(roughen(pen.random, edgeOf(area, -8, 30), 6), inside, {
    round: 0.22,
    gloss: 0.2,
  });
  speckle(pen, top, mix(inside, '#6b3a1e', 0.25), 70, 11, 0.5);
  speckle(pen, top, lighten(inside, 0.35), 70, 9, 0.8);
  fleck(pen, top, flecks, 46, 11);
}

/** Ingredients side by side, before they are stirred. */
function gathered(pen: Pen, area: Area, dish: Dish): void {
  const parts = dish.solids.slice(0, 5);
  if (dish.saucy) pool(pen, shrink(area, 0.85), dish.sauce);
  parts.forEach((food, i) => {
    strew(
      pen.at(...onEdge(shrink(area, 0.47), (i * TURN) / parts.length)),
      circle(area.ry * (0.72 - parts.length * 0.04)),
      [food],
      1.6
    );
  });
  sprinkle(pen, shrink(area, 0.5), dish.garnishes, 2);
}

/** Whatever is in a vessel, before it has been given its final form. */
export function drawContents(
  pen: Pen,
  area: Area,
  dish: Dish,
  { hot, boiling, stirred }: { hot: boolean; boiling: boolean; stirred: boolean }
): void {
  const has = (shapes: string[]): boolean => shapes.includes(dish.solids[0].shape);
  const total = gramsOf(dish.foods);
  const solid = gramsOf(dish.solids);
  const wet = gramsOf(
    dish.foods.filter((food) => food.shape === 'liquid' || food.shape === 'paste')
  );
  const water = gramsOf(dish.foods.filter((food) => food.id === 'water'));
  const flour = gramsOf(dish.foods.filter((food) => food.shape === 'powder'));
  const fine = gramsOf(
    dish.foods.filter((food) => isFluid(food) || food.cut === 'hidden' || isFine(food))
  );
  const binds =
    flour > total / 5 ||
    dish.solids.some(
      (food) =>
        food.cut === 'mashed' || (!food.cooked && food.shape === 'mince' && dish.foods.length > 2)
    );
  const beaten =
    dish.solids.length > 0 &&
    has(['egg']) &&
    !dish.solids[0].cooked &&
    !boiling &&
    !['whole', 'halves'].includes(dish.solids[0].cut ?? '');

  if (boiling && (!dish.saucy || wet === 0) && !(solid > 0 && has(GRAINS) && water > 0))
    inWater(pen, area, dish);
  else if (binds && fine > total * 0.6 && wet < total * 0.45) mixed(pen, area, dish);
  else if (solid === 0 || beaten)
    smooth(pen, shrink(area, total > 150 ? 1 : 0.8), {
      ...dish,
      solids: dish.solids.slice(1),
      given: dish.given ?? (dish.saucy && !beaten && flour < 60 ? dish.sauce : null),
    });
  else if (has(GRAINS) && wet < solid * 2.6) rice(pen, area, dish);
  else if (has(NOODLES)) noodles(pen, area, dish);
  else if (wet > solid * 0.4 && wet > 180) (wet > solid ? soup : stew)(pen, area, dish);
  else if (!hot && !stirred && dish.solids.length > 1) gathered(pen, area, dish);
  else if (solid > PANFUL_GRAMS || !hot) pieces(pen, shrink(area, solid > 200 ? 1 : 0.85), dish);
  else {
    pen.fill(
      blob(pen.random, area.rx * 0.86, area.ry * 0.86, 0.08),
      dish.saucy ? dish.sauce : OIL,
      dish.saucy ? 0.85 : 0.3
    );
    droplets(pen, area, OIL, 20);
    strew(pen, area, sauced(dish, 0.5), 0.55 + (solid / PANFUL_GRAMS) * 0.6, 1.1);
    sprinkle(pen, area, dish.garnishes, 0.7);
  }
  if (boiling) bubbles(pen, area);
}
