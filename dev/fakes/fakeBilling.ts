import {
  MS_PER_DAY,
  PRODUCT_TERMS,
  type Product,
  type ProductId,
  type StoreSubscription,
} from '@doorstep/core';
import { createStore } from 'zustand/vanilla';
import {
  BillingError,
  type Billing,
  type StoreEntitlement,
} from '../../src/services/billing';
import { createId } from '../../src/store/createId';
import type { FakeContext } from './fakeContext';
import { encodeFakeReceipt } from './fakeReceipt';

const CONTROL_GROUP = 'Billing';
const SLOW_RESPONSE_DELAY_MS = 8_000;
const MS_PER_MONTH = 30 * MS_PER_DAY;

export const FAKE_PRODUCTS: Product[] = [
  { id: 'monthly', price: 14.99, currencyCode: 'USD' },
  { id: 'threeMonth', price: 29.99, currencyCode: 'USD' },
];

/** A store that holds one subscription in memory. */
export function createFakeBilling({
  clock,
  connectivity,
  registry,
}: FakeContext): Billing {
  const subscription = createStore<StoreSubscription | null>(() => null);
  /** Bought on another phone, and so unknown here until `restore`. */
  let restorableSubscription: StoreSubscription | undefined;

  const behavior = registry.addChoice({
    id: 'billing',
    group: CONTROL_GROUP,
    label: 'Store',
    options: ['succeed', 'cancel', 'fail', 'slow', 'unavailable'],
  });

  function createSubscription(productId: ProductId): StoreSubscription {
    return {
      subscriptionId: createId(),
      productId,
      expiresAt:
        clock.getNow() + PRODUCT_TERMS[productId].monthCount * MS_PER_MONTH,
    };
  }

  function getStoreEntitlement(): StoreEntitlement {
    const current = subscription.getState();
    if (!current) {
      return { active: false };
    }
    return {
      active: clock.getNow() < current.expiresAt,
      productId: current.productId,
      expiresAt: current.expiresAt,
      receipt: encodeFakeReceipt(current),
    };
  }

  async function simulateRequest(): Promise<void> {
    if (behavior.getValue() === 'slow') {
      await new Promise<void>(resolve =>
        setTimeout(resolve, SLOW_RESPONSE_DELAY_MS),
      );
    }
    if (behavior.getValue() === 'unavailable') {
      throw new BillingError(
        'unavailable',
        'the billing control is set to unavailable',
      );
    }
    if (behavior.getValue() === 'fail' || !connectivity.isOnline()) {
      throw new Error('the fake store is offline or set to fail');
    }
  }

  registry.addAction({
    id: 'expireSubscription',
    group: CONTROL_GROUP,
    label: 'Expire the subscription',
    runAction: () =>
      subscription.setState({
        ...(subscription.getState() ?? createSubscription('threeMonth')),
        // The server's clock does not follow the adjustable one.
        expiresAt: Date.now() - MS_PER_DAY,
      }),
  });
  registry.addAction({
    id: 'addRestorablePurchase',
    group: CONTROL_GROUP,
    label: 'Add a purchase to restore',
    runAction() {
      restorableSubscription = createSubscription('monthly');
    },
  });

  return {
    async getProducts() {
      await simulateRequest();
      return FAKE_PRODUCTS;
    },
    async purchase(productId) {
      await simulateRequest();
      if (behavior.getValue() === 'cancel') {
        throw new BillingError(
          'cancelled',
          'the billing control is set to cancel',
        );
      }
      subscription.setState(createSubscription(productId));
      return getStoreEntitlement();
    },
    async restore() {
      await simulateRequest();
      if (restorableSubscription) {
        subscription.setState(restorableSubscription);
        restorableSubscription = undefined;
      }
      return getStoreEntitlement();
    },
    getEntitlement: async () => getStoreEntitlement(),
    subscribeToChanges: subscription.subscribe,
  };
}
