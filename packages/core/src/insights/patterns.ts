import type { LoggedSession } from '../model/records';
import { countDaysBetween, getWeekdayIndex } from '../time/localDate';
import { computeFisherPValue, type Sample } from './statistics';
import {
  createTimeOfDayClassifier,
  TIMES_OF_DAY,
  type TimeOfDay,
} from './timeOfDay';

const PATTERN_WINDOW_SIZE = 60;
const MIN_SAMPLE_SIZE = 4;
const MIN_NON_CALM_COUNT = 3;
const MIN_BREAK_DAY_COUNT = 2;
/** For each kind of pattern; divided among that kind's groups (Bonferroni correction). */
const SIGNIFICANCE_LEVEL = 0.025;
const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

type PatternGroup =
  | { kind: 'timeOfDay'; timeOfDay: TimeOfDay }
  | { kind: 'weekday'; weekdayIndex: number }
  | { kind: 'afterBreak' };

/** A group of sessions that is mild or distressed more often than the other sessions. */
export type Pattern = PatternGroup & {
  nonCalmCount: number;
  sessionCount: number;
  otherNonCalmCount: number;
  otherSessionCount: number;
};

function toSample(sessions: readonly LoggedSession[]): Sample {
  return {
    size: sessions.length,
    eventCount: sessions.filter(({ outcome }) => outcome !== 'calm').length,
  };
}

/** Returns the group's pattern, or an empty array when chance could explain it. */
function testGroup(
  group: PatternGroup,
  sessions: readonly LoggedSession[],
  isInGroup: (sessionIndex: number) => boolean,
  groupCount: number,
): Pattern[] {
  const sample = toSample(sessions.filter((_, index) => isInGroup(index)));
  const control = toSample(sessions.filter((_, index) => !isInGroup(index)));
  if (
    Math.min(sample.size, control.size) < MIN_SAMPLE_SIZE ||
    sample.eventCount < MIN_NON_CALM_COUNT ||
    computeFisherPValue(sample, control) > SIGNIFICANCE_LEVEL / groupCount
  ) {
    return [];
  }
  return [
    {
      ...group,
      nonCalmCount: sample.eventCount,
      sessionCount: sample.size,
      otherNonCalmCount: control.eventCount,
      otherSessionCount: control.size,
    },
  ];
}

function findTimeOfDayPatterns(
  sessions: readonly LoggedSession[],
  timeZone?: string,
): Pattern[] {
  // The `startedAt` of an imported session may be a default, not a recorded time.
  const timedSessions = sessions.filter(
    session => session.importedAt === undefined,
  );
  const getTimeOfDay = createTimeOfDayClassifier(timeZone);
  const times = timedSessions.map(({ startedAt }) => getTimeOfDay(startedAt));
  return TIMES_OF_DAY.flatMap(timeOfDay =>
    testGroup(
      { kind: 'timeOfDay', timeOfDay },
      timedSessions,
      index => times[index] === timeOfDay,
      TIMES_OF_DAY.length,
    ),
  );
}

function findWeekdayPatterns(sessions: readonly LoggedSession[]): Pattern[] {
  const weekdayIndexes = sessions.map(({ date }) => getWeekdayIndex(date));
  return WEEKDAY_NAMES.flatMap((_, weekdayIndex) =>
    testGroup(
      { kind: 'weekday', weekdayIndex },
      sessions,
      index => weekdayIndexes[index] === weekdayIndex,
      WEEKDAY_NAMES.length,
    ),
  );
}

function findBreakPatterns(sessions: readonly LoggedSession[]): Pattern[] {
  const followsBreak = sessions.map(({ date }, index) => {
    const previousDate = sessions[index - 1]?.date ?? date;
    return countDaysBetween(previousDate, date) > MIN_BREAK_DAY_COUNT;
  });
  return testGroup(
    { kind: 'afterBreak' },
    sessions,
    index => followsBreak[index] === true,
    1,
  );
}

export function findPatterns(
  countedSessions: readonly LoggedSession[],
  timeZone?: string,
): Pattern[] {
  const sessions = countedSessions.slice(-PATTERN_WINDOW_SIZE);
  return [
    ...findTimeOfDayPatterns(sessions, timeZone),
    ...findBreakPatterns(sessions),
    ...findWeekdayPatterns(sessions),
  ];
}

function describeGroup(group: PatternGroup): string {
  switch (group.kind) {
    case 'timeOfDay':
      return `${group.timeOfDay} sessions`;
    case 'weekday':
      return `${WEEKDAY_NAMES[group.weekdayIndex]} sessions`;
    case 'afterBreak':
      return 'sessions after two or more days off';
  }
}

export function describePattern(pattern: Pattern, dogName: string): string {
  return `${dogName} showed signs in ${pattern.nonCalmCount} of ${pattern.sessionCount} ${describeGroup(pattern)}, compared with ${pattern.otherNonCalmCount || 'none'} of the other ${pattern.otherSessionCount}.`;
}
