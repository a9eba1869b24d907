import {
  getObjectKeyPrefix,
  getTombstonePath,
  getUserPath,
  type DeletionStatus,
} from '@doorstep/core';
import type { DecodedIdToken } from 'firebase-admin/auth';
import { HttpsError } from 'firebase-functions/v2/https';
import { getClaimsQuery } from '../billing/receiptClaims';
import type { Dependencies } from '../dependencies';

const MAX_AUTHENTICATION_AGE_SEC = 300;

export async function readDeletionStatus(
  { firestore }: Dependencies,
  uid: string,
): Promise<DeletionStatus> {
  const tombstone = await firestore.doc(getTombstonePath(uid)).get();
  if (!tombstone.exists) {
    return 'none';
  }
  return tombstone.get('completedAt') === undefined ? 'started' : 'completed';
}

/** Starting a deletion needs a recent authentication; resuming one does not. */
export async function assertDeletionAllowed(
  dependencies: Dependencies,
  uid: string,
  token: DecodedIdToken,
): Promise<void> {
  if (uid !== token.uid) {
    throw new HttpsError(
      'permission-denied',
      `uid must be ${token.uid}, received ${uid}`,
    );
  }
  const ageSec = dependencies.getNow() / 1000 - token.auth_time;
  if (
    ageSec > MAX_AUTHENTICATION_AGE_SEC &&
    (await readDeletionStatus(dependencies, uid)) === 'none'
  ) {
    throw new HttpsError(
      'unauthenticated',
      `auth_time must be at most ${MAX_AUTHENTICATION_AGE_SEC} s old`,
    );
  }
}

async function deleteAuthUser(
  { auth }: Dependencies,
  uid: string,
): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if ((error as { code?: string }).code !== 'auth/user-not-found') {
      throw error;
    }
  }
}

/**
 * Every step is idempotent. The Auth user is deleted last, so that the owner
 * can still sign in to resume an interrupted deletion.
 */
export async function deleteAccount(
  dependencies: Dependencies,
  uid: string,
): Promise<void> {
  const { clipStorage, firestore, getNow } = dependencies;
  const status = await readDeletionStatus(dependencies, uid);
  if (status === 'completed') {
    return;
  }
  const tombstoneReference = firestore.doc(getTombstonePath(uid));
  if (status === 'none') {
    await tombstoneReference.set({ deletedAt: getNow() });
  }

  await clipStorage?.removeObjectsWithPrefix(getObjectKeyPrefix(uid));
  await firestore.recursiveDelete(firestore.doc(getUserPath(uid)));
  const claims = await getClaimsQuery(firestore, uid).get();
  await Promise.all(claims.docs.map(claim => claim.ref.delete()));
  await deleteAuthUser(dependencies, uid);
  await tombstoneReference.update({ completedAt: getNow() });
}
