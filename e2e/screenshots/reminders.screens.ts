import { test } from '../support/fixtures';

test.beforeEach(({ device }) => device.signIn('steady'));

test('captures the hints before permission is requested', async ({
  device,
  captureScreen,
}) => {
  await device.scrollToText(/^Remind me at/);
  await captureScreen('reminder-invitation');
  await device.tapControl('Start session');
  await device.scrollToText('Tell me when to go in');
  await captureScreen('reminder-timer-hint');
  await device.tapControl('Close');
  await device.tapControl('Settings');
  await device.tapControl(/^Daily reminder/);
  await captureScreen('reminder-sheet-off');
});

test('captures a denied permission', async ({ device, captureScreen }) => {
  await device.runDevControl('notificationPermission', 'denied');
  await device.tapControl(/^Remind me at/);
  await captureScreen('reminder-denied');
  await device.tapControl('Settings');
  await device.tapControl(/^Daily reminder/);
  await captureScreen('reminder-sheet-denied');
});

test('captures a granted permission', async ({ device, captureScreen }) => {
  await device.runDevControl('notificationPermission', 'granted');
  await device.tapControl('Settings');
  await device.tapControl(/^Daily reminder/);
  await captureScreen('reminder-sheet');
});
