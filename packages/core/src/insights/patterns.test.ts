import {
  buildHistory,
  buildSession,
  createSeededRandom,
  FIRST_DATE,
} from '../testing';
import { addDays, toTimestamp } from '../time/localDate';
import { describePattern, findPatterns } from './patterns';

/** 24 sessions: four at 19:00 UTC, three of them mild, and the rest calm at 09:00 UTC. */
function buildEveningHistory(overrides = {}) {
  return Array.from({ length: 24 }, (_, index) => {
    const date = addDays(FIRST_DATE, index);
    const isEvening = index % 6 === 0;
    return buildSession({
      date,
      startedAt: Date.parse(`${date}T${isEvening ? '19' : '09'}:00Z`),
      outcome: isEvening && index > 0 ? 'mild' : 'calm',
      ...overrides,
    });
  });
}

function buildRandomHistory(sessionCount, getRandom) {
  const nonCalmProbability = 0.1 + getRandom() * 0.4;
  let date = FIRST_DATE;
  return Array.from({ length: sessionCount }, () => {
    date = addDays(date, getRandom() < 0.2 ? 3 : 1);
    return buildSession({
      date,
      startedAt: toTimestamp(date, `${7 + Math.floor(getRandom() * 15)}:00`),
      outcome: getRandom() < nonCalmProbability ? 'mild' : 'calm',
    });
  });
}

function describePatterns(sessions) {
  return findPatterns(sessions, 'UTC').map(pattern =>
    describePattern(pattern, 'Maple'),
  );
}

it('finds a time-of-day pattern', () => {
  expect(describePatterns(buildEveningHistory())).toEqual([
    'Maple showed signs in 3 of 4 evening sessions, compared with none of the other 20.',
  ]);
});

it('classifies the time of day in the given timeZone', () => {
  expect(findPatterns(buildEveningHistory(), 'America/New_York')).toMatchObject(
    [{ timeOfDay: 'afternoon' }],
  );
});

it('ignores the start time of imported sessions', () => {
  expect(describePatterns(buildEveningHistory({ importedAt: 1 }))).toEqual([]);
});

it('finds a weekday pattern', () => {
  const outcomes = Array.from({ length: 28 }, (_, index) =>
    index % 7 === 0 || index === 3 ? 'mild' : 'calm',
  );
  expect(describePatterns(buildHistory(outcomes))).toEqual([
    'Maple showed signs in 4 of 4 Monday sessions, compared with 1 of the other 24.',
  ]);
});

it('finds an after-break pattern', () => {
  const sessions = [0, 6, 12, 18, 24].flatMap(dayOffset =>
    buildHistory(
      ['mild', 'calm', 'calm', 'calm'],
      addDays(FIRST_DATE, dayOffset),
    ),
  );
  expect(describePatterns(sessions)).toEqual([
    'Maple showed signs in 4 of 4 sessions after two or more days off, compared with 1 of the other 16.',
  ]);
});

it.each([15, 30, 60])(
  'finds a pattern in under 5%% of random histories of %i sessions',
  sessionCount => {
    const getRandom = createSeededRandom(sessionCount);
    const histories = Array.from({ length: 1000 }, () =>
      buildRandomHistory(sessionCount, getRandom),
    );
    const falsePositives = histories.filter(
      sessions => findPatterns(sessions).length > 0,
    );
    expect(falsePositives.length).toBeLessThan(50);
  },
);
