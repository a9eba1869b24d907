import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import type { KeyValueStore } from '../services/device';

export function createAuthPersistence(
  keyValueStore: KeyValueStore,
): Persistence {
  return getReactNativePersistence({
    getItem: async key => keyValueStore.getString(key) ?? null,
    setItem: async (key, value) => keyValueStore.set(key, value),
    removeItem: async key => keyValueStore.remove(key),
  });
}
