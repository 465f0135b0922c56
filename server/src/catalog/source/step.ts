import { STEP_KINDS, type StepKind } from '@meal-prep/core/catalog/vocabulary';
import { type Item, Recipe as Cooklang } from '@tmlmt/cooklang-parser';
import uniq from 'lodash/uniq';
import { resolveUse, type Use } from './amounts';
import type { FoodTable } from './foods';
import { tidyProse } from './prose';
import { toolIdOf } from './tools';

/** A step as its paragraph gives it. */
export interface WrittenStep {
  line: number;
  order: number;
  kind: StepKind;
  after: number[];
  stand: number | null;
  /** Its raw food is cooked through by its end. */
  done: boolean;
  text: string;
  toolIds: string[];
  cookware: string[];
  uses: Use[];
  minutes: number;
}

type Heading = Pick<WrittenStep, 'kind' | 'after' | 'stand' | 'done'>;
type Refuse = (reason: string) => void;

const MAX_STEP_MINUTES = 240;
const MAX_STEP_CHARACTERS = 1200;
const HEADING = /^(\d+) ([a-z]+)((?: after(?: \d+)+| stand \d+| done)*)$/;

function parseHeading(paragraph: string, order: number, refuse: Refuse): Heading | null {
  const words = /^\[-(.*?)-\]/.exec(paragraph)?.[1] ?? '';
  const match = HEADING.exec(
    words
      .toLowerCase()
      .replace(/[\s,]+/g, ' ')
      .trim()
  );
  const kind = STEP_KINDS.find((word) => word === match?.[2]);
  if (!match || !kind) {
    refuse(
      `Open the step with [- ${order} KIND -], where KIND is one of ${STEP_KINDS.join(', ')}. ` +
        'Only "after 1 2", "stand 5" and "done" may follow it.'
    );
    return null;
  }
  if (Number(match[1]) !== order) refuse(`This is step ${order}, but it is numbered ${match[1]}.`);
  const options = match[3];
  const after = (options.match(/(?<=after )[\d ]+/g) ?? []).join(' ').match(/\d+/g) ?? [];
  for (const other of after.map(Number).filter((number) => number < 1 || number >= order)) {
    refuse(`Step ${order} cannot be after ${other}. A step follows only steps above it.`);
  }
  const stand = /stand (\d+)/.exec(options)?.[1];
  return {
    kind,
    after: uniq(after.map(Number)),
    stand: stand === undefined ? null : Number(stand),
    done: options.includes('done'),
  };
}

function readMinutes({ timers }: Cooklang, items: Item[], refuse: Refuse): number {
  const closing = items.findLast((item) => item.type !== 'text' || /[^\s.]/.test(item.value));
  const [timer] = timers;
  const value = timer?.duration.type === 'fixed' ? timer.duration.value : null;
  const perUnit = /^min/i.test(timer?.unit) ? 1 : /^h/i.test(timer?.unit) ? 60 : NaN;
  const minutes = value?.type === 'decimal' ? value.value * perUnit : NaN;
  const inRange = Number.isInteger(minutes) && minutes >= 1 && minutes <= MAX_STEP_MINUTES;
  if (timers.length !== 1 || closing?.type !== 'timer' || timer.name || !inRange) {
    refuse(`End the step with its only timer, 1 to ${MAX_STEP_MINUTES} whole minutes: ~{5%min}.`);
  }
  return minutes;
}

function wordsOf(item: Item, { cookware }: Cooklang): string {
  if (item.type === 'text') return item.value;
  if (item.type === 'ingredient') return item.displayName;
  return item.type === 'cookware' ? cookware[item.index].name : '';
}

function parseCooklang(paragraph: string, refuse: Refuse): Cooklang | null {
  if (paragraph.length > MAX_STEP_CHARACTERS) {
    refuse(`This step is over ${MAX_STEP_CHARACTERS} characters. Split it.`);
  } else if (/\{\s*[1-9]\d*,\d{3}\b/.test(paragraph)) {
    // The parser takes every comma for a decimal point.
    refuse('An amount such as 1,500 could be 1.5 or 1500. Write it without the comma.');
  } else if (paragraph.includes('@&')) {
    refuse('Every @ adds an amount. Write a later mention as plain words, without @&.');
  } else {
    try {
      return new Cooklang(paragraph);
    } catch (error) {
      refuse(`This is not Cooklang: ${(error as Error).message}`);
    }
  }
  return null;
}

/** The step is complete only if nothing was refused. */
export function parseStep(
  { line, order, paragraph }: { line: number; order: number; paragraph: string },
  table: FoodTable,
  refuse: Refuse
): WrittenStep | null {
  const heading = parseHeading(paragraph, order, refuse);
  const cooklang = parseCooklang(paragraph, refuse);
  if (!cooklang) return null;
  const content = cooklang.sections[0]?.content[0];
  const items = content?.type === 'step' ? content.items : [];
  const minutes = readMinutes(cooklang, items, refuse);
  const words = items.map((item) => wordsOf(item, cooklang)).join('');
  const text = tidyProse(words).replace(/\.\.$/, '.');
  const stray = /\S*[@#~{}]\S*/.exec(text);
  if (stray) refuse(`"${stray[0]}" is not markup. Write @name{2%tbsp}(cut) and #pan{}.`);
  if (!/\p{L}/u.test(text)) refuse('Say what to do in this step.');

  const uses = cooklang.ingredients.flatMap((mention) => {
    const use = resolveUse(mention, table);
    if (typeof use !== 'string') return use;
    refuse(use);
    return [];
  });
  const cookware = cooklang.cookware.map(({ name }) => name);
  for (const name of cookware.filter((candidate) => !toolIdOf(candidate))) {
    refuse(
      `#${name} is not a board, pan, pot, bowl, heatproof bowl or tray. ` +
        'Write other equipment as plain words.'
    );
  }
  const toolIds = uniq(cookware.flatMap((name) => toolIdOf(name) ?? []));
  return heading && { ...heading, line, order, text, toolIds, cookware, uses, minutes };
}
