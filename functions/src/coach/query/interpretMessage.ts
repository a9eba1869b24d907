import type { CoachTopic, SafetyAssessment } from '@doorstep/core';
import type { CoachContext } from '../context';
import { getProgressStatus } from '../facts/progressFacts';
import { GUIDANCE } from '../guidance';
import {
  routeMessage,
  type MessageRoute,
  type RoutedQuestion,
} from '../routing';
import { replaceDogName } from '../routing/replaceDogName';
import type { OwnerMessage } from '../types';
import { findContinuationTopic } from './continuations';
import { resolveCoverQuestion } from './coverQuestion';
import { estimateActivityDuration, parseDuration } from './durations';
import { resolveFollowUp } from './followUpQuery';
import { findSessionByNote } from './noteSearch';
import { parseDeadline, parsePeriod } from './periods';
import { isBareDeclineQuestion } from './polarity';
import { matchesWords, normalizeText } from './text';
import { findTopicOverride, isTopicPlausible } from './topicOverrides';
import { computeTopicPriors, hasBackReference } from './topicPriors';
import type { Query } from './types';

export interface Interpretation {
  safety: SafetyAssessment;
  /** Empty when the message is unclear. */
  queries: Query[];
  nearestTopics: CoachTopic[];
}

/** Asks for a judgment of whatever the previous turn was about. */
const BARE_EVALUATION =
  /^((so|but|and) )?((is|was) (that|this|it) (ok(ay)?|alright|fine|good|bad|awful|terrible|wrong|normal|safe|serious|a problem)( of me)?|should i (worry|be (worried|concerned)))\W*$/;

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

/** Returns the topic of today’s last reply, skipping small talk. Absent after an unclear or declined message. */
function findActiveTopic({
  sameDayReplies,
}: CoachContext): CoachTopic | undefined {
  const topic = sameDayReplies
    .map(reply => reply.state.query?.topic)
    .findLast(candidate => candidate !== 'small-talk');
  return topic === 'off-topic' ? undefined : topic;
}

/** True when at least two signals tie an unclear question to `activeTopic`. */
function continuesTopic(
  { text }: Query,
  { nearestTopics }: RoutedQuestion,
  activeTopic: CoachTopic,
): boolean {
  const hasMatchingAnswer = Object.values(GUIDANCE[activeTopic].answers).some(
    ({ pattern }) => pattern && matchesWords(pattern, text),
  );
  const signals = [
    hasMatchingAnswer,
    hasBackReference(text),
    nearestTopics.includes(activeTopic),
  ];
  return signals.filter(Boolean).length >= 2;
}

function selectTopic(
  query: Query,
  question: RoutedQuestion,
  activeTopic?: CoachTopic,
): CoachTopic | undefined {
  if (activeTopic && BARE_EVALUATION.test(query.text)) {
    return activeTopic;
  }
  const isConfident = question.isConfident && isTopicPlausible(query);
  const override = findTopicOverride(query, isConfident);
  if (override || isConfident) {
    return override ?? query.topic;
  }
  return activeTopic && continuesTopic(query, question, activeTopic)
    ? activeTopic
    : undefined;
}

function routeInContext(
  context: CoachContext,
  message: string,
  activeTopic?: CoachTopic,
): MessageRoute {
  const dogName = context.dog.name;
  const text = normalizeText(replaceDogName(message, dogName));
  const route = routeMessage(message, {
    dogName,
    priors: computeTopicPriors(context, text, activeTopic),
  });
  if (
    !isBareDeclineQuestion(text) ||
    getProgressStatus(context) !== 'improving'
  ) {
    return route;
  }
  // "Is she getting worse?" reports no decline, and the log shows none.
  return {
    safety: { ...route.safety, redFlags: [] },
    questions: [
      { ...route.questions[0], topic: 'regression', isConfident: true },
    ],
  };
}

export function interpretMessage(
  context: CoachContext,
  { message, sessionId }: OwnerMessage,
): Interpretation {
  const activeTopic = findActiveTopic(context);
  const route = routeInContext(context, message, activeTopic);
  const { safety, questions } = route;
  const previousState = context.recentMessages
    .filter(stored => stored.role === 'coach')
    .map(reply => reply.state)
    .findLast(({ query }) => query && query.topic !== 'small-talk');
  const previous = previousState?.query;
  const resolveQuery = (question: RoutedQuestion): Query | undefined => {
    const query = parseQuery(question, context, sessionId);
    const topic =
      findContinuationTopic(query, previous) ??
      selectTopic(query, question, activeTopic);
    return (
      resolveCoverQuestion(context, query, previous) ??
      resolveFollowUp(query, previous) ??
      (topic && { ...query, topic })
    );
  };
  // No later rule may replace a topic that the safety rules selected.
  const queries = hasSafetyConcern(safety)
    ? selectSafetyQuestions(route).map(question =>
        parseQuery(question, context, sessionId),
      )
    : questions.flatMap(question => resolveQuery(question) ?? []);
  const inheritedSafety = queries[0]?.elaboration && previousState?.safety;
  return {
    safety: inheritedSafety ?? safety,
    queries,
    nearestTopics: questions[0].nearestTopics,
  };
}
