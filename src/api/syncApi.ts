import {
  getCollectionPath,
  getRecordPath,
  getRevisionCounterPath,
  getUserPath,
  type SyncedCollection,
} from '@doorstep/core';
import { doc as getListenerDocument, onSnapshot } from '../vendor/firestore';
import {
  collection,
  deleteField,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  writeBatch,
  type DocumentData,
} from '../vendor/firestoreLite';
import type { Unsubscribe } from '../services/device';
import type { FirebaseClients } from './firebaseClients';

export const PULL_PAGE_SIZE = 500;

export interface RemoteRecord {
  /** Not validated yet. */
  record: { id: string };
  revision: number;
  appliedEditIds: string[];
}

export interface RecordWrite {
  collectionName: SyncedCollection;
  id: string;
  /** An `undefined` value deletes the field. */
  values: Record<string, unknown>;
  appliedEditIds: string[];
}

export interface SyncApi {
  readRevision(uid: string): Promise<number>;
  /** Returns up to `PULL_PAGE_SIZE` records, continuing after `previousRecord`. */
  readChanges(
    uid: string,
    collectionName: SyncedCollection,
    cursor: number,
    previousRecord?: RemoteRecord,
  ): Promise<RemoteRecord[]>;
  /** Atomic. The rules accept it only when `revision` is the counter plus one. */
  commitWrites(
    uid: string,
    revision: number,
    writes: readonly RecordWrite[],
  ): Promise<void>;
  /** The subscription ends when `onError` is called. */
  subscribeToRevision(
    uid: string,
    listener: (revision: number) => void,
    onError: () => void,
  ): Unsubscribe;
}

function toRemoteRecord(id: string, data: DocumentData): RemoteRecord {
  const { revision, appliedEditIds, ...fields } = data;
  return {
    record: { ...fields, id },
    revision,
    appliedEditIds: Array.isArray(appliedEditIds) ? appliedEditIds : [],
  };
}

export function createSyncApi({
  firestore,
  listenerFirestore,
}: FirebaseClients): SyncApi {
  return {
    async readRevision(uid) {
      const snapshot = await getDoc(
        doc(firestore, getRevisionCounterPath(uid)),
      );
      return snapshot.get('revision') ?? 0;
    },

    async readChanges(uid, collectionName, cursor, previousRecord) {
      if (collectionName === 'users') {
        const snapshot = await getDoc(doc(firestore, getUserPath(uid)));
        return snapshot.exists()
          ? [toRemoteRecord(snapshot.id, snapshot.data())]
          : [];
      }
      const records = collection(
        firestore,
        getCollectionPath(uid, collectionName),
      );
      const changes = query(
        records,
        where('revision', '>', cursor),
        orderBy('revision'),
        orderBy(documentId()),
        limit(PULL_PAGE_SIZE),
      );
      const { docs } = await getDocs(
        previousRecord
          ? query(
              changes,
              startAfter(previousRecord.revision, previousRecord.record.id),
            )
          : changes,
      );
      return docs.map(snapshot => toRemoteRecord(snapshot.id, snapshot.data()));
    },

    async commitWrites(uid, revision, writes) {
      const batch = writeBatch(firestore);
      batch.set(doc(firestore, getRevisionCounterPath(uid)), { revision });
      for (const { collectionName, id, values, appliedEditIds } of writes) {
        const fields = Object.entries(values).map(([field, value]) => [
          field,
          value ?? deleteField(),
        ]);
        batch.set(
          doc(firestore, getRecordPath(uid, collectionName, id)),
          { ...Object.fromEntries(fields), revision, appliedEditIds },
          { merge: true },
        );
      }
      await batch.commit();
    },

    subscribeToRevision: (uid, listener, onError) =>
      onSnapshot(
        getListenerDocument(listenerFirestore, getRevisionCounterPath(uid)),
        snapshot => listener(snapshot.get('revision') ?? 0),
        onError,
      ),
  };
}
