import { around, times, type Curve, type Point } from '../canvas/geometry';
import type { Pen } from '../canvas/pen';
import type { Random } from '../canvas/random';

/** A superellipse about the pen's origin: an oval at power 2, and boxier above it. */
export interface Area {
  rx: number;
  ry: number;
  power: number;
  /** In a pan or a bag, where no baking paper goes. */
  unlined?: boolean;
  /** In a jar, which is seen from the side. */
  upright?: boolean;
}

/** Draws the food that lies in an area. */
export type Filling = (pen: Pen, area: Area) => void;

export const circle = (radius: number): Area => ({ rx: radius, ry: radius, power: 2 });

export const isBoxy = (area: Area): boolean => area.power > 3;

export const grow = (area: Area, by: number): Area => ({
  ...area,
  rx: Math.max(1, area.rx + by),
  ry: Math.max(1, area.ry + by),
});

export const shrink = (area: Area, factor: number): Area => ({
  ...area,
  rx: area.rx * factor,
  ry: area.ry * factor,
});

export const sizeOf = (area: Area): number => area.rx * area.ry * (isBoxy(area) ? 3.85 : Math.PI);

/** 0 in the middle, 1 on the edge and more outside. */
export const reach = ({ rx, ry, power }: Area, [x, y]: Point): number =>
  (Math.abs(x / rx) ** power + Math.abs(y / ry) ** power) ** (1 / power);

export function onEdge(area: Area, angle: number): Point {
  const direction: Point = [Math.cos(angle) * area.rx, Math.sin(angle) * area.ry];
  const beyond = reach(area, direction);
  return [direction[0] / beyond, direction[1] / beyond];
}

export const edgeOf = (area: Area, by = 0, count = 64): Curve =>
  around(count, (angle) => onEdge(grow(area, by), angle));

export function somewhereIn(random: Random, area: Area): Point {
  const [x, y] = onEdge(area, random.angle());
  const out = Math.sqrt(random.between(0, 1));
  return [x * out, y * out];
}

/** Points about `spacing` apart that cover the area without looking like a grid. */
export function spread(random: Random, area: Area, spacing: number, jitter = 0.35): Point[] {
  const rows = Math.ceil(area.ry / (spacing * 0.87));
  const columns = Math.ceil(area.rx / spacing);
  return times(rows * 2 + 1, (row) =>
    times(columns * 2 + 1, (column): Point => [
      (column - columns + (row % 2) / 2 + random.about(jitter)) * spacing,
      (row - rows + random.about(jitter)) * spacing * 0.87,
    ])
  )
    .flat()
    .filter((point) => reach(area, point) <= 1);
}
