import type { KeyValueStore } from '../services/device';

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';

/** Stamps a new store with `FORMAT_VERSION`, and refuses one that a later release wrote. */
export function ensureStorageFormat(keyValueStore: KeyValueStore): void {
  const storedVersion = keyValueStore.getString(FORMAT_VERSION_KEY);
  if (storedVersion === undefined) {
    keyValueStore.set(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
  } else if (Number(storedVersion) > FORMAT_VERSION) {
    throw new Error(
      `formatVersion must be at most ${FORMAT_VERSION}, received ${storedVersion}`,
    );
  }
}
