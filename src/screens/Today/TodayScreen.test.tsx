import { addDays, MS_PER_DAY } from '@doorstep/core';
import { buildDog, buildHistory, buildSession } from '@doorstep/core/testing';
import { act, screen } from '@testing-library/react-native';
import { beginSession } from '../../store/sessionActions';
import {
  advanceTimers,
  pressControl,
  renderApp,
} from '../../testing/renderApp';
import { TEST_DATE } from '../../testing/testServices';

it('states the reason for the target', async () => {
  await renderApp({ sessions: buildHistory(['mild'], addDays(TEST_DATE, -1)) });
  expect(
    screen.getByText(/^Maple showed mild signs, so we repeat/),
  ).toBeOnTheScreen();
});

it('offers the next session when midnight passes', async () => {
  const { services } = await renderApp({
    sessions: buildHistory(['calm'], TEST_DATE),
  });
  services.clock.advanceBy(MS_PER_DAY);
  await advanceTimers();
  expect(screen.getByTestId('planned-target')).toHaveTextContent('69 s');
});

it('completes a session at its target when the timer ends outside the runner', async () => {
  const { services, store } = await renderApp({
    dogs: [buildDog({ baselineCalmSec: 1800 })],
  });
  const { id } = await act(async () =>
    beginSession(
      store,
      'dog-1',
      { type: 'absence', plannedSec: 1800 },
      services.clock.getNow(),
    ),
  );
  services.clock.advanceBy(MS_PER_DAY);
  await advanceTimers();
  expect(store.sessions.getRecord(id)).toMatchObject({
    status: 'completed',
    actualSec: 1800,
  });
});

describe('with a session from yesterday that has no log', () => {
  const sessions = [
    buildSession({ date: addDays(TEST_DATE, -1), outcome: undefined }),
  ];

  it('asks for the log without blocking Start', async () => {
    await renderApp({ sessions });
    expect(screen.getByText('A session is missing its log')).toBeOnTheScreen();
    await pressControl('Start session');
    expect(screen.getByLabelText('Begin session')).toBeOnTheScreen();
  });

  it('leaves the plan unchanged after "I don’t remember"', async () => {
    await renderApp({ sessions });
    await pressControl('I don’t remember');
    await pressControl('Skip the log');
    expect(screen.queryByText('A session is missing its log')).toBeNull();
    expect(screen.getByTestId('planned-target')).toHaveTextContent('60 s');
  });
});

it.each([
  ['The plan is paused for vet advice', [3, 2, 1]],
  ['Worth a word with your vet', [5, 3, 1]],
])('shows "%s" until it is acknowledged', async (title, daysAgo) => {
  await renderApp({
    sessions: daysAgo.map(dayCount =>
      buildSession({
        date: addDays(TEST_DATE, -dayCount),
        outcome: 'distressed',
      }),
    ),
  });
  expect(screen.getByText(title)).toBeOnTheScreen();
  await pressControl('See vet advice');
  await pressControl('I understand');
  expect(screen.queryByLabelText('See vet advice')).toBeNull();
});

it.each([
  [
    'Maple moves up a level',
    [{ predepartureLevel: 2 }, { predepartureLevel: 2 }],
  ],
  [
    'Maple finished door practice',
    [{ predepartureLevel: 5 }, { predepartureLevel: 6 }],
  ],
  ['Maple’s first calm absence', [{ predepartureLevel: 6 }, 'calm']],
  ['A new best for Maple', ['calm', { plannedSec: 69 }]],
  ['Well done, Maple', ['calm', 'calm']],
])('shows the title "%s" after %j', async (expectedTitle, entries) => {
  await renderApp({ sessions: buildHistory(entries, addDays(TEST_DATE, -1)) });
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('counts completed levels as progress before the first absence', async () => {
  await renderApp({
    sessions: buildHistory([{ predepartureLevel: 4 }], TEST_DATE),
  });
  expect(screen.getByText('3 of 6 levels done')).toBeOnTheScreen();
});

it.each([
  [1.05, true],
  [1.005, false],
])(
  'with a daily growth factor of %d, shows the milestone forecast: %s',
  async (dailyFactor, isShown) => {
    const entries = Array.from({ length: 12 }, (_, index) => ({
      plannedSec: Math.round(610 * dailyFactor ** index),
    }));
    await renderApp({
      sessions: buildHistory(entries, addDays(TEST_DATE, -12)),
    });
    expect(screen.queryByText(/About .* to go/) !== null).toBe(isShown);
  },
);

it('switches to another dog whose session has no log', async () => {
  await renderApp({
    dogs: [buildDog(), buildDog({ id: 'dog-2', name: 'Biscuit' })],
    sessions: [
      buildSession({ dogId: 'dog-2', date: TEST_DATE, outcome: undefined }),
    ],
  });
  expect(
    screen.getByText('Biscuit’s session needs its log.'),
  ).toBeOnTheScreen();
  await pressControl('Switch');
  expect(screen.getByText(/^Tell us how Biscuit did/)).toBeOnTheScreen();
});

it('opens Monitor Mode from a session that runs on another device', async () => {
  const { services, store } = await renderApp();
  const session = buildSession({
    date: TEST_DATE,
    startedAt: services.clock.getNow(),
    status: 'running',
    outcome: undefined,
  });
  await act(async () => store.sessions.saveRecords([session]));
  await pressControl('Use this phone as a monitor');
  expect(screen.getByText('Waiting for session')).toBeOnTheScreen();
});
