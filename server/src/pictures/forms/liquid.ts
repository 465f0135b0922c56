import { brightness, enrich, lighten, mix, shade, WHITE } from '../canvas/color';
import {
  along,
  move,
  oval,
  polar,
  ribbon,
  roughen,
  tapered,
  TURN,
  type Curve,
} from '../canvas/geometry';
import type { Pen } from '../canvas/pen';
import { blendOf, coated, coverFor, GRAINS, gramsOf, split, type Dish } from '../food/dish';
import type { Food } from '../food/piece';
import { pieceOf, uncutPieceOf } from '../food/pieceOf';
import { circle, edgeOf, grow, onEdge, shrink, type Area } from '../scene/area';
import { CHINA, drawLabel } from '../scene/containers';
import { droplets, heap, pool, puddles, strew } from '../scene/heap';
import { sprinkle } from '../scene/toppings';
import { type DrawForm } from './form';
import { speckle } from './mixture';

// Dishes that are ladled out.

const OIL = '#e9ac25';

/** Pieces below the surface, seen through it. */
const sunk = (foods: Food[], liquid: string, depth: number): Food[] =>
  foods.map((food) => ({
    ...food,
    browned: false,
    coat: null,
    skin: food.skin && mix(food.skin, liquid, depth),
    color: mix(food.color, liquid, depth),
  }));

function simmered(pen: Pen, area: Area, dish: Dish, cover: number, veil: number): void {
  const foods = dish.solids.map((food) => ({
    ...coated(food, dish.sauce, veil * 0.55),
    browned: food.browned && pieceOf(food).radius > 40,
  }));
  pool(pen, area, dish.sauce);
  strew(pen.rough(), grow(area, -14), sunk(foods, dish.sauce, veil), cover * 0.8, 1.25);
  droplets(pen, area, mix(OIL, dish.sauce, 0.25), 22);
  strew(pen, grow(area, -16), foods, cover * 0.62, 1.25);
  if (veil > 0.55) puddles(pen, area, dish.sauce, 135);
  strew(pen, shrink(area, 0.8), foods, cover * 0.5, 1.25);
  sprinkle(pen, shrink(area, 0.85), dish.garnishes);
}

export const stew: DrawForm = (pen, area, dish) => simmered(pen, area, dish, 0.95, 0.58);

export const soup: DrawForm = (pen, area, dish) => simmered(pen, area, dish, 0.68, 0.52);

function spiral(area: Area, turns: number, start: number): Curve {
  return along(Math.round(turns * 14), (t) =>
    polar(start + t * turns * TURN, area.rx * (0.1 + t * 0.9), area.ry * (0.1 + t * 0.9))
  );
}

/** A purée or a dip, with the groove that a spoon leaves. */
function swirled(pen: Pen, area: Area, color: string): Curve {
  const groove = roughen(
    pen.random,
    spiral(shrink(area, 0.8), pen.random.between(1.9, 2.8), pen.random.angle()),
    5
  );
  pool(pen, area, color);
  pen.fill(move(ribbon(groove, tapered(17, 0.4)), -5, -6), shade(color, 0.14));
  pen.fill(move(ribbon(groove, tapered(9, 0.4)), 7, 9), lighten(color, 0.3));
  return groove;
}

/** Through the side of a jar, with its toppings in a layer above. */
function potted(
  pen: Pen,
  area: Area,
  dish: Dish,
  color: string,
  toppings: Food[],
  grain?: Food
): void {
  pen.blush(edgeOf(area, 4), lighten(color, 0.1), shade(color, 0.14));
  speckle(pen, grow(area, -10), shade(color, 0.22), 70, 6, 0.5);
  if (grain) strew(pen, area, [{ ...grain, color: mix(grain.color, color, 0.5) }], 0.55, 1.2);
  else
    strew(
      pen.rough(),
      grow(area, -8),
      sunk(
        dish.solids.filter((food) => !toppings.includes(food) && food.cut !== 'mashed'),
        color,
        0.55
      ),
      0.4
    );
  const above = [...toppings, ...dish.garnishes].slice(0, 4);
  if (above.length > 0)
    strew(
      pen.at(0, -area.ry * 0.58),
      { rx: area.rx * 0.97, ry: area.ry * 0.42, power: 4 },
      above,
      toppings.length > 0 ? 1.7 : 0.6,
      1.1
    );
  else {
    const produce = dish.foods.filter(uncutPieceOf).sort((a, b) => b.grams - a.grams)[0];
    if (!produce) return drawLabel(pen.at(0, 30, 0, 1.5), shade(color, 0.45));
    const picture = uncutPieceOf(produce)!;
    pen.at(0, 20).solid(oval(96), CHINA, { round: 0, gloss: 0, lift: 2 });
    picture.draw(pen.at(0, 20, -0.6, 68 / picture.length), produce);
  }
}

/** Too stiff to lie flat. */
function mash(pen: Pen, area: Area, dish: Dish, color: string): void {
  const [main, ...others] = dish.solids;
  heap(pen, grow(area, -4), [{ ...main, color }], shade(color, 0.2), 1.5);
  strew(
    pen,
    shrink(area, 0.88),
    others.filter((food) => food.cut !== 'mashed'),
    coverFor(others, dish)
  );
  sprinkle(pen, area, dish.garnishes);
}

export const smooth: DrawForm = (pen, area, dish) => {
  const color = dish.given ?? enrich(dish.blend, 0.2);
  if (area.upright) return potted(pen, area, dish, color, []);
  const wet = gramsOf(
    dish.foods.filter((food) => food.shape === 'liquid' || food.shape === 'paste')
  );
  if (dish.solids[0]?.cut === 'mashed' && wet < gramsOf(dish.foods) * 0.25)
    return mash(pen, area, dish, color);
  const groove = swirled(pen, area, color);
  const has = (test: (food: Food) => boolean): boolean => dish.foods.some(test);
  const creamy =
    brightness(color) < 0.8 &&
    has(
      (food) =>
        ['liquid', 'paste'].includes(food.shape) &&
        food.id !== 'water' &&
        brightness(food.color) > 0.9
    );
  if (creamy)
    pen.fill(
      ribbon(groove.slice(0, 24), (t) => tapered(8)(t) * (1.2 + Math.sin(t * 17) * 0.6)),
      '#fffaea',
      0.92
    );
  else if (has((food) => food.shape === 'oil'))
    pen.fill(
      ribbon(groove.slice(4, 26), (t) => tapered(6)(t) * (1.2 + Math.sin(t * 13) * 0.7)),
      OIL,
      0.8
    );
  droplets(pen, area, mix(OIL, color, 0.2), 8);
  const spices = dish.foods.filter(
    (food) => food.shape === 'powder' && food.grams < 15 && brightness(food.color) < 0.5
  );
  strew(pen, shrink(area, 0.6), spices.slice(0, 1), 0.1);
  const whole = dish.solids.filter((food) => food.cut !== 'mashed');
  // A few pieces kept back say what the purée is made of.
  strew(pen, shrink(area, 0.42), whole.slice(0, 3), 0.6, 0.95);
  sprinkle(pen, shrink(area, 0.62), dish.garnishes, 1.6);
};

export const porridge: DrawForm = (pen, area, dish) => {
  const { random } = pen;
  const [grain, others] = split(dish, [...GRAINS, 'lentil']);
  const color =
    dish.given ?? lighten(blendOf(dish.foods.filter((food) => !others.includes(food))), 0.1);
  if (area.upright) return potted(pen, area, dish, color, others, grain);
  swirled(pen, area, color);
  if (grain)
    strew(pen, grow(area, -10), [{ ...grain, color: mix(grain.color, color, 0.6) }], 0.6, 1.2);
  pen.fill(edgeOf(area, -6), color, 0.3);
  pen.glow(-area.rx * 0.3, -area.ry * 0.35, 110, 80, WHITE, 0.2);
  const start = random.angle();
  others.slice(0, 4).forEach((food, i, toppings) => {
    const out = toppings.length > 1 ? 0.42 : 0.1;
    strew(
      pen.at(...onEdge(shrink(area, out), start + (i * TURN) / Math.max(3, toppings.length))),
      circle(area.ry * (0.68 - out / 2)),
      [food],
      1,
      1.15
    );
  });
  sprinkle(pen, area, dish.garnishes);
};
