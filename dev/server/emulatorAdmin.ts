import {
  getRecordPath,
  SYNCED_COLLECTIONS,
  type SyncedCollection,
} from '@doorstep/core';
import {
  createAdminClients,
  type AdminClients,
} from '../../functions/src/adminClients';
import { advanceRevision } from '../../functions/src/records/advanceRevision';
import { DEV_HOST, DEV_PORTS, DEV_PROJECT_ID } from '../addresses';

let adminClients: AdminClients | undefined;

/** Returns Admin SDK clients that can reach only the local emulators. */
export function getEmulatorAdmin(): AdminClients {
  if (!adminClients) {
    process.env.FIREBASE_AUTH_EMULATOR_HOST = `${DEV_HOST}:${DEV_PORTS.auth}`;
    process.env.FIRESTORE_EMULATOR_HOST = `${DEV_HOST}:${DEV_PORTS.firestore}`;
    process.env.METADATA_SERVER_DETECTION = 'none';
    adminClients = createAdminClients({ projectId: DEV_PROJECT_ID });
  }
  return adminClients;
}

/** Creates or replaces synced records, as a push from another device would. */
export async function writeRecords(
  uid: string,
  records: Partial<Record<SyncedCollection, readonly { id: string }[]>>,
): Promise<void> {
  const { firestore } = getEmulatorAdmin();
  await firestore.runTransaction(async transaction => {
    const revision = await advanceRevision(firestore, transaction, uid);
    for (const collectionName of SYNCED_COLLECTIONS) {
      records[collectionName]?.forEach(record =>
        transaction.set(
          firestore.doc(getRecordPath(uid, collectionName, record.id)),
          { ...record, revision, appliedEditIds: [] },
        ),
      );
    }
  });
}
