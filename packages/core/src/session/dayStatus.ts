import type { LocalDate, Session } from '../model/records';
import { compareSessions, isCompletedSession } from '../plan/countedSessions';
import { toLocalDate } from '../time/localDate';
import { buildSessionSteps } from './buildSessionSteps';
import {
  getStepDeadline,
  hasTargetElapsed,
  type SessionRun,
} from './sessionRun';

/** A run on another device, or from an earlier date, stays in progress for this long past its deadline. */
const RUN_IDLE_TIMEOUT_MS = 60 * 60 * 1000;

export interface DayStatus {
  /** A session that is in progress, on this device or another. */
  runningSession?: Session;
  /** The latest session of any date that ended without a log. */
  unloggedSession?: Session;
  /** The session that used up the current date's limit. */
  completedSession?: Session;
}

export function isRunningSession({ status, deletedAt }: Session): boolean {
  return status === 'running' && deletedAt === undefined;
}

/** A running session has no `run` on a device other than the one that started it. */
export function isSessionInProgress(
  session: Session,
  run: SessionRun | undefined,
  now: number,
): boolean {
  if (session.status !== 'running') {
    return false;
  }
  if (!run) {
    const estimatedEndAt =
      session.startedAt + buildSessionSteps(session).estimatedTotalSec * 1000;
    return now < estimatedEndAt + RUN_IDLE_TIMEOUT_MS;
  }
  if (hasTargetElapsed(session, run, now)) {
    return false;
  }
  return (
    session.date === toLocalDate(now) ||
    now < getStepDeadline(session, run) + RUN_IDLE_TIMEOUT_MS
  );
}

/** True from Start until the session is logged, skipped, abandoned or deleted. */
export function isOpenSession(session: Session): boolean {
  return (
    session.outcome === undefined &&
    session.logSkippedAt === undefined &&
    session.deletedAt === undefined &&
    (session.status === 'running' || session.status === 'completed')
  );
}

export function findCompletedSession(
  sessions: readonly Session[],
  date: LocalDate,
): Session | undefined {
  return sessions
    .filter(session => session.date === date && isCompletedSession(session))
    .sort(compareSessions)
    .pop();
}

/** `sessions` are one dog's; `runs` are keyed by session id. */
export function getDayStatus(
  sessions: readonly Session[],
  runs: ReadonlyMap<string, SessionRun>,
  now: number,
): DayStatus {
  const openSessions = sessions
    .filter(isOpenSession)
    .sort(compareSessions)
    .reverse();
  return {
    runningSession: openSessions.find(session =>
      isSessionInProgress(session, runs.get(session.id), now),
    ),
    unloggedSession: openSessions.find(
      session => !isSessionInProgress(session, runs.get(session.id), now),
    ),
    completedSession: findCompletedSession(sessions, toLocalDate(now)),
  };
}
