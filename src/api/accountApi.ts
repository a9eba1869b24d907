import type { FirebaseClients } from './firebaseClients';

export interface AccountApi {}

export function createAccountApi(_clients: FirebaseClients): AccountApi {
  return {};
}
