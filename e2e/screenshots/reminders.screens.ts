import { test } from '../support/fixtures';

test('captures the reminder states', async ({ device, captureScreen }) => {
  await device.signIn('steady');
  await device.getControl(/^Remind me at/).scrollIntoViewIfNeeded();
  await captureScreen('reminder-invitation');
  await device.runDevControl('notificationPermission', 'denied');
  await device.tapControl(/^Remind me at/);
  await captureScreen('reminder-denied');
  await device.runDevControl('notificationPermission', 'granted');
  await device.tapControl('Settings');
  await device.tapControl(/^Daily reminder/);
  await captureScreen('reminder-sheet');
});
