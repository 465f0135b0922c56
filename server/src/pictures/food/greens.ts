import { brightness, lighten, mix, shade } from '../canvas/color';
import {
  along,
  around,
  dot,
  mirrored,
  move,
  points,
  polar,
  ribbon,
  roughen,
  rounded,
  scalloped,
  slab,
  spine,
  tapered,
  times,
  type Curve,
} from '../canvas/geometry';
import { cluster, dress, morsel, piece, skinOf } from './piece';

export const floret = piece(42, 48, (pen, food) => {
  const { random } = pen;
  const stalk = mirrored(points(48, -9, 46, -12, 22, -9, 4, -26, -8, -10));
  pen.solid(stalk, food.skin ?? mix(food.color, '#e4eeb0', 0.6), { gloss: 0 });
  const buds = (places: number[], size: number): Curve[] =>
    points(...places).map(([x, y]) =>
      move(scalloped(size * random.between(0.9, 1.1), 6, 2.4), x, y, random.angle())
    );
  pen.solid(buds([-4, -27, -4, 27, -28, -14, -28, 14], 19), shade(food.color, 0.08), {
    gloss: 0,
    round: 0.6,
  });
  pen.solid(buds([-10, 0], 21), lighten(food.color, 0.1), {
    gloss: 0,
    round: 0.6,
    lift: 0,
    edge: 1,
  });
  const tip = brightness(food.color) > 0.7 ? shade(food.color, 0.14) : lighten(food.color, 0.45);
  pen.at(-14, 0).fill(
    cluster(pen, 15, 13, () => points(-3, 0, 0, -3, 3, 0, 0, 3)),
    tip,
    0.75
  );
  dress(pen.at(-14, 0), food, 24, 30);
});

export const leaf = piece(38, 56, (pen, food) => {
  const { random } = pen;
  const rib = spine(food.cooked ? 50 : 56, random.about(22), food.cooked ? 5 : 0, 9);
  const blade = roughen(
    random,
    ribbon(rib, tapered(food.cooked ? 22 : 32, 0.6)),
    food.cooked ? 6 : 3
  );
  pen.solid(blade, random.chance(0.4) ? shade(food.color, 0.1) : food.color, {
    round: 0.55,
    gloss: 0.25,
    lift: 3,
  });
  const veins = [2, 4, 5].flatMap((i) =>
    [-1, 1].map((side) => move(points(0, 0, 13, side * (food.cooked ? 11 : 19)), ...rib[i]))
  );
  pen.line([rib.slice(0, -1), ...veins], food.skin ?? lighten(food.color, 0.45), 2.2, 0.7);
});

/** Of cabbage or lettuce. */
export const ruffle = piece(40, 48, (pen, food) => {
  const { random } = pen;
  const edge = roughen(
    random,
    around(20, (angle, i) => polar(angle, i % 2 ? 52 : 43, i % 2 ? 40 : 32)),
    5
  );
  morsel(pen, food, edge, [32, 24], { round: 0.4, gloss: 0.3, lift: 3 });
  const ribs = [
    ribbon(spine(40, 8), (t) => 6 - t * 5),
    ...[-1, 1].flatMap((side) =>
      [-14, 10].map((x) => move(ribbon(spine(16, 5, 0, 4), tapered(2.4)), x, side * 13, side * 0.8))
    ),
  ];
  pen.fill(ribs, mix(food.color, '#fbfbe4', 0.6), 0.85);
});

export const pod = piece(27, 68, (pen, food) => {
  const line = spine(pen.random.between(56, 72), pen.random.about(18), 0, 9);
  pen.solid(ribbon(line, tapered(10.5, 0.2)), food.color, { round: 0.8 });
  pen.line(line.slice(1, -1), shade(food.color, 0.25), 1.4, 0.6);
});

export const flatPod = piece(32, 56, (pen, food) => {
  pen.solid(ribbon(spine(58, 12, 0, 9), tapered(19, 0.5)), food.color, { round: 0.4 });
  pen.fill(
    along(4, (t) => dot(t * 60 - 30, 3, 7)),
    lighten(food.color, 0.3),
    0.6
  );
});

/** A length of leek, celery or any other stem. */
export const stem = piece(28, 48, (pen, food) => {
  const color = pen.random.chance(0.4) ? (food.skin ?? food.color) : food.color;
  morsel(
    pen,
    { ...food, color },
    rounded(points(-40, -14, 50, -14, 40, 14, -50, 14), 4),
    [36, 10],
    { round: 0.6 }
  );
  pen.line([points(-34, -3, 36, -3), points(-38, 5, 32, 5)], shade(color, 0.2), 1.4, 0.6);
});

export const spear = piece(30, 80, (pen, food) => {
  pen.solid(
    ribbon(spine(74, 6, 0, 8), (t) => 10 - t * 2),
    food.color,
    { round: 0.8 }
  );
  const scales = points(78, -3, 66, -8, 66, 3, 54, -2, 14, 5, -22, -2).map(([x, y]) =>
    move(ribbon(spine(11, 0, 0, 4), tapered(6)), x, y)
  );
  pen.solid(scales, shade(food.color, 0.15), { round: 0, lift: 0, gloss: 0, edge: 1 });
});

export const sprouts = piece(26, 52, (pen, food) => {
  const lines = times(3, (i) =>
    move(spine(44, pen.random.about(30), 0, 4), 0, i * 15 - 15, pen.random.about(0.5))
  );
  pen.strands(lines, food.color, 7);
  pen.solid(
    lines.map(([tip]) => dot(...tip, 7, 5.5)),
    food.skin ?? '#e6d36a',
    { round: 0, lift: 0, gloss: 0, edge: 1 }
  );
});

export const mushroomSlice = piece(35, 40, (pen, food) => {
  const shape = mirrored(
    points(-34, -10, -26, -32, -4, -43, 13, -38, 12, -20, 2, -12, 12, -11, 36, -14, 37, -9)
  );
  morsel(pen, food, shape, [18, 18], { round: 0.4 });
  const cap = food.skin ?? shade(food.color, 0.4);
  pen.line(points(6, -39, -8, -40, -25, -30, -36, 0, -25, 30, -8, 40, 6, 39), cap, 5);
  pen.fill([dot(3, -22, 6, 10), dot(3, 22, 6, 10)], shade(cap, 0.2), 0.8);
});

export const mushroom = piece(36, 42, (pen, food) => {
  pen.solid(move(slab(22, 12, 5), 22, 0), lighten(food.color, 0.2), { gloss: 0 });
  const cap = mirrored(points(-38, -12, -28, -32, -6, -42, 14, -38, 15, -14));
  morsel(pen, { ...food, color: skinOf(food) }, cap, [16, 24], { round: 0.5 });
});
