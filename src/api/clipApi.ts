import type { FirebaseClients } from './firebaseClients';

export interface ClipApi {}

export function createClipApi(_clients: FirebaseClients): ClipApi {
  return {};
}
