import type { LocalDate } from '../model/records';

export const MS_PER_DAY = 24 * 60 * 60 * 1000;

export function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns the calendar date of `timestamp` in the runtime's time zone. */
export function toLocalDate(timestamp: number): LocalDate {
  const date = new Date(timestamp);
  return `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

/** Returns the `HH:mm` time of `timestamp` in the runtime's time zone. */
export function toLocalTime(timestamp: number): string {
  const date = new Date(timestamp);
  return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
}

/** Returns the timestamp of `time` (`HH:mm`) on `date` in the runtime's time zone. */
export function toTimestamp(date: LocalDate, time: string = '12:00'): number {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return new Date(year, month - 1, day, hour, minute).getTime();
}

/** Returns days since 1970-01-01. Computed in UTC, where every day has 24 hours. */
export function getDayNumber(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date((getDayNumber(date) + dayCount) * MS_PER_DAY)
    .toISOString()
    .slice(0, 10);
}

/** The result is positive when `endDate` is after `startDate`. */
export function countDaysBetween(
  startDate: LocalDate,
  endDate: LocalDate,
): number {
  return getDayNumber(endDate) - getDayNumber(startDate);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function isLocalDate(text: string): boolean {
  return (
    /^\d{4}-\d{2}-\d{2}$/.test(text) &&
    !Number.isNaN(getDayNumber(text)) &&
    addDays(text, 0) === text
  );
}
