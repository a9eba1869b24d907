import { buildHistory, FIRST_DATE } from '../testing';
import { addDays } from '../time/localDate';
import { computeForecast, computeGrowth, formatForecast } from './forecast';

function computeForecastAfter({
  sessionCount = 21,
  dailyFactor = 1.05,
  restDayCount = 0,
  targetSec = 1200,
} = {}) {
  const sessions = buildHistory(
    Array.from({ length: sessionCount }, (_, index) => ({
      plannedSec: Math.round(100 * dailyFactor ** index),
    })),
  );
  const currentDate = addDays(FIRST_DATE, sessionCount - 1 + restDayCount);
  return computeForecast(computeGrowth(sessions, currentDate), targetSec);
}

it('spans the 31 days that 5% a day needs from 265 s to 1200 s', () => {
  const { minDayCount, maxDayCount } = computeForecastAfter();
  expect(minDayCount).toBeLessThan(31);
  expect(maxDayCount).toBeGreaterThan(31);
});

it.each([
  ['the history is short', { sessionCount: 7 }],
  ['the trend is flat', { dailyFactor: 1 }],
  ['the trend is declining', { dailyFactor: 0.95 }],
  ['training stopped a week ago', { restDayCount: 7 }],
  ['targetSec is already reached', { targetSec: 200 }],
  ['targetSec is over 4 h', { targetSec: 14401 }],
  ['targetSec is over a year away', { dailyFactor: 1.01, targetSec: 14400 }],
])('is absent when %s', (_, options) => {
  expect(computeForecastAfter(options)).toBeUndefined();
});

it.each([
  [1, 1, '1–2 days'],
  [26, 55, '4–8 weeks'],
  [85, 190, '3–6 months'],
  [210, 630, '7+ months'],
])(
  'formats %i to %i days as "%s"',
  (minDayCount, maxDayCount, expectedText) => {
    expect(formatForecast({ minDayCount, maxDayCount })).toBe(expectedText);
  },
);
