import { normalizeWords, unescapeText } from './cellText';
import { isDateText, matchStartTime } from './dateSyntax';
import type { CsvField } from './fields';
import type { CsvColumn, CsvRecord, HistoryCsvOptions } from './types';
import { matchOutcome, matchSessionType } from './vocabulary';

interface ColumnRule {
  field: CsvField | null;
  headerPattern?: RegExp;
  /** When set, most sample values must pass it. */
  isValid?: (value: string) => unknown;
}

const SAMPLE_VALUE_COUNT = 3;
const EARLIEST_TYPICAL_START_TIME = '05:00';

/** Accepts "18:30" and "5:30 PM". "5:30" and "01:30" are typical durations. */
function isTypicalStartTime(value: string): boolean {
  return (
    !/^\d:\d\d$/.test(value) &&
    (matchStartTime(value) ?? '') >= EARLIEST_TYPICAL_START_TIME
  );
}

/** In descending priority: a column takes its first matching rule, and a field its best column. */
const COLUMN_RULES: ColumnRule[] = [
  { field: 'sessionId', headerPattern: /^doorstep id$/ },
  { field: 'dogName', headerPattern: /^(dog|pet)((['’]s)? name)?$/ },
  { field: 'note', headerPattern: /\b(note|comment|remark|observation)s?\b/ },
  {
    field: 'firstSignSec',
    headerPattern: /\b((first|1st) (sign|bark|whine|stress)|latency|onset)/,
  },
  // Durations that are not the absence.
  {
    field: null,
    headerPattern:
      /\b(total|cumulative|average|avg|longest|warm ?ups?|rest|break|walk|next|tomorrow|previous|(session|exercise|training) (length|duration|min(ute)?s))\b/,
  },
  { field: 'date', headerPattern: /^(session )?date$/ },
  { field: 'date', headerPattern: /\b(date|datetime|timestamp)\b/ },
  { field: 'outcome', headerPattern: /\b(outcome|results?)\b/ },
  {
    field: 'outcome',
    headerPattern: /\b(rating|response|reaction|how (it|did|was))\b/,
  },
  { field: 'plannedSec', headerPattern: /\b(target|planned)\b/ },
  { field: 'plannedSec', headerPattern: /\b(goal|plan)\b/ },
  { field: 'actualSec', headerPattern: /\b(actual|achieved)\b/ },
  {
    field: 'type',
    headerPattern: /\b(type|kind|exercise|activity)\b/,
    isValid: matchSessionType,
  },
  { field: 'signs', headerPattern: /\b(signs|symptoms)\b/ },
  {
    field: 'outcome',
    headerPattern: /\b(stress|anxiety|score|mood|success)\b|^calm$/,
  },
  {
    field: 'predepartureLevel',
    headerPattern: /^((door( practice)?|cue|pre ?departure) )?level$/,
  },
  {
    field: 'startTime',
    headerPattern: /\b(start(ed)?|time of day|left at|departure time)\b/,
    isValid: matchStartTime,
  },
  { field: 'actualSec', headerPattern: /\b(alone|absence|away|gone)\b/ },
  {
    field: 'actualSec',
    headerPattern: /\b(duration|length|how long|elapsed)\b/,
  },
  {
    field: 'actualSec',
    headerPattern:
      /^(time (in )?)?(s|secs?|seconds|mm?|mins?|minutes|hours)( ss| sec)?$/,
  },
  { field: 'startTime', headerPattern: /^time$/, isValid: isTypicalStartTime },
  { field: 'actualSec', headerPattern: /^time$/ },
  { field: 'date', isValid: isDateText },
  { field: 'outcome', isValid: matchOutcome },
  { field: 'signs', headerPattern: /\bbehaviou?rs?\b/ },
];

/** Also splits camel case: "actualSec" becomes "actual sec". */
export function normalizeHeader(header: string): string {
  return normalizeWords(header.replace(/([a-z])([A-Z])/g, '$1 $2'));
}

/** Returns the number of distinct fields that `cells` name. */
export function countHeaderFields(cells: readonly string[]): number {
  const fields = cells
    .map(normalizeHeader)
    .map(
      words =>
        COLUMN_RULES.find(rule => rule.headerPattern?.test(words))?.field,
    );
  return new Set(fields.filter(Boolean)).size;
}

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

function findRule({ header, sampleValues }: CsvColumn): ColumnRule | undefined {
  const words = normalizeHeader(header);
  return COLUMN_RULES.find(
    ({ headerPattern, isValid }) =>
      (!headerPattern || headerPattern.test(words)) &&
      (!isValid ||
        sampleValues.filter(isValid).length > sampleValues.length / 2),
  );
}

/** Assigns each field to one column at most, and omits columns with no content. */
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
    if (field && !columns.some(other => other.field === field)) {
      column.field = field;
    }
  }

  for (const column of columns) {
    assignField(column, columnFields[column.index] ?? null);
  }
  const matches = columns
    .filter(column => columnFields[column.index] === undefined)
    .map(column => ({ column, rule: findRule(column) }));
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
