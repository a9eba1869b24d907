import { expect, test } from './support/fixtures';
import {
  advanceToNextDay,
  beginSession,
  completeDogSetup,
  completeSession,
  fillDogSetup,
  getPlannedTarget,
  getTomorrowTarget,
} from './support/flows';
import { seedDog } from './support/seedDog';

test.beforeEach(({ device }) => device.signIn('newSubscriber'));

test('acceptance 1: a longest calm time of 60 s plans a 60 s absence', async ({
  device,
}) => {
  await completeDogSetup(device, { calmSec: 60 });
  await expect(device.getText('Timed absence')).toBeVisible();
  await expect(getPlannedTarget(device)).toHaveText('60 s');
});

test('acceptance 2: a calm 60 s absence previews 69 s for tomorrow', async ({
  device,
}) => {
  await seedDog(device, { baselineCalmSec: 60 });
  await completeSession(device, 'Calm');
  await expect(getTomorrowTarget(device)).toHaveText('69 s');
});

test('acceptance 3: distress at 120 s with a last calm of 100 s steps back to 80 s', async ({
  device,
}) => {
  await seedDog(device, { baselineCalmSec: 100 }, [
    { plannedSec: 100 },
    { plannedSec: 120, outcome: 'mild' },
  ]);
  await expect(getPlannedTarget(device)).toHaveText('120 s');
  await device.tapControl('Start session');
  await device.tapControl(/^120\ss,/);
  await device.tapControl('Begin session');
  await device.tapControl('Dog distressed');
  await device.tapControl('Save result');
  await expect(getTomorrowTarget(device)).toHaveText('80 s');
});

test('acceptance 4: a dog that reacts to departure cues starts at level 1', async ({
  device,
}) => {
  await completeDogSetup(device, { onset: /^While I get ready/ });
  await expect(device.getText('Door practice')).toBeVisible();
  await expect(getPlannedTarget(device)).toHaveText('Level 1');
});

test('acceptance 7: a second Start on one day shows the one-per-day message', async ({
  device,
}) => {
  await seedDog(device);
  await completeSession(device);
  await device.tapControl('Start session');
  await expect(device.getText('One session a day')).toBeVisible();
});

test('acceptance 8: ticking "refuses food or water" shows the Vet Advice sheet', async ({
  device,
}) => {
  await fillDogSetup(device);
  await device.tapControl('Refuses food or water');
  await expect(device.getText('Please talk to your vet')).toBeVisible();
});

test('tomorrow’s preview becomes the next day’s plan', async ({ device }) => {
  await seedDog(device, { baselineCalmSec: 50 });
  await completeSession(device);
  await advanceToNextDay(device);
  await expect(getPlannedTarget(device)).toHaveText('58 s');
});

test('a session resumes at its step after an offline restart', async ({
  device,
}) => {
  await seedDog(device);
  await beginSession(device);
  await device.runDevControl('network', 'offline');
  await device.tapControl('I came back');
  await device.launchApp();
  await device.tapControl('Resume session');
  await expect(device.getText('Next: repetition 2 of 8')).toBeVisible();
});

test('a double tap advances door practice by one step', async ({ device }) => {
  await seedDog(device, { onsetTiming: 'departureCues' });
  await beginSession(device);
  await device.getControl('Done, next').dblclick();
  await expect(device.getControl('Next repetition')).toBeVisible();
});
