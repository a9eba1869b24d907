import type { Session } from '@doorstep/core';
import type { AccountStore } from './accountStore';
import { yieldToEventLoop } from './yieldToEventLoop';

const CHUNK_SIZE = 25;

/**
 * Saves `sessions` in chunks. A stored id is skipped, so a retry resumes, and a
 * session that another device has since imported and edited is not overwritten.
 */
export function saveImportedSessions(
  store: AccountStore,
  sessions: readonly Session[],
  onProgress: (savedCount: number) => void,
): Promise<void> {
  // Without the batch, every mounted screen would replay the history after each chunk.
  return store.sessions.batchNotifications(async () => {
    for (let offset = 0; offset < sessions.length; offset += CHUNK_SIZE) {
      await yieldToEventLoop();
      const chunk = sessions.slice(offset, offset + CHUNK_SIZE);
      store.sessions.saveRecords(
        chunk.filter(session => !store.sessions.findRecord(session.id)),
      );
      onProgress(offset + chunk.length);
    }
  });
}
