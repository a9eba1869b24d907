import type { Outcome, SessionType } from '../model/enums';
import {
  MAX_PREDEPARTURE_LEVEL,
  MIN_PREDEPARTURE_LEVEL,
} from '../model/limits';
import type { LocalDate } from '../model/records';
import { normalizeWords, quoteValue, RowError, unescapeText } from './cellText';
import { createDateParser } from './dateColumn';
import { matchStartTime } from './dateSyntax';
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
import { matchSessionType, NULL_VALUE_PATTERN } from './vocabulary';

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
const LITERAL_FIELDS: CsvField[] = ['outcome', 'note', 'sessionId'];

function parseStartTimeCell({ text }: CsvCell): string {
  const startTime = matchStartTime(text);
  if (!startTime) {
    throw new RowError(
      `${quoteValue(text)} isn’t a time of day we can read. Write it like 6:30 PM.`,
    );
  }
  return startTime;
}

function parseTypeCell({ text }: CsvCell): SessionType {
  const type = matchSessionType(text);
  if (!type) {
    throw new RowError(
      `${quoteValue(text)} isn’t a session type we know. Write absence or door practice.`,
    );
  }
  return type;
}

function parseLevelCell({ text }: CsvCell): number {
  const level = Number(text.replace(/^level/i, ''));
  if (
    !Number.isInteger(level) ||
    level < MIN_PREDEPARTURE_LEVEL ||
    level > MAX_PREDEPARTURE_LEVEL
  ) {
    throw new RowError(
      `${quoteValue(text)} isn’t a door practice level from ${MIN_PREDEPARTURE_LEVEL} to ${MAX_PREDEPARTURE_LEVEL}.`,
    );
  }
  return level;
}

function createDogNameValidator(
  cells: readonly CsvCell[],
  requestAnswer: RequestAnswer,
): CellParser<void> {
  const names = new Map(cells.map(({ text }) => [normalizeWords(text), text]));
  const selectedName =
    names.size > 1
      ? requestAnswer({
          id: 'dogName',
          message:
            'This file has more than one dog. Whose sessions should we import?',
          choices: Array.from(names, ([value, label]) => ({ value, label })),
        })
      : undefined;
  return ({ text }) => {
    if (selectedName !== undefined && normalizeWords(text) !== selectedName) {
      throw new RowError(`This row is for another dog, ${quoteValue(text)}.`);
    }
  };
}

/** Inspects each column as a whole, and calls `requestAnswer` for every ambiguity. */
export function createFieldParsers(
  columns: readonly CsvColumn[],
  records: readonly CsvRecord[],
  requestAnswer: RequestAnswer,
  currentDate?: LocalDate,
): FieldParsers {
  const columnsByField = new Map(columns.map(column => [column.field, column]));

  function getText({ cells }: CsvRecord, field: CsvField): string {
    const column = columnsByField.get(field);
    const text = column ? unescapeText(cells[column.index] ?? '') : '';
    return LITERAL_FIELDS.includes(field) || !NULL_VALUE_PATTERN.test(text)
      ? text
      : '';
  }

  function bindField<Value>(
    field: CsvField,
    createParser: (cells: CsvCell[]) => CellParser<Value>,
  ): FieldParser<Value> {
    const cellsByLine = new Map<number, CsvCell>();
    for (const record of records) {
      const text = getText(record, field).trim();
      if (text !== '') {
        cellsByLine.set(record.line, { line: record.line, text });
      }
    }
    const parseCell = createParser(Array.from(cellsByLine.values()));
    return ({ line }) => {
      const cell = cellsByLine.get(line);
      return cell && parseCell(cell);
    };
  }

  function bindDurationField(field: CsvField): FieldParser<number> {
    const header = columnsByField.get(field)?.header || CSV_FIELD_LABELS[field];
    return bindField(field, cells =>
      createDurationParser(field, header, cells, requestAnswer),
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
