import { expect, test } from './support/fixtures';
import {
  beginSession,
  completeDogSetup,
  completeSession,
} from './support/flows';

const PAYWALL_TITLE = 'Keep Maple’s plan going';

test('acceptance 5: Start opens the Paywall once the free session is completed', async ({
  device,
}) => {
  await device.signIn('new');
  await completeDogSetup(device);
  await completeSession(device);
  await device.tapControl('Start session');

  await expect(device.getText(PAYWALL_TITLE)).toBeVisible();
  await expect(device.getControl(/^Monthly, \$14\.99/)).toBeVisible();
  await expect(device.getControl(/^Three months, \$29\.99/)).toBeVisible();
});

test('a purchase unlocks training, also offline after a restart', async ({
  device,
}) => {
  await device.signIn('lapsed');
  await device.tapControl('See subscriptions');
  await device.tapControl('Subscribe for $29.99');
  await expect(device.getText('You’re all set')).toBeVisible();

  await device.runDevControl('network', 'offline');
  await device.launchApp();
  await device.tapControl('Start session');
  await expect(device.getControl('Begin session')).toBeVisible();
});

test('restoring in Settings activates an earlier purchase', async ({
  device,
}) => {
  await device.signIn('lapsed');
  await device.runDevControl('addRestorablePurchase');
  await device.tapControl('Settings');
  await device.tapControl('Restore purchases');

  await expect(device.getControl(/^Monthly, Active until/)).toBeVisible();
});

test('expiry lets the running session finish and locks the next', async ({
  device,
}) => {
  await device.signIn('steady');
  await beginSession(device);
  await device.runDevControl('expireSubscription');
  await device.runDevControl('skipSession');
  await device.tapControl('Calm');
  await device.tapControl('Save result');
  await expect(device.getText('Your subscription has ended')).toBeVisible();

  await device.tapControl('Start session');
  await expect(device.getText(PAYWALL_TITLE)).toBeVisible();
});
