import { lighten, shade, WHITE } from './color';
import { move, oval, type Curve } from './geometry';
import { Relief } from './lighting';
import type { Random } from './random';
import type { Sheet } from './sheet';

type Curves = Curve | Curve[];

export interface Finish {
  /** How much of the shape is its shaded side: 0.15 is flat and 0.5 is round. */
  round?: number;
  gloss?: number;
  /** How far its shadow falls. */
  lift?: number;
  /** The colour of the shaded side, where that is a skin or a crust. */
  side?: string;
  /** The width of its outline. */
  edge?: number;
}

const SHADOW = '#3a1606';
/** Smaller shapes than this gain nothing from a gradient, which is slow to paint. */
const SMALLEST_GRADIENT = 15;

/** Draws in its own place, angle and scale, under a light that does not turn with it. */
export class Pen {
  constructor(
    private readonly sheet: Sheet,
    readonly random: Random,
    private readonly place = { x: 0, y: 0, angle: 0, scale: 1 },
    private readonly detailed = true
  ) {}

  at(x: number, y: number, angle = 0, scale = 1): Pen {
    const [[sheetX, sheetY]] = this.onSheet([[x, y]])[0];
    return new Pen(
      this.sheet,
      this.random,
      {
        x: sheetX,
        y: sheetY,
        angle: this.place.angle + angle,
        scale: this.place.scale * scale,
      },
      this.detailed
    );
  }

  /** A pen for what lies under other things. It leaves out shading and marks, to save time. */
  rough(): Pen {
    return new Pen(this.sheet, this.random, this.place, false);
  }

  fill(shapes: Curves, color: string, opacity = 1): void {
    this.sheet.fill(this.onSheet(shapes), color, opacity);
  }

  line(lines: Curves, color: string, width: number, opacity = 1): void {
    if (this.detailed)
      this.sheet.stroke(this.onSheet(lines), false, color, width * this.place.scale, opacity);
  }

  outline(shapes: Curves, color: string, width: number, opacity = 1): void {
    this.sheet.stroke(this.onSheet(shapes), true, color, width * this.place.scale, opacity);
  }

  /** A patch of colour that fades to nothing at its edge. */
  glow(x: number, y: number, rx: number, ry: number, color: string, opacity: number): void {
    const paint = this.sheet.radial(0.5, 0.5, [
      [0.25, color],
      [1, color, 0],
    ]);
    this.fill(move(oval(rx, ry), x, y), paint, opacity);
  }

  /** Fills a shape from one colour in its middle to another at its edge. */
  blush(shape: Curve, middle: string, edge: string, opacity = 1): void {
    this.fill(
      shape,
      this.sheet.radial(0.47, 0.6, [
        [0.4, middle],
        [1, edge],
      ]),
      opacity
    );
  }

  shadow(shapes: Curves, lift: number, opacity = 0.26): void {
    // The reversed shape cuts out what the object will cover, which is slow to blend.
    const cast = this.onSheet(shapes).flatMap((shape) => [
      new Relief(shape).grown(lift * 0.4, lift),
      new Relief(shape).grown(-4).reverse(),
    ]);
    this.sheet.fill(cast, SHADOW, opacity);
  }

  /** A lit object: its shadow, outline, shaded side, face and gloss. */
  solid(shapes: Curves, color: string, finish: Finish = {}): void {
    const { round = 0.36, gloss = 0.5, lift = 4, edge = 1.4, side = shade(color, 0.2) } = finish;
    const reliefs = this.onSheet(shapes).map((shape) => new Relief(shape));
    const layer = (part: (relief: Relief) => Curve, paint: string, opacity = 1): void =>
      this.sheet.fill(reliefs.map(part), paint, opacity);
    if (!this.detailed) {
      if (edge > 0) layer((relief) => relief.grown(edge + 0.6, 1.5), shade(side, 0.2));
      return layer((relief) => relief.shape, color);
    }
    const graded = round > 0 && reliefs.length === 1 && reliefs[0].thickness > SMALLEST_GRADIENT;

    if (lift > 0) layer((relief) => relief.grown(edge + lift * 0.35, lift), SHADOW, 0.24);
    if (edge > 0) layer((relief) => relief.grown(edge), shade(side, 0.4));
    if (round > 0) layer((relief) => relief.shape, side);
    layer(
      (relief) => relief.face(relief.thickness * round),
      graded
        ? this.sheet.radial(0.32, 0.62, [
            [0, lighten(color, 0.32)],
            [1, color],
          ])
        : round > 0
          ? lighten(color, 0.08)
          : color
    );
    if (gloss > 0) this.shine(reliefs, gloss);
  }

  /** Gloss alone, for a shape that has been painted over since it was drawn. */
  gloss(shapes: Curves, strength: number): void {
    this.shine(
      this.onSheet(shapes).map((shape) => new Relief(shape)),
      strength
    );
  }

  /** Strands, such as noodles and shreds. Those drawn together merge where they cross. */
  strands(lines: Curves, color: string, width: number): void {
    const placed = this.onSheet(lines);
    const thick = width * this.place.scale;
    const pass = (shift: number, paint: string, across: number): void =>
      this.sheet.stroke(
        placed.map((line) => move(line, shift * 0.6, shift * 0.8)),
        false,
        paint,
        across,
        1
      );
    pass(0.7, shade(color, 0.42), thick + 2.8);
    pass(0, color, thick);
    if (thick > 7 && this.detailed) pass(-thick * 0.17, lighten(color, 0.35), thick * 0.3);
  }

  private shine(reliefs: Relief[], strength: number): void {
    if (!this.detailed) return;
    const glints = reliefs.map((relief) =>
      relief.glint(
        Math.min(9, relief.thickness * 0.24),
        Math.min(6.5, 1.6 + relief.thickness * 0.16)
      )
    );
    this.sheet.fill(glints, WHITE, strength);
  }

  private onSheet(curves: Curves): Curve[] {
    const { x, y, angle, scale } = this.place;
    const list = (typeof curves[0]?.[0] === 'number' ? [curves] : curves) as Curve[];
    return list.map((curve) => move(curve, x, y, angle, scale));
  }
}
