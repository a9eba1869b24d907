import {
  getCollectionPath,
  type CoachRequest,
  type CoachResponse,
} from '@doorstep/core';
import {
  collection,
  getDocs,
  limit,
  orderBy,
  query,
  where,
} from '../vendor/firestoreLite';
import type { FirebaseClients } from './firebaseClients';
import { callFunction } from './functionsApi';
import { withTimeout } from './withTimeout';

interface MessageQuery {
  uid: string;
  dogId: string;
  maxCount: number;
  /** An exclusive upper bound of `createdAt`. */
  createdBefore?: number;
}

export interface CoachApi {
  requestReply(request: CoachRequest): Promise<CoachResponse>;
  /** Resolves to the matching documents, newest first and not validated. */
  readMessages(messageQuery: MessageQuery): Promise<{ id: string }[]>;
}

export function createCoachApi({
  firestore,
  functions,
}: FirebaseClients): CoachApi {
  return {
    requestReply: request => callFunction(functions, 'coachReply', request),

    async readMessages({
      uid,
      dogId,
      maxCount,
      createdBefore = Number.MAX_SAFE_INTEGER,
    }) {
      const messages = query(
        collection(firestore, getCollectionPath(uid, 'coachMessages')),
        where('dogId', '==', dogId),
        where('createdAt', '<', createdBefore),
        orderBy('createdAt', 'desc'),
        limit(maxCount),
      );
      const { docs } = await withTimeout(getDocs(messages));
      return docs.map(snapshot => ({ ...snapshot.data(), id: snapshot.id }));
    },
  };
}
