import { createMemoryKeyValueStore } from '../../../dev/fakes/memoryKeyValueStore';
import type { SyncApi } from '../../api/syncApi';
import { openAccountStore } from '../../store/accountStore';
import { createFakeConnectivity } from '../../testing/fakeConnectivity';
import { createSyncEngine } from '../syncEngine';

/** The real store and sync engine on in-memory storage. */
export function createSimulatedDevice(
  uid: string,
  api: SyncApi,
  {
    clockOffsetMs = 0,
    requestTimeoutMs = 20_000,
    keyValueStore = createMemoryKeyValueStore(),
  } = {},
) {
  const connectivity = createFakeConnectivity();
  const clock = { getNow: () => Date.now() + clockOffsetMs };
  let stopSync: (() => void) | undefined;

  function launchProcess() {
    const store = openAccountStore(keyValueStore, uid);
    return {
      store,
      engine: createSyncEngine({
        store,
        api,
        clock,
        connectivity,
        requestTimeoutMs,
      }),
    };
  }

  const device = {
    ...launchProcess(),
    clock,
    connectivity,
    keyValueStore,
    startSync() {
      stopSync = device.engine.startSync();
    },
    stopSync: () => stopSync?.(),
    /** Keeps only what is in storage. */
    restartProcess() {
      stopSync?.();
      Object.assign(device, launchProcess());
      if (stopSync) {
        device.startSync();
      }
    },
  };
  return device;
}
