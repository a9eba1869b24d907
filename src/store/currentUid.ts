import type { KeyValueStore } from '../services/device';

const CURRENT_UID_KEY = 'currentUid';

/**
 * The app renders from this stored uid. Firebase's own state can take 60 s to
 * load on a hung network, and it is cleared by a server error.
 */
export function loadCurrentUid(
  keyValueStore: KeyValueStore,
): string | undefined {
  return keyValueStore.getString(CURRENT_UID_KEY);
}

export function saveCurrentUid(
  keyValueStore: KeyValueStore,
  uid: string | undefined,
): void {
  if (uid === undefined) {
    keyValueStore.remove(CURRENT_UID_KEY);
  } else {
    keyValueStore.set(CURRENT_UID_KEY, uid);
  }
}
