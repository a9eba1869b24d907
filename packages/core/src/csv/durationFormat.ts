import { formatDuration } from '../time/duration';
import { quoteValue } from './cellText';
import {
  DURATION_UNITS,
  getTwoPartClockUnit,
  isUnitlessNumber,
  matchDurationWithUnits,
  NUMBER_PATTERN,
  parseClockDuration,
  parseDecimal,
  SECONDS_PER_UNIT,
  THREE_PART_CLOCK_PATTERN,
  TWO_PART_CLOCK_PATTERN,
  type DurationUnit,
} from './durationSyntax';
import type { CsvColumn, RequestAnswer } from './types';

interface DurationColumn extends CsvColumn {
  headerUnits: DurationUnit[];
  values: string[];
  requestAnswer: RequestAnswer;
}

/** Beside a value this long, such as "45 min", "1:30" can mean 90 minutes. */
const LONG_ABSENCE_SEC = 20 * 60;
/** "1,200" seconds. The grouped reading of minutes or hours exceeds any absence. */
const GROUPED_SECONDS_PATTERN = /^[1-9]\d?[.,]\d{3}( ?s[a-z]*\.?)?$/;

function formatQuestion({ header }: DurationColumn, example: string): string {
  return `How long is ${quoteValue(example)} in the ${quoteValue(header)} column?`;
}

function resolveNumberUnit(column: DurationColumn): DurationUnit | undefined {
  if (column.headerUnits.length === 1) {
    return column.headerUnits[0];
  }
  const example = column.values.find(isUnitlessNumber);
  if (!example) {
    return 'seconds';
  }
  return column.requestAnswer({
    id: `durationUnit:${column.field}`,
    message: formatQuestion(column, example),
    choices: DURATION_UNITS.map(unit => ({
      value: unit,
      label: `${example} ${example === '1' ? unit.slice(0, -1) : unit}`,
    })),
  });
}

function requestClockUnit(
  column: DurationColumn,
  questionName: string,
  example: string,
): DurationUnit | undefined {
  return column.requestAnswer({
    id: `${questionName}:${column.field}`,
    message: formatQuestion(column, example),
    choices: (['minutes', 'hours'] as const).map(unit => ({
      value: unit,
      label: formatDuration(Math.round(parseClockDuration(example, unit))),
    })),
  });
}

function filterNonZeroValues(
  column: DurationColumn,
  pattern: RegExp,
): string[] {
  return column.values.filter(
    value => pattern.test(value) && /[1-9]/.test(value),
  );
}

function resolveTwoPartUnit(
  column: DurationColumn,
  numberUnit: DurationUnit = 'seconds',
): DurationUnit | undefined {
  const { headerUnits, values } = column;
  if (headerUnits.length > 0) {
    return getTwoPartClockUnit(headerUnits);
  }
  const [example] = filterNonZeroValues(column, TWO_PART_CLOCK_PATTERN);
  const hasLongAbsence = values
    .map(value =>
      NUMBER_PATTERN.test(value) ? `${value} ${numberUnit}` : value,
    )
    .some(value => (matchDurationWithUnits(value) ?? 0) >= LONG_ABSENCE_SEC);
  return example && hasLongAbsence
    ? requestClockUnit(column, 'twoPartClock', example)
    : 'minutes';
}

/** A spreadsheet saves a typed "1:30" as "1:30:00", so a column of such values is ambiguous. */
function resolveThreePartUnit(
  column: DurationColumn,
): DurationUnit | undefined {
  const values = filterNonZeroValues(column, THREE_PART_CLOCK_PATTERN);
  const [example] = values;
  const isAmbiguous =
    !column.headerUnits.includes('hours') &&
    values.every(value => value.endsWith(':00'));
  return example && isAmbiguous
    ? requestClockUnit(column, 'threePartClock', example)
    : 'hours';
}

/** Returns the values whose separator groups thousands. */
function resolveGroupedValues(
  column: DurationColumn,
  numberUnit: DurationUnit | undefined,
): Set<string> {
  const values = column.values.filter(
    value =>
      GROUPED_SECONDS_PATTERN.test(value) &&
      (numberUnit === 'seconds' || !NUMBER_PATTERN.test(value)),
  );
  const [example] = values;
  if (!example) {
    return new Set();
  }
  const groupedSec = Number(example.replace(/\D/g, ''));
  const answer = column.requestAnswer({
    id: `separator:${column.field}`,
    message: formatQuestion(column, example),
    choices: [
      { value: 'thousands', label: formatDuration(groupedSec) },
      {
        value: 'decimal',
        label: formatDuration(Math.round(groupedSec / 1000)),
      },
    ],
  });
  return new Set(answer === 'thousands' ? values : []);
}

/** Resolves how `column` writes durations. The converter returns seconds, or `undefined` for other text. */
export function createDurationConverter(
  column: DurationColumn,
): (text: string) => number | undefined {
  const numberUnit = resolveNumberUnit(column);
  const twoPartUnit = resolveTwoPartUnit(column, numberUnit);
  const threePartUnit = resolveThreePartUnit(column);
  const groupedValues = resolveGroupedValues(column, numberUnit);

  return text => {
    const value = groupedValues.has(text) ? text.replace(/[.,]/, '') : text;
    if (NUMBER_PATTERN.test(value)) {
      return numberUnit && parseDecimal(value) * SECONDS_PER_UNIT[numberUnit];
    }
    if (TWO_PART_CLOCK_PATTERN.test(value)) {
      return twoPartUnit && parseClockDuration(value, twoPartUnit);
    }
    if (THREE_PART_CLOCK_PATTERN.test(value)) {
      return threePartUnit && parseClockDuration(value, threePartUnit);
    }
    return matchDurationWithUnits(value);
  };
}
