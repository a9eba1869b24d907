import {
  canHaveClip,
  getClipObjectKey,
  getCollectionPath,
  getMonitorStillPath,
  isClipReadable,
  type Clip,
  type Session,
} from '@doorstep/core';
import { FieldValue } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';
import type { Dependencies } from '../dependencies';
import { updateClipRecords, type RecordUpdates } from './clipRecords';
import { createReading } from './readClip';
import { getSuggestionUpdates } from './readingUpdates';

export interface RecordChange<T> {
  before: T | undefined;
  after: T | undefined;
}

function getDetachUpdates(clip: Clip, session: Session): RecordUpdates {
  const isAttached = session.clipId === clip.id;
  const hasOrphanedSuggestion = !session.clipId && session.aiSuggestion;
  if (!isAttached && !hasOrphanedSuggestion) {
    return {};
  }
  return {
    session: { clipId: FieldValue.delete(), aiSuggestion: FieldValue.delete() },
  };
}

export async function handleClipChange(
  dependencies: Dependencies,
  uid: string,
  { before, after: clip }: RecordChange<Clip>,
): Promise<void> {
  // Only account deletion removes the document, and it removes the objects itself.
  if (!clip) {
    return;
  }
  const { firestore, clipStorage } = dependencies;
  const isDeleted = clip.deletedAt !== undefined;
  if (isDeleted || clip.departures) {
    await firestore.doc(getMonitorStillPath(uid, clip.id)).delete();
  }
  if (isDeleted) {
    await clipStorage?.removeObject(getClipObjectKey(uid, clip.id));
    await updateClipRecords(dependencies, uid, clip, getDetachUpdates);
    return;
  }
  const wasReadable = before !== undefined && isClipReadable(before);
  if (!wasReadable && isClipReadable(clip) && !clip.reading) {
    // Not rethrown: the failure is stored, and the owner decides on a retry.
    await createReading(dependencies, uid, clip).catch(error =>
      logger.error(`reading clip ${clip.id} failed`, error),
    );
  }
}

/** `handleClipChange` then removes each marked clip. */
async function markClipsDeleted(
  dependencies: Dependencies,
  uid: string,
  session: Session,
): Promise<void> {
  const { docs } = await dependencies.firestore
    .collection(getCollectionPath(uid, 'clips'))
    .where('sessionId', '==', session.id)
    .get();
  const clips = docs.map(snapshot => snapshot.data() as Clip);
  for (const clip of clips.filter(({ deletedAt }) => deletedAt === undefined)) {
    await updateClipRecords(dependencies, uid, clip, () => ({
      clip: { deletedAt: dependencies.getNow() },
    }));
  }
}

export async function handleSessionChange(
  dependencies: Dependencies,
  uid: string,
  { before, after: session }: RecordChange<Session>,
): Promise<void> {
  if (!session) {
    return;
  }
  const { id: sessionId, clipId, aiSuggestion } = session;
  if (!canHaveClip(session)) {
    await markClipsDeleted(dependencies, uid, session);
  } else if (aiSuggestion && clipId && clipId !== before?.clipId) {
    const clip = { id: clipId, sessionId };
    await updateClipRecords(dependencies, uid, clip, getSuggestionUpdates);
  }
}
