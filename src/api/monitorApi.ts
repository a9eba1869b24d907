import {
  getMonitorLinksPath,
  getMonitorStillPath,
  type MonitorLink,
  type RecordingRequest,
} from '@doorstep/core';
import {
  collection as getListenerCollection,
  doc as getListenerDocument,
  onSnapshot,
} from '../vendor/firestore';
import {
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
  updateDoc,
  type DocumentData,
  type DocumentReference,
} from '../vendor/firestoreLite';
import type { Unsubscribe } from '../services/device';
import type { FirebaseClients } from './firebaseClients';
import { withTimeout } from './withTimeout';

const RESUBSCRIBE_DELAY_MS = 5_000;

export type Heartbeat = Pick<
  MonitorLink,
  'id' | 'deviceName' | 'recordingClipId'
>;

export interface StoredStill {
  jpegBase64: string;
  /** Server time. */
  capturedAt: number;
}

/** Requests time out after 20 s. Subscriptions report server data only, and outlast errors. */
export interface MonitorApi {
  sendHeartbeat(uid: string, heartbeat: Heartbeat): Promise<void>;
  sendCommand(
    uid: string,
    linkId: string,
    request: RecordingRequest,
  ): Promise<void>;
  readLink(uid: string, linkId: string): Promise<MonitorLink | undefined>;
  removeLink(uid: string, linkId: string): Promise<void>;
  subscribeToLinks(
    uid: string,
    listener: (links: MonitorLink[]) => void,
  ): Unsubscribe;
  putStill(uid: string, clipId: string, jpegBase64: string): Promise<void>;
  removeStill(uid: string, clipId: string): Promise<void>;
  readStill(uid: string, clipId: string): Promise<StoredStill | undefined>;
  subscribeToStill(
    uid: string,
    clipId: string,
    listener: (still: StoredStill | undefined) => void,
  ): Unsubscribe;
}

function toStill(data: DocumentData | undefined): StoredStill | undefined {
  return (
    data && {
      jpegBase64: data.jpegBase64,
      capturedAt: data.capturedAt.toMillis(),
    }
  );
}

function toMonitorLink(data: DocumentData): MonitorLink {
  const { id, userId, deviceName, lastSeenAt, recordingClipId, command } = data;
  return {
    id,
    userId,
    deviceName,
    recordingClipId,
    lastSeenAt: lastSeenAt.toMillis(),
    command: command && { ...command, issuedAt: command.issuedAt.toMillis() },
  };
}

/** A Firestore listener ends at its first error, such as an expired token. */
function resubscribeOnError(
  subscribe: (onError: () => void) => Unsubscribe,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = subscribe(handleError);
  function handleError(): void {
    timer = setTimeout(() => {
      unsubscribe = subscribe(handleError);
    }, RESUBSCRIBE_DELAY_MS);
  }
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

export function createMonitorApi({
  firestore,
  listenerFirestore,
}: FirebaseClients): MonitorApi {
  const getLink = (uid: string, linkId: string): DocumentReference =>
    doc(firestore, getMonitorLinksPath(uid), linkId);
  const getStill = (uid: string, clipId: string): DocumentReference =>
    doc(firestore, getMonitorStillPath(uid, clipId));

  return {
    sendHeartbeat(uid, heartbeat) {
      const fields = {
        ...heartbeat,
        userId: uid,
        recordingClipId: heartbeat.recordingClipId ?? deleteField(),
        lastSeenAt: serverTimestamp(),
      };
      return withTimeout(
        setDoc(getLink(uid, heartbeat.id), fields, { merge: true }),
      );
    },

    sendCommand(uid, linkId, request) {
      const command = { ...request, issuedAt: serverTimestamp() };
      return withTimeout(updateDoc(getLink(uid, linkId), { command }));
    },

    async readLink(uid, linkId) {
      const snapshot = await withTimeout(getDoc(getLink(uid, linkId)));
      return snapshot.exists() ? toMonitorLink(snapshot.data()) : undefined;
    },

    removeLink: (uid, linkId) => withTimeout(deleteDoc(getLink(uid, linkId))),

    subscribeToLinks: (uid, listener) =>
      resubscribeOnError(onError =>
        onSnapshot(
          getListenerCollection(listenerFirestore, getMonitorLinksPath(uid)),
          { includeMetadataChanges: true },
          ({ docs, metadata }) => {
            if (!metadata.fromCache) {
              listener(docs.map(snapshot => toMonitorLink(snapshot.data())));
            }
          },
          onError,
        ),
      ),

    putStill(uid, clipId, jpegBase64) {
      const fields = { jpegBase64, capturedAt: serverTimestamp() };
      return withTimeout(setDoc(getStill(uid, clipId), fields));
    },

    removeStill: (uid, clipId) => withTimeout(deleteDoc(getStill(uid, clipId))),

    readStill: async (uid, clipId) =>
      toStill((await withTimeout(getDoc(getStill(uid, clipId)))).data()),

    subscribeToStill: (uid, clipId, listener) =>
      resubscribeOnError(onError =>
        onSnapshot(
          getListenerDocument(
            listenerFirestore,
            getMonitorStillPath(uid, clipId),
          ),
          { includeMetadataChanges: true },
          snapshot => {
            if (!snapshot.metadata.fromCache) {
              listener(toStill(snapshot.data()));
            }
          },
          onError,
        ),
      ),
  };
}
