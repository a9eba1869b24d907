import { normalizeHeader, quoteValue } from './cellText';
import { findColumnRule } from './columnRules';
import {
  getHeaderUnits,
  isUnitlessNumber,
  matchUnitCell,
} from './durationSyntax';
import { isDurationField } from './fields';
import type { CsvColumn, RequestAnswer } from './types';

const UNIT_HEADER_PATTERN = /\b(units?|uom)\b/;

function isTimeUnit(text: string): boolean {
  return matchUnitCell(text).length > 0;
}

/** Detects a column that holds the unit of a number in another column, such as "min" or "mg". */
export function isUnitColumn(column: CsvColumn): boolean {
  const { header, sampleValues } = column;
  if (sampleValues.some(value => /\d/.test(value))) {
    return false;
  }
  if (UNIT_HEADER_PATTERN.test(normalizeHeader(header))) {
    return true;
  }
  const timeUnits = sampleValues.filter(isTimeUnit);
  if (header === '' || getHeaderUnits(header).length > 0) {
    return timeUnits.length > 0;
  }
  // Under an unknown header, "S", "M" or "H" is more likely a size or a rating.
  return !findColumnRule(column) && timeUnits.some(unit => unit.length > 1);
}

function findSingleColumn(
  columns: readonly CsvColumn[],
  isMatch: (column: CsvColumn) => boolean,
): CsvColumn | undefined {
  const matches = columns.filter(isMatch);
  return matches.length === 1 ? matches[0] : undefined;
}

/** Returns the column whose unit is in `unitColumn`, when the layout determines it. */
function findAmountColumn(
  unitColumn: CsvColumn,
  columns: readonly CsvColumn[],
): CsvColumn | undefined {
  const durations = columns.filter(({ field }) => isDurationField(field));
  // "Target unit" names the column "Target".
  const name = normalizeHeader(unitColumn.header)
    .replace(UNIT_HEADER_PATTERN, '')
    .trim();
  const isNamed = ({ header }: CsvColumn): boolean =>
    name !== '' && normalizeHeader(header).includes(name);
  const isNumeric = ({ field, sampleValues }: CsvColumn): boolean =>
    field !== 'date' && sampleValues.some(isUnitlessNumber);
  return (
    findSingleColumn(durations, isNamed) ??
    durations.find(({ index }) => index === unitColumn.index - 1) ??
    findSingleColumn(columns, isNumeric)
  );
}

export function findPairedUnitColumn(
  duration: CsvColumn,
  columns: readonly CsvColumn[],
): CsvColumn | undefined {
  return columns.find(
    column =>
      column.field === 'unit' &&
      findAmountColumn(column, columns)?.index === duration.index,
  );
}

/** Asks whether a unit column that is not paired with `column` applies to its value `example`. */
export function requestUnitColumn(
  column: CsvColumn,
  example: string,
  columns: readonly CsvColumn[],
  requestAnswer: RequestAnswer,
): CsvColumn | undefined {
  const candidates = columns.filter(
    ({ field, sampleValues }) =>
      field === 'unit' && sampleValues.some(isTimeUnit),
  );
  if (candidates.length === 0) {
    return undefined;
  }
  const answer = requestAnswer({
    id: `unitColumn:${column.field}`,
    message: `Where is the unit for ${quoteValue(example)} in the ${quoteValue(column.header)} column?`,
    choices: [
      ...candidates.map(({ index, header }) => ({
        value: String(index),
        label: header
          ? `In ${quoteValue(header)} (column ${index + 1})`
          : `In column ${index + 1}`,
      })),
      { value: 'none', label: 'It’s the same in every row' },
    ],
  });
  return candidates.find(({ index }) => String(index) === answer);
}
