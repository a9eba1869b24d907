import fc from 'fast-check';
import { FIRST_DATE } from '../testing';
import {
  dogArbitrary,
  historyArbitrary,
  PROPERTY_OPTIONS,
} from '../testing/arbitraries';
import { addDays } from '../time/localDate';
import { computeInsights } from './computeInsights';
import {
  computeInsightsAfter,
  DOOR_ENTRIES,
} from './testing/computeInsightsAfter';

it.each([
  ['no sessions', []],
  ['only pre-departure sessions', DOOR_ENTRIES],
])('reports no durations for a dog with %s', (_, entries) => {
  expect(computeInsightsAfter(entries)).toMatchObject({
    currentCalmSec: undefined,
    bestTime: undefined,
    trend: undefined,
    growth: undefined,
    milestones: { reached: [], progress: 0 },
  });
});

it('counts sessions by outcome', () => {
  expect(computeInsightsAfter(['calm', 'mild', 'calm']).totals).toEqual({
    sessionCount: 3,
    calmCount: 2,
    mildCount: 1,
    distressedCount: 0,
    calmPercent: 67,
  });
});

it('lists only signs logged three times or more', () => {
  const entries = [['pace', 'bark'], ['pace', 'bark'], ['pace'], []].map(
    signs => ({ signs }),
  );
  expect(computeInsightsAfter(entries).recurringSigns).toEqual([
    { sign: 'pace', occurrenceCount: 3, sessionCount: 4, isRecent: true },
  ]);
});

describe('confirmedCalmSec', () => {
  const LONG_MILD_ABSENCE = { plannedSec: 600, outcome: 'mild' };

  it('is the current calm time when the best time is longer', () => {
    expect(computeInsightsAfter([300, 120]).confirmedCalmSec).toBe(120);
  });

  it('does not exceed the best time', () => {
    const entries = [60, LONG_MILD_ABSENCE, LONG_MILD_ABSENCE];
    expect(computeInsightsAfter(entries).confirmedCalmSec).toBe(60);
  });

  it('is 0 without a calm absence', () => {
    expect(computeInsightsAfter([LONG_MILD_ABSENCE]).confirmedCalmSec).toBe(0);
  });
});

describe('milestones', () => {
  it('reports progress toward the next milestone', () => {
    expect(computeInsightsAfter([150]).milestones).toMatchObject({
      next: { label: 'take out the trash' },
      progress: 0.5,
    });
  });

  it('has no next milestone at 4 h', () => {
    expect(computeInsightsAfter([14400]).milestones).toMatchObject({
      next: undefined,
      progress: 1,
    });
  });
});

describe('setbacks', () => {
  it('counts the days until the previous best is matched', () => {
    expect(
      computeInsightsAfter([100, 'distressed', 80, 92, 106]),
    ).toMatchObject({
      recoveries: [{ previousBestSec: 100, dayCount: 3 }],
      currentSetback: undefined,
    });
  });

  it('merges distress during a recovery into the current setback', () => {
    expect(
      computeInsightsAfter([100, 'distressed', 80, 'distressed']),
    ).toMatchObject({
      recoveries: [],
      currentSetback: { date: addDays(FIRST_DATE, 1) },
    });
  });
});

it('survives a JSON round trip for any history', () => {
  fc.assert(
    fc.property(dogArbitrary, historyArbitrary, (dog, sessions) => {
      const insights = computeInsights(
        { ...dog, goalSec: 14400 },
        sessions,
        addDays(FIRST_DATE, 59),
      );
      expect(JSON.parse(JSON.stringify(insights))).toEqual(insights);
    }),
    PROPERTY_OPTIONS,
  );
});

describe('after early progress', () => {
  const progress = [30, 40, 50, 60, 80, 100, 120, 150];
  const mildResults = Array(6).fill({ plannedSec: 170, outcome: 'mild' });
  const distressedResults = Array(3).fill({
    plannedSec: 170,
    outcome: 'distressed',
  });

  it('reports six mild results in a row as a plateau', () => {
    expect(computeInsightsAfter([...progress, ...mildResults]).plateau).toEqual(
      { type: 'absence', durationSec: 170, sessionCount: 6 },
    );
  });

  it.each([
    ['repeated mild results', mildResults],
    ['a distressed absence', [160, distressedResults[0]]],
    ['a sustained decline', distressedResults],
  ])('has no growth to forecast from after %s', (_cause, results) => {
    expect(
      computeInsightsAfter([...progress, ...results]).growth.dailyRate,
    ).toBe(0);
  });
});
