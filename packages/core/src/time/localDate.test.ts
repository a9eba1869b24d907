/** @jest-environment ./dev/jest/timeZoneEnvironment.js */
import { getDayStatus } from '../session/dayStatus';
import { buildSession } from '../testing';
import {
  addDays,
  countDaysBetween,
  isLocalDate,
  toLocalDate,
  toTimestamp,
} from './localDate';

beforeEach(() => setTimeZone('America/New_York'));

it('changes the date at local midnight, not at UTC midnight', () => {
  expect(toLocalDate(Date.parse('2026-03-03T04:59:59Z'))).toBe('2026-03-02');
  expect(toLocalDate(Date.parse('2026-03-03T05:00:00Z'))).toBe('2026-03-03');
});

describe.each([
  ['2026-03-07', '2026-03-08', 23],
  ['2026-10-31', '2026-11-01', 25],
])('across daylight saving from %s', (date, nextDate, hourCount) => {
  it('counts one calendar day', () => {
    expect([addDays(date, 1), countDaysBetween(date, nextDate)]).toEqual([
      nextDate,
      1,
    ]);
  });

  it('keeps the wall-clock time', () => {
    expect(toTimestamp(nextDate, '18:00') - toTimestamp(date, '18:00')).toBe(
      hourCount * 3_600_000,
    );
  });
});

it.each([
  ['America/Los_Angeles', true],
  ['Asia/Tokyo', false],
])(
  'applies the daily limit by the stored date after a move to %s',
  (timeZone, isLimitReached) => {
    const startedAt = toTimestamp('2026-03-02', '18:00');
    const sessions = [
      buildSession({ date: toLocalDate(startedAt), startedAt }),
    ];
    setTimeZone(timeZone);
    expect(
      getDayStatus(sessions, new Map(), startedAt).completedSession !==
        undefined,
    ).toBe(isLimitReached);
  },
);

it.each(['2026-02-30', '2026-13-01', '2026-3-2', ''])(
  'rejects "%s" as a date',
  text => {
    expect(isLocalDate(text)).toBe(false);
  },
);
