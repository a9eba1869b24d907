/** @jest-environment ./dev/jest/timeZoneEnvironment.js */
import { toTimestamp } from '@doorstep/core';
import { buildDog, buildSession } from '@doorstep/core/testing';
import { buildDailyReminders } from './dailyReminders';

function buildReminders(overrides = {}) {
  return buildDailyReminders({
    user: { reminderTime: '18:00', isReminderEnabled: true },
    dogs: [buildDog()],
    sessions: [],
    now: toTimestamp('2026-03-07', '09:00'),
    ...overrides,
  });
}

beforeEach(() => setTimeZone('America/New_York'));

it('names the dog and the session', () => {
  expect(buildReminders()[0].body).toBe(
    'Maple’s plan is a timed absence of 60\u00A0s.',
  );
});

it.each([
  ['2026-03-07', ['2026-03-07T23:00:00.000Z', '2026-03-08T22:00:00.000Z']],
  ['2026-10-31', ['2026-10-31T22:00:00.000Z', '2026-11-01T23:00:00.000Z']],
])('stays at 18:00 across daylight saving from %s', (date, expectedTimes) => {
  const reminders = buildReminders({ now: toTimestamp(date, '09:00') });
  expect(
    reminders.slice(0, 2).map(({ fireAt }) => new Date(fireAt).toISOString()),
  ).toEqual(expectedTimes);
});

it('starts tomorrow when today’s time has passed', () => {
  expect(
    buildReminders({ now: toTimestamp('2026-03-07', '18:00') })[0].id,
  ).toBe('reminder-2026-03-08');
});

it('names only the dogs that have not trained today', () => {
  const reminders = buildReminders({
    dogs: [buildDog(), buildDog({ id: 'dog-2', name: 'Otis' })],
    sessions: [buildSession({ date: '2026-03-07' })],
  });
  expect(reminders.slice(0, 2).map(({ title }) => title)).toEqual([
    'Time to practice with Otis',
    'Time to practice with Maple and Otis',
  ]);
});

it('stays under the iOS limit of 64 pending notifications with many dogs', () => {
  const dogs = Array.from({ length: 10 }, (_, index) =>
    buildDog({ id: `dog-${index}` }),
  );
  expect(buildReminders({ dogs }).length).toBeLessThan(64);
});
