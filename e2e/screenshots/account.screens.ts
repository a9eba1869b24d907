import { test } from '../support/fixtures';

const FIRESTORE_READ_PATTERN = /documents:batchGet/;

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
