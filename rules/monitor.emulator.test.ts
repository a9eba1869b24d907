import {
  getMonitorLinksPath,
  getMonitorStillPath,
  MAX_DEVICE_NAME_LENGTH,
  MAX_STILL_BASE64_LENGTH,
} from '@doorstep/core';
import {
  deleteDoc,
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { createCallers, writeTombstone } from './testing/rulesEnvironment';
import { PERMISSION_DENIED } from './testing/syncedRecordRules';

const COMMAND = {
  clipId: 'clip-1',
  sessionId: 'session-1',
  sessionElapsedSec: 0,
  maxDurationSec: 1800,
  issuedAt: serverTimestamp(),
};

const LINK = {
  name: 'a monitor link',
  getPath: uid => `${getMonitorLinksPath(uid)}/link-1`,
  buildData: uid => ({
    id: 'link-1',
    userId: uid,
    deviceName: 'x'.repeat(MAX_DEVICE_NAME_LENGTH),
    lastSeenAt: serverTimestamp(),
    recordingClipId: 'clip-1',
    command: COMMAND,
  }),
  invalidValues: [
    ['unknownField', true],
    ['id', 'link-2'],
    ['userId', 'another-user'],
    ['deviceName', ''],
    ['deviceName', 'x'.repeat(MAX_DEVICE_NAME_LENGTH + 1)],
    ['lastSeenAt', new Date(0)],
    ['recordingClipId', '../clip'],
    ['command', { ...COMMAND, unknownField: true }],
    ['command', { ...COMMAND, clipId: '../clip' }],
    ['command', { ...COMMAND, sessionId: '' }],
    ['command', { ...COMMAND, sessionElapsedSec: -1 }],
    ['command', { ...COMMAND, maxDurationSec: 86_401 }],
    ['command', { ...COMMAND, issuedAt: new Date(0) }],
  ],
};

const STILL = {
  name: 'a still',
  getPath: uid => getMonitorStillPath(uid, 'clip-1'),
  buildData: () => ({
    jpegBase64: 'A'.repeat(MAX_STILL_BASE64_LENGTH),
    capturedAt: serverTimestamp(),
  }),
  invalidValues: [
    ['unknownField', true],
    ['jpegBase64', 'A'.repeat(MAX_STILL_BASE64_LENGTH + 1)],
    ['jpegBase64', 'not base64'],
    ['capturedAt', new Date(0)],
  ],
};

describe.each([LINK, STILL])(
  '$name',
  ({ getPath, buildData, invalidValues }) => {
    it('can be written and read by the owner', async () => {
      const { owner, uid } = createCallers();
      const reference = doc(owner, getPath(uid));
      await setDoc(reference, buildData(uid));
      expect((await getDoc(reference)).exists()).toBe(true);
    });

    it('can be deleted by the owner', async () => {
      const { owner, uid } = createCallers();
      await expect(
        deleteDoc(doc(owner, getPath(uid))),
      ).resolves.toBeUndefined();
    });

    describe.each(['otherUser', 'signedOut'])('as %s', callerName => {
      it.each([
        ['written', (reference, uid) => setDoc(reference, buildData(uid))],
        ['read', reference => getDoc(reference)],
        ['deleted', reference => deleteDoc(reference)],
      ])('cannot be %s', async (_operation, sendRequest) => {
        const { [callerName]: caller, uid } = createCallers();
        await expect(
          sendRequest(doc(caller, getPath(uid)), uid),
        ).rejects.toMatchObject(PERMISSION_DENIED);
      });
    });

    it('cannot be written once the account has a tombstone', async () => {
      const { owner, uid } = createCallers();
      await writeTombstone(uid);
      await expect(
        setDoc(doc(owner, getPath(uid)), buildData(uid)),
      ).rejects.toMatchObject(PERMISSION_DENIED);
    });

    it.each(invalidValues)(
      'cannot have an invalid %s',
      async (field, value) => {
        const { owner, uid } = createCallers();
        await expect(
          setDoc(doc(owner, getPath(uid)), {
            ...buildData(uid),
            [field]: value,
          }),
        ).rejects.toMatchObject(PERMISSION_DENIED);
      },
    );
  },
);

it.each([
  ['a heartbeat that keeps the command', { lastSeenAt: serverTimestamp() }],
  ['a command that keeps the heartbeat', { command: COMMAND }],
])('accepts %s', async (_title, changes) => {
  const { owner, uid } = createCallers();
  const reference = doc(owner, LINK.getPath(uid));
  await setDoc(reference, LINK.buildData(uid));
  await expect(updateDoc(reference, changes)).resolves.toBeUndefined();
});
