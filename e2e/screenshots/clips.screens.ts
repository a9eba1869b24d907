import { writeFile } from 'node:fs/promises';
import { buildClip, buildClipReading } from '@doorstep/core/testing';
import { writeRecords } from '../../dev/server/emulatorAdmin';
import { generateClip } from '../../functions/src/clips/analysis/testing';
import { attachBarkingVideo, attachVideo, failUploads } from '../monitorFlows';
import type { Device } from '../support/device';
import { test } from '../support/fixtures';
import { seedDog } from '../support/seedDog';

const CALM_READING = buildClipReading({
  outcome: 'calm',
  signs: [],
  firstSignSec: null,
});
const INCONCLUSIVE_READING = buildClipReading({
  outcome: null,
  limitations: ['noAudioTrack', 'dark'],
});
const CLIP_STATES = [
  ['waiting', 'Waiting for the clip', { uploadState: 'pending' }],
  ['upload-failed', 'The clip didn’t upload', { uploadState: 'failed' }],
  ['reading', 'Reading the clip', {}],
  ['calm', 'The clip suggests calm', { reading: CALM_READING }],
  ['inconclusive', 'The clip can’t tell us', { reading: INCONCLUSIVE_READING }],
  ['reading-failed', 'We couldn’t read the clip', { readingFailedAt: 1 }],
];

async function openLatestSession(device: Device) {
  await device.tapControl('Progress');
  await device.scrollToText('History');
  await device.tapLocator(device.getControl(/ · (Calm|Not logged)$/).first());
}

/** The server does not read this clip, because it is a monitor's and has no departures. */
async function writeClip(device: Device, fields = {}) {
  const uid = await device.getUid();
  await writeRecords(uid, {
    clips: [
      buildClip({ source: 'monitor', uploadState: 'done', ...fields }, uid),
    ],
  });
}

test('captures a clip from another phone', async ({
  device,
  captureScreen,
  dogName,
}) => {
  await device.signIn('newSubscriber');
  await seedDog(device, { name: dogName }, [
    { outcome: undefined, clipId: 'clip-1' },
  ]);
  await writeClip(device, { uploadState: 'pending' });
  await openLatestSession(device);
  await captureScreen('clip-waiting');
  await device.tapControl('Log how it went');
  for (const [name, title, fields] of CLIP_STATES) {
    await writeClip(device, fields);
    await device.scrollToText(title);
    await captureScreen(`clip-log-${name}`);
  }
  await device.runDevControl('network', 'offline');
  await captureScreen('clip-log-offline');
  await device.tapControl('Close');
  await captureScreen('clip-playback-offline');
});

test('captures an attached video', async ({
  device,
  captureScreen,
  dogName,
}, testInfo) => {
  const filePath = testInfo.outputPath('video.mp4');
  await device.signIn('newSubscriber');
  await seedDog(device, { name: dogName }, [{ monitorLostAt: 1 }]);
  await openLatestSession(device);
  await captureScreen('clip-none');
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.tapControl(/^Attach a video/);
  await captureScreen('clip-attaching');
  await (
    await fileChooser
  )
    .element()
    .evaluate(input => input.dispatchEvent(new Event('cancel')));
  await device.scrollToText(/^Can’t find your video/);
  await captureScreen('clip-picker-canceled');
  await writeFile(filePath, '');
  await attachVideo(device, filePath);
  await device.scrollToText(/^That file is empty/);
  await captureScreen('clip-refused');

  await generateClip({
    filePath,
    durationSec: 60,
    sounds: [{ sound: 'bark', startSec: 40, endSec: 45 }],
    movement: { startSec: 15, endSec: 35 },
  });
  await device.runDevControl('network', 'offline');
  await attachVideo(device, filePath);
  await device.getControl('Play clip').waitFor();
  await captureScreen('clip-offline');
  await device.runDevControl('mediaStore', 'unavailable');
  await device.runDevControl('network', 'online');
  await device.scrollToText('Clip reading isn’t available yet');
  await captureScreen('clip-unavailable');
  // A change of connection restarts the upload.
  await failUploads(device, () => device.runDevControl('network', 'online'));
  await device.scrollToText('Needs connection');
  await captureScreen('clip-server-unreachable');
  await device.runDevControl('mediaStore', 'fail');
  await device.page.unrouteAll();
  await device.scrollToText('The clip didn’t upload');
  await captureScreen('clip-upload-failed');
  await device.runDevControl('mediaStore', 'slow');
  await device.page.locator('[aria-valuenow^="2"]').waitFor();
  await captureScreen('clip-uploading');
  await device.runDevControl('mediaStore', 'succeed');
  await device.getControl('Accept').scrollIntoViewIfNeeded();
  await captureScreen('clip-late-reading');
  await device.tapControl('Accept');
  await captureScreen('clip-late-reading-confirm');
  await device.tapControl('Keep my answer');
  await device.tapControl(/^Play from Barking/);
  await captureScreen('clip-playing');
  await device.tapControl('Edit');
  await device.scrollToText('Video attached');
  await captureScreen('clip-log-attached');
  await device.tapControl('Close');
  await device.tapControl('Remove clip');
  await captureScreen('clip-remove');
  await device.tapControl('Remove clip');

  await writeFile(filePath, 'not a video');
  await attachVideo(device, filePath);
  await device.getText('The clip can’t tell us').waitFor();
  await captureScreen('clip-unreadable');
});

test('captures an attached video without a subscription', async ({
  device,
  captureScreen,
}) => {
  await device.signIn('lapsed');
  await openLatestSession(device);
  await device.runDevControl('network', 'offline');
  await attachBarkingVideo(device);
  await device.scrollToText(/not synced yet/);
  await captureScreen('clip-unsynced');
  await device.runDevControl('network', 'online');
  await device.scrollToText('Needs a subscription');
  await captureScreen('clip-locked');
});
