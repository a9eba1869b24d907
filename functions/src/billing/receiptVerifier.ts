import type { StoreSubscription } from '@doorstep/core';

export interface ReceiptVerifier {
  /**
   * Resolves to the subscription's current state in the store, or to `null`
   * when `receipt` is invalid. Rejects when the store is unreachable.
   */
  verifyReceipt(receipt: string): Promise<StoreSubscription | null>;
}
