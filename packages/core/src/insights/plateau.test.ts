import { computeInsightsAfter } from './testing/computeInsightsAfter';

describe('plateau', () => {
  it('is detected after six absences without progress', () => {
    expect(computeInsightsAfter(Array(6).fill('mild')).plateau).toEqual({
      type: 'absence',
      durationSec: 60,
      sessionCount: 6,
    });
  });

  it('is detected after six sessions at one level', () => {
    const entries = Array(6).fill({ predepartureLevel: 2, outcome: 'mild' });
    expect(computeInsightsAfter(entries).plateau).toEqual({
      type: 'predeparture',
      level: 2,
      sessionCount: 6,
    });
  });

  it('is absent after small calm steps and one step back', () => {
    const entries = [10, 11, 12, 13, { plannedSec: 14, outcome: 'mild' }, 10];
    expect(computeInsightsAfter(entries).plateau).toBeUndefined();
  });

  it('is absent while the goal is maintained', () => {
    expect(
      computeInsightsAfter(Array(8).fill(600), { goalSec: 600 }).plateau,
    ).toBeUndefined();
  });

  it('is absent during a steady recovery', () => {
    expect(
      computeInsightsAfter([100, 'distressed', 70, 75, 80, 86, 93, 100])
        .plateau,
    ).toBeUndefined();
  });
});
