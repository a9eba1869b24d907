import type { LocalDate, LoggedSession } from '../model/records';
import { formatDuration } from '../time/duration';
import { filterRecentDays } from './recentDays';
import { computeTotals, type Totals } from './totals';
import {
  computeLevelTrend,
  computeTrend,
  type LevelTrend,
  type Trend,
} from './trend';

const SUMMARY_DAY_COUNT = 7;

/** Covers the last seven days, the current date included. */
export interface WeeklySummary extends Totals {
  trend?: Trend;
  levelTrend?: LevelTrend;
  hasEarlierSessions: boolean;
}

export function computeWeeklySummary(
  countedSessions: readonly LoggedSession[],
  currentDate: LocalDate,
): WeeklySummary {
  const sessions = filterRecentDays(
    countedSessions,
    currentDate,
    SUMMARY_DAY_COUNT,
  );
  return {
    ...computeTotals(sessions),
    trend: computeTrend(sessions),
    levelTrend: computeLevelTrend(sessions),
    hasEarlierSessions: countedSessions.length > sessions.length,
  };
}

function describeSingleSession(totals: Totals, dogName: string): string {
  if (totals.calmCount > 0) {
    return `${dogName} had one session this week and stayed calm.`;
  }
  return totals.mildCount > 0
    ? `${dogName} had one session this week, with mild signs.`
    : `${dogName} had one session this week, and it was a hard one.`;
}

function describeChange(
  { trend, levelTrend }: WeeklySummary,
  dogName: string,
): string | undefined {
  if (trend) {
    const from = formatDuration(trend.fromSec);
    const to = formatDuration(trend.toSec);
    return {
      improving: `${dogName}’s calm time grew from ${from} to ${to}`,
      flat: `${dogName}’s calm time is around ${to}`,
      declining: `${dogName}’s calm time dipped from ${from} to ${to}`,
    }[trend.direction];
  }
  if (levelTrend) {
    const { fromLevel, toLevel } = levelTrend;
    return {
      improving: `${dogName} moved up from level ${fromLevel} to level ${toLevel} of door practice`,
      flat: `${dogName} is working on level ${toLevel} of door practice`,
      declining: `${dogName} stepped back to level ${toLevel} of door practice`,
    }[levelTrend.direction];
  }
  return undefined;
}

export function describeWeeklySummary(
  summary: WeeklySummary,
  dogName: string,
): string {
  const { sessionCount, calmCount } = summary;
  if (sessionCount === 0) {
    return summary.hasEarlierSessions
      ? `No sessions this week. One short, easy session gets ${dogName} going again.`
      : `After ${dogName}’s first session, you’ll see how the week is going here.`;
  }
  if (sessionCount === 1) {
    return describeSingleSession(summary, dogName);
  }
  const change = describeChange(summary, dogName);
  const calmSessions = `${calmCount} of ${sessionCount} sessions`;
  return change
    ? `${calmSessions} ${calmCount === 1 ? 'was' : 'were'} calm, and ${change}.`
    : `${dogName} was calm in ${calmSessions} this week.`;
}
