import type { Curve } from './geometry';
import { type Point } from './geometry';

export const WIDTH = 800;
export const HEIGHT = 600;

/** Coordinates are written as whole numbers, which are quicker to print and to parse. */
const PRECISION = 8;

const whole = (value: number): number => Math.round(value * PRECISION);

/** Two of these add up to an exact midpoint. */
const half = (value: number): number => Math.round((value * PRECISION) / 2);

const midway = (a: Point, b: Point): string =>
  `${half(a[0]) + half(b[0])} ${half(a[1]) + half(b[1])}`;

/**
 * Quadratic curves through the midpoints between control points. T mirrors the last control point,
 * which gives the next, so only the first is written.
 */
function pathOf(curve: Curve, closed: boolean): string {
  const [first, second] = curve;
  const last = curve[curve.length - 1];
  if (curve.length < 3) return `M${midway(first, first)}L${midway(last, last)}`;
  const stops: string[] = [];
  for (let i = closed ? 0 : 1; i < curve.length - (closed ? 1 : 2); i++)
    stops.push(midway(curve[i], curve[i + 1]));
  const end = midway(last, closed ? first : last);
  const [start, control] = closed ? [end, first] : [midway(first, first), second];
  stops.push(end);
  return `M${start}Q${midway(control, control)} ${stops.join('T')}${closed ? 'Z' : ''}`;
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
