import { writeFile } from 'node:fs/promises';
import { generateClip } from '../../functions/src/clips/analysis/testing';
import {
  attachVideo,
  beginMonitoredSession,
  finishSessionEarly,
  openMonitorMode,
  saveLogAndOpenDetail,
  setUpMonitor,
} from '../monitorFlows';
import { test } from '../support/fixtures';

test('captures the setup of a monitor', async ({ device, captureScreen }) => {
  await device.signIn('steady');
  await device.tapControl('Start session');
  await device.tapControl(/^Link monitor device/);
  await captureScreen('monitor-setup-help');
  await device.tapControl('Got it');
  await device.tapControl('Close');
  await openMonitorMode(device);
  await captureScreen('monitor-intro');
  await device.runDevControl('cameraPermission', 'denied');
  await captureScreen('monitor-denied');
  await device.runDevControl('microphonePermission', 'denied');
  await device.runDevControl('cameraPermission', 'granted');
  await device.runDevControl('network', 'offline');
  await captureScreen('monitor-offline-silent');
  await device.tapControl(/Rename$/);
  await captureScreen('monitor-rename');
});

test('captures the locked monitor', async ({ device, captureScreen }) => {
  await device.signIn('lapsed');
  await openMonitorMode(device);
  await captureScreen('monitor-locked');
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
  await device.tapControl('Start session');
  await device.scrollToText(/will record$/);
  await captureScreen('link-ready');
  await device.tapControl(/^Link monitor device/);
  await captureScreen('link-picker');
  await device.tapControl(/^Spare phone/);
  await device.tapControl('Begin session');
  await device.scrollToText(/^Recording ·/);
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
  await device.tapControl('Accept');
  await captureScreen('clip-log-suggestion');
  await saveLogAndOpenDetail(device);
  await device.page.getByTestId('clip-thumbnail').waitFor();
  await captureScreen('clip-detail');
});

test('captures a lost link and attached videos', async ({
  device,
  createDevice,
  captureScreen,
}, testInfo) => {
  const filePath = testInfo.outputPath('video.mp4');
  const monitor = await createDevice();
  await device.signIn('steady');
  await setUpMonitor(monitor, 'steady');
  await beginMonitoredSession(device);
  await monitor.runDevControl('network', 'offline');
  await device.scrollToText(/^We lost the link/);
  await captureScreen('link-lost');
  await device.runDevControl('skipSession');
  await device.tapControl('Calm');
  await saveLogAndOpenDetail(device);
  await writeFile(filePath, '');
  await attachVideo(device, filePath);
  await captureScreen('clip-none');

  await generateClip({
    filePath,
    durationSec: 60,
    sounds: [{ sound: 'bark', startSec: 40, endSec: 45 }],
    movement: { startSec: 15, endSec: 35 },
  });
  await device.runDevControl('network', 'offline');
  await attachVideo(device, filePath);
  await captureScreen('clip-offline');
  await device.runDevControl('mediaStore', 'slow');
  await device.runDevControl('network', 'online');
  await device.page.locator('[aria-valuenow="10"]').waitFor();
  await captureScreen('clip-uploading');
  await device.runDevControl('mediaStore', 'succeed');
  await device.getControl('Accept').scrollIntoViewIfNeeded();
  await captureScreen('clip-late-reading');
  await device.tapControl('Accept');
  await captureScreen('clip-late-reading-confirm');
  await device.tapControl('Keep my answer');
  await device.tapControl('Remove clip');
  await captureScreen('clip-remove');
  await device.tapControl('Remove clip');

  await writeFile(filePath, 'not a video');
  await attachVideo(device, filePath);
  await device.getText('The clip can’t tell us').waitFor();
  await captureScreen('clip-unreadable');
});
