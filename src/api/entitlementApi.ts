import type { FirebaseClients } from './firebaseClients';

export interface EntitlementApi {}

export function createEntitlementApi(
  _clients: FirebaseClients,
): EntitlementApi {
  return {};
}
