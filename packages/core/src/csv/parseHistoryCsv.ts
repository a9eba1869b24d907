import { formatList } from '../model/text';
import { RowError } from './cellText';
import { detectColumns } from './columns';
import { createFieldParsers } from './fieldParsers';
import type { CsvField } from './fields';
import { checkImportText, NO_TABLE_ERROR } from './fileChecks';
import { checkRecordStructure, parseRow } from './parseRow';
import { readTable } from './table';
import type {
  CsvColumn,
  CsvError,
  CsvRecord,
  HistoryCsvOptions,
  HistoryCsvResult,
  RequestAnswer,
} from './types';

/** Each entry needs a column for one of its `fields`. */
const REQUIRED_COLUMNS: { description: string; fields: CsvField[] }[] = [
  { description: 'the date', fields: ['date'] },
  {
    description: 'the time alone',
    fields: ['actualSec', 'plannedSec', 'predepartureLevel'],
  },
  { description: 'how it went', fields: ['outcome'] },
];

function checkRequiredColumns(columns: readonly CsvColumn[]): CsvError | null {
  const descriptions = REQUIRED_COLUMNS.filter(
    ({ fields }) =>
      !columns.some(({ field }) => field && fields.includes(field)),
  ).map(({ description }) => description);
  if (descriptions.length === 0) {
    return null;
  }
  const subject = descriptions.length === 1 ? 'column shows' : 'columns show';
  return {
    code: 'missingColumn',
    message: `Choose which ${subject} ${formatList(descriptions)}.`,
  };
}

/** Detects a row with values only in ignored columns, such as a prefilled day number. */
function isUnusedRecord(
  { cells }: CsvRecord,
  columns: readonly CsvColumn[],
): boolean {
  return columns.every(
    ({ field, index }) => !field || cells[index]?.trim() === '',
  );
}

/**
 * Parses a training log in CSV or TSV format. Once `ambiguities` is empty, each
 * row with a value in an assigned column is in either `rows` or `errors`.
 */
export function parseHistoryCsv(
  text: string,
  { columnFields, answers, currentDate }: HistoryCsvOptions = {},
): HistoryCsvResult {
  const result: HistoryCsvResult = {
    rows: [],
    errors: [],
    ambiguities: [],
    questions: [],
    columns: [],
  };
  const table = checkImportText(text) ?? readTable(text);
  if ('code' in table) {
    return { ...result, errors: [table] };
  }
  const { headers, records } = table;
  result.columns = detectColumns(headers, records, columnFields);
  const columnError = checkRequiredColumns(result.columns);
  if (columnError) {
    return { ...result, errors: [columnError] };
  }

  const requestAnswer: RequestAnswer = question => {
    const choice = question.choices.find(
      ({ value }) => value === answers?.[question.id],
    );
    result.questions.push(question);
    if (!choice) {
      result.ambiguities.push(question);
    }
    return choice?.value;
  };
  const parsers = createFieldParsers(
    result.columns,
    records.filter(record => !checkRecordStructure(record, headers.length)),
    requestAnswer,
    currentDate,
  );
  if (result.ambiguities.length > 0) {
    return result;
  }

  for (const record of records) {
    try {
      const structureMessage = checkRecordStructure(record, headers.length);
      if (structureMessage) {
        throw new RowError(structureMessage);
      }
      if (!isUnusedRecord(record, result.columns)) {
        result.rows.push(parseRow(record, parsers));
      }
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      const { message } = error;
      result.errors.push({ code: 'invalidRow', line: record.line, message });
    }
  }
  return result.rows.length + result.errors.length > 0
    ? result
    : { ...result, errors: [NO_TABLE_ERROR] };
}
