import type { Curve } from './geometry';
import { type Point } from './geometry';

export const WIDTH = 800;
export const HEIGHT = 600;

/** Coordinates are written as whole quarters, which are quicker to print and to parse. */
const PRECISION = 4;

const whole = (value: number): number => Math.round(value * PRECISION);

const written = (point: Point): string => `${whole(point[0])} ${whole(point[1])}`;

const midway = (a: Point, b: Point): string =>
  `${whole((a[0] + b[0]) / 2)} ${whole((a[1] + b[1]) / 2)}`;

/** Quadratic curves through the midpoints between control points. */
function pathOf(curve: Curve, closed: boolean): string {
  const [first, second] = curve;
  const last = curve[curve.length - 1];
  if (curve.length < 3) return `M${written(first)}L${written(last)}`;
  let path = closed
    ? `M${midway(last, first)}Q${written(first)} ${midway(first, second)}`
    : `M${written(first)}Q`;
  for (let i = 1; i < curve.length - 1; i++) {
    path +=
      closed || i < curve.length - 2
        ? ` ${written(curve[i])} ${midway(curve[i], curve[i + 1])}`
        : ` ${written(curve[i])} ${written(last)}`;
  }
  return closed ? `${path} ${written(last)} ${midway(last, first)}Z` : path;
}

const translucent = (name: string, opacity: number): string =>
  opacity < 1 ? ` ${name}-opacity="${opacity.toFixed(2)}"` : '';

export type Stop = [offset: number, color: string, opacity?: number];

/** An SVG document with its origin in the middle. It uses no filters or masks: they are slow. */
export class Sheet {
  private body = '';
  private readonly gradients = new Map<string, string>();

  fill(shapes: Curve[], paint: string, opacity: number): void {
    const path = shapes.map((shape) => pathOf(shape, true)).join('');
    if (path) this.body += `<path d="${path}" fill="${paint}"${translucent('fill', opacity)}/>`;
  }

  stroke(curves: Curve[], closed: boolean, color: string, width: number, opacity: number): void {
    const path = curves.map((curve) => pathOf(curve, closed)).join('');
    if (path)
      this.body += `<path d="${path}" stroke="${color}" stroke-width="${whole(width)}"${translucent('stroke', opacity)}/>`;
  }

  /** A paint that spreads from a point, given as a fraction of the shape's bounds. */
  radial(centre: number, radius: number, stops: Stop[]): string {
    const content = stops.map(
      ([offset, color, opacity = 1]) =>
        `<stop offset="${offset}" stop-color="${color}"${translucent('stop', opacity)}/>`
    );
    const definition = `cx="${centre}" cy="${centre}" r="${radius}">${content.join('')}`;
    if (!this.gradients.has(definition)) this.gradients.set(definition, `g${this.gradients.size}`);
    return `url(#${this.gradients.get(definition)})`;
  }

  toString(): string {
    const view = [-WIDTH / 2, -HEIGHT / 2, WIDTH, HEIGHT].map(whole).join(' ');
    const gradients = [...this.gradients].map(
      ([definition, id]) => `<radialGradient id="${id}" ${definition}</radialGradient>`
    );
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${view}" fill="none" stroke-linecap="round" stroke-linejoin="round"><defs>${gradients.join('')}</defs>${this.body}</svg>`;
  }
}
