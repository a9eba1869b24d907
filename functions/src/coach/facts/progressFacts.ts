import {
  computeTotals,
  countDaysBetween,
  describeWeeklySummary,
  formatCount,
  formatDuration,
  type Insights,
  type Totals,
  LONG_BREAK_DAY_COUNT,
  MIN_TREND_SESSION_COUNT,
} from '@doorstep/core';
import type { CoachContext } from '../context';
import { getRecommendedTarget } from './planFacts';
import type { Facts } from './types';
import {
  describeSession,
  formatCalmShare,
  formatDay,
  formatDayCount,
  formatOptionalDuration,
  formatTarget,
} from './wording';

const LATEST_SESSION_COUNT = 6;
const FREQUENT_SIGN_COUNT = 4;

type ProgressStatus = 'tooEarly' | 'improving' | 'flat' | 'declining';

export function needsVetReferral({ plan, insights }: CoachContext): boolean {
  return plan.isPaused || insights.sustainedDecline !== undefined;
}

/** Returns the absence that the log supports today; 0 when it supports none. */
export function getComfortableSec(context: CoachContext): number {
  const { currentCalmSec = 0, bestTime } = context.insights;
  return needsVetReferral(context)
    ? 0
    : Math.min(
        currentCalmSec,
        bestTime?.durationSec ?? 0,
        getRecommendedTarget(context).plannedSec,
      );
}

/** Counts the levels gained up to the plan's, which can be one past the last level practiced. */
function countLevelsGained({ plan, insights }: CoachContext): number {
  return (
    plan.predepartureLevel -
    (insights.levelTrend?.fromLevel ?? plan.predepartureLevel)
  );
}

function computeLatestTotals({ countedSessions }: CoachContext): Totals {
  return computeTotals(countedSessions.slice(-LATEST_SESSION_COUNT));
}

/** A run of mild results stops the plan, even when the first-sign times happen to rise. */
function hasFrequentSigns(context: CoachContext): boolean {
  const { sessionCount, calmCount } = computeLatestTotals(context);
  return (
    sessionCount - calmCount >= FREQUENT_SIGN_COUNT &&
    context.insights.latestSession?.outcome !== 'calm'
  );
}

export function getProgressStatus(context: CoachContext): ProgressStatus {
  const { trend, levelTrend, plateau, totals } = context.insights;
  const direction =
    trend?.direction ??
    (countLevelsGained(context) > 0 ? 'improving' : levelTrend?.direction);
  if (needsVetReferral(context)) {
    return 'declining';
  }
  if (!direction || totals.sessionCount < MIN_TREND_SESSION_COUNT) {
    return 'tooEarly';
  }
  return plateau || (direction === 'improving' && hasFrequentSigns(context))
    ? 'flat'
    : direction;
}

function describeTrend(context: CoachContext): string | undefined {
  const { trend, levelTrend } = context.insights;
  const dogName = context.dog.name;
  if (trend) {
    const from = formatDuration(trend.fromSec);
    const to = formatDuration(trend.toSec);
    const change = {
      improving: `grown from ${from} to ${to}`,
      flat: `stayed around ${to}`,
      declining: `slipped from ${from} to ${to}`,
    }[trend.direction];
    return `${dogName}’s calm time has ${change} over the last ${trend.sessionCount} absences.`;
  }
  if (levelTrend) {
    const { fromLevel, sessionCount } = levelTrend;
    const toLevel = context.plan.predepartureLevel;
    const change =
      countLevelsGained(context) === 0
        ? `is at level ${toLevel}`
        : `has gone from level ${fromLevel} to level ${toLevel}`;
    return `${dogName} ${change} of door practice after ${formatCount(sessionCount, 'session')}.`;
  }
  return undefined;
}

function describePlateau(
  { plateau }: Insights,
  dogName: string,
): string | undefined {
  if (!plateau) {
    return undefined;
  }
  const position =
    plateau.type === 'absence'
      ? `around ${formatDuration(plateau.durationSec)}`
      : `at level ${plateau.level}`;
  return `${dogName} has stayed ${position} for the last ${plateau.sessionCount} sessions.`;
}

function describeRecoveries(
  { recoveries }: Insights,
  dogName: string,
): string | undefined {
  if (recoveries.length === 0) {
    return undefined;
  }
  const longestRecovery = formatCount(
    Math.max(...recoveries.map(({ dayCount }) => dayCount)),
    'day',
  );
  return recoveries.length === 1
    ? `${dogName} has come through one real setback already, and was back to the old best in ${longestRecovery}.`
    : `${dogName} has come through ${recoveries.length} real setbacks, and was back to the old best within ${longestRecovery} each time.`;
}

function buildRecordFacts({ insights, currentDate }: CoachContext): Facts {
  const { bestTime, milestones } = insights;
  return {
    best: formatOptionalDuration(bestTime?.durationSec),
    bestDay: bestTime && formatDay(bestTime.session.date, currentDate),
    isNewBest: bestTime?.isNewBest,
    reachedActivity: milestones.reached.at(-1)?.label,
    nextMilestone: formatOptionalDuration(milestones.next?.durationSec),
    nextActivity: milestones.next?.label,
  };
}

export function buildProgressFacts(context: CoachContext): Facts {
  const { dog, insights, countedSessions, streakDayCount, currentDate } =
    context;
  const { totals, latestSession, currentSetback, weeklySummary } = insights;
  const status = getProgressStatus(context);
  const [firstSession] = countedSessions;
  const hardRunStart =
    countedSessions[
      countedSessions.findLastIndex(({ outcome }) => outcome === 'calm') + 1
    ];
  const calmRunLength =
    countedSessions.length -
    1 -
    countedSessions.findLastIndex(({ outcome }) => outcome !== 'calm');
  const latestTotals = computeLatestTotals(context);
  const breakDayCount = countDaysBetween(
    latestSession?.date ?? currentDate,
    currentDate,
  );
  const hasSessions = totals.sessionCount > 0;
  return {
    ...buildRecordFacts(context),
    hasSessions,
    sessionCount: hasSessions && formatCount(totals.sessionCount, 'session'),
    calmShare: hasSessions && formatCalmShare(totals),
    outcomeCounts: `${totals.calmCount} calm, ${totals.mildCount} with mild signs and ${totals.distressedCount} distressed`,
    latestSignShare:
      latestTotals.sessionCount > 1 &&
      `${latestTotals.sessionCount - latestTotals.calmCount} of the last ${latestTotals.sessionCount} sessions`,
    hasFrequentSigns: hasFrequentSigns(context),
    calmRun: calmRunLength > 0 && formatCount(calmRunLength, 'calm session'),
    isAlwaysCalm: hasSessions && totals.calmCount === totals.sessionCount,
    firstTarget: firstSession && formatTarget(firstSession),
    hardRunStartDay: hardRunStart && formatDay(hardRunStart.date, currentDate),
    firstDay: firstSession && formatDay(firstSession.date, currentDate),
    streak: streakDayCount > 1 && formatCount(streakDayCount, 'training day'),
    needsVet: needsVetReferral(context),
    isTooEarly: status === 'tooEarly',
    isImproving: status === 'improving',
    isFlat: status === 'flat',
    isDeclining: status === 'declining',
    comfortableTime: formatOptionalDuration(getComfortableSec(context)),
    trend: status !== 'tooEarly' && describeTrend(context),
    week:
      weeklySummary.sessionCount > 1 &&
      describeWeeklySummary(weeklySummary, dog.name),
    plateau: describePlateau(insights, dog.name),
    recoveries: describeRecoveries(insights, dog.name),
    setbackDay: currentSetback && formatDay(currentSetback.date, currentDate),
    lastSession:
      latestSession && describeSession(latestSession, dog.name, currentDate),
    lastDay: latestSession && formatDay(latestSession.date, currentDate),
    wasLastCalm: latestSession?.outcome === 'calm',
    wasLastDistressed: latestSession?.outcome === 'distressed',
    breakLength:
      breakDayCount >= LONG_BREAK_DAY_COUNT && formatDayCount(breakDayCount),
  };
}
