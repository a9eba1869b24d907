import { DevSettings } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { withTimeout } from '../../src/api/withTimeout';
import { createAuthPersistence } from '../../src/platform/authPersistence';
import { createNativeDevice } from '../../src/platform/nativeDevice';
import type { Services } from '../../src/services/Services';
import { connectToStack } from '../connectToStack';
import {
  createControlRegistry,
  type ControlRegistry,
} from '../controls/controlRegistry';
import { addRestartControls } from '../controls/restartControls';
import { createDevServices } from '../createDevServices';
import type { LoginSummary, StackInfo } from '../devServerClient';
import { createAdjustableClock } from '../fakes/adjustableClock';
import { createShiftedNotifier } from './shiftedNotifier';

const CONNECTION_TIMEOUT_MS = 5_000;

type StackConnection =
  | { status: 'connecting' }
  | { status: 'unreachable'; reason: string }
  | {
      status: 'connected';
      services: Services;
      registry: ControlRegistry;
      logins: LoginSummary[];
    };

/** Stored outside React, because Android remounts the root when it recreates the activity. */
export const stackConnection = createStore<StackConnection>(() => ({
  status: 'connecting',
}));

// A separate MMKV file keeps test logins out of a release build on the same phone.
const device = createNativeDevice('doorstep-dev');
const { keyValueStore } = device;

function createConnection({ logins }: StackInfo): StackConnection {
  const registry = createControlRegistry(keyValueStore);
  const clock = createAdjustableClock(keyValueStore, registry);
  const services = createDevServices({
    deviceName: 'phone',
    device: {
      ...device,
      notifier: createShiftedNotifier(device.notifier, clock),
    },
    clock,
    registry,
    authPersistence: createAuthPersistence(keyValueStore),
  });
  addRestartControls(registry, keyValueStore, () => DevSettings.reload());
  return { status: 'connected', services, registry, logins };
}

export async function connectPhone(): Promise<void> {
  stackConnection.setState({ status: 'connecting' }, true);
  const connection = await withTimeout(
    connectToStack(keyValueStore),
    CONNECTION_TIMEOUT_MS,
  ).then(createConnection, (error): StackConnection => ({
    status: 'unreachable',
    reason: String(error),
  }));
  stackConnection.setState(connection, true);
}
