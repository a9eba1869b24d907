import { test } from '../support/fixtures';
import { beginSession } from '../support/flows';

test('captures sign-in and Dog Setup', async ({
  device,
  captureScreen,
  dogName,
}) => {
  await device.launchApp();
  await device.runDevControl('appleSignIn', 'fail');
  await captureScreen('welcome');
  await device.tapControl('Sign in with Apple');
  await captureScreen('welcome-error');
  await device.runDevControl('appleSignIn', 'succeed');
  await device.signIn('new');
  await device.tapControl('Continue');
  await captureScreen('setup-errors');
  await device.fillField('Name', dogName ?? 'Maple');
  await device.tapControl(/^Adult/);
  await device.tapControl('Yes');
  await captureScreen('setup-basics');
  await device.tapControl('Continue');
  await device.tapControl('Barks');
  await captureScreen('setup-signs');
  await device.tapControl('Continue');
  await device.tapControl(/^Later on/);
  await captureScreen('setup-onset');
  await device.tapControl('Continue');
  await device.tapControl('30 s');
  await captureScreen('setup-calm-time');
  await device.tapControl('I’m not sure');
  await captureScreen('setup-calm-time-help');
  await device.tapControl('I’ll enter a time');
  await device.tapControl('Continue');
  await captureScreen('setup-red-flags');
  await device.tapControl('Refuses food or water');
  await captureScreen('setup-vet-advice');
  await device.tapControl('I understand');
  await device.tapControl('Create the plan');
  await captureScreen('today-first');
  await device.tapControl('Start session');
  await captureScreen('session-ready-first');
});

test('captures a timed absence', async ({ device, captureScreen }) => {
  await device.signIn('steady');
  await captureScreen('today-planned');
  await device.tapControl('Start session');
  await captureScreen('session-ready');
  await device.tapControl('Begin session');
  await captureScreen('session-warm-up');
  await device.runDevControl('skipTimer');
  await captureScreen('session-overtime');
  await device.tapControl('I’m back');
  await captureScreen('session-rest');
  await device.tapControl('Close');
  await captureScreen('session-cancel');
  await device.launchApp();
  await device.getControl('Resume session').waitFor();
  await captureScreen('today-running');
  await device.runDevControl('skipSession');
  await captureScreen('today-awaiting-log');
  await device.tapControl('Log how it went');
  await captureScreen('log-empty');
  await device.tapControl('Mild signs');
  await device.tapControl('Barking');
  await captureScreen('log-mild');
  await device.tapControl(/^Time away/);
  await captureScreen('log-time-away');
  await device.tapControl('Done');
  await device.tapControl('Calm');
  await device.tapControl('Save result');
  await captureScreen('today-done');
  await device.tapControl('Start session');
  await captureScreen('today-daily-limit');
});

test('captures door practice', async ({ device, captureScreen }) => {
  await device.signIn('rescue');
  await captureScreen('today-door-practice');
  await beginSession(device);
  await device.tapControl('Done, next');
  await captureScreen('session-cue-rest');
  await device.tapControl('Next repetition');
  await captureScreen('session-cue');
  await device.runDevControl('nextDay');
  await device.launchApp();
  await device.runDevControl('network', 'offline');
  await captureScreen('today-missing-log-offline');
});

test('captures the paused plan', async ({ device, captureScreen }) => {
  await device.signIn('senior');
  await captureScreen('today-paused');
});
