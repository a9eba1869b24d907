import type { Persistence } from 'firebase/auth';
import { createBackend } from '../src/api/backend';
import type { Clock } from '../src/services/device';
import type { DeviceServices, Services } from '../src/services/Services';
import type { ControlRegistry } from './controls/controlRegistry';
import { createEmulatorClients } from './emulatorClients';
import {
  createFakeAppleSignIn,
  createFakeAppleTokenRevoker,
} from './fakes/fakeAppleSignIn';
import { createFakeBilling } from './fakes/fakeBilling';
import { createFakeMediaStore } from './fakes/fakeMediaStore';
import { simulateNetwork } from './fakes/simulatedNetwork';

interface DevServicesOptions {
  deviceName: string;
  device: DeviceServices;
  clock: Clock;
  authPersistence: Persistence;
  registry: ControlRegistry;
}

/** Completes `device` with the emulators and the fakes that the phone and the browser share. */
export function createDevServices({
  deviceName,
  device,
  clock,
  authPersistence,
  registry,
}: DevServicesOptions): Services {
  const clients = createEmulatorClients(deviceName, authPersistence);
  const connectivity = simulateNetwork(
    device.connectivity,
    clients.listenerFirestore,
    registry,
  );
  const fakeContext = { ...device, clock, connectivity, registry };
  return {
    ...device,
    clock,
    connectivity,
    backend: createBackend(clients),
    appleSignIn: createFakeAppleSignIn(device.keyValueStore, clock, registry),
    appleTokenRevoker: createFakeAppleTokenRevoker(registry),
    billing: createFakeBilling(fakeContext),
    mediaStore: createFakeMediaStore(fakeContext),
  };
}
