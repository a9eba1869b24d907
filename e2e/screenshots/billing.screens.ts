import { test } from '../support/fixtures';
import {
  beginSession,
  completeDogSetup,
  completeSession,
} from '../support/flows';

test('captures the Paywall', async ({ device, captureScreen, dogName }) => {
  async function subscribeWith(behavior: string) {
    await device.runDevControl('billing', behavior);
    await device.tapControl(/^Subscribe for/);
  }

  await device.signIn('new');
  await completeDogSetup(device, { name: dogName });
  await completeSession(device);
  await device.scrollToText('See subscriptions');
  await captureScreen('billing-gate');
  await device.runDevControl('billing', 'unavailable');
  await device.tapControl('See subscriptions');
  await device.scrollToText('Try again');
  await captureScreen('paywall-unavailable');
  await device.runDevControl('billing', 'fail');
  await device.tapControl('Try again');
  await device.scrollToText('Try again');
  await captureScreen('paywall-unreachable');
  await device.runDevControl('billing', 'slow');
  await device.tapControl('Try again');
  await captureScreen('paywall-loading');
  await device.getControl(/^Subscribe for/).waitFor();
  await device.scrollToText(/^Your subscription is billed/);
  await captureScreen('paywall-offer-end');
  await device.tapControl('Close');
  await device.tapControl('See subscriptions');
  await captureScreen('paywall-offer');
  await subscribeWith('cancel');
  await captureScreen('paywall-cancelled');
  await device.tapControl('Restore');
  await captureScreen('paywall-nothing-to-restore');
  await subscribeWith('fail');
  await captureScreen('paywall-failed');
  await device.page.route('**/syncEntitlement', route => route.abort());
  await subscribeWith('slow');
  await device.getText(/^Still waiting/).waitFor();
  await captureScreen('paywall-slow');
  await device.getText('Almost there').waitFor();
  await captureScreen('paywall-verifying');
  await device.page.unrouteAll();
  await device.getText('You’re all set').waitFor();
  await captureScreen('paywall-success');
});

test('captures the Paywall without a dog and with an open free session', async ({
  device,
  captureScreen,
  dogName,
}) => {
  await device.signIn('new');
  await device.tapControl('Your account');
  await device.tapControl(/^Not subscribed/);
  await captureScreen('billing-unsubscribed');
  await device.runDevControl('network', 'offline');
  await device.tapControl('See subscriptions');
  await captureScreen('paywall-no-dog-offline');
  await device.runDevControl('network', 'online');
  await device.launchApp();
  await completeDogSetup(device, { name: dogName });
  await beginSession(device);
  await device.runDevControl('nextDay');
  await device.launchApp();
  await device.tapControl('Start session');
  await captureScreen('today-open-free-session');
});

test('captures a lapsed subscriber’s unverified purchases', async ({
  device,
  captureScreen,
  page,
}) => {
  await device.signIn('lapsed');
  await device.scrollToText('See subscriptions');
  await captureScreen('billing-gate-expired');
  await page.route('**/syncEntitlement', route =>
    route.continue({ postData: { data: { receipt: 'invalid' } } }),
  );
  await device.tapControl('See subscriptions');
  await device.tapControl(/^Subscribe for/);
  await device.getText(/^We couldn’t confirm/).waitFor();
  await captureScreen('paywall-invalid-receipt');
  await page.route('**/syncEntitlement', route => route.abort());
  await device.tapControl(/^Subscribe for/);
  await device.tapControl('Continue');
  await device.scrollToText(/^We’re confirming/);
  await captureScreen('billing-gate-verifying');
  await device.tapControl('Settings');
  await device.tapControl(/^Confirming your purchase/);
  await captureScreen('billing-verifying');
});

test('captures the subscription', async ({ device, captureScreen }) => {
  await device.signIn('twoDogs');
  await device.tapControl('Settings');
  await device.tapControl('Restore purchases');
  await device.scrollToText('Restore purchases');
  await captureScreen('billing-settings');
  await device.tapControl(/^Three months/);
  await captureScreen('billing-active');
  await device.runDevControl('expireSubscription');
  await device.getControl('See subscriptions').waitFor();
  await captureScreen('billing-expired');
});

test('captures account deletion', async ({ device, captureScreen }) => {
  async function confirmDeletion() {
    await device.tapControl('Delete my account');
    await device.tapControl('Delete everything');
    await device.chooseLogin('twoDogs');
  }

  await device.signIn('twoDogs');
  await device.tapControl('Settings');
  await device.tapControl('Delete account');
  await captureScreen('delete-account');
  await device.runDevControl('network', 'offline');
  await device.tapControl('Delete my account');
  await captureScreen('delete-account-confirm');
  await device.tapControl('Delete everything');
  await device.scrollToText(/^Manage in/);
  await captureScreen('delete-account-offline');
  await device.runDevControl('network', 'online');

  await device.runDevControl('appleRevocation', 'fail');
  await confirmDeletion();
  await device.getText(/^We couldn’t disconnect/).waitFor();
  await captureScreen('delete-account-failed');
  await device.runDevControl('appleRevocation', 'succeed');

  const deletionRequest = new Promise(resolve =>
    device.page.route('**/deleteAccount', resolve),
  );
  await confirmDeletion();
  const route = await deletionRequest;
  await captureScreen('delete-account-deleting');
  await route.continue();
  await device.getControl('Sign in with Apple').waitFor();
  await captureScreen('delete-account-done');
});

test('captures Terms and Privacy', async ({ device, captureScreen }) => {
  await device.launchApp();
  await device.tapControl('Terms');
  await captureScreen('legal-terms');
  await device.tapControl('Back');
  await device.tapControl('Privacy Policy');
  await captureScreen('legal-privacy');
  await device.scrollToText(/^Delete account, in Settings/);
  await captureScreen('legal-privacy-end');
});
