import { lighten, mix, shade, WHITE } from '../canvas/color';
import {
  arc,
  blob,
  dot,
  move,
  oval,
  points,
  polar,
  ribbon,
  scaled,
  sector,
  tapered,
  times,
  TURN,
  type Curve,
} from '../canvas/geometry';
import type { Pen } from '../canvas/pen';
import type { Shape } from '../vocabulary';
import { dress, piece, skinOf, type Food, type Piece } from './piece';

const RADIUS = 40;

/** Draws what a cut shows, over a whole turn or half of one. */
type Core = (pen: Pen, food: Food, sweep: number) => void;

const spokes = <T>(perTurn: number, sweep: number, make: (angle: number) => T): T[] =>
  times((perTurn * sweep) / TURN, (i) => make(((i + 0.5) * TURN) / perTurn));

const face = (radius: number, sweep: number): Curve =>
  sweep < TURN
    ? [
        ...arc(0, sweep, radius),
        ...points(-radius, -3, -radius * 0.8, -3, radius * 0.8, -3, radius, -3),
      ]
    : oval(radius);

const segments = (count: number, sweep: number, gap: number, radius: number): Curve[] =>
  spokes(count, sweep, (angle) =>
    move(
      sector(angle - Math.PI / count + 0.06, angle + Math.PI / count - 0.06, radius),
      ...polar(angle, gap)
    )
  );

const seeds = (count: number, sweep: number, out: number): Curve[] =>
  spokes(count, sweep, (angle) => dot(...polar(angle, out), 4.2, 2.2, angle));

const heart: Core = (pen, { color }, sweep) => pen.fill(face(17, sweep), lighten(color, 0.3), 0.7);

const layers: Core = (pen, { color, skin }, sweep) =>
  pen.line(
    [10, 19, 28].map((radius) => arc(0, sweep, radius)),
    skin ?? shade(color, 0.2),
    2,
    0.7
  );

const pips: Core = (pen, { color }, sweep) => {
  pen.fill(face(23, sweep), shade(color, 0.08));
  pen.fill(seeds(8, sweep, 15), lighten(color, 0.6));
};

const CORES: Partial<Record<Shape, Core>> = {
  root: heart,
  bulb: layers,
  scallion: layers,
  cabbage: layers,
  long: pips,
  aubergine: pips,
  tomato(pen, { color }, sweep) {
    pen.fill(segments(4, sweep, 7, 23), shade(color, 0.22));
    pen.fill(seeds(8, sweep, 20), '#f9cf62');
  },
  citrus(pen, { color }, sweep) {
    pen.fill(face(35, sweep), mix(color, WHITE, 0.75));
    pen.fill(segments(8, sweep, 3.5, 28), color);
  },
  lotus(pen, { color }, sweep) {
    pen.fill(
      spokes(8, sweep, (angle) => dot(...polar(angle, 22), 9.5, 6, angle)),
      shade(color, 0.5)
    );
  },
  corn(pen, { color }, sweep) {
    pen.line(
      spokes(14, sweep, (angle) => [polar(angle, 20), polar(angle, 38)]),
      shade(color, 0.3),
      2
    );
    pen.fill(face(21, sweep), mix(color, WHITE, 0.65));
  },
  sausage(pen, { color }, sweep) {
    pen.fill(
      spokes(10, sweep, (angle) =>
        dot(...polar(angle, pen.random.between(6, 28)), 4, 2.6, angle * 3)
      ),
      lighten(color, 0.6),
      0.8
    );
  },
};

function cutFace(pen: Pen, food: Food, sweep: number): void {
  const squash = pen.random.between(0.86, 1);
  const shape = scaled(face(RADIUS + 2, sweep), 1, squash + 0.06);
  pen.solid(shape, skinOf(food), { gloss: 0, round: 0.3 });
  pen.solid(scaled(face(RADIUS - 3, sweep), 1, squash + 0.05), food.color, {
    gloss: 0,
    round: 0,
    lift: 0,
    edge: 0,
  });
  CORES[food.shape]?.(pen, food, sweep);
  dress(pen.at(0, sweep < TURN ? 17 : 0), food, 29, sweep < TURN ? 15 : 27);
  pen.gloss(shape, 0.45);
}

export const disc: Piece = piece(40, 42, (pen, food) => cutFace(pen, food, TURN));

export const halfMoon: Piece = piece(34, 48, (pen, food) =>
  cutFace(pen.at(0, -18, 0, 1.15), food, Math.PI)
);

export const hoop = piece(28, 36, (pen, food) => {
  const loop = blob(pen.random, 31, 26, 0.06, 9);
  pen.strands([...loop.slice(-1), ...loop, ...loop.slice(0, 1)], food.color, 11);
});

/** Of an onion. */
export const sliver = piece(24, 44, (pen, food) => {
  const arcs = times(pen.random.pick([1, 2, 2]), (i) =>
    move(ribbon(arc(0.4, 2.7, 46 - i * 14, 38 - i * 14), tapered(6.5, 0.4)), 0, -22)
  );
  pen.solid(arcs, food.color, { round: 0.7, lift: 2.5, edge: 1, side: food.skin ?? undefined });
});

export const halfEgg = piece(50, 60, (pen, food) => {
  const shape = oval(60, 46).map(([x, y]) => [x, y * (1 - x / 420)] as const);
  pen.solid(shape, food.coat ? mix(food.color, food.coat, 0.3) : '#fffaf0', {
    gloss: 0,
    round: 0.25,
  });
  pen.fill(scaled(shape, 0.86), '#fffcf4');
  pen.at(-8, 0).blush(oval(27), '#f28f14', '#fbcb4a');
  pen.at(-8, 0).gloss(oval(20), 0.55);
});
