import { lighten, shade, stain } from '../canvas/color';
import { corners, move, roughen } from '../canvas/geometry';
import type { Pen } from '../canvas/pen';
import type { Food } from '../food/piece';
import { edgeOf, grow, spread, type Area } from './area';

const GRAIN_SIZES: Partial<Record<Food['shape'], [number, number]>> = {
  grain: [12, 4.8],
  oat: [11, 8],
  lentil: [8, 7],
};

type Grain = Pick<Food, 'shape' | 'color'>;

/** Only some grains are drawn, and the eye supplies the rest. */
export function looseGrains(pen: Pen, area: Area, { shape, color }: Grain): void {
  const { random } = pen;
  const grain = corners(...(GRAIN_SIZES[shape] ?? [6, 5.6]));
  const layer = (inset: number, spacing: number, tone: string): void => {
    const grains = spread(random, grow(area, -inset), spacing, 0.45).map(([x, y]) =>
      move(grain, x, y, random.angle())
    );
    pen.fill(
      grains.map((one) => move(one, 1.5, 2.4)),
      shade(color, 0.24)
    );
    pen.fill(grains, tone);
  };
  layer(5, 26, color);
  layer(20, 30, lighten(color, 0.22));
}

/** A mound of rice or any other grain. */
export function grainBed(pen: Pen, area: Area, grain: Grain): void {
  const mound = roughen(pen.random, edgeOf(area, -3, Math.round(area.rx / 4)), 5);
  pen.shadow(mound, 3);
  const warm = stain(grain.color, '#f3d9a4', 0.3);
  pen.blush(mound, shade(warm, 0.02), shade(warm, 0.11));
  looseGrains(pen, area, grain);
}
