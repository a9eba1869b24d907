import {
  countDaysBetween,
  describePlateau,
  describeWeeklySummary,
  formatCount,
  formatDuration,
  formatLatestShare,
  formatList,
  LONG_BREAK_DAY_COUNT,
  needsVetReferral,
  type Insights,
  type Totals,
} from '@doorstep/core';
import type { CoachContext } from '../context';
import {
  computeLatestTotals,
  countLevelsGained,
  getComfortableSec,
  getProgressStatus,
  hasAdvancedToAbsences,
  hasFrequentSigns,
  listSessionsSinceCalm,
} from './progressStatus';
import type { Facts } from './types';
import {
  describeSession,
  formatCalmShare,
  formatDay,
  formatDayCount,
  formatOptionalDuration,
  formatTarget,
} from './formatters';

/** Returns "19 calm and 5 with mild signs", omitting an outcome that never occurred. */
function formatOutcomeCounts(totals: Totals): string {
  const counts = {
    calm: totals.calmCount,
    'with mild signs': totals.mildCount,
    distressed: totals.distressedCount,
  };
  return formatList(
    Object.entries(counts)
      .filter(([, count]) => count > 0)
      .map(([label, count]) => `${count} ${label}`),
  );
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
  if (hasAdvancedToAbsences(context)) {
    return `${dogName} has finished all six levels of door practice.`;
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
  const sessionsSinceCalm = listSessionsSinceCalm(context);
  const [onsetSession] = sessionsSinceCalm;
  const consecutiveCalmCount =
    countedSessions.length -
    1 -
    countedSessions.findLastIndex(({ outcome }) => outcome !== 'calm');
  const latestTotals = computeLatestTotals(context);
  const latestSignCount = latestTotals.sessionCount - latestTotals.calmCount;
  const breakDayCount = countDaysBetween(
    latestSession?.date ?? currentDate,
    currentDate,
  );
  const hasSessions = totals.sessionCount > 0;
  return {
    ...buildRecordFacts(context),
    hasSessions,
    hasOneSession: totals.sessionCount === 1,
    sessionCount: hasSessions && formatCount(totals.sessionCount, 'session'),
    calmShare: formatCalmShare(totals),
    outcomeCounts: formatOutcomeCounts(totals),
    latestSignShare:
      latestSignCount > 0 &&
      formatLatestShare(latestSignCount, latestTotals.sessionCount),
    hasConsecutiveSigns: sessionsSinceCalm.length > 1,
    hasFrequentSigns: hasFrequentSigns(context),
    consecutiveCalmSessions:
      consecutiveCalmCount > 1 && `${consecutiveCalmCount} calm sessions`,
    isAlwaysCalm: hasSessions && totals.calmCount === totals.sessionCount,
    firstTarget: firstSession && formatTarget(firstSession),
    signsOnsetDay: onsetSession && formatDay(onsetSession.date, currentDate),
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
    plateau: insights.plateau && describePlateau(insights.plateau, dog.name),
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
