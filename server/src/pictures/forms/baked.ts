import { brightness, lighten, mix, shade } from '../canvas/color';
import {
  along,
  around,
  blob,
  dot,
  move,
  oval,
  points,
  polar,
  ribbon,
  roughen,
  scalloped,
  sector,
  slab,
  spine,
  tapered,
  towards,
  TURN,
  type Curve,
} from '../canvas/geometry';
import type { Pen } from '../canvas/pen';
import { isFine, sauced, type Dish } from '../food/dish';
import { crustOf, type Food } from '../food/piece';
import { pieceOf } from '../food/pieceOf';
import { circle, edgeOf, grow, isBoxy, onEdge, shrink, spread, type Area } from '../scene/area';
import { pool, strew } from '../scene/heap';
import { packed } from '../scene/layouts';
import { sprinkle } from '../scene/toppings';
import type { DrawForm } from './loose';
import {
  fleck,
  mixtureOf,
  moulded,
  paper,
  ROUND_TOP,
  speckle,
  toast,
  type Mixture,
} from './mixture';

// Dishes that set in the oven or the pan.

const find = (dish: Dish, test: (food: Food) => boolean): Food | undefined => dish.foods.find(test);

/** Pieces large enough to be seen set in a top. */
const studsOf = (dish: Dish): Food[] =>
  dish.solids
    .filter(
      (food) =>
        !['egg', 'cheese', 'oat', 'crumb', 'mince', 'grain'].includes(food.shape) &&
        food.cut !== 'mashed' &&
        pieceOf(food).radius < 60
    )
    .slice(0, 4);

function blister(pen: Pen, area: Area, color: string): void {
  const { random } = pen;
  for (const [x, y] of spread(random, shrink(area, 0.85), 88, 0.5)) {
    const size = random.between(22, 46);
    pen.glow(x, y, size * 1.2, size, crustOf(color), random.between(0.45, 0.9));
  }
  speckle(pen, shrink(area, 0.88), shade(crustOf(color), 0.2), 34, 8, 0.5);
}

function meltedCheese(pen: Pen, area: Area, { color }: Food, cooked: boolean): void {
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
  if (mash) mashTop(pen, area, mash.color);
  else {
    strew(pen, grow(area, -6), under, 1.15, 1.2);
    if (cheese) meltedCheese(pen, area, cheese, dish.cooked);
    else if (crumbs)
      strew(
        pen,
        grow(area, -22),
        [{ ...crumbs, shape: 'mince', cut: null }],
        Math.min(1.3, crumbs.grams / 110),
        0.9
      );
    else if (dish.cooked) blister(pen, area, base);
    if (cheese) strew(pen, shrink(area, 0.85), under, 0.14, 1.1);
    if (cheese && crumbs) strew(pen, shrink(area, 0.85), [crumbs], 0.25);
  }
  sprinkle(pen, area, dish.garnishes, 0.7);
};

export const pie: DrawForm = (pen, area, dish) => {
  const pastry = find(dish, (food) => food.shape === 'pastry');
  if (!pastry && find(dish, (food) => food.cut === 'mashed')) return bake(pen, area, dish);
  const color = pastry?.color ?? '#e3b262';
  const filling = sauced(dish, 0.4).filter(
    (food) => food.id !== pastry?.id && food.shape !== 'egg'
  );
  const strap = (line: Curve): void => {
    pen.solid(ribbon(line, 21), color, { round: 0.45, lift: 5, gloss: 0.3 });
    pen.line(line, crustOf(color), 16, dish.cooked ? 0.25 : 0);
  };
  pool(pen, area, dish.given ?? dish.blend);
  strew(pen, grow(area, -14), filling, 0.9);
  // A lattice, so that the filling shows.
  const tilt = pen.random.pick([0.55, 0.785, 1]);
  for (const turn of [tilt, tilt + Math.PI / 2]) {
    for (const gap of [0.55, 1.05, 1.57, 2.09, 2.59])
      strap(
        along(9, (t) =>
          towards(onEdge(area, turn - gap), onEdge(area, turn + gap), 0.02 + t * 0.96)
        )
      );
  }
  const crimps = around(40, (angle) => dot(...onEdge(grow(area, -8), angle), 27, 21, angle + 0.7));
  pen.solid(crimps, mix(color, crustOf(color), 0.15), { round: 0.6, gloss: 0.3 });
  sprinkle(pen, area, dish.garnishes, 0.3);
};

/** The top of a cake, a frittata or a traybake. */
function setTop(
  pen: Pen,
  area: Area,
  dish: Dish,
  { outside, browned }: Mixture,
  scale: number
): void {
  if (browned) toast(pen, area, outside, 0.4);
  speckle(pen, area, lighten(outside, 0.4), 18, 5, 0.6);
  const oats = dish.solids.filter((food) => food.shape === 'oat');
  strew(
    pen,
    area,
    oats.map((food) => ({ ...food, color: lighten(outside, 0.2) })),
    0.9,
    scale * 1.2
  );
  strew(pen, grow(area, 6), studsOf(dish), 0.3, scale);
  if (dish.foods.every((food) => food.shape !== 'oat'))
    speckle(pen, area, shade(outside, 0.25), 12, 4, 0.5);
}

function batterOf(dish: Dish): Mixture {
  const mixture = mixtureOf(
    dish,
    studsOf(dish).filter((food) => !isFine(food) || food.cut === 'dice')
  );
  return { ...mixture, glaze: null, outside: dish.given ?? mixture.outside };
}

export const wedges: DrawForm = (pen, area, dish) => {
  const batter = batterOf(dish);
  const radius = Math.min(area.rx, area.ry) - 14;
  const start = pen.random.angle();
  paper(pen, area, batter.outside);
  around(6, (angle, i) => {
    const one = pen.at(...polar(start + angle, i === 0 ? 26 : 11), start + angle);
    one.solid(sector(-TURN / 12, TURN / 12, radius), batter.outside, {
      lift: 7,
      round: 0.24,
      gloss: 0.2,
      side: mix(batter.outside, crustOf(batter.outside), 0.5),
    });
    one.line(
      along(7, (t) => polar(t * 0.9 - 0.45, radius - 11)),
      crustOf(batter.outside),
      16,
      0.5
    );
    setTop(
      one.at(radius * 0.6, 0),
      { rx: radius * 0.37, ry: radius * 0.27, power: 2 },
      dish,
      batter,
      0.7
    );
  });
  sprinkle(pen, circle(radius), dish.garnishes, 0.7);
};

export const squares: DrawForm = (pen, area, dish) => {
  const batter = batterOf(dish);
  paper(pen, area, batter.outside);
  packed(pen, area, isBoxy(area) ? 'medium' : 'large', (place) => {
    const one = place.at(0, 0, 0, 0.94);
    one.solid(roughen(pen.random, slab(92, 94, 6), 2.5), batter.outside, {
      lift: 9,
      round: 0.42,
      gloss: 0.15,
      side: shade(mix(batter.inside, batter.outside, 0.6), 0.24),
    });
    setTop(one.at(-6, -7), { rx: 74, ry: 74, power: 4 }, dish, batter, 0.72);
  });
  sprinkle(pen, area, dish.garnishes, 0.5);
};

export const loaf: DrawForm = (pen, area, dish) => {
  const mixture = mixtureOf(dish);
  const crust = mix(mixture.outside, crustOf(mixture.outside), 0.35);
  const flecks = studsOf(dish).concat(mixture.flecks).slice(0, 3);
  const whole = pen.at(
    0,
    0,
    isBoxy(area) ? 0 : pen.random.about(0.5),
    (area.rx / 290) * (isBoxy(area) ? 1 : 0.9)
  );
  paper(pen, area, crust);
  const body = whole.at(-112, 0);
  moulded(
    body,
    roughen(pen.random, slab(156, 172, 44), 3),
    { rx: 120, ry: 116, power: 3.5 },
    { ...mixture, outside: crust, flecks },
    { round: 0.25 }
  );
  if (!mixture.glaze)
    body.solid(
      roughen(pen.random, ribbon(spine(124, 6, 8, 14), tapered(26)), 7),
      mix(mixture.inside, crust, 0.3),
      { lift: 0, gloss: 0, edge: 1 }
    );
  for (const x of [62, 128, 194]) {
    const slice = whole.at(x, pen.random.about(8), (x - 50) / 1100);
    slice.solid(slab(72, 168, 30), mixture.glaze ? mix(crust, mixture.glaze, 0.5) : crust, {
      lift: 7,
      round: 0.1,
      gloss: 0,
    });
    slice.solid(move(slab(61, 156, 25), 2, 0), mix(mixture.inside, crust, 0.22), {
      lift: 0,
      edge: 0,
      round: 0,
      gloss: 0,
    });
    speckle(slice, { rx: 50, ry: 122, power: 4 }, shade(mixture.inside, 0.22), 46, 4.5, 0.6);
    fleck(slice, { rx: 46, ry: 116, power: 4 }, flecks, 16, 10);
  }
  sprinkle(body, circle(150), dish.garnishes, 0.8);
};

export const muffins: DrawForm = (pen, area, dish) => {
  const batter = batterOf(dish);
  const cases = pen.random.pick(['#fbf4e4', '#b9824f', '#e9a79a', '#9cc3cf']);
  packed(pen, area, 'medium', (one) => {
    one.solid(scalloped(98, 18, 3), cases, { lift: 8, round: 0, gloss: 0, edge: 1 });
    one.line(
      around(18, (angle) => [polar(angle, 80), polar(angle, 95)]),
      shade(cases, 0.25),
      2
    );
    one.solid(blob(pen.random, 85, 85, 0.05, 18), batter.outside, { round: 0.45, gloss: 0.25 });
    one.line(
      [points(-40, -14, -12, -22, 10, -6, 42, -12), points(4, -8, -2, 16, 12, 40)],
      lighten(batter.inside, 0.3),
      5,
      0.7
    );
    setTop(one, ROUND_TOP, dish, batter, 0.62);
    fleck(one, circle(60), dish.garnishes, 12);
  });
};

export const pancakes: DrawForm = (pen, area, dish) => {
  const batter = batterOf(dish);
  const pale = brightness(batter.inside) > 0.5 ? mix(batter.inside, '#f3d9a0', 0.5) : batter.inside;
  const start = pen.random.angle();
  const radius = area.ry * 0.53;
  paper(pen, area, batter.outside);
  around(5, (angle) => {
    const one = pen.at(
      ...onEdge(grow(area, -radius - (isBoxy(area) ? 8 : 0)), start + angle),
      angle,
      radius / 100
    );
    one.solid(blob(pen.random, 100, 98, 0.035, 20), pale, { lift: 7, round: 0.2, gloss: 0 });
    one.fill(
      roughen(pen.random, oval(80), 4),
      mix(batter.outside, crustOf(batter.outside), 0.4),
      0.8
    );
    setTop(one, ROUND_TOP, dish, batter, 0.5);
  });
  sprinkle(pen, area, dish.garnishes, 0.7);
};
