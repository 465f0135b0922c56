import { distance, normals, times, type Curve, type Point } from './geometry';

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
    const at = (step: number): number => (brightest + step + count) % count;
    let reach = 1;
    while (
      reach < count / 6 &&
      distance(this.shape[at(-reach)], this.shape[at(reach)]) < this.thickness * 1.7
    )
      reach++;
    const side = (sign: number): Curve =>
      times(reach * 2, (k) => {
        const i = at(sign * (k - reach));
        const by = inset + (width / 2) * (1 + (k ? sign : 0));
        return [
          this.shape[i][0] - this.outward[i][0] * by,
          this.shape[i][1] - this.outward[i][1] * by,
        ];
      });
    return side(1).concat(side(-1));
  }
}
