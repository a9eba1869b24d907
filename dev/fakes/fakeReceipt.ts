import { PRODUCT_IDS, type StoreSubscription } from '@doorstep/core';

const RECEIPT_PATTERN = /^fake-receipt:([\w-]+):(\w+):(\d+)$/;

/** Unsigned, so only the fake verifier accepts it. */
export function encodeFakeReceipt({
  subscriptionId,
  productId,
  expiresAt,
}: StoreSubscription): string {
  return `fake-receipt:${subscriptionId}:${productId}:${expiresAt}`;
}

export function decodeFakeReceipt(receipt: string): StoreSubscription | null {
  const [, subscriptionId, encodedProductId, expiresAt] =
    RECEIPT_PATTERN.exec(receipt) ?? [];
  const productId = PRODUCT_IDS.find(id => id === encodedProductId);
  return subscriptionId && productId
    ? { subscriptionId, productId, expiresAt: Number(expiresAt) }
    : null;
}
