import type { CoachTopic, LocalDate, SafetyAssessment } from '@doorstep/core';
import type { CoachContext } from '../context';
import { GUIDANCE } from '../guidance';
import { routeMessage, type RoutedQuestion } from '../routing';
import { replaceDogName } from '../routing/replaceDogName';
import type { OwnerMessage } from '../types';
import { estimateActivityDuration, parseDuration } from './durations';
import { resolveFollowUp } from './followUpQuery';
import { parseDeadline, parsePeriod } from './periods';
import { matchesWords, normalizeText } from './text';
import { findTopicOverride, isTopicPlausible } from './topicOverrides';
import type { Query } from './types';

export interface Interpretation {
  safety: SafetyAssessment;
  /** Empty when the message is unclear. */
  queries: Query[];
  nearestTopics: CoachTopic[];
}

export function hasSafetyConcern(safety: SafetyAssessment): boolean {
  return (
    safety.isEmergency ||
    safety.isOwnerInCrisis ||
    safety.mentionsMedication ||
    safety.redFlags.length > 0
  );
}

function parseQuery(
  question: RoutedQuestion,
  dogName: string,
  currentDate: LocalDate,
): Query {
  const text = normalizeText(replaceDogName(question.text, dogName));
  const statedSec = parseDuration(text);
  const estimatedSec = statedSec ? undefined : estimateActivityDuration(text);
  return {
    topic: question.topic,
    text,
    period: parsePeriod(text, currentDate),
    deadline: parseDeadline(text, currentDate),
    durationSec: statedSec ?? estimatedSec,
    isDurationEstimated: estimatedSec !== undefined,
  };
}

/** Keeps the previous topic for an unclear question that one of its answers covers. */
function continueTopic(query: Query, previous?: Query): Query | undefined {
  const isCovered =
    previous &&
    Object.values(GUIDANCE[previous.topic].answers).some(
      ({ pattern }) => pattern && matchesWords(pattern, query.text),
    );
  return isCovered ? { ...query, topic: previous.topic } : undefined;
}

function resolveQuery(
  query: Query,
  isRouteConfident: boolean,
  previous?: Query,
): Query | undefined {
  const isConfident = isRouteConfident && isTopicPlausible(query);
  const topic = findTopicOverride(query, isConfident);
  return (
    resolveFollowUp(query, previous) ??
    (topic && { ...query, topic }) ??
    (isConfident ? query : continueTopic(query, previous))
  );
}

export function interpretMessage(
  { dog, currentDate, recentMessages }: CoachContext,
  { message, sessionId }: OwnerMessage,
): Interpretation {
  const { safety, questions } = routeMessage(message, { dogName: dog.name });
  const previousState = recentMessages
    .filter(stored => stored.role === 'coach')
    .map(reply => reply.state)
    .findLast(({ query }) => query && query.topic !== 'small-talk');
  const queries = questions.flatMap(question => {
    const query = { ...parseQuery(question, dog.name, currentDate), sessionId };
    // No later rule may replace a topic that the safety rules selected.
    return hasSafetyConcern(safety)
      ? query
      : (resolveQuery(query, question.isConfident, previousState?.query) ?? []);
  });
  const inheritedSafety = queries[0]?.elaboration && previousState?.safety;
  return {
    safety: inheritedSafety ?? safety,
    queries,
    nearestTopics: questions[0].nearestTopics,
  };
}
