import { buildDog, buildHistory, buildSession } from '../testing';
import { computePlan } from './computePlan';

function computePlanAfter(entries, dogOverrides = {}) {
  return computePlan(buildDog(dogOverrides), buildHistory(entries));
}

describe('initial plan', () => {
  it('starts with an absence at the baseline', () => {
    expect(computePlanAfter([])).toMatchObject({
      nextSessionType: 'absence',
      currentAbsenceSec: 60,
      lastCalmAbsenceSec: 60,
      predepartureLevel: 6,
    });
  });

  it('starts at pre-departure level 1 when onset is departureCues', () => {
    expect(
      computePlanAfter([], { onsetTiming: 'departureCues' }),
    ).toMatchObject({ nextSessionType: 'predeparture', predepartureLevel: 1 });
  });

  it('starts at pre-departure level 4 when the baseline is under 10 s', () => {
    expect(computePlanAfter([], { baselineCalmSec: 9 })).toMatchObject({
      nextSessionType: 'predeparture',
      predepartureLevel: 4,
      currentAbsenceSec: 10,
    });
  });
});

describe('absence results', () => {
  it.each([
    [60, 69],
    [50, 58],
    [10, 15],
    [14000, 14400],
  ])('increases a calm %i s absence to %i s', (plannedSec, expectedSec) => {
    expect(computePlanAfter([{ plannedSec }])).toMatchObject({
      currentAbsenceSec: expectedSec,
      lastCalmAbsenceSec: plannedSec,
    });
  });

  it('repeats the target after a calm early return', () => {
    expect(computePlanAfter([{ plannedSec: 80, actualSec: 20 }])).toMatchObject(
      {
        currentAbsenceSec: 80,
        lastCalmAbsenceSec: 60,
        reasonCode: 'calmEarlyReturn',
      },
    );
  });

  it('repeats the recorded plannedSec after a mild result', () => {
    expect(
      computePlanAfter([{ plannedSec: 45, outcome: 'mild' }]).currentAbsenceSec,
    ).toBe(45);
  });

  it('decreases to 80% of the last calm absence after distress', () => {
    const plan = computePlanAfter([
      { plannedSec: 100 },
      { plannedSec: 120, outcome: 'distressed' },
    ]);
    expect(plan).toMatchObject({
      nextSessionType: 'absence',
      currentAbsenceSec: 80,
    });
  });

  it('switches to pre-departure level 6 after two distressed results', () => {
    const plan = computePlanAfter([
      { plannedSec: 100 },
      { plannedSec: 120, outcome: 'distressed' },
      { plannedSec: 80, outcome: 'distressed' },
    ]);
    expect(plan).toMatchObject({
      nextSessionType: 'predeparture',
      predepartureLevel: 6,
      currentAbsenceSec: 64,
    });
  });

  it('replaces a stale lastCalmAbsenceSec with the observed calm time', () => {
    const plan = computePlanAfter(
      [
        { plannedSec: 600, outcome: 'distressed' },
        { plannedSec: 480, outcome: 'distressed', firstSignSec: 50 },
      ],
      { baselineCalmSec: 600 },
    );
    expect(plan).toMatchObject({
      nextSessionType: 'predeparture',
      lastCalmAbsenceSec: 50,
      currentAbsenceSec: 40,
    });
  });
});

describe('pre-departure results', () => {
  function buildLevelResult(predepartureLevel, outcome = 'calm') {
    return { predepartureLevel, outcome };
  }

  it('keeps the level after one calm result', () => {
    expect(computePlanAfter([buildLevelResult(2)]).predepartureLevel).toBe(2);
  });

  it('raises the level after two calm results separated by a mild one', () => {
    const plan = computePlanAfter([
      buildLevelResult(2),
      buildLevelResult(2, 'mild'),
      buildLevelResult(2),
    ]);
    expect(plan.predepartureLevel).toBe(3);
  });

  it.each([
    [3, 2],
    [1, 1],
  ])('moves from level %i to %i after distress', (level, expectedLevel) => {
    expect(
      computePlanAfter([buildLevelResult(level, 'distressed')])
        .predepartureLevel,
    ).toBe(expectedLevel);
  });

  it.each([
    ['distress', buildLevelResult(1, 'distressed')],
    ['a change of level', buildLevelResult(2, 'mild')],
    ['an absence', { outcome: 'mild' }],
  ])('resets the calm count after %s', (_cause, interruption) => {
    expect(
      computePlanAfter([buildLevelResult(1), interruption, buildLevelResult(1)])
        .predepartureLevel,
    ).toBe(1);
  });

  it('switches to absences at the unchanged target after one calm result at level 6', () => {
    expect(computePlanAfter([buildLevelResult(6)])).toMatchObject({
      nextSessionType: 'absence',
      currentAbsenceSec: 60,
    });
  });
});

describe('counted sessions', () => {
  it.each([
    ['abandoned', { status: 'abandoned' }],
    ['deleted', { deletedAt: 1 }],
    ['unlogged', { outcome: undefined }],
  ])('ignores a session that is %s', (_state, overrides) => {
    expect(computePlanAfter([overrides])).toEqual(computePlanAfter([]));
  });

  it('counts the worse of two outcomes on one date', () => {
    const sessions = [
      buildSession({ id: 'a', outcome: 'mild', startedAt: 1 }),
      buildSession({ id: 'b', startedAt: 2 }),
    ];
    expect(computePlan(buildDog(), sessions).reasonCode).toBe('mildRepeat');
  });

  it('counts the later of two equal outcomes on one date', () => {
    const sessions = [
      buildSession({ id: 'a', plannedSec: 100, startedAt: 2 }),
      buildSession({ id: 'b', startedAt: 1 }),
    ];
    expect(computePlan(buildDog(), sessions).currentAbsenceSec).toBe(115);
  });
});

describe('pause', () => {
  const distressedDays = ['distressed', 'distressed', 'distressed'];
  const [, , thirdSession, fourthSession] = buildHistory([
    ...distressedDays,
    'calm',
  ]);

  it('pauses after distress on three consecutive dates', () => {
    expect(computePlanAfter(distressedDays).isPaused).toBe(true);
  });

  it('does not pause when a rest day separates the distressed results', () => {
    expect(
      computePlanAfter([
        'distressed',
        'distressed',
        { outcome: 'distressed', date: fourthSession.date },
      ]).isPaused,
    ).toBe(false);
  });

  it('resumes after an acknowledgement', () => {
    expect(
      computePlanAfter(distressedDays, {
        vetAdviceAcknowledgedAt: [thirdSession.startedAt],
      }).isPaused,
    ).toBe(false);
  });

  it('ignores an acknowledgement from before the third session', () => {
    expect(
      computePlanAfter(distressedDays, {
        vetAdviceAcknowledgedAt: [thirdSession.startedAt - 1],
      }).isPaused,
    ).toBe(true);
  });

  it('pauses again on a fourth distressed date', () => {
    expect(
      computePlanAfter([...distressedDays, 'distressed'], {
        vetAdviceAcknowledgedAt: [thirdSession.startedAt],
      }).isPaused,
    ).toBe(true);
  });

  it('does not increase after a calm absence started during the pause, even once acknowledged', () => {
    const plan = computePlanAfter([...distressedDays, { plannedSec: 30 }], {
      vetAdviceAcknowledgedAt: [fourthSession.startedAt + 1],
    });
    expect(plan).toMatchObject({
      isPaused: false,
      currentAbsenceSec: 30,
      lastCalmAbsenceSec: 30,
    });
  });

  it('does not end pre-departure during the pause', () => {
    expect(
      computePlanAfter([...distressedDays, { predepartureLevel: 6 }])
        .nextSessionType,
    ).toBe('predeparture');
  });
});

it.each([
  ['levelMildAtMinimum', [{ predepartureLevel: 1, outcome: 'mild' }]],
  ['levelMildRepeat', [{ predepartureLevel: 2, outcome: 'mild' }]],
  ['levelsCompleted', [{ predepartureLevel: 6 }]],
  ['absencesResumed', ['distressed', 'distressed', { predepartureLevel: 6 }]],
])('has reasonCode %s after %j', (expectedReasonCode, entries) => {
  expect(computePlan(buildDog(), buildHistory(entries)).reasonCode).toBe(
    expectedReasonCode,
  );
});
