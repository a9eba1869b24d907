import type { Device } from '../support/device';
import { test } from '../support/fixtures';
import { completeDogSetup } from '../support/flows';

async function waitUntilSettled(device: Device) {
  await device.getText(/^Reading .* history…$/).waitFor({ state: 'hidden' });
}

async function askAndWait(device: Device, question: string) {
  await device.fillField('Your question', question);
  await device.tapControl('Send');
  await waitUntilSettled(device);
}

test('captures a conversation with the coach', async ({
  device,
  captureScreen,
}) => {
  await device.signIn('steady');
  await device.tapControl('Coach');
  await captureScreen('coach-opening');
  await device.tapControl('Today');
  await device.getControl('Ask why').scrollIntoViewIfNeeded();
  await captureScreen('coach-card-suggestion');
  await device.tapControl('Ask why');
  await device.page.getByTestId('coach-reply').waitFor();
  await captureScreen('coach-reply-pace');
  await askAndWait(device, 'She barked on Wednesday. Are we going backwards?');
  await captureScreen('coach-reply-chart');
  await askAndWait(device, 'She chewed her paw until it bled');
  await captureScreen('coach-vet-advice');
  await device.tapControl('This week and suggested questions');
  await captureScreen('coach-suggestions');
  await device.tapControl('What if I have to go out today?');
  await device.tapControl('When you have to go out');
  await captureScreen('coach-guide');
  await device.getControl('Got it').scrollIntoViewIfNeeded();
  await captureScreen('coach-guide-end');
});

test('captures the coach without a connection', async ({
  device,
  captureScreen,
}) => {
  await device.signIn('twoDogs');
  await device.tapControl('Coach');
  await captureScreen('coach-opening-two-dogs');
  await device.runDevControl('network', 'offline');
  await askAndWait(device, 'She swallowed a sock');
  await captureScreen('coach-offline-emergency');
  await askAndWait(device, 'I want to kill myself');
  await captureScreen('coach-offline-crisis');
  await device.fillField('Your question', 'A very long story. '.repeat(110));
  await captureScreen('coach-too-long');
  await device.runDevControl('network', 'hung');
  await device.fillField('Your question', 'Should I leave a chew toy?');
  await device.tapControl('Send');
  await captureScreen('coach-pending');
});

test('captures the locked coach', async ({ device, captureScreen }) => {
  await device.signIn('lapsed');
  await device.tapControl('Coach');
  await captureScreen('coach-locked');
  await askAndWait(device, 'She has not eaten for two days');
  await captureScreen('coach-locked-vet-advice');
});

test('captures the coach before the first session', async ({
  device,
  captureScreen,
  dogName,
}) => {
  await device.signIn('new');
  await completeDogSetup(device, { name: dogName });
  await device.getControl('Ask more').scrollIntoViewIfNeeded();
  await captureScreen('coach-card-daily-line');
  await device.tapControl('Coach');
  await captureScreen('coach-opening-first');
});
