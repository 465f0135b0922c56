import { normals, type Curve, type Point } from './geometry';

/** Towards the light, which is at the top left of every picture. */
const LIGHT: Point = [-0.6, -0.8];

const facing = ([x, y]: Point): number => x * LIGHT[0] + y * LIGHT[1];

/** A closed shape, with the parts of it that the light picks out. */
export class Relief {
  private readonly outward: Point[];
  /** About half of the shape's narrow width. */
  readonly thickness: number;

  constructor(readonly shape: Curve) {
    let area = 0;
    let perimeter = 0;
    shape.forEach(([x, y], i) => {
      const [nextX, nextY] = shape[(i + 1) % shape.length];
      area += x * nextY - nextX * y;
      perimeter += Math.sqrt((nextX - x) ** 2 + (nextY - y) ** 2);
    });
    this.outward = normals(shape, true).map(([x, y]) => (area > 0 ? [x, y] : [-x, -y]));
    this.thickness = Math.abs(area) / (perimeter || 1);
  }

  /** The shape grown all round, then moved away from the light. */
  grown(by: number, away = 0): Curve {
    return this.shape.map(([x, y], i) => [
      x + this.outward[i][0] * by - LIGHT[0] * away,
      y + this.outward[i][1] * by - LIGHT[1] * away,
    ]);
  }

  /** The shape without its shaded side. */
  face(depth: number): Curve {
    return this.shape.map(([x, y], i) => {
      const pull = depth * Math.min(1, Math.max(0, 0.25 - facing(this.outward[i])));
      const [nx, ny] = this.outward[i];
      return [x + (LIGHT[0] - nx) * pull * 0.55, y + (LIGHT[1] - ny) * pull * 0.55];
    });
  }

  /** A sliver of reflection just inside the edge that faces the light. */
  glint(inset: number, width: number): Curve {
    const count = this.shape.length;
    const lit = this.outward.map(facing);
    const brightest = lit.indexOf(Math.max(...lit));
    const reach = count > 26 ? 2 : 1;
    const inside = (step: number, by: number): Point => {
      const i = (brightest + step + count) % count;
      return [
        this.shape[i][0] - this.outward[i][0] * by,
        this.shape[i][1] - this.outward[i][1] * by,
      ];
    };
    const middle = inset + width / 2;
    return [
      inside(-reach, middle),
      inside(1 - reach, inset),
      inside(reach - 1, inset),
      inside(reach, middle),
      inside(reach - 1, inset + width),
      inside(1 - reach, inset + width),
    ];
  }
}
