import { getEmulatorAdmin } from '../../dev/server/emulatorAdmin';
import {
  attachBarkingVideo,
  beginMonitoredSession,
  failUploads,
  finishSessionEarly,
  openMonitorMode,
  saveLogAndOpenDetail,
  setUpMonitor,
} from '../monitorFlows';
import type { Device } from '../support/device';
import { test } from '../support/fixtures';

/** Attaches a video to the history row at `rowIndex`, which queues its upload. */
async function queueUpload(device: Device, rowIndex = 0) {
  await device.tapControl('Progress');
  await device.scrollToText('History');
  await device.tapLocator(device.getControl(/ · Calm$/).nth(rowIndex));
  await attachBarkingVideo(device);
  await device.getControl('Play clip').waitFor();
  await device.tapControl('Back');
}

test('captures the setup of a monitor', async ({
  device,
  captureScreen,
  dogName,
}) => {
  await device.signIn('steady');
  await openMonitorMode(device);
  await captureScreen('monitor-intro');
  await device.runDevControl('cameraPermission', 'denied');
  await captureScreen('monitor-denied');
  await device.runDevControl('network', 'hung');
  await device.runDevControl('microphonePermission', 'denied');
  await device.runDevControl('cameraPermission', 'granted');
  await captureScreen('monitor-connecting');
  await device.tapControl(/Rename$/);
  await captureScreen('monitor-rename');
  await device.fillField('Monitor name', '');
  await device.tapControl('Save name');
  await captureScreen('monitor-rename-invalid');
  await device.fillField('Monitor name', dogName ?? 'Hallway phone');
  await device.tapControl('Save name');
  await device.runDevControl('network', 'offline');
  await device.scrollToText(/^The microphone is off/);
  await captureScreen('monitor-offline-silent');

  await device.runDevControl('network', 'online');
  await device.runDevControl('microphonePermission', 'granted');
  const uid = await device.getUid();
  await getEmulatorAdmin().auth.updateUser(uid, { disabled: true });
  await device.launchApp();
  await device.getControl('Sign in').scrollIntoViewIfNeeded();
  await captureScreen('monitor-sign-in-again');
});

test('captures the locked monitor', async ({ device, captureScreen }) => {
  await device.signIn('lapsed');
  await openMonitorMode(device);
  await captureScreen('monitor-locked');
  await device.tapControl('Close');
  await queueUpload(device);
  await openMonitorMode(device);
  await device.scrollToText(/needs a subscription/);
  await captureScreen('monitor-upload-locked');
});

test('captures the upload notes', async ({ device, captureScreen }) => {
  await device.signIn('twoDogs');
  await device.runDevControl('network', 'offline');
  await queueUpload(device, 1);
  await queueUpload(device, 0);
  await openMonitorMode(device);
  await device.tapControl('Turn on the camera');
  await device.scrollToText(/^Waiting to upload/);
  await captureScreen('monitor-upload-queued');
  await device.runDevControl('mediaStore', 'unavailable');
  await device.runDevControl('network', 'online');
  await device.getText('Waiting for session').waitFor();
  await device.scrollToText(/isn’t available yet/);
  await captureScreen('monitor-upload-unavailable');
  await failUploads(device, () => device.tapControl('Retry'));
  await device.scrollToText(/we’ll keep trying/);
  await captureScreen('monitor-upload-failed');
});

test('captures a monitored session', async ({
  device,
  createDevice,
  captureScreen,
}) => {
  const monitor = await createDevice();
  await device.signIn('steady');
  await setUpMonitor(monitor, 'steady');
  await monitor.runDevControl('mediaStore', 'slow');
  await captureScreen('monitor-waiting', monitor);
  await beginMonitoredSession(device);
  await captureScreen('link-still');
  await captureScreen('monitor-recording', monitor);
  await device.tapControl(/^Enlarge the picture/);
  await monitor.runDevControl('dogBehavior', 'barking');
  await captureScreen('link-still-enlarged');
  await monitor.tapControl('Close');
  await captureScreen('monitor-leave', monitor);
  await monitor.tapControl('Keep recording');
  await monitor.runDevControl('dogBehavior', 'calm');
  await device.tapControl('Back to the timer');
  await finishSessionEarly(device);
  await device.getText('Uploading the clip').waitFor();
  await captureScreen('clip-log-uploading');
  await monitor.scrollToText('Uploading today’s clip');
  await captureScreen('monitor-uploading', monitor);
  await monitor.runDevControl('mediaStore', 'succeed');
  await device.getControl('Accept').waitFor();
  await captureScreen('clip-log-suggestion');
  await device.tapControl('Accept');
  await captureScreen('clip-log-accepted');
  await saveLogAndOpenDetail(device);
  await device.page.getByTestId('clip-thumbnail').waitFor();
  await captureScreen('clip-detail');
});

test('captures a lost link and a camera failure', async ({
  device,
  createDevice,
  captureScreen,
}) => {
  const monitor = await createDevice();
  await device.signIn('steady');
  await setUpMonitor(monitor, 'steady');
  await beginMonitoredSession(device);
  await monitor.runDevControl('network', 'offline');
  await captureScreen('monitor-recording-offline', monitor);
  await device.getText(/^We lost the link/).waitFor();
  await captureScreen('link-lost');

  await monitor.runDevControl('failCamera');
  await captureScreen('monitor-camera-stopped', monitor);
  await monitor.runDevControl('network', 'online');
  await monitor.getText('Waiting for session').waitFor();
  await monitor.scrollToText(/wasn’t fully recorded/);
  await captureScreen('monitor-recording-failed', monitor);
  await device.scrollToText('Link again and restart the clip');
  await captureScreen('link-again');
  // Online, the server would attach the partial recording.
  await device.runDevControl('network', 'offline');
  await device.runDevControl('skipSession');
  await device.getText('No clip for this session').waitFor();
  await captureScreen('clip-log-none');
});
