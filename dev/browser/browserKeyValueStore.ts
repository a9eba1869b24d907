import type { KeyValueStore } from '../../src/services/device';

/** `deviceName` separates the storage of two previews in one browser. */
export function createBrowserKeyValueStore(deviceName: string): KeyValueStore {
  const prefix = `${deviceName}:`;
  return {
    getString: key => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: key => localStorage.removeItem(prefix + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}
