import type { KeyValueStore } from '../../src/services/device';

export function createMemoryKeyValueStore(
  entries: Record<string, string> = {},
): KeyValueStore {
  const values = new Map(Object.entries(entries));
  return {
    getString: key => values.get(key),
    set: (key, value) => values.set(key, value),
    remove: key => values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}
