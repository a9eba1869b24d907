import { countDaysBetween, toTimestamp, type LocalDate } from '@doorstep/core';

const DATE_STYLES = {
  /** Friday, January 8 */
  full: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Fri, Jan 8 */
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Jan 8 */
  short: { month: 'short', day: 'numeric' },
  /** Jan 8, 2027 */
  withYear: { year: 'numeric', month: 'short', day: 'numeric' },
  /** F */
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const MAX_DAYS_WITHOUT_YEAR = 300;

// Constructing a formatter is slow on Hermes. These use UTC, so a time-zone change cannot outdate them.
const formatters: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

/** Formats in the phone's locale. */
export function formatDate(date: LocalDate, style: DateStyle): string {
  formatters[style] ??= new Intl.DateTimeFormat(undefined, {
    ...DATE_STYLES[style],
    timeZone: 'UTC',
  });
  return formatters[style].format(new Date(date));
}

/** Returns "Today", "Yesterday" or the date. */
export function formatRelativeDate(
  date: LocalDate,
  currentDate: LocalDate,
): string {
  const dayCount = countDaysBetween(date, currentDate);
  return (
    ['Today', 'Yesterday'][dayCount] ??
    formatDate(date, dayCount > MAX_DAYS_WITHOUT_YEAR ? 'withYear' : 'medium')
  );
}

export function formatTime(timestamp: number): string {
  return new Date(timestamp).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });
}

export function toPickerDate(date: LocalDate, time?: string): Date {
  return new Date(toTimestamp(date, time));
}
