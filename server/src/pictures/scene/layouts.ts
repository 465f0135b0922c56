import { along, around, polar, times, type Point } from '../canvas/geometry';
import type { Pen } from '../canvas/pen';
import { isBoxy, type Area } from './area';

/** Draws one portion, which reaches about 100 from the origin. */
export type Portion = (pen: Pen, index: number) => void;

const PORTION = 100;

/** Round portions side by side: in rows in a box, and in rings in a bowl. */
export function packed(
  pen: Pen,
  area: Area,
  size: 'large' | 'medium' | 'small',
  portion: Portion
): void {
  const { random } = pen;
  let places: Point[];
  let radius: number;
  if (isBoxy(area)) {
    const rows = { large: 2, medium: 2, small: 3 }[size];
    const columns = size === 'large' || area.rx < area.ry * 1.15 ? rows : rows + 1;
    radius = Math.min(area.rx / columns, area.ry / rows) * (size === 'large' ? 1.08 : 1.02);
    places = times(rows * columns, (i) => [
      (((i % columns) * 2 + 1) / columns - 1) * area.rx * 0.95,
      ((Math.floor(i / columns) * 2 + 1) / rows - 1) * area.ry * 0.93,
    ]);
  } else {
    const [outer, inner, fraction] = {
      large: [4, 0, 0.45],
      medium: [6, 1, 0.36],
      small: [9, 3, 0.285],
    }[size];
    const start = random.angle();
    radius = area.ry * fraction;
    const ring = (count: number, out: number): Point[] =>
      around(count, (angle) =>
        polar(angle + start, (area.rx - radius) * out, (area.ry - radius) * out)
      );
    places = [...ring(outer, 1), ...ring(inner, inner > 1 ? 0.38 : 0)];
  }
  places.forEach(([x, y], i) =>
    portion(
      pen.at(
        x + random.about(6),
        y + random.about(6),
        random.about(0.3),
        (radius / PORTION) * random.between(0.95, 1.03)
      ),
      i
    )
  );
}

/** Long portions side by side, leaning a little. Each is drawn along its own x axis. */
export function inRow(pen: Pen, area: Area, count: number, portion: Portion): void {
  const { random } = pen;
  const boxy = isBoxy(area);
  const lean = random.pick([-1, 1]) * (boxy ? 0.13 : 0.45);
  const row = boxy ? pen : pen.at(0, 0, lean);
  const half = (boxy ? area.rx * 0.95 : (area.rx + area.ry) * 0.43) * (1 - 1 / count);
  along(count, (t) => t * 2 - 1).forEach((t, i) => {
    const length = area.ry * (boxy ? 0.88 : 0.9 - t * t * 0.2);
    portion(
      row.at(
        t * half,
        random.about(10),
        Math.PI / 2 + (boxy ? lean : 0) + random.about(0.04),
        length / PORTION
      ),
      i
    );
  });
}

/** Slices that lean on each other, in two rows. */
export function shingled(pen: Pen, area: Area, perRow: number, portion: Portion): void {
  const boxy = isBoxy(area);
  const rows = pen.at(0, 0, boxy ? 0 : pen.random.about(0.5));
  const half = area.rx * (boxy ? 0.68 : 0.56);
  for (const side of [-1, 1]) {
    along(perRow, (t) => 1 - t * 2).forEach((t, i) => {
      const y = side * area.ry * (boxy ? 0.47 : 0.45 - t * t * 0.1);
      portion(
        rows.at(
          t * half,
          y,
          pen.random.about(0.08) + (boxy ? 0.08 : -t * side * 0.2),
          (area.ry * (boxy ? 0.46 : 0.43)) / PORTION
        ),
        i
      );
    });
  }
}
