import { addDays, assessSafety, countDaysBetween } from '@doorstep/core';
import { buildDog, simulateOutcomes } from '@doorstep/core/testing';
import { TEST_LOGINS } from '../../../../dev/server/testLogins';
import { composeReply } from '../builtIn/composeReply';
import { buildCoachContext } from '../context';
import { interpretMessage } from '../query/interpretMessage';

/** A Saturday. */
export const CURRENT_DATE = '2027-01-09';

const OUTCOMES_BY_CHARACTER = { c: 'calm', m: 'mild', d: 'distressed' };

/** Builds a dog and its sessions from one character per day, ending the day before `CURRENT_DATE`. */
export function buildDogHistory(
  outcomes,
  { notes, adoptedDaysAgo, goalInDays, ...fields } = {},
) {
  const dog = buildDog({
    ...fields,
    adoptedOn: adoptedDaysAgo && addDays(CURRENT_DATE, -adoptedDaysAgo),
    goalDate: goalInDays && addDays(CURRENT_DATE, goalInDays),
  });
  const sessions = simulateOutcomes(
    dog,
    [...outcomes].map(character => OUTCOMES_BY_CHARACTER[character] ?? null),
    { lastDate: addDays(CURRENT_DATE, -1) },
  ).map(session => ({
    ...session,
    note: notes?.[countDaysBetween(session.date, CURRENT_DATE)],
  }));
  return { dog, sessions };
}

export function buildLoginHistory(loginId) {
  const [{ outcomes, ...fields }] = TEST_LOGINS.find(
    ({ id }) => id === loginId,
  ).dogs;
  return buildDogHistory(outcomes, fields);
}

export function buildTestContext(history, overrides = {}) {
  return buildCoachContext({
    recentMessages: [],
    currentDate: CURRENT_DATE,
    timeZone: 'UTC',
    ...history,
    ...overrides,
  });
}

/** Returns a function that sends one message to the built-in coach and keeps the conversation. */
export function startConversation(history) {
  const recentMessages = [];
  return (message, { sessionId, ...overrides } = {}) => {
    const context = buildTestContext(history, { ...overrides, recentMessages });
    const reply = composeReply(
      context,
      interpretMessage(context, { message, sessionId }),
    );
    recentMessages.push(
      { role: 'user', text: message },
      { role: 'coach', ...reply },
    );
    return reply;
  };
}

export function getLastReply(history, ...messages) {
  const sendMessage = startConversation(history);
  return messages.map(message => sendMessage(message)).at(-1);
}

/** Answers `query` without routing. */
export function composeTopicReply(context, query) {
  return composeReply(context, {
    safety: assessSafety(''),
    queries: [{ text: '', ...query }],
    nearestTopics: [],
  });
}
