import Papa from 'papaparse';
import { normalizeValue } from './cellText';
import { countHeaderFields } from './columnRules';
import { isDateText } from './dateSyntax';
import {
  MAX_IMPORT_ROW_COUNT,
  NO_TABLE_ERROR,
  TOO_MANY_ROWS_ERROR,
} from './fileChecks';
import type { CsvError, CsvRecord } from './types';
import { matchOutcome } from './vocabulary';

interface CsvTable {
  /** One entry per column; all empty when the file has no header row. */
  headers: string[];
  records: CsvRecord[];
}

interface Layout {
  delimiter: string;
  headers: string[];
  fieldCount: number;
  firstDataIndex: number;
}

// Papa Parse's own detection is misled by title rows and decimal commas.
const DELIMITERS = [',', ';', '\t', '|'];
const PREVIEW_LENGTH = 32 * 1024;
const PREVIEW_RECORD_COUNT = 50;
const MIN_COLUMN_COUNT = 2;

function countFilledCells(cells: readonly string[]): number {
  return cells.filter(cell => cell.trim() !== '').length;
}

/** Returns the first `maxCount` non-blank records. */
function readRecords(
  text: string,
  delimiter: string,
  maxCount: number,
): CsvRecord[] {
  // Splitting on LF also covers CRLF, and files that mix the two.
  const newline = /\r{0,2}\n|\r/.exec(text)?.[0] === '\r' ? '\r' : '\n';
  const records: CsvRecord[] = [];
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    newline,
    // Fast mode splits the whole input before the first step can abort.
    fastMode: false,
    step: ({ data, errors }, parser) => {
      const content = data.join('');
      if (content.trim() !== '') {
        const lastLine = line + content.trimEnd().split(newline).length - 1;
        const cells = data.map((cell, index) =>
          index === data.length - 1 ? cell.trimEnd() : cell,
        );
        records.push({
          line,
          lastLine,
          cells,
          hasQuoteError: errors.length > 0,
        });
      }
      line += content.split(newline).length;
      if (records.length === maxCount) {
        parser.abort();
      }
    },
  });
  return records;
}

function isSessionRecord({ cells }: CsvRecord): boolean {
  return cells.some(isDateText) && cells.some(matchOutcome);
}

/** The header is the record above the first session that names the most fields. */
function findLayoutByHeader(
  records: readonly CsvRecord[],
  delimiter: string,
): Layout | undefined {
  let layout: Layout | undefined;
  for (const [index, record] of records.entries()) {
    if (isSessionRecord(record)) {
      break;
    }
    const fieldCount = countHeaderFields(record.cells);
    const isBest = fieldCount > (layout?.fieldCount ?? MIN_COLUMN_COUNT - 1);
    if (isBest && !record.cells.some(isDateText)) {
      layout = {
        delimiter,
        headers: record.cells,
        fieldCount,
        firstDataIndex: index + 1,
      };
    }
  }
  return layout;
}

/** For unknown or absent headers: the data starts at the first record with a date. */
function findLayoutByDate(
  records: readonly CsvRecord[],
  delimiter: string,
): Layout | undefined {
  const firstDataIndex = records.findIndex(
    ({ cells }) =>
      countFilledCells(cells) >= MIN_COLUMN_COUNT && cells.some(isDateText),
  );
  const firstRecord = records[firstDataIndex];
  if (!firstRecord) {
    return undefined;
  }
  const previousCells = records[firstDataIndex - 1]?.cells ?? [];
  const hasHeader =
    countFilledCells(previousCells) >= MIN_COLUMN_COUNT &&
    !previousCells.some(matchOutcome);
  if (hasHeader) {
    return { delimiter, headers: previousCells, fieldCount: 0, firstDataIndex };
  }
  const headers = firstRecord.cells.map(() => '');
  return { delimiter, headers, fieldCount: 0, firstDataIndex: 0 };
}

function detectLayout(text: string): Layout | undefined {
  const leadingText = text.slice(0, PREVIEW_LENGTH);
  const layouts = DELIMITERS.flatMap(delimiter => {
    const records = readRecords(leadingText, delimiter, PREVIEW_RECORD_COUNT);
    return (
      findLayoutByHeader(records, delimiter) ??
      findLayoutByDate(records, delimiter) ??
      []
    );
  });
  return layouts.sort(
    (first, second) =>
      second.fieldCount - first.fieldCount ||
      second.headers.length - first.headers.length,
  )[0];
}

export function readTable(text: string): CsvTable | CsvError {
  const layout = detectLayout(text);
  if (!layout) {
    return NO_TABLE_ERROR;
  }
  const { delimiter, headers, firstDataIndex } = layout;
  const dataRecords = readRecords(
    text,
    delimiter,
    firstDataIndex + MAX_IMPORT_ROW_COUNT + 1,
  ).slice(firstDataIndex);
  if (dataRecords.length > MAX_IMPORT_ROW_COUNT) {
    return TOO_MANY_ROWS_ERROR;
  }
  const normalizedHeaders = headers.map(normalizeValue);
  const isRepeatedHeader = ({ cells }: CsvRecord): boolean =>
    normalizedHeaders.every(
      (header, index) => header === normalizeValue(cells[index] ?? ''),
    ) && countFilledCells(cells) === countFilledCells(headers);
  const records = dataRecords.filter(record => !isRepeatedHeader(record));
  return records.length > 0 ? { headers, records } : NO_TABLE_ERROR;
}
