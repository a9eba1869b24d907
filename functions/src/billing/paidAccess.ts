import {
  createEmptyEntitlement,
  getEntitlementPath,
  hasPaidAccess,
  type Entitlement,
} from '@doorstep/core';
import { HttpsError } from 'firebase-functions/v2/https';
import type { Dependencies } from '../dependencies';

export async function readEntitlement(
  { firestore }: Dependencies,
  uid: string,
): Promise<Entitlement> {
  const snapshot = await firestore.doc(getEntitlementPath(uid)).get();
  return { ...createEmptyEntitlement(uid), ...snapshot.data() };
}

/** Pass `sessionId` for a request about one session: the free session stays allowed. */
export async function assertPaidAccess(
  dependencies: Dependencies,
  uid: string,
  sessionId?: string,
): Promise<void> {
  const entitlement = await readEntitlement(dependencies, uid);
  const isFreeSession =
    sessionId !== undefined && sessionId === entitlement.freeSessionId;
  if (!isFreeSession && !hasPaidAccess(entitlement, dependencies.getNow())) {
    throw new HttpsError(
      'failed-precondition',
      `user ${uid} has no active subscription`,
    );
  }
}
