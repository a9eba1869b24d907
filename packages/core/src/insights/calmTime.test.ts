import { computeInsightsAfter } from './testing/computeInsightsAfter';

describe('current calm time', () => {
  it('falls to the first sign of a distressed absence', () => {
    const entries = [
      407,
      468,
      { plannedSec: 538, outcome: 'distressed', firstSignSec: 240 },
    ];
    expect(computeInsightsAfter(entries).currentCalmSec).toBe(240);
  });

  it('does not exceed the longest calm absence', () => {
    const mildEntry = { plannedSec: 14, outcome: 'mild' };
    expect(
      computeInsightsAfter([13, mildEntry, mildEntry]).currentCalmSec,
    ).toBe(13);
  });

  it('falls to the next target after distress without a first sign', () => {
    const entries = [100, { plannedSec: 115, outcome: 'distressed' }];
    expect(computeInsightsAfter(entries).currentCalmSec).toBe(80);
  });
});

describe('best time', () => {
  it.each([
    [[60, 69], 69, true],
    [[60], 60, false],
    [[69, 69], 69, false],
    [[60, { plannedSec: 90, outcome: 'mild' }], 60, false],
  ])(
    'after %j is %i s with isNewBest %s',
    (entries, durationSec, isNewBest) => {
      expect(computeInsightsAfter(entries).bestTime).toMatchObject({
        durationSec,
        isNewBest,
      });
    },
  );
});
