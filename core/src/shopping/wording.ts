import upperFirst from 'lodash/upperFirst';
import { formatAmount, type Measures } from '../amounts/format';
import { roundQty } from '../amounts/scale';
import { isBought, isShort, type Line, type ManualLine } from './lines';
import type { Section } from './sections';

export interface LineWording {
  /** Empty for "to taste". */
  amount: string;
  /** "300 g more", when the need has outgrown the check. */
  more: string;
  /** What helps at the shelf: "buy 2" for 1.5 onions. */
  hint: string;
}

/** A manual name is kept as typed. */
export const lineName = (line: Line): string => (line.manual ? line.name : upperFirst(line.name));

/** A manual amount is the user's own, so it is neither rounded nor converted. */
const manualAmount = ({ qty, unit }: Pick<ManualLine, 'qty' | 'unit'>): string =>
  `${qty ?? ''} ${unit}`.trim();

/** With a `recipeId`, the amount is that recipe's share and the hint gives the whole. */
export function wordLine(line: Line, measures: Measures, recipeId?: string): LineWording {
  if (line.manual) return { amount: manualAmount(line), more: '', hint: '' };
  const show = (qty: number | null): string =>
    qty === null ? '' : formatAmount({ qty, unit: line.unit }, measures);
  const more = isShort(line) ? `${show(line.moreQty)} more` : '';
  const share = line.shares.length > 1 && line.shares.find((each) => each.recipeId === recipeId);
  if (share && line.qty !== null)
    return { amount: show(share.qty), more, hint: `${show(line.qty)} in all` };
  const pieces = line.unit === 'pc' && line.qty !== null ? roundQty(line.qty, 'pc') : 0;
  const hint = Number.isInteger(pieces) || more ? '' : `buy ${Math.ceil(pieces)}`;
  return { amount: show(line.qty), more, hint };
}

function textLine(line: Line, measures: Measures): string {
  const { amount, more, hint } = wordLine(line, measures);
  const wanted = more || amount;
  return `- ${lineName(line)}${wanted && `: ${wanted}`}${hint && ` (${hint})`}`;
}

/** What is left to buy, as plain text. Empty when nothing is. */
export function listAsText(sections: readonly Section[], measures: Measures): string {
  const blocks = sections.flatMap(({ title, lines }) => {
    const left = lines.filter((line) => !isBought(line));
    return left.length > 0
      ? [[title, ...left.map((line) => textLine(line, measures))].join('\n')]
      : [];
  });
  return blocks.length > 0 ? ['Shopping list', ...blocks].join('\n\n') : '';
}
