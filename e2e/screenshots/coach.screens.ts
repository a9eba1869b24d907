import { getCollectionPath, MS_PER_DAY } from '@doorstep/core';
import { getEmulatorAdmin } from '../../dev/server/emulatorAdmin';
import { MESSAGE_PAGE_SIZE } from '../../src/store/coachMessages';
import type { Device } from '../support/device';
import { expect, test } from '../support/fixtures';
import { beginSession, completeDogSetup } from '../support/flows';

const LIST_RENDER_TIMEOUT_MS = 500;

/** Resolves once `question` is answered or has failed. */
async function askCoach(device: Device, question: string) {
  await device.fillField('Your question', question);
  await device.tapControl('Send');
  await device.getText(/^Reading .* history…$/).waitFor({ state: 'hidden' });
}

async function getAccountCollection(
  device: Device,
  name: 'coachMessages' | 'rateLimits',
) {
  return getEmulatorAdmin().firestore.collection(
    getCollectionPath(await device.getUid(), name),
  );
}

/** Copies the account's one stored turn to earlier dates, until the conversation exceeds a page. */
async function seedEarlierTurns(device: Device) {
  const collection = await getAccountCollection(device, 'coachMessages');
  const { docs } = await collection.get();
  const batch = collection.firestore.batch();
  for (let dayCount = 1; dayCount <= MESSAGE_PAGE_SIZE / 2; dayCount++) {
    for (const message of docs.map(snapshot => snapshot.data())) {
      batch.set(collection.doc(`${message.role}-${dayCount}`), {
        ...message,
        questionId: `user-${dayCount}`,
        createdAt: message.createdAt - dayCount * MS_PER_DAY,
      });
    }
  }
  await batch.commit();
}

/** Repeats the scroll, because the list renders further turns as it moves. */
async function scrollToFirstTurn(device: Device) {
  const button = device.getControl('Show earlier messages');
  await expect(async () => {
    await button.evaluate(element =>
      element.scrollIntoView({ block: 'center' }),
    );
    await device.page.waitForTimeout(LIST_RENDER_TIMEOUT_MS);
    await expect(button).toBeInViewport({
      ratio: 0.9,
      timeout: LIST_RENDER_TIMEOUT_MS,
    });
  }).toPass();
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
  await askCoach(device, 'She barked on Wednesday. Are we going backwards?');
  await captureScreen('coach-reply-chart');
  await askCoach(device, 'She chewed her paw until it bled');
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
  await askCoach(device, 'How is Biscuit doing?');
  await captureScreen('coach-other-dog');
  await device.runDevControl('network', 'offline');
  await askCoach(device, 'She swallowed a sock');
  await captureScreen('coach-offline-emergency');
  await askCoach(device, 'I want to kill myself');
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
  await askCoach(device, 'She has not eaten for two days');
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

test('captures questions that were not sent or were refused', async ({
  device,
  captureScreen,
}) => {
  await device.signIn('steady');
  await device.tapControl('Coach');
  await askCoach(device, 'What’s our longest calm time?');
  await device.runDevControl('network', 'offline');
  await askCoach(device, 'Should I leave a chew toy?');
  await device.runDevControl('network', 'online');
  await device.getText('Not sent').waitFor();
  await captureScreen('coach-not-sent');

  const rateLimits = await getAccountCollection(device, 'rateLimits');
  await rateLimits
    .doc('coachReply')
    .update({ callCount: Number.MAX_SAFE_INTEGER });
  await device.tapControl('Retry');
  await device.getText(/try again in a few minutes/).waitFor();
  await captureScreen('coach-rate-limited');

  await getEmulatorAdmin().auth.updateUser(await device.getUid(), {
    disabled: true,
  });
  await device.launchApp();
  await device.tapControl('Coach');
  await device.getText('Please sign in again to continue.').waitFor();
  await captureScreen('coach-sign-in-required');
});

test('captures a conversation with earlier messages', async ({
  device,
  captureScreen,
}) => {
  await device.signIn('steady');
  await device.tapControl('Coach');
  await askCoach(device, 'Does leaving the radio on help?');
  await seedEarlierTurns(device);
  await device.launchApp();
  await device.tapControl('Coach');
  await scrollToFirstTurn(device);
  await captureScreen('coach-earlier-messages');

  await device.runDevControl('network', 'offline');
  await device.tapControl('Show earlier messages');
  await device.getText('Needs connection').waitFor();
  await scrollToFirstTurn(device);
  await captureScreen('coach-earlier-messages-offline');
});

test('captures the crisis sheet on Log Result', async ({
  device,
  captureScreen,
}) => {
  await device.signIn('steady');
  await beginSession(device);
  await device.runDevControl('skipSession');
  await device.tapControl('Distressed');
  await device.fillField('Note', 'I can’t go on. I want to kill myself.');
  await device.tapControl('Save result');
  await device.getText('Please reach out to someone').waitFor();
  await captureScreen('coach-log-crisis');
  await device.getControl('I understand').scrollIntoViewIfNeeded();
  await captureScreen('coach-log-crisis-end');
});
