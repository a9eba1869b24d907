import { getEmulatorAdmin } from '../dev/server/emulatorAdmin';
import { expect, test } from './support/fixtures';
import { completeSession } from './support/flows';

test('a session logged on one phone appears on another', async ({
  device,
  createDevice,
}) => {
  const otherDevice = await createDevice();
  await device.signIn('steady');
  await otherDevice.signIn('steady');
  await completeSession(device);
  await expect(
    otherDevice.getControl('Already done — see result'),
  ).toBeVisible();
});

test('unsynced records stay with their account across another account’s sign-in', async ({
  device,
}) => {
  await device.signIn('steady');
  await device.runDevControl('network', 'offline');
  await completeSession(device);
  await device.tapControl('Settings');
  await device.tapControl('Sign out');
  await device.tapControl('Sign out anyway');
  await device.getControl('Sign in with Apple').waitFor();
  await device.runDevControl('network', 'online');

  await device.signIn('new');
  await expect(device.getText('Who are we helping?')).toBeVisible();
  await device.tapControl('Your account');
  await device.getText('Everything is backed up').waitFor();
  await device.tapControl('Sign out');
  await device.tapControl('Yes, sign out');

  await device.signIn('steady');
  await expect(device.getControl('Already done — see result')).toBeVisible();
});

test('training continues, and syncs later, when Firebase drops the sign-in', async ({
  device,
}) => {
  const { auth } = getEmulatorAdmin();
  await device.signIn('steady');
  const uid = await device.getUid();
  await auth.updateUser(uid, { disabled: true });
  await device.launchApp();
  await expect(device.getText(/^Please sign in again/)).toBeVisible();
  await completeSession(device);

  await auth.updateUser(uid, { disabled: false });
  await device.tapControl('Sign in');
  await device.chooseLogin('steady');
  await device.tapControl('Settings');
  await expect(device.getText('Everything is backed up')).toBeVisible();
});
