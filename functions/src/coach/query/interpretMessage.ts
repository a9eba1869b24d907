import type { CoachTopic, LocalDate, SafetyAssessment } from '@doorstep/core';
import type { CoachContext } from '../context';
import { GUIDANCE } from '../guidance';
import {
  routeMessage,
  type MessageRoute,
  type RoutedQuestion,
} from '../routing';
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

/** Keeps another topic beside a safety topic only when it is a separate question and nothing is urgent. */
function selectSafetyQuestions({
  safety,
  questions,
}: MessageRoute): RoutedQuestion[] {
  const isUrgent = safety.isEmergency || safety.isOwnerInCrisis;
  return questions.filter(
    ({ topic, text }, index) =>
      index === 0 ||
      topic === 'urgent-safety' ||
      (!isUrgent && (topic === 'medication' || text !== questions[0].text)),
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

/** Returns the previous or the routed topic for an unclear question, when one of its answers matches. */
function findCoveringTopic(
  query: Query,
  previous?: Query,
): CoachTopic | undefined {
  return [previous?.topic ?? [], query.topic]
    .flat()
    .filter(topic => topic !== 'small-talk' && topic !== 'off-topic')
    .find(topic =>
      Object.values(GUIDANCE[topic].answers).some(
        ({ pattern }) => pattern && matchesWords(pattern, query.text),
      ),
    );
}

function resolveQuery(
  query: Query,
  isRouteConfident: boolean,
  previous?: Query,
): Query | undefined {
  const isConfident = isRouteConfident && isTopicPlausible(query);
  const topic =
    findTopicOverride(query, isConfident) ??
    (isConfident ? query.topic : findCoveringTopic(query, previous));
  return resolveFollowUp(query, previous) ?? (topic && { ...query, topic });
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
  const toQuery = (question: RoutedQuestion): Query => ({
    ...parseQuery(question, dog.name, currentDate),
    sessionId,
  });
  // No later rule may replace a topic that the safety rules selected.
  const queries = hasSafetyConcern(safety)
    ? selectSafetyQuestions({ safety, questions }).map(toQuery)
    : questions.flatMap(
        question =>
          resolveQuery(
            toQuery(question),
            question.isConfident,
            previousState?.query,
          ) ?? [],
      );
  const inheritedSafety = queries[0]?.elaboration && previousState?.safety;
  return {
    safety: inheritedSafety ?? safety,
    queries,
    nearestTopics: questions[0].nearestTopics,
  };
}
