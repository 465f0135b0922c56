import { lighten, mix, shade, WHITE } from '../canvas/color';
import { corners, move, points, rounded, slab, spine, times, type Curve } from '../canvas/geometry';
import type { Pen } from '../canvas/pen';
import { Random } from '../canvas/random';
import { HEIGHT, WIDTH } from '../canvas/sheet';

/** The colours that a recipe's pictures share. */
export interface Theme {
  ground: string;
  cloth: string;
  glaze: string;
}

const THEMES: [ground: string, cloth: string, ...glazes: string[]][] = [
  ['#cfe3d2', '#5f9a7c', '#2f6f62', '#e58f65', '#33507a'],
  ['#f6d5b8', '#dd7f5b', '#35667f', '#4f8a78', '#b8503a'],
  ['#d6dcf0', '#7083c2', '#34487f', '#e8b04a', '#d9776a'],
  ['#f8e3a3', '#dfa23a', '#2e7480', '#3b5488', '#c9573f'],
  ['#f5cfcb', '#d76e69', '#3f7368', '#a63d40', '#44597e'],
  ['#c5e0e6', '#4b93ab', '#22607c', '#e37b58', '#e9b949'],
  ['#dfe5bb', '#8ca04e', '#4d7048', '#c4613f', '#3c6482'],
  ['#e6d6e8', '#a17cad', '#63487a', '#3d7a74', '#e0a045'],
  ['#ecd9bb', '#5c84a8', '#2f5578', '#b04e36', '#54805f'],
  ['#b9dbd0', '#e58a72', '#256a68', '#dc7358', '#edbd55'],
  ['#e3bf94', '#c9584a', '#2f6473', '#40694f', '#34425f'],
  ['#bcd0e8', '#e7b552', '#2d4d80', '#d0654c', '#3e7f7a'],
];

export function themeOf(recipeId: string): Theme {
  const random = new Random(`theme ${recipeId}`);
  const [ground, cloth, ...glazes] = random.pick(THEMES);
  return { ground, cloth, glaze: random.pick(glazes) };
}

const band = (x: number, half: number, length: number): Curve =>
  move(slab(half, length, 0.1), x, 0);

const CLOTH = 230;
const COTTON = '#fffaf0';

const WEAVES: ((pen: Pen, color: string) => void)[] = [
  function gingham(pen, color) {
    for (const angle of [0, Math.PI / 2]) {
      pen.at(0, 0, angle).fill(
        times(7, (i) => band((i - 3) * 68, 17, CLOTH)),
        color,
        0.4
      );
    }
  },
  function teaTowel(pen, color) {
    const stripes = [-1, 1].flatMap((side) => [
      band(side * 178, 13, CLOTH),
      band(side * 205, 3, CLOTH),
      band(side * 151, 3, CLOTH),
    ]);
    pen.fill(stripes, color, 0.85);
  },
  function linen(pen, color) {
    pen.fill(slab(CLOTH, CLOTH, 5), mix(COTTON, color, 0.75));
    pen.outline(slab(CLOTH - 16, CLOTH - 16, 2), WHITE, 3, 0.6);
  },
  function ticking(pen, color) {
    pen.fill(
      times(6, (i) => band((i - 2.5) * 80, 19, CLOTH)),
      mix(COTTON, color, 0.4)
    );
  },
];

export function drawSurface(pen: Pen, { ground }: Theme): void {
  const joint = mix(ground, shade(ground, 0.3), 0.3);
  pen.fill(rounded(corners(WIDTH, HEIGHT), 1), ground);
  const surface = pen.random.pick(['plain', 'planks', 'tiles']);
  if (surface === 'plain') return;
  const seams = times(7, (i) => move(spine(WIDTH, 0, 0, 2), 0, (i - 3) * 124 + 40));
  pen.line(seams, surface === 'planks' ? joint : lighten(ground, 0.2), 3);
  if (surface === 'tiles') pen.at(0, 0, Math.PI / 2).line(seams, lighten(ground, 0.2), 3);
}

/** A napkin, showing from under the dish on the left (-1) or the right (1). */
export function drawCloth(pen: Pen, { cloth }: Theme, side: number): void {
  const { random } = pen;
  const napkin = pen.at(
    side * random.between(170, 230),
    random.pick([-130, 130]),
    random.pick([-1, 1]) * random.between(0.2, 0.6)
  );
  napkin.shadow(slab(CLOTH, CLOTH, 5), 4, 0.14);
  napkin.fill(slab(CLOTH, CLOTH, 5), COTTON);
  random.pick(WEAVES)(napkin, cloth);
  napkin.line(points(-CLOTH, 60, 0, 70, CLOTH, 55), shade(cloth, 0.3), 10, 0.08);
}
