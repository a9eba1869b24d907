import { browserLocalPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { connectToStack } from '../connectToStack';
import { createControlRegistry } from '../controls/controlRegistry';
import { addRestartControls } from '../controls/restartControls';
import { createDevServices } from '../createDevServices';
import { createAdjustableClock } from '../fakes/adjustableClock';
import { LoginChooser } from '../fakes/LoginChooser';
import { createBrowserDevice } from './browserDevice';
import { createBrowserKeyValueStore } from './browserKeyValueStore';
import { renderControlPanel } from './controlPanel';

async function startPreview(): Promise<void> {
  const deviceName =
    new URLSearchParams(window.location.search).get('device') ?? 'main';
  const keyValueStore = createBrowserKeyValueStore(deviceName);
  const { logins } = await connectToStack(keyValueStore);
  const registry = createControlRegistry(keyValueStore);
  const clock = createAdjustableClock(keyValueStore, registry);
  const device = createBrowserDevice({ keyValueStore, clock, registry });
  const services = createDevServices({
    deviceName,
    device,
    clock,
    registry,
    authPersistence: browserLocalPersistence,
  });

  addRestartControls(registry, keyValueStore, () => window.location.reload());
  Object.assign(window, { devControls: registry.controls });
  renderControlPanel(registry);

  createRoot(document.querySelector('#root') ?? document.body).render(
    <>
      <App services={services} />
      <LoginChooser logins={logins} />
    </>,
  );
}

startPreview();
