import { randomUUID } from 'node:crypto';
import { getRevisionCounterPath, getTombstonePath } from '@doorstep/core';
import {
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { DEV_HOST, DEV_PORTS, DEV_PROJECT_ID } from '../../dev/addresses';
import { getEmulatorAdmin } from '../../dev/server/emulatorAdmin';

let environment: RulesTestEnvironment;

// The emulator has firestore.rules loaded already.
beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: DEV_PROJECT_ID,
    firestore: { host: DEV_HOST, port: DEV_PORTS.firestore },
  });
});

afterAll(async () => {
  await environment.cleanup();
  await getEmulatorAdmin().firestore.terminate();
});

/** Returns a fresh uid, and a client for its owner, another user and a signed-out caller. */
export function createCallers() {
  const uid = randomUUID();
  return {
    uid,
    owner: environment.authenticatedContext(uid).firestore(),
    otherUser: environment.authenticatedContext(randomUUID()).firestore(),
    signedOut: environment.unauthenticatedContext().firestore(),
  };
}

export async function writeAsServer(path: string, data: object) {
  await getEmulatorAdmin().firestore.doc(path).set(data);
}

export function writeTombstone(uid: string) {
  return writeAsServer(getTombstonePath(uid), { deletedAt: 1 });
}

/** Writes `record` and the counter in one batch, as sync does. */
export function pushRecord(
  firestore,
  uid: string,
  path: string,
  record: object,
  revision = 1,
) {
  return writeBatch(firestore)
    .set(doc(firestore, getRevisionCounterPath(uid)), { revision })
    .set(doc(firestore, path), {
      revision,
      appliedEditIds: ['edit1'],
      ...record,
    })
    .commit();
}
