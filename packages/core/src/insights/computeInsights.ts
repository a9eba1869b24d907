import type { Dog, LocalDate, LoggedSession, Session } from '../model/records';
import { computePlan } from '../plan/computePlan';
import { getCountedSessions } from '../plan/countedSessions';
import { findBestTime, getCurrentCalmSec, type BestTime } from './calmTime';
import { detectSustainedDecline, type SustainedDecline } from './decline';
import { computeGrowth, type Growth } from './forecast';
import { assessGoal, type GoalAssessment } from './goal';
import { getMilestoneProgress, type MilestoneProgress } from './milestones';
import { findPatterns, type Pattern } from './patterns';
import { detectPlateau, type Plateau } from './plateau';
import { filterRecentDays } from './recentDays';
import { findRecurringSigns, type RecurringSign } from './recurringSigns';
import { findSetbacks, type SetbackHistory } from './setbacks';
import { computeTotals, type Totals } from './totals';
import {
  computeLevelTrend,
  computeTrend,
  type LevelTrend,
  type Trend,
} from './trend';
import { computeWeeklySummary, type WeeklySummary } from './weeklySummary';

export const TREND_DAY_COUNT = 30;

interface InsightOptions {
  /** The owner's IANA time zone, for time-of-day patterns. Defaults to the runtime's. */
  timeZone?: string;
}

/** An optional field is absent when the history does not support it. */
export interface Insights extends SetbackHistory {
  totals: Totals;
  latestSession?: LoggedSession;
  currentCalmSec?: number;
  bestTime?: BestTime;
  /** `currentCalmSec`, capped at `bestTime`; 0 without a calm absence. */
  confirmedCalmSec: number;
  /** Calm time over the last `TREND_DAY_COUNT` days. */
  trend?: Trend;
  /** Pre-departure level over the last `TREND_DAY_COUNT` days. */
  levelTrend?: LevelTrend;
  weeklySummary: WeeklySummary;
  plateau?: Plateau;
  recurringSigns: RecurringSign[];
  patterns: Pattern[];
  /** The first argument of `computeForecast`. */
  growth?: Growth;
  goal?: GoalAssessment;
  sustainedDecline?: SustainedDecline;
  milestones: MilestoneProgress;
}

/** `sessions` are this dog's, in any order. */
export function computeInsights(
  dog: Dog,
  sessions: readonly Session[],
  currentDate: LocalDate,
  { timeZone }: InsightOptions = {},
): Insights {
  const countedSessions = getCountedSessions(sessions);
  const trendSessions = filterRecentDays(
    countedSessions,
    currentDate,
    TREND_DAY_COUNT,
  );
  const currentCalmSec = getCurrentCalmSec(
    countedSessions,
    computePlan(dog, countedSessions),
  );
  const bestTime = findBestTime(countedSessions);
  const confirmedCalmSec = Math.min(
    currentCalmSec ?? 0,
    bestTime?.durationSec ?? 0,
  );
  const growth = computeGrowth(countedSessions, currentDate);
  return {
    ...findSetbacks(countedSessions),
    totals: computeTotals(countedSessions),
    latestSession: countedSessions[countedSessions.length - 1],
    currentCalmSec,
    bestTime,
    confirmedCalmSec,
    trend: computeTrend(trendSessions),
    levelTrend: computeLevelTrend(trendSessions),
    weeklySummary: computeWeeklySummary(countedSessions, currentDate),
    plateau: detectPlateau(dog, countedSessions, currentDate),
    recurringSigns: findRecurringSigns(countedSessions),
    patterns: findPatterns(countedSessions, timeZone),
    growth,
    goal: assessGoal(
      dog,
      { currentCalmSec, confirmedCalmSec, growth },
      currentDate,
    ),
    sustainedDecline: detectSustainedDecline(countedSessions, currentDate),
    milestones: getMilestoneProgress(bestTime?.durationSec ?? 0),
  };
}
