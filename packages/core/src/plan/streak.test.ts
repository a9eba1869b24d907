import { buildSession } from '../testing';
import { addDays } from '../time/localDate';
import { computeStreak } from './streak';

const CURRENT_DATE = '2026-03-10';

function computeStreakFor(daysAgo, overrides = {}) {
  return computeStreak(
    daysAgo.map(dayCount =>
      buildSession({ date: addDays(CURRENT_DATE, -dayCount), ...overrides }),
    ),
    CURRENT_DATE,
  );
}

it.each([
  ['counts consecutive training days', [0, 1, 2], 3],
  ['continues across two rest days', [0, 3, 4], 3],
  ['restarts after three rest days', [0, 4, 5], 1],
  ['does not count an unfinished today as a rest day', [3, 4], 2],
  ['is 0 after three rest days', [4, 5], 0],
  ['counts two sessions on one date once', [1, 1], 1],
  [
    'counts a date after currentDate, as a time zone change can produce',
    [-1, 0],
    2,
  ],
])('%s', (_title, daysAgo, expectedStreak) => {
  expect(computeStreakFor(daysAgo)).toBe(expectedStreak);
});

it('ignores abandoned sessions', () => {
  expect(computeStreakFor([0, 1], { status: 'abandoned' })).toBe(0);
});
