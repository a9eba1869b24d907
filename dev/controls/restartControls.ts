import type { KeyValueStore } from '../../src/services/device';
import { clearKeyValueStore } from '../connectToStack';
import type { ControlRegistry } from './controlRegistry';

export function addRestartControls(
  registry: ControlRegistry,
  keyValueStore: KeyValueStore,
  reloadApp: () => void,
): void {
  registry.addAction({
    id: 'restartApp',
    group: 'Device',
    label: 'Restart the app',
    runAction: reloadApp,
  });
  registry.addAction({
    id: 'reinstallApp',
    group: 'Device',
    label: 'Reinstall the app',
    runAction() {
      clearKeyValueStore(keyValueStore);
      reloadApp();
    },
  });
}
