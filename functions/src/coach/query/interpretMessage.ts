import type { CoachTopic, SafetyAssessment } from '@doorstep/core';
import type { CoachContext } from '../context';
import { getProgressStatus } from '../facts/progressStatus';
import {
  routeMessage,
  type MessageRoute,
  type RoutedQuestion,
} from '../routing';
import { replaceDogName } from '../routing/replaceDogName';
import type { OwnerMessage } from '../types';
import { assessContinuity } from './continuity';
import { listOtherDogNames } from './otherDogs';
import { parseQuery } from './parseQuery';
import { isBareDeclineQuestion } from './polarity';
import { resolveQuery } from './resolveQuery';
import { normalizeText } from './text';
import { computeTopicPriors } from './topicPriors';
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

/** "Is she getting worse?" reports no decline, so it is no red flag while the log shows none. */
function rerouteDeclineQuestion(
  context: CoachContext,
  normalizedText: string,
  route: MessageRoute,
): MessageRoute {
  if (
    !isBareDeclineQuestion(normalizedText) ||
    getProgressStatus(context) !== 'improving'
  ) {
    return route;
  }
  return {
    safety: { ...route.safety, redFlags: [] },
    questions: [
      {
        ...route.questions[0],
        topic: 'regression',
        isConfident: true,
        isGeneric: false,
      },
    ],
  };
}

export function interpretMessage(
  context: CoachContext,
  ownerMessage: OwnerMessage,
): Interpretation {
  const { message } = ownerMessage;
  const dogName = context.dog.name;
  const text = normalizeText(replaceDogName(message, dogName));
  const continuity = assessContinuity(context, text);
  const route = rerouteDeclineQuestion(
    context,
    text,
    routeMessage(message, {
      dogName,
      otherDogNames: listOtherDogNames(context, message),
      priors: computeTopicPriors(context, text, continuity),
    }),
  );
  const { safety, questions } = route;
  const { nearestTopics } = questions[0];
  // No later rule may replace a topic that the safety rules selected.
  if (hasSafetyConcern(safety)) {
    const queries = selectSafetyQuestions(route).map(question =>
      parseQuery(question, context, ownerMessage),
    );
    return { safety, queries, nearestTopics };
  }

  const previousState = context.recentMessages
    .filter(stored => stored.role === 'coach')
    .map(reply => reply.state)
    .findLast(({ query }) => query && query.topic !== 'small-talk');
  const conversationState = { previousQuery: previousState?.query, continuity };
  const queries = questions.flatMap(question => {
    const query = parseQuery(question, context, ownerMessage);
    return resolveQuery(context, query, question, conversationState) ?? [];
  });
  const inheritedSafety = queries[0]?.isFollowUp
    ? previousState?.safety
    : undefined;
  return { safety: inheritedSafety ?? safety, queries, nearestTopics };
}
