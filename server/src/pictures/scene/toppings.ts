import { along, roughen, type Point } from '../canvas/geometry';
import { Pen } from '../canvas/pen';
import { type Food } from '../food/piece';
import { pieceOf } from '../food/pieceOf';
import { onEdge, shrink, type Area } from './area';
import { strew } from './heap';

/** The finishing scatter, thickest in the middle. */
export function sprinkle(pen: Pen, area: Area, garnishes: Food[], amount = 1): void {
  const shown = garnishes.slice(0, 4).sort((a, b) => pieceOf(b).radius - pieceOf(a).radius);
  for (const food of shown) {
    if (food.shape === 'citrus') {
      for (const turn of [0.5, 0.85])
        pieceOf(food).draw(pen.at(...onEdge(shrink(area, 0.76), turn), turn * 2 + 1, 1.3), food);
    } else if (food.shape === 'paste' || food.shape === 'liquid' || food.shape === 'oil') {
      drizzle(pen, shrink(area, 0.62), food.color);
    } else {
      const cover = (food.shape === 'seed' ? 0.34 : 0.15) * amount;
      strew(pen, shrink(area, 0.8), [food], cover / Math.sqrt(shown.length), 1.08);
    }
  }
}

function drizzle(pen: Pen, area: Area, color: string): void {
  const zigzag = along(9, (t) => t * 2 - 1).map((t, i): Point => [
    t * area.rx,
    (i % 2 ? 1 : -1) * area.ry * (1.5 - t * t * 0.8),
  ]);
  pen.at(0, 0, 0.4).strands(roughen(pen.random, zigzag, 10), color, 7);
}
