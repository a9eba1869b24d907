import { buildDog, buildHistory, FIRST_DATE } from '../testing';
import { buildChartPoints } from './chartPoints';

function buildPointsFor(entries) {
  return buildChartPoints(buildDog(), buildHistory(entries));
}

it('plots a calm absence at actualSec', () => {
  expect(buildPointsFor([{ actualSec: 75 }])).toMatchObject([{ valueSec: 75 }]);
});

it('plots a mild absence at the first sign', () => {
  expect(buildPointsFor([{ outcome: 'mild', firstSignSec: 40 }])).toMatchObject(
    [{ valueSec: 40 }],
  );
});

it('plots a full-length distressed absence as a dip', () => {
  expect(
    buildPointsFor([
      { plannedSec: 100 },
      { plannedSec: 115, outcome: 'distressed' },
    ]),
  ).toMatchObject([{ valueSec: 100 }, { valueSec: 80 }]);
});

it('plots pre-departure on the baseline with the level practiced', () => {
  expect(
    buildPointsFor([
      { id: 'door', predepartureLevel: 3, outcome: 'distressed' },
    ]),
  ).toStrictEqual([
    {
      sessionId: 'door',
      date: FIRST_DATE,
      type: 'predeparture',
      outcome: 'distressed',
      valueSec: 0,
      level: 3,
      isEarlyReturn: false,
    },
  ]);
});

it('marks a calm absence that ended early', () => {
  expect(buildPointsFor([{ actualSec: 20 }])).toMatchObject([
    { valueSec: 20, isEarlyReturn: true },
  ]);
});

it('omits deleted and abandoned sessions', () => {
  expect(buildPointsFor([{ deletedAt: 1 }, { status: 'abandoned' }])).toEqual(
    [],
  );
});
