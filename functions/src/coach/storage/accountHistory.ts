import {
  getCollectionPath,
  getRevisionCounterPath,
  type Dog,
} from '@doorstep/core';
import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import type { AccountHistory, DogHistory } from '../types';
import type { SessionCache } from './sessionCache';

/** Reads only under `uid`, so another owner's dog is indistinguishable from a missing one. */
export async function readAccountHistory(
  firestore: Firestore,
  sessionCache: SessionCache,
  uid: string,
  dogId: string,
): Promise<AccountHistory> {
  const [dogSnapshots, counter] = await Promise.all([
    firestore.collection(getCollectionPath(uid, 'dogs')).get(),
    firestore.doc(getRevisionCounterPath(uid)).get(),
  ]);
  const dogs = dogSnapshots.docs
    .map(snapshot => snapshot.data() as Dog)
    .filter(({ deletedAt }) => deletedAt === undefined);
  const requestedDog = dogs.find(({ id }) => id === dogId);
  if (!requestedDog) {
    throw new HttpsError('not-found', `user ${uid} has no dog ${dogId}`);
  }
  const sessions = await sessionCache.readSessions(
    uid,
    counter.get('revision') ?? 0,
  );
  const buildHistory = (dog: Dog): DogHistory => ({
    dog,
    sessions: sessions.filter(session => session.dogId === dog.id),
  });
  return {
    ...buildHistory(requestedDog),
    otherHistories: dogs.filter(dog => dog !== requestedDog).map(buildHistory),
  };
}
