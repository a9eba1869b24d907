import { normalizeHeader } from './cellText';
import { isDateText, matchStartTime } from './dateSyntax';
import type { CsvField } from './fields';
import type { CsvColumn } from './types';
import { matchOutcome, matchSessionType } from './vocabulary';

interface ColumnRule {
  field: CsvField | null;
  headerPattern?: RegExp;
  /** When set, most sample values must pass it. */
  isValid?: (value: string) => unknown;
}

const EARLIEST_TYPICAL_START_TIME = '05:00';

/** Accepts "18:30" and "5:30 PM". "5:30" and "01:30" are typical durations. */
function isTypicalStartTime(value: string): boolean {
  return (
    !/^\d:\d\d$/.test(value) &&
    (matchStartTime(value) ?? '') >= EARLIEST_TYPICAL_START_TIME
  );
}

/** In descending priority: a column takes its first matching rule, and a field its best column. */
export const COLUMN_RULES: ColumnRule[] = [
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

export function findColumnRule({
  header,
  sampleValues,
}: CsvColumn): ColumnRule | undefined {
  const words = normalizeHeader(header);
  return COLUMN_RULES.find(
    ({ headerPattern, isValid }) =>
      (!headerPattern || headerPattern.test(words)) &&
      (!isValid ||
        sampleValues.filter(isValid).length > sampleValues.length / 2),
  );
}
