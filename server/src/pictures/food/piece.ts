import { mix, shade, stain } from '../canvas/color';
import { blob, move, times, type Curve } from '../canvas/geometry';
import type { Finish, Pen } from '../canvas/pen';
import type { Cut, Shape } from '../vocabulary';

/** An ingredient as it looks at one moment of the cooking. */
export interface Food {
  id: string;
  shape: Shape;
  /** Null when it is used as it comes. */
  cut: Cut | null;
  grams: number;
  color: string;
  skin: string | null;
  cooked: boolean;
  /** Fried, grilled or roasted. */
  browned: boolean;
  /** The sauce that clings to it. */
  coat: string | null;
}

export type Draw = (pen: Pen, food: Food) => void;

/** One piece of a food, or one small cluster of it, about the pen's origin. */
export interface Piece {
  /** Of a circle that covers as much. */
  radius: number;
  /** How far it reaches along the x axis. */
  length: number;
  draw: Draw;
}

export const piece = (radius: number, length: number, draw: Draw): Piece => ({
  radius,
  length,
  draw,
});

export const resized = (original: Piece, scale: number): Piece =>
  piece(original.radius * scale, original.length * scale, (pen, food) =>
    original.draw(pen.at(0, 0, 0, scale), food)
  );

export const skinOf = (food: Food): string => food.skin ?? shade(food.color, 0.12);

/** The same food seen from its outside. */
export const unpeeled = (food: Food): Food => ({ ...food, color: food.skin ?? food.color });

export const crustOf = (color: string): string =>
  mix(stain(color, '#c8660f', 0.85), '#a04a0a', 0.4);

/** Browning and clinging sauce, within `rx` and `ry` of the origin. */
export function dress(pen: Pen, food: Food, rx: number, ry: number): void {
  const { random } = pen;
  const patches = (count: number, size: number, within: number): Curve[] =>
    times(count, () =>
      move(
        blob(
          random,
          rx * size * random.between(0.5, 1.2),
          ry * size * random.between(0.4, 0.8),
          0.35,
          7
        ),
        random.about(rx * within),
        random.about(ry * within),
        random.about(0.5)
      )
    );
  if (food.browned) {
    pen.glow(
      random.about(rx * 0.2),
      random.about(ry * 0.2),
      rx * 1.1,
      ry * 1.1,
      crustOf(food.color),
      random.between(0.25, 0.65)
    );
    pen.fill(patches(6, 0.17, 0.7), shade(crustOf(food.color), 0.25), 0.4);
  }
  if (food.coat && random.chance(0.75)) pen.fill(patches(2, 0.55, 0.38), food.coat, 0.4);
}

/** A solid piece with its browning, its sauce and the gloss over both. */
export function morsel(
  pen: Pen,
  food: Food,
  shape: Curve,
  [rx, ry]: [number, number],
  finish: Finish = {}
): void {
  pen.solid(shape, food.color, { ...finish, gloss: 0 });
  dress(pen, food, rx, ry);
  pen.gloss(shape, finish.gloss ?? (food.coat ? 0.62 : 0.42));
}

/** Copies of a small shape, lying side by side in a sunflower's spiral. */
export const cluster = (pen: Pen, count: number, spacing: number, shape: () => Curve): Curve[] =>
  times(count, (i) => {
    const out = spacing * 0.6 * Math.sqrt(i + 0.3);
    return move(
      shape(),
      Math.cos(i * 2.4) * out,
      Math.sin(i * 2.4) * out,
      pen.random.angle(),
      pen.random.between(0.88, 1.1)
    );
  });
