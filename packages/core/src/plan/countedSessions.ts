import { OUTCOMES } from '../model/enums';
import type { LoggedSession, Session } from '../model/records';

export function isCompletedSession(session: Session): boolean {
  return session.status === 'completed' && session.deletedAt === undefined;
}

export function isLoggedSession(session: Session): session is LoggedSession {
  return isCompletedSession(session) && session.outcome !== undefined;
}

function compareText(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/** Orders oldest first. The id makes the order total, so input order never matters. */
export function compareSessions(first: Session, second: Session): number {
  return (
    compareText(first.date, second.date) ||
    first.startedAt - second.startedAt ||
    compareText(first.id, second.id)
  );
}

/**
 * Returns the sessions that the plan counts, oldest first and one per date. Of
 * several on one date the worst outcome counts; on a tie, the latest `startedAt`.
 */
export function getCountedSessions(
  sessions: readonly Session[],
): LoggedSession[] {
  const countedSessions: LoggedSession[] = [];
  for (const session of sessions
    .filter(isLoggedSession)
    .sort(compareSessions)) {
    const lastIndex = countedSessions.length - 1;
    const previous = countedSessions[lastIndex];
    if (previous?.date !== session.date) {
      countedSessions.push(session);
    } else if (
      OUTCOMES.indexOf(session.outcome) >= OUTCOMES.indexOf(previous.outcome)
    ) {
      countedSessions[lastIndex] = session;
    }
  }
  return countedSessions;
}

/** Returns the smallest of `plannedSec`, `actualSec` and `firstSignSec`. */
export function getObservedCalmSec(session: Session): number {
  return Math.min(
    session.plannedSec,
    session.actualSec,
    session.firstSignSec ?? Infinity,
  );
}
