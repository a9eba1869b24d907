import type { Outcome, SessionType } from '../model/enums';
import type { LocalDate } from '../model/records';
import {
  createDogNameValidator,
  parseLevelCell,
  parseStartTimeCell,
  parseTypeCell,
} from './cellParsers';
import { unescapeText } from './cellText';
import { createDateParser } from './dateColumn';
import { createDurationParser } from './durationColumn';
import { CSV_FIELD_LABELS, type CsvField } from './fields';
import { createOutcomeParser } from './outcomeColumn';
import type {
  CellParser,
  CsvCell,
  CsvColumn,
  CsvRecord,
  HistoryRow,
  RequestAnswer,
} from './types';
import { NULL_VALUE_PATTERN } from './vocabulary';

/** Returns `undefined` for an empty cell, and throws `RowError` for an invalid one. */
type FieldParser<Value> = (record: CsvRecord) => Value | undefined;

export interface FieldParsers {
  hasActualColumn: boolean;
  validateDogName: FieldParser<void>;
  parseDate: FieldParser<Pick<HistoryRow, 'date' | 'startTime'>>;
  parseActualSec: FieldParser<number>;
  parsePlannedSec: FieldParser<number>;
  parseFirstSignSec: FieldParser<number>;
  parseOutcome: FieldParser<Outcome>;
  parseStartTime: FieldParser<string>;
  parseType: FieldParser<SessionType>;
  parseLevel: FieldParser<number>;
  getText: (record: CsvRecord, field: CsvField) => string;
}

/** Fields in which "none" or "-" is a value. */
const LITERAL_FIELDS: CsvColumn['field'][] = ['outcome', 'note', 'sessionId'];

function readCellText({ cells }: CsvRecord, column: CsvColumn): string {
  const text = unescapeText(cells[column.index] ?? '');
  return LITERAL_FIELDS.includes(column.field) || !NULL_VALUE_PATTERN.test(text)
    ? text
    : '';
}

/** Inspects each column as a whole, and calls `requestAnswer` for every ambiguity. */
export function createFieldParsers(
  columns: readonly CsvColumn[],
  records: readonly CsvRecord[],
  requestAnswer: RequestAnswer,
  currentDate?: LocalDate,
): FieldParsers {
  const columnsByField = new Map(columns.map(column => [column.field, column]));

  function getText(record: CsvRecord, field: CsvField): string {
    const column = columnsByField.get(field);
    return column ? readCellText(record, column) : '';
  }

  function getCells(column: CsvColumn): CsvCell[] {
    return records
      .map(record => ({
        line: record.line,
        text: readCellText(record, column).trim(),
      }))
      .filter(({ text }) => text !== '');
  }

  function bindField<Value>(
    field: CsvField,
    createParser: (cells: CsvCell[], column: CsvColumn) => CellParser<Value>,
  ): FieldParser<Value> {
    const column = columnsByField.get(field);
    if (!column) {
      return () => undefined;
    }
    const cells = getCells(column);
    const cellsByLine = new Map(cells.map(cell => [cell.line, cell]));
    const parseCell = createParser(cells, column);
    return ({ line }) => {
      const cell = cellsByLine.get(line);
      return cell && parseCell(cell);
    };
  }

  function bindDurationField(field: CsvField): FieldParser<number> {
    return bindField(field, (cells, column) =>
      createDurationParser(
        { ...column, header: column.header || CSV_FIELD_LABELS[field] },
        cells,
        { columns, getCells, requestAnswer },
      ),
    );
  }

  return {
    hasActualColumn: columnsByField.has('actualSec'),
    validateDogName: bindField('dogName', cells =>
      createDogNameValidator(cells, requestAnswer),
    ),
    parseDate: bindField('date', cells =>
      createDateParser(cells, requestAnswer, currentDate),
    ),
    parseActualSec: bindDurationField('actualSec'),
    parsePlannedSec: bindDurationField('plannedSec'),
    parseFirstSignSec: bindDurationField('firstSignSec'),
    parseOutcome: bindField('outcome', cells =>
      createOutcomeParser(cells, requestAnswer),
    ),
    parseStartTime: bindField('startTime', () => parseStartTimeCell),
    parseType: bindField('type', () => parseTypeCell),
    parseLevel: bindField('predepartureLevel', () => parseLevelCell),
    getText,
  };
}
