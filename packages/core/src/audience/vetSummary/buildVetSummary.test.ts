import fc from 'fast-check';
import {
  dogArbitrary,
  historyArbitrary,
  PROPERTY_OPTIONS,
} from '../../testing/arbitraries';
import { buildDog, buildHistory, FIRST_DATE } from '../../testing/builders';
import { addDays, toTimestamp } from '../../time/localDate';
import { buildVetSummary } from './buildVetSummary';
import { formatVetSummary } from './formatVetSummary';

function buildSummary(overrides = {}) {
  return buildVetSummary({
    profile: buildDog(),
    sessions: [],
    coachQuestions: [],
    currentDate: addDays(FIRST_DATE, 20),
    formatDate: date => date,
    ...overrides,
  });
}

/** Returns the shared text, with no-break spaces replaced. */
function buildText(history, dogFields = {}) {
  return formatVetSummary(
    buildSummary({
      profile: buildDog(dogFields),
      sessions: buildHistory(history),
    }),
  ).replace(/\u00A0/g, ' ');
}

it('states the adoption date of a rescue', () => {
  expect(buildText([], { isRescue: true, adoptedOn: '2026-01-05' })).toContain(
    '• Background: Rescue, adopted 2026-01-05',
  );
});

it('omits the session list when no session is logged', () => {
  expect(buildSummary().sections.map(({ heading }) => heading)).toEqual([
    'Red flags',
    'Profile',
    'Training and trend',
  ]);
});

describe('red flags', () => {
  it('reports no red flags when there are none', () => {
    expect(buildText(['calm'])).toContain('RED FLAGS\n• None found');
  });

  it('lists those of the profile', () => {
    expect(buildText([], { redFlags: ['aggression'] })).toContain(
      '• Shows aggression: Reported in the profile',
    );
  });

  it('quotes the latest note that reports one', () => {
    const session = { note: 'She refuses to eat her meals.' };
    expect(buildText([session, session])).toContain(
      'RED FLAGS\n• Refuses food or water: From a note on 2026-03-03: “She refuses to eat her meals.”\n\n',
    );
  });

  it('lists one from a coach question without quoting it', () => {
    const coachQuestions = [
      {
        text: 'She refuses to eat her meals.',
        createdAt: toTimestamp(FIRST_DATE),
      },
    ];
    expect(buildSummary({ coachQuestions }).sections[0].entries).toEqual([
      {
        label: 'Refuses food or water',
        value: 'Came up in a message to the app’s coach on 2026-03-02',
        isRedFlag: true,
      },
    ]);
  });

  it.each([
    ['Is he getting worse?', 'None found'],
    ['Bad day, is he getting worse', 'None found'],
    ['He is getting worse every day. Is that normal?', 'Is getting worse'],
    ['Has been getting worse for weeks', 'Is getting worse'],
  ])('reports the coach question "%s" as "%s"', (text, expectedLabel) => {
    const coachQuestions = [{ text, createdAt: toTimestamp(FIRST_DATE) }];
    expect(buildSummary({ coachQuestions }).sections[0].entries).toMatchObject([
      { label: expectedLabel },
    ]);
  });

  it('lists the days that paused the plan after a recovery', () => {
    expect(
      buildText([...Array(3).fill('distressed'), ...Array(12).fill('calm')]),
    ).toContain('• Distressed 3 days in a row: From 2026-03-02 to 2026-03-04');
  });

  it('lists repeated distress', () => {
    expect(buildText(['distressed', 'distressed', 'distressed'])).toContain(
      '• Repeated distress: In each of the last 3 sessions',
    );
  });
});

describe('trend', () => {
  it('states a decline in calm time', () => {
    expect(
      buildText([300, 200, 100].map(plannedSec => ({ plannedSec }))),
    ).toContain('Declining, from 5 min to 100 s');
  });

  it('does not report an improvement during repeated distress', () => {
    const setback = { outcome: 'distressed', plannedSec: 300 };
    expect(buildText(['calm', setback, setback, setback])).toContain(
      'Worse lately; overall from 60 s to 5 min',
    );
  });

  it('states the levels of a dog with only door practice', () => {
    expect(
      buildText([{ predepartureLevel: 1 }, { predepartureLevel: 2 }]),
    ).toContain('Level 2 of 6, from level 1');
  });
});

describe('recent sessions', () => {
  it('lists the latest ten, newest first', () => {
    const sessions = buildHistory(Array(12).fill('calm'));
    const { entries } = buildSummary({ sessions }).sections.at(-1);
    expect(entries.map(({ label }) => label)).toEqual(
      sessions
        .slice(2)
        .reverse()
        .map(({ date }) => `${date} · Calm`),
    );
  });

  it('includes the durations, signs and note', () => {
    const session = {
      outcome: 'mild',
      actualSec: 40,
      firstSignSec: 30,
      signs: ['pace'],
      note: 'Thunder',
    };
    expect(buildText([session])).toContain(
      'Alone for 40 s (planned 60 s). Pacing. First sign at 30 s. “Thunder”',
    );
  });

  it('excludes a deleted session', () => {
    expect(buildText([{ note: 'Thunder', deletedAt: 1 }])).not.toContain(
      'Thunder',
    );
  });
});

it('formats no missing value for any history', () => {
  fc.assert(
    fc.property(dogArbitrary, historyArbitrary, (profile, sessions) => {
      expect(formatVetSummary(buildSummary({ profile, sessions }))).not.toMatch(
        /undefined|NaN|false/,
      );
    }),
    PROPERTY_OPTIONS,
  );
});
