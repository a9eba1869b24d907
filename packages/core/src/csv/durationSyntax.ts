import { normalizeHeader, normalizeValue } from './cellText';

export const DURATION_UNITS = ['seconds', 'minutes', 'hours'] as const;
export type DurationUnit = (typeof DURATION_UNITS)[number];

export const SECONDS_PER_UNIT: Record<DurationUnit, number> = {
  seconds: 1,
  minutes: 60,
  hours: 3600,
};

export const NUMBER_PATTERN = /^(\d+|\d*[.,]\d+)(e[+-]?\d+)?$/;
export const TWO_PART_CLOCK_PATTERN = /^\d*:[0-5]\d([.,]\d+)?$/;
export const THREE_PART_CLOCK_PATTERN = /^\d+:[0-5]\d:[0-5]\d([.,]\d+)?$/;

const UNIT_PATTERNS: Record<DurationUnit, RegExp> = {
  seconds: /^(ss?|secs?|seconds?|["”]|['′]{2})$/,
  minutes: /^(mm?|mins?|minutes?|['’′])$/,
  hours: /^(hh?|hrs?|hours?)$/,
};

export function matchDurationUnit(word: string): DurationUnit | undefined {
  return DURATION_UNITS.find(unit => UNIT_PATTERNS[unit].test(word));
}

export function getHeaderUnits(header: string): DurationUnit[] {
  const units = normalizeHeader(header).split(' ').map(matchDurationUnit);
  return DURATION_UNITS.filter(unit => units.includes(unit));
}

/** Returns the units in "Min." or "mm:ss", and none when `text` has any other word. */
export function matchUnitCell(text: string): DurationUnit[] {
  const units = normalizeValue(text)
    .replace(/\(s\)|[. ]/g, '')
    .split(':')
    .map(matchDurationUnit);
  return units.every(unit => unit !== undefined) ? units : [];
}

/** Returns the unit of the first part of "1:30", given the `units` that are stated for it. */
export function getTwoPartClockUnit(
  units: readonly DurationUnit[],
): DurationUnit {
  return units.includes('hours') && !units.includes('seconds')
    ? 'hours'
    : 'minutes';
}

/** Excludes zero, which is the same in every unit. */
export function isUnitlessNumber(value: string): boolean {
  return NUMBER_PATTERN.test(value) && parseDecimal(value) > 0;
}

/** Accepts a decimal point or a decimal comma. */
export function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

/** Returns the seconds in a colon-separated value whose first part is in `leadingUnit`. */
export function parseClockDuration(
  value: string,
  leadingUnit: DurationUnit,
): number {
  return value
    .split(':')
    .reduce(
      (totalSec, part, index) =>
        totalSec +
        (parseDecimal(part) * SECONDS_PER_UNIT[leadingUnit]) / 60 ** index,
      0,
    );
}

/** Returns the seconds in text that names its units, such as "90s", "1m30" or "1:30 min". */
export function matchDurationWithUnits(text: string): number | undefined {
  const tokens =
    normalizeValue(text)
      .replace(/([a-z])[.,](?!\d)| and /g, '$1 ')
      .match(/[\d.,:]+(?:e[+-]?\d+)?|[^\d.,: ]+/g) ?? [];
  let totalSec = 0;
  let previousUnitSec = Infinity;
  for (let index = 0; index < tokens.length; index += 2) {
    const [amount = '', unitWord] = tokens.slice(index, index + 2);
    if (unitWord === undefined) {
      // The last number of "1m30" is in the next smaller unit.
      const isRemainder =
        index > 0 && previousUnitSec > 1 && /^[0-5]?\d$/.test(amount);
      return isRemainder
        ? totalSec + (Number(amount) * previousUnitSec) / 60
        : undefined;
    }
    const unit = matchDurationUnit(unitWord);
    const isAmountValid =
      NUMBER_PATTERN.test(amount) ||
      (unit !== 'seconds' && TWO_PART_CLOCK_PATTERN.test(amount));
    if (!unit || !isAmountValid || SECONDS_PER_UNIT[unit] >= previousUnitSec) {
      return undefined;
    }
    totalSec += parseClockDuration(amount, unit);
    previousUnitSec = SECONDS_PER_UNIT[unit];
  }
  return tokens.length > 0 ? totalSec : undefined;
}
