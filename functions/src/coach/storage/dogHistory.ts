import {
  getRecordPath,
  getRevisionCounterPath,
  type Dog,
  type Session,
} from '@doorstep/core';
import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import type { SessionCache } from './sessionCache';

export interface DogHistory {
  dog: Dog;
  sessions: Session[];
}

/** Reads only under `uid`, so another owner's dog is indistinguishable from a missing one. */
export async function readDogHistory(
  firestore: Firestore,
  sessionCache: SessionCache,
  uid: string,
  dogId: string,
): Promise<DogHistory> {
  const [dogSnapshot, counter] = await firestore.getAll(
    firestore.doc(getRecordPath(uid, 'dogs', dogId)),
    firestore.doc(getRevisionCounterPath(uid)),
  );
  const dog = dogSnapshot?.data() as Dog | undefined;
  if (!dog || dog.deletedAt !== undefined) {
    throw new HttpsError('not-found', `user ${uid} has no dog ${dogId}`);
  }
  const sessions = await sessionCache.readSessions(
    uid,
    counter?.get('revision') ?? 0,
  );
  return { dog, sessions: sessions.filter(session => session.dogId === dogId) };
}
