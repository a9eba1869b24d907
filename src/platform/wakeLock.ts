import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { WakeLock } from '../services/device';

/** The library has one global flag, so the holders are tracked here. */
export function createNativeWakeLock(): WakeLock {
  const holders = new Set<symbol>();
  return {
    acquireLock() {
      const holder = Symbol();
      holders.add(holder);
      activateKeepAwake();
      return () => {
        holders.delete(holder);
        if (holders.size === 0) {
          deactivateKeepAwake();
        }
      };
    },
  };
}
