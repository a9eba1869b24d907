import { randomUUID } from 'node:crypto';
import { copyFile } from 'node:fs/promises';
import { getEntitlementPath, getRecordPath } from '@doorstep/core';
import { buildClip, buildSession } from '@doorstep/core/testing';
import { getFirestore } from 'firebase-admin/firestore';
import { getEmulatorAdmin } from '../../../../dev/server/emulatorAdmin';

// The deployed triggers watch only the default database, so they cannot race with a test.
const firestore = getFirestore(getEmulatorAdmin().auth.app, 'clip-tests');

afterAll(() => firestore.terminate());

/** Stores a calm session with one clip, whose object is the file at `videoPath`. */
export async function createClipAccount({
  videoPath,
  clip: clipFields = {},
  session: sessionFields = { clipId: 'clip-1' },
  entitlement = { active: true },
} = {}) {
  const uid = randomUUID();
  const clip = buildClip({ uploadState: 'done', ...clipFields }, uid);
  const session = buildSession({ id: clip.sessionId, ...sessionFields });
  const clipDocument = firestore.doc(getRecordPath(uid, 'clips', clip.id));
  const sessionDocument = firestore.doc(
    getRecordPath(uid, 'sessions', session.id),
  );
  await firestore
    .batch()
    .set(clipDocument, clip)
    .set(sessionDocument, session)
    .set(firestore.doc(getEntitlementPath(uid)), entitlement)
    .commit();

  const clipStorage = {
    downloadObject: jest.fn(async (_objectKey, destinationPath) => {
      await copyFile(videoPath, destinationPath);
      return true;
    }),
    removeObject: jest.fn(async () => {}),
  };
  return {
    uid,
    clip,
    session,
    dependencies: { firestore, clipStorage, getNow: Date.now },
    readStoredClip: async () => (await clipDocument.get()).data(),
    readStoredSession: async () => (await sessionDocument.get()).data(),
  };
}
