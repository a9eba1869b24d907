import {
  createEmptyEntitlement,
  getEntitlementPath,
  type Entitlement,
} from '@doorstep/core';
import { doc, onSnapshot } from '../vendor/firestore';
import type { Unsubscribe } from '../services/device';
import type { FirebaseClients } from './firebaseClients';
import { callFunction } from './functionsApi';

export interface EntitlementApi {
  /** The subscription ends when `onError` is called. */
  subscribeToEntitlement(
    uid: string,
    listener: (entitlement: Entitlement) => void,
    onError: () => void,
  ): Unsubscribe;
  /** Rejects with `invalidRequest` for an invalid receipt and `alreadyExists` for another account's. */
  syncEntitlement(receipt: string): Promise<Entitlement>;
}

export function createEntitlementApi({
  functions,
  listenerFirestore,
}: FirebaseClients): EntitlementApi {
  return {
    subscribeToEntitlement: (uid, listener, onError) =>
      onSnapshot(
        doc(listenerFirestore, getEntitlementPath(uid)),
        { includeMetadataChanges: true },
        snapshot => {
          // While offline, the SDK reports its empty cache as a missing document.
          if (!snapshot.metadata.fromCache) {
            listener({ ...createEmptyEntitlement(uid), ...snapshot.data() });
          }
        },
        onError,
      ),

    syncEntitlement: receipt =>
      callFunction(functions, 'syncEntitlement', { receipt }),
  };
}
