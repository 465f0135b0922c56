import { mix, WHITE } from './canvas/color';
import { Pen } from './canvas/pen';
import { Random } from './canvas/random';
import { Sheet } from './canvas/sheet';
import { dishOf } from './food/dish';
import { Progress } from './food/progress';
import { DRAW_FORM } from './forms/forms';
import { HOLDERS } from './scene/containers';
import { drawCutlery, drawProduce } from './scene/props';
import { drawCloth, drawSurface, themeOf } from './scene/table';
import type { Subject } from './source';
import { drawStep } from './steps/drawStep';

/** Part of every picture's address. Raise it whenever the drawings change. */
export const DRAWING_VERSION = 2;

/** Stands in for the drawing while it loads. */
export function placeholderColor(subject: Subject): string {
  const { given, blend } = dishOf(new Progress(subject).finished(), subject.color);
  return mix(given ?? blend, WHITE, 0.35);
}

function drawDish(pen: Pen, subject: Subject): void {
  const theme = themeOf(subject.id);
  const progress = new Progress(subject);
  const dish = dishOf(progress.finished(), subject.color);
  const side = pen.random.pick([-1, 1]);
  drawSurface(pen, theme);
  drawCloth(pen, theme, side);
  drawProduce(pen, theme, side, dish, progress.fresh());
  HOLDERS[subject.container](pen, theme, (inside, area) =>
    DRAW_FORM[subject.form](inside, area, dish)
  );
  const roomBeside =
    subject.container === 'bowl' || subject.container === 'tub' || subject.container === 'jar';
  if (roomBeside)
    drawCutlery(pen.at(side * 342, -70, Math.PI / 2 - side * 0.06), theme, subject.form, dish);
}

/** The SVG of a recipe's finished dish, or of the step with this order. */
export function drawPicture(subject: Subject, order: number): string {
  const sheet = new Sheet();
  const pen = new Pen(sheet, new Random(`${subject.id} ${order}`));
  const step = subject.steps.find((one) => one.order === order);
  if (step) drawStep(pen, subject, step);
  else drawDish(pen, subject);
  return sheet.toString();
}
