import uniq from 'lodash/uniq';
import type { Report } from '../faults';
import type { Dish } from '../recipe/dish';
import { heatedVessels, heatsFood } from '../recipe/graph';
import type { TracedStep } from '../recipe/rawFood';
import type { Use } from '../source/amounts';
import type { RawClass } from '../source/foods';
import { temperaturesIn } from '../source/prose';
import { toolIdOf } from '../source/tools';

const SAFE_C: Record<RawClass, number> = {
  poultry: 74,
  mince: 71,
  egg: 71,
  meat: 63,
  fish: 63,
  shellfish: 63,
};
const BOILING_C = 100;

const safeC = ({ food }: Use): number =>
  food.group === 'poultry' ? SAFE_C.poultry : SAFE_C[food.raw!];

/** What can be seen to be cooked, where a probe makes no sense. */
function visualTest({ food, cut }: Use): { pattern: RegExp; words: string } | null {
  if (food.raw === 'egg') {
    return { pattern: /\b(set|firm|hard|comes out clean)\b/i, words: 'set, firm or hard' };
  }
  if (food.raw === 'shellfish') return { pattern: /\b(opaque|opened)\b/i, words: 'opaque' };
  if (food.raw !== 'meat') return null;
  const thin =
    /\b(thin|bacon|pancetta)/i.test(food.ingredient.name) ||
    ['slices', 'strips', 'shreds'].includes(cut ?? '');
  return thin
    ? { pattern: /\bno (longer )?pink|\bcrisp/i, words: 'no pink remains' }
    : { pattern: /\b(falls?|pulls?|falling) apart/i, words: 'falls apart' };
}

/** Why a text does not prove that its raw food is cooked. `later` is the text that follows. */
function missingTests(raw: Use[], text: string, later: string): string[] {
  const probed = temperaturesIn(text).filter((degrees) => degrees < BOILING_C);
  const reasons = raw.flatMap((use) => {
    const { name } = use.food.ingredient;
    const visual = visualTest(use);
    if (probed.length === 0 && visual?.pattern.test(text)) return [];
    if (probed.length === 0 || Math.min(...probed) < safeC(use)) {
      const otherwise = visual && probed.length === 0 ? `, or "${visual.words}"` : '';
      return `Say how to tell that the ${name} is cooked: ${safeC(use)} °C in the centre${otherwise}.`;
    }
    const needsRest = use.food.raw === 'meat' && Math.min(...probed) < SAFE_C.mince;
    return needsRest && !/\brest/i.test(`${text} ${later}`)
      ? `At ${Math.min(...probed)} °C, say to rest the ${name} for 3 minutes.`
      : [];
  });
  return uniq(reasons);
}

function checkKit({ head, lastStep }: Dish, report: Report): void {
  const reasons = missingTests(lastStep.done ? [] : lastStep.raw, head.reheat, '');
  if (reasons.length === 0 && !/\buntil\b|°C/i.test(head.reheat)) {
    reasons.push('Say how to tell that the kit is cooked: "until …".');
  }
  for (const reason of reasons) report(head.lineOf('reheat'), `reheat: ${reason}`);
}

/** Reports the step where raw food last joins the dish with no cooking after it. */
function checkCookedThrough({ steps, lastStep }: Dish, report: Report): void {
  if (lastStep.done || lastStep.raw.length === 0) return;
  const names = uniq(lastStep.raw.map(({ food }) => food.ingredient.name)).join(' and ');
  const cooked = steps.findLast(({ done }) => done);
  const reuse = steps.find((s) => cooked && s.ancestors.has(cooked) && s.soiledToolIds.length > 0);
  if (reuse) {
    report(
      reuse.line,
      `The ${reuse.soiledToolIds[0]} held raw ${names}, so cooked food cannot go in it. ` +
        'Use a second one (#second bowl{}), or cook this step through and mark it "done".'
    );
    return;
  }
  const uncooked = steps.filter(
    (step) =>
      step.raw.length > 0 && !step.done && !steps.some((s) => s.done && s.ancestors.has(step))
  );
  report(
    (uncooked.findLast(heatsFood) ?? uncooked[0]).line,
    `Raw ${names} from this step is never cooked through. Mark the step that cooks it "done", ` +
      'and check that each "after" names only steps whose food it uses.'
  );
}

/** The soiled vessel that a step names last, unless it only takes food out of it. */
function soiledDestination(step: TracedStep): string | undefined {
  const name = step.cookware.at(-1);
  const toolId = name && toolIdOf(name);
  if (!toolId || !step.soiledToolIds.includes(toolId)) return undefined;
  const before = step.text.slice(0, step.text.lastIndexOf(name));
  const isSource = /\b(from|out of|left in) (\w+ ){0,2}$/i.test(before);
  return isSource || heatedVessels(step).includes(toolId) ? undefined : name;
}

export function checkDoneness(dish: Dish, report: Report): void {
  for (const step of dish.steps.filter(({ done }) => done)) {
    if (!heatsFood(step)) {
      report(step.line, 'Only a step that heats its pan, pot, tray or bowl can be "done".');
    }
    const soiled = soiledDestination(step);
    if (soiled) {
      report(
        step.line,
        `The ${soiled} held raw food, so cooked food cannot go in it. ` +
          `Use a second one, or if food only comes out of it, write "from the ${soiled}".`
      );
    }
    const later = dish.steps.slice(step.order).map(({ text }) => text);
    for (const reason of missingTests(step.raw, step.text, later.join(' '))) {
      report(step.line, reason);
    }
  }
  if (dish.head.kit) checkKit(dish, report);
  else checkCookedThrough(dish, report);
}
