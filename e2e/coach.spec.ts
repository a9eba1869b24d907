import type { Device } from './support/device';
import { expect, test } from './support/fixtures';

async function askCoach(device: Device, question: string) {
  await device.fillField('Your question', question);
  await device.tapControl('Send');
}

function getReplies(device: Device) {
  return device.page.getByTestId('coach-reply');
}

test('acceptance 12: the coach’s reply mentions the dog’s name', async ({
  device,
}) => {
  await device.signIn('steady');
  await device.tapControl('Coach');
  await askCoach(device, 'Are we making progress?');
  await expect(getReplies(device)).toContainText('Maple');
});

test('explains the easier target that Today suggests', async ({ device }) => {
  await device.signIn('steady');
  const title = await device.getText(/^Your coach suggests /).innerText();
  const target = title.replace('Your coach suggests ', '');
  await device.tapControl('Ask why');
  await expect(device.getText(`Why do you suggest ${target}?`)).toBeVisible();
  await expect(getReplies(device)).toContainText(target);
});

test('answers an offline question after a restart and a retry', async ({
  device,
}) => {
  await device.signIn('steady');
  await device.tapControl('Coach');
  await device.runDevControl('network', 'offline');
  await askCoach(device, 'Should I leave a chew toy?');
  await expect(device.getText('Needs connection')).toBeVisible();

  await device.launchApp();
  await device.runDevControl('network', 'online');
  await device.tapControl('Coach');
  await device.tapControl('Retry');
  await expect(getReplies(device)).toContainText('Maple');
});

test('shows the conversation on a second phone', async ({
  device,
  createDevice,
}) => {
  await device.signIn('steady');
  await device.tapControl('Coach');
  await device.tapControl('What if I have to go out today?');
  const replyText = await getReplies(device).textContent();

  const secondDevice = await createDevice();
  await secondDevice.signIn('steady');
  await secondDevice.tapControl('Coach');
  await expect(getReplies(secondDevice)).toHaveText(replyText);
});
