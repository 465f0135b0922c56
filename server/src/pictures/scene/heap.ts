import { average, brightness, lighten, shade, WHITE } from '../canvas/color';
import {
  arc,
  blob,
  distance,
  dot,
  move,
  polar,
  ribbon,
  roughen,
  spine,
  tapered,
  times,
  type Point,
} from '../canvas/geometry';
import type { Pen } from '../canvas/pen';
import type { Random } from '../canvas/random';
import { bulkOf } from '../food/dish';
import type { Food, Piece } from '../food/piece';
import { pieceOf } from '../food/pieceOf';
import {
  edgeOf,
  grow,
  onEdge,
  reach,
  shrink,
  sizeOf,
  somewhereIn,
  spread,
  type Area,
} from './area';

interface Placed {
  food: Food;
  piece: Piece;
  at: Point;
  radius: number;
}

const TRIES = 8;

/** Of a few places, the one farthest from its neighbours, and from its own kind above all. */
function roomiest(random: Random, area: Area, food: Food, radius: number, placed: Placed[]): Point {
  let best: Point = [0, 0];
  let mostRoom = -1;
  for (let i = 0; i < TRIES; i++) {
    const at = somewhereIn(random, area);
    let room = Infinity;
    for (const other of placed) {
      room = Math.min(
        room,
        (distance(at, other.at) / (radius + other.radius)) * (other.food === food ? 0.8 : 1)
      );
    }
    if (room > mostRoom) [best, mostRoom] = [at, room];
  }
  return best;
}

/** Any angle that keeps a long piece inside, or else along the wall. */
function fittingAngle(random: Random, area: Area, [x, y]: Point, length: number): number {
  const angle = random.angle();
  const [dx, dy] = polar(angle, length * 0.9);
  if (Math.max(reach(area, [x + dx, y + dy]), reach(area, [x - dx, y - dy])) < 1) return angle;
  const slope = (value: number, radius: number): number =>
    (Math.sign(value) * Math.abs(value / radius) ** (area.power - 1)) / radius;
  return (
    Math.atan2(slope(y, area.ry), slope(x, area.rx)) +
    random.pick([-1, 1]) * (Math.PI / 2) +
    random.about(0.2)
  );
}

/** Small pieces settle on large ones, but a whole portion is laid on top. */
const prominence = ({ piece }: Placed): number => (piece.radius > 50 ? 1.2 : -piece.radius / 130);

/** One layer of pieces, which covers about the fraction `cover` of the area. */
export function strew(pen: Pen, area: Area, foods: Food[], cover: number, scale = 1): void {
  const { random } = pen;
  // Small pieces are drawn on top, where a little of them goes a long way.
  const share = (food: Food): number =>
    bulkOf([food]) ** (food.shape === 'bulb' ? 0.6 : 0.7) * Math.min(42, pieceOf(food).radius);
  const total = foods.reduce((sum, food) => sum + share(food), 0) || 1;
  const placed: Placed[] = [];
  for (const food of [...foods].sort((a, b) => pieceOf(b).radius - pieceOf(a).radius)) {
    const piece = pieceOf(food);
    const radius = piece.radius * scale;
    const count = (sizeOf(area) * cover * share(food)) / total / (Math.PI * radius ** 2);
    const within = grow(
      area,
      -Math.max(radius * 0.88, Math.min(piece.length * scale * 0.5, area.ry * 0.25))
    );
    times(Math.max(1, count), () =>
      placed.push({ food, piece, radius, at: roomiest(random, within, food, radius, placed) })
    );
  }
  const layered = placed.map((one) => ({
    ...one,
    height: random.between(0, 1) - reach(area, one.at) * 0.7 + prominence(one),
  }));
  for (const { food, piece, at } of layered.sort((a, b) => a.height - b.height)) {
    const color = random.pick([food.color, lighten(food.color, 0.1), shade(food.color, 0.06)]);
    const angle = fittingAngle(random, grow(area, 8), at, piece.length * scale);
    piece.draw(pen.at(...at, angle, scale * random.between(0.88, 1.12)), { ...food, color });
  }
}

export const colorOf = (foods: Food[]): string =>
  average(foods.map(({ color, grams }) => ({ color, weight: grams })));

/** A generous pile: a layer in shadow, and a lit one over it. */
export function heap(pen: Pen, area: Area, foods: Food[], depths: string, scale = 1): void {
  pen.fill(roughen(pen.random, edgeOf(area, -9, 30), 5), depths);
  strew(
    pen.rough(),
    grow(area, -3),
    foods.map((food) => ({
      ...food,
      browned: false,
      coat: null,
      color: shade(food.color, brightness(food.color) > 0.75 ? 0.13 : 0.22),
    })),
    0.9,
    scale * 1.12
  );
  strew(pen, grow(area, -Math.min(14, area.ry / 12)), foods, 0.92, scale);
}

/** The surface of a soup or a sauce. */
export function pool(pen: Pen, area: Area, color: string): void {
  const { random } = pen;
  const edge = edgeOf(area, 2);
  pen.fill(edge, shade(color, 0.26));
  pen.at(3, 4).blush(edgeOf(area, -5), lighten(color, 0.13), shade(color, 0.07));
  const ripples = spread(random, shrink(area, 0.82), 85).map(([x, y]) =>
    move(ribbon(spine(random.between(16, 34), 12), tapered(4)), x, y, random.angle())
  );
  pen.fill(ripples, lighten(color, 0.35), 0.5);
  pen.fill(
    ribbon(
      times(8, (i) => onEdge(shrink(area, 0.92), 3.5 + i * 0.11)),
      tapered(4)
    ),
    WHITE,
    0.4
  );
}

export function droplets(pen: Pen, area: Area, color: string, count: number): void {
  const drops = times(count, () =>
    dot(...somewhereIn(pen.random, shrink(area, 0.92)), pen.random.between(3, 9))
  );
  pen.fill(drops, color, 0.55);
  pen.outline(drops, lighten(color, 0.6), 1.2, 0.6);
}

/** Sauce that has settled over and between the pieces. */
export function puddles(pen: Pen, area: Area, color: string, spacing: number): void {
  const { random } = pen;
  const places = spread(random, shrink(area, 0.8), spacing, 0.45);
  pen.fill(
    places.map(([x, y]) => move(blob(random, 44, 27, 0.35, 9), x, y, random.angle())),
    color,
    0.88
  );
  pen.fill(
    places.map(([x, y]) => move(ribbon(arc(3.4, 4.7, 15), tapered(2.2)), x, y)),
    WHITE,
    0.45
  );
}
