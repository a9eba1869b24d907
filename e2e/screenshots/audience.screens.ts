import { LONG_BREAK_DAY_COUNT } from '@doorstep/core';
import { test } from '../support/fixtures';
import { fillDogSetup } from '../support/flows';
import { seedDog } from '../support/seedDog';

const IMPROVING_HISTORY = Array.from({ length: 14 }, (_, index) => ({
  plannedSec: Math.round(100 * 1.08 ** index),
}));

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

for (const [status, goalSec, history] of [
  ['reached', 120, IMPROVING_HISTORY],
  ['on-track', 1800, IMPROVING_HISTORY],
  ['uncertain', 1800, Array(14).fill('calm')],
  ['too-early', 1800, ['mild']],
]) {
  test(`captures a goal with status ${status}`, async ({
    device,
    captureScreen,
    dogName,
  }) => {
    await device.signIn('newSubscriber');
    await seedDog(device, { name: dogName, goalSec }, history);
    await device.tapControl('Progress');
    await device.scrollToText('Your goal');
    await captureScreen(`goal-${status}`);
  });
}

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
  await device.tapControl('Tips for talking to neighbors');
  await captureScreen('note-guide');
  await device.tapControl('Got it');
  await device.getControl('Got it').waitFor({ state: 'hidden' });
  await device.fillField('Your note', '');
  await device.scrollToText('Undo my changes');
  await captureScreen('note-empty');
  await device.tapControl('Undo my changes');
  await captureScreen('note-undo');
  await device.tapControl('Keep editing');
  await device.getControl('Keep editing').waitFor({ state: 'hidden' });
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

test('captures a return after a long break', async ({
  device,
  captureScreen,
}) => {
  await device.signIn('rescue');
  for (let dayIndex = 0; dayIndex < LONG_BREAK_DAY_COUNT; dayIndex += 1) {
    await device.runDevControl('nextDay');
  }
  await device.scrollToText('Welcome back');
  await captureScreen('today-welcome-back');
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

for (const loginId of ['puppy', 'rescue', 'senior']) {
  test(`captures the ${loginId} guide`, async ({ device, captureScreen }) => {
    await device.signIn(loginId);
    await device.scrollToText('Read the guide');
    await captureScreen(`guide-${loginId}-card`);
    await device.tapControl('Start session');
    await device.scrollToText(/^Just for/);
    await captureScreen(`guide-${loginId}-runner`);
  });
}
