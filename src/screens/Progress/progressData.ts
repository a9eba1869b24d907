import {
  addDays,
  compareSessions,
  computeLevelTrend,
  computeTotals,
  computeTrend,
  countDaysBetween,
  filterRecentDays,
  getCountedSessions,
  isCompletedSession,
  type ChartPoint,
  type LevelTrend,
  type LocalDate,
  type Session,
  type Totals,
  type Trend,
} from '@doorstep/core';
import type { DateRange } from '../../components/Progress/chart/chartGeometry';

export const PERIOD_DAY_COUNTS = [7, 30, 90] as const;
export type PeriodDayCount = (typeof PERIOD_DAY_COUNTS)[number];

const DEFAULT_DAY_COUNT = 30;
const MIN_AXIS_DAY_COUNTS: Record<PeriodDayCount, number> = {
  7: 7,
  30: 15,
  90: 45,
};

export interface PeriodSummary {
  dayCount: PeriodDayCount;
  points: ChartPoint[];
  dateRange: DateRange;
  totals: Totals;
  trend?: Trend;
  levelTrend?: LevelTrend;
}

export interface HistoryEntry {
  session: Session;
  /** True for a logged session when the plan counts another one on its date. */
  isSuperseded: boolean;
}

/** Counts the days from the first of `points` through `currentDate`. */
function countHistoryDays(
  points: readonly ChartPoint[],
  currentDate: LocalDate,
): number {
  return countDaysBetween(points[0]?.date ?? currentDate, currentDate) + 1;
}

/** Returns the shortest period that contains all of `points`, or the default when none does. */
export function getInitialDayCount(
  points: readonly ChartPoint[],
  currentDate: LocalDate,
): PeriodDayCount {
  const historyDayCount = countHistoryDays(points, currentDate);
  return (
    PERIOD_DAY_COUNTS.find(dayCount => dayCount >= historyDayCount) ??
    DEFAULT_DAY_COUNT
  );
}

/** Omits days before training began, down to `MIN_AXIS_DAY_COUNTS`, so that a short history stays legible. */
function getAxisRange(
  points: readonly ChartPoint[],
  currentDate: LocalDate,
  dayCount: PeriodDayCount,
): DateRange {
  const axisDayCount = Math.max(
    MIN_AXIS_DAY_COUNTS[dayCount],
    Math.min(dayCount, countHistoryDays(points, currentDate)),
  );
  // After a time-zone change the latest session can be dated tomorrow.
  const latestDate = points[points.length - 1]?.date ?? currentDate;
  return {
    firstDate: addDays(currentDate, 1 - axisDayCount),
    lastDate: latestDate > currentDate ? latestDate : currentDate,
  };
}

/** `allPoints` is the result of `buildChartPoints` for `sessions`. */
export function summarizePeriod(
  sessions: readonly Session[],
  allPoints: readonly ChartPoint[],
  currentDate: LocalDate,
  dayCount: PeriodDayCount,
): PeriodSummary {
  const points = filterRecentDays(allPoints, currentDate, dayCount);
  const countedSessions = getCountedSessions(
    filterRecentDays(sessions, currentDate, dayCount),
  );
  return {
    dayCount,
    points,
    dateRange: getAxisRange(allPoints, currentDate, dayCount),
    totals: computeTotals(points),
    trend: computeTrend(countedSessions),
    levelTrend: computeLevelTrend(countedSessions),
  };
}

/** Returns the completed sessions, newest first. */
export function buildHistoryEntries(
  sessions: readonly Session[],
  allPoints: readonly ChartPoint[],
): HistoryEntry[] {
  const countedIds = new Set(allPoints.map(point => point.sessionId));
  return sessions
    .filter(isCompletedSession)
    .sort(compareSessions)
    .reverse()
    .map(session => ({
      session,
      isSuperseded:
        session.outcome !== undefined && !countedIds.has(session.id),
    }));
}
