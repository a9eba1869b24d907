import {
  describePattern,
  formatCount,
  formatLatestShare,
  formatList,
  SIGNS,
  type LoggedSession,
  type Sign,
} from '@doorstep/core';
import type { CoachContext } from '../context';
import { matchesWords, normalizeText } from '../query/text';
import type { Facts } from './types';
import {
  capitalizeText,
  describeSession,
  formatDay,
  formatOptionalDuration,
  quoteNote,
  SIGN_NOUNS,
} from './formatters';

const QUOTED_NOTE_COUNT = 2;
const LISTED_FIRST_SIGN_COUNT = 4;
const NOISE_PATTERN =
  /nois|loud|deliver|truck|doorbell|knock|siren|thunder|storm|firework|construction|drill|mailman|hallway|elevator/;

const SIGN_PATTERNS: Record<Sign, RegExp> = {
  bark: /bark/,
  howl: /howl/,
  chew: /chew/,
  scratchDoor: /scratch/,
  pace: /pacing|paced|s?he paces?\b/,
  panic: /panic/,
  toileting: /pee|poo|accident|toilet/,
  drooling: /drool/,
  whine: /whin|whimper/,
  pant: /pant/,
};

function describeSignCount(
  sign: Sign,
  { dog, recentSessions, currentDate }: CoachContext,
): string {
  const sessions = recentSessions.filter(({ signs }) => signs.includes(sign));
  const lastDate = sessions.at(-1)?.date;
  if (!lastDate) {
    return `There’s no ${SIGN_NOUNS[sign]} in ${dog.name}’s recent log.`;
  }
  const lastDay = formatDay(lastDate, currentDate);
  return sessions.length === 1
    ? `${dog.name}’s recent log shows ${SIGN_NOUNS[sign]} once, ${lastDay}.`
    : `${dog.name}’s log shows ${SIGN_NOUNS[sign]} in ${formatLatestShare(sessions.length, recentSessions.length)}, most recently ${lastDay}.`;
}

function quoteNotes(
  sessions: readonly LoggedSession[],
  { currentDate }: CoachContext,
): string {
  return sessions
    .map(
      ({ date, note }) =>
        `${capitalizeText(formatDay(date, currentDate))} you wrote, ${quoteNote(note)}`,
    )
    .join(' ');
}

export function buildPatternFacts(
  context: CoachContext,
  queryText: string,
): Facts {
  const { dog, insights, recentSessions, currentDate } = context;
  const [pattern] = insights.patterns;
  const [recurringSign] = insights.recurringSigns;
  const hardSessions = recentSessions.filter(
    ({ outcome }) => outcome !== 'calm',
  );
  const lastHardSession = hardSessions.at(-1);
  const annotatedSessions = recentSessions.filter(({ note }) => note?.trim());
  const annotatedHardSessions = hardSessions.filter(({ note }) => note?.trim());
  const noisySessions = hardSessions.filter(({ note = '' }) =>
    matchesWords(NOISE_PATTERN, normalizeText(note)),
  );
  const firstSignTimes = hardSessions
    .flatMap(({ firstSignSec }) => formatOptionalDuration(firstSignSec) ?? [])
    .slice(-LISTED_FIRST_SIGN_COUNT);
  const askedSign = SIGNS.find(sign =>
    matchesWords(SIGN_PATTERNS[sign], queryText),
  );
  return {
    pattern: pattern && describePattern(pattern, dog.name),
    hardTimeOfDay: pattern?.kind === 'timeOfDay' && pattern.timeOfDay,
    hasBreakPattern: pattern?.kind === 'afterBreak',
    hasWeekdayPattern: pattern?.kind === 'weekday',
    recurringSign:
      recurringSign && describeSignCount(recurringSign.sign, context),
    askedSign:
      recentSessions.length > 0 &&
      askedSign &&
      describeSignCount(askedSign, context),
    hardSessionCount:
      hardSessions.length > 0 &&
      formatCount(hardSessions.length, 'harder session'),
    lastHardSession:
      lastHardSession &&
      describeSession(lastHardSession, dog.name, currentDate),
    firstSignTimes: firstSignTimes.length > 1 && formatList(firstSignTimes),
    lastHardDay:
      lastHardSession && formatDay(lastHardSession.date, currentDate),
    notes: quoteNotes(annotatedSessions.slice(-QUOTED_NOTE_COUNT), context),
    hardNotes: quoteNotes(
      annotatedHardSessions.slice(-QUOTED_NOTE_COUNT),
      context,
    ),
    noiseNote: quoteNotes(noisySessions.slice(-1), context),
  };
}
