import { generateBarkingClip } from '../functions/src/clips/analysis/testing';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';

/** The retry after this many failures waits 8 s. */
const UPLOAD_FAILURE_COUNT = 4;

export async function openMonitorMode(monitor: Device) {
  await monitor.tapControl('Settings');
  await monitor.tapControl(/^Use this phone as a monitor/);
}

export async function setUpMonitor(monitor: Device, loginId: string) {
  await monitor.signIn(loginId);
  await openMonitorMode(monitor);
  await monitor.tapControl('Turn on the camera');
  await expect(monitor.getText('Waiting for session')).toBeVisible();
}

/** Resolves once the runner shows the monitor's picture. */
export async function beginMonitoredSession(owner: Device) {
  await owner.tapControl('Start session');
  await expect(owner.getText(/will record$/)).toBeVisible();
  await owner.tapControl('Begin session');
  await expect(owner.getText(/^Recording · \d+\ss ago$/)).toBeVisible();
}

export async function finishSessionEarly(owner: Device) {
  await owner.tapControl(/^(I came back|I’m back)$/);
  await owner.tapControl('Finish early');
}

export async function saveLogAndOpenDetail(owner: Device) {
  await owner.tapControl('Save result');
  await owner.tapControl('Already done — see result');
}

export async function attachVideo(owner: Device, filePath: string) {
  const fileChooser = owner.page.waitForEvent('filechooser');
  await owner.tapControl(/^Attach a video/);
  await (await fileChooser).setFiles(filePath);
}

export async function attachBarkingVideo(owner: Device) {
  const filePath = test.info().outputPath('barking.mp4');
  await generateBarkingClip(filePath);
  await attachVideo(owner, filePath);
}

/** Fails every upload from `startUpload` on, and resolves once the backoff leaves time for a screenshot. */
export async function failUploads(
  { page }: Device,
  startUpload: () => Promise<void>,
) {
  let requestCount = 0;
  await page.route(/createUpload/, route => {
    requestCount += 1;
    return route.abort();
  });
  await startUpload();
  await expect
    .poll(() => requestCount)
    .toBeGreaterThanOrEqual(UPLOAD_FAILURE_COUNT);
}
