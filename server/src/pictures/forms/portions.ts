import { brightness, lighten, mix, shade } from '../canvas/color';
import {
  along,
  blob,
  move,
  points,
  ribbon,
  roughen,
  scaled,
  scalloped,
  slab,
  spine,
  tapered,
} from '../canvas/geometry';
import type { Pen } from '../canvas/pen';
import { halfEgg } from '../food/discs';
import { coated, GRAINS, isFine, MEATS, sauced } from '../food/dish';
import { crustOf } from '../food/piece';
import { pieceOf } from '../food/pieceOf';
import { cutlet, fillet, grillMarks, meatChunk } from '../food/proteins';
import { egg } from '../food/wholes';
import { circle, edgeOf } from '../scene/area';
import { looseGrains } from '../scene/grains';
import {} from '../scene/heap';
import { inRow, packed, shingled } from '../scene/layouts';
import { sprinkle } from '../scene/toppings';
import { WOOD } from '../scene/utensils';
import { pieces, type DrawForm } from './loose';
import {
  bed,
  crumbCoat,
  fleck,
  hasGravy,
  mixtureOf,
  moulded,
  paper,
  ROUND_TOP,
  sidesOf,
  speckle,
} from './mixture';

// Dishes that are counted out.

const formed =
  (size: 'medium' | 'small', round: number, roughness: number): DrawForm =>
  (pen, area, dish) => {
    const sides = sidesOf(dish).filter(
      (food) => !['pea', 'corn', 'bean', 'chickpea', 'oat', 'lentil', 'block'].includes(food.shape)
    );
    const mixture = mixtureOf(dish, sides);
    bed(pen, area, dish, sides, mixture.outside, mixture.glaze !== null);
    const room = sides.length > 0 ? { ...area, rx: area.rx * 0.88, ry: area.ry * 0.88 } : area;
    packed(pen, room, size, (one) =>
      moulded(one, blob(pen.random, 97, 92, roughness, 36), ROUND_TOP, mixture, { round })
    );
    sprinkle(pen, area, dish.garnishes, 0.7);
  };

export const patties = formed('medium', 0.38, 0.035);

export const balls = formed('small', 0.6, 0.04);

export const fillets: DrawForm = (pen, area, dish) => {
  const main =
    dish.solids.find(
      (food) => [...MEATS, 'fillet', 'block'].includes(food.shape) && food.grams > 150
    ) ?? dish.solids[0];
  if (!main) return pieces(pen, area, dish);
  const sides = dish.solids.filter(
    (food) => food !== main && food.grams >= 70 && food.shape !== 'egg' && food.shape !== 'crumb'
  );
  const crumb = dish.foods.find((food) => food.shape === 'crumb' && food.grams >= 25);
  const [food] = sauced(dish, 0.55, [main]);
  const portion =
    main.shape === 'meat'
      ? cutlet
      : main.shape === 'fillet'
        ? fillet
        : pieceOf({ ...main, cut: main.cut === 'halves' ? 'halves' : 'whole' });
  const slim = portion.radius / portion.length < 0.63;
  bed(pen, area, dish, sides, (crumb ?? food).color, dish.saucy && !crumb);
  const room =
    sides.length > 0
      ? { ...area, rx: area.rx * 0.86, ry: area.ry * 0.78 }
      : { ...area, ry: area.ry * 0.9 };
  const draw = (one: Pen, i: number): void => {
    const turned = one.at(0, 0, (i % 2) * Math.PI, 100 / portion.length);
    portion.draw(
      turned,
      crumb ? { ...food, color: crumb.color, coat: null, browned: false, skin: crumb.color } : food
    );
    if (crumb)
      crumbCoat(
        turned,
        { rx: portion.length * 0.85, ry: portion.radius * 0.6, power: 2.6 },
        crumb.color
      );
  };
  if (portion.radius / portion.length > 0.8 || main.shape === 'meat')
    packed(pen, sides.length > 0 ? room : area, 'large', (one, i) =>
      draw(one.at(0, 0, -0.5, 1.16), i)
    );
  else inRow(pen, room, slim ? 4 : 3, draw);
  sprinkle(pen, area, dish.garnishes, 0.8);
};

export const slices: DrawForm = (pen, area, dish) => {
  const [main] = dish.solids;
  if (!main) return pieces(pen, area, dish);
  const sides = sidesOf(dish);
  const mixture = mixtureOf(dish, sides);
  const inside = isFine(main)
    ? mixture.inside
    : mix(main.color, '#f2bfa0', MEATS.includes(main.shape) ? 0.35 : 0.05);
  const crust = main.browned ? crustOf(main.color) : (main.skin ?? shade(main.color, 0.12));
  bed(pen, area, dish, sides, crust);
  shingled(pen, sides.length > 0 ? { ...area, ry: area.ry * 0.82 } : area, 6, (one) => {
    const shape = roughen(pen.random, edgeOf({ rx: 62, ry: 96, power: 2.7 }, 0, 18), 3);
    one.solid(shape, dish.saucy ? mix(crust, dish.sauce, 0.55) : crust, {
      lift: 6,
      round: 0.2,
      gloss: 0,
    });
    one.solid(move(scaled(shape, 0.8, 0.88), -3, 0), inside, {
      lift: 0,
      edge: 0,
      round: 0.12,
      gloss: 0.3,
    });
    if (isFine(main)) fleck(one, { rx: 36, ry: 72, power: 3 }, mixture.flecks, 12, 7);
    else
      one.fill(
        along(6, (t) =>
          move(
            ribbon(spine(pen.random.between(18, 32), 6, 0, 4), tapered(1.8)),
            2,
            t * 120 - 60,
            -0.4
          )
        ),
        shade(inside, 0.22),
        0.6
      );
  });
  sprinkle(pen, area, dish.garnishes, 0.8);
};

export const skewers: DrawForm = (pen, area, dish) => {
  const threaded = sauced(dish, 0.55)
    .filter((food) => !isFine(food))
    .slice(0, 3);
  const minced = threaded.length === 0 || dish.solids[0].shape === 'mince';
  const mixture = mixtureOf(dish);
  paper(pen, area, crustOf(mixture.outside));
  inRow(pen, area, 4, (one) => {
    one.solid(move(slab(112, 2.6, 1), 6, 0), WOOD, { round: 0, gloss: 0, lift: 3 });
    if (minced) {
      moulded(
        one.at(-6, 0, 0, 0.5),
        roughen(pen.random, ribbon(spine(176, 0, 0, 14), tapered(50, 0.22)), 4),
        { rx: 150, ry: 34, power: 3 },
        mixture,
        { round: 0.5 }
      );
      if (dish.solids[0]) grillMarks(one.at(-6, 0, 0, 0.6), dish.solids[0], 110, 30);
      return;
    }
    along(5, (t) => t * 144 - 78).forEach((x, i) => {
      const food =
        i % 2 && threaded.length > 1
          ? threaded[1 + (((i - 1) / 2) % (threaded.length - 1))]
          : threaded[0];
      const portion = food.shape === 'meat' ? meatChunk : pieceOf(food);
      portion.draw(one.at(x, 0, Math.PI / 2 + pen.random.about(0.25), 29 / portion.length), food);
    });
  });
  sprinkle(pen, area, dish.garnishes, 0.7);
};

export const eggs: DrawForm = (pen, area, dish) => {
  const found = dish.foods.find((food) => food.shape === 'egg');
  if (!found) return pieces(pen, area, dish);
  const sides = dish.solids.filter((food) => food !== found);
  const steeped =
    dish.saucy && brightness(dish.sauce) < 0.7
      ? coated({ ...found, color: found.skin ?? found.color }, dish.sauce, 0.7)
      : { ...found, color: found.skin ?? found.color };
  bed(pen, area, dish, sides, steeped.color);
  packed(pen, area, 'medium', (one, i) =>
    (i % 3 === 1 ? egg : halfEgg).draw(one.at(0, 0, -0.9, i % 3 === 1 ? 2.05 : 1.8), {
      ...steeped,
      skin: steeped.color,
    })
  );
  sprinkle(pen, area, dish.garnishes, 0.7);
};

export const riceBalls: DrawForm = (pen, area, dish) => {
  const grain = dish.solids.find((food) => GRAINS.includes(food.shape));
  const nori = dish.foods.find((food) => food.shape === 'sheet');
  const color = grain ? sauced(dish, 0.4, [grain])[0].color : dish.blend;
  const mixedIn = [...dish.solids, ...dish.garnishes]
    .filter((food) => food !== grain && food !== nori)
    .slice(0, 3);
  paper(pen, area, color);
  packed(pen, area, 'large', (one) => {
    one.solid(
      roughen(
        pen.random,
        points(
          0,
          -104,
          34,
          -88,
          68,
          -30,
          102,
          34,
          100,
          78,
          56,
          90,
          0,
          90,
          -56,
          90,
          -100,
          78,
          -102,
          34,
          -68,
          -30,
          -34,
          -88
        ),
        2
      ),
      color,
      {
        lift: 9,
        round: 0.3,
        gloss: 0,
        edge: 1.8,
      }
    );
    looseGrains(one.at(0, 12, 0, 0.8), circle(98), { shape: 'grain', color });
    if (dish.given && dish.browned) one.glow(0, 10, 70, 66, crustOf(color), 0.7);
    fleck(one.at(0, 10), circle(62), mixedIn, 16, 8);
    if (nori)
      one.solid(move(slab(36, 34, 3), 0, 52), nori.color, { lift: 1, round: 0.1, gloss: 0.15 });
  });
};

export const stuffed: DrawForm = (pen, area, dish) => {
  const shells = [
    'pepper',
    'aubergine',
    'long',
    'squash',
    'tuber',
    'tomato',
    'mushroom',
    'cabbage',
    'fruit',
    'pasta',
    'block',
  ];
  const shell =
    dish.solids.find((food) => shells.includes(food.shape) && !isFine(food)) ?? dish.solids[0];
  if (!shell) return pieces(pen, area, dish);
  const mixture = mixtureOf(dish, [shell]);
  const cheese = dish.foods.find((food) => food.shape === 'cheese');
  const long = ['aubergine', 'long', 'squash', 'tuber'].includes(shell.shape);
  const [rx, ry] = long ? [100, 43] : [98, 88];
  const draw = (one: Pen): void => {
    const shape =
      shell.shape === 'pepper'
        ? scaled(scalloped(ry, 4, 7), 1.08, 1)
        : blob(pen.random, rx, ry, 0.03, 18);
    const top = { rx: rx * 0.68, ry: ry * 0.6, power: 2.4 };
    if (shell.shape === 'pepper') one.solid(move(slab(14, 8, 3), -100, 0), '#4c8a35', { gloss: 0 });
    one.solid(shape, shell.skin ?? shell.color, { lift: 7, round: 0.2 });
    one.fill(scaled(shape, 0.9, 0.84), lighten(shell.color, 0.12));
    one.solid(blob(pen.random, rx * 0.8, ry * 0.72, 0.06, 24), mixture.inside, {
      lift: 2,
      gloss: 0,
    });
    speckle(one, top, shade(mixture.inside, 0.3), 30, ry / 11, 0.7);
    speckle(one, top, lighten(mixture.inside, 0.35), 30, ry / 12, 0.9);
    fleck(one, top, mixture.flecks, 14, ry / 8);
    if (!cheese) return;
    one.solid(blob(pen.random, rx * 0.48, ry * 0.42, 0.3, 14), cheese.color, {
      lift: 1,
      edge: 0.6,
      round: 0.2,
    });
    speckle(one, { ...top, rx: rx * 0.3, ry: ry * 0.25 }, crustOf(cheese.color), 7, ry / 10, 0.6);
  };
  bed(pen, area, dish, [], shell.skin ?? shell.color, hasGravy(dish));
  if (long) inRow(pen, area, 3, draw);
  else packed(pen, area, shell.shape === 'pepper' ? 'large' : 'medium', draw);
  sprinkle(pen, area, dish.garnishes, 0.6);
};
