import {
  abandonSession,
  advanceRun,
  completeSession,
  createPlannedSession,
  createRun,
  endRun,
  getStepDeadline,
  hasTargetElapsed,
  isOpenSession,
  logSession,
  markFirstSign,
  measureRun,
  skipSessionLog,
  startSession,
  type RunEndReason,
  type Session,
  type SessionLog,
  type SessionMeasurements,
  type SessionRun,
  type SessionTarget,
} from '@doorstep/core';
import type { AccountStore } from './accountStore';
import { createId } from './createId';

/** Stores the transformed run, and completes the session when that run has ended. */
function updateRun(
  store: AccountStore,
  sessionId: string,
  transformRun: (session: Session, run: SessionRun) => SessionRun,
): void {
  const session = store.sessions.getRecord(sessionId);
  const run = store.runs.getRow(sessionId);
  // Another device can close the session while this one shows the runner.
  if (!run || session.status !== 'running') {
    return;
  }
  const nextRun = transformRun(session, run);
  store.runs.putRows([nextRun]);
  if (nextRun.endReason) {
    store.sessions.saveRecords([
      completeSession(session, measureRun(session, nextRun)),
    ]);
  }
}

/**
 * Completes a session whose target elapsed while the runner was closed. The
 * time of return is unknown, so the departure ends at its deadline.
 */
function completeElapsedSession(
  store: AccountStore,
  sessionId: string,
  now: number,
): void {
  updateRun(store, sessionId, (session, run) =>
    hasTargetElapsed(session, run, now)
      ? endRun(session, run, 'finished', getStepDeadline(session, run))
      : run,
  );
}

export function completeElapsedSessions(
  store: AccountStore,
  now: number,
): void {
  for (const session of store.sessions.getAllRecords().filter(isOpenSession)) {
    completeElapsedSession(store, session.id, now);
  }
}

export function beginSession(
  store: AccountStore,
  dogId: string,
  target: SessionTarget,
  now: number,
): Session {
  const session = startSession(
    createPlannedSession({ id: createId(), dogId }, target, now),
    now,
  );
  store.runs.putRows([createRun(session)]);
  store.sessions.saveRecords([session]);
  return session;
}

export function advanceSession(
  store: AccountStore,
  sessionId: string,
  now: number,
): void {
  updateRun(store, sessionId, (session, run) => advanceRun(session, run, now));
}

export function endSession(
  store: AccountStore,
  sessionId: string,
  endReason: RunEndReason,
  now: number,
): void {
  updateRun(store, sessionId, (session, run) =>
    endRun(session, run, endReason, now),
  );
}

export function recordFirstSign(
  store: AccountStore,
  sessionId: string,
  now: number,
): void {
  updateRun(store, sessionId, (_session, run) => markFirstSign(run, now));
}

/** Returns what is known so far, also for a session that was interrupted while running. */
export function getSessionMeasurements(
  store: AccountStore,
  session: Session,
): SessionMeasurements {
  const run = store.runs.getRow(session.id);
  const { actualSec, firstSignSec, completedCueCount } =
    session.status === 'running' && run ? measureRun(session, run) : session;
  return { actualSec, firstSignSec, completedCueCount };
}

function closeSession(store: AccountStore, closedSession: Session): void {
  store.sessions.saveRecords([closedSession]);
  store.runs.removeRow(closedSession.id);
}

export function discardSession(store: AccountStore, sessionId: string): void {
  closeSession(store, abandonSession(store.sessions.getRecord(sessionId)));
}

export function saveSessionLog(
  store: AccountStore,
  sessionId: string,
  log: SessionLog,
): void {
  const session = store.sessions.getRecord(sessionId);
  const measurements = getSessionMeasurements(store, session);
  // The log also applies when another device discarded the session while the form was open.
  closeSession(
    store,
    logSession({ ...session, ...measurements, status: 'completed' }, log),
  );
}

export function dismissSessionLog(
  store: AccountStore,
  sessionId: string,
  now: number,
): void {
  closeSession(store, skipSessionLog(store.sessions.getRecord(sessionId), now));
}
