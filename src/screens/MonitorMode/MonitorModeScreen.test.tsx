import { buildDog, buildSession } from '@doorstep/core/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildClip } from '../../../packages/core/src/monitor/testing/clipBuilders';
import { getUploadJobs } from '../../monitor/uploads/uploadJobs';
import { FREE_SESSION_USED } from '../../testing/billingFakes';
import {
  advanceTimers,
  pressControl,
  renderApp,
} from '../../testing/renderApp';
import { createTestServices, TEST_UID } from '../../testing/testServices';

async function renderMonitorMode(permissions = {}) {
  const services = createTestServices();
  services.camera.setPermissions(permissions);
  await renderApp({ services });
  await pressControl('Settings');
  await pressControl(/^Use this phone as a monitor/);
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

it('names the dog of a queued clip when the account has several', async () => {
  const { services, store } = await renderApp({
    dogs: [buildDog(), buildDog({ id: 'dog-2', name: 'Biscuit' })],
    sessions: [
      buildSession({ id: 'session-1', dogId: 'dog-2', clipId: 'clip-1' }),
    ],
  });
  await pressControl('Settings');
  await pressControl(/^Use this phone as a monitor/);
  await act(async () => {
    services.connectivity.setOnline(false);
    store.clips.saveRecords([buildClip()]);
    getUploadJobs(store).putRows([
      {
        id: 'clip-1',
        sessionId: 'session-1',
        contentType: 'video/mp4',
        durationSec: 60,
      },
    ]);
  });
  expect(screen.getByText(/the clip from Mar 2 for Biscuit/)).toBeOnTheScreen();
});
