import { getCollectionPath, type Session } from '@doorstep/core';
import type { Firestore } from 'firebase-admin/firestore';

/** Counts each account as one record more, so that empty accounts are bounded too. */
const MAX_CACHED_RECORD_COUNT = 30_000;

interface CacheEntry {
  revision: number;
  sessionsById: ReadonlyMap<string, Session>;
}

/** Returns the account's sessions whose `revision` is greater than `afterRevision`. */
type SessionFetcher = (
  uid: string,
  afterRevision: number,
) => Promise<Session[]>;

export interface SessionCache {
  /** `revision` is the account's counter, read before this call. */
  readSessions(uid: string, revision: number): Promise<Session[]>;
}

export function createSessionFetcher(firestore: Firestore): SessionFetcher {
  return async (uid, afterRevision) => {
    const { docs } = await firestore
      .collection(getCollectionPath(uid, 'sessions'))
      .where('revision', '>', afterRevision)
      .get();
    return docs.map(snapshot => snapshot.data() as Session);
  };
}

/** A least-recently-used cache. Deletion is a field, so a fetch by revision sees every change. */
export function createSessionCache(
  fetchSessions: SessionFetcher,
  maxRecordCount: number = MAX_CACHED_RECORD_COUNT,
): SessionCache {
  const entries = new Map<string, CacheEntry>();
  let recordCount = 0;

  function removeEntry(uid: string): void {
    const entry = entries.get(uid);
    if (entry) {
      recordCount -= entry.sessionsById.size + 1;
      entries.delete(uid);
    }
  }

  function storeEntry(uid: string, entry: CacheEntry): void {
    removeEntry(uid);
    entries.set(uid, entry);
    recordCount += entry.sessionsById.size + 1;
    for (const oldestUid of entries.keys()) {
      if (recordCount <= maxRecordCount) {
        break;
      }
      removeEntry(oldestUid);
    }
  }

  return {
    async readSessions(uid, revision) {
      const cachedEntry = entries.get(uid);
      const cachedRevision = cachedEntry?.revision ?? 0;
      const sessionsById = new Map(cachedEntry?.sessionsById);
      if (revision > cachedRevision) {
        for (const session of await fetchSessions(uid, cachedRevision)) {
          sessionsById.set(session.id, session);
        }
      }
      storeEntry(uid, {
        revision: Math.max(revision, cachedRevision),
        sessionsById,
      });
      return [...sessionsById.values()];
    },
  };
}
