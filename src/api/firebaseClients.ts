import type { FirebaseApp } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import {
  getFirestore as getListenerFirestore,
  type Firestore as ListenerFirestore,
} from '../vendor/firestore';
import { getFirestore, type Firestore } from '../vendor/firestoreLite';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseClients {
  auth: Auth;
  /** The lite SDK, for reads and writes. It has no write queue, so a failure is always reported. */
  firestore: Firestore;
  /** The full SDK, for listeners only. */
  listenerFirestore: ListenerFirestore;
  functions: Functions;
}

export function createFirebaseClients(
  app: FirebaseApp,
  auth: Auth,
): FirebaseClients {
  return {
    auth,
    firestore: getFirestore(app),
    listenerFirestore: getListenerFirestore(app),
    functions: getFunctions(app),
  };
}
