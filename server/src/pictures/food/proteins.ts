import { lighten, mix, shade } from '../canvas/color';
import {
  along,
  blob,
  mirrored,
  move,
  points,
  ribbon,
  roughen,
  rounded,
  slab,
  spine,
  tapered,
  times,
  type Curve,
} from '../canvas/geometry';
import type { Pen } from '../canvas/pen';
import { crustOf, morsel, piece, type Food } from './piece';

const FAT = '#fbead6';
const BONE = '#f5e6c8';

function fibres(pen: Pen, food: Food, half: number, across: number, count: number): void {
  const { random } = pen;
  const lines = along(count, (t) =>
    move(
      ribbon(spine(half * random.between(0.5, 1), random.between(2, 8), 0, 4), tapered(1.7)),
      random.about(half * 0.3),
      (t * 2 - 1) * across
    )
  );
  pen.fill(lines, food.cooked ? shade(food.color, 0.35) : FAT, 0.5);
}

export function grillMarks(pen: Pen, food: Food, half: number, across: number): void {
  if (!food.browned) return;
  const marks = along(Math.round(half / 15), (t) =>
    move(
      ribbon(spine(across * (1 - (t - 0.5) ** 2 * 1.4), 0, 0, 5), tapered(4.5, 0.4)),
      (t * 2 - 1) * half,
      0,
      1.15
    )
  );
  pen.fill(marks, shade(crustOf(food.color), 0.35), 0.55);
}

export const meatChunk = piece(43, 50, (pen, food) => {
  const { random } = pen;
  const lumpy = rounded(blob(random, 56, 45, 0.2, random.pick([5, 6])), 11);
  morsel(pen, food, roughen(random, lumpy, 3.5), [37, 29], { round: 0.55, lift: 5 });
  fibres(pen, food, 25, 15, 3);
});

export const meatSlice = piece(44, 64, (pen, food) => {
  const { random } = pen;
  const line = spine(58, random.about(18), random.between(3, 7), 9);
  const rippled = (t: number): number => tapered(27, 0.22)(t * 0.9 + 0.05) + Math.sin(t * 19) * 4;
  const side = food.browned ? shade(crustOf(food.color), 0.12) : undefined;
  morsel(pen, food, roughen(random, ribbon(line, rippled), 3), [44, 18], { round: 0.5, side });
  pen.fill(
    move(ribbon(line.slice(1, -1), tapered(4.5)), 0, -14),
    mix(food.color, FAT, food.cooked ? 0.45 : 0.8),
    0.8
  );
  fibres(pen.at(0, 4, 1.2), food, 13, 28, 4);
});

export const pulled = piece(38, 58, (pen, food) => {
  const { random } = pen;
  const color = random.pick([food.color, lighten(food.color, 0.2), shade(food.color, 0.16)]);
  // Frayed at both ends, along the grain.
  const fray = (side: number): Curve =>
    times(7, (i) => [
      side * (i % 2 ? random.between(14, 30) : random.between(50, 78)),
      side * (i * 7 - 21),
    ]);
  const shape: Curve = [
    ...fray(1),
    [0, random.between(18, 30)],
    ...fray(-1),
    [0, -random.between(18, 30)],
  ];
  morsel(pen, { ...food, color, browned: food.browned && random.chance(0.4) }, shape, [36, 16], {
    round: 0.7,
    gloss: 0,
    lift: 4,
  });
  pen.fill(
    along(3, (t) =>
      move(
        ribbon(spine(random.between(26, 44), random.about(6), 0, 4), tapered(2.6)),
        random.about(10),
        t * 26 - 15
      )
    ),
    lighten(color, 0.45),
    0.8
  );
  fibres(pen.at(0, 3), food, 44, 8, 2);
});

export const cutlet = piece(76, 105, (pen, food) => {
  const shape = roughen(
    pen.random,
    points(
      -104,
      -10,
      -92,
      -48,
      -54,
      -66,
      -8,
      -62,
      36,
      -50,
      78,
      -32,
      108,
      -8,
      104,
      16,
      70,
      36,
      30,
      54,
      -14,
      66,
      -62,
      62,
      -96,
      34
    ),
    5
  );
  morsel(pen, food, shape, [82, 48], { round: 0.36, lift: 6 });
  if (food.browned) grillMarks(pen.at(-8, 0), food, 60, 44);
  else fibres(pen, food, 55, 30, 5);
});

export const drumstick = piece(60, 96, (pen, food) => {
  pen.solid(mirrored(points(20, -10, 72, -7, 84, -20, 101, -14, 96, -2)), BONE, { gloss: 0 });
  const flesh = roughen(
    pen.random,
    mirrored(points(-90, -16, -72, -44, -34, -50, 2, -36, 30, -18, 56, -14, 56, -6)),
    2.5
  );
  morsel(pen.at(-34, 0), food, move(flesh, 34, 0), [50, 36], { round: 0.5, lift: 6 });
});

export const sausage = piece(52, 96, (pen, food) => {
  morsel(pen, food, ribbon(spine(96, 20, 0, 14), tapered(25, 0.16)), [76, 17], {
    round: 0.6,
    lift: 5,
    gloss: 0.55,
  });
  grillMarks(pen.at(0, 5), food, 56, 17);
});

export const rasher = piece(38, 70, (pen, food) => {
  const line = spine(68, 0, 8, 9);
  morsel(pen, food, ribbon(line, 19), [50, 12], { round: 0.25 });
  pen.line([move(line, 0, -9), move(line, 0, 7)], food.skin ?? mix(food.color, FAT, 0.7), 5, 0.85);
});

export const curd = piece(32, 38, (pen, food) => {
  const { random } = pen;
  pen.solid(blob(random, 39, 29, 0.28, 14), food.color, {
    round: 0.55,
    gloss: 0.3,
    edge: 1,
    lift: 3,
  });
  pen.fill(
    times(2, () =>
      move(blob(random, 12, 6, 0.3, 6), random.about(14), random.about(10), random.angle())
    ),
    lighten(food.color, 0.6),
    0.8
  );
});

export const rib = piece(54, 98, (pen, food) => {
  pen.solid(slab(94, 11, 6), BONE, { gloss: 0 });
  morsel(pen, food, roughen(pen.random, ribbon(spine(76, 10, 0, 9), 27), 4), [62, 20], {
    round: 0.55,
    lift: 5,
  });
  fibres(pen.at(0, 2, 1.3), food, 16, 50, 5);
});
