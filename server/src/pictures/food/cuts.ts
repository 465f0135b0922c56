import { lighten, mix, shade } from '../canvas/color';
import {
  along,
  arc,
  around,
  blob,
  corners,
  move,
  points,
  polar,
  ribbon,
  roughen,
  rounded,
  scaled,
  slab,
  spine,
  tapered,
  times,
  towards,
} from '../canvas/geometry';
import { cluster, crustOf, dress, morsel, piece, resized, skinOf } from './piece';

// What any firm food looks like under the knife.

export const chunk = piece(38, 44, (pen, food) => {
  const { random } = pen;
  const tips = around(random.pick([4, 5, 5]), (angle) =>
    polar(angle + random.about(0.3), random.between(42, 54), random.between(36, 46))
  );
  morsel(pen, food, rounded(tips, 7), [30, 26], { round: 0.62 });
  if (!food.skin) return;
  const [a, b] = scaled(tips, 0.92);
  pen.solid(
    ribbon(
      along(7, (t) => towards(a, b, t)),
      tapered(7, 0.35)
    ),
    food.skin,
    { lift: 0, gloss: 0, round: 0, edge: 1 }
  );
});

export const cube = piece(36, 42, (pen, food) => {
  morsel(pen, food, rounded(roughen(pen.random, corners(34, 31), 3), 5), [29, 26], { round: 0.75 });
});

export const dice = piece(25, 30, (pen, food) => {
  const dices = cluster(pen, 2, 40, () => rounded(roughen(pen.random, corners(15, 14), 3), 3.5));
  pen.solid(dices, food.color, { round: 0.8, lift: 3, edge: 1.2 });
});

export const bits = piece(20, 26, (pen, food) => {
  const flecks = cluster(pen, 5, 21, () =>
    roughen(pen.random, points(-8, -6, 8, -6, 9, 5, -7, 7), 2)
  );
  pen.solid(flecks, food.color, { round: 0, lift: 0, gloss: 0, edge: 0.9 });
});

export const crumble = piece(25, 30, (pen, food) => {
  const lumps = cluster(pen, 4, 26, () => blob(pen.random, pen.random.between(11, 18), 12, 0.3, 9));
  pen.solid(lumps, food.color, { round: 0.75, lift: 2.5, gloss: food.coat ? 0.4 : 0.2, edge: 1.1 });
});

export const wedge = piece(38, 62, (pen, food) => {
  const back = move(arc(0.45, Math.PI - 0.45, 72, 76), 0, -46);
  const shape = [...back, ...points(-66, -16, -30, -14, 0, -19, 30, -14, 66, -16)];
  morsel(pen, food, shape, [46, 16], { round: 0.45 });
  pen.solid(ribbon(back, tapered(5, 0.3)), skinOf(food), { lift: 0, gloss: 0, round: 0, edge: 1 });
});

export const strip = piece(26, 60, (pen, food) => {
  const line = spine(pen.random.between(48, 64), pen.random.between(8, 26));
  pen.solid(ribbon(line, 10), food.color, { round: 0.8, side: skinOf(food), gloss: 0.6 });
});

export const stick = piece(29, 56, (pen, food) => {
  morsel(pen, food, rounded(roughen(pen.random, corners(54, 12), 2), 3), [46, 9], {
    round: 0.8,
    side: food.skin ?? undefined,
  });
});

export const tile = piece(32, 40, (pen, food) => {
  morsel(pen, food, rounded(roughen(pen.random, corners(35, 25), 7), 6), [26, 18], {
    round: 0.35,
    gloss: 0.6,
  });
});

export const plank = piece(44, 60, (pen, food) => {
  morsel(pen, food, slab(54, 31, 6), [48, 26], { round: 0.42, side: food.skin ?? undefined });
});

export const shreds = piece(30, 54, (pen, food) => {
  const { random } = pen;
  const lines = times(4, (i) =>
    move(
      spine(random.between(34, 54), random.about(20), 0, 3),
      random.about(12),
      i * 13 - 20,
      random.about(0.28)
    )
  );
  pen.strands(lines, random.chance(0.3) ? lighten(food.color, 0.2) : food.color, 6);
});

export const gratings = resized(shreds, 0.62);

export const dollop = piece(46, 50, (pen, food) => {
  pen.solid(blob(pen.random, 50, 44, 0.13), food.color, {
    round: 0.4,
    gloss: 0.3,
    edge: 0.8,
    lift: 2,
  });
  pen.fill(
    [ribbon(arc(0, 3, 27), tapered(4)), ribbon(arc(2.6, 6, 13), tapered(3))],
    shade(food.color, 0.16)
  );
  dress(pen, { ...food, browned: false }, 30, 26);
});

/** A small potato or a fruit, with its cut side up or down. */
export const halved = piece(40, 48, (pen, food) => {
  const shape = blob(pen.random, 48, 37, 0.07);
  const skin = food.browned ? mix(skinOf(food), crustOf(food.color), 0.4) : skinOf(food);
  pen.solid(shape, skin, { gloss: 0.3 });
  if (pen.random.chance(0.25)) return;
  pen.fill(move(scaled(shape, 0.88, 0.8), 0, -3), lighten(food.color, 0.12));
  dress(pen, food, 34, 24);
});
