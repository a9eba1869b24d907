import {
  disableNetwork,
  enableNetwork,
  type Firestore,
} from 'firebase/firestore';
import type { Connectivity } from '../../src/services/device';
import { DEV_HOST, DEV_PORTS } from '../addresses';
import type { ControlRegistry } from '../controls/controlRegistry';

const EMULATOR_ORIGINS = [
  DEV_PORTS.auth,
  DEV_PORTS.firestore,
  DEV_PORTS.functions,
].map(port => `http://${DEV_HOST}:${port}/`);

/**
 * Adds a control that disconnects the app from the emulators. `offline` fails
 * requests and reports no connection; `hung` reports one and never answers.
 */
export function simulateNetwork(
  connectivity: Connectivity,
  listenerFirestore: Firestore,
  registry: ControlRegistry,
): Connectivity {
  const listeners = new Set<() => void>();

  const network = registry.addChoice({
    id: 'network',
    group: 'Network',
    label: 'Connection',
    options: ['online', 'offline', 'hung'],
    onChange(value) {
      (value === 'online' ? enableNetwork : disableNetwork)(listenerFirestore);
      listeners.forEach(listener => listener());
    },
  });
  if (network.getValue() !== 'online') {
    disableNetwork(listenerFirestore);
  }

  const fetchFromNetwork = globalThis.fetch;
  globalThis.fetch = (input, options) => {
    const isEmulatorRequest = EMULATOR_ORIGINS.some(origin =>
      String(input).startsWith(origin),
    );
    if (!isEmulatorRequest || network.getValue() === 'online') {
      return fetchFromNetwork(input, options);
    }
    return network.getValue() === 'hung'
      ? new Promise(() => {})
      : Promise.reject(new TypeError('Network request failed'));
  };

  return {
    isOnline: () => connectivity.isOnline() && network.getValue() !== 'offline',
    subscribe(listener) {
      const unsubscribe = connectivity.subscribe(listener);
      listeners.add(listener);
      return () => {
        unsubscribe();
        listeners.delete(listener);
      };
    },
  };
}
