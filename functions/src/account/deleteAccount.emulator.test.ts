import { randomUUID } from 'node:crypto';
import {
  getObjectKeyPrefix,
  getTombstonePath,
  getUserPath,
} from '@doorstep/core';
import { getClaimsQuery } from '../billing/receiptClaims';
import {
  buildReceipt,
  openAccount,
  testDependencies,
} from '../billing/testing/billingAccounts';
import { assertDeletionAllowed, deleteAccount } from './deleteAccount';

const { auth, firestore } = testDependencies;

async function listStoredPaths(uid: string) {
  const userReference = firestore.doc(getUserPath(uid));
  const snapshots = [
    ...(await firestore.getAll(
      userReference,
      firestore.doc(getTombstonePath(uid)),
    )),
    ...(await getClaimsQuery(firestore, uid).get()).docs,
  ];
  return [
    ...snapshots.filter(({ exists }) => exists).map(({ ref }) => ref.path),
    ...(await userReference.listCollections()).map(({ path }) => path),
  ];
}

async function getAppleCredential(uid: string) {
  const { providerData } = await auth.getUser(uid);
  return { idToken: JSON.stringify({ sub: providerData[0].uid }) };
}

describe('after deleteAccount', () => {
  const receipt = buildReceipt();
  let uid;
  let backend;

  beforeAll(async () => {
    ({ uid, backend } = await openAccount('puppy'));
    await firestore.doc(getUserPath(uid)).set({ id: uid });
    await firestore
      .doc(`${getUserPath(uid)}/coachMessages/1`)
      .set({ text: 'Hi' });
    await backend.entitlement.syncEntitlement(receipt);
    await backend.account.deleteAccount(uid);
  });

  it('only the tombstone remains', async () => {
    expect(await listStoredPaths(uid)).toEqual([getTombstonePath(uid)]);
  });

  it('the Auth user is removed', async () => {
    await expect(auth.getUser(uid)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('the old token cannot write a document', async () => {
    await expect(backend.sync.commitWrites(uid, 1, [])).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it('the old token cannot write through a function', async () => {
    await expect(
      backend.entitlement.syncEntitlement(buildReceipt()),
    ).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(await listStoredPaths(uid)).toEqual([getTombstonePath(uid)]);
  });

  it('a repeated call succeeds and writes nothing', async () => {
    await backend.account.deleteAccount(uid);
    expect(await listStoredPaths(uid)).toEqual([getTombstonePath(uid)]);
  });

  it('a new account can restore the subscription', async () => {
    const next = await openAccount();
    expect(
      await next.backend.entitlement.syncEntitlement(receipt),
    ).toMatchObject({ active: true });
  });

  it('a phone without a sign-in gets the status completed', async () => {
    const signedOut = await openAccount();
    await signedOut.backend.auth.signOut();
    expect(await signedOut.backend.account.getDeletionStatus(uid)).toBe(
      'completed',
    );
  });
});

describe('deleteAccount', () => {
  it('removes the objects under the prefix of the account', async () => {
    const { uid } = await openAccount();
    const clipStorage = { removeObjectsWithPrefix: jest.fn(async () => {}) };
    await deleteAccount({ ...testDependencies, clipStorage }, uid);
    expect(clipStorage.removeObjectsWithPrefix).toHaveBeenCalledWith(
      getObjectKeyPrefix(uid),
    );
  });

  it('resumes an interrupted deletion', async () => {
    const { uid, backend } = await openAccount('puppy');
    const clipStorage = {
      removeObjectsWithPrefix: () => Promise.reject(new Error('timeout')),
    };
    await expect(
      deleteAccount({ ...testDependencies, clipStorage }, uid),
    ).rejects.toThrow('timeout');
    expect(await backend.account.getDeletionStatus(uid)).toBe('started');

    await backend.account.deleteAccount(uid);
    expect(await listStoredPaths(uid)).toEqual([getTombstonePath(uid)]);
  });

  it('deletes neither account when uid is not the caller', async () => {
    const [{ uid, backend }, other] = await Promise.all([
      openAccount(),
      openAccount(),
    ]);
    await expect(
      backend.account.deleteAccount(other.uid),
    ).rejects.toMatchObject({ code: 'permissionDenied' });
    expect(
      await Promise.all(
        [uid, other.uid].map(backend.account.getDeletionStatus),
      ),
    ).toEqual(['none', 'none']);
  });
});

describe('assertDeletionAllowed', () => {
  function checkOldToken(uid: string) {
    return assertDeletionAllowed(testDependencies, uid, {
      uid,
      auth_time: Date.now() / 1000 - 301,
    });
  }

  it('refuses to start with an authentication older than 300 s', async () => {
    await expect(checkOldToken(randomUUID())).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it('allows an old authentication to resume a deletion', async () => {
    const uid = randomUUID();
    await firestore.doc(getTombstonePath(uid)).set({ deletedAt: 1 });
    await expect(checkOldToken(uid)).resolves.toBeUndefined();
  });
});

describe('getDeletionStatus', () => {
  it('refuses a uid that is not one path segment', async () => {
    const { backend } = await openAccount();
    await expect(
      backend.account.getDeletionStatus('a/b/c'),
    ).rejects.toMatchObject({ code: 'invalidRequest' });
  });
});

describe('reauthenticate', () => {
  it('returns an ID token for the same account', async () => {
    const { uid, backend } = await openAccount();
    const idToken = await backend.account.reauthenticate(
      uid,
      await getAppleCredential(uid),
    );
    expect(await auth.verifyIdToken(idToken)).toMatchObject({ uid });
  });

  it('refuses the credential of another account', async () => {
    const [{ uid, backend, clients }, other] = await Promise.all([
      openAccount(),
      openAccount(),
    ]);
    await expect(
      backend.account.reauthenticate(uid, await getAppleCredential(other.uid)),
    ).rejects.toMatchObject({ code: 'permissionDenied' });
    expect(clients.auth.currentUser.uid).toBe(uid);
  });
});
