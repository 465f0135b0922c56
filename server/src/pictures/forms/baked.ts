import { lighten, mix, shade } from '../canvas/color';
import {
  along,
  around,
  blob,
  dot,
  move,
  ribbon,
  roughen,
  spine,
  towards,
  type Curve,
} from '../canvas/geometry';
import type { Pen } from '../canvas/pen';
import { isFine, sauced, type Dish } from '../food/dish';
import { crustOf, type Food } from '../food/piece';
import { circle, edgeOf, grow, onEdge, shrink, spread, type Area } from '../scene/area';
import { pool, strew } from '../scene/heap';
import { sprinkle } from '../scene/toppings';
import { type DrawForm } from './form';
import { speckle, toast } from './mixture';

// Dishes that fill their baking dish.

const find = (dish: Dish, test: (food: Food) => boolean): Food | undefined => dish.foods.find(test);

function blister(pen: Pen, area: Area, color: string): void {
  const { random } = pen;
  for (const [x, y] of spread(random, shrink(area, 0.85), 88, 0.5)) {
    const size = random.between(22, 46);
    pen.glow(x, y, size * 1.2, size, crustOf(color), random.between(0.45, 0.9));
  }
  speckle(pen, shrink(area, 0.88), shade(crustOf(color), 0.2), 34, 8, 0.5);
}

function meltedCheese(pen: Pen, area: Area, { color, cooked }: Food): void {
  const { random } = pen;
  const melted = mix(color, '#fbe3a0', 0.4);
  const places = spread(random, shrink(area, 0.76), 112, 0.4);
  pen.solid(
    places.map(([x, y]) => move(blob(random, 70, 50, 0.32, 13), x, y, random.angle())),
    melted,
    { lift: 2, edge: 0.7, round: 0.22, gloss: 0.35 }
  );
  if (!cooked) return;
  for (const [x, y] of places)
    toast(
      pen.at(x + random.about(14), y + random.about(10)),
      circle(random.between(22, 38)),
      melted,
      0.75
    );
}

function mashTop(pen: Pen, area: Area, color: string): void {
  pen.solid(roughen(pen.random, edgeOf(area, -14, 44), 7), color, { round: 0.08, gloss: 0 });
  const furrows = along(15, (t) => {
    const y = (t * 2 - 1) * 0.82;
    return move(
      roughen(
        pen.random,
        spine((area.rx - 36) * (1 - Math.abs(y) ** area.power) ** (1 / area.power), 0, 7, 10),
        3
      ),
      0,
      y * area.ry
    );
  });
  pen.line(furrows, mix(color, crustOf(color), 0.6), 7, 0.6);
  pen.line(
    furrows.map((line) => move(line, 0, 9)),
    lighten(color, 0.4),
    6,
    0.8
  );
  blister(pen, area, color);
}

/** A whole blanket of cheese, with a few pieces breaking through. */
function gratinTop(pen: Pen, area: Area, cheese: Food, under: Food[]): void {
  const color = mix(cheese.color, '#fbe3a0', 0.45);
  pen.solid(roughen(pen.random, edgeOf(area, -22, 30), 15), color, {
    round: 0.07,
    gloss: 0,
    edge: 0.8,
    lift: 2,
  });
  strew(pen, grow(area, -24), under, 0.45, 1.2);
  strew(pen, grow(area, -24), [{ ...cheese, color, cut: 'grated' }], 0.14, 1.3);
  if (cheese.cooked) blister(pen, area, color);
}

function crumbleTop(pen: Pen, area: Area, crumbs: Food, under: Food[]): void {
  const color = crumbs.cooked ? mix(crumbs.color, '#e5ad55', 0.5) : crumbs.color;
  const top = grow(area, -34);
  strew(pen.rough(), grow(area, -2), under, 0.9, 1.2);
  pen.solid(roughen(pen.random, edgeOf(top, 0, 40), 17), color, { round: 0.06, gloss: 0 });
  if (crumbs.cooked) blister(pen, top, color);
  speckle(pen, top, lighten(color, 0.4), 120, 7, 0.9);
  strew(pen, top, [{ ...crumbs, color, shape: 'mince', cut: null }], 0.4, 1.05);
}

export const bake: DrawForm = (pen, area, dish) => {
  const cheese = find(dish, (food) => food.shape === 'cheese');
  const mash = find(dish, (food) => food.cut === 'mashed' && food.grams > 350);
  const crumbs = find(
    dish,
    (food) =>
      food.shape === 'crumb' ||
      food.shape === 'oat' ||
      (food.id.includes('flour') && food.grams >= 100)
  );
  const under = sauced(dish, 0.45).filter(
    (food) =>
      ![cheese, mash, crumbs].some((top) => top?.id === food.id) &&
      food.shape !== 'egg' &&
      food.shape !== 'sheet'
  );
  const base = dish.given ?? (dish.saucy ? dish.sauce : dish.blend);
  pool(pen, area, base);
  pen.outline(roughen(pen.random, edgeOf(area, -2), 3), crustOf(base), 9, dish.cooked ? 0.6 : 0);
  const whiteSauce = find(
    dish,
    (food) => food.shape === 'sheet' || (food.id === 'milk' && food.grams >= 250)
  );

  if (mash) mashTop(pen, area, mash.color);
  else if (crumbs && crumbs.grams >= 100) crumbleTop(pen, area, crumbs, under);
  else if (cheese && whiteSauce)
    gratinTop(
      pen,
      area,
      cheese,
      under.filter((food) => !isFine(food))
    );
  else {
    strew(pen, grow(area, -6), under, 1.15, 1.2);
    if (cheese) meltedCheese(pen, area, cheese);
    else if (dish.cooked) blister(pen, area, base);
    if (cheese) strew(pen, shrink(area, 0.85), under, 0.14, 1.1);
    if (crumbs) strew(pen, shrink(area, 0.9), [{ ...crumbs, shape: 'crumb' }], 0.45, 1.3);
  }
  sprinkle(pen, area, dish.garnishes, 0.7);
};

/** A lid that lets the filling show. */
function lattice(pen: Pen, area: Area, color: string, cooked: boolean): void {
  const strap = (line: Curve): void => {
    pen.solid(ribbon(line, 21), color, { round: 0.45, lift: 5, gloss: 0.3 });
    pen.line(line, crustOf(color), 16, cooked ? 0.25 : 0);
  };
  const tilt = pen.random.pick([0.55, 0.785, 1]);
  for (const turn of [tilt, tilt + Math.PI / 2]) {
    for (const gap of [0.55, 1.05, 1.57, 2.09, 2.59])
      strap(
        along(9, (t) =>
          towards(onEdge(area, turn - gap), onEdge(area, turn + gap), 0.02 + t * 0.96)
        )
      );
  }
}

export const pie: DrawForm = (pen, area, dish) => {
  const pastry = find(dish, (food) => food.shape === 'pastry');
  if (!pastry && find(dish, (food) => food.cut === 'mashed')) return bake(pen, area, dish);
  const color = pastry?.color ?? '#e3b262';
  const filling = sauced(dish, 0.4).filter(
    (food) => food.id !== pastry?.id && food.shape !== 'egg'
  );
  // A quiche or a tart is left open.
  const custard = find(dish, (food) => food.shape === 'egg' && food.grams >= 100);
  pool(pen, area, dish.given ?? dish.blend);
  strew(pen, grow(area, -14), filling, custard ? 0.5 : 0.9);
  if (!custard) lattice(pen, area, color, dish.cooked);
  else if (dish.cooked) blister(pen, shrink(area, 0.9), custard.color);
  const crimps = around(40, (angle) => dot(...onEdge(grow(area, -8), angle), 27, 21, angle + 0.7));
  pen.solid(crimps, mix(color, crustOf(color), 0.15), { round: 0.6, gloss: 0.3 });
  sprinkle(pen, area, dish.garnishes, 0.3);
};
