import { findSubjectDog, type CoachTopic } from '@doorstep/core';
import { buildOtherDogContext, type CoachContext } from '../context';
import { describeDogSwitch } from '../guidance/commonText';
import { hasSafetyConcern, interpretMessage } from '../query/interpretMessage';
import { resolveSharedAbsence, listOtherDogNames } from '../query/otherDogs';
import type { OwnerMessage, ReplyContent } from '../types';
import { composeReply } from './composeReply';
import { selectReportedVetAdvice } from './vetAdvice';

const SAFETY_TOPICS: readonly CoachTopic[] = ['urgent-safety', 'medication'];

/** A message without a name can continue the previous safety answer about another dog. */
function findContinuedDogId(
  context: CoachContext,
  message: string,
): string | undefined {
  const previousState = context.sameDayReplies.at(-1)?.state;
  return previousState?.query &&
    listOtherDogNames(context, message).length === 0
    ? previousState.otherDogId
    : undefined;
}

/**
 * Returns the reply to a message about another of the owner's dogs: the safety
 * answer for that dog, or else how to switch. Returns nothing for any other message.
 */
export function composeOtherDogReply(
  context: CoachContext,
  ownerMessage: OwnerMessage,
): ReplyContent | undefined {
  const { dog, otherHistories, currentDate } = context;
  const namedDog = findSubjectDog(ownerMessage.message, [
    dog,
    ...otherHistories.map(history => history.dog),
  ]);
  const otherDogId =
    namedDog?.id ?? findContinuedDogId(context, ownerMessage.message);
  const otherContext = buildOtherDogContext(context, otherDogId);
  if (!otherContext) {
    return undefined;
  }

  const interpretation = interpretMessage(otherContext, ownerMessage);
  if (
    hasSafetyConcern(interpretation.safety) ||
    interpretation.queries.some(({ topic }) => SAFETY_TOPICS.includes(topic))
  ) {
    const reply = composeReply(otherContext, interpretation);
    // Follow-ups and attachments would refer to the conversation's own dog.
    return {
      ...reply,
      followUps: [],
      attachments: [],
      state: { ...reply.state, otherDogId },
    };
  }
  if (!namedDog || resolveSharedAbsence(context, ownerMessage.message)) {
    return undefined;
  }
  return {
    text: describeDogSwitch(dog.name, namedDog.name),
    topics: ['app-help'],
    vetAdvice: selectReportedVetAdvice(otherContext, interpretation),
    followUps: [],
    attachments: [],
    state: { date: currentDate, answerIds: [], otherDogId },
  };
}
