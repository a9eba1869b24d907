import { test } from '../support/fixtures';
import { beginSession } from '../support/flows';
import { seedDog } from '../support/seedDog';

const SETBACK_HISTORY = [
  { plannedSec: 300 },
  { plannedSec: 306 },
  { plannedSec: 312, actualSec: 102 },
  { plannedSec: 354 },
  { plannedSec: 407 },
  { plannedSec: 468 },
  { plannedSec: 538, outcome: 'distressed', firstSignSec: 240 },
] as const;

test.beforeEach(({ device }) => device.signIn('newSubscriber'));

test('captures a setback', async ({ device, captureScreen, dogName }) => {
  await seedDog(device, { name: dogName }, SETBACK_HISTORY);
  await device.scrollToText(/^Your coach suggests/);
  await captureScreen('stage-setback-today');
  await device.tapControl('Progress');
  await captureScreen('stage-setback-progress');
});

test('captures the return to absences', async ({
  device,
  captureScreen,
  dogName,
}) => {
  await seedDog(device, { name: dogName, goalSec: 3600 }, [
    ...SETBACK_HISTORY,
    { plannedSec: 168, actualSec: 9, outcome: 'distressed' },
    { predepartureLevel: 6 },
  ]);
  await captureScreen('stage-restart-today');
  await device.tapControl('Progress');
  await captureScreen('stage-restart-progress');
});

test('captures mild signs at level 1', async ({
  device,
  captureScreen,
  dogName,
}) => {
  await seedDog(device, { name: dogName }, [
    { predepartureLevel: 1, outcome: 'mild' },
  ]);
  await captureScreen('stage-level-1-today');
  await device.tapControl('Start session');
  await device.tapControl('Begin session');
  await captureScreen('stage-level-1-runner');
});

test('captures distress at level 5', async ({
  device,
  captureScreen,
  dogName,
}) => {
  await seedDog(device, { name: dogName }, [
    ...[3, 3, 4, 4].map(predepartureLevel => ({ predepartureLevel })),
    { predepartureLevel: 5, outcome: 'distressed' },
  ]);
  await device.tapControl('Progress');
  await captureScreen('stage-level-5-progress');
});

test('captures the first calm absence', async ({
  device,
  captureScreen,
  dogName,
}) => {
  await seedDog(device, { name: dogName, baselineCalmSec: 1800 });
  await beginSession(device);
  await device.runDevControl('skipSession');
  await device.tapControl('Calm');
  await captureScreen('stage-first-absence-log');
  await device.tapControl('Save result');
  await captureScreen('stage-first-absence-today');
});

test('captures a late log', async ({ device, captureScreen, dogName }) => {
  await seedDog(device, { name: dogName }, [{ outcome: undefined }]);
  await device.tapControl('Log how it went');
  await captureScreen('stage-late-log');
});

test('captures an interrupted session', async ({
  device,
  createDevice,
  captureScreen,
  dogName,
}) => {
  await seedDog(device, { name: dogName });
  await beginSession(device);
  const secondDevice = await createDevice();
  await secondDevice.signIn('newSubscriber');
  await secondDevice.getControl('Log it here instead').waitFor();
  await captureScreen('interrupted-second-device', secondDevice);
  await device.launchApp();
  await device.runDevControl('nextDay');
  await device.tapControl('Log how it went');
  await device.tapControl('Distressed');
  await device.tapControl('Save result');
  await captureScreen('interrupted-log');
});

test('captures another dog’s missing log', async ({
  device,
  captureScreen,
  dogName,
}) => {
  await seedDog(device, { id: 'dog-2', name: 'Biscuit' });
  await seedDog(device, { name: dogName }, [{ outcome: undefined }]);
  await device.getText(/needs its log/).waitFor();
  await captureScreen('interrupted-other-dog');
});

test('captures the offline ready screen', async ({
  device,
  captureScreen,
  dogName,
}) => {
  await seedDog(device, { name: dogName }, [{ plannedSec: 300 }]);
  await device.runDevControl('network', 'offline');
  await device.tapControl('Start session');
  await device.scrollToText('Link monitor device');
  await captureScreen('interrupted-connection');
});
