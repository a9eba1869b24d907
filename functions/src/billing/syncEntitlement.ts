import {
  createEmptyEntitlement,
  getEntitlementPath,
  getTombstonePath,
  type Entitlement,
  type StoreSubscription,
} from '@doorstep/core';
import { HttpsError } from 'firebase-functions/v2/https';
import type { Dependencies } from '../dependencies';
import {
  getClaimReference,
  getClaimsQuery,
  type ReceiptClaim,
} from './receiptClaims';

function claimSubscription(
  { firestore, getNow }: Dependencies,
  uid: string,
  { subscriptionId, productId, expiresAt }: StoreSubscription,
): Promise<Entitlement> {
  const claim: ReceiptClaim = { userId: uid, productId, expiresAt };
  const claimReference = getClaimReference(firestore, subscriptionId);
  const entitlementReference = firestore.doc(getEntitlementPath(uid));

  return firestore.runTransaction(async transaction => {
    const [tombstone, storedClaim, storedEntitlement] =
      await transaction.getAll(
        firestore.doc(getTombstonePath(uid)),
        claimReference,
        entitlementReference,
      );
    if (tombstone?.exists) {
      throw new HttpsError('unauthenticated', `user ${uid} is deleted`);
    }
    if (storedClaim?.exists && storedClaim.get('userId') !== uid) {
      throw new HttpsError(
        'already-exists',
        'receipt is claimed by another account',
      );
    }

    // An account can have subscribed in both stores. The latest expiry counts.
    const { docs } = await transaction.get(getClaimsQuery(firestore, uid));
    const latestClaim = docs
      .filter(({ id }) => id !== claimReference.id)
      .map(snapshot => snapshot.data() as ReceiptClaim)
      .reduce(
        (latest, other) =>
          other.expiresAt > latest.expiresAt ? other : latest,
        claim,
      );
    const entitlement: Entitlement = {
      ...createEmptyEntitlement(uid),
      ...storedEntitlement?.data(),
      active: getNow() < latestClaim.expiresAt,
      productId: latestClaim.productId,
      expiresAt: latestClaim.expiresAt,
    };
    transaction.set(claimReference, claim);
    transaction.set(entitlementReference, entitlement);
    return entitlement;
  });
}

/** Idempotent, so the phone can repeat a request whose response was lost. */
export async function syncEntitlement(
  dependencies: Dependencies,
  uid: string,
  receipt: string,
): Promise<Entitlement> {
  if (!dependencies.receiptVerifier) {
    throw new HttpsError(
      'unimplemented',
      'this deployment has no receiptVerifier',
    );
  }
  const subscription =
    await dependencies.receiptVerifier.verifyReceipt(receipt);
  if (!subscription) {
    throw new HttpsError('invalid-argument', 'receipt failed verification');
  }
  return claimSubscription(dependencies, uid, subscription);
}
