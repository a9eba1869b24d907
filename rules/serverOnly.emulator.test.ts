import {
  getCollectionPath,
  getEntitlementPath,
  getTombstonePath,
} from '@doorstep/core';
import { deleteDoc, doc, getDoc, setDoc } from 'firebase/firestore';
import { createCallers, writeAsServer } from './testing/rulesEnvironment';
import { PERMISSION_DENIED } from './testing/syncedRecordRules';

const READABLE_DOCUMENTS = [
  ['the entitlement', getEntitlementPath],
  [
    'a coach message',
    uid => `${getCollectionPath(uid, 'coachMessages')}/message-1`,
  ],
];

const PRIVATE_DOCUMENTS = [
  ['the tombstone', getTombstonePath],
  ['a rate limit', uid => `${getCollectionPath(uid, 'rateLimits')}/coachReply`],
  [
    'an unknown subcollection',
    uid => `${getCollectionPath(uid, 'notes')}/note-1`,
  ],
  ['an unknown collection', uid => `notes/${uid}`],
];

describe.each([...READABLE_DOCUMENTS, ...PRIVATE_DOCUMENTS])(
  '%s',
  (_name, getPath) => {
    it.each(['owner', 'otherUser', 'signedOut'])(
      'cannot be created by %s',
      async callerName => {
        const { [callerName]: caller, uid } = createCallers();
        await expect(
          setDoc(doc(caller, getPath(uid)), { active: true }),
        ).rejects.toMatchObject(PERMISSION_DENIED);
      },
    );

    it.each([
      ['updated', reference => setDoc(reference, { active: true })],
      ['deleted', deleteDoc],
    ])('cannot be %s by the owner', async (_operation, writeDocument) => {
      const { owner, uid } = createCallers();
      await writeAsServer(getPath(uid), { active: false });
      await expect(
        writeDocument(doc(owner, getPath(uid))),
      ).rejects.toMatchObject(PERMISSION_DENIED);
    });

    it.each(['otherUser', 'signedOut'])(
      'cannot be read by %s',
      async callerName => {
        const { [callerName]: caller, uid } = createCallers();
        await expect(getDoc(doc(caller, getPath(uid)))).rejects.toMatchObject(
          PERMISSION_DENIED,
        );
      },
    );
  },
);

it.each(READABLE_DOCUMENTS)(
  'lets the owner read %s',
  async (_name, getPath) => {
    const { owner, uid } = createCallers();
    await writeAsServer(getPath(uid), { active: false });
    expect((await getDoc(doc(owner, getPath(uid)))).exists()).toBe(true);
  },
);

it.each(PRIVATE_DOCUMENTS)(
  'does not let the owner read %s',
  async (_name, getPath) => {
    const { owner, uid } = createCallers();
    await expect(getDoc(doc(owner, getPath(uid)))).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  },
);
