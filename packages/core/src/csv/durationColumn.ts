import { MAX_RECORDED_SEC } from '../model/limits';
import { normalizeValue, quoteValue, RowError } from './cellText';
import { createDurationConverter } from './durationFormat';
import {
  getHeaderUnits,
  getTwoPartClockUnit,
  isUnitlessNumber,
  matchUnitCell,
  TWO_PART_CLOCK_PATTERN,
} from './durationSyntax';
import type { CellParser, CsvCell, CsvColumn, RequestAnswer } from './types';
import { findPairedUnitColumn, requestUnitColumn } from './unitColumn';

interface DurationContext {
  columns: readonly CsvColumn[];
  getCells(column: CsvColumn): CsvCell[];
  requestAnswer: RequestAnswer;
}

/** Also removes a space that groups thousands, as in "1 200". */
function normalizeDuration(text: string): string {
  return normalizeValue(text).replace(/^(\d\d?) (?=\d{3}\b)/, '$1');
}

function resolveUnitColumn(
  column: CsvColumn,
  cells: readonly CsvCell[],
  { columns, requestAnswer }: DurationContext,
): CsvColumn | undefined {
  const pairedColumn = findPairedUnitColumn(column, columns);
  if (pairedColumn || getHeaderUnits(column.header).length === 1) {
    return pairedColumn;
  }
  const example = cells.find(({ text }) =>
    isUnitlessNumber(normalizeDuration(text)),
  );
  return (
    example && requestUnitColumn(column, example.text, columns, requestAnswer)
  );
}

/**
 * Joins "5" and "min" into "5 minutes". An empty `unitText` takes the unit of
 * `header`. Returns `undefined` when `value` needs a unit and has no valid one.
 */
function appendUnit(
  value: string,
  unitText: string | undefined,
  header: string,
): string | undefined {
  const units = unitText ? matchUnitCell(unitText) : getHeaderUnits(header);
  if (isUnitlessNumber(value)) {
    return units.length === 1 ? `${value} ${units[0]}` : undefined;
  }
  if (unitText && TWO_PART_CLOCK_PATTERN.test(value)) {
    return units.length > 0
      ? `${value} ${getTwoPartClockUnit(units)}`
      : undefined;
  }
  return value;
}

export function createDurationParser(
  column: CsvColumn,
  cells: readonly CsvCell[],
  context: DurationContext,
): CellParser<number> {
  const { header } = column;
  const unitColumn = resolveUnitColumn(column, cells, context);
  const unitCells = unitColumn ? context.getCells(unitColumn) : [];
  const unitTextsByLine = new Map(
    unitCells.map(({ line, text }) => [line, text]),
  );

  function getValue({ line, text }: CsvCell): string | undefined {
    const value = normalizeDuration(text);
    return unitColumn
      ? appendUnit(value, unitTextsByLine.get(line), header)
      : value;
  }

  const convertToSeconds = createDurationConverter({
    ...column,
    headerUnits: getHeaderUnits(header),
    values: cells.flatMap(cell => getValue(cell) ?? []),
    requestAnswer: context.requestAnswer,
  });

  function createError({ text }: CsvCell, cause: string): RowError {
    return new RowError(
      `${quoteValue(text)} in the ${quoteValue(header)} column ${cause}`,
    );
  }

  return cell => {
    const value = getValue(cell);
    if (value === undefined) {
      const unitText = unitTextsByLine.get(cell.line);
      const cause = unitText
        ? `has a unit we can’t read, ${quoteValue(unitText)}`
        : 'has no unit';
      throw createError(cell, `${cause}. Write sec, min or hours.`);
    }
    const durationSec = convertToSeconds(value);
    if (durationSec === undefined) {
      throw createError(
        cell,
        'isn’t a length of time we can read. Write it like 90s or 1m30.',
      );
    }
    if (durationSec > MAX_RECORDED_SEC) {
      throw createError(cell, 'is longer than 24 hours.');
    }
    return Math.round(durationSec);
  };
}
