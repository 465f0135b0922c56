import { INK, lighten, shade, WHITE } from '../canvas/color';
import {
  along,
  around,
  dot,
  mirrored,
  move,
  oval,
  points,
  polar,
  ribbon,
  rounded,
  sector,
  slab,
  spine,
} from '../canvas/geometry';
import type { Pen } from '../canvas/pen';
import { CHINA, inked } from './containers';

export const WOOD = '#d9a566';
export const STEEL = '#d3d8dc';

// Each lies along the x axis, with its working end at the origin.

export function spoon(pen: Pen, color = WOOD): void {
  inked(
    pen,
    mirrored(points(-52, -14, -34, -40, 14, -40, 50, -12, 76, -8, 200, -11, 320, -15, 334, -8)),
    color,
    7
  );
  pen.fill(dot(-6, 0, 33, 25), shade(color, 0.13));
  pen.line(points(110, -3, 300, -6), lighten(color, 0.4), 4);
}

export function fork(pen: Pen): void {
  const outline = points(
    -62,
    -2,
    -62,
    -7,
    -4,
    -7,
    -4,
    -14,
    -60,
    -18,
    -60,
    -27,
    20,
    -31,
    50,
    -8,
    90,
    -7,
    300,
    -17,
    322,
    -9
  );
  inked(pen, mirrored(outline), STEEL, 6);
  pen.line(points(120, -2, 290, -7), WHITE, 4, 0.8);
}

export function chopsticks(pen: Pen, color: string): void {
  for (const side of [-1, 1]) {
    const stick = pen.at(150, side * 13, side * 0.03);
    stick.solid(
      ribbon(spine(215, 0, 0, 14), (t) => 4 + t * 5),
      WOOD,
      { lift: 6, gloss: 0 }
    );
    stick.solid(move(slab(48, 9, 3), 168, 0), color, { lift: 0, gloss: 0 });
  }
}

export function knife(pen: Pen): void {
  inked(pen, rounded(points(0, -26, 270, -26, 270, 40, 130, 38, 50, 16), 5), STEEL, 7);
  pen.line(points(34, -4, 110, 26, 262, 29), WHITE, 6, 0.85);
  inked(pen, move(slab(84, 20, 9), 352, -7), '#4a3327', 7);
  pen.fill(
    along(3, (t) => dot(305 + t * 96, -7, 4.5)),
    STEEL
  );
}

export function whisk(pen: Pen): void {
  const wires = [48, 31, 12].map((half) =>
    mirrored(points(-70, -half * 0.5, -30, -half * 1.15, 50, -half * 0.7, 130, -4))
  );
  pen.outline(wires, shade(STEEL, 0.5), 6);
  pen.outline(wires, STEEL, 3);
  inked(pen, move(slab(95, 15, 8), 215, 0), WOOD, 8);
}

export function timer(pen: Pen, color: string): void {
  inked(pen, move(slab(16, 14, 4), 0, -82), STEEL);
  inked(pen, oval(78), color, 10);
  inked(pen, oval(60), CHINA);
  pen.fill(sector(-Math.PI / 2, 0.5, 50), color, 0.35);
  pen.line(
    around(12, (angle) => [polar(angle, 45), polar(angle, 52)]),
    INK,
    2.5
  );
  pen.line([[0, 0], polar(0.5, 40)], INK, 6);
}

export function steam(pen: Pen): void {
  for (const x of [-90, 10, 105]) {
    const wisp = pen.at(x, pen.random.between(-110, -50), Math.PI / 2 + 0.15);
    wisp.fill(
      ribbon(spine(105, 0, 20, 10), (t) => 13 * Math.sin(t * Math.PI)),
      WHITE,
      0.38
    );
  }
}
