import {
  getFinalCalmSec,
  isCalmAbsence,
  isMeasuredAbsence,
} from '../insights/calmTime';
import { TREND_DAY_COUNT } from '../insights/computeInsights';
import { detectSustainedDecline } from '../insights/decline';
import { filterRecentDays } from '../insights/recentDays';
import { computeTrend } from '../insights/trend';
import type { LocalDate, LoggedSession } from '../model/records';
import { formatCount } from '../model/text';
import { getDurationParts } from '../time/duration';

/** Without a session in this many days, the training is not described as ongoing. */
const ACTIVE_DAY_COUNT = 14;
const UNIT_NAMES = { h: 'hour', min: 'minute', s: 'second' };

/** Returns "3 minutes 21 seconds". */
function formatDurationInWords(durationSec: number): string {
  return getDurationParts(durationSec)
    .map(({ value, unit }) => formatCount(value, UNIT_NAMES[unit]))
    .join(' ');
}

/**
 * Returns the current calm time, capped at the last calm absence, or 0. Without
 * the cap, a non-calm session that has no `firstSignSec` would count in full.
 */
function getConfirmedCalmSec(sessions: readonly LoggedSession[]): number {
  const absences = sessions.filter(isMeasuredAbsence);
  return Math.min(
    getFinalCalmSec(absences) ?? 0,
    absences.filter(isCalmAbsence).pop()?.actualSec ?? 0,
  );
}

function describeRecentResults(
  dogName: string,
  countedSessions: readonly LoggedSession[],
  currentDate: LocalDate,
): string {
  const sessions = filterRecentDays(
    countedSessions,
    currentDate,
    TREND_DAY_COUNT,
  );
  const latestSession = sessions[sessions.length - 1];
  const trend = computeTrend(sessions);
  if (
    latestSession?.outcome === 'distressed' ||
    trend?.direction === 'declining' ||
    detectSustainedDecline(countedSessions, currentDate)
  ) {
    return `It’s been hard for ${dogName} lately, so we’re taking smaller steps.`;
  }
  if (latestSession?.type === 'predeparture') {
    return 'For now we’re practicing my leaving routine, which comes before time alone.';
  }
  const calmSec = getConfirmedCalmSec(sessions);
  if (calmSec === 0) {
    return `We’re still finding the length of time that feels easy for ${dogName}.`;
  }
  const calmTime = formatDurationInWords(calmSec);
  return trend?.direction === 'improving' && calmSec > trend.fromSec
    ? `Within the past month, ${dogName}’s calm time alone has grown from ${formatDurationInWords(trend.fromSec)} to ${calmTime}.`
    : `${dogName} recently stayed calm alone for ${calmTime}.`;
}

/** States only what `countedSessions` support, for a reader outside the household. */
export function describeProgressForNeighbor(
  dogName: string,
  countedSessions: readonly LoggedSession[],
  currentDate: LocalDate,
): string {
  const plan = 'a training plan that builds up time alone in small steps';
  if (countedSessions.length === 0) {
    return `We’re about to start ${plan}.`;
  }
  const sessionTotal = formatCount(countedSessions.length, 'session');
  const isActive =
    filterRecentDays(countedSessions, currentDate, ACTIVE_DAY_COUNT).length > 0;
  return isActive
    ? `We’re ${sessionTotal} into ${plan}. ${describeRecentResults(dogName, countedSessions, currentDate)}`
    : `We’ve done ${sessionTotal} of ${plan}, and we’re picking it up again after a break.`;
}
