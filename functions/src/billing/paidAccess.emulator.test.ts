import { randomUUID } from 'node:crypto';
import { getEntitlementPath } from '@doorstep/core';
import { assertPaidAccess } from './paidAccess';
import { testDependencies } from './testing/billingAccounts';

const NOW = 1_000_000;
const FREE_SESSION = { freeSessionUsed: true, freeSessionId: 'first' };

async function checkAccess(entitlement, sessionId) {
  const uid = randomUUID();
  await testDependencies.firestore
    .doc(getEntitlementPath(uid))
    .set(entitlement);
  return assertPaidAccess(
    { ...testDependencies, getNow: () => NOW },
    uid,
    sessionId,
  );
}

it.each([
  ['an account before its free session', {}, undefined],
  [
    'a subscriber',
    { ...FREE_SESSION, active: true, expiresAt: NOW + 1 },
    undefined,
  ],
  ['a request about the free session', FREE_SESSION, 'first'],
])('allows %s', async (_title, entitlement, sessionId) => {
  await expect(checkAccess(entitlement, sessionId)).resolves.toBeUndefined();
});

it.each([
  ['an account after its free session', FREE_SESSION, undefined],
  [
    'an expired subscriber',
    { ...FREE_SESSION, active: true, expiresAt: NOW },
    undefined,
  ],
  ['a request about a later session', FREE_SESSION, 'second'],
])('refuses %s', async (_title, entitlement, sessionId) => {
  await expect(checkAccess(entitlement, sessionId)).rejects.toMatchObject({
    code: 'failed-precondition',
  });
});
