import { getCollectionPath, getTombstonePath } from '@doorstep/core';
import { HttpsError } from 'firebase-functions/v2/https';
import type { Dependencies } from '../dependencies';

export interface RateLimit {
  /** The id of the counter document. */
  name: string;
  maxCallCount: number;
  windowSec: number;
}

/**
 * Counts one call in the account's fixed window. The tombstone is read in the
 * same transaction, so that no counter is written after an account's deletion.
 */
export async function consumeRateLimit(
  { firestore, getNow }: Dependencies,
  uid: string,
  { name, maxCallCount, windowSec }: RateLimit,
): Promise<{ isAccountDeleted: boolean }> {
  const counterReference = firestore
    .collection(getCollectionPath(uid, 'rateLimits'))
    .doc(name);
  return firestore.runTransaction(async transaction => {
    const [tombstone, counter] = await transaction.getAll(
      firestore.doc(getTombstonePath(uid)),
      counterReference,
    );
    if (tombstone?.exists) {
      return { isAccountDeleted: true };
    }
    const now = getNow();
    const windowEndsAt: number = counter?.get('windowEndsAt') ?? 0;
    const callCount: number =
      now < windowEndsAt ? counter?.get('callCount') : 0;
    if (callCount >= maxCallCount) {
      throw new HttpsError(
        'resource-exhausted',
        `${name} allows ${maxCallCount} calls per ${windowSec} s`,
      );
    }
    transaction.set(counterReference, {
      callCount: callCount + 1,
      windowEndsAt: callCount === 0 ? now + windowSec * 1000 : windowEndsAt,
    });
    return { isAccountDeleted: false };
  });
}
