import { addDays, toLocalDate } from '@doorstep/core';
import type { Device } from '../support/device';
import { test } from '../support/fixtures';
import { fillDogSetup } from '../support/flows';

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

async function chooseFile(device: Device, name: string, text: string) {
  const [chooser] = await Promise.all([
    device.page.waitForEvent('filechooser'),
    device.tapControl(/^Choose a(nother)? file$/),
  ]);
  await chooser.setFiles({ name, mimeType: '', buffer: Buffer.from(text) });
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

test('captures the goal', async ({ device, captureScreen }) => {
  await device.signIn('office');
  await device.tapControl('Progress');
  await device.scrollToText('Your goal');
  await captureScreen('goal-card');
  await device.tapControl('Edit goal');
  await captureScreen('goal-edit');
  await device.tapControl(/^8\sh$/);
  await device.scrollToText('Remove goal');
  await captureScreen('goal-over-four-hours');
  await device.tapControl('Remove goal');
  await captureScreen('goal-remove');
  await device.tapControl('Remove goal');
  await device.scrollToText('Set a goal');
  await captureScreen('goal-invitation');
  await device.getText('Goal removed').waitFor({ state: 'hidden' });
  await device.tapControl(/^Set a goal/);
  await device.tapControl('Save goal');
  await captureScreen('goal-invalid');
});

test('captures the neighbor note', async ({ device, captureScreen }) => {
  await device.signIn('apartment');
  await device.tapControl('Progress');
  await device.tapControl('Share progress');
  await captureScreen('note-share-menu');
  await device.tapControl(/^Note for a neighbor/);
  await device.getControl('Share note').waitFor();
  await captureScreen('note-neighbor');
  await device.tapControl('Landlord');
  await device.scrollToText('Tips for talking to neighbors');
  await captureScreen('note-landlord');
  await device.fillField('Your note', 'Hello from 4B!');
  await device.tapControl('Back');
  await captureScreen('note-discard');
});

test('captures the vet summary', async ({ device, captureScreen }) => {
  await device.signIn('senior');
  await device.tapControl('See vet advice');
  await device.tapControl('Share a summary with my vet');
  await device.getControl('Share summary').waitFor();
  await captureScreen('vet-summary');
  await device.scrollToText('Recent sessions');
  await captureScreen('vet-summary-sessions');
});

test('captures a new owner', async ({ device, captureScreen, dogName }) => {
  await device.signIn('new');
  await fillDogSetup(device, { name: dogName });
  await device.tapControl(/^Refuses food or water/);
  await device.tapControl('Share a summary with my vet');
  await device.getControl('Share summary').waitFor();
  await captureScreen('vet-summary-setup');
  await device.tapControl('Back');
  await device.tapControl('Create the plan');
  await device.tapControl('Start session');
  await captureScreen('guide-first-session');
});

for (const loginId of ['puppy', 'rescue']) {
  test(`captures the ${loginId} guide`, async ({ device, captureScreen }) => {
    await device.signIn(loginId);
    await device.scrollToText('Read the guide');
    await captureScreen(`guide-${loginId}-card`);
    await device.tapControl('Start session');
    await device.scrollToText(/^Just for/);
    await captureScreen(`guide-${loginId}-runner`);
  });
}
