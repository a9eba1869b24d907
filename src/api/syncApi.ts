import {
  getCollectionPath,
  getRecordPath,
  getRevisionCounterPath,
  getUserPath,
  type SyncedCollection,
} from '@doorstep/core';
import { doc as getListenerDocument, onSnapshot } from 'firebase/firestore';
import {
  collection,
  deleteField,
  doc,
  getDoc,
  getDocs,
  query,
  where,
  writeBatch,
  type DocumentData,
} from 'firebase/firestore/lite';
import type { Unsubscribe } from '../services/device';
import type { FirebaseClients } from './firebaseClients';

export interface RemoteRecord {
  /** Not validated yet. */
  record: { id: string };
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
  readChanges(
    uid: string,
    collectionName: SyncedCollection,
    cursor: number,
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
  const { appliedEditIds, ...fields } = data;
  delete fields.revision;
  return {
    record: { ...fields, id },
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

    async readChanges(uid, collectionName, cursor) {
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
      const { docs } = await getDocs(
        query(records, where('revision', '>', cursor)),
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
