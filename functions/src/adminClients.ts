import { initializeApp, type AppOptions } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Dependencies } from './dependencies';

export type AdminClients = Pick<Dependencies, 'auth' | 'firestore'>;

/** Call once per process. Makes no request, so it is safe at module scope. */
export function createAdminClients(options?: AppOptions): AdminClients {
  const app = initializeApp(options);
  const firestore = getFirestore(app);
  firestore.settings({ ignoreUndefinedProperties: true });
  return { auth: getAuth(app), firestore };
}
