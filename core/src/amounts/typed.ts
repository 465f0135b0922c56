import { normalizeDigits, numericQuantity } from 'numeric-quantity';

const MAX_QTY = 1_000_000;
const MAX_TYPED_LENGTH = 40;

export type TypedQuantity = { qty: number | null; unit: string } | { problem: string };

const NOT_A_NUMBER = { problem: 'Enter a number, such as 2, 0.5 or 1/2.' };

/** The number, then a unit if one was typed with it: "500g". */
const NUMBER_THEN_UNIT = /^([-+\d\s.,/⁄¼-¾⅐-⅞]+)([^\d¼-¾⅐-⅞]*)$/;

const tidy = (typed: string): string =>
  normalizeDigits(typed)
    .replace(/[．٫]/g, '.')
    .replace(/，/g, ',')
    .replace(/／/g, '/')
    .replace(/\s+/g, ' ')
    .trim();

/** Reads "2", "0,5", "1 1/2", "½", "1,000" and "500g", in any script's digits. Blank is no quantity. */
export function readQuantity(typed: string): TypedQuantity {
  if (typed.trim() === '') return { qty: null, unit: '' };
  const parts = typed.length <= MAX_TYPED_LENGTH && NUMBER_THEN_UNIT.exec(tidy(typed));
  if (!parts) return NOT_A_NUMBER;
  const number = parts[1]
    .trim()
    .replace(/[.,]$/, '')
    .replace(/(\d)-(?=\d+\/)/, '$1 ')
    .replace(/(\d) (?=\d{3}(?![\d/]))/g, '$1');

  if (/^[1-9]\d{0,2}(,(?!000)\d{3}|\.000)$/.test(number)) {
    const [thousands, decimal] = [number.replace(/[.,]/, ''), Number(number.replace(',', '.'))];
    return { problem: `${number} can be read two ways. Enter ${thousands} or ${decimal}.` };
  }
  const commasGroup = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/.test(number);
  const commaIsPoint = /^(-?\d*|[1-9]\d{0,2}(\.\d{3})+),\d+$/.test(number) && !commasGroup;
  if (number.includes(',') && !commasGroup && !commaIsPoint) return NOT_A_NUMBER;

  const qty = numericQuantity(number, { decimalSeparator: commaIsPoint ? ',' : '.' });
  if (!Number.isFinite(qty)) return NOT_A_NUMBER;
  if (qty <= 0) return { problem: 'Enter a quantity above 0, or leave it empty.' };
  if (qty > MAX_QTY) return { problem: 'Enter a quantity of a million or less.' };
  return { qty, unit: parts[2].trim() };
}
