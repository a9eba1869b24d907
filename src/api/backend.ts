import { createAccountApi, type AccountApi } from './accountApi';
import { createAuthApi, type AuthApi } from './authApi';
import { createClipApi, type ClipApi } from './clipApi';
import { createCoachApi, type CoachApi } from './coachApi';
import { createEntitlementApi, type EntitlementApi } from './entitlementApi';
import type { FirebaseClients } from './firebaseClients';
import { createMonitorApi, type MonitorApi } from './monitorApi';
import { createSyncApi, type SyncApi } from './syncApi';

export interface Backend {
  account: AccountApi;
  auth: AuthApi;
  clips: ClipApi;
  coach: CoachApi;
  entitlement: EntitlementApi;
  monitor: MonitorApi;
  sync: SyncApi;
}

export function createBackend(clients: FirebaseClients): Backend {
  return {
    account: createAccountApi(clients),
    auth: createAuthApi(clients.auth),
    clips: createClipApi(clients),
    coach: createCoachApi(clients),
    entitlement: createEntitlementApi(clients),
    monitor: createMonitorApi(clients),
    sync: createSyncApi(clients),
  };
}
