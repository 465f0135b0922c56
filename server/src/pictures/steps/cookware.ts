import { INK, lighten, mix, shade, WHITE } from '../canvas/color';
import {
  along,
  arc,
  around,
  dot,
  move,
  oval,
  points,
  polar,
  ribbon,
  slab,
  spine,
  tapered,
  times,
  type Curve,
} from '../canvas/geometry';
import type { Pen } from '../canvas/pen';
import { circle, edgeOf, grow, type Area } from '../scene/area';
import { CHINA, GLASS, handles, hollow, inked, type Holder } from '../scene/containers';
import { STEEL, WOOD } from '../scene/utensils';

const IRON = '#45444b';
const HEAT = '#ff9a3c';

/** A gas ring, showing round a pan of this radius. */
export function burner(pen: Pen, radius: number): void {
  inked(
    pen,
    around(4, (angle) =>
      move(slab(40, 11, 4), ...polar(angle + Math.PI / 4, radius + 30), angle + Math.PI / 4)
    ),
    IRON,
    4
  );
  const flames = (length: number, width: number): Curve[] =>
    around(36, (angle) =>
      move(ribbon(spine(length, 4, 0, 5), tapered(width)), ...polar(angle, radius), angle)
    );
  pen.fill(flames(36, 15), HEAT);
  pen.fill(flames(22, 9), '#ffd966');
}

export const pan: Holder = (pen, _theme, filling) => {
  const handle = pen.at(0, 0, pen.random.pick([0.3, Math.PI - 0.3]));
  inked(handle, move(slab(50, 19, 4), 280, 0), STEEL, 8);
  inked(handle, move(slab(110, 28, 14), 415, 0), shade(WOOD, 0.25), 10);
  filling(pen, { ...grow(hollow(pen, circle(258), 11, '#6a6970', IRON), -8), unlined: true });
};

export const pot: Holder = (pen, { glaze }, filling) => {
  handles(pen, 262, glaze);
  filling(pen, { ...grow(hollow(pen, circle(254), 18, glaze, '#f6ecd6'), -4), unlined: true });
};

export const mixingBowl: Holder = (pen, { glaze }, filling) => {
  const room = hollow(pen, circle(262), 16, lighten(glaze, 0.3), CHINA);
  pen.outline(edgeOf(room, -12), shade(CHINA, 0.06), 14);
  filling(pen, { ...grow(room, -22), unlined: true });
};

export const glassBowl: Holder = (pen, _theme, filling) => {
  filling(pen, { ...grow(hollow(pen, circle(258), 16, GLASS, '#f1f8f6'), -10), unlined: true });
};

export const colander: Holder = (pen, _theme, filling) => {
  handles(pen, 258, STEEL);
  const room = hollow(pen, circle(254), 14, STEEL, lighten(STEEL, 0.1));
  pen.fill(
    [212, 186, 150, 110].flatMap((out) =>
      around(out / 6, (angle) => dot(...polar(angle + out, out), 5))
    ),
    shade(STEEL, 0.45)
  );
  filling(pen, { ...grow(room, -42), unlined: true });
  pen.solid(
    times(7, () => dot(...polar(pen.random.angle(), pen.random.between(285, 330), 250), 9, 12)),
    '#bfe3f2',
    { lift: 2, edge: 1 }
  );
};

export const tray: Holder = (pen, _theme, filling) => {
  const room = hollow(pen, { rx: 335, ry: 228, power: 12 }, 14, '#8d9096', '#686b72');
  pen.solid(slab(room.rx - 2, room.ry - 2, 4), '#f0dfbc', {
    round: 0,
    gloss: 0,
    lift: 2,
    edge: 0.6,
  });
  filling(pen, { ...grow(room, -8), power: 7, unlined: true });
};

export function board(pen: Pen): Area {
  inked(pen, slab(352, 226, 22), '#e8c08a', 12);
  pen.line(
    along(9, (t) =>
      move(spine(pen.random.between(150, 290), 0, 4), pen.random.about(40), t * 380 - 190)
    ),
    shade('#e8c08a', 0.12),
    2.5,
    0.7
  );
  pen.outline(slab(332, 206, 16), shade('#e8c08a', 0.16), 4);
  return { rx: 320, ry: 195, power: 8 };
}

/** Cling film or a glass lid, with steam beading on it. */
export function cover(pen: Pen, radius: number): void {
  pen.fill(oval(radius), WHITE, 0.2);
  pen.outline(oval(radius), WHITE, 7, 0.7);
  pen.fill(
    [
      ribbon(arc(3.3, 4.6, radius * 0.82), tapered(15)),
      ribbon(arc(0.3, 1.1, radius * 0.84), tapered(8)),
    ],
    WHITE,
    0.6
  );
  pen.fill(
    times(26, () =>
      dot(
        ...polar(pen.random.angle(), radius * pen.random.between(0.5, 0.92)),
        pen.random.between(2.5, 6)
      )
    ),
    WHITE,
    0.6
  );
}

function dial(pen: Pen, radius: number): void {
  inked(pen, oval(radius), STEEL, 3);
  pen.line([[0, 0], polar(pen.random.between(-2.4, 0), radius * 0.75)], INK, 5);
}

export function microwave(pen: Pen, color: string, inside: (pen: Pen) => void): void {
  inked(pen, slab(368, 222, 20), mix(color, WHITE, 0.8), 14);
  const door = pen.at(-66, 0);
  inked(door, slab(280, 200, 14), IRON);
  door.blush(slab(262, 184, 10), '#fff3c9', '#e8b565');
  inside(door.at(0, 0, 0, 0.68));
  const panel = pen.at(290, 0);
  inked(panel, move(slab(54, 28, 5), 0, -158), '#26332e');
  panel.line(
    [-12, 0, 12].map((y) => move(spine(34, 0, 7, 8), 0, y - 158)),
    '#8ff0b4',
    3.5
  );
  dial(panel.at(0, -58), 42);
  dial(panel.at(0, 50), 42);
  inked(panel, move(slab(50, 22, 8), 0, 152), color);
}

export function oven(pen: Pen, color: string, inside: (pen: Pen) => void): void {
  inked(pen, slab(362, 272, 16), mix(color, WHITE, 0.8), 14);
  for (const x of [-270, -180, 180, 270]) dial(pen.at(x, -214), 27);
  inked(pen, move(slab(80, 22, 5), 0, -214), '#33261f');
  pen.line(move(spine(52, 0, 0, 2), 0, -214), HEAT, 9);
  const door = pen.at(0, 40);
  inked(door, slab(338, 210, 12), IRON);
  door.blush(slab(318, 192, 10), '#f6b25a', '#a8431c');
  door.line(
    along(13, (t) => points(t * 570 - 285, -182, t * 570 - 285, 182)),
    '#6b3a1e',
    4,
    0.6
  );
  door.line(
    [-176, 176].map((y) => points(-300, y, 300, y)),
    '#ffe08a',
    7
  );
  inside(door.at(0, 0, 0, 0.78));
}
