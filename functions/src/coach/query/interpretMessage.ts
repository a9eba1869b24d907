import type { CoachTopic, SafetyAssessment } from '@doorstep/core';
import type { CoachContext } from '../context';
import { GUIDANCE } from '../guidance';
import {
  routeMessage,
  type MessageRoute,
  type RoutedQuestion,
} from '../routing';
import { replaceDogName } from '../routing/replaceDogName';
import type { OwnerMessage } from '../types';
import { findContinuationTopic } from './continuations';
import { estimateActivityDuration, parseDuration } from './durations';
import { resolveFollowUp } from './followUpQuery';
import { findSessionByNote } from './noteSearch';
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
  { dog, currentDate, countedSessions }: CoachContext,
  sessionId?: string,
): Query {
  const text = normalizeText(replaceDogName(question.text, dog.name));
  const statedSec = parseDuration(text);
  const estimatedSec = statedSec ? undefined : estimateActivityDuration(text);
  return {
    topic: question.topic,
    text,
    sessionId: sessionId ?? findSessionByNote(text, countedSessions)?.id,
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

function selectTopic(
  query: Query,
  question: RoutedQuestion,
  previous?: Query,
): CoachTopic | undefined {
  const isConfident = question.isConfident && isTopicPlausible(query);
  return (
    findContinuationTopic(query, previous) ??
    findTopicOverride(query, isConfident) ??
    (isConfident ? query.topic : findCoveringTopic(query, previous)) ??
    question.nearestTopics.find(topic => topic === previous?.topic)
  );
}

function resolveQuery(
  query: Query,
  question: RoutedQuestion,
  previous?: Query,
): Query | undefined {
  const topic = selectTopic(query, question, previous);
  return resolveFollowUp(query, previous) ?? (topic && { ...query, topic });
}

export function interpretMessage(
  context: CoachContext,
  { message, sessionId }: OwnerMessage,
): Interpretation {
  const { safety, questions } = routeMessage(message, {
    dogName: context.dog.name,
  });
  const previousState = context.recentMessages
    .filter(stored => stored.role === 'coach')
    .map(reply => reply.state)
    .findLast(({ query }) => query && query.topic !== 'small-talk');
  const toQuery = (question: RoutedQuestion): Query =>
    parseQuery(question, context, sessionId);
  // No later rule may replace a topic that the safety rules selected.
  const queries = hasSafetyConcern(safety)
    ? selectSafetyQuestions({ safety, questions }).map(toQuery)
    : questions.flatMap(
        question =>
          resolveQuery(toQuery(question), question, previousState?.query) ?? [],
      );
  const inheritedSafety = queries[0]?.elaboration && previousState?.safety;
  return {
    safety: inheritedSafety ?? safety,
    queries,
    nearestTopics: questions[0].nearestTopics,
  };
}
