import { buildSession } from '../testing';
import { toTimestamp } from '../time/localDate';
import { getDayStatus } from './dayStatus';
import { createRun } from './sessionRun';
import { createPlannedSession, startSession } from './transitions';

const MINUTE_MS = 60_000;
const BEFORE_MIDNIGHT = toTimestamp('2026-03-02', '23:55');

function getStatusAfter(minuteCount, plannedSec) {
  const session = startSession(
    createPlannedSession(
      { id: 'session-1', dogId: 'dog-1' },
      { type: 'absence', plannedSec },
      0,
    ),
    BEFORE_MIDNIGHT,
  );
  return getDayStatus(
    [session],
    new Map([[session.id, createRun(session)]]),
    BEFORE_MIDNIGHT + minuteCount * MINUTE_MS,
  );
}

it('keeps a session running across midnight, with its start date', () => {
  expect(getStatusAfter(10, 1800).runningSession.date).toBe('2026-03-02');
});

it('awaits the log once the target has elapsed', () => {
  expect(getStatusAfter(30, 1800)).toMatchObject({
    runningSession: undefined,
    unloggedSession: { id: 'session-1' },
  });
});

it('awaits the log of a session that was left in a warm-up on an earlier date', () => {
  expect(getStatusAfter(120, 60)).toMatchObject({
    runningSession: undefined,
    unloggedSession: { id: 'session-1' },
  });
});

it('does not await a log that the owner skipped', () => {
  const session = buildSession({ outcome: undefined, logSkippedAt: 1 });
  expect(
    getDayStatus([session], new Map(), BEFORE_MIDNIGHT).unloggedSession,
  ).toBeUndefined();
});

it('lifts the daily limit at local midnight', () => {
  const sessions = [buildSession({ date: '2026-03-02' })];
  const midnight = toTimestamp('2026-03-03', '00:00');
  expect(
    getDayStatus(sessions, new Map(), midnight - 1).completedSession,
  ).toBeDefined();
  expect(
    getDayStatus(sessions, new Map(), midnight).completedSession,
  ).toBeUndefined();
});

it.each([{ status: 'abandoned' }, { deletedAt: 1 }])(
  'does not count a session with %j toward the daily limit',
  overrides => {
    expect(
      getDayStatus([buildSession(overrides)], new Map(), BEFORE_MIDNIGHT)
        .completedSession,
    ).toBeUndefined();
  },
);

it.each([
  [5, 'runningSession'],
  [120, 'unloggedSession'],
])(
  'reports another device’s session after %i minutes as %s',
  (minuteCount, field) => {
    const session = buildSession({ status: 'running', outcome: undefined });
    expect(
      getDayStatus(
        [session],
        new Map(),
        session.startedAt + minuteCount * MINUTE_MS,
      )[field],
    ).toBe(session);
  },
);
