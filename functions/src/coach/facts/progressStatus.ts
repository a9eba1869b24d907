import {
  computeTotals,
  MAX_PREDEPARTURE_LEVEL,
  MIN_TREND_SESSION_COUNT,
  needsVetReferral,
  type LoggedSession,
  type Totals,
  type TrendDirection,
} from '@doorstep/core';
import type { CoachContext } from '../context';
import { getRecommendedTarget } from './planFacts';

const LATEST_SESSION_COUNT = 6;
const FREQUENT_SIGN_COUNT = 4;
const CONSECUTIVE_SIGN_COUNT = 3;

type ProgressStatus = 'tooEarly' | 'improving' | 'flat' | 'declining';

/** Returns the absence that the log supports today; 0 when it supports none. */
export function getComfortableSec(context: CoachContext): number {
  return needsVetReferral(context)
    ? 0
    : Math.min(
        context.insights.confirmedCalmSec,
        getRecommendedTarget(context).plannedSec,
      );
}

/** Counts the levels gained up to the plan's, which can be one past the last level practiced. */
export function countLevelsGained({ plan, insights }: CoachContext): number {
  return (
    plan.predepartureLevel -
    (insights.levelTrend?.fromLevel ?? plan.predepartureLevel)
  );
}

export function computeLatestTotals({ countedSessions }: CoachContext): Totals {
  return computeTotals(countedSessions.slice(-LATEST_SESSION_COUNT));
}

/** Returns the sessions after the last calm one. */
export function listSessionsSinceCalm({
  countedSessions,
}: CoachContext): LoggedSession[] {
  return countedSessions.slice(
    countedSessions.findLastIndex(({ outcome }) => outcome === 'calm') + 1,
  );
}

/** Repeated mild results stop the plan, even when the first-sign times happen to rise. */
export function hasFrequentSigns(context: CoachContext): boolean {
  const { sessionCount, calmCount } = computeLatestTotals(context);
  const consecutiveCount = listSessionsSinceCalm(context).length;
  return (
    consecutiveCount >= CONSECUTIVE_SIGN_COUNT ||
    (consecutiveCount > 0 && sessionCount - calmCount >= FREQUENT_SIGN_COUNT)
  );
}

/** Returns the session that finished door practice, unless the plan has returned to it. */
export function findFinalDoorSession({
  plan,
  countedSessions,
}: CoachContext): LoggedSession | undefined {
  return plan.nextSessionType === 'absence'
    ? countedSessions.findLast(
        ({ predepartureLevel, outcome }) =>
          predepartureLevel === MAX_PREDEPARTURE_LEVEL && outcome === 'calm',
      )
    : undefined;
}

/** True when the dog began below the last level and has since moved on to absences. */
export function hasAdvancedToAbsences(context: CoachContext): boolean {
  const firstLevel =
    context.countedSessions[0]?.predepartureLevel ?? MAX_PREDEPARTURE_LEVEL;
  return (
    firstLevel < MAX_PREDEPARTURE_LEVEL &&
    findFinalDoorSession(context) !== undefined
  );
}

function getDirection(context: CoachContext): TrendDirection | undefined {
  const { trend, levelTrend } = context.insights;
  if (trend) {
    return trend.direction;
  }
  const levelGain = countLevelsGained(context);
  if (levelGain > 0 || hasAdvancedToAbsences(context)) {
    return 'improving';
  }
  return levelTrend && (levelGain === 0 ? 'flat' : 'declining');
}

export function getProgressStatus(context: CoachContext): ProgressStatus {
  const { plateau, totals } = context.insights;
  const direction = getDirection(context);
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
