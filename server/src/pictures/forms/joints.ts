import { mix, shade } from '../canvas/color';
import { along, move, ribbon, roughen, scaled, slab, spine, tapered } from '../canvas/geometry';
import type { Pen } from '../canvas/pen';
import { isFine, MEATS, sauced } from '../food/dish';
import { fillet } from '../food/fish';
import { crustOf } from '../food/piece';
import { pieceOf } from '../food/pieceOf';
import { cutlet, grillMarks, meatChunk } from '../food/proteins';
import { edgeOf } from '../scene/area';
import {} from '../scene/heap';
import { inRow, packed, shingled } from '../scene/layouts';
import { sprinkle } from '../scene/toppings';
import { WOOD } from '../scene/utensils';
import { type DrawForm } from './form';
import { pieces } from './loose';
import { bed, crumbCoat, fleck, hasGravy, mixtureOf, moulded, paper, sidesOf } from './mixture';

// Meat and fish in whole portions.

export const fillets: DrawForm = (pen, area, dish) => {
  const main =
    dish.solids.find(
      (food) => [...MEATS, 'fillet', 'small-fish', 'block'].includes(food.shape) && food.grams > 150
    ) ?? dish.solids[0];
  if (!main) return pieces(pen, area, dish);
  const sides = dish.solids.filter(
    (food) =>
      food !== main &&
      food.grams >= (food.shape === 'bulb' ? 250 : 70) &&
      food.shape !== 'egg' &&
      food.shape !== 'crumb'
  );
  const crumb = dish.foods.find((food) => food.shape === 'crumb' && food.grams >= 25);
  const [food] = sauced(dish, main.shape === 'fillet' && hasGravy(dish) ? 0.25 : 0.6, [main]);
  const portion =
    main.shape === 'meat'
      ? cutlet
      : main.shape === 'fillet'
        ? fillet
        : pieceOf({ ...main, cut: main.cut === 'halves' ? 'halves' : 'whole' });
  const slim = portion.radius / portion.length < 0.63;
  bed(pen, area, dish, sides, (crumb ?? food).color, dish.saucy && !crumb);
  const room =
    sides.length > 0
      ? { ...area, rx: area.rx * 0.86, ry: area.ry * 0.78 }
      : { ...area, ry: area.ry * 0.9 };
  const draw = (one: Pen, i: number): void => {
    const turned = one.at(0, 0, (i % 2) * Math.PI, 100 / portion.length);
    portion.draw(
      turned,
      crumb ? { ...food, color: crumb.color, coat: null, browned: false, skin: crumb.color } : food
    );
    if (crumb)
      crumbCoat(
        turned,
        { rx: portion.length * 0.85, ry: portion.radius * 0.6, power: 2.6 },
        crumb.color
      );
  };
  if (portion.radius / portion.length > 0.8 || main.shape === 'meat')
    packed(pen, sides.length > 0 ? room : area, 'large', (one, i) =>
      draw(one.at(0, 0, -0.5, 1.16), i)
    );
  else inRow(pen, room, slim ? 4 : 3, draw);
  sprinkle(pen, area, dish.garnishes, 0.8);
};

export const slices: DrawForm = (pen, area, dish) => {
  const [main] = dish.solids;
  if (!main) return pieces(pen, area, dish);
  const sides = sidesOf(dish);
  const mixture = mixtureOf(dish, sides);
  const inside = isFine(main)
    ? mixture.inside
    : mix(main.color, '#f2bfa0', MEATS.includes(main.shape) ? 0.35 : 0.05);
  const crust = main.browned ? crustOf(main.color) : (main.skin ?? shade(main.color, 0.12));
  bed(pen, area, dish, sides, crust);
  shingled(pen, sides.length > 0 ? { ...area, ry: area.ry * 0.82 } : area, 6, (one) => {
    const shape = roughen(pen.random, edgeOf({ rx: 62, ry: 96, power: 2.7 }, 0, 18), 3);
    one.solid(shape, dish.saucy ? mix(crust, dish.sauce, 0.55) : crust, {
      lift: 6,
      round: 0.2,
      gloss: 0,
    });
    one.solid(move(scaled(shape, 0.8, 0.88), -3, 0), inside, {
      lift: 0,
      edge: 0,
      round: 0.12,
      gloss: 0.3,
    });
    if (isFine(main)) fleck(one, { rx: 36, ry: 72, power: 3 }, mixture.flecks, 12, 7);
    else
      one.fill(
        along(6, (t) =>
          move(
            ribbon(spine(pen.random.between(18, 32), 6, 0, 4), tapered(1.8)),
            2,
            t * 120 - 60,
            -0.4
          )
        ),
        shade(inside, 0.22),
        0.6
      );
  });
  sprinkle(pen, area, dish.garnishes, 0.8);
};

export const skewers: DrawForm = (pen, area, dish) => {
  const threaded = sauced(dish, 0.55)
    .filter((food) => !isFine(food))
    .slice(0, 3);
  const minced = threaded.length === 0 || dish.solids[0].shape === 'mince';
  const mixture = mixtureOf(dish);
  paper(pen, area, crustOf(mixture.outside));
  inRow(pen, area, 4, (one) => {
    one.solid(move(slab(112, 2.6, 1), 6, 0), WOOD, { round: 0, gloss: 0, lift: 3 });
    if (minced) {
      moulded(
        one.at(-6, 0, 0, 0.5),
        roughen(pen.random, ribbon(spine(176, 0, 0, 14), tapered(50, 0.22)), 4),
        { rx: 150, ry: 34, power: 3 },
        mixture,
        { round: 0.5 }
      );
      if (dish.solids[0]) grillMarks(one.at(-6, 0, 0, 0.6), dish.solids[0], 110, 30);
      return;
    }
    along(5, (t) => t * 144 - 78).forEach((x, i) => {
      const food =
        i % 2 && threaded.length > 1
          ? threaded[1 + (((i - 1) / 2) % (threaded.length - 1))]
          : threaded[0];
      const portion = food.shape === 'meat' ? meatChunk : pieceOf(food);
      portion.draw(one.at(x, 0, Math.PI / 2 + pen.random.about(0.25), 29 / portion.length), food);
    });
  });
  sprinkle(pen, area, dish.garnishes, 0.7);
};
