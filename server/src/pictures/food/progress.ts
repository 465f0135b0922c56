import { brightness, enrich, lighten } from '../canvas/color';
import type { DrawnStep, Subject } from '../source';
import type { Shape } from '../vocabulary';
import { type Cut, type Form } from '../vocabulary';
import type { Food } from './piece';

const BROWNING =
  /\b(fry|fries|fried|brown|sear|roast|golden|grill|char|crisp|toast|caramel|blister)/i;

/** The accent colour of these is a stalk, which is thrown away. */
const STALKED: Shape[] = ['pepper', 'chilli', 'tomato'];
const MELTING: Shape[] = ['egg', 'cheese', 'block'];
const STAYS_PALE: Shape[] = [
  'leaf',
  'herb',
  'soft-leaf',
  'frond',
  'grain',
  'egg',
  'tomato',
  'citrus',
  'prawn',
  'shell',
  'cheese',
  'fruit',
];

const appetising = (color: string): string =>
  enrich(lighten(color, Math.max(0, 0.5 - brightness(color)) * 0.45), 0.1);

export const isHeated = ({ kind }: DrawnStep): boolean =>
  kind === 'stove' || kind === 'oven' || kind === 'microwave';

export const textOf = (steps: DrawnStep[]): string => steps.map(({ text }) => text).join(' ');

/** Some cuts are made after the cooking, so they show only once a step has named them. */
function cutSoFar({ shape, cut, grams }: Food, said: string, form: Form): Cut | null {
  const pureed = /mash|crush|blend|blitz|pur[ée]e/i.test(said);
  if (cut === 'mashed') return pureed ? cut : null;
  if (cut === 'hidden' && form === 'smooth' && grams > 90 && !pureed && !MELTING.includes(shape))
    return null;
  if (shape === 'egg' && /shells/i.test(said))
    return /peel.*(halve|quarter|slice|chop|mash)/i.test(said) ? cut : 'whole';
  if (shape !== 'meat' && shape !== 'fillet' && shape !== 'drumstick') return cut;
  if (cut === 'shreds' || cut === 'flakes' || cut === 'torn')
    return /shred|flake (it|the)|into .*flakes|pull|tear/i.test(said) ? cut : 'whole';
  return cut === 'slices' && !/slice|cut|carve/i.test(said) ? 'whole' : cut;
}

/** Follows a recipe's ingredients from step to step. */
export class Progress {
  /** By step order: that step, and all that lead to it. */
  private readonly histories = new Map<number, Set<DrawnStep>>();

  constructor(private readonly subject: Subject) {
    for (const step of subject.steps) {
      const earlier = step.dependsOn.flatMap((order) => [...(this.histories.get(order) ?? [])]);
      this.histories.set(step.order, new Set([...earlier, step]));
    }
  }

  history(step: DrawnStep): DrawnStep[] {
    return [...this.histories.get(step.order)!];
  }

  /** All that has come together by the end of a step. */
  after(step: DrawnStep): Food[] {
    const held = this.idsIn(step);
    const history = this.history(step);
    return this.foods(history)
      .filter((food) => held.has(food.id))
      .map((food) => ({ ...food, cut: cutSoFar(food, textOf(history), this.subject.form) }));
  }

  finished(): Food[] {
    return this.foods(this.subject.steps);
  }

  fresh(): Food[] {
    return this.foods([]);
  }

  private idsIn(step: DrawnStep): Set<string> {
    return new Set(this.history(step).flatMap((earlier) => earlier.ingredientIds));
  }

  private foods(done: DrawnStep[]): Food[] {
    const heatings = done.filter(isHeated).map((step) => ({ step, held: this.idsIn(step) }));
    return this.subject.ingredients.map(({ ingredientId: id, grams, cut, look }) => {
      const shape = look.shape as Shape;
      const heat = heatings.filter(({ held }) => held.has(id)).map(({ step }) => step);
      const cooked = heat.length > 0 && cut !== 'garnish';
      const seared = heat.some(
        ({ kind, text }) => kind === 'oven' || (kind === 'stove' && BROWNING.test(text))
      );
      return {
        id,
        shape,
        cut,
        grams,
        color: appetising(cooked ? look.cookedColor : look.color),
        skin: STALKED.includes(shape) ? null : look.accentColor,
        cooked,
        browned: cooked && seared && !STAYS_PALE.includes(shape),
        coat: null,
      };
    });
  }
}
