import { randomUUID } from 'node:crypto';
import { toLocalDate } from '@doorstep/core';
import { deleteApp } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore/lite';
import { createBackend, type Backend } from '../../src/api/backend';
import type { FirebaseClients } from '../../src/api/firebaseClients';
import { createEmulatorClients } from '../emulatorClients';
import { seedAccount } from './seedAccount';

export interface TestAccount {
  uid: string;
  clients: FirebaseClients;
  backend: Backend;
  closeClients(): Promise<void>;
}

/** Seeds a fresh account from a test login and signs in to it from Node, for tests and benchmarks. */
export async function createTestAccount(loginId: string): Promise<TestAccount> {
  // Refused requests are expected here, and the SDK logs each one.
  setLogLevel('silent');
  const { uid, idToken } = await seedAccount({
    loginId,
    accountSuffix: randomUUID(),
    currentDate: toLocalDate(Date.now()),
  });
  const clients = createEmulatorClients(uid);
  const backend = createBackend(clients);
  await backend.auth.signIn({ idToken });
  return { uid, clients, backend, closeClients: () => deleteApp(clients.app) };
}
