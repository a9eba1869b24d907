import type { SessionStatus } from '../model/enums';
import type { LoggedSession, Session, SessionLog } from '../model/records';
import type { Plan } from '../plan/types';
import { toLocalDate } from '../time/localDate';
import { getRepetitionCount, type SessionTarget } from './repetitions';

/** The fields that the runner measures. */
export type SessionMeasurements = Pick<
  Session,
  'actualSec' | 'firstSignSec' | 'completedCueCount'
>;

function assertStatus(
  session: Session,
  expectedStatuses: SessionStatus[],
): void {
  if (!expectedStatuses.includes(session.status)) {
    throw new Error(
      `session.status must be ${expectedStatuses.join(' or ')}, received ${session.status}`,
    );
  }
}

export function getPlanTarget(plan: Plan): SessionTarget {
  return plan.nextSessionType === 'absence'
    ? { type: 'absence', plannedSec: plan.currentAbsenceSec }
    : {
        type: 'predeparture',
        plannedSec: 0,
        predepartureLevel: plan.predepartureLevel,
      };
}

export function createPlannedSession(
  ids: Pick<Session, 'id' | 'dogId'>,
  target: SessionTarget,
  now: number,
): Session {
  return {
    ...ids,
    ...target,
    date: toLocalDate(now),
    startedAt: now,
    status: 'planned',
    actualSec: 0,
    reps: getRepetitionCount(target),
    signs: [],
  };
}

export function startSession(session: Session, now: number): Session {
  assertStatus(session, ['planned']);
  return {
    ...session,
    status: 'running',
    date: toLocalDate(now),
    startedAt: now,
  };
}

/** The session then awaits its log. */
export function completeSession(
  session: Session,
  measurements: SessionMeasurements,
): Session {
  assertStatus(session, ['running']);
  return { ...session, ...measurements, status: 'completed' };
}

export function abandonSession(session: Session): Session {
  assertStatus(session, ['running']);
  return { ...session, status: 'abandoned' };
}

/** Records a first log or replaces an earlier one. */
export function logSession(session: Session, log: SessionLog): LoggedSession {
  assertStatus(session, ['running', 'completed']);
  return {
    ...session,
    status: 'completed',
    outcome: log.outcome,
    signs: log.signs,
    actualSec: log.actualSec,
    firstSignSec: log.firstSignSec,
    note: log.note?.trim() || undefined,
    logSkippedAt: undefined,
  };
}

/** Closes a session without an outcome, which leaves the plan unchanged. */
export function skipSessionLog(session: Session, now: number): Session {
  assertStatus(session, ['running', 'completed']);
  return session.status === 'running'
    ? abandonSession(session)
    : { ...session, logSkippedAt: now };
}
