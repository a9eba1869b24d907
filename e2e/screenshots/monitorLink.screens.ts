import { getMonitorLinksPath } from '@doorstep/core';
import { getEmulatorAdmin } from '../../dev/server/emulatorAdmin';
import type { Device } from '../support/device';
import { test } from '../support/fixtures';

/** Makes a monitor live until the link timeout. It ignores commands. */
async function sendHeartbeat(device: Device, deviceName: string, fields = {}) {
  const userId = await device.getUid();
  const id = deviceName.replaceAll(' ', '-');
  await getEmulatorAdmin()
    .firestore.doc(`${getMonitorLinksPath(userId)}/${id}`)
    .set({ id, userId, deviceName, lastSeenAt: new Date(), ...fields });
}

test('captures the choice of a monitor', async ({
  device,
  captureScreen,
  dogName,
}) => {
  const deviceName = dogName ?? 'Hallway phone';
  const sendBusyHeartbeat = () =>
    sendHeartbeat(device, 'Kitchen phone', { recordingClipId: 'other-clip' });

  await device.signIn('steady');
  await device.tapControl('Start session');
  await device.runDevControl('network', 'offline');
  await device.scrollToText('Link monitor device');
  await captureScreen('link-offline');
  await device.tapControl(/^Link monitor device/);
  await captureScreen('link-setup-offline');
  await device.runDevControl('network', 'online');
  await captureScreen('link-setup');
  await device.tapControl('Got it');

  await sendBusyHeartbeat();
  await device.scrollToText(/is busy recording/);
  await captureScreen('link-busy');
  await sendHeartbeat(device, deviceName);
  await device.scrollToText(/will record$/);
  await captureScreen('link-ready');
  await sendBusyHeartbeat();
  await device.tapControl(/^Link monitor device/);
  await captureScreen('link-picker');
  await sendHeartbeat(device, deviceName);
  await device.tapControl('Don’t record this time');
  await device.scrollToText(/^Not recording/);
  await captureScreen('link-declined');

  await device.tapControl('Begin session');
  await sendHeartbeat(device, deviceName);
  await captureScreen('link-runner');
  await device.tapControl('Link monitor device');
  await captureScreen('link-starting');
});
