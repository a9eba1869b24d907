import { buildDog, buildHistory, FIRST_DATE } from '../testing';
import { addDays } from '../time/localDate';
import { describePaceSuggestion } from './paceText';
import { suggestTargetDuration } from './suggestTargetDuration';

function suggestAfter(entries, { breakDayCount = 1, ...dogOverrides } = {}) {
  return suggestTargetDuration(
    buildDog(dogOverrides),
    buildHistory(entries),
    addDays(FIRST_DATE, entries.length - 1 + breakDayCount),
  );
}

function buildCalmEntries(...targetsSec) {
  return targetsSec.map(plannedSec => ({ plannedSec }));
}

const MILD_ENTRY = { plannedSec: 200, outcome: 'mild' };

describe('no suggestion', () => {
  it('returns null without sessions', () => {
    expect(suggestAfter([])).toBeNull();
  });

  it('returns null after three short calm results', () => {
    expect(suggestAfter(buildCalmEntries(60, 69, 79))).toBeNull();
  });

  it('returns null when the next session is pre-departure', () => {
    expect(suggestAfter(['distressed', 'distressed'])).toBeNull();
  });

  it('returns null when the difference from the plan is under 3 s', () => {
    expect(suggestAfter([{ plannedSec: 12, outcome: 'mild' }])).toBeNull();
  });

  it('returns null after eight calm absences at the full plan rate', () => {
    expect(
      suggestAfter(buildCalmEntries(60, 69, 79, 91, 105, 121, 139, 160)),
    ).toBeNull();
  });
});

describe('after signs', () => {
  it.each([
    ['earlySigns', 85, [{ ...MILD_ENTRY, firstSignSec: 100 }]],
    ['mildSigns', 153, [MILD_ENTRY]],
    ['repeatedMild', 144, [MILD_ENTRY, MILD_ENTRY]],
    [
      'recentSetback',
      70,
      [
        { plannedSec: 200 },
        { plannedSec: 230, outcome: 'distressed', firstSignSec: 100 },
      ],
    ],
    ['secondAttempt', 200, [MILD_ENTRY, { plannedSec: 200 }]],
    ['signWhileCalm', 400, [{ plannedSec: 400, firstSignSec: 300 }]],
  ])(
    'returns reasonCode %s and targetSec %i',
    (reasonCode, targetSec, entries) => {
      expect(suggestAfter(entries)).toEqual({ targetSec, reasonCode });
    },
  );
});

describe('step size', () => {
  it.each([
    ['firstAbsences', 102, buildCalmEntries(60, 69, 79, 100)],
    ['sustainableRate', 105, Array(10).fill({ plannedSec: 100 })],
    ['rebuilding', 159, [{ plannedSec: 180 }, MILD_ENTRY, { plannedSec: 150 }]],
    [
      'frequentSetbacks',
      104,
      ['calm', 'mild', 'calm', 'mild', 'calm', 'mild', { plannedSec: 100 }],
    ],
    ['longAbsence', 2080, Array(10).fill({ plannedSec: 2000 })],
  ])(
    'returns reasonCode %s and targetSec %i',
    (reasonCode, targetSec, entries) => {
      expect(suggestAfter(entries)).toEqual({ targetSec, reasonCode });
    },
  );

  it('grows to 7% after 50 consecutive calm absences', () => {
    expect(suggestAfter(Array(50).fill({ plannedSec: 100 })).targetSec).toBe(
      107,
    );
  });

  it.each([
    [5000, 5300],
    [10_000, 10_900],
  ])('limits the step from %i s to %i s', (plannedSec, targetSec) => {
    expect(suggestAfter(Array(90).fill({ plannedSec }))).toEqual({
      targetSec,
      reasonCode: 'largeStep',
    });
  });
});

describe('breaks', () => {
  it('ignores a break of 6 days', () => {
    expect(suggestAfter(['calm'], { breakDayCount: 6 })).toBeNull();
  });

  it.each([
    [7, 48],
    [21, 30],
  ])('after %i days shortens 60 s to %i s', (breakDayCount, targetSec) => {
    expect(suggestAfter(['calm'], { breakDayCount })).toEqual({
      targetSec,
      reasonCode: 'longBreak',
    });
  });

  it('reports a long break when a setback decides the target', () => {
    expect(
      suggestAfter(
        [{ plannedSec: 200, outcome: 'distressed', firstSignSec: 40 }],
        { breakDayCount: 10 },
      ),
    ).toEqual({ targetSec: 28, reasonCode: 'longBreak' });
  });
});

describe('limits', () => {
  it('limits a puppy to 2 h, even in the first session', () => {
    expect(
      suggestAfter([], { ageBand: 'puppy', baselineCalmSec: 7260 }),
    ).toEqual({ targetSec: 7200, reasonCode: 'puppyLimit' });
  });

  it('stays at a reached goal', () => {
    expect(suggestAfter(buildCalmEntries(600), { goalSec: 600 })).toEqual({
      targetSec: 600,
      reasonCode: 'goalReached',
    });
  });
});

it('explains a suggestion with the name of the dog', () => {
  expect(describePaceSuggestion(suggestAfter(['mild', 'calm']), 'Maple')).toBe(
    'Maple needed more than one try at that length. One more calm day there would make it solid.',
  );
});

it('keeps 40% of the target after mild signs in a session that ended in a warm-up', () => {
  expect(
    suggestAfter([{ plannedSec: 1300, actualSec: 9, outcome: 'mild' }])
      .targetSec,
  ).toBe(520);
});

it('returns null far below a recent calm time when no result was distressed', () => {
  expect(
    suggestAfter([
      { plannedSec: 190 },
      MILD_ENTRY,
      ...buildCalmEntries(100, 106),
    ]),
  ).toBeNull();
});
