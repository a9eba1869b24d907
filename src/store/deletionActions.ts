import { abandonSession, type Session } from '@doorstep/core';
import type { AccountStore } from './accountStore';

/** Also deletes the sessions' clips, and abandons a running session so that its recording and alarms stop. */
function deleteSessions(
  store: AccountStore,
  sessions: readonly Session[],
  now: number,
): void {
  const sessionIds = new Set(sessions.map(session => session.id));
  store.sessions.saveRecords(
    sessions.map(session => ({
      ...(session.status === 'running' ? abandonSession(session) : session),
      deletedAt: now,
    })),
  );
  store.clips.saveRecords(
    store.clips
      .getAllRecords()
      .filter(clip => sessionIds.has(clip.sessionId))
      .map(clip => ({ ...clip, deletedAt: clip.deletedAt ?? now })),
  );
  store.runs
    .getAllRows()
    .filter(run => sessionIds.has(run.id))
    .forEach(run => store.runs.removeRow(run.id));
}

export function deleteSession(
  store: AccountStore,
  sessionId: string,
  now: number,
): void {
  deleteSessions(store, [store.sessions.getRecord(sessionId)], now);
}

/** Soft-deletes the dog and its sessions. Without `activeDogId`, the oldest remaining dog is active. */
export function deleteDog(
  store: AccountStore,
  dogId: string,
  now: number,
): void {
  store.dogs.updateRecord(dogId, { deletedAt: now });
  deleteSessions(
    store,
    store.sessions
      .getAllRecords()
      .filter(
        session => session.dogId === dogId && session.deletedAt === undefined,
      ),
    now,
  );
  if (store.users.findRecord(store.uid)?.activeDogId === dogId) {
    store.users.updateRecord(store.uid, { activeDogId: undefined });
  }
}
