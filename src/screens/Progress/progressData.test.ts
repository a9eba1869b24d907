import { addDays, buildChartPoints } from '@doorstep/core';
import { buildDog, buildSession } from '@doorstep/core/testing';
import {
  buildHistoryEntries,
  getInitialDayCount,
  summarizePeriod,
} from './progressData';

const CURRENT_DATE = '2026-06-30';

function buildSessionsDaysAgo(dayCounts) {
  return dayCounts.map(dayCount =>
    buildSession({ date: addDays(CURRENT_DATE, -dayCount) }),
  );
}

function buildPoints(sessions) {
  return buildChartPoints(buildDog(), sessions);
}

function summarizeSessions(sessions, dayCount) {
  return summarizePeriod(
    sessions,
    buildPoints(sessions),
    CURRENT_DATE,
    dayCount,
  );
}

function buildEntries(sessions) {
  return buildHistoryEntries(sessions, buildPoints(sessions));
}

it.each([
  [7, 6],
  [30, 7],
  [90, 30],
  [30, 90],
])(
  'opens on %i days when training began %i days ago',
  (expectedDayCount, daysAgo) => {
    const points = buildPoints(buildSessionsDaysAgo([daysAgo]));
    expect(getInitialDayCount(points, CURRENT_DATE)).toBe(expectedDayCount);
  },
);

it('totals only the sessions in the period', () => {
  const { totals } = summarizeSessions(buildSessionsDaysAgo([7, 6, 0]), 7);
  expect(totals.sessionCount).toBe(2);
});

it.each([
  ['2026-06-01', 100],
  ['2026-06-10', 20],
  ['2026-06-16', 2],
])(
  'starts the 30-day axis on %s when training began %i days ago',
  (expectedDate, daysAgo) => {
    const { dateRange } = summarizeSessions(
      buildSessionsDaysAgo([daysAgo]),
      30,
    );
    expect(dateRange.firstDate).toBe(expectedDate);
  },
);

it('extends the axis to a session dated tomorrow', () => {
  const { dateRange } = summarizeSessions(buildSessionsDaysAgo([-1]), 7);
  expect(dateRange.lastDate).toBe('2026-07-01');
});

it('sorts the history newest first', () => {
  const entries = buildEntries(buildSessionsDaysAgo([1, 2, 0]));
  expect(entries.map(entry => entry.session.date)).toEqual([
    '2026-06-30',
    '2026-06-29',
    '2026-06-28',
  ]);
});

it.each(['running', 'abandoned'])(
  'omits a session with status %s from the history',
  status => {
    expect(
      buildEntries([buildSession({ status, outcome: undefined })]),
    ).toEqual([]);
  },
);

it('marks the better of two results on one date as superseded', () => {
  const entries = buildEntries([
    buildSession({ id: 'calm' }),
    buildSession({ id: 'mild', outcome: 'mild' }),
  ]);
  expect(entries.filter(entry => entry.isSuperseded)).toMatchObject([
    { session: { id: 'calm' } },
  ]);
});
