import { lighten } from '../canvas/color';
import { oval } from '../canvas/geometry';
import type { Pen } from '../canvas/pen';
import { dishOf, gramsOf, isFluid, type Dish } from '../food/dish';
import type { Food } from '../food/piece';
import { isHeated, Progress, textOf } from '../food/progress';
import { DRAW_FORM } from '../forms/forms';
import { edgeOf, type Filling } from '../scene/area';
import { drawLabel, HOLDERS, inked, type Holder } from '../scene/containers';
import { drawCloth, drawSurface, themeOf, type Theme } from '../scene/table';
import { spoon, steam, timer, whisk } from '../scene/utensils';
import type { DrawnStep, Subject } from '../source';
import type { Form } from '../vocabulary';
import { drawChopping } from './chopping';
import { drawContents } from './contents';
import {
  board,
  burner,
  colander,
  cover,
  glassBowl,
  microwave,
  mixingBowl,
  oven,
  pan,
  pot,
  tray,
} from './cookware';

const bag: Holder = (pen, theme, filling) => HOLDERS.bag(pen.at(0, 0, 0, 0.9), theme, filling);

const VESSELS: Record<string, Holder> = {
  pan,
  pot,
  bowl: mixingBowl,
  'heatproof-bowl': glassBowl,
  tray,
};

/** Forms that a dish has only once it is shaped, blended or cut up, and the words that do it. */
const SHAPING =
  /\b(shape|form|roll|wrap|fill|stuff|thread|pleat|mould|flatten|pat into|divide|scoop|drop)/i;
const FORMING_WORDS: Partial<Record<Form, RegExp>> = {
  patties: SHAPING,
  balls: SHAPING,
  skewers: SHAPING,
  rolls: SHAPING,
  dumplings: SHAPING,
  stuffed: SHAPING,
  'rice-balls': SHAPING,
  wraps: SHAPING,
  sandwiches: /\b(bread|sandwich)/i,
  muffins: /\b(tin|cases)\b/i,
  pancakes: /\b(flip|turn)\b/i,
  smooth: /\b(blend|blitz|pur[ée]e|mash)/i,
  bake: /\b(dish|tin)\b/i,
  pie: /\b(lid|crimp|top with|cover with)/i,
  fillets: /\b(fry|roast|bake|grill|lay)/i,
};

/** The dish so far. It takes the editor's colour once its sauce is mostly there. */
function dishSoFar(subject: Subject, foods: Food[], finished: Food[]): Dish {
  const has = (fraction: number, test: (food: Food) => boolean): boolean => {
    const counted = (food: Food): boolean => food.id !== 'water' && test(food);
    return gramsOf(foods.filter(counted)) > gramsOf(finished.filter(counted)) * fraction;
  };
  const nearlyAll = has(0.7, isFluid) && has(0.5, () => true);
  return dishOf(foods, nearlyAll && foods.some((food) => food.cooked) ? subject.color : null);
}

function drawPacking(pen: Pen, theme: Theme, subject: Subject, dish: Dish): void {
  const liquid = ['soup', 'stew', 'smooth', 'porridge'].includes(subject.form);
  const container =
    subject.container === 'bowl' || subject.container === 'dish'
      ? liquid
        ? 'tub'
        : 'box'
      : subject.container;
  if (container === 'box' || container === 'tub') {
    const closed = pen.at(250, -60, 0.12);
    inked(
      closed,
      container === 'box' ? edgeOf({ rx: 200, ry: 165, power: 6 }) : oval(175),
      lighten(theme.glaze, 0.25),
      12
    );
    drawLabel(closed.at(52, -70, 0, 0.85), theme.glaze);
  }
  const offset = container === 'box' || container === 'tub' ? -70 : 0;
  HOLDERS[container](pen.at(offset, 4, 0, 0.86), theme, (inside, area) =>
    DRAW_FORM[subject.form](inside, area, dish)
  );
}

/** The step's own vessel, or else the likeliest place for its food. */
function holderOf({ kind, toolIds, text }: DrawnStep, formed: boolean): Holder {
  if (
    kind !== 'stove' &&
    /^(drain|cool .* cold tap)/i.test(text) &&
    !/mash|stir|toss|mix/i.test(text)
  )
    return colander;
  const vessel = toolIds.map((id) => VESSELS[id.split('#')[0]]).findLast(Boolean);
  if (vessel) return vessel;
  if (/\bbag\b/i.test(text)) return bag;
  if (/\b(drain|rinse|sieve|colander|cold tap)/i.test(text)) return colander;
  return formed
    ? (pen, _theme, filling) => filling(pen, { ...board(pen), unlined: true })
    : mixingBowl;
}

/** The step's tool, with its food as it is by then. */
export function drawStep(pen: Pen, subject: Subject, step: DrawnStep): void {
  const theme = themeOf(subject.id);
  const progress = new Progress(subject);
  const history = progress.history(step);
  const foods = progress.after(step);
  const finished = progress.finished();
  const dish = dishSoFar(subject, foods, finished);
  const formed =
    gramsOf(foods) > gramsOf(finished) * 0.35 &&
    (FORMING_WORDS[subject.form]?.test(textOf(history)) ?? false);
  const holder = holderOf(step, formed);
  const onHob =
    (holder === pan || holder === pot) &&
    (step.kind === 'stove' ||
      (step.kind === 'wait' &&
        !/off the heat/i.test(step.text) &&
        /simmer|boil|heat|cook|steam|poach/i.test(step.text)));
  const hot = onHob || isHeated(step) || holder === tray || holder === pan;
  const filling: Filling = (inside, area) => {
    if (formed) DRAW_FORM[subject.form](inside, area, dish);
    else
      drawContents(inside, area, dish, {
        hot,
        boiling: onHob && holder === pot && /boil|simmer|poach|blanch/i.test(step.text),
        stirred: dish.cooked || /toss|coat|massage|stand/i.test(step.text),
      });
  };

  drawSurface(pen, theme);
  if (step.kind === 'oven')
    return oven(
      pen,
      theme.glaze,
      (inside) =>
        foods.length > 0 && (holder === mixingBowl ? tray : holder)(inside, theme, filling)
    );
  if (step.kind === 'microwave') {
    return microwave(pen, theme.glaze, (inside) => {
      glassBowl(inside, theme, filling);
      if (/\bcover\b|\bcovered\b/i.test(step.text)) cover(inside, 262);
    });
  }
  if (!onHob) drawCloth(pen, theme, pen.random.pick([-1, 1]));
  if (step === subject.steps.at(-1))
    return drawPacking(pen, theme, subject, dishOf(finished, subject.color));

  const solids = foods.filter((food) => !isFluid(food));
  const fresh = solids.filter((food) => step.ingredientIds.includes(food.id));
  if (step.toolIds.includes('board') && !formed && solids.length > 0)
    return drawChopping(pen, fresh.length > 0 ? fresh : solids);

  if (onHob) burner(pen, 256);
  holder(pen, theme, filling);
  if (step.kind === 'wait' && /\bcover\b|\bcovered\b|\blid\b/i.test(step.text)) {
    cover(pen, 246);
    if (onHob) pen.solid(oval(30), theme.glaze, { lift: 10 });
  }
  if (onHob) steam(pen);
  if (step.kind === 'wait') timer(pen.at(300, 130, 0.15), theme.cloth);
  else if (!formed && ![tray, colander, bag].includes(holder))
    (/whisk|beat/i.test(step.text) ? whisk : spoon)(pen.at(135, -85, -0.5));
}
