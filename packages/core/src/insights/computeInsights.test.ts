import fc from 'fast-check';
import { buildDog, buildHistory, buildSession, FIRST_DATE } from '../testing';
import {
  dogArbitrary,
  historyArbitrary,
  PROPERTY_OPTIONS,
} from '../testing/arbitraries';
import { addDays } from '../time/localDate';
import { computeInsights } from './computeInsights';
import { describeSustainedDecline } from './decline';
import { describeWeeklySummary } from './weeklySummary';

/** A numeric entry is a calm absence of that many seconds. */
function computeInsightsAfter(
  entries,
  { restDayCount = 0, ...dogOverrides } = {},
) {
  return computeInsights(
    buildDog(dogOverrides),
    buildHistory(
      entries.map(entry =>
        typeof entry === 'number' ? { plannedSec: entry } : entry,
      ),
    ),
    addDays(FIRST_DATE, entries.length - 1 + restDayCount),
  );
}

const DOOR_ENTRIES = [1, 1, 2, 2, 3].map(predepartureLevel => ({
  predepartureLevel,
}));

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

describe('weekly summary', () => {
  it.each([
    [
      '6 of 7 sessions were calm, and Maple’s calm time grew from 100 s to 3 min 21 s.',
      [87, 100, 115, 132, 152, { plannedSec: 175, outcome: 'mild' }, 175, 201],
      0,
    ],
    [
      '5 of 5 sessions were calm, and Maple moved up from level 1 to level 3 of door practice.',
      DOOR_ENTRIES,
      0,
    ],
    ['Maple was calm in 1 of 2 sessions this week.', ['calm', 'mild'], 0],
    ['Maple had one session this week, with mild signs.', ['mild'], 0],
    [
      'No sessions this week. One short, easy session gets Maple going again.',
      ['calm'],
      7,
    ],
    [
      'After Maple’s first session, you’ll see how the week is going here.',
      [],
      0,
    ],
  ])('reads "%s"', (expectedText, entries, restDayCount) => {
    const { weeklySummary } = computeInsightsAfter(entries, { restDayCount });
    expect(
      describeWeeklySummary(weeklySummary, 'Maple').replace(/\s/g, ' '),
    ).toBe(expectedText);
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

describe('sustained decline', () => {
  it('refers to a vet after three distressed sessions separated by rest days', () => {
    const sessions = [0, 3, 6].map(dayOffset =>
      buildSession({
        date: addDays(FIRST_DATE, dayOffset),
        outcome: 'distressed',
      }),
    );
    const { sustainedDecline } = computeInsights(
      buildDog(),
      sessions,
      addDays(FIRST_DATE, 7),
    );
    expect(describeSustainedDecline(sustainedDecline, 'Maple')).toMatch(
      /^Maple was distressed in 3 of the last 3 sessions\..*your vet\.$/,
    );
  });

  it('is detected when mild signs begin earlier and earlier', () => {
    const mildEntries = [250, 200, 150, 120, 90, 60].map(firstSignSec => ({
      plannedSec: 300,
      outcome: 'mild',
      firstSignSec,
    }));
    expect(
      computeInsightsAfter([300, 300, 300, ...mildEntries]).sustainedDecline,
    ).toMatchObject({ kind: 'calmTimeDecrease', fromSec: 300, toSec: 120 });
  });

  it.each([
    ['one setback', [100, 115, 'distressed', 'distressed']],
    ['two calm sessions', [...Array(4).fill('distressed'), 'calm', 'calm']],
    ['shorter calm absences', [600, 600, 600, ...Array(5).fill(60), 'mild']],
  ])('is absent after %s', (_, entries) => {
    expect(computeInsightsAfter(entries).sustainedDecline).toBeUndefined();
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
