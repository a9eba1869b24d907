import { addDays, type Dog, type Session } from '@doorstep/core';
import {
  buildDog,
  buildHistory,
  buildSession,
  simulateOutcomes,
} from '@doorstep/core/testing';
import { writeRecords } from '../../dev/server/emulatorAdmin';
import type { Device } from '../support/device';
import { test } from '../support/fixtures';
import { completeDogSetup, completeSession } from '../support/flows';

function getChart(device: Device) {
  return device.page.getByRole('img', { name: / chart: / });
}

/** Signs in to an empty account, writes one dog's history on the server and opens Progress. */
async function openProgressWith(
  device: Device,
  dogFields: Partial<Dog>,
  buildSessions: (dog: Dog, currentDate: string) => Session[],
) {
  await device.signIn('newSubscriber');
  const uid = await device.getUid();
  const currentDate = await device.page.evaluate(() =>
    new Date().toLocaleDateString('en-CA'),
  );
  const dog = buildDog({ ...dogFields, userId: uid });
  const sessions = buildSessions(dog, currentDate);
  await writeRecords(uid, { dogs: [dog], sessions });
  await device.tapControl('Progress');
  return { uid, sessions };
}

test('captures Progress and Session Detail', async ({
  device,
  captureScreen,
}) => {
  await device.signIn('twoDogs');
  await captureScreen('dogs-today');
  await device.tapControl('Progress');
  await captureScreen('progress-30-days');
  await getChart(device).click({ position: { x: 160, y: 80 } });
  await captureScreen('progress-selected-point');
  await device.tapControl('7 days');
  await captureScreen('progress-7-days');
  await device.tapControl(/^Next milestone/);
  await captureScreen('progress-milestones');
  await device.tapControl('Close');
  await device.scrollToText('Next milestone');
  await captureScreen('progress-history');
  await device.tapControl(/^2.min.*Mild signs$/);
  await captureScreen('detail-mild');
  await device.tapControl('Back');
  await device.tapControl(/Yesterday/);
  await device.tapControl('Delete session');
  await captureScreen('detail-delete');
});

test('captures Settings and the dogs', async ({ device, captureScreen }) => {
  await device.signIn('twoDogs');
  await device.tapControl(/switch dog$/);
  await captureScreen('dogs-switcher');
  await device.tapControl(/, Today: 3/);
  await device.tapControl('Settings');
  await captureScreen('settings-top');
  await device.scrollToText('About Doorstep');
  await captureScreen('settings-bottom');
  await device.tapControl(/^Edit .*active$/);
  await captureScreen('dogs-edit');
  await device.tapControl(/^Within a minute/);
  await device.scrollToText('Starting point');
  await captureScreen('dogs-edit-starting-point');
  await device.scrollToText('Signs for a vet');
  await captureScreen('dogs-edit-bottom');
  await device.tapControl('Delete this profile');
  await captureScreen('dogs-delete');
});

test('captures no points and one point', async ({
  device,
  captureScreen,
  dogName,
}) => {
  await device.signIn('newSubscriber');
  await completeDogSetup(device, { name: dogName });
  await device.runDevControl('network', 'offline');
  await device.tapControl('Progress');
  await captureScreen('progress-empty');
  await device.tapControl('Go to today’s session');
  await completeSession(device);
  await device.tapControl('Progress');
  await captureScreen('progress-one-point');
  await device.scrollToText('History');
  await captureScreen('progress-unsynced');
});

for (const [loginId, screenName] of [
  ['apartment', 'progress-10-points'],
  ['office', 'progress-goal'],
]) {
  test(`captures ${screenName}`, async ({ device, captureScreen }) => {
    await device.signIn(loginId);
    await device.tapControl('Progress');
    await captureScreen(screenName);
  });
}

test('captures door practice', async ({ device, captureScreen }) => {
  await device.signIn('rescue');
  await device.tapControl('Progress');
  await captureScreen('progress-door-practice');
  await device.scrollToText('History');
  await device.tapControl(/Yesterday/);
  await captureScreen('detail-door-practice');
});

test('captures 90 points from 10 s to 4 h', async ({
  device,
  captureScreen,
}) => {
  const outcomes = Array.from({ length: 90 }, (_, index) => {
    if (index % 22 === 15) {
      return 'distressed';
    }
    return index % 8 === 4 ? 'mild' : 'calm';
  });
  await openProgressWith(device, { baselineCalmSec: 10 }, (dog, lastDate) =>
    simulateOutcomes(dog, outcomes, { lastDate }),
  );
  await captureScreen('progress-90-points');
  await device.tapControl('30 days');
  await captureScreen('progress-hours');
});

test('captures gaps and an empty period', async ({ device, captureScreen }) => {
  const outcomes = [
    ...Array(6).fill('calm'),
    ...Array(6).fill(null),
    ...Array(2).fill('distressed'),
    ...Array(6).fill('calm'),
    ...Array(8).fill(null),
  ];
  await openProgressWith(device, {}, (dog, lastDate) =>
    simulateOutcomes(dog, outcomes, { lastDate }),
  );
  await captureScreen('progress-gaps');
  await device.tapControl('7 days');
  await captureScreen('progress-empty-period');
});

test('captures sessions that the plan does not count', async ({
  device,
  captureScreen,
}) => {
  const { uid, sessions } = await openProgressWith(device, {}, (_dog, date) => [
    buildSession({ id: 'second-phone', date }),
    ...buildHistory(
      [
        { importedAt: Date.now(), note: 'Left the radio on.' },
        { outcome: undefined },
        { outcome: 'mild', signs: ['whine'] },
      ],
      addDays(date, -2),
    ),
  ]);
  await device.scrollToText('History');
  await captureScreen('progress-uncounted-rows');
  await device.tapControl(/Calm$/);
  await captureScreen('detail-imported');
  await device.tapControl('Back');
  await device.tapControl(/Not logged$/);
  await captureScreen('detail-unlogged');
  await device.tapControl('Back');
  await device.tapControl(/Not counted$/);
  await captureScreen('detail-not-counted');
  await writeRecords(uid, {
    sessions: [{ ...sessions[0], deletedAt: Date.now() }],
  });
  await device.getText('This session was deleted').waitFor();
  await captureScreen('detail-deleted');
});
