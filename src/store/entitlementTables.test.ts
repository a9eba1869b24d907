import { createMemoryKeyValueStore } from '../../dev/fakes/memoryKeyValueStore';
import { openAccountStore } from './accountStore';
import {
  dequeueReceipt,
  findPendingReceipt,
  needsVerification,
  queueReceipt,
} from './entitlementTables';

const PURCHASE = { active: true, expiresAt: 2_000, receipt: 'purchase' };
const RENEWAL = { active: true, expiresAt: 3_000, receipt: 'renewal' };
const LAPSED = { active: false, expiresAt: 1_000, receipt: 'lapsed' };

function openStoreWithPurchase() {
  const store = openAccountStore(createMemoryKeyValueStore(), 'user-1');
  queueReceipt(store, PURCHASE);
  return store;
}

it.each([
  ['a renewal', RENEWAL, true],
  ['a refund', LAPSED, true],
  ['a new receipt for the same state', { ...PURCHASE, receipt: 'new' }, false],
])(
  'compares %s with the verified purchase',
  (_title, storeEntitlement, expected) => {
    const store = openStoreWithPurchase();
    dequeueReceipt(store, findPendingReceipt(store));
    expect(needsVerification(store, storeEntitlement)).toBe(expected);
  },
);

it('ignores a lapsed subscription while a purchase is pending', () => {
  expect(needsVerification(openStoreWithPurchase(), LAPSED)).toBe(false);
});

it('keeps a receipt that was queued during the verification of another', () => {
  const store = openStoreWithPurchase();
  const verifiedRow = findPendingReceipt(store);
  queueReceipt(store, RENEWAL);
  dequeueReceipt(store, verifiedRow);
  expect(findPendingReceipt(store)).toMatchObject(RENEWAL);
});
