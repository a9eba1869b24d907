import {
  createEmptyEntitlement,
  getEntitlementPath,
  getTombstonePath,
  usesFreeSession,
  type Entitlement,
  type Session,
} from '@doorstep/core';
import type { Dependencies } from '../dependencies';
import { readEntitlement } from './paidAccess';

interface SessionChange {
  before?: Session;
  after?: Session;
}

/** Marks the free session as used when the change completes the account's first session. */
export async function recordFreeSession(
  dependencies: Dependencies,
  uid: string,
  { before, after }: SessionChange,
): Promise<void> {
  // Checked before any read, because an import writes thousands of sessions.
  if (
    !after ||
    !usesFreeSession(after) ||
    (before && usesFreeSession(before))
  ) {
    return;
  }
  // Every session after the first returns here, without a transaction.
  if ((await readEntitlement(dependencies, uid)).freeSessionUsed) {
    return;
  }

  const { firestore } = dependencies;
  const entitlementReference = firestore.doc(getEntitlementPath(uid));
  await firestore.runTransaction(async transaction => {
    const [tombstone, storedEntitlement] = await transaction.getAll(
      firestore.doc(getTombstonePath(uid)),
      entitlementReference,
    );
    if (tombstone?.exists || storedEntitlement?.get('freeSessionUsed')) {
      return;
    }
    const entitlement: Entitlement = {
      ...createEmptyEntitlement(uid),
      ...storedEntitlement?.data(),
      freeSessionUsed: true,
      freeSessionId: after.id,
    };
    transaction.set(entitlementReference, entitlement);
  });
}
