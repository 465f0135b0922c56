import type { Random } from './random';

export type Point = readonly [x: number, y: number];

/** The control points of a smooth curve. A repeated point makes a corner. */
export type Curve = Point[];

export const TURN = Math.PI * 2;

export function times<T>(count: number, make: (index: number) => T): T[] {
  const made: T[] = [];
  for (let index = 0; index < Math.round(count); index++) made.push(make(index));
  return made;
}

/** `count` values made from 0 to 1, both included. */
export const along = <T>(count: number, make: (t: number) => T): T[] =>
  times(count, (index) => make(count > 1 ? index / (count - 1) : 0.5));

/** `count` values made from angles evenly round a circle. */
export const around = <T>(count: number, make: (angle: number, index: number) => T): T[] =>
  times(count, (index) => make((index / count) * TURN, index));

export const polar = (angle: number, rx: number, ry = rx): Point => [
  Math.cos(angle) * rx,
  Math.sin(angle) * ry,
];

/** Points from a flat list of x, y, x, y. */
export const points = (...xy: number[]): Curve =>
  times(xy.length / 2, (i) => [xy[i * 2], xy[i * 2 + 1]]);

export function move(curve: Curve, x: number, y: number, angle = 0, scale = 1): Curve {
  const cos = Math.cos(angle) * scale;
  const sin = Math.sin(angle) * scale;
  return curve.map((point) => [
    x + point[0] * cos - point[1] * sin,
    y + point[0] * sin + point[1] * cos,
  ]);
}

export const scaled = (curve: Curve, sx: number, sy = sx): Curve =>
  curve.map(([x, y]) => [x * sx, y * sy]);

/** A closed shape from its upper half, reflected in the x axis. */
export const mirrored = (half: Curve): Curve => [...half, ...scaled(half, 1, -1).reverse()];

const pointsFor = (radius: number): number => Math.round(5 + Math.sqrt(radius) * 1.5);

export const oval = (rx: number, ry = rx): Curve =>
  around(pointsFor(Math.max(rx, ry)), (angle) => polar(angle, rx, ry));

export const dot = (x: number, y: number, rx: number, ry = rx, angle = 0): Curve =>
  move(oval(rx, ry), x, y, angle);

export const arc = (from: number, to: number, rx: number, ry = rx): Curve =>
  along(Math.max(4, Math.round((pointsFor(rx) * 1.3 * Math.abs(to - from)) / TURN)), (t) =>
    polar(from + (to - from) * t, rx, ry)
  );

/** An uneven oval. */
export const blob = (
  random: Random,
  rx: number,
  ry = rx,
  roughness = 0.15,
  count = pointsFor(rx)
): Curve =>
  around(count, (angle) => {
    const swell = 1 + random.about(roughness);
    return polar(angle, rx * swell, ry * swell);
  });

export const roughen = (random: Random, curve: Curve, by: number): Curve =>
  curve.map(([x, y]) => [x + random.about(by), y + random.about(by)]);

export const towards = ([ax, ay]: Point, [bx, by]: Point, t: number): Point => [
  ax + (bx - ax) * t,
  ay + (by - ay) * t,
];

export const distance = (a: Point, b: Point): number =>
  Math.sqrt((b[0] - a[0]) ** 2 + (b[1] - a[1]) ** 2);

/** A polygon with straight sides and softened corners. */
export const rounded = (corners: Curve, radius: number): Curve =>
  corners.flatMap((corner, i) => {
    const near = (other: Point): Point =>
      towards(corner, other, Math.min(0.45, (radius * 2) / (distance(corner, other) || 1)));
    return [near(corners.at(i - 1)!), corner, near(corners[(i + 1) % corners.length])];
  });

export const corners = (rx: number, ry = rx): Curve => points(-rx, -ry, rx, -ry, rx, ry, -rx, ry);

export const slab = (rx: number, ry: number, radius: number): Curve =>
  rounded(corners(rx, ry), radius);

/** A line along the x axis, bowed by `bend` and snaking by `wave`. */
export const spine = (half: number, bend = 0, wave = 0, count = 6): Curve =>
  along(count, (t) => [
    (t * 2 - 1) * half,
    bend * (0.5 - (t * 2 - 1) ** 2) + wave * Math.sin(t * TURN),
  ]);

/** The unit normal at each point, to the left of the direction of travel. */
export function normals(curve: Curve, closed: boolean): Point[] {
  const last = curve.length - 1;
  return curve.map((_, i) => {
    const before = curve[i > 0 ? i - 1 : closed ? last : 0];
    const after = curve[i < last ? i + 1 : closed ? 0 : last];
    const length = distance(before, after) || 1;
    return [(after[1] - before[1]) / length, (before[0] - after[0]) / length];
  });
}

/** The outline of a line given a half-width, which may change from end (0) to end (1). */
export function ribbon(line: Curve, width: number | ((t: number) => number)): Curve {
  const sideways = normals(line, false);
  const side = (sign: number): Curve =>
    line.map(([x, y], i) => {
      const half = sign * (typeof width === 'number' ? width : width(i / (line.length - 1)));
      return [x + sideways[i][0] * half, y + sideways[i][1] * half];
    });
  return [...side(1), ...side(-1).reverse()];
}

/** A ribbon's width, swelling in the middle and pointed at both ends. */
export const tapered =
  (half: number, fullness = 0.7) =>
  (t: number): number =>
    half * Math.abs(Math.sin(t * Math.PI)) ** fullness;

/** A circle of `count` bumps. */
export const scalloped = (radius: number, count: number, depth: number): Curve =>
  around(count * 3, (angle, i) => polar(angle, i % 3 ? radius + depth : radius - depth));

/** A slice of a disc, with its point at the origin. */
export function sector(from: number, to: number, radius: number): Curve {
  const edge = arc(from, to, radius);
  return [
    [0, 0],
    towards([0, 0], edge[0], 0.15),
    towards([0, 0], edge[0], 0.9),
    ...edge,
    towards([0, 0], edge.at(-1)!, 0.9),
    towards([0, 0], edge.at(-1)!, 0.15),
  ];
}
