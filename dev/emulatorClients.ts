import { initializeApp, type FirebaseApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  type Persistence,
} from 'firebase/auth';
import { connectFirestoreEmulator as connectListenerEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import {
  createFirebaseClients,
  type FirebaseClients,
} from '../src/api/firebaseClients';
import { DEV_HOST, DEV_PORTS, DEV_PROJECT_ID } from './addresses';

/** Each `appName` has its own signed-in user. */
export function createEmulatorClients(
  appName: string,
  persistence?: Persistence,
): FirebaseClients & { app: FirebaseApp } {
  const app = initializeApp(
    { projectId: DEV_PROJECT_ID, apiKey: 'emulator' },
    appName,
  );
  const clients = createFirebaseClients(
    app,
    initializeAuth(app, { persistence }),
  );
  connectAuthEmulator(clients.auth, `http://${DEV_HOST}:${DEV_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(clients.firestore, DEV_HOST, DEV_PORTS.firestore);
  connectListenerEmulator(
    clients.listenerFirestore,
    DEV_HOST,
    DEV_PORTS.firestore,
  );
  connectFunctionsEmulator(clients.functions, DEV_HOST, DEV_PORTS.functions);
  return { ...clients, app };
}
