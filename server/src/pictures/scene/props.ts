import { oval } from '../canvas/geometry';
import type { Pen } from '../canvas/pen';
import { isFluid, NOODLES, type Dish } from '../food/dish';
import type { Food } from '../food/piece';
import { uncutPieceOf } from '../food/pieceOf';
import type { Form } from '../vocabulary';
import { circle } from './area';
import { CHINA, inked } from './containers';
import { strew } from './heap';
import type { Theme } from './table';
import { chopsticks, fork, spoon } from './utensils';

const SPOONED: Form[] = ['stew', 'soup', 'smooth', 'porridge', 'mince', 'bake', 'rice'];
const PRODUCE: Food['shape'][] = [
  'root',
  'bulb',
  'clove',
  'tuber',
  'squash',
  'long',
  'aubergine',
  'pepper',
  'chilli',
  'tomato',
  'cabbage',
  'scallion',
  'leek',
  'mushroom',
  'citrus',
  'fruit',
  'banana',
];

export function drawCutlery(pen: Pen, theme: Theme, form: Form, dish: Dish): void {
  const eastern = dish.foods.some(
    (food) =>
      /soy-sauce|miso|mirin/.test(food.id) ||
      (NOODLES.includes(food.shape) && food.id.includes('noodle'))
  );
  if (SPOONED.includes(form)) spoon(pen);
  else if (eastern) chopsticks(pen, theme.glaze);
  else fork(pen);
}

/** What the dish was made from, in the corners on one side. */
export function drawProduce(pen: Pen, theme: Theme, side: number, dish: Dish, fresh: Food[]): void {
  const { random } = pen;
  const produce = fresh
    .filter((food) => PRODUCE.includes(food.shape))
    .sort((a, b) => b.grams - a.grams);
  const up = random.pick([-1, 1]);
  produce.slice(0, 2).forEach((food, i) => {
    const corner = i ? -up : up;
    uncutPieceOf(food)?.draw(
      pen.at(-side * 335, corner * 222, side * corner * 0.9 + random.about(0.3), 1.15),
      food
    );
  });
  const garnish = dish.garnishes.find(
    (food) => !isFluid(food) && food.shape !== 'seed' && food.grams > 4
  );
  if (garnish && produce.length < 2) {
    const saucer = pen.at(-side * 335, -up * 228);
    inked(saucer, oval(66), CHINA, 7);
    saucer.outline(oval(56), theme.glaze, 3);
    strew(saucer, circle(50), [garnish], 2.2, 0.8);
  }
}
