import { brightness, lighten, mix, shade } from '../canvas/color';
import {
  along,
  around,
  blob,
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
  TURN,
} from '../canvas/geometry';
import type { Pen } from '../canvas/pen';
import { Random } from '../canvas/random';
import { gramsOf, isFine, type Dish } from '../food/dish';
import { crustOf, type Food } from '../food/piece';
import { pieceOf } from '../food/pieceOf';
import { circle, edgeOf, grow, isBoxy, onEdge, type Area } from '../scene/area';
import { strew } from '../scene/heap';
import { packed } from '../scene/layouts';
import { sprinkle } from '../scene/toppings';
import { type DrawForm } from './form';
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

// Dishes made from a batter or a dough.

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
    fleck(slice, { rx: 46, ry: 116, power: 4 }, flecks, 20, 13);
  }
  sprinkle(body, circle(150), dish.garnishes, 0.8);
};

export const muffins: DrawForm = (pen, area, dish) => {
  const batter = batterOf(dish);
  // The same in every picture of the recipe.
  const cases = new Random(dish.foods[0]?.id ?? '').pick([
    '#fbf4e4',
    '#b9824f',
    '#e9a79a',
    '#9cc3cf',
  ]);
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

export const omelette: DrawForm = (pen, area, dish) => {
  if (gramsOf(studsOf(dish)) > 200) return wedges(pen, area, dish);
  const eggs = dish.foods.find((food) => food.shape === 'egg');
  const mixture = { ...mixtureOf(dish), glaze: null, browned: false };
  const color = eggs?.color ?? mixture.inside;
  paper(pen, area, color);
  // Rolled, and sliced to show its layers.
  packed(pen, area, 'medium', (one) => {
    const shape = roughen(pen.random, edgeOf({ rx: 86, ry: 102, power: 2.8 }, 0, 20), 2);
    moulded(
      one,
      shape,
      { rx: 58, ry: 74, power: 3 },
      { ...mixture, outside: color },
      { round: 0.3, side: mix(color, crustOf(color), 0.45) }
    );
    one.line(
      along(30, (t) => polar(t * 15, 6 + t * 58, 10 + t * 72)),
      mix(color, crustOf(color), 0.5),
      3.5,
      0.7
    );
  });
  sprinkle(pen, area, dish.garnishes, 0.5);
};
