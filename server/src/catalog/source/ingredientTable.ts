import { AISLES, ALLERGENS, UNITS } from '@meal-prep/core/catalog/vocabulary';
import { CsvError, parse } from 'csv-parse/sync';
import uniq from 'lodash/uniq';
import * as z from 'zod';
import { SHAPES } from '../../pictures/vocabulary';
import type { Report } from '../faults';
import { color, id, listOf, oneOf, parseFields, text } from './fields';
import { type Food, FoodTable, GROUPS, nameKey, RAW_CLASSES } from './foods';
import { MAX_LIST_KB, readText } from './text';

const decimal = z
  .string()
  .regex(/^\d+(\.\d+|,\d{1,2})?$/, 'write a number such as 0.5')
  .transform((value) => Number(value.replace(',', '.')));

const rowSchema = z.object({
  id,
  name: text,
  otherNames: listOf(text),
  aisle: oneOf(AISLES),
  unit: oneOf(UNITS),
  grams: decimal.refine((grams) => grams > 0, 'write the weight of one unit'),
  saltPercent: decimal.refine((percent) => percent <= 100, 'write at most 100').default(0),
  allergens: listOf(oneOf(ALLERGENS)),
  contains: listOf(id),
  group: oneOf(GROUPS),
  raw: oneOf(RAW_CLASSES).optional(),
  shape: oneOf(SHAPES),
  color,
  cookedColor: color.optional(),
  accentColor: color.optional(),
});
type Row = z.infer<typeof rowSchema> & { line: number };

const COLUMNS = Object.keys(rowSchema.shape);

function parseRows(csv: string, report: Report): Row[] {
  const headerAt = csv.search(/^.*\bid\b/im);
  if (headerAt < 0) {
    report(1, `Start the table with this header: ${COLUMNS.join(',')}`);
    return [];
  }
  const headerLine = csv.slice(0, headerAt).split('\n').length;
  const records = parse(csv, {
    // Spreadsheets in many countries save with semicolons.
    delimiter: /[,;\t]/.exec(csv.slice(headerAt))?.[0],
    from_line: headerLine,
    info: true,
    trim: true,
    relax_quotes: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    cast: (value) => value.trim() || undefined,
    columns: (header: (string | undefined)[]) => {
      const columns = header.map((cell) =>
        COLUMNS.find((column) => column.toLowerCase() === cell?.toLowerCase())
      );
      // A missing allergens or raw column would otherwise read as "none".
      const missing = COLUMNS.filter((column) => !columns.includes(column));
      if (missing.length > 0) report(headerLine, `Add these columns: ${missing.join(', ')}.`);
      return columns;
    },
  }) as unknown as { record: unknown; info: { lines: number } }[];
  return records.flatMap(({ record, info: { lines: line } }) => {
    const row = parseFields(rowSchema, record, (_path, reason) => report(line, reason));
    return row ? { ...row, line } : [];
  });
}

function toFood(row: Row, rowsById: Map<string, Row>): Food {
  const parts = new Set([row]);
  for (const part of parts) {
    for (const partId of part.contains) parts.add(rowsById.get(partId) ?? row);
  }
  const all = [...parts];
  const { name, otherNames, aisle, unit, grams, saltPercent, group, shape } = row;
  return {
    ingredient: {
      id: row.id,
      name,
      otherNames,
      aisle,
      unit,
      allergens: ALLERGENS.filter((allergen) => all.some((p) => p.allergens.includes(allergen))),
      contains: all.slice(1).map((part) => part.id),
      bought: group !== 'water',
    },
    grams,
    saltPercent,
    group,
    origins: uniq(all.map((part) => part.group)),
    raw: row.raw ?? null,
    look: {
      shape,
      color: row.color,
      cookedColor: row.cookedColor ?? row.color,
      accentColor: row.accentColor ?? null,
    },
  };
}

export function readIngredientTable(file: string, report: Report): FoodTable {
  const csv = readText(file, MAX_LIST_KB, report);
  let rows: Row[] = [];
  try {
    if (csv !== null) rows = parseRows(csv, report);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    report(Number(error.lines), `This is not a well-formed table: ${error.message}.`);
  }
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const rowsByName = new Map(rows.map((row) => [nameKey(row.name), row]));
  for (const row of rows) {
    const twin = [rowsById.get(row.id), rowsByName.get(nameKey(row.name))].find((r) => r !== row);
    if (twin) report(row.line, `"${row.name}" has the same id or name as line ${twin.line}.`);
    for (const partId of row.contains.filter((candidate) => !rowsById.has(candidate))) {
      report(row.line, `contains: "${partId}" is not the id of a row.`);
    }
  }
  return new FoodTable(rows.map((row) => toFood(row, rowsById)));
}
