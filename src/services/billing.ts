import type { Product, ProductId } from '@doorstep/core';
import type { Unsubscribe } from './device';

/** The store's view of the subscription. It grants nothing until the server has verified `receipt`. */
export interface StoreEntitlement {
  active: boolean;
  productId?: ProductId;
  expiresAt?: number;
  /** Opaque, and present whenever `active` is true. */
  receipt?: string;
}

export class BillingError extends Error {
  readonly code: 'cancelled' | 'unavailable';

  constructor(code: BillingError['code'], message: string) {
    super(message);
    this.name = 'BillingError';
    this.code = code;
  }
}

/** A rejection with any error other than `BillingError` means that the store failed or is unreachable. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Resolves with `active: false` while the payment awaits approval. */
  purchase(productId: ProductId): Promise<StoreEntitlement>;
  /** Can prompt the owner to sign in to the store. */
  restore(): Promise<StoreEntitlement>;
  /** Never prompts. */
  getEntitlement(): Promise<StoreEntitlement>;
  /** Reports a renewal, approval or refund that happens while the app is open. */
  subscribeToChanges?(listener: () => void): Unsubscribe;
}
