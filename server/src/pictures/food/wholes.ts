import { lighten, shade } from '../canvas/color';
import {
  along,
  around,
  blob,
  dot,
  mirrored,
  move,
  oval,
  points,
  ribbon,
  scalloped,
  slab,
  spine,
  tapered,
  times,
} from '../canvas/geometry';
import type { Pen } from '../canvas/pen';
import { cluster, dress, morsel, piece, unpeeled } from './piece';

// Fruit and vegetables as they come from the shop.

const STALK = '#4c8a35';

const calyx = (pen: Pen, size: number): void =>
  pen.solid(
    around(5, (angle) =>
      move(move(ribbon(spine(size / 2, 2, 0, 4), tapered(size / 5)), size / 2, 0), 0, 0, angle)
    ),
    STALK,
    { round: 0, gloss: 0, lift: 0, edge: 1 }
  );

export const root = piece(52, 110, (pen, food) => {
  pen.solid(
    along(3, (t) => move(slab(18, 4, 2), -108, t * 16 - 8, 0.4 - t * 0.8)),
    STALK,
    { round: 0, gloss: 0, lift: 2 }
  );
  morsel(
    pen,
    food,
    mirrored(points(-102, -10, -94, -28, -50, -27, 10, -20, 70, -11, 112, -3)),
    [70, 16],
    { round: 0.6 }
  );
  pen.line(
    along(5, (t) => move(points(0, 0, 2, 10), t * 120 - 70, pen.random.between(-12, 2))),
    shade(food.color, 0.3),
    2,
    0.7
  );
});

export const bulb = piece(54, 68, (pen, food) => {
  const { color } = unpeeled(food);
  pen.solid(
    mirrored(points(-62, -5, -54, -10, -48, -36, -14, -57, 26, -48, 48, -16, 72, -5)),
    color
  );
  pen.line(
    [-46, -17, 17, 46].map((y) => points(-50, 0, -30, y * 0.8, 15, y * 0.85, 54, 0)),
    shade(color, 0.3),
    1.8,
    0.55
  );
});

export const clove = piece(20, 26, (pen, food) => {
  pen.solid(points(-26, -4, -14, -18, 8, -16, 30, -14, 18, 6, 0, 16, -18, 12), food.color, {
    round: 0.6,
  });
});

export const tuber = piece(46, 56, (pen, food) => {
  const outside = unpeeled(food);
  morsel(pen, outside, blob(pen.random, 56, 41, 0.07), [40, 28], { gloss: 0.25 });
  pen.fill(
    times(5, () => dot(pen.random.about(34), pen.random.about(22), 2.6, 1.8)),
    shade(outside.color, 0.35),
    0.7
  );
});

export const squash = piece(70, 74, (pen, food) => {
  const { color } = unpeeled(food);
  pen.solid(scalloped(70, 8, 3), color, { gloss: 0.3 });
  pen.line(
    around(8, (angle) => move(points(14, 0, 40, 4, 64, 0), 0, 0, angle)),
    shade(color, 0.3),
    2.5,
    0.7
  );
  pen.solid(scalloped(12, 5, 2), '#a08a4c', { gloss: 0 });
});

export const marrow = piece(58, 110, (pen, food) => {
  const { color } = unpeeled(food);
  pen.solid(move(slab(14, 9, 3), -108, -4), lighten(STALK, 0.3), { gloss: 0 });
  pen.solid(ribbon(spine(106, 12, 0, 14), tapered(27, 0.2)), color, { round: 0.5 });
  pen.line(
    [-11, 2, 13].map((y) => move(spine(82, 8), 0, y)),
    lighten(color, 0.5),
    2.5,
    0.4
  );
});

export const aubergine = piece(66, 100, (pen, food) => {
  pen.solid(
    mirrored(points(-88, -10, -72, -27, -24, -33, 30, -50, 78, -44, 102, -14)),
    unpeeled(food).color,
    { gloss: 0.6 }
  );
  pen.solid(mirrored(points(-112, -6, -92, -6, -84, -26, -48, -30, -68, -12, -44, -2)), STALK, {
    gloss: 0,
    lift: 1,
  });
});

export const pepper = piece(58, 70, (pen, food) => {
  pen.solid(move(slab(16, 7, 3), -66, 0, 0.2), STALK, { gloss: 0 });
  pen.solid(
    mirrored(points(-54, -10, -66, -38, -34, -57, 20, -48, 64, -38, 60, -16, 70, -8)),
    food.color,
    { gloss: 0.6 }
  );
  pen.line(
    [-1, 1].map((side) => points(-46, side * 14, 0, side * 26, 56, side * 15)),
    shade(food.color, 0.28),
    3,
    0.7
  );
});

export const chilli = piece(26, 62, (pen, food) => {
  pen.solid(
    ribbon(spine(56, 22, 0, 8), (t) => 12 * (1 - t ** 2) + 1),
    food.color,
    { round: 0.7, gloss: 0.6 }
  );
  pen.solid(points(-48, -16, -60, -20, -76, -32, -80, -26, -64, -12, -56, 3), STALK, {
    gloss: 0,
    lift: 0,
    round: 0,
  });
});

export const tomato = piece(48, 50, (pen, food) => {
  pen.solid(oval(51, 47), food.color, { gloss: 0.65 });
  if (!food.cooked) calyx(pen, 24);
});

export const fruit = piece(50, 54, (pen, food) => {
  pen.solid(blob(pen.random, 53, 51, 0.03), unpeeled(food).color);
  pen.glow(4, 0, 16, 16, shade(unpeeled(food).color, 0.5), 0.7);
  pen.line(points(4, 0, 10, -6, 20, -8), '#5c3a1e', 4);
});

export const citrus = piece(46, 60, (pen, food) => {
  pen.solid(
    mirrored(points(-63, -5, -52, -12, -36, -38, 0, -46, 36, -38, 52, -12, 63, -5)),
    unpeeled(food).color
  );
});

export const cabbage = piece(70, 72, (pen, food) => {
  pen.solid(blob(pen.random, 73, 70, 0.06), shade(food.color, 0.1), { gloss: 0 });
  pen.solid(blob(pen.random, 54, 52, 0.04), food.color, { gloss: 0.3, lift: 2 });
  pen.line(
    [
      spine(44, 6),
      ...[-1, 1].flatMap((side) =>
        [-32, -8, 14].map((x) => move(points(0, 0, 10, side * 20, 24, side * 30), x, 0))
      ),
    ],
    food.skin ?? lighten(food.color, 0.5),
    3,
    0.8
  );
});

export const scallion = piece(36, 110, (pen) => {
  for (const angle of [-0.13, 0.12, 0]) {
    pen.at(-20, 0, angle).solid(move(slab(66, 6, 3), 62, 0), shade('#6fb444', Math.abs(angle)), {
      gloss: 0,
      round: 0.7,
      lift: 3,
    });
  }
  pen.solid(
    ribbon(move(spine(48), -60, 0), (t) => 12 - t * 3),
    '#f1f5dc',
    { round: 0.6, lift: 3 }
  );
  pen.glow(-14, 0, 34, 11, '#8cc455', 1);
});

export const egg = piece(42, 50, (pen, food) => {
  const shape = oval(50, 39).map(([x, y]) => [x, y * (1 - x / 380)] as const);
  pen.solid(shape, food.cooked ? (food.skin ?? food.color) : '#e9bf95');
  dress(pen, { ...food, browned: false }, 34, 26);
});

export const banana = piece(52, 104, (pen, food) => {
  const line = spine(100, 44, 0, 11);
  pen.solid(
    ribbon(line, (t) => 4 + tapered(21, 0.45)(t)),
    unpeeled(food).color,
    { round: 0.6, gloss: 0.3 }
  );
  pen.fill([dot(...line[0], 6), dot(...line[10], 6)], '#5c3a1e');
});

export const strawberry = piece(30, 36, (pen, food) => {
  pen.solid(mirrored(points(-30, -8, -28, -29, -2, -30, 26, -15, 38, -4)), food.color);
  pen.fill(
    cluster(pen, 9, 13, () => oval(2.4, 1.6)),
    '#fbd98a',
    0.9
  );
});

/** Of ginger. */
export const knob = piece(42, 62, (pen, food) => {
  const { color } = unpeeled(food);
  pen.solid(
    [dot(-16, -24, 26, 15, -1.9), dot(26, -22, 24, 14, -1), dot(14, 24, 22, 14, 1)],
    color,
    { gloss: 0 }
  );
  pen.solid(blob(pen.random, 60, 22, 0.12), color, { gloss: 0.2, lift: 1 });
  pen.line(
    along(4, (t) => move(points(0, -12, 3, 0, 0, 12), t * 66 - 33, 0)),
    shade(color, 0.3),
    1.8,
    0.7
  );
});
