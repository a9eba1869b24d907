import {
  canHaveClip,
  getRecordPath,
  getTombstonePath,
  type Clip,
  type Session,
} from '@doorstep/core';
import type { UpdateData } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import type { Dependencies } from '../dependencies';
import { advanceRevision } from '../records/advanceRevision';

export interface RecordUpdates {
  clip?: UpdateData<Clip>;
  session?: UpdateData<Session>;
}

export async function requireClip(
  { firestore }: Dependencies,
  uid: string,
  clipId: string,
): Promise<Clip> {
  const path = getRecordPath(uid, 'clips', clipId);
  const clip = (await firestore.doc(path).get()).data() as Clip | undefined;
  if (!clip || clip.deletedAt !== undefined) {
    throw new HttpsError('not-found', `user ${uid} has no clip ${clipId}`);
  }
  return clip;
}

export async function requireSession(
  { firestore }: Dependencies,
  uid: string,
  sessionId: string,
): Promise<Session> {
  const path = getRecordPath(uid, 'sessions', sessionId);
  const snapshot = await firestore.doc(path).get();
  const session = snapshot.data() as Session | undefined;
  if (!session || !canHaveClip(session)) {
    throw new HttpsError(
      'not-found',
      `user ${uid} has no session ${sessionId}`,
    );
  }
  return session;
}

/**
 * Applies the updates that `getUpdates` derives from the stored clip and its
 * session, in one transaction. Writes nothing once the account is deleted.
 */
export async function updateClipRecords(
  { firestore }: Dependencies,
  uid: string,
  { id, sessionId }: Pick<Clip, 'id' | 'sessionId'>,
  getUpdates: (clip: Clip, session: Session) => RecordUpdates,
): Promise<void> {
  await firestore.runTransaction(async transaction => {
    const [tombstone, clip, session] = await transaction.getAll(
      firestore.doc(getTombstonePath(uid)),
      firestore.doc(getRecordPath(uid, 'clips', id)),
      firestore.doc(getRecordPath(uid, 'sessions', sessionId)),
    );
    if (tombstone?.exists || !clip?.exists || !session?.exists) {
      return;
    }
    const updates = getUpdates(clip.data() as Clip, session.data() as Session);
    if (!updates.clip && !updates.session) {
      return;
    }
    const revision = await advanceRevision(firestore, transaction, uid);
    if (updates.clip) {
      transaction.update(clip.ref, { ...updates.clip, revision });
    }
    if (updates.session) {
      transaction.update(session.ref, { ...updates.session, revision });
    }
  });
}
