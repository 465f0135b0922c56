import { INK, lighten, mix, shade, WHITE } from '../canvas/color';
import {
  along,
  around,
  dot,
  move,
  points,
  rounded,
  slab,
  spine,
  type Curve,
} from '../canvas/geometry';
import type { Pen } from '../canvas/pen';
import type { Container } from '../vocabulary';
import { circle, edgeOf, grow, onEdge, type Area, type Filling } from './area';
import type { Theme } from './table';

export const CHINA = '#fffdf7';
export const GLASS = '#e4f1f1';

export type Holder = (pen: Pen, theme: Theme, filling: Filling) => void;

export function inked(pen: Pen, shapes: Curve | Curve[], color: string, lift = 0): void {
  if (lift > 0) pen.shadow(shapes, lift, 0.17);
  pen.fill(shapes, color);
  pen.outline(shapes, INK, 3);
}

/** An open vessel from above: its rim, its inner wall and its floor. Returns the room for food. */
export function hollow(pen: Pen, outer: Area, rim: number, rimColor: string, inside: string): Area {
  const mouth = grow(outer, -rim);
  const room = grow(mouth, -12);
  inked(pen, edgeOf(outer), rimColor, 14);
  pen.fill(edgeOf(mouth), shade(inside, 0.13));
  pen.at(5, 6).fill(edgeOf(mouth, -8), inside);
  pen.outline(edgeOf(mouth), shade(rimColor, 0.4), 1.6, 0.7);
  pen.line(
    along(10, (t) => onEdge(grow(outer, -rim / 2), 3.5 + t * 0.8)),
    WHITE,
    Math.min(5, rim * 0.35),
    0.55
  );
  return room;
}

export function handles(pen: Pen, at: number, color: string): void {
  for (const side of [-1, 1]) {
    const handle = pen.at(side * at, 0);
    inked(handle, slab(48, 82, 20), color, 10);
    handle.fill(move(slab(8, 50, 6), side * 24, 0), shade(color, 0.35));
  }
}

/** A strip of tape with a name and a date scribbled on it. */
export function drawLabel(pen: Pen, ink: string): void {
  pen.solid(slab(74, 32, 4), CHINA, { round: 0, gloss: 0, lift: 2 });
  pen.line([move(spine(52, 0, 3, 9), 0, -10), move(spine(30, 0, 3, 7), -22, 11)], ink, 4);
}

const RIM_PATTERNS: ((pen: Pen, middle: Area, color: string) => void)[] = [
  (pen, middle, color) => pen.outline([edgeOf(middle, 5), edgeOf(middle, -4)], color, 3.5),
  (pen, middle, color) =>
    pen.fill(
      around(36, (angle) => dot(...onEdge(middle, angle), 5.5)),
      color
    ),
  (pen, middle, color) =>
    pen.line(
      around(44, (angle) => [onEdge(grow(middle, -7), angle), onEdge(grow(middle, 7), angle)]),
      color,
      5
    ),
  (pen, middle, color) =>
    pen.outline(
      around(56, (angle, i) => onEdge(grow(middle, i % 2 ? 10 : -10), angle)),
      color,
      4
    ),
  () => undefined,
];

const bowl: Holder = (pen, { glaze }, filling) => {
  const [body, pattern] = pen.random.chance(0.5) ? [CHINA, glaze] : [glaze, mix(glaze, WHITE, 0.7)];
  const room = hollow(pen, circle(288), 28, body, CHINA);
  pen.random.pick(RIM_PATTERNS)(pen, circle(274), pattern);
  filling(pen, room);
};

function lid(pen: Pen, area: Area, color: string): void {
  const side = pen.random.pick([-1, 1]);
  const aside = pen.at(side * 105, pen.random.pick([-60, 60]), side * 0.16);
  inked(aside, edgeOf(area), color, 7);
  aside.outline(edgeOf(area, -22), shade(color, 0.18), 6);
}

const tub: Holder = (pen, { glaze }, filling) => {
  const outer = circle(280);
  lid(pen, outer, lighten(glaze, 0.25));
  inked(pen.at(0, 0, pen.random.pick([0.6, 2.5, -0.6])), move(slab(36, 44, 14), 276, 0), CHINA, 6);
  const room = hollow(pen, outer, 18, CHINA, CHINA);
  pen.outline(edgeOf(outer, -9), glaze, 2, 0.35);
  filling(pen, room);
};

const BOX: Area = { rx: 322, ry: 256, power: 6 };

const BOXES: ((pen: Pen, glaze: string) => Area)[] = [
  function enamel(pen, glaze) {
    lid(pen, BOX, CHINA);
    return hollow(pen, BOX, 13, glaze, CHINA);
  },
  function clipped(pen, glaze) {
    const clips = [
      move(slab(110, 20, 8), 0, -BOX.ry),
      move(slab(110, 20, 8), 0, BOX.ry),
      move(slab(20, 86, 8), -BOX.rx, 0),
      move(slab(20, 86, 8), BOX.rx, 0),
    ];
    inked(pen, clips, lighten(glaze, 0.25), 6);
    return hollow(pen, BOX, 18, GLASS, '#f2f8f5');
  },
  function lidded(pen, glaze) {
    lid(pen, BOX, lighten(glaze, 0.25));
    return hollow(pen, BOX, 18, CHINA, CHINA);
  },
  function bentwood(pen) {
    return hollow(pen, { ...BOX, rx: 335, power: 3.4 }, 16, '#d9a866', '#f1d9ab');
  },
];

const box: Holder = (pen, { glaze }, filling) => {
  const askew = pen.at(0, 0, pen.random.about(0.06));
  filling(askew, pen.random.pick(BOXES)(askew, glaze));
};

const dish: Holder = (pen, { glaze }, filling) => {
  const askew = pen.at(0, 0, pen.random.about(0.09));
  const outer = { rx: 328, ry: 258, power: pen.random.pick([2.4, 7, 7]) };
  handles(askew, outer.rx, glaze);
  filling(askew, hollow(askew, outer, 22, glaze, '#fbf1dc'));
};

/** From the side, since from above a jar is only a small bowl. */
const jar: Holder = (pen, { glaze }, filling) => {
  const body = { rx: 228, ry: 232, power: 5 };
  const glass = pen.at(0, 44);
  inked(pen, move(slab(176, 34, 4), 0, -196), GLASS);
  inked(glass, edgeOf(body), GLASS, 14);
  filling(glass.at(0, 8), { rx: 212, ry: 208, power: 5, upright: true });
  glass.line(points(-186, -120, -194, -20, -188, 90), WHITE, 17, 0.5);
  glass.line([points(-184, 126, -180, 146), points(190, -110, 196, -40, 195, 10)], WHITE, 10, 0.42);
  glass.outline(edgeOf(body, -8), WHITE, 9, 0.4);
  glass.outline(edgeOf(body), INK, 3);
  const metal = pen.random.pick([glaze, glaze, '#dcb558']);
  const top = pen.at(0, -238);
  inked(top, slab(194, 32, 7), metal, 5);
  top.line(
    along(17, (t) => points(t * 344 - 172, -6, t * 344 - 172, 20)),
    shade(metal, 0.22),
    5
  );
  top.line(points(-176, -19, 176, -19), lighten(metal, 0.5), 6);
};

const bag: Holder = (pen, { glaze }, filling) => {
  const flat = pen.at(0, 0, pen.random.about(0.07));
  const film = rounded(
    points(-292, -272, 292, -272, 284, 0, 296, 272, 0, 280, -296, 272, -284, 0),
    9
  );
  inked(flat, film, '#eef6f7', 10);
  filling(flat.at(0, 38), { rx: 270, ry: 224, power: 5, unlined: true });
  flat.fill(film, WHITE, 0.08);
  flat.fill(
    [
      points(-250, -60, -240, -160, -110, -176, -200, -130),
      points(262, 90, 250, 236, 110, 250, 216, 206),
      points(-262, 150, -210, 226, -150, 250, -256, 250),
    ],
    WHITE,
    0.55
  );
  flat.line(
    [points(-200, 10, -130, -90, -20, -150), points(90, 170, 170, 110, 215, 30)],
    WHITE,
    13,
    0.25
  );
  flat.line(
    [-232, -216].map((y) => points(-286, y, 286, y)),
    glaze,
    7
  );
  inked(flat, move(slab(27, 23, 6), pen.random.pick([-225, 225]), -224), glaze, 4);
  drawLabel(flat.at(pen.random.pick([-165, 165]), 212, pen.random.about(0.08)), glaze);
};

export const HOLDERS: Record<Container, Holder> = { box, tub, bowl, dish, jar, bag };
