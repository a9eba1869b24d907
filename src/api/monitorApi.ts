import type { FirebaseClients } from './firebaseClients';

export interface MonitorApi {}

export function createMonitorApi(_clients: FirebaseClients): MonitorApi {
  return {};
}
