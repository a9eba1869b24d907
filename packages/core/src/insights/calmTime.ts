import type { LoggedSession } from '../model/records';
import { getObservedCalmSec } from '../plan/countedSessions';
import type { Plan } from '../plan/types';
import { getLowerMedian } from './statistics';

const MEDIAN_WINDOW_SIZE = 3;
const MIN_MEASURED_TARGET_FRACTION = 0.8;

export interface BestTime {
  durationSec: number;
  /** The first session that reached `durationSec`. */
  session: LoggedSession;
  /** True when the latest session exceeded an earlier calm absence. */
  isNewBest: boolean;
}

export function isCalmAbsence(session: LoggedSession): boolean {
  return session.type === 'absence' && session.outcome === 'calm';
}

/** Returns `actualSec` when calm, and the observed calm time otherwise. */
export function getCalmSec(session: LoggedSession): number {
  return session.outcome === 'calm'
    ? session.actualSec
    : getObservedCalmSec(session);
}

/** False for a calm absence that ended early, which does not measure the dog's limit. */
export function isMeasuredAbsence(session: LoggedSession): boolean {
  return (
    session.type === 'absence' &&
    (session.outcome !== 'calm' ||
      session.actualSec >= session.plannedSec * MIN_MEASURED_TARGET_FRACTION)
  );
}

/** Caps a distressed absence at `nextPlan`'s target, since `firstSignSec` may be missing. */
export function getCappedCalmSec(
  session: LoggedSession,
  nextPlan: Plan,
): number {
  return session.outcome === 'distressed'
    ? Math.min(getCalmSec(session), nextPlan.currentAbsenceSec)
    : getCalmSec(session);
}

/**
 * Returns the calm time at the end of `absences`: the last one's when it was
 * calm, the shorter of the last two when both were distressed, and otherwise a
 * median, so that one bad session does not decide it. The median is capped at
 * the longest calm absence.
 */
export function getFinalCalmSec(
  absences: readonly LoggedSession[],
): number | undefined {
  const lastAbsence = absences[absences.length - 1];
  const previousAbsence = absences[absences.length - 2];
  if (lastAbsence?.outcome === 'calm') {
    return lastAbsence.actualSec;
  }
  if (
    lastAbsence?.outcome === 'distressed' &&
    previousAbsence?.outcome === 'distressed'
  ) {
    return Math.min(getCalmSec(lastAbsence), getCalmSec(previousAbsence));
  }
  const bestSec = findBestTime(absences)?.durationSec ?? Infinity;
  return getLowerMedian(
    absences
      .slice(-MEDIAN_WINDOW_SIZE)
      .map(absence => Math.min(getCalmSec(absence), bestSec)),
  );
}

/** Unlike a trend, this falls after one distressed absence, because owners time real absences by it. */
export function getCurrentCalmSec(
  countedSessions: readonly LoggedSession[],
  plan: Plan,
): number | undefined {
  const absences = countedSessions.filter(isMeasuredAbsence);
  const lastAbsence = absences[absences.length - 1];
  return lastAbsence?.outcome === 'distressed'
    ? getCappedCalmSec(lastAbsence, plan)
    : getFinalCalmSec(absences);
}

export function findBestTime(
  countedSessions: readonly LoggedSession[],
): BestTime | undefined {
  const latestSession = countedSessions[countedSessions.length - 1];
  let bestTime: BestTime | undefined;
  for (const session of countedSessions) {
    if (
      isCalmAbsence(session) &&
      session.actualSec > (bestTime?.durationSec ?? 0)
    ) {
      bestTime = {
        durationSec: session.actualSec,
        session,
        isNewBest: bestTime !== undefined && session === latestSession,
      };
    }
  }
  return bestTime;
}
