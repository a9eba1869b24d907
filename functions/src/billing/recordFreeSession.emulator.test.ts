import { randomUUID } from 'node:crypto';
import { getEntitlementPath, getTombstonePath } from '@doorstep/core';
import { buildSession } from '@doorstep/core/testing';
import { writeRecords } from '../../../dev/server/emulatorAdmin';
import { recordFreeSession } from './recordFreeSession';
import {
  openAccount,
  readStoredEntitlement,
  testDependencies,
} from './testing/billingAccounts';

const { firestore } = testDependencies;

function completeSession(uid: string, id: string) {
  return recordFreeSession(testDependencies, uid, {
    before: buildSession({ id, status: 'running' }),
    after: buildSession({ id }),
  });
}

it('reports the first completed session to the entitlement listener', async () => {
  const { uid, backend } = await openAccount();
  await writeRecords(uid, { sessions: [buildSession({ id: 'first' })] });
  const entitlement = await new Promise((resolve, reject) => {
    backend.entitlement.subscribeToEntitlement(
      uid,
      received => received.freeSessionUsed && resolve(received),
      reject,
    );
  });
  expect(entitlement).toEqual({
    userId: uid,
    active: false,
    freeSessionUsed: true,
    freeSessionId: 'first',
  });
});

it('keeps the id of the first session', async () => {
  const uid = randomUUID();
  await completeSession(uid, 'first');
  await completeSession(uid, 'second');
  expect(await readStoredEntitlement(uid)).toMatchObject({
    freeSessionId: 'first',
  });
});

it('keeps the subscription', async () => {
  const uid = randomUUID();
  await firestore
    .doc(getEntitlementPath(uid))
    .set({ active: true, productId: 'monthly' });
  await completeSession(uid, 'first');
  expect(await readStoredEntitlement(uid)).toMatchObject({
    active: true,
    productId: 'monthly',
    freeSessionUsed: true,
  });
});

it('writes nothing once the tombstone exists', async () => {
  const uid = randomUUID();
  await firestore.doc(getTombstonePath(uid)).set({});
  await completeSession(uid, 'first');
  expect(await readStoredEntitlement(uid)).toBeUndefined();
});

it.each([
  ['an import', { after: buildSession({ importedAt: 1 }) }],
  ['a start', { after: buildSession({ status: 'running' }) }],
  ['an abandoned session', { after: buildSession({ status: 'abandoned' }) }],
  ['an edit', { before: buildSession(), after: buildSession({ note: 'a' }) }],
  ['a removed document', { before: buildSession() }],
])('does not access Firestore for %s', async (_title, change) => {
  const firestoreSpy = { doc: jest.fn() };
  await recordFreeSession({ firestore: firestoreSpy }, 'user-1', change);
  expect(firestoreSpy.doc).not.toHaveBeenCalled();
});
