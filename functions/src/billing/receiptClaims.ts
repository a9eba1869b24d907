import { createHash } from 'node:crypto';
import type { ProductId } from '@doorstep/core';
import type {
  DocumentReference,
  Firestore,
  Query,
} from 'firebase-admin/firestore';

/** firestore.rules has no match for this collection, so it is server-only. */
const RECEIPT_COLLECTION = 'receipts';

/** Binds one store subscription to one account. */
export interface ReceiptClaim {
  userId: string;
  productId: ProductId;
  expiresAt: number;
}

/** The id is a hash, because `subscriptionId` need not be a valid document id. */
export function getClaimReference(
  firestore: Firestore,
  subscriptionId: string,
): DocumentReference {
  return firestore
    .collection(RECEIPT_COLLECTION)
    .doc(createHash('sha256').update(subscriptionId).digest('hex'));
}

export function getClaimsQuery(firestore: Firestore, uid: string): Query {
  return firestore.collection(RECEIPT_COLLECTION).where('userId', '==', uid);
}
