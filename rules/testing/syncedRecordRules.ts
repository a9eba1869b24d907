import { getRecordPath, type SyncedCollection } from '@doorstep/core';
import { deleteDoc, doc, getDoc, setDoc } from 'firebase/firestore';
import { createCallers, pushRecord, writeTombstone } from './rulesEnvironment';

export const PERMISSION_DENIED = { code: 'permission-denied' };

interface SyncedRecordCases {
  /** Returns a valid record with every optional field that the owner can write. */
  buildRecord(uid: string): { id: string };
  invalidValues: [field: string, value: unknown][];
}

/** Declares the tests that hold for every synced collection. */
export function testSyncedRecordRules(
  collectionName: SyncedCollection,
  { buildRecord, invalidValues }: SyncedRecordCases,
) {
  function createCase() {
    const callers = createCallers();
    const record = buildRecord(callers.uid);
    return {
      ...callers,
      record,
      path: getRecordPath(callers.uid, collectionName, record.id),
    };
  }

  it('lets the owner write and read a record', async () => {
    const { owner, uid, path, record } = createCase();
    await pushRecord(owner, uid, path, record);
    expect((await getDoc(doc(owner, path))).data()).toMatchObject(record);
  });

  describe.each(['otherUser', 'signedOut'])('as %s', callerName => {
    it('denies a write', async () => {
      const { [callerName]: caller, uid, path, record } = createCase();
      await expect(pushRecord(caller, uid, path, record)).rejects.toMatchObject(
        PERMISSION_DENIED,
      );
    });

    it('denies a read', async () => {
      const { [callerName]: caller, path } = createCase();
      await expect(getDoc(doc(caller, path))).rejects.toMatchObject(
        PERMISSION_DENIED,
      );
    });
  });

  it('denies a hard delete', async () => {
    const { owner, uid, path, record } = createCase();
    await pushRecord(owner, uid, path, record);
    await expect(deleteDoc(doc(owner, path))).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  });

  it('denies a write that does not advance the counter', async () => {
    const { owner, uid, path, record } = createCase();
    await pushRecord(owner, uid, path, record);
    await expect(
      setDoc(doc(owner, path), { ...record, revision: 1, appliedEditIds: [] }),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('denies a write once the account has a tombstone', async () => {
    const { owner, uid, path, record } = createCase();
    await writeTombstone(uid);
    await expect(pushRecord(owner, uid, path, record)).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  });

  it.each([
    ['unknownField', true],
    ['id', 'another-id'],
    ['revision', 7],
    ['appliedEditIds', Array(21).fill('edit')],
    ...invalidValues,
  ])('denies an invalid %s', async (field, value) => {
    const { owner, uid, path, record } = createCase();
    await expect(
      pushRecord(owner, uid, path, { ...record, [field]: value }),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });
}
