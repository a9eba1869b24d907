import { addDays, buildChartPoints } from '@doorstep/core';
import {
  buildDog,
  buildHistory,
  buildSession,
  FIRST_DATE,
} from '@doorstep/core/testing';
import fc from 'fast-check';
import {
  historyArbitrary,
  PROPERTY_OPTIONS,
} from '@doorstep/core/testing/arbitraries';
import {
  computeChartGeometry,
  findNearestMarker,
  PLOT_INSET,
} from './chartGeometry';

const SIZE = { width: 600 + 2 * PLOT_INSET, height: 200 };
/** With `SIZE`, each day is 10 units wide. */
const DATE_RANGE = { firstDate: FIRST_DATE, lastDate: addDays(FIRST_DATE, 60) };

function computeGeometry(sessions, dateRange = DATE_RANGE) {
  return computeChartGeometry(
    buildChartPoints(buildDog(), sessions),
    dateRange,
    SIZE,
  );
}

function buildSessionsOnDays(dayIndexes) {
  return dayIndexes.map(dayIndex =>
    buildSession({ date: addDays(FIRST_DATE, dayIndex) }),
  );
}

it('spaces markers by date', () => {
  const { markers } = computeGeometry(buildSessionsOnDays([0, 1, 10]));
  expect(markers.map(({ x }) => x - PLOT_INSET)).toEqual([0, 10, 100]);
});

it('centers the marker when the range is one date', () => {
  const { markers } = computeGeometry([buildSession()], {
    firstDate: FIRST_DATE,
    lastDate: FIRST_DATE,
  });
  expect(markers[0].x).toBe(SIZE.width / 2);
});

it('returns empty paths for no points', () => {
  expect(computeGeometry([])).toMatchObject({
    solidPath: '',
    dashedPath: '',
    areaPath: '',
  });
});

it('joins points across two rest days with a solid line', () => {
  expect(computeGeometry(buildSessionsOnDays([0, 3]))).toMatchObject({
    solidPath: 'M11.0 11.0L41.0 11.0',
    dashedPath: '',
  });
});

it('joins points across three rest days with a dashed line', () => {
  expect(computeGeometry(buildSessionsOnDays([0, 4]))).toMatchObject({
    solidPath: '',
    dashedPath: 'M11.0 11.0L51.0 11.0',
  });
});

it('draws a longer distressed absence below the calm one before it', () => {
  const [calm, distressed] = computeGeometry(
    buildHistory([
      { plannedSec: 100 },
      { plannedSec: 120, outcome: 'distressed' },
    ]),
  ).markers;
  expect(distressed.y).toBeGreaterThan(calm.y);
});

it('puts door practice among absences on the baseline', () => {
  const { markers } = computeGeometry(
    buildHistory(['calm', { predepartureLevel: 6 }]),
  );
  expect(markers[1]).toMatchObject({
    y: SIZE.height - PLOT_INSET,
    isOnBaseline: true,
  });
});

it('plots the level when there are no absences', () => {
  const { markers, ticks } = computeGeometry([
    buildSession({ predepartureLevel: 3 }),
  ]);
  expect(ticks).toContainEqual({ label: 'Level 3', y: markers[0].y });
});

it.each([
  [-50, 0],
  [PLOT_INSET + 49, 0],
  [PLOT_INSET + 51, 10],
  [5000, 10],
])('finds the marker nearest to x = %i on day %i', (x, expectedDayIndex) => {
  const { markers } = computeGeometry(buildSessionsOnDays([0, 10]));
  expect(findNearestMarker(markers, x).dayIndex).toBe(expectedDayIndex);
});

it('keeps every marker of any history inside the plot', () => {
  fc.assert(
    fc.property(historyArbitrary, sessions => {
      const outsideMarkers = computeGeometry(sessions).markers.filter(
        ({ x, y }) => !(x > 0 && x < SIZE.width && y > 0 && y < SIZE.height),
      );
      expect(outsideMarkers).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('omits a calm early return from the line', () => {
  expect(
    computeGeometry(buildHistory(['calm', { actualSec: 10 }, 'calm']))
      .solidPath,
  ).toBe('M11.0 11.0L31.0 11.0');
});

it('joins early returns when there is no other absence', () => {
  expect(
    computeGeometry(
      buildHistory(Array(2).fill({ plannedSec: 600, actualSec: 60 })),
    ).solidPath,
  ).toBe('M11.0 11.0L21.0 11.0');
});
