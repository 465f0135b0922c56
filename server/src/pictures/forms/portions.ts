import { brightness, lighten, shade } from '../canvas/color';
import { blob, move, points, roughen, scaled, scalloped, slab } from '../canvas/geometry';
import type { Pen } from '../canvas/pen';
import { halfEgg } from '../food/discs';
import { coated, GRAINS, isFine, sauced } from '../food/dish';
import { crustOf } from '../food/piece';
import { egg } from '../food/wholes';
import { circle } from '../scene/area';
import { looseGrains } from '../scene/grains';
import {} from '../scene/heap';
import { inRow, packed } from '../scene/layouts';
import { sprinkle } from '../scene/toppings';
import { type DrawForm } from './form';
import { pieces } from './loose';
import {
  bed,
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
    const room = sides.length > 0 ? { ...area, rx: area.rx * 0.8, ry: area.ry * 0.8 } : area;
    packed(pen, room, size, (one) =>
      moulded(one, blob(pen.random, 97, 92, roughness, 36), ROUND_TOP, mixture, { round })
    );
    sprinkle(pen, area, dish.garnishes, 0.7);
  };

export const patties = formed('medium', 0.38, 0.035);

export const balls = formed('small', 0.6, 0.04);

export const eggs: DrawForm = (pen, area, dish) => {
  const found = dish.foods.find((food) => food.shape === 'egg');
  if (!found) return pieces(pen, area, dish);
  const sides = dish.solids.filter((food) => food !== found && food.grams > 100);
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
