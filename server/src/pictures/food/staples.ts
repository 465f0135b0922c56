import { brightness, lighten, mix, shade } from '../canvas/color';
import {
  along,
  arc,
  blob,
  corners,
  dot,
  mirrored,
  move,
  oval,
  points,
  ribbon,
  roughen,
  rounded,
  scaled,
  spine,
  tapered,
  times,
  type Curve,
} from '../canvas/geometry';
import { cluster, crustOf, morsel, piece, type Piece } from './piece';

/** A few small round things of one shape. */
const handful = (count: number, spacing: number, shape: Curve, gloss = 0.55): Piece => {
  const radius = spacing * 0.52 * Math.sqrt(count);
  return piece(radius, radius * 1.2, (pen, food) => {
    const color = pen.random.pick([
      food.color,
      food.color,
      food.shape === 'pea' || food.shape === 'berry'
        ? (food.skin ?? food.color)
        : lighten(food.color, 0.1),
      shade(food.color, 0.06),
    ]);
    pen.solid(
      cluster(pen, count, spacing, () => shape),
      color,
      { round: 0.65, gloss, lift: 2.5, edge: 1.1 }
    );
  });
};

export const peas = handful(3, 29, oval(13));
export const kernels = handful(4, 23, points(-11, -6, 6, -11, 12, -6, 12, 6, 6, 11, -11, 6));
export const beans = handful(
  3,
  36,
  points(-22, -2, -16, -13, -5, -10, 0, -7, 5, -10, 16, -13, 22, -2, 15, 12, 0, 14, -15, 12)
);
export const chickpeas = handful(
  3,
  35,
  points(20, 0, 13, 7, 9, 16, -5, 17, -16, 9, -17, -6, -8, -16, 7, -16, 14, -6),
  0.4
);
export const berry = handful(1, 36, oval(19));
export const pips = handful(2, 36, points(-12, 0, -7, -8, 4, -6, 14, 0, 4, 6, -7, 8), 0.4);
export const raisins = handful(
  1,
  34,
  points(-17, -2, -12, -12, -2, -8, 9, -13, 18, -3, 11, 10, 2, 8, -10, 12),
  0.25
);
export const olives = handful(1, 40, oval(23, 16), 0.65);
export const nuts = handful(
  2,
  34,
  points(-20, 0, -15, -11, -2, -12, 12, -7, 22, 0, 12, 7, -2, 12, -15, 11),
  0.3
);

const specks = (count: number, spacing: number, rx: number, ry: number): Piece => {
  const radius = spacing * 0.55 * Math.sqrt(count);
  const speck = corners(rx, ry);
  return piece(radius, radius, (pen, food) => {
    const lying = cluster(pen, count, spacing, () => speck);
    pen.fill(
      lying.map((shape) => move(shape, 1, 1.6)),
      shade(food.color, 0.4),
      0.7
    );
    pen.fill(lying, pen.random.pick([food.color, lighten(food.color, 0.2)]));
  });
};

export const lentils = specks(7, 20, 9, 8);
export const grains = specks(9, 16, 9.5, 3.8);
export const beads = specks(12, 13, 4.8, 4.6);
export const oats = specks(6, 21, 10, 7);
export const seeds = specks(4, 30, 5, 2.7);
export const crumbs = specks(7, 15, 3.6, 2.8);

export const noodles = piece(52, 84, (pen, food) => {
  const { random } = pen;
  const width = food.shape === 'noodle' ? 8 : 14;
  const [bend, wave] = [random.between(25, 75), random.about(16)];
  const count = food.shape === 'noodle' ? 5 : 3;
  const lines = along(count, (t) =>
    move(
      spine(random.between(64, 88), bend + random.about(10), wave, 6),
      random.about(8),
      (t - 0.5) * count * (width + 2.5)
    )
  );
  pen.strands(
    lines,
    random.pick([food.color, lighten(food.color, 0.12), shade(food.color, 0.05)]),
    width
  );
});

export const penne = piece(30, 46, (pen, food) => {
  morsel(
    pen,
    { ...food, browned: false },
    rounded(points(-30, -15, 50, -15, 30, 15, -50, 15), 3),
    [30, 11],
    { round: 0.6, lift: 3 }
  );
  pen.line(
    [-6, 1, 8].map((y) => points(-34 - y * 0.6, y, 26 - y * 0.6, y)),
    shade(food.color, 0.2),
    1.6,
    0.7
  );
  pen.fill(dot(37, -1, 14, 4.5, -0.98), shade(food.color, 0.42));
});

export const fusilli = piece(29, 46, (pen, food) => {
  const twists = along(5, (t) => dot(t * 68 - 34, 0, 20, 9, 1));
  pen.solid(twists, food.color, { round: 0.9, lift: 3, gloss: 0.35, edge: 1.3 });
  if (food.coat) pen.fill(blob(pen.random, 22, 8, 0.4, 7), food.coat, 0.45);
});

export const macaroni = piece(24, 32, (pen, food) => {
  pen.solid(move(ribbon(arc(0.1, 3, 22), 11), 0, -12), food.color, { round: 0.75, lift: 3 });
  pen.fill(dot(21, -6, 6, 3), shade(food.color, 0.42));
});

export const tortellini = piece(34, 40, (pen, food) => {
  pen.solid(
    roughen(pen.random, mirrored(points(-44, -4, -26, -22, -6, -40, 22, -30, 34, -10)), 2),
    shade(food.color, 0.05),
    { gloss: 0, lift: 3 }
  );
  pen.solid(move(ribbon(arc(0.2, 6.1, 17), tapered(14, 0.3)), 7, 0), food.color, {
    round: 0.8,
    lift: 1.5,
    edge: 1,
  });
});

export const gnocchi = piece(29, 36, (pen, food) => {
  morsel(pen, food, blob(pen.random, 36, 25, 0.06), [26, 17], { round: 0.55 });
  pen.line(
    along(4, (t) => move(points(0, -15, 4, 0, 0, 15), t * 36 - 19, 0)),
    shade(food.color, 0.25),
    2.2,
    0.7
  );
});

export const crouton = piece(30, 36, (pen, food) => {
  morsel(pen, food, rounded(roughen(pen.random, corners(28, 25), 5), 5), [22, 19], {
    round: 0.7,
    gloss: 0,
    side: food.skin ?? mix(food.color, crustOf(food.color), 0.6),
  });
  pen.fill(
    times(5, () => dot(pen.random.about(15), pen.random.about(13), 3, 2)),
    shade(food.color, 0.25),
    0.6
  );
});

export const breadSlice = piece(72, 80, (pen, food) => {
  const shape = mirrored(points(70, -30, 70, -62, 56, -62, -22, -58, -34, -72, -68, -62, -76, -20));
  pen.solid(shape, food.skin ?? '#c98a42', { gloss: 0, round: 0.15 });
  pen.fill(scaled(shape, 0.87), food.color);
  pen.fill(
    cluster(pen, 12, 24, () => oval(4, 2.4)),
    shade(food.color, 0.15)
  );
});

export const wrapper = piece(76, 80, (pen, food) => {
  const dark = brightness(food.color) < 0.35;
  const shape = dark ? rounded(corners(66), 2) : blob(pen.random, 78, 78, 0.03);
  pen.solid(shape, food.color, { gloss: 0, round: 0.06, lift: 2 });
  pen.fill(
    cluster(pen, 9, 32, () => blob(pen.random, 6, 4, 0.4, 6)),
    shade(food.color, 0.25),
    0.4
  );
});

export const slivers = piece(20, 30, (pen, food) => {
  pen.solid(
    cluster(pen, 3, 26, () => ribbon(spine(19, 4, 0, 5), tapered(5, 0.3))),
    food.color,
    { round: 0, lift: 1.5, gloss: 0, edge: 0.8 }
  );
});
