import { DEV_SERVER_URL } from '../dev/addresses';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';

const LOGIN_ID = 'puppy';

async function deleteAccount(device: Device) {
  await device.tapControl('Settings');
  await device.tapControl('Delete account');
  await device.tapControl('Delete my account');
  await device.tapControl('Delete everything');
  await device.chooseLogin(LOGIN_ID);
}

async function closeApp(device: Device) {
  await device.page.goto(`${DEV_SERVER_URL}/api/stack`);
}

async function expectCleared(device: Device) {
  await expect(device.getControl('Sign in with Apple')).toBeVisible();
  const keys = await device.page.evaluate(() => Object.keys(localStorage));
  expect(keys.filter(key => key.includes('accounts/'))).toEqual([]);
}

test('deleting the account clears both signed-in phones', async ({
  device,
  createDevice,
}) => {
  const secondDevice = await createDevice();
  await device.signIn(LOGIN_ID);
  await secondDevice.signIn(LOGIN_ID);

  await deleteAccount(device);
  await expectCleared(device);
  await expectCleared(secondDevice);
});

test('a phone that was closed during the deletion clears itself at launch', async ({
  device,
  createDevice,
}) => {
  const secondDevice = await createDevice();
  await secondDevice.signIn(LOGIN_ID);
  await closeApp(secondDevice);
  await device.signIn(LOGIN_ID);
  await deleteAccount(device);
  await expectCleared(device);

  await secondDevice.launchApp();
  await expectCleared(secondDevice);
});
