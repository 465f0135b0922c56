import { brightness, lighten, mix, shade } from '../canvas/color';
import { along, arc, roughen, times } from '../canvas/geometry';
import type { Pen } from '../canvas/pen';
import { coverFor, GRAINS, gramsOf, NOODLES, sauced, split, type Dish } from '../food/dish';
import type { Food } from '../food/piece';
import { pieceOf } from '../food/pieceOf';
import { edgeOf, grow, onEdge, shrink, somewhereIn, type Area } from '../scene/area';
import { grainBed } from '../scene/grains';
import { heap, strew } from '../scene/heap';
import { sprinkle } from '../scene/toppings';
import { type DrawForm } from './form';
import { smooth } from './liquid';

// Dishes that are spooned out.

/** Small pieces are drawn larger than life, so that they read on a card. */
function scaleFor(foods: Food[]): number {
  const { radius } = pieceOf(foods[0]);
  if (radius < 33) return 1.36;
  return radius > 50 || foods.length > 3 ? 1.12 : 1.25;
}

function pile(pen: Pen, area: Area, dish: Dish, coating: number): void {
  if (dish.solids.length === 0) return smooth(pen, area, dish);
  if (
    dish.solids.some(
      (food) => ['grain', 'bead'].includes(food.shape) && food.grams > gramsOf(dish.solids) / 6
    )
  )
    return rice(pen, area, dish);
  const foods = sauced(dish, coating);
  const depths = shade(foods[0].color, brightness(foods[0].color) > 0.75 ? 0.26 : 0.4);
  if (dish.saucy && coating > 0.3) pen.fill(edgeOf(area, 2), dish.sauce);
  heap(
    pen,
    grow(area, -3),
    foods,
    dish.saucy && coating > 0.3 ? mix(depths, shade(dish.sauce, 0.2), 0.6) : depths,
    scaleFor(foods)
  );
  sprinkle(pen, area, dish.garnishes);
}

export const pieces: DrawForm = (pen, area, dish) => pile(pen, area, dish, 0.55);

export const salad: DrawForm = (pen, area, dish) =>
  pile(pen, area, dish, dish.given && brightness(dish.given) < 0.55 ? 0.5 : 0.2);

export const mince: DrawForm = (pen, area, dish) => pile(pen, area, dish, 0.5);

export const pasta: DrawForm = (pen, area, dish) => pile(pen, area, dish, 0.55);

export const rice: DrawForm = (pen, area, dish) => {
  const [grain, others] = split(dish, GRAINS);
  if (!grain) return pieces(pen, area, dish);
  const [base] = sauced(dish, dish.given ? 0.8 : 0.5, [grain]);
  grainBed(pen, area, base);
  strew(pen, grow(area, -12), sauced(dish, 0.3, others), coverFor(others, dish), 1.08);
  strew(pen, shrink(area, 0.85), [base], 0.08, 1.15);
  sprinkle(pen, area, dish.garnishes);
};

export const noodles: DrawForm = (pen, area, dish) => {
  const { random } = pen;
  const [noodle, others] = split(dish, NOODLES);
  if (!noodle) return pieces(pen, area, dish);
  const [base] = sauced(dish, 0.55, [noodle]);
  const width = base.shape === 'noodle' ? 9 : 15;
  const toppings = sauced(dish, 0.4, others);
  pen.fill(edgeOf(area, -4), shade(base.color, 0.45));
  for (const out of [0.95, 0.88, 0.81]) {
    const laps = times(4, (i) =>
      roughen(
        random,
        along(9, (t) => onEdge(shrink(area, out), out * 20 + i * 1.57 + t * 1.9)),
        7
      )
    );
    pen.strands(laps, shade(base.color, 0.08), width);
  }
  strew(pen, grow(area, -26), [base], 1.05, 1.25);
  strew(pen, grow(area, -16), toppings, coverFor(others, dish) * 0.5, 1.1);
  times(3, () => {
    const twirl = pen.at(...somewhereIn(random, shrink(area, 0.45)), random.angle());
    twirl.strands(
      times(60 / width, (i) =>
        arc(random.about(0.4), random.between(3, 4.4), 22 + i * (width + 2.5))
      ),
      lighten(base.color, 0.08),
      width
    );
  });
  strew(pen, shrink(area, 0.8), toppings, coverFor(others, dish) * 0.65, 1.1);
  sprinkle(pen, area, dish.garnishes);
};
