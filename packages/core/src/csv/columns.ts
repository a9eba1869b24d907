import { unescapeText } from './cellText';
import { COLUMN_RULES, findColumnRule } from './columnRules';
import { isRepeatableField, type CsvField } from './fields';
import type { CsvColumn, CsvRecord, HistoryCsvOptions } from './types';
import { isUnitColumn } from './unitColumn';

const SAMPLE_VALUE_COUNT = 3;

function getSampleValues(
  records: readonly CsvRecord[],
  index: number,
): string[] {
  const sampleValues: string[] = [];
  for (const { cells } of records) {
    const value = unescapeText(cells[index] ?? '');
    if (value !== '') {
      sampleValues.push(value);
    }
    if (sampleValues.length === SAMPLE_VALUE_COUNT) {
      break;
    }
  }
  return sampleValues;
}

/** Assigns fields to columns, `columnFields` first. Omits columns with no content. */
export function detectColumns(
  headers: readonly string[],
  records: readonly CsvRecord[],
  columnFields: HistoryCsvOptions['columnFields'] = {},
): CsvColumn[] {
  const columns = headers
    .map((header, index): CsvColumn => ({
      index,
      header: header.trim(),
      sampleValues: getSampleValues(records, index),
      field: null,
    }))
    .filter(column => column.header !== '' || column.sampleValues.length > 0);

  function assignField(column: CsvColumn, field: CsvField | null): void {
    const isAssigned = columns.some(other => other.field === field);
    if (field && (!isAssigned || isRepeatableField(field))) {
      column.field = field;
    }
  }

  for (const column of columns) {
    assignField(column, columnFields[column.index] ?? null);
  }
  const uncorrectedColumns = columns.filter(
    column => columnFields[column.index] === undefined,
  );
  for (const column of uncorrectedColumns.filter(isUnitColumn)) {
    assignField(column, 'unit');
  }
  const matches = uncorrectedColumns
    .filter(column => column.field === null)
    .map(column => ({ column, rule: findColumnRule(column) }));
  const tiedFields = new Set<CsvField | null>();
  for (const rule of COLUMN_RULES) {
    const [match, tiedMatch] = matches.filter(entry => entry.rule === rule);
    // Equally good columns, such as "Absence 1" and "Absence 2", are the owner's choice.
    if (tiedMatch && rule.field !== 'note') {
      tiedFields.add(rule.field);
    }
    if (match && !tiedFields.has(rule.field)) {
      assignField(match.column, rule.field);
    }
  }
  return columns;
}
