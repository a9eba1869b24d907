import {
  MS_PER_DAY,
  toTimestamp,
  type Entitlement,
  type ProductId,
} from '@doorstep/core';
import { createStore } from 'zustand/vanilla';
import { FAKE_PRODUCTS } from '../../dev/fakes/fakeBilling';

export const TEST_EXPIRES_AT = toTimestamp('2027-03-17');

/** Defaults to an active subscription. */
export function buildEntitlement(overrides: Partial<Entitlement> = {}) {
  return {
    userId: 'user-1',
    active: true,
    productId: 'threeMonth',
    expiresAt: TEST_EXPIRES_AT,
    freeSessionUsed: true,
    ...overrides,
  };
}

export function buildStoreEntitlement(productId: ProductId = 'threeMonth') {
  return {
    active: true,
    productId,
    expiresAt: TEST_EXPIRES_AT,
    receipt: `receipt-${productId}`,
  };
}

export const FREE_SESSION_USED = buildEntitlement({
  active: false,
  productId: undefined,
  expiresAt: undefined,
});
export const FREE_SESSION_UNUSED = {
  ...FREE_SESSION_USED,
  freeSessionUsed: false,
};
export const SUBSCRIPTION_EXPIRED = buildEntitlement({
  expiresAt: TEST_EXPIRES_AT - 365 * MS_PER_DAY,
});

/** A server that accepts every receipt. `setEntitlement` changes its document. */
function createFakeEntitlementApi() {
  const document = createStore(() => buildEntitlement());
  return {
    setEntitlement: (entitlement: Entitlement) =>
      document.setState(entitlement, true),
    subscribeToEntitlement: jest.fn((_uid, listener) => {
      listener(document.getState());
      return document.subscribe(listener);
    }),
    syncEntitlement: jest.fn(async () => {
      document.setState(buildEntitlement(), true);
      return document.getState();
    }),
  };
}

export function createBillingFakes() {
  return {
    services: {
      billing: {
        getProducts: jest.fn(async () => FAKE_PRODUCTS),
        purchase: jest.fn(async productId => buildStoreEntitlement(productId)),
        restore: jest.fn(async () => ({ active: false })),
        getEntitlement: jest.fn(async () => ({ active: false })),
      },
    },
    backend: {
      account: {
        reauthenticate: jest.fn(async () => 'firebase-token'),
        deleteAccount: jest.fn(async () => {}),
        getDeletionStatus: jest.fn(async () => 'none'),
      },
      entitlement: createFakeEntitlementApi(),
    },
  };
}
