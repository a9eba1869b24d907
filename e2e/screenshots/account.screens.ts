import { getEmulatorAdmin } from '../../dev/server/emulatorAdmin';
import type { Device } from '../support/device';
import { test } from '../support/fixtures';
import { completeSession } from '../support/flows';

const FIRESTORE_READ_PATTERN = /documents:batchGet/;
const SIGN_IN_PATTERN = /accounts:signInWithIdp/;

/** Firebase drops the sign-in of a disabled user at the next launch. */
async function invalidateSignIn(device: Device) {
  await getEmulatorAdmin().auth.updateUser(await device.getUid(), {
    disabled: true,
  });
  await device.launchApp();
}

test('captures restoring and signing out', async ({
  device,
  captureScreen,
  page,
}) => {
  const firstRead = new Promise(resolve =>
    page.route(FIRESTORE_READ_PATTERN, resolve),
  );
  await device.launchApp();
  await device.tapControl('Sign in with Apple');
  await device.chooseLogin('new');
  const route = await firstRead;
  await captureScreen('account-restoring');

  await device.runDevControl('network', 'offline');
  await route.abort();
  await captureScreen('account-restore-failed');

  await page.unroute(FIRESTORE_READ_PATTERN);
  await device.runDevControl('network', 'online');
  await device.tapControl('Your account');
  await captureScreen('account-without-dog');
  await device.tapControl('Sign out');
  await captureScreen('account-sign-out');
});

test('captures signing out with unsynced changes', async ({
  device,
  captureScreen,
}) => {
  await device.signIn('steady');
  await device.runDevControl('network', 'offline');
  await completeSession(device);
  await device.tapControl('Settings');
  await device.scrollToText('Sign out');
  await captureScreen('account-unsynced');
  await device.tapControl('Sign out');
  await captureScreen('account-sign-out-unsynced');
});

test('captures the requests to sign in again', async ({
  device,
  captureScreen,
}) => {
  await device.signIn('steady');
  await invalidateSignIn(device);
  await device.getControl('Sign in').waitFor();
  await captureScreen('sign-in-again-today');
  await device.runDevControl('appleSignIn', 'fail');
  await device.tapControl('Sign in');
  await captureScreen('sign-in-again-failed');
  await device.tapControl('Settings');
  await device.scrollToText('Sign out');
  await captureScreen('sign-in-again-settings');
  await device.tapControl('Delete account');
  await captureScreen('sign-in-again-delete-account');
});

test('captures a sign-in that ends before the first pull', async ({
  device,
  captureScreen,
  page,
}) => {
  await page.route(FIRESTORE_READ_PATTERN, route => route.abort());
  await device.launchApp();
  await device.tapControl('Sign in with Apple');
  await device.chooseLogin('new');
  await device.getControl('Try again').waitFor();
  await invalidateSignIn(device);
  await device.getControl('Back to sign-in').waitFor();
  await captureScreen('sign-in-again-restoring');
});

test('captures a slow sign-in', async ({ device, captureScreen, page }) => {
  await page.route(SIGN_IN_PATTERN, () => {});
  await device.launchApp();
  await device.tapControl('Sign in with Apple');
  await device.chooseLogin('new');
  await captureScreen('welcome-signing-in');
  await device.getControl('Retry').waitFor();
  await captureScreen('welcome-timeout');
});

test('captures the error boundary', async ({ device, captureScreen, page }) => {
  await page.addInitScript(() =>
    localStorage.setItem('main:formatVersion', '99'),
  );
  // React reports every error that a boundary catches to the console.
  page.removeAllListeners('console');
  await device.launchApp();
  await device.getText('Something went wrong').waitFor();
  await captureScreen('error-boundary');
});
