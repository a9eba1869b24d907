import {
  addDays,
  getWeekdayIndex,
  isLocalDate,
  type LocalDate,
} from '@doorstep/core';

export const DAYS_PER_WEEK = 7;
export const DAYS_BY_UNIT: Record<string, number> = {
  day: 1,
  week: DAYS_PER_WEEK,
  month: 30,
};

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);
const WEEKDAY_PREFIXES = 'sun mon tue wed thu fri sat'.split(' ');

export const MONTH_SOURCE =
  'jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?';
/** "Sat", "sun" and "wed" are also ordinary words, so they need a preceding "on" or "last". */
export const WEEKDAY_SOURCE =
  '(?:sun|mon|tues|wednes|thurs|fri|satur)day|mon|tues?|weds|thu(?:rs?)?|fri|(?<=\\b(?:on|last) )(?:sat|sun|wed)';

/** Returns 1 for January through 12 for December. */
export function parseMonth(name: string): number {
  return MONTH_PREFIXES.indexOf(name.slice(0, 3)) + 1;
}

/** Returns the last date on or before `lastDate` that falls on the named weekday. */
export function findLatestWeekday(
  name: string,
  lastDate: LocalDate,
): LocalDate {
  const dayCount =
    getWeekdayIndex(lastDate) - WEEKDAY_PREFIXES.indexOf(name.slice(0, 3));
  return addDays(lastDate, -((dayCount + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

/** Returns the valid dates with `month` and `day` in the year before, of and after `currentDate`. */
export function listAnnualDates(
  month: number,
  day: number,
  currentDate: LocalDate,
): LocalDate[] {
  const year = Number(currentDate.slice(0, 4));
  const suffix = [month, day].map(part => String(part).padStart(2, '0'));
  return [year - 1, year, year + 1]
    .map(candidateYear => [candidateYear, ...suffix].join('-'))
    .filter(isLocalDate);
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 8)}01`;
}

export function getMonthEnd(date: LocalDate): LocalDate {
  return addDays(getMonthStart(addDays(getMonthStart(date), 31)), -1);
}

/** Returns the valid dates with `day` in the month before, of and after `currentDate`. */
export function listMonthlyDates(
  day: string,
  currentDate: LocalDate,
): LocalDate[] {
  return [
    addDays(getMonthStart(currentDate), -1),
    currentDate,
    addDays(getMonthEnd(currentDate), 1),
  ]
    .map(date => date.slice(0, 8) + day.padStart(2, '0'))
    .filter(isLocalDate);
}

/** Pairs a pattern with the function that converts its capture groups. */
export type DateRule<Result> = [
  source: string,
  resolveGroups: (
    groups: string[],
    currentDate: LocalDate,
  ) => Result | undefined,
];

/** Returns the result of the first rule that matches whole words and resolves. */
export function applyDateRules<Result>(
  rules: readonly DateRule<Result>[],
  normalizedText: string,
  currentDate: LocalDate,
): Result | undefined {
  for (const [source, resolveGroups] of rules) {
    const match = new RegExp(`\\b(?:${source})\\b`).exec(normalizedText);
    const result = match && resolveGroups(match.slice(1), currentDate);
    if (result) {
      return result;
    }
  }
  return undefined;
}
