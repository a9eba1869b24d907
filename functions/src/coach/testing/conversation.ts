import { assessSafety } from '@doorstep/core';
import { buildSeedHistory } from '../../../../dev/server/seedHistory';
import { TEST_LOGINS } from '../../../../dev/server/testLogins';
import { composeReply } from '../builtIn/composeReply';
import { composeOtherDogReply } from '../builtIn/otherDogReply';
import { buildCoachContext } from '../context';
import { interpretMessage } from '../query/interpretMessage';

/** A Saturday. */
export const CURRENT_DATE = '2027-01-09';

/** Builds a dog and its sessions from one character per day, ending the day before `CURRENT_DATE`. */
export function buildDogHistory(outcomes, fields = {}) {
  return buildSeedHistory({ ...fields, outcomes }, CURRENT_DATE);
}

export function buildLoginHistory(loginId) {
  const [{ outcomes, ...fields }] = TEST_LOGINS.find(
    ({ id }) => id === loginId,
  ).dogs;
  return buildDogHistory(outcomes, fields);
}

export function buildTestContext(history, overrides = {}) {
  return buildCoachContext({
    otherHistories: [],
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
  return (message, { sessionId, askedOn, ...overrides } = {}) => {
    const context = buildTestContext(history, { ...overrides, recentMessages });
    const ownerMessage = { message, sessionId, askedOn };
    const reply =
      composeOtherDogReply(context, ownerMessage) ??
      composeReply(context, interpretMessage(context, ownerMessage));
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
