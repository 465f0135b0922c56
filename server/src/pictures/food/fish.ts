import { mix, shade, WHITE } from '../canvas/color';
import {
  along,
  arc,
  blob,
  dot,
  mirrored,
  move,
  points,
  polar,
  ribbon,
  roughen,
  rounded,
  scaled,
  spine,
  tapered,
  type Curve,
} from '../canvas/geometry';
import { dress, morsel, piece } from './piece';

function flakeLines(half: number, across: number, count: number): Curve[] {
  return along(count, (t) =>
    move(
      scaled(points(-12, -1, -2, -0.55, 9, 0, -2, 0.55, -12, 1), 1, across * (1 - t * 0.25)),
      (t * 2 - 1) * half,
      0
    )
  );
}

export const fillet = piece(72, 108, (pen, food) => {
  const shape = rounded(
    roughen(pen.random, points(-104, -44, 0, -48, 106, -30, 104, 34, 0, 46, -102, 46), 4),
    10
  );
  pen.solid(move(shape, 0, 7), food.skin ?? shade(food.color, 0.3), {
    gloss: 0,
    lift: 6,
    round: 0,
  });
  pen.solid(shape, food.color, { round: 0.3, gloss: 0, lift: 0, edge: 0.8 });
  pen.line(flakeLines(76, 35, 8), mix(food.color, WHITE, 0.55), 3, 0.75);
  dress(pen, food, 88, 36);
  pen.gloss(shape, 0.5);
});

export const fishChunk = piece(40, 48, (pen, food) => {
  morsel(
    pen,
    food,
    rounded(roughen(pen.random, points(-42, -32, 42, -28, 42, 28, -42, 32), 6), 8),
    [32, 24],
    { round: 0.5 }
  );
  pen.line(flakeLines(22, 22, 4), mix(food.color, WHITE, 0.55), 2.5, 0.7);
});

export const flake = piece(27, 34, (pen, food) => {
  morsel(
    pen,
    { ...food, browned: false },
    roughen(pen.random, rounded(points(-36, -12, 14, -24, 38, 6, -14, 24), 6), 4),
    [20, 13],
    { round: 0.6, gloss: 0.25, lift: 3 }
  );
  pen.line(flakeLines(12, 13, 3), shade(food.color, 0.25), 1.6, 0.7);
});

export const prawn = piece(42, 50, (pen, food) => {
  const stripe = food.cooked ? mix(food.color, '#ee5a2a', 0.65) : shade(food.color, 0.25);
  const body = arc(-0.6, 3.9, 32);
  const tail = pen.at(...polar(3.9, 32), 3.9 + Math.PI / 2);
  tail.solid([dot(13, -6, 16, 7, -0.4), dot(13, 6, 16, 7, 0.4)], stripe, { gloss: 0, lift: 2 });
  pen.solid(
    ribbon(body, (t) => (t === 0 ? 13 : 22 - t * 14)),
    mix(food.color, WHITE, 0.2),
    { round: 0.6, gloss: 0.6 }
  );
  pen.fill(
    along(6, (t) =>
      move(ribbon(spine(16 - t * 7, 5, 0, 5), tapered(5.5 - t * 2)), ...polar(t * 3.4, 35), t * 3.4)
    ),
    stripe,
    0.85
  );
});

export const shell = piece(38, 50, (pen, food) => {
  pen.solid(
    mirrored(points(-52, -4, -30, -22, 10, -35, 42, -26, 52, -8)),
    food.skin ?? shade(food.color, 0.2),
    { round: 0.3 }
  );
  morsel(pen.at(8, 0), food, blob(pen.random, 31, 22, 0.1), [20, 14], { lift: 0 });
});

export const smallFish = piece(48, 100, (pen, food) => {
  const back = food.skin ?? shade(food.color, 0.3);
  pen.solid(mirrored(points(66, -5, 88, -22, 104, -24, 92, -2)), back, { gloss: 0 });
  const body = mirrored(points(-98, -8, -92, -24, -40, -30, 20, -23, 74, -6));
  morsel(pen, { ...food, color: mix(food.color, '#dfe4e2', 0.5) }, body, [66, 18], { round: 0.4 });
  pen.fill(points(-92, -10, -86, -22, -40, -28, 20, -21, 72, -5, 10, -6, -40, -8), back, 0.8);
  pen.gloss(body, 0.5);
});
