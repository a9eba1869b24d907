import { act, fireEvent, screen } from '@testing-library/react-native';
import { findMonitorSettings } from '../../monitor/device/monitorSettings';
import { FREE_SESSION_USED } from '../../testing/billingFakes';
import { invalidateSignIn } from '../../testing/deviceEvents';
import {
  advanceTimers,
  launchApp,
  pressControl,
  renderApp,
} from '../../testing/renderApp';
import { createTestServices, TEST_UID } from '../../testing/testServices';
import { openMonitorMode } from './testing/openMonitorMode';

async function renderMonitorMode(permissions = {}) {
  const services = createTestServices();
  services.camera.setPermissions(permissions);
  await renderApp({ services });
  await openMonitorMode();
  return services;
}

async function sendCommand({ monitor }) {
  await act(() =>
    monitor.sendCommand(TEST_UID, monitor.getLinks()[0].id, {
      clipId: 'clip-1',
      sessionId: 'session-1',
      sessionElapsedSec: 0,
      maxDurationSec: 600,
    }),
  );
}

it('stores no monitor settings on a phone that has not opened it', async () => {
  const { store } = await renderApp();
  await pressControl('Start session');
  expect(findMonitorSettings(store)).toBeUndefined();
});

it('waits for a session with the screen kept awake', async () => {
  const { wakeLock } = await renderMonitorMode();
  expect(screen.getByText('Waiting for session')).toBeOnTheScreen();
  expect(wakeLock.acquireLock).toHaveBeenCalledTimes(1);
});

it('requests both permissions only after explaining them', async () => {
  const { camera } = await renderMonitorMode({ camera: 'undetermined' });
  expect(camera.requestPermission).not.toHaveBeenCalled();
  await pressControl('Turn on the camera');
  expect(camera.requestPermission.mock.calls).toEqual([
    ['camera'],
    ['microphone'],
  ]);
});

it('links to the system settings when the camera is denied', async () => {
  const { systemSettings } = await renderMonitorMode({ camera: 'denied' });
  await pressControl('Open system settings');
  expect(systemSettings.openAppSettings).toHaveBeenCalled();
});

it('records without audio and shows a notice when the microphone is denied', async () => {
  const { camera } = await renderMonitorMode({ microphone: 'denied' });
  expect(camera.Preview.mock.lastCall[0].hasAudio).toBe(false);
  expect(screen.getByText(/clips are silent/)).toBeOnTheScreen();
});

it('says that it is offline', async () => {
  const { connectivity } = await renderMonitorMode();
  act(() => connectivity.setOnline(false));
  expect(screen.getByText('This phone is offline')).toBeOnTheScreen();
});

it('offers to sign in when the sign-in has ended', async () => {
  const services = await renderMonitorMode();
  await invalidateSignIn(services);
  expect(screen.getByText('Please sign in again')).toBeOnTheScreen();
  await pressControl('Sign in');
  expect(services.backend.auth.signIn).toHaveBeenCalledTimes(1);
});

it('restarts the camera unattended after an error', async () => {
  const { camera } = await renderMonitorMode();
  act(() => camera.Preview.mock.lastCall[0].onError());
  expect(screen.getByText('The camera stopped')).toBeOnTheScreen();
  await advanceTimers(5_000);
  expect(screen.getByText('Waiting for session')).toBeOnTheScreen();
});

it('sends no heartbeat without paid access', async () => {
  const { backend } = await renderMonitorMode();
  act(() => backend.entitlement.setEntitlement(FREE_SESSION_USED));
  expect(screen.getByText(/comes with a subscription/)).toBeOnTheScreen();
  expect(backend.monitor.getLinks()).toEqual([]);
});

it('announces a new name in its heartbeat', async () => {
  const { backend } = await renderMonitorMode();
  await pressControl(/Rename$/);
  fireEvent.changeText(screen.getByLabelText('Monitor name'), ' Hallway ');
  await pressControl('Save name');
  await advanceTimers(3_000);
  expect(backend.monitor.getLinks()[0].deviceName).toBe('Hallway');
});

it('asks before leaving during a recording', async () => {
  const { backend } = await renderMonitorMode();
  await sendCommand(backend);
  await pressControl('Close');
  expect(backend.monitor.getLinks()[0].recordingClipId).toBe('clip-1');
  await pressControl('Stop and leave');
  expect(backend.monitor.getLinks()).toEqual([]);
});

it('reports a failed recording after the camera has restarted', async () => {
  const { backend, camera } = await renderMonitorMode();
  await sendCommand(backend);
  await act(async () => camera.controller.failRecording());
  await advanceTimers(5_000);
  expect(screen.getByText('Waiting for session')).toBeOnTheScreen();
  expect(screen.getByText(/wasn’t fully recorded/)).toBeOnTheScreen();
});

it('reports a recording that a camera error interrupted', async () => {
  const { backend, camera } = await renderMonitorMode();
  await sendCommand(backend);
  await act(async () => camera.Preview.mock.lastCall[0].onError());
  await advanceTimers(5_000);
  expect(screen.getByText(/wasn’t fully recorded/)).toBeOnTheScreen();
});

describe('after a restart of the app', () => {
  async function restartApp(services) {
    screen.unmount();
    // A copy of the key-value store gets its own account store, which loads the stored rows.
    await launchApp({
      ...services,
      keyValueStore: { ...services.keyValueStore },
    });
  }

  it('records the next session unattended', async () => {
    const services = await renderMonitorMode();
    await restartApp(services);
    await sendCommand(services.backend);
    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });

  it('reopens again after a second restart', async () => {
    const services = await renderMonitorMode();
    await restartApp(services);
    await restartApp(services);
    expect(screen.getByText('Waiting for session')).toBeOnTheScreen();
  });

  it('stays closed when the owner closed it', async () => {
    const services = await renderMonitorMode();
    await pressControl('Close');
    await restartApp(services);
    expect(screen.queryByText('Monitor mode')).toBeNull();
  });

  it('reopens when the owner canceled closing it', async () => {
    const services = await renderMonitorMode();
    await sendCommand(services.backend);
    await pressControl('Close');
    await pressControl('Keep recording');
    await restartApp(services);
    expect(screen.getByText('Monitor mode')).toBeOnTheScreen();
  });

  it('stays closed when the camera was never turned on', async () => {
    await restartApp(await renderMonitorMode({ camera: 'undetermined' }));
    expect(screen.queryByText('Monitor mode')).toBeNull();
  });
});
