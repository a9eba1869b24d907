import { getRevisionCounterPath } from '@doorstep/core';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

/**
 * Increments the account's counter and returns the `revision` that the
 * transaction must set on each synced record that it writes. It reads and then
 * writes, so call it after the transaction's other reads.
 */
export async function advanceRevision(
  firestore: Firestore,
  transaction: Transaction,
  uid: string,
): Promise<number> {
  const counterReference = firestore.doc(getRevisionCounterPath(uid));
  const counter = await transaction.get(counterReference);
  const revision = (counter.get('revision') ?? 0) + 1;
  transaction.set(counterReference, { revision });
  return revision;
}
