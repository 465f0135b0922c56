import { lighten, mix, shade } from '../canvas/color';
import {
  blob,
  mirrored,
  move,
  oval,
  points,
  ribbon,
  spine,
  tapered,
  times,
} from '../canvas/geometry';
import { cluster, piece } from './piece';
const TOOTHED_LEAF = mirrored(points(-2, -2, 3, -11, 13, -17, 19, -13, 15, -6, 24, -8, 30, -2));

/** Of parsley or coriander. */
export const sprig = piece(22, 28, (pen, food) => {
  const { random } = pen;
  const leaves = times(random.pick([1, 2, 3]), (i) =>
    move(TOOTHED_LEAF, 0, 0, i * 1.9, random.between(0.85, 1.2))
  );
  pen.solid(leaves, random.pick([food.color, lighten(food.color, 0.2)]), {
    round: 0.7,
    lift: 2,
    gloss: 0,
    edge: 0.9,
  });
});

/** Of basil, mint or sage. */
export const softLeaf = piece(28, 32, (pen, food) => {
  const rib = spine(31, pen.random.about(10), 0, 7);
  pen.solid(ribbon(rib, tapered(19)), food.color, { round: 0.7, lift: 3, gloss: 0.35, edge: 1.1 });
  pen.line(rib.slice(0, -1), lighten(food.color, 0.5), 1.8, 0.8);
});

/** Of dill, thyme or rosemary. */
export const frond = piece(30, 44, (pen, food) => {
  const stalk = spine(38, pen.random.about(14), 0, 6);
  const needles = stalk
    .slice(1)
    .flatMap((at) =>
      [-1, 1].map((side) => move(points(0, 0, 13, side * 11), ...at, pen.random.about(0.2)))
    );
  pen.line([stalk, ...needles], shade(food.color, 0.35), 5);
  pen.line(needles, lighten(food.color, 0.15), 2.8);
});

export const chopped = piece(22, 26, (pen, food) => {
  pen.fill(
    cluster(pen, 4, 32, () => blob(pen.random, 9, 5.5, 0.4, 5)),
    pen.random.pick([food.color, shade(food.color, 0.15)])
  );
});

/** Of spring onion, chilli or olive. */
export const ringlets = piece(22, 26, (pen, food) => {
  const rings = cluster(pen, 2, 42, () => oval(11.5, 8.5));
  const color = food.shape === 'scallion' ? '#6aa840' : food.color;
  pen.outline(rings, shade(color, 0.36), 7.5);
  pen.outline(rings, pen.random.chance(0.35) ? mix(color, '#f4f4cf', 0.4) : color, 5);
});
