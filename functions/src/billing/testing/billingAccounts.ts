import { randomUUID } from 'node:crypto';
import {
  getEntitlementPath,
  MS_PER_DAY,
  type StoreSubscription,
} from '@doorstep/core';
import { encodeFakeReceipt } from '../../../../dev/fakes/fakeReceipt';
import { getEmulatorAdmin } from '../../../../dev/server/emulatorAdmin';
import {
  createTestAccount,
  type TestAccount,
} from '../../../../dev/server/testAccount';

export const testDependencies = { ...getEmulatorAdmin(), getNow: Date.now };

const openAccounts: TestAccount[] = [];

afterAll(() =>
  Promise.all(openAccounts.map(account => account.closeClients())),
);

/** The account's clients are closed after the file's last test. */
export async function openAccount(loginId = 'new') {
  const account = await createTestAccount(loginId);
  openAccounts.push(account);
  return account;
}

/** Defaults to a new monthly subscription. */
export function buildReceipt(overrides: Partial<StoreSubscription> = {}) {
  return encodeFakeReceipt({
    subscriptionId: randomUUID(),
    productId: 'monthly',
    expiresAt: Date.now() + 30 * MS_PER_DAY,
    ...overrides,
  });
}

export async function readStoredEntitlement(uid: string) {
  const snapshot = await testDependencies.firestore
    .doc(getEntitlementPath(uid))
    .get();
  return snapshot.data();
}
