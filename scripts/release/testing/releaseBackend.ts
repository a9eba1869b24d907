// The entry point that treeShake.emulator.test.ts bundles.
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';
import { DEV_HOST, DEV_PORTS, DEV_PROJECT_ID } from '../../../dev/addresses';
import { createMemoryKeyValueStore } from '../../../dev/fakes/memoryKeyValueStore';
import { createBackend } from '../../../src/api/backend';
import { createFirebaseClients } from '../../../src/api/firebaseClients';
import { createAuthPersistence } from '../../../src/platform/authPersistence';

export function connectBackend(appName) {
  // Tree shaking removes connectFirestoreEmulator from the exports; getFirestore reads this instead.
  globalThis.__FIREBASE_DEFAULTS__ = {
    emulatorHosts: { firestore: `${DEV_HOST}:${DEV_PORTS.firestore}` },
  };
  const app = initializeApp(
    { projectId: DEV_PROJECT_ID, apiKey: 'emulator' },
    appName,
  );
  const auth = initializeAuth(app, {
    persistence: createAuthPersistence(createMemoryKeyValueStore()),
  });
  connectAuthEmulator(auth, `http://${DEV_HOST}:${DEV_PORTS.auth}`, {
    disableWarnings: true,
  });
  const clients = createFirebaseClients(app, auth);
  connectFunctionsEmulator(clients.functions, DEV_HOST, DEV_PORTS.functions);
  return {
    backend: createBackend(clients),
    closeClients: () => deleteApp(app),
  };
}
