import { MAX_TARGET_SEC, MIN_TARGET_SEC } from '../model/limits';
import type { LocalDate, LoggedSession } from '../model/records';
import { LONG_BREAK_DAY_COUNT } from '../pace/decreaseRules';
import { countDaysBetween, getDayNumber } from '../time/localDate';
import { getCalmSec, isMeasuredAbsence } from './calmTime';
import { detectSustainedDecline } from './decline';
import { endsWithRepeatedMild } from './plateau';
import { filterRecentDays } from './recentDays';
import { computeSlope } from './statistics';
import { computeTrend } from './trend';

const GROWTH_DAY_COUNT = 42;
const MIN_ABSENCE_COUNT = 8;
const MIN_SPAN_DAY_COUNT = 9;
/** The trend over this many days must be improving for the rate to still apply. */
const CURRENT_TREND_DAY_COUNT = 21;
const FAST_RATE_FACTOR = 1.5;
const SLOW_RATE_FACTOR = 0.5;
const MAX_FORECAST_DAY_COUNT = 365;
const DAYS_PER_WEEK = 7;
const DAYS_PER_MONTH = 30;
const MAX_DISPLAYED_DAY_COUNT = 14;
const MAX_DISPLAYED_WEEK_COUNT = 16;

export interface Growth {
  currentCalmSec: number;
  /** Change in the natural logarithm of calm time per calendar day; 0 unless improving. */
  dailyRate: number;
}

/** The day counts start at the current date. */
export interface Forecast {
  targetSec: number;
  minDayCount: number;
  maxDayCount: number;
}

/** Fits the dog's rate of progress; absent when recent history is too short or out of date. */
export function computeGrowth(
  countedSessions: readonly LoggedSession[],
  currentDate: LocalDate,
): Growth | undefined {
  const absences = filterRecentDays(
    countedSessions,
    currentDate,
    GROWTH_DAY_COUNT,
  ).filter(isMeasuredAbsence);
  const lastAbsence = absences[absences.length - 1];
  const firstDate = absences[0]?.date ?? currentDate;
  const lastDate = lastAbsence?.date ?? currentDate;
  const trend = computeTrend(
    filterRecentDays(absences, currentDate, CURRENT_TREND_DAY_COUNT),
  );
  if (
    !trend ||
    absences.length < MIN_ABSENCE_COUNT ||
    countDaysBetween(firstDate, lastDate) < MIN_SPAN_DAY_COUNT ||
    countDaysBetween(lastDate, currentDate) >= LONG_BREAK_DAY_COUNT
  ) {
    return undefined;
  }
  const slope = computeSlope(
    absences.map(absence => ({
      x: getDayNumber(absence.date),
      y: Math.log(Math.max(MIN_TARGET_SEC, getCalmSec(absence))),
    })),
  );
  const isImproving =
    trend.direction === 'improving' &&
    lastAbsence?.outcome !== 'distressed' &&
    !endsWithRepeatedMild(absences) &&
    !detectSustainedDecline(countedSessions, currentDate);
  return {
    currentCalmSec: trend.toSec,
    dailyRate: isImproving ? Math.max(0, slope) : 0,
  };
}

/**
 * Returns the range of days until `targetSec`. It is absent without growth, and
 * when `targetSec` is already reached, over four hours or over a year away.
 */
export function computeForecast(
  growth: Growth | undefined,
  targetSec: number,
): Forecast | undefined {
  if (
    !growth ||
    growth.dailyRate === 0 ||
    targetSec <= growth.currentCalmSec ||
    targetSec > MAX_TARGET_SEC
  ) {
    return undefined;
  }
  const dayCount =
    Math.log(targetSec / growth.currentCalmSec) / growth.dailyRate;
  if (dayCount > MAX_FORECAST_DAY_COUNT) {
    return undefined;
  }
  return {
    targetSec,
    minDayCount: Math.ceil(dayCount / FAST_RATE_FACTOR),
    maxDayCount: Math.ceil(dayCount / SLOW_RATE_FACTOR),
  };
}

function formatRange(
  forecast: Forecast,
  daysPerUnit: number,
  unit: string,
): string {
  const min = Math.max(1, Math.round(forecast.minDayCount / daysPerUnit));
  const max = Math.max(min + 1, Math.round(forecast.maxDayCount / daysPerUnit));
  return `${min}–${max} ${unit}`;
}

/** Returns "3–7 days", "4–8 weeks", "3–6 months" or, when the range ends after a year, "7+ months". */
export function formatForecast(forecast: Forecast): string {
  if (forecast.maxDayCount > MAX_FORECAST_DAY_COUNT) {
    return `${Math.round(forecast.minDayCount / DAYS_PER_MONTH)}+ months`;
  }
  if (forecast.maxDayCount <= MAX_DISPLAYED_DAY_COUNT) {
    return formatRange(forecast, 1, 'days');
  }
  return forecast.maxDayCount <= MAX_DISPLAYED_WEEK_COUNT * DAYS_PER_WEEK
    ? formatRange(forecast, DAYS_PER_WEEK, 'weeks')
    : formatRange(forecast, DAYS_PER_MONTH, 'months');
}
