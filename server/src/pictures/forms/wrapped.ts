import { brightness, lighten, mix, shade, WHITE } from '../canvas/color';
import {
  along,
  arc,
  blob,
  move,
  oval,
  points,
  polar,
  ribbon,
  roughen,
  rounded,
  scaled,
  slab,
  spine,
  tapered,
} from '../canvas/geometry';
import type { Pen } from '../canvas/pen';
import { GRAINS, isFine, sauced, type Dish } from '../food/dish';
import { crustOf, dress, type Food } from '../food/piece';
import { circle } from '../scene/area';
import { looseGrains } from '../scene/grains';
import { colorOf, strew } from '../scene/heap';
import { inRow, packed, shingled } from '../scene/layouts';
import { sprinkle } from '../scene/toppings';
import type { Shape } from '../vocabulary';
import { type DrawForm } from './form';
import { bed, fleck, hasGravy, mixtureOf, paper, speckle, toast } from './mixture';

// Dishes with a filling inside something else.

const DOUGH = '#f1dcaa';

/** The first of these shapes that the dish has, and all that goes inside it. */
function unwrap(dish: Dish, shapes: Shape[]): [wrapper: Food | undefined, filling: Food[]] {
  const [wrapper] = shapes.flatMap((shape) =>
    dish.foods.filter(
      (food) =>
        food.shape === shape && food.cut !== 'garnish' && (shape === 'sheet' || food.grams >= 100)
    )
  );
  return [
    wrapper,
    sauced(
      dish,
      0.35,
      dish.solids.filter((food) => food !== wrapper)
    ),
  ];
}

/** The filling, where a cut or an open end shows it. */
function peeking(
  pen: Pen,
  rx: number,
  ry: number,
  filling: Food[],
  dish: Dish,
  scale: number
): void {
  pen.fill(oval(rx, ry), shade(filling.length > 0 ? colorOf(filling) : dish.blend, 0.25));
  strew(pen, { rx: rx + 4, ry: ry + 4, power: 2 }, filling.slice(0, 4), 1.5, scale);
}

const sushi: DrawForm = (pen, area, dish) => {
  const [nori, filling] = unwrap(dish, ['sheet']);
  const centre = filling.filter((food) => !GRAINS.includes(food.shape)).slice(0, 4);
  paper(pen, area, nori!.color);
  packed(pen, area, 'small', (one) => {
    one.solid(oval(96), nori!.color, { lift: 9, gloss: 0 });
    one.fill(oval(85), '#f3eedf');
    looseGrains(one, circle(80), { shape: 'grain', color: '#fbf8ee' });
    centre.forEach((food, i) =>
      one.solid(
        move(
          blob(pen.random, 25, 22),
          ...polar((i / centre.length) * 6.28, centre.length > 1 ? 22 : 0)
        ),
        food.color,
        { lift: 1 }
      )
    );
  });
};

export const rolls: DrawForm = (pen, area, dish) => {
  const [wrapper, filling] = unwrap(dish, [
    'pastry',
    'sheet',
    'rasher',
    'meat',
    'cabbage',
    'leaf',
    'aubergine',
    'long',
    'egg',
  ]);
  if (wrapper?.shape === 'sheet' && brightness(wrapper.color) < 0.35) return sushi(pen, area, dish);
  const mixture = mixtureOf(dish, wrapper && [wrapper]);
  const doughy = !wrapper || wrapper.shape === 'pastry' || wrapper.shape === 'sheet';
  const [skin] = wrapper ? (doughy ? [wrapper] : sauced(dish, 0.5, [wrapper])) : [];
  const color = skin?.color ?? mixture.outside;
  bed(pen, area, dish, [], color, hasGravy(dish) && (!doughy || wrapper?.shape === 'sheet'));
  packed(pen, area, 'medium', (place) => {
    const one = place.at(0, 0, -1.15, 1.16);
    const shape = roughen(pen.random, slab(98, 56, 22), 2.5);
    one.solid(shape, color, { lift: 8, round: 0.5, gloss: 0, edge: 1.8 });
    if (skin) dress(one, skin, 76, 36);
    else if (dish.browned) toast(one, { rx: 80, ry: 36, power: 3 }, color);
    one.line(
      along(4, (t) => move(points(10, -40, -4, -14, -6, 14, 4, 40), t * 105 - 36, 0)),
      shade(color, 0.32),
      doughy ? 5 : 2.5,
      0.6
    );
    one.gloss(shape, 0.5);
    const end = one.at(-76, 0);
    end.solid(oval(33, 54), lighten(color, 0.25), { lift: 0, round: 0, gloss: 0, edge: 1.2 });
    end.fill(oval(25, 43), shade(mixture.inside, 0.18));
    fleck(
      end,
      { rx: 13, ry: 27, power: 2 },
      filling
        .filter((food) => !isFine(food) || mixture.flecks.some(({ id }) => id === food.id))
        .slice(0, 3),
      8,
      10
    );
  });
  sprinkle(pen, area, dish.garnishes, 0.6);
};

export const dumplings: DrawForm = (pen, area, dish) => {
  const [wrapper] = unwrap(dish, ['sheet', 'pastry']);
  const color = wrapper
    ? mix(wrapper.color, '#fbf1d8', wrapper.shape === 'sheet' ? 0.5 : 0)
    : DOUGH;
  const { inside } = mixtureOf(dish, wrapper && [wrapper]);
  bed(pen, area, dish, [], color, hasGravy(dish));
  shingled(pen, area, 4, (place) => {
    const one = place.at(0, 0, Math.PI / 2 + 0.25, 1.02);
    const seam = move(arc(0.25, Math.PI - 0.25, 102, 92), 0, -40);
    const shape = [...seam, ...points(-104, -26, -60, -42, 0, -48, 60, -42, 104, -26)];
    one.solid(shape, color, { lift: 7, round: 0.3, gloss: 0, edge: 1.6 });
    one.glow(0, -8, 66, 32, inside, 0.35);
    if (dish.browned) toast(one.at(0, -20), { rx: 70, ry: 22, power: 2 }, color, 0.9);
    one.solid(
      along(7, (t) =>
        move(
          ribbon(spine(21, 7, 0, 5), tapered(12, 0.5)),
          Math.cos(0.5 + t * 2.14) * 86,
          Math.sin(0.5 + t * 2.14) * 74 - 40,
          1 + t * 2.14
        )
      ),
      lighten(color, 0.15),
      { lift: 0, gloss: 0, round: 0.8, edge: 0.9 }
    );
  });
  sprinkle(pen, area, dish.garnishes, 0.6);
};

export const wraps: DrawForm = (pen, area, dish) => {
  const [wrapper, filling] = unwrap(dish, ['sheet', 'bread']);
  const color = wrapper?.color ?? DOUGH;
  paper(pen, area, color);
  inRow(pen, area, 3, (place, i) => {
    const one = place.at(0, 0, i % 2 ? Math.PI : 0, 0.5);
    const shape = rounded(points(-150, -80, 196, -72, 196, 72, -150, 80), 26);
    one.solid(shape, color, { lift: 9, round: 0.42, gloss: 0, edge: 1.8 });
    speckle(one.at(40, 0), { rx: 130, ry: 54, power: 3 }, crustOf(color), 26, 11, 0.45);
    one.line(
      [points(-90, 76, 20, 30, 150, -70), points(70, -8, 130, 30, 180, 62)],
      shade(color, 0.35),
      3,
      0.8
    );
    const end = one.at(-134, 0);
    end.solid(oval(66, 81), lighten(color, 0.25), { lift: 0, round: 0, gloss: 0 });
    peeking(end, 54, 68, filling, dish, 0.62);
  });
};

export const sandwiches: DrawForm = (pen, area, dish) => {
  const [bread, filling] = unwrap(dish, ['bread', 'sheet']);
  const color = bread?.color ?? DOUGH;
  const crust = bread?.skin ?? crustOf(color);
  const layers = filling.length > 0 ? filling.slice(0, 4).map((food) => food.color) : [dish.sauce];
  paper(pen, area, WHITE);
  // Packed with their cut faces up.
  inRow(pen, area, 3, (one) => {
    one.solid(slab(98, 40, 6), shade(layers[0], 0.3), { lift: 8, round: 0, gloss: 0 });
    for (const side of [-1, 1]) {
      const slice = move(roughen(pen.random, slab(100, 11, 5), 1), 0, side * 30);
      one.solid(slice, crust, { lift: 1, round: 0, gloss: 0 });
      one.fill(
        move(scaled(slab(100, 11, 5), 0.96, 0.78), 0, side * 29),
        mix(color, '#fbf1d8', 0.6)
      );
      speckle(one.at(0, side * 29), { rx: 88, ry: 5, power: 4 }, shade(color, 0.2), 14, 2, 0.6);
    }
    layers.forEach((layer, i) => {
      const line = move(
        roughen(pen.random, spine(98, 0, 0, 14), 2.4),
        0,
        ((i + 0.5) / layers.length) * 38 - 19
      );
      one.solid(ribbon(line, tapered(21 / layers.length, 0.12)), layer, {
        lift: 1,
        round: 0.7,
        edge: 1,
      });
    });
    fleck(one, { rx: 88, ry: 13, power: 4 }, dish.garnishes, 14, 4);
  });
};
