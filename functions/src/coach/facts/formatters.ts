import {
  countDaysBetween,
  formatCount,
  formatDuration,
  formatList,
  type LocalDate,
  type LoggedSession,
  type SessionTarget,
  type Sign,
  type Totals,
} from '@doorstep/core';
import { DAYS_PER_WEEK } from '../query/calendar';

const MAX_DAYS_WITHOUT_YEAR = 300;
const MAX_QUOTED_WORD_COUNT = 14;

const CALENDAR_UNITS = [
  { name: 'year', length: 365, minDayCount: 730 },
  { name: 'month', length: 30.4, minDayCount: 90 },
  { name: 'week', length: DAYS_PER_WEEK, minDayCount: 21 },
];

export const SIGN_NOUNS: Record<Sign, string> = {
  bark: 'barking',
  howl: 'howling',
  chew: 'chewing',
  scratchDoor: 'scratching the door',
  pace: 'pacing',
  panic: 'panic',
  toileting: 'toileting',
  drooling: 'drooling',
  whine: 'whining',
  pant: 'panting',
};

const OUTCOME_PHRASES = {
  calm: 'stayed calm',
  mild: 'showed mild signs',
  distressed: 'was distressed',
};

function createDateFormat(
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', { ...options, timeZone: 'UTC' });
}

const WEEKDAY_FORMAT = createDateFormat({ weekday: 'long' });
const MONTH_DAY_FORMAT = createDateFormat({ month: 'short', day: 'numeric' });
const FULL_DATE_FORMAT = createDateFormat({ dateStyle: 'medium' });

export function formatOptionalDuration(
  durationSec?: number,
): string | undefined {
  return durationSec ? formatDuration(durationSec) : undefined;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns "5 days", "3 weeks", "14 months" or "2 years". */
export function formatDayCount(dayCount: number): string {
  const { name = 'day', length = 1 } =
    CALENDAR_UNITS.find(unit => dayCount >= unit.minDayCount) ?? {};
  return formatCount(Math.round(dayCount / length), name);
}

export function formatSigns(signs: readonly Sign[]): string {
  return formatList(signs.slice(0, 3).map(sign => SIGN_NOUNS[sign]));
}

/** Returns "Jan 3", with the year when `date` is far from `currentDate`. */
export function formatCalendarDate(
  date: LocalDate,
  currentDate: LocalDate,
): string {
  const isDistant =
    Math.abs(countDaysBetween(date, currentDate)) > MAX_DAYS_WITHOUT_YEAR;
  return (isDistant ? FULL_DATE_FORMAT : MONTH_DAY_FORMAT).format(
    new Date(date),
  );
}

/** Returns "today", "yesterday", "on Wednesday" or "on Jan 3". */
export function formatDay(date: LocalDate, currentDate: LocalDate): string {
  const dayCount = countDaysBetween(date, currentDate);
  if (dayCount < 0 || dayCount >= DAYS_PER_WEEK) {
    return `on ${formatCalendarDate(date, currentDate)}`;
  }
  return (
    ['today', 'yesterday'][dayCount] ??
    `on ${WEEKDAY_FORMAT.format(new Date(date))}`
  );
}

/** Returns "3 min 21 s" or "level 3 of door practice". */
export function formatTarget(target: SessionTarget): string {
  return target.type === 'absence'
    ? formatDuration(target.plannedSec)
    : `level ${target.predepartureLevel ?? 1} of door practice`;
}

/** Returns "19 of 24 sessions", "both sessions" or "all 5 sessions"; nothing without a calm one among several. */
export function formatCalmShare({
  calmCount,
  sessionCount,
}: Totals): string | undefined {
  if (calmCount === 0 || sessionCount === 1) {
    return undefined;
  }
  if (calmCount < sessionCount) {
    return `${calmCount} of ${sessionCount} sessions`;
  }
  return sessionCount === 2 ? 'both sessions' : `all ${sessionCount} sessions`;
}

/** Quotes the start of `note`, with the closing punctuation inside the quotation marks. */
export function quoteNote(note: string = ''): string | undefined {
  const words = note.split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return undefined;
  }
  const excerpt = words.slice(0, MAX_QUOTED_WORD_COUNT).join(' ');
  if (words.length > MAX_QUOTED_WORD_COUNT) {
    return `“${excerpt}…”`;
  }
  return /[.!?]$/.test(excerpt) ? `“${excerpt}”` : `“${excerpt}.”`;
}

function describeSigns({ signs, firstSignSec }: LoggedSession): string {
  const onset = formatOptionalDuration(firstSignSec);
  if (signs.length === 0) {
    return onset ? `, starting at ${onset}` : '';
  }
  return `, with ${formatSigns(signs)}${onset ? ` from ${onset}` : ''}`;
}

/** Returns one sentence on what `session` recorded. */
export function describeSession(
  session: LoggedSession,
  dogName: string,
  currentDate: LocalDate,
): string {
  const { type, outcome, plannedSec, actualSec } = session;
  const result = `${dogName} ${OUTCOME_PHRASES[outcome]}`;
  const day = formatDay(session.date, currentDate);
  const signs = describeSigns(session);
  if (type === 'predeparture') {
    return `${result} at ${formatTarget(session)} ${day}${signs}.`;
  }
  const planned = formatDuration(plannedSec);
  const actual = formatDuration(actualSec);
  const isEarlyReturn = actualSec < plannedSec && actual !== planned;
  if (outcome === 'calm') {
    return `${result} for ${actual}${isEarlyReturn ? ` of a planned ${planned}` : ''} ${day}${signs}.`;
  }
  return `${result} during the ${planned} absence ${day}${signs}${isEarlyReturn ? `, and you came back at ${actual}` : ''}.`;
}
