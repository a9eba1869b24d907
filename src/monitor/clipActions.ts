import { createPendingClip, type Clip } from '@doorstep/core';
import type { AccountStore } from '../store/accountStore';

/** The server then removes the stored object, and the upload queue the local file. */
export function deleteClip(store: AccountStore, clip: Clip, now: number): void {
  store.clips.updateRecord(clip.id, { deletedAt: clip.deletedAt ?? now });
  if (store.sessions.findRecord(clip.sessionId)?.clipId === clip.id) {
    store.sessions.updateRecord(clip.sessionId, { clipId: undefined });
  }
}

/** Creates a pending clip. A session has one clip, so any earlier one is deleted. */
export function replaceSessionClip(
  store: AccountStore,
  fields: Pick<Clip, 'id' | 'sessionId' | 'source'>,
  now: number,
): void {
  store.clips
    .getAllRecords()
    .filter(clip => clip.sessionId === fields.sessionId)
    .forEach(clip => deleteClip(store, clip, now));
  store.clips.saveRecords([createPendingClip(store.uid, fields)]);
}
