import { readFile } from 'node:fs/promises';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';

/** The preview's share sheet downloads the text. */
async function readSharedText(device: Device, buttonLabel: string) {
  const download = device.page.waitForEvent('download');
  await device.tapControl(buttonLabel);
  return readFile(await (await download).path(), 'utf8');
}

test('reassesses an edited goal', async ({ device }) => {
  await device.signIn('office');
  await device.tapControl('Progress');
  await device.tapControl('Edit goal');
  await device.fillField('Hours', '8');
  await device.tapControl('Save goal');
  await device.getControl('Edit goal').waitFor();
  await expect(device.getText(/^Four hours is the longest/)).toBeVisible();
});

test('asks the coach about cover for a goal that is out of reach', async ({
  device,
}) => {
  await device.signIn('office');
  await device.tapControl('Progress');
  await device.getText(/^Otis is unlikely to be ready/).waitFor();
  await device.tapControl('Plan cover');
  await expect(
    device.getText('How do I plan cover for the hours I’m away?'),
  ).toBeVisible();
});

test('shares an edited note with the real progress', async ({
  device,
  page,
}) => {
  await device.signIn('apartment');
  await device.tapControl('Progress');
  await device.tapControl('Share progress');
  await device.tapControl(/^Note for a neighbor/);
  const suggestedText = await page.getByLabel('Your note').inputValue();
  await device.fillField('Your note', `${suggestedText}\nApartment 4B`);

  expect(await readSharedText(device, 'Share note')).toMatch(
    /10 sessions.*grown from 45 seconds.*Apartment 4B$/s,
  );
});

test('shares the vet summary from Vet Advice', async ({ device }) => {
  await device.signIn('senior');
  await device.tapControl('See vet advice');
  await device.tapControl('Share a summary with my vet');

  expect(await readSharedText(device, 'Share summary')).toMatch(
    /^Hazel.*Repeated distress.*Senior.*TREND.*RECENT SESSIONS/s,
  );
});

test('keeps a dismissed guide hidden after a restart', async ({ device }) => {
  await device.signIn('puppy');
  await device.tapControl('Read the guide');
  await expect(device.getText('Needs come first')).toBeVisible();
  await device.tapControl('Got it');
  await device.tapControl('Hide this guide');

  await device.launchApp();
  await device.getControl('Start session').waitFor();
  await expect(device.getControl('Read the guide')).toBeHidden();
});

test('advises by time since adoption, on Today and in the runner', async ({
  device,
}) => {
  await device.signIn('rescue');
  await expect(device.getText('The first weeks home')).toBeVisible();
  await device.tapControl('Start session');
  await expect(device.getText('Quiet isn’t always calm')).toBeVisible();
});
