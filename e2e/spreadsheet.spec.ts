import { readFile } from 'node:fs/promises';
import { chooseFile } from './spreadsheetFlows';
import { expect, test } from './support/fixtures';
import { getPlannedTarget } from './support/flows';

const AMBIGUOUS_LOG = [
  'Date;Out;How it went;Comments',
  '3/4/2025;1;Good;',
  '4/4/2025;1,5;Good;=slept 🐶',
  '5/4/2025;a while;Good;',
].join('\r\n');

test('imports a file after a corrected column and two answers, and keeps the free session', async ({
  device,
  createDevice,
}) => {
  await device.signIn('spreadsheet');
  await device.tapControl('Settings');
  await device.tapControl('Import a spreadsheet');
  await chooseFile(device, 'log.csv', AMBIGUOUS_LOG);
  await device.tapControl('Out: Skipped');
  await device.tapControl('Time alone');
  await device.tapControl('Continue');
  await device.tapControl(/^Day/);
  await device.tapControl('Continue');
  await device.tapControl('1 minute');
  await device.tapControl('Continue');
  await expect(device.getText('Line 4')).toBeVisible();
  await expect(device.page.getByTestId('resulting-target')).toHaveText('104 s');

  await device.tapControl('Import 2 sessions');
  await device.tapControl('Go to Today');
  await expect(getPlannedTarget(device)).toHaveText('104 s');

  const secondDevice = await createDevice();
  await secondDevice.signIn('spreadsheet');
  await expect(getPlannedTarget(secondDevice)).toHaveText('104 s');
  await secondDevice.tapControl('Start session');
  await expect(secondDevice.getControl('Begin session')).toBeVisible();
});

test('exports without a subscription, and importing the export adds nothing', async ({
  device,
  page,
}) => {
  await device.signIn('lapsed');
  await device.tapControl('Settings');
  const pendingDownload = page.waitForEvent('download');
  await device.tapControl(/^Export as CSV/);
  const download = await pendingDownload;
  expect(download.suggestedFilename()).toMatch(/^doorstep-maple-[\d-]+\.csv$/);

  await device.tapControl('Import a spreadsheet');
  await chooseFile(
    device,
    'log.csv',
    await readFile(await download.path(), 'utf8'),
  );
  await device.tapControl('Continue');
  await expect(device.getText('Nothing new to import')).toBeVisible();
  await expect(device.getText(/^24 sessions are already/)).toBeVisible();
});
