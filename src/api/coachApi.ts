import type { FirebaseClients } from './firebaseClients';

export interface CoachApi {}

export function createCoachApi(_clients: FirebaseClients): CoachApi {
  return {};
}
