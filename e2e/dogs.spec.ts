import { expect, test } from './support/fixtures';
import {
  completeDogSetup,
  completeSession,
  getPlannedTarget,
} from './support/flows';

test('an added dog has its own plan, history and daily limit', async ({
  device,
}) => {
  await device.signIn('steady');
  await completeSession(device);
  await device.tapControl('Maple, switch dog');
  await device.tapControl('Add a dog');
  await completeDogSetup(device, { name: 'Biscuit', calmSec: 20 });

  await expect(getPlannedTarget(device)).toHaveText('20 s');
  await device.tapControl('Progress');
  await expect(device.getText('Biscuit’s chart starts today')).toBeVisible();

  await device.tapControl('Biscuit, switch dog');
  await device.tapControl('Maple, Done for today');
  await expect(
    device.page.getByLabel('25 sessions', { exact: true }),
  ).toBeVisible();
});

test('deleting the active dog activates the other dog on both phones', async ({
  device,
  createDevice,
}) => {
  const secondDevice = await createDevice();
  await device.signIn('twoDogs');
  await secondDevice.signIn('twoDogs');
  await device.tapControl('Maple, switch dog');
  await device.tapControl(/^Biscuit, Today/);
  await secondDevice.getControl('Biscuit, switch dog').waitFor();

  await device.tapControl('Settings');
  await device.tapControl(/^Edit Biscuit/);
  await device.tapControl('Delete this profile');
  await device.tapControl('Yes, delete the profile');

  await expect(device.getControl(/^Edit Maple.*active$/)).toBeVisible();
  await expect(device.getText('Everything is backed up')).toBeVisible();
  await expect(secondDevice.getControl('Maple, switch dog')).toBeVisible();
});

test('deleting the last dog opens Dog Setup, which leads to Today', async ({
  device,
}) => {
  await device.signIn('puppy');
  await device.tapControl('Settings');
  await device.tapControl(/^Edit Pip/);
  await device.tapControl('Delete this profile');
  await device.tapControl('Yes, delete the profile');

  await expect(device.getText('Who are we helping?')).toBeVisible();
  await completeDogSetup(device);
  await expect(getPlannedTarget(device)).toBeVisible();
});
