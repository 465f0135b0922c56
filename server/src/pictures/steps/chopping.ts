import { points, type Point } from '../canvas/geometry';
import type { Pen } from '../canvas/pen';
import type { Food } from '../food/piece';
import { pieceOf, uncutPieceOf } from '../food/pieceOf';
import { strew } from '../scene/heap';
import { knife } from '../scene/utensils';
import { board } from './cookware';

/** Where the piles lie, and their radii, by how many there are. */
const PILES: { places: Point[]; rx: number; ry: number }[] = [
  { places: points(60, -30), rx: 220, ry: 150 },
  { places: points(-135, -30, 165, -30), rx: 145, ry: 145 },
  { places: points(-205, -20, 5, -45, 212, -20), rx: 105, ry: 135 },
  { places: points(-175, -100, 165, -100, -175, 85, 75, 45), rx: 125, ry: 88 },
  { places: points(-212, -100, 0, -100, 212, -100, -195, 85, 35, 55), rx: 100, ry: 86 },
];

/** What will melt into the dish is still to be seen on the board. */
const asCut = (food: Food): Food =>
  food.cut === 'hidden' || food.cut === 'mashed'
    ? { ...food, cut: food.grams > 90 ? 'dice' : 'minced' }
    : food;

export function drawChopping(pen: Pen, foods: Food[]): void {
  const shown = [...foods]
    .sort((a, b) => b.grams - a.grams)
    .slice(0, PILES.length)
    .map(asCut);
  const { places, rx, ry } = PILES[shown.length - 1];
  board(pen);
  shown.forEach((food, i) => {
    const pile = pen.at(...places[i]);
    const size = Math.min(1, 0.55 + Math.sqrt(food.grams) / 30);
    const uncut = uncutPieceOf(food);
    const piece = pieceOf(food);
    if (uncut && uncut !== piece && food.cut !== 'whole') {
      const alone = shown.length === 1;
      uncut.draw(
        pile.at(
          alone ? -280 : -rx * 0.45,
          alone ? 10 : -ry * 0.42,
          alone ? -1.3 : -0.6,
          alone ? 1.5 : Math.min(1.2, (rx * 0.85) / uncut.length)
        ),
        food
      );
    }
    const scale = Math.min(shown.length > 2 ? 1 : 1.25, (ry * 1.05) / piece.length);
    strew(
      pile.at(10, 14),
      { rx: rx * size, ry: ry * size, power: 2.3 },
      [food],
      piece.radius > 50 ? 0.9 : 1.35,
      scale
    );
  });
  knife(pen.at(-20, 190, -0.13, 0.92));
}
