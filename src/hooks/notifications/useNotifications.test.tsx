import { toTimestamp } from '@doorstep/core';
import { buildDog, buildSession } from '@doorstep/core/testing';
import { act, screen } from '@testing-library/react-native';
import { beginSession } from '../../store/sessionActions';
import { changeAppState } from '../../testing/appState';
import {
  advanceTimers,
  launchApp,
  pressControl,
  renderApp,
} from '../../testing/renderApp';
import { createTestServices, TEST_DATE } from '../../testing/testServices';

const TODAY_REMINDER_ID = `reminder-${TEST_DATE}`;

let services;

function getTimerNotifications() {
  return [...services.notifier.scheduled.values()]
    .filter(({ channel }) => channel === 'timers')
    .map(({ title, fireAt }) => [
      title,
      (fireAt - services.clock.getNow()) / 1000,
    ]);
}

function setPermission(isAllowed) {
  services.notifier.getSettings.mockResolvedValue({
    isAllowed,
    allowsExactAlarms: true,
  });
}

async function renderRunningAbsence() {
  const { store } = await renderApp({ services });
  const session = await act(async () =>
    beginSession(
      store,
      'dog-1',
      { type: 'absence', plannedSec: 1800 },
      services.clock.getNow(),
    ),
  );
  await advanceTimers();
  return session;
}

async function openReminderSheet() {
  await renderApp({ services });
  await pressControl('Settings');
  await pressControl(/^Daily reminder/);
}

beforeEach(() => {
  services = createTestServices();
});

describe('daily reminder', () => {
  it('moves to a changed time', async () => {
    await openReminderSheet();
    await pressControl(/^Time,/);
    await act(async () =>
      services.DateTimePicker.mock.lastCall[0].onConfirm(
        new Date(toTimestamp(TEST_DATE, '09:30')),
      ),
    );
    await advanceTimers();
    expect(services.notifier.scheduled.get(TODAY_REMINDER_ID).fireAt).toBe(
      toTimestamp(TEST_DATE, '09:30'),
    );
  });

  it('is cancelled for today once the session is completed', async () => {
    const { store } = await renderApp({ services });
    await advanceTimers();
    expect(services.notifier.scheduled.has(TODAY_REMINDER_ID)).toBe(true);
    await act(async () =>
      store.sessions.saveRecords([buildSession({ date: TEST_DATE })]),
    );
    await advanceTimers();
    expect(services.notifier.scheduled.has(TODAY_REMINDER_ID)).toBe(false);
  });

  it('is cancelled when the owner turns it off', async () => {
    await openReminderSheet();
    await pressControl('Turn off');
    expect(services.notifier.scheduled.size).toBe(0);
  });

  it('stays scheduled when the app unmounts', async () => {
    await renderApp({ services });
    await advanceTimers();
    screen.unmount();
    await advanceTimers();
    expect(services.notifier.scheduled.has(TODAY_REMINDER_ID)).toBe(true);
  });

  it('is cancelled for today while a session is running', async () => {
    await renderRunningAbsence();
    expect(services.notifier.scheduled.has(TODAY_REMINDER_ID)).toBe(false);
  });

  it('is cancelled when the permission is revoked', async () => {
    await renderApp({ services });
    await advanceTimers();
    setPermission(false);
    await changeAppState('active');
    await advanceTimers();
    expect(services.notifier.scheduled.size).toBe(0);
  });

  it('is cancelled on sign-out', async () => {
    await renderApp({ services });
    for (const label of ['Settings', 'Sign out', 'Yes, sign out']) {
      await pressControl(label);
    }
    await advanceTimers();
    expect(services.notifier.scheduled.size).toBe(0);
  });
});

describe('without permission', () => {
  beforeEach(async () => {
    setPermission(false);
    await renderApp({ services });
  });

  it('does not ask until the owner taps the hint', () => {
    expect(services.notifier.requestPermission).not.toHaveBeenCalled();
  });

  it('schedules nothing after a refusal', async () => {
    await pressControl(/^Remind me at/);
    expect(services.notifier.scheduled.size).toBe(0);
  });

  it('links to the system settings after a refusal', async () => {
    await pressControl(/^Remind me at/);
    await pressControl(/^Reminders are off/);
    expect(services.systemSettings.openAppSettings).toHaveBeenCalled();
  });

  it('schedules reminders on returning from the settings with permission', async () => {
    setPermission(true);
    await changeAppState('active');
    await advanceTimers();
    expect(services.notifier.scheduled.has(TODAY_REMINDER_ID)).toBe(true);
  });
});

describe('during an absence', () => {
  it('schedules the end and an earlier warning in the background', async () => {
    await renderRunningAbsence();
    await changeAppState('background');
    expect(getTimerNotifications()).toEqual([
      ['Time to go in', 1800],
      ['Start heading back', 1500],
    ]);
  });

  it('cancels both on returning to the foreground', async () => {
    await renderRunningAbsence();
    await changeAppState('background');
    await changeAppState('active');
    expect(getTimerNotifications()).toEqual([]);
  });
});

describe('a press', () => {
  it('on a reminder opens that dog’s Today', async () => {
    await renderApp({
      services,
      dogs: [
        buildDog(),
        buildDog({ id: 'dog-2', name: 'Otis', baselineCalmSec: 25 }),
      ],
    });
    await pressControl('Settings');
    await act(async () =>
      services.notifier.pressNotification({ dogId: 'dog-2' }),
    );
    await advanceTimers();
    expect(screen.getByTestId('planned-target')).toHaveTextContent('25 s');
  });

  it('on a timer opens the runner from a cold start', async () => {
    const session = await renderRunningAbsence();
    screen.unmount();
    services.notifier.subscribeToPresses = listener => {
      listener({ dogId: session.dogId, sessionId: session.id });
      return () => {};
    };
    await launchApp(services);
    expect(screen.getByLabelText('Dog distressed')).toBeOnTheScreen();
  });
});
