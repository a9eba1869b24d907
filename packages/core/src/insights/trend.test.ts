import { computeInsightsAfter } from './testing/computeInsightsAfter';

describe('trend', () => {
  it.each([
    ['improving', [60, 69, 79]],
    ['improving', [300, 306, 312, 318]],
    ['flat', [60, 62, 60]],
    ['declining', [100, 80, 60]],
  ])('is %s after %j', (direction, entries) => {
    expect(computeInsightsAfter(entries).trend.direction).toBe(direction);
  });

  it('is not reversed by one distressed session', () => {
    const entries = [60, 80, 100, { outcome: 'distressed', firstSignSec: 5 }];
    expect(computeInsightsAfter(entries).trend.direction).toBe('improving');
  });

  it('is declining after two distressed absences that end far lower', () => {
    const distressedEntries = [240, 9].map(firstSignSec => ({
      plannedSec: 374,
      outcome: 'distressed',
      firstSignSec,
    }));
    expect(
      computeInsightsAfter([300, 468, ...distressedEntries]).trend,
    ).toMatchObject({ direction: 'declining', toSec: 9 });
  });

  it('is flat when only the overtime increases', () => {
    const entries = [601, 604, 609].map(actualSec => ({
      plannedSec: 600,
      actualSec,
    }));
    expect(computeInsightsAfter(entries).trend.direction).toBe('flat');
  });

  it('ignores a calm early return', () => {
    const entries = [60, 80, 100, { plannedSec: 115, actualSec: 10 }];
    expect(computeInsightsAfter(entries).trend.toSec).toBe(100);
  });
});
