import { addDays, isLocalDate, type LocalDate } from '@doorstep/core';
import {
  applyDateRules,
  DAYS_BY_UNIT,
  DAYS_PER_WEEK,
  findLatestWeekday,
  getMonthEnd,
  getMonthStart,
  listAnnualDates,
  listMonthlyDates,
  MONTH_SOURCE,
  parseMonth,
  WEEKDAY_SOURCE,
  type DateRule,
} from './calendar';
import { NUMBER_SOURCE, parseNumber } from './text';

/** An inclusive range of past dates. Both dates are equal for a single day. */
export interface Period {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

const DAY_SOURCE = '(\\d{1,2})(?:st|nd|rd|th)?';

export function toSingleDay(date?: LocalDate): Period | undefined {
  return date ? { firstDate: date, lastDate: date } : undefined;
}

function toPeriodEnding(lastDate: LocalDate, dayCount: number): Period {
  return { firstDate: addDays(lastDate, 1 - Math.max(1, dayCount)), lastDate };
}

function countDays([amount = '', unit = '']: string[]): number {
  return Math.round(parseNumber(amount) * (DAYS_BY_UNIT[unit] ?? 1));
}

function findPastDate(
  month: number,
  day: number,
  currentDate: LocalDate,
): LocalDate | undefined {
  return listAnnualDates(month, day, currentDate).findLast(
    date => date <= currentDate,
  );
}

function findFutureDate(
  month: number,
  day: number,
  currentDate: LocalDate,
): LocalDate | undefined {
  return listAnnualDates(month, day, currentDate).find(
    date => date > currentDate,
  );
}

/** Specific references come first: "was today better than Monday?" is about Monday. */
const PERIOD_RULES: readonly DateRule<Period>[] = [
  [
    '(\\d{4} \\d\\d \\d\\d)',
    ([digits = '']) =>
      toSingleDay([digits.replaceAll(' ', '-')].find(isLocalDate)),
  ],
  [
    `(${MONTH_SOURCE})\\.? (?:the )?${DAY_SOURCE}`,
    ([month = '', day], date) =>
      toSingleDay(findPastDate(parseMonth(month), Number(day), date)),
  ],
  [
    `${DAY_SOURCE} (?:of )?(${MONTH_SOURCE})`,
    ([day, month = ''], date) =>
      toSingleDay(findPastDate(parseMonth(month), Number(day), date)),
  ],
  [
    'on (\\d{1,2})/(\\d{1,2})',
    ([month, day], date) =>
      toSingleDay(findPastDate(Number(month), Number(day), date)),
  ],
  [
    'the (\\d{1,2})(?:st|nd|rd|th)(?! (?:session|time|rep|warm|one|day|week|level))',
    ([day = ''], date) =>
      toSingleDay(
        listMonthlyDates(day, date).findLast(candidate => candidate <= date),
      ),
  ],
  [
    `(${NUMBER_SOURCE}) (day)s? ago`,
    (groups, date) => toSingleDay(addDays(date, -countDays(groups))),
  ],
  [
    `(${NUMBER_SOURCE}) (week|month)s? ago`,
    (groups, date) =>
      toPeriodEnding(addDays(date, -countDays(groups)), DAYS_PER_WEEK),
  ],
  [
    `last (${WEEKDAY_SOURCE})s?`,
    ([weekday = ''], date) =>
      toSingleDay(findLatestWeekday(weekday, addDays(date, -1))),
  ],
  [
    `(?<!next )(${WEEKDAY_SOURCE})s?`,
    ([weekday = ''], date) => toSingleDay(findLatestWeekday(weekday, date)),
  ],
  [
    'new years(?: day)?(?! eve)',
    (_, date) => toSingleDay(findPastDate(1, 1, date)),
  ],
  [
    'on christmas|christmas day',
    (_, date) => toSingleDay(findPastDate(12, 25, date)),
  ],
  ['day before yesterday', (_, date) => toSingleDay(addDays(date, -2))],
  [
    'yesterdays?|yday|last nights?',
    (_, date) => toSingleDay(addDays(date, -1)),
  ],
  [
    `(?:last|past) (${NUMBER_SOURCE}) (day|week|month)s`,
    (groups, date) => toPeriodEnding(date, countDays(groups)),
  ],
  [
    '(?<!the )last weeks?',
    (_, date) =>
      toPeriodEnding(
        findLatestWeekday('sunday', addDays(date, -1)),
        DAYS_PER_WEEK,
      ),
  ],
  [
    '(?:this|past|the last|our|the) week|weekly|(?:last|past) few days',
    (_, date) => toPeriodEnding(date, DAYS_PER_WEEK),
  ],
  [
    '(?:the|last|this) weekend',
    (_, date) => toPeriodEnding(findLatestWeekday('sunday', date), 2),
  ],
  [
    '(?<!the )last months?',
    (_, date) => {
      const lastDate = addDays(getMonthStart(date), -1);
      return { firstDate: getMonthStart(lastDate), lastDate };
    },
  ],
  [
    '(?:past|the last) month',
    (_, date) => toPeriodEnding(date, countDays(['1', 'month'])),
  ],
  [
    'this month',
    (_, date) => ({ firstDate: getMonthStart(date), lastDate: date }),
  ],
  [
    `(?:in|during|was|did|about|and|than) (${MONTH_SOURCE})`,
    ([month = ''], date) => {
      const firstDate = findPastDate(parseMonth(month), 1, date) ?? date;
      const monthEnd = getMonthEnd(firstDate);
      return { firstDate, lastDate: monthEnd < date ? monthEnd : date };
    },
  ],
  [
    'todays?|tonights?|this (?:morning|afternoon|evening)s?',
    (_, date) => toSingleDay(date),
  ],
];

const DEADLINE_RULES: readonly DateRule<LocalDate>[] = [
  [
    `(?:in|within|have|got) (${NUMBER_SOURCE}) (day|week|month)s?`,
    (groups, date) => addDays(date, countDays(groups)),
  ],
  [
    `(?:by|before|in|on|for) (${MONTH_SOURCE})(?: ${DAY_SOURCE})?`,
    ([month = '', day = '1'], date) =>
      findFutureDate(parseMonth(month), Number(day), date),
  ],
  [
    'next (week|month)',
    ([unit = ''], date) => addDays(date, countDays(['1', unit])),
  ],
  [
    `by (?:next )?(${WEEKDAY_SOURCE})`,
    ([weekday = ''], date) =>
      findLatestWeekday(weekday, addDays(date, DAYS_PER_WEEK)),
  ],
  [
    'by the (\\d{1,2})(?:st|nd|rd|th)',
    ([day = ''], date) =>
      listMonthlyDates(day, date).find(candidate => candidate > date),
  ],
  ['christmas|xmas', (_, date) => findFutureDate(12, 25, date)],
];

/** Returns the past day or range that `normalizedText` refers to. */
export function parsePeriod(
  normalizedText: string,
  currentDate: LocalDate,
): Period | undefined {
  return applyDateRules(PERIOD_RULES, normalizedText, currentDate);
}

/** Returns the future date in a phrase such as "by March" or "in 3 weeks". */
export function parseDeadline(
  normalizedText: string,
  currentDate: LocalDate,
): LocalDate | undefined {
  return applyDateRules(DEADLINE_RULES, normalizedText, currentDate);
}
