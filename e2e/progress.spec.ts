import { getEmulatorAdmin } from '../dev/server/emulatorAdmin';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import {
  completeDogSetup,
  completeSession,
  getPlannedTarget,
  getTomorrowTarget,
} from './support/flows';

const DRAG_STEP_COUNT = 12;

async function readServerSessions(device: Device) {
  const { docs } = await getEmulatorAdmin()
    .firestore.collection(`users/${await device.getUid()}/sessions`)
    .get();
  return docs.map(document => document.data());
}

function getChart(device: Device) {
  return device.page.getByRole('img', { name: /^Calm time alone chart/ });
}

/** Drags one finger from the center of the chart. */
async function dragOnChart(device: Device, { deltaX = 0, deltaY = 0 }) {
  const box = await getChart(device).boundingBox();
  const client = await device.page.context().newCDPSession(device.page);
  for (let stepIndex = 0; stepIndex <= DRAG_STEP_COUNT; stepIndex += 1) {
    await client.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {
          x: box.x + box.width / 2 + (deltaX * stepIndex) / DRAG_STEP_COUNT,
          y: box.y + box.height / 2 + (deltaY * stepIndex) / DRAG_STEP_COUNT,
        },
      ],
    });
  }
  await client.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('acceptance 6: a session logged offline is marked unsynced and syncs after reconnecting', async ({
  device,
  context,
}) => {
  await device.signIn('new');
  await completeDogSetup(device);
  await context.setOffline(true);
  await completeSession(device);
  await device.tapControl('Progress');

  await expect(device.getControl(/Today · Calm, Not synced$/)).toBeVisible();
  expect(await readServerSessions(device)).toEqual([]);

  await context.setOffline(false);

  await expect(device.getControl(/Today · Calm$/)).toBeVisible();
  expect(await readServerSessions(device)).toMatchObject([
    { outcome: 'calm', plannedSec: 60 },
  ]);
});

test('acceptance 9: deleting the last session restores the previous target', async ({
  device,
}) => {
  await device.signIn('newSubscriber');
  await completeDogSetup(device);
  await completeSession(device);
  await expect(getTomorrowTarget(device)).toHaveText('69 s');

  await device.tapControl('Progress');
  await device.tapControl(/Today · Calm/);
  await device.tapControl('Delete session');
  await expect(
    device.getText('The next session changes from 69 s to 60 s.'),
  ).toBeVisible();
  await device.tapControl('Yes, delete it');
  await device.tapControl('Go to today’s session');

  await expect(getPlannedTarget(device)).toHaveText('60 s');
});

test('acceptance 11: 10 sessions give 10 chart points and a newest-first history', async ({
  device,
  page,
}) => {
  // The list is virtualized, so all rows exist only when all of them fit.
  await page.setViewportSize({ width: 390, height: 1800 });
  await device.signIn('apartment');
  await device.tapControl('Progress');

  await expect(getChart(device).getByTestId('chart-point')).toHaveCount(10);
  const expectedDates = (await readServerSessions(device))
    .map(session => session.date)
    .sort()
    .reverse()
    .map(date =>
      new Date(date).toLocaleDateString('en-US', {
        month: 'short',
        day: 'numeric',
        timeZone: 'UTC',
      }),
    );
  await expect(page.getByTestId('history-row')).toHaveText(
    ['Yesterday', ...expectedDates.slice(1)].map(
      date => new RegExp(`${date} ·`),
    ),
  );
});

test('scrolling the history reaches the first session', async ({
  device,
  page,
}) => {
  await device.signIn('office');
  await device.tapControl('Progress');
  await getChart(device).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(
      page.getByTestId('history-row').getByText('40 s', { exact: true }),
    ).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true });

  test.beforeEach(async ({ device }) => {
    await device.signIn('steady');
    await device.tapControl('Progress');
    await getChart(device).getByTestId('chart-point').first().waitFor();
  });

  test('a horizontal drag on the chart selects a point', async ({ device }) => {
    await dragOnChart(device, { deltaX: 130 });
    await expect(
      device.getControl(/^Open session: .*3\smin\s3\ss$/),
    ).toBeVisible();
  });

  test('a vertical drag on the chart scrolls without selecting', async ({
    device,
  }) => {
    const { y: initialY } = await getChart(device).boundingBox();
    await dragOnChart(device, { deltaY: -120 });
    await expect
      .poll(async () => (await getChart(device).boundingBox()).y)
      .toBeLessThan(initialY - 60);
    await expect(device.getControl(/^Open session/)).toHaveCount(0);
  });
});
