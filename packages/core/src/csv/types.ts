import type { Outcome, SessionType, Sign } from '../model/enums';
import type { LocalDate } from '../model/records';
import type { CsvField } from './fields';

export interface HistoryRow {
  /** The 1-based physical line on which the row starts. */
  line: number;
  date: LocalDate;
  /** Local time, formatted `HH:mm`. */
  startTime?: string;
  type: SessionType;
  predepartureLevel?: number;
  plannedSec: number;
  actualSec: number;
  outcome: Outcome;
  signs: Sign[];
  firstSignSec?: number;
  note?: string;
  /** The id of the session that the row was exported from. */
  sessionId?: string;
}

export interface CsvColumn {
  index: number;
  /** Empty when the column has no header. */
  header: string;
  sampleValues: string[];
  /** `null` when the column is not imported. */
  field: CsvField | null;
}

export interface CsvError {
  /** `invalidRow` excludes one row; every other code rejects the file. */
  code:
    | 'workbook'
    | 'encoding'
    | 'tooLarge'
    | 'tooManyRows'
    | 'noTable'
    | 'missingColumn'
    | 'invalidRow';
  /** The 1-based physical line of an `invalidRow`. */
  line?: number;
  /** Text for the owner. */
  message: string;
}

export interface CsvChoice<Value extends string = string> {
  value: Value;
  label: string;
}

export interface CsvQuestion<Value extends string = string> {
  /** The key of the answer in `HistoryCsvOptions.answers`. */
  id: string;
  /** Text for the owner. */
  message: string;
  choices: CsvChoice<Value>[];
}

export interface HistoryCsvOptions {
  /** Rejects later dates, and supplies the choices for a missing year. */
  currentDate?: LocalDate;
  /** Corrections by column index. A field assigned here leaves its detected column. */
  columnFields?: Readonly<Record<number, CsvField | null>>;
  /** The selected `CsvChoice.value` by `CsvQuestion.id`. */
  answers?: Readonly<Record<string, string>>;
}

export interface HistoryCsvResult {
  /** Empty until `ambiguities` is empty. */
  rows: HistoryRow[];
  errors: CsvError[];
  /** The entries of `questions` that have no valid answer. */
  ambiguities: CsvQuestion[];
  questions: CsvQuestion[];
  columns: CsvColumn[];
}

export interface CsvRecord {
  line: number;
  lastLine: number;
  cells: string[];
  hasQuoteError: boolean;
}

/** A non-empty value of a column, trimmed. */
export interface CsvCell {
  line: number;
  text: string;
}

/** Throws `RowError` when the cell is invalid. */
export type CellParser<Value> = (cell: CsvCell) => Value;

/** Registers `question` and returns its answer, or `undefined` when it has none. */
export type RequestAnswer = <Value extends string>(
  question: CsvQuestion<Value>,
) => Value | undefined;
