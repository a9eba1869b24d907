import type { LoggedSession } from '../model/records';
import { getFinalCalmSec, isMeasuredAbsence } from './calmTime';

export const MIN_TREND_SESSION_COUNT = 3;
const MIN_IMPROVING_RATIO = 1.1;
/** Below 0.8, so that the plan's single step back is not a declining trend. */
const MAX_DECLINING_RATIO = 0.75;

export type TrendDirection = 'improving' | 'flat' | 'declining';

export interface Trend {
  direction: TrendDirection;
  fromSec: number;
  toSec: number;
  sessionCount: number;
}

export interface LevelTrend {
  direction: TrendDirection;
  fromLevel: number;
  toLevel: number;
  sessionCount: number;
}

/**
 * True when most absences after the first were calm at a longer target than any
 * calm one before. It detects steps too small to add up to `MIN_IMPROVING_RATIO`.
 */
export function hasIncreasingTargets(
  sessions: readonly LoggedSession[],
): boolean {
  const [firstAbsence, ...laterAbsences] = sessions.filter(isMeasuredAbsence);
  let longestTargetSec = firstAbsence?.plannedSec ?? 0;
  let increaseCount = 0;
  for (const { outcome, plannedSec } of laterAbsences) {
    if (outcome === 'calm' && plannedSec > longestTargetSec) {
      longestTargetSec = plannedSec;
      increaseCount += 1;
    }
  }
  return increaseCount > laterAbsences.length / 2;
}

function getCalmTimeDirection(
  fromSec: number,
  toSec: number,
  absences: readonly LoggedSession[],
): TrendDirection {
  const minImprovingRatio = hasIncreasingTargets(absences)
    ? 1
    : MIN_IMPROVING_RATIO;
  if (toSec > fromSec * minImprovingRatio) {
    return 'improving';
  }
  return toSec < fromSec * MAX_DECLINING_RATIO ? 'declining' : 'flat';
}

export function getLevelDirection(
  fromLevel: number,
  toLevel: number,
): TrendDirection {
  if (toLevel === fromLevel) {
    return 'flat';
  }
  return toLevel > fromLevel ? 'improving' : 'declining';
}

/** Compares the calm time at the start and at the end of `countedSessions`. */
export function computeTrend(
  countedSessions: readonly LoggedSession[],
): Trend | undefined {
  const absences = countedSessions.filter(isMeasuredAbsence);
  const fromSec = getFinalCalmSec([...absences].reverse());
  const toSec = getFinalCalmSec(absences);
  if (
    absences.length < MIN_TREND_SESSION_COUNT ||
    fromSec === undefined ||
    toSec === undefined
  ) {
    return undefined;
  }
  return {
    direction: getCalmTimeDirection(fromSec, toSec, absences),
    fromSec,
    toSec,
    sessionCount: absences.length,
  };
}

/** Compares the first and last pre-departure levels; absent once the dog is back on absences. */
export function computeLevelTrend(
  countedSessions: readonly LoggedSession[],
): LevelTrend | undefined {
  const levels = countedSessions.flatMap(
    session => session.predepartureLevel ?? [],
  );
  const fromLevel = levels[0];
  const toLevel =
    countedSessions[countedSessions.length - 1]?.predepartureLevel;
  if (fromLevel === undefined || toLevel === undefined) {
    return undefined;
  }
  return {
    direction: getLevelDirection(fromLevel, toLevel),
    fromLevel,
    toLevel,
    sessionCount: levels.length,
  };
}
