import { MAX_TARGET_SEC } from '../model/limits';
import type { Dog, LocalDate, LoggedSession } from '../model/records';
import { MAX_PUPPY_TARGET_SEC } from '../pace/limits';
import { filterRecentDays } from './recentDays';
import { computeTrend, hasIncreasingTargets } from './trend';

const PLATEAU_DAY_COUNT = 14;
const MIN_PLATEAU_SESSION_COUNT = 6;

/** `sessionCount` counts the sessions without progress in the last two weeks. */
export type Plateau =
  | { type: 'absence'; durationSec: number; sessionCount: number }
  | { type: 'predeparture'; level: number; sessionCount: number };

/** Returns the duration from which an unchanged calm time is intended. */
function getMaintenanceSec(dog: Dog): number {
  return Math.min(
    dog.goalSec ?? MAX_TARGET_SEC,
    dog.ageBand === 'puppy' ? MAX_PUPPY_TARGET_SEC : MAX_TARGET_SEC,
  );
}

function countFinalSessionsAtLevel(
  sessions: readonly LoggedSession[],
  level: number,
): number {
  return sessions.reduce(
    (count, session) => (session.predepartureLevel === level ? count + 1 : 0),
    0,
  );
}

/** Mild results repeat the target, so they are a plateau however the first sign's time varies. */
export function endsWithRepeatedMild(
  sessions: readonly LoggedSession[],
): boolean {
  return sessions
    .slice(-MIN_PLATEAU_SESSION_COUNT)
    .every(session => session.outcome === 'mild');
}

export function detectPlateau(
  dog: Dog,
  countedSessions: readonly LoggedSession[],
  currentDate: LocalDate,
): Plateau | undefined {
  const sessions = filterRecentDays(
    countedSessions,
    currentDate,
    PLATEAU_DAY_COUNT,
  );
  const level = sessions[sessions.length - 1]?.predepartureLevel;
  if (level !== undefined) {
    const sessionCount = countFinalSessionsAtLevel(sessions, level);
    return sessionCount >= MIN_PLATEAU_SESSION_COUNT
      ? { type: 'predeparture', level, sessionCount }
      : undefined;
  }
  const trend = computeTrend(sessions);
  // A dip followed by a steady recovery also ends where it started.
  const finalTrend = computeTrend(sessions.slice(-MIN_PLATEAU_SESSION_COUNT));
  const isFlat =
    trend?.direction === 'flat' &&
    finalTrend?.direction === 'flat' &&
    !hasIncreasingTargets(sessions);
  const plateauTrend = isFlat ? trend : finalTrend;
  if (
    !plateauTrend ||
    !(isFlat || endsWithRepeatedMild(sessions)) ||
    plateauTrend.sessionCount < MIN_PLATEAU_SESSION_COUNT ||
    plateauTrend.toSec >= getMaintenanceSec(dog)
  ) {
    return undefined;
  }
  return {
    type: 'absence',
    durationSec: plateauTrend.toSec,
    sessionCount: plateauTrend.sessionCount,
  };
}
