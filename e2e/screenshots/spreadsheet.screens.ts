import { addDays, toLocalDate } from '@doorstep/core';
import { chooseFile } from '../spreadsheetFlows';
import { test } from '../support/fixtures';

const LAST_DATE = addDays(toLocalDate(Date.now()), -2);

function buildLog(rowCount: number, recentNote = '') {
  const rows = Array.from({ length: rowCount }, (_, index) =>
    [
      index + 1,
      addDays(LAST_DATE, index + 1 - rowCount),
      `${40 + (index % 50) * 6} sec`,
      ['Good', 'Good', 'Meh', 'Good', 'Bad', 'Good'][index % 6],
      index === rowCount - 2 ? recentNote : '',
    ].join(),
  );
  return ['Day,Date,Time alone,Result,Comments', ...rows].join('\n');
}

test('captures an import', async ({ device, captureScreen }) => {
  await device.signIn('spreadsheet');
  await device.tapControl('Settings');
  await device.scrollToText('Set a goal');
  await captureScreen('import-settings');
  await device.tapControl('Import a spreadsheet');
  await captureScreen('import-start');
  await chooseFile(device, 'Training.xlsx', 'PK');
  await captureScreen('import-workbook');

  await chooseFile(device, 'log.csv', 'Date,Out,Result\n3/4/2026,long,calm');
  await captureScreen('import-missing-column');
  await device.tapControl('Out: Skipped');
  await captureScreen('import-column-sheet');
  await device.tapControl('Time alone');
  await device.tapControl('Continue');
  await device.tapControl(/^Day/);
  await captureScreen('import-question');
  await device.tapControl('Continue');
  await captureScreen('import-only-errors');
  await device.tapControl('Start over');

  const log = `${buildLog(24, 'Scratched the door until a paw bled')}\n25,soon,3 min,Good,`;
  await chooseFile(device, 'Alone time log.csv', log);
  await captureScreen('import-columns');
  await device.tapControl('Continue');
  await captureScreen('import-preview');
  await device.scrollToText('1–10 of 24');
  await captureScreen('import-preview-rows');
  await device.tapControl('Import 24 sessions');
  await captureScreen('import-done-red-flag');

  await device.tapControl('Back');
  await device.tapControl('Import a spreadsheet');
  await chooseFile(device, 'Alone time log.csv', buildLog(24));
  await device.tapControl('Continue');
  await captureScreen('import-duplicates');
  await device.tapControl('Start over');

  await device.runDevControl('network', 'offline');
  await chooseFile(device, 'Ten years.csv', buildLog(3650));
  await device.tapControl('Continue');
  await device.tapControl(/^Import \d+ sessions/);
  await captureScreen('import-saving');
  await device.getControl('Go to Today').waitFor();
  await captureScreen('import-done');
});

test('captures a file with a unit column and a failed save', async ({
  device,
  captureScreen,
}) => {
  const log = [
    'Date,Target,Actual,Unit,Result',
    `${LAST_DATE},45,30,sec,Meh`,
    `${LAST_DATE},2,2,min,Good`,
    `${LAST_DATE},3,3,laps,Good`,
  ].join('\n');
  await device.signIn('spreadsheet');
  await device.runDevControl('network', 'offline');
  await device.tapControl('Settings');
  await device.tapControl('Import a spreadsheet');
  await chooseFile(device, 'log.csv', log, () =>
    captureScreen('import-reading'),
  );
  await captureScreen('import-unit-column');
  await device.tapControl('Continue');
  await captureScreen('import-unit-question');
  await device.tapControl(/^In “Unit”/);
  await device.tapControl('Continue');
  await device.scrollToText('Line 4');
  await captureScreen('import-unit-preview');
  await device.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('the storage is full');
    };
  });
  await device.tapControl('Import 2 sessions');
  await captureScreen('import-save-failed');
});
