import type { LocalDate } from '../model/records';
import {
  addDays,
  isLocalDate,
  padNumber,
  toLocalDate,
  toLocalTime,
} from '../time/localDate';
import { normalizeValue } from './cellText';
import { parseDecimal } from './durationSyntax';

export const DATE_ORDERS = ['monthFirst', 'dayFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

interface DateParts {
  year?: number;
  month: number;
  day: number;
}

export interface DateValue {
  /** The calendar date under each order in which the text is valid. */
  candidates: Partial<Record<DateOrder, DateParts>>;
  startTime?: string;
}

const MIN_YEAR = 2000;
const MAX_YEAR = 2099;
const LEAP_YEAR = 2000;
/** Day 0 of spreadsheet serial dates. */
const SERIAL_EPOCH = '1899-12-30';
const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

const IGNORED_WORD_PATTERN =
  /\b(of|(sun|mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?)(day)?)\b/g;
const TIME_SUFFIX_PATTERN =
  /(?:t| at | )(\d\d?:\d\d(?::\d\d)?(?: ?[ap]m)?)(?:\.\d+)? ?(z|utc|[+-]\d\d:?\d\d)?$/;
const TIME_PATTERN =
  /^(\d\d?)(?:[:.h]([0-5]\d)(?::[0-5]\d)?)? ?(?:([ap])\.?m\.?)?$/;

/** Converts "18:30", "6:30 PM" or "6pm" to `HH:mm`. */
export function matchStartTime(text: string): string | undefined {
  const [, hourText, minuteText, meridiem] =
    TIME_PATTERN.exec(normalizeValue(text)) ?? [];
  const hour = Number(hourText);
  if ((!minuteText && !meridiem) || hour > (meridiem ? 12 : 23)) {
    return undefined;
  }
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  return `${padNumber(hourOfDay)}:${minuteText ?? '00'}`;
}

export function joinDateParts({
  year = LEAP_YEAR,
  month,
  day,
}: DateParts): LocalDate {
  return `${year}-${padNumber(month)}-${padNumber(day)}`;
}

export function describeDateParts({ year, month, day }: DateParts): string {
  return `${MONTH_NAMES[month - 1]} ${day}${year ? `, ${year}` : ''}`;
}

function buildDateParts(
  yearText: string | undefined,
  monthText: string = '',
  dayText: string = '',
): DateParts | undefined {
  const month = /^[a-z]{3}/.test(monthText)
    ? MONTH_NAMES.findIndex(name => name.toLowerCase().startsWith(monthText)) +
      1
    : Number(monthText);
  const parts: DateParts = { month, day: Number(dayText) };
  if (yearText !== undefined) {
    parts.year = Number(yearText) + (yearText.length === 2 ? MIN_YEAR : 0);
    if (parts.year < MIN_YEAR || parts.year > MAX_YEAR) {
      return undefined;
    }
  }
  return isLocalDate(joinDateParts(parts)) ? parts : undefined;
}

function applyToAllOrders(parts?: DateParts): DateValue['candidates'] {
  return { monthFirst: parts, dayFirst: parts, yearFirst: parts };
}

function splitDateTokens(text: string): string[] {
  if (/^\d{5}$/.test(text)) {
    return addDays(SERIAL_EPOCH, Number(text)).split('-');
  }
  const tokens = text
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(IGNORED_WORD_PATTERN, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .match(/\d+|[a-z]+|[^ ,./()\-–]/g);
  return tokens ?? [];
}

function getDateCandidates(text: string): DateValue['candidates'] {
  const [first, second, third, ...extraTokens] = splitDateTokens(text);
  if (!first || !second || extraTokens.length > 0) {
    return {};
  }
  if (/^\d{4}$/.test(first)) {
    return applyToAllOrders(buildDateParts(first, second, third));
  }
  const monthFirst = buildDateParts(third, first, second);
  const dayFirst = buildDateParts(third, second, first);
  if (/[a-z]/.test(first + second)) {
    return applyToAllOrders(monthFirst ?? dayFirst);
  }
  const yearFirst = text.includes('-')
    ? buildDateParts(first, second, third)
    : undefined;
  return { monthFirst, dayFirst, yearFirst };
}

/** Returns `undefined` when `text` is a date under no order. */
export function matchDate(text: string): DateValue | undefined {
  const value = normalizeValue(text);
  const [suffix = '', timeText, zone] = TIME_SUFFIX_PATTERN.exec(value) ?? [];
  const dateText = value.slice(0, value.length - suffix.length);
  const time = timeText ? matchStartTime(timeText) : '00:00';
  const candidates = getDateCandidates(dateText);
  if (!time || !DATE_ORDERS.some(order => candidates[order])) {
    return undefined;
  }
  // Spreadsheets append midnight to a date that has no time.
  if (time === '00:00') {
    return { candidates };
  }
  if (/^(z|utc|\+00:?00)$/.test(zone ?? '') && isLocalDate(dateText)) {
    const timestamp = Date.parse(`${dateText}T${time}:00Z`);
    return matchDate(`${toLocalDate(timestamp)} ${toLocalTime(timestamp)}`);
  }
  return { candidates, startTime: time };
}

/** Excludes numbers such as "1.5", which are dates only in a date column. */
export function isDateText(text: string): boolean {
  return Number.isNaN(parseDecimal(text)) && matchDate(text) !== undefined;
}
