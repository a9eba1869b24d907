import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../testing/arbitraries';
import { addDays } from '../time/localDate';
import { buildSessionSteps } from './buildSessionSteps';

const ABSENCE = {
  type: 'absence',
  plannedSec: 201,
  dogId: 'dog-1',
  date: '2026-03-02',
};

function createAbsenceArbitrary(maxPlannedSec) {
  return fc.record({
    type: fc.constant('absence'),
    plannedSec: fc.integer({ min: 10, max: maxPlannedSec }),
    dogId: fc.uuid(),
    date: fc.nat(1000).map(dayCount => addDays('2026-01-01', dayCount)),
  });
}

function getWarmUpDurations(input) {
  return buildSessionSteps(input)
    .steps.filter(step => step.kind === 'warmUp')
    .map(step => step.durationSec);
}

function expectSessionLength(input) {
  const { estimatedTotalSec } = buildSessionSteps(input);
  expect(estimatedTotalSec).toBeGreaterThanOrEqual(15 * 60);
  expect(estimatedTotalSec).toBeLessThanOrEqual(30 * 60);
}

describe('absence', () => {
  it('totals 15 to 30 minutes for every target up to 30 minutes', () => {
    fc.assert(fc.property(createAbsenceArbitrary(1800), expectSessionLength), {
      ...PROPERTY_OPTIONS,
      numRuns: 3000,
    });
  });

  it('limits each warm-up to half the target and to 45 s', () => {
    fc.assert(
      fc.property(createAbsenceArbitrary(14400), input => {
        expect(Math.max(...getWarmUpDurations(input))).toBeLessThanOrEqual(
          Math.min(45, input.plannedSec / 2),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('alternates departures and rests, and ends with the target', () => {
    const { steps } = buildSessionSteps({ ...ABSENCE, plannedSec: 1000 });
    expect(steps.map(step => step.kind)).toEqual([
      'warmUp',
      'rest',
      'warmUp',
      'rest',
      'target',
    ]);
  });

  it('is a single departure when the target fills 30 minutes', () => {
    expect(buildSessionSteps({ ...ABSENCE, plannedSec: 1800 }).steps).toEqual([
      { kind: 'target', durationSec: 1800, repetition: 1 },
    ]);
  });

  it('gives each warm-up a different length', () => {
    expect(new Set(getWarmUpDurations(ABSENCE)).size).toBe(5);
  });

  it('changes the warm-ups from one date to the next', () => {
    expect(getWarmUpDurations({ ...ABSENCE, date: '2026-03-03' })).not.toEqual(
      getWarmUpDurations(ABSENCE),
    );
  });
});

describe('pre-departure', () => {
  const input = { ...ABSENCE, type: 'predeparture', plannedSec: 0 };

  it.each([1, 2, 3, 4, 5, 6])(
    'totals 15 to 30 minutes at level %i',
    predepartureLevel => {
      expectSessionLength({ ...input, predepartureLevel });
    },
  );

  it('repeats each cue up to the level, in order', () => {
    const cues = buildSessionSteps({
      ...input,
      predepartureLevel: 3,
    }).steps.filter(step => step.kind === 'cue');
    expect(cues.map(cue => cue.cueLevel).join('')).toBe('111112222233333');
  });
});
