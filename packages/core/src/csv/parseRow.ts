import type { Outcome } from '../model/enums';
import { MAX_NOTE_LENGTH } from '../model/limits';
import { RowError } from './cellText';
import type { FieldParsers } from './fieldParsers';
import type { CsvRecord, HistoryRow } from './types';
import { matchSigns } from './vocabulary';

/** Returns a message when the cells of `record` may not align with the columns. */
export function checkRecordStructure(
  { line, lastLine, cells, hasQuoteError }: CsvRecord,
  columnCount: number,
): string | undefined {
  if (hasQuoteError) {
    const extent = lastLine > line ? `lines ${line} to ${lastLine}` : 'it';
    return `A quotation mark in this row has no match, so ${extent} can’t be read.`;
  }
  return cells.slice(columnCount).some(cell => cell.trim() !== '')
    ? 'This row has more values than there are columns. Put quotation marks around any value that has a comma or semicolon in it.'
    : undefined;
}

function parseExercise(
  record: CsvRecord,
  parsers: FieldParsers,
  outcome: Outcome,
): Pick<HistoryRow, 'type' | 'predepartureLevel' | 'plannedSec' | 'actualSec'> {
  const type = parsers.parseType(record);
  const plannedSec = parsers.parsePlannedSec(record);
  const actualSec = parsers.parseActualSec(record);
  const hasOnlyLevel =
    !plannedSec &&
    !actualSec &&
    parsers.getText(record, 'predepartureLevel') !== '';
  if (type === 'predeparture' || (!type && hasOnlyLevel)) {
    return {
      type: 'predeparture',
      predepartureLevel: parsers.parseLevel(record),
      plannedSec: 0,
      actualSec: 0,
    };
  }
  if (actualSec !== undefined) {
    return { type: 'absence', plannedSec: plannedSec ?? actualSec, actualSec };
  }
  // An absence that was not calm may have ended at any time before its target.
  if (
    plannedSec === undefined ||
    (parsers.hasActualColumn && outcome !== 'calm')
  ) {
    throw new RowError('The time alone is missing.');
  }
  return { type: 'absence', plannedSec, actualSec: plannedSec };
}

function parseObservations(
  record: CsvRecord,
  { getText }: FieldParsers,
): Pick<HistoryRow, 'signs' | 'note'> {
  const signsText = getText(record, 'signs');
  const { signs, hasUnmatchedText } = matchSigns(signsText);
  // The note preserves descriptions that map to no sign.
  const note = [getText(record, 'note'), hasUnmatchedText ? signsText : '']
    .filter(Boolean)
    .join('\n');
  if (note.length > MAX_NOTE_LENGTH) {
    throw new RowError(
      `The note has ${note.length} characters. Shorten it to ${MAX_NOTE_LENGTH} or fewer.`,
    );
  }
  return { signs, note: note || undefined };
}

/** Throws `RowError` with the first cause found. */
export function parseRow(record: CsvRecord, parsers: FieldParsers): HistoryRow {
  parsers.validateDogName(record);
  const dateTime = parsers.parseDate(record);
  if (!dateTime) {
    throw new RowError('The date is missing.');
  }
  const outcome = parsers.parseOutcome(record);
  if (!outcome) {
    throw new RowError('This row doesn’t say how the session went.');
  }
  return {
    line: record.line,
    date: dateTime.date,
    startTime: parsers.parseStartTime(record) ?? dateTime.startTime,
    outcome,
    firstSignSec: parsers.parseFirstSignSec(record),
    sessionId: parsers.getText(record, 'sessionId') || undefined,
    ...parseExercise(record, parsers, outcome),
    ...parseObservations(record, parsers),
  };
}
