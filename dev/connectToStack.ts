import type { KeyValueStore } from '../src/services/device';
import { fetchStackInfo, type StackInfo } from './devServerClient';

const INSTANCE_ID_KEY = 'dev/stackInstanceId';

export function clearKeyValueStore(keyValueStore: KeyValueStore): void {
  keyValueStore.getAllKeys().forEach(key => keyValueStore.remove(key));
}

/** Clears the device when its records belong to emulators that have since restarted. */
export async function connectToStack(
  keyValueStore: KeyValueStore,
): Promise<StackInfo> {
  const stackInfo = await fetchStackInfo();
  const previousInstanceId =
    keyValueStore.getString(INSTANCE_ID_KEY) ?? stackInfo.instanceId;
  if (previousInstanceId !== stackInfo.instanceId) {
    clearKeyValueStore(keyValueStore);
  }
  keyValueStore.set(INSTANCE_ID_KEY, stackInfo.instanceId);
  return stackInfo;
}
