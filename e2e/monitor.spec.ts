import {
  attachBarkingVideo,
  beginMonitoredSession,
  finishSessionEarly,
  saveLogAndOpenDetail,
  setUpMonitor,
} from './monitorFlows';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { completeSession } from './support/flows';

const LOGIN_ID = 'apartment';

function getPlaybackPositionSec({ page }: Device) {
  return page.locator('video').evaluate(video => video.currentTime);
}

test.describe('with a second phone in Monitor Mode', () => {
  let monitor: Device;

  test.beforeEach(async ({ device, createDevice }) => {
    monitor = await createDevice();
    await device.signIn(LOGIN_ID);
    await setUpMonitor(monitor, LOGIN_ID);
  });

  test('acceptance 10: an absence is recorded and its clip appears in Session Detail', async ({
    device,
  }) => {
    await monitor.runDevControl('dogBehavior', 'barking');
    await beginMonitoredSession(device);
    await expect(monitor.getText('Recording')).toBeVisible();
    await expect(monitor.getText(/^0:(0[5-9]|[1-5]\d)$/)).toBeVisible();

    await device.tapControl('Dog distressed');
    await expect(monitor.getText('Waiting for session')).toBeVisible();
    await device.tapControl('Accept');
    await expect(device.getControl('Barking')).toBeChecked();

    await saveLogAndOpenDetail(device);
    await expect(device.page.getByTestId('clip-thumbnail')).toBeVisible();
    await device.tapControl('Play clip');
    await expect.poll(() => getPlaybackPositionSec(device)).toBeGreaterThan(0);
  });

  test('a lost link leaves the session without a clip until the recording uploads', async ({
    device,
  }) => {
    await beginMonitoredSession(device);
    await monitor.runDevControl('network', 'offline');
    await expect(device.getText(/^We lost the link/)).toBeVisible();

    await device.tapControl('Dog distressed');
    await saveLogAndOpenDetail(device);
    await expect(device.getText('No clip for this session')).toBeVisible();

    await monitor.runDevControl('network', 'online');
    await expect(device.getControl('Play clip')).toBeVisible();
  });

  test('a failed upload blocks no log and is retried after a restart', async ({
    device,
  }) => {
    await monitor.runDevControl('mediaStore', 'fail');
    await beginMonitoredSession(device);
    await finishSessionEarly(device);
    await device.tapControl('Mild signs');
    await saveLogAndOpenDetail(device);
    await expect(device.getText('The clip didn’t upload')).toBeVisible();

    await monitor.launchApp();
    await expect(monitor.getText('Waiting for session')).toBeVisible();
    await monitor.runDevControl('mediaStore', 'succeed');
    await expect(device.getControl('Play clip')).toBeVisible();
  });
});

test('an attached video is read, and its timeline seeks', async ({
  device,
}) => {
  await device.signIn(LOGIN_ID);
  await completeSession(device);
  await device.tapControl('Already done — see result');

  await attachBarkingVideo(device);
  await expect(device.getText('The clip suggests mild signs')).toBeVisible();
  await expect(device.getControl('Play clip')).toBeVisible();
  await device.tapControl('Play from Barking at 0:05');
  expect(await getPlaybackPositionSec(device)).toBeGreaterThanOrEqual(5);

  // A tap on the center of the 20 s clip's seek bar.
  await device.tapLocator(device.page.getByRole('slider'));
  expect(await getPlaybackPositionSec(device)).toBeGreaterThan(9.5);
});
