import { randomUUID } from 'node:crypto';
import { getTombstonePath, MS_PER_DAY } from '@doorstep/core';
import { syncEntitlement } from './syncEntitlement';
import {
  buildReceipt,
  openAccount,
  readStoredEntitlement,
  testDependencies,
} from './testing/billingAccounts';

const NEXT_YEAR = Date.now() + 365 * MS_PER_DAY;
const YESTERDAY = Date.now() - MS_PER_DAY;

describe('syncEntitlement', () => {
  it('writes the entitlement of a valid receipt', async () => {
    const { uid, backend } = await openAccount();
    await backend.entitlement.syncEntitlement(
      buildReceipt({ expiresAt: NEXT_YEAR }),
    );
    expect(await readStoredEntitlement(uid)).toEqual({
      userId: uid,
      active: true,
      productId: 'monthly',
      expiresAt: NEXT_YEAR,
      freeSessionUsed: false,
    });
  });

  it('keeps freeSessionUsed', async () => {
    const { backend } = await openAccount('puppy');
    const entitlement =
      await backend.entitlement.syncEntitlement(buildReceipt());
    expect(entitlement.freeSessionUsed).toBe(true);
  });

  it.each([
    ['renewal', NEXT_YEAR, true],
    ['refund', YESTERDAY, false],
  ])('applies a %s', async (_title, expiresAt, active) => {
    const { uid, backend } = await openAccount();
    const subscriptionId = randomUUID();
    await backend.entitlement.syncEntitlement(buildReceipt({ subscriptionId }));
    await backend.entitlement.syncEntitlement(
      buildReceipt({ subscriptionId, expiresAt }),
    );
    expect(await readStoredEntitlement(uid)).toMatchObject({
      active,
      expiresAt,
    });
  });

  it('keeps an active subscription when another one has lapsed', async () => {
    const { uid, backend } = await openAccount();
    await backend.entitlement.syncEntitlement(
      buildReceipt({ expiresAt: NEXT_YEAR }),
    );
    await backend.entitlement.syncEntitlement(
      buildReceipt({ expiresAt: YESTERDAY }),
    );
    expect(await readStoredEntitlement(uid)).toMatchObject({
      active: true,
      expiresAt: NEXT_YEAR,
    });
  });

  it.each([
    ['an invalid', 'not-a-receipt'],
    ['an empty', ''],
    ['an oversized', buildReceipt({ subscriptionId: 'x'.repeat(100_000) })],
  ])('grants nothing for %s receipt', async (_title, receipt) => {
    const { uid, backend } = await openAccount();
    await expect(
      backend.entitlement.syncEntitlement(receipt),
    ).rejects.toMatchObject({ code: 'invalidRequest' });
    expect(await readStoredEntitlement(uid)).toBeUndefined();
  });

  it('grants nothing for a subscription that another account has claimed', async () => {
    const [buyer, other] = await Promise.all([openAccount(), openAccount()]);
    const subscriptionId = randomUUID();
    await buyer.backend.entitlement.syncEntitlement(
      buildReceipt({ subscriptionId }),
    );
    await expect(
      other.backend.entitlement.syncEntitlement(
        buildReceipt({ subscriptionId, expiresAt: NEXT_YEAR }),
      ),
    ).rejects.toMatchObject({ code: 'alreadyExists' });
    expect(await readStoredEntitlement(other.uid)).toBeUndefined();
  });

  it('grants one of two accounts that send a receipt concurrently', async () => {
    const receipt = buildReceipt();
    const results = await Promise.allSettled(
      (await Promise.all([openAccount(), openAccount()])).map(({ backend }) =>
        backend.entitlement.syncEntitlement(receipt),
      ),
    );
    expect(results.map(({ status }) => status).sort()).toEqual([
      'fulfilled',
      'rejected',
    ]);
  });

  it('grants nothing without a receiptVerifier', async () => {
    const uid = randomUUID();
    await expect(
      syncEntitlement(testDependencies, uid, buildReceipt()),
    ).rejects.toMatchObject({ code: 'unimplemented' });
    expect(await readStoredEntitlement(uid)).toBeUndefined();
  });

  it('writes nothing when the account is deleted during verification', async () => {
    const uid = randomUUID();
    const receiptVerifier = {
      async verifyReceipt() {
        await testDependencies.firestore.doc(getTombstonePath(uid)).set({});
        return {
          subscriptionId: uid,
          productId: 'monthly',
          expiresAt: NEXT_YEAR,
        };
      },
    };
    await expect(
      syncEntitlement({ ...testDependencies, receiptVerifier }, uid, 'receipt'),
    ).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(await readStoredEntitlement(uid)).toBeUndefined();
  });
});
