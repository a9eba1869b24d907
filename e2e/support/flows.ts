import type { Device } from './device';

/** Answers the first four steps of Dog Setup and stops on the red flags. */
export async function fillDogSetup(
  device: Device,
  { name = 'Maple', onset = /^Later on/, calmSec = 60 } = {},
) {
  await device.fillField('Name', name);
  await device.tapControl(/^Adult/);
  await device.tapControl('Continue');
  await device.tapControl('Barks');
  await device.tapControl('Continue');
  await device.tapControl(onset);
  await device.tapControl('Continue');
  await device.fillField('Seconds', String(calmSec));
  await device.tapControl('Continue');
}

export async function completeDogSetup(
  device: Device,
  answers?: Parameters<typeof fillDogSetup>[1],
) {
  await fillDogSetup(device, answers);
  await device.tapControl('Create the plan');
}

export async function beginSession(device: Device) {
  await device.tapControl('Start session');
  await device.tapControl('Begin session');
  await device.getControl('Dog distressed').waitFor();
}

/** Runs today's session at full length, logs `outcomeLabel` and returns to Today. */
export async function completeSession(device: Device, outcomeLabel = 'Calm') {
  await beginSession(device);
  await device.runDevControl('skipSession');
  await device.tapControl(outcomeLabel);
  await device.tapControl('Save result');
  await device.getControl('Already done — see result').waitFor();
}

/** Call on Today. */
export async function advanceToNextDay(device: Device) {
  await device.runDevControl('nextDay');
  await getPlannedTarget(device).waitFor();
}

export function getPlannedTarget(device: Device) {
  return device.page.getByTestId('planned-target');
}

export function getTomorrowTarget(device: Device) {
  return device.page.getByTestId('tomorrow-target');
}
