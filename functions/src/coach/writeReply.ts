import type { CoachTopic } from '@doorstep/core';
import { warn } from 'firebase-functions/logger';
import { composeReply } from './builtIn/composeReply';
import { composeOtherDogReply } from './builtIn/otherDogReply';
import type { CoachContext } from './context';
import type { LanguageModel } from './languageModel';
import {
  buildPromptData,
  getFigureSource,
  INSTRUCTIONS,
} from './languageModel/prompt';
import { findRejectionReason } from './languageModel/validateReply';
import { hasSafetyConcern, interpretMessage } from './query/interpretMessage';
import type { OwnerMessage, ReplyContent } from './types';

/** Leaves time for a cold start and the built-in reply within the app's 20 s timeout. */
const GENERATION_TIMEOUT_MS = 10_000;

const BUILT_IN_TOPICS: readonly CoachTopic[] = [
  'urgent-safety',
  'medication',
  'calming-products',
  'punishment',
  'cry-it-out',
  'owner-burnout',
  'subscription',
  'off-topic',
];

interface ReplyOptions {
  languageModel?: LanguageModel;
  timeoutMs?: number;
  logWarning?: typeof warn;
}

function requiresBuiltInText({ topics, vetAdvice }: ReplyContent): boolean {
  return (
    vetAdvice !== undefined ||
    topics.length === 0 ||
    topics.some(topic => BUILT_IN_TOPICS.includes(topic))
  );
}

/** Returns the built-in reply, with the text of `languageModel` when that passes every check. */
export async function writeReply(
  context: CoachContext,
  ownerMessage: OwnerMessage,
  {
    languageModel,
    timeoutMs = GENERATION_TIMEOUT_MS,
    logWarning = warn,
  }: ReplyOptions = {},
): Promise<ReplyContent> {
  const otherDogReply = composeOtherDogReply(context, ownerMessage);
  if (otherDogReply) {
    return otherDogReply;
  }
  const interpretation = interpretMessage(context, ownerMessage);
  const reply = composeReply(context, interpretation);
  if (
    !languageModel ||
    hasSafetyConcern(interpretation.safety) ||
    requiresBuiltInText(reply)
  ) {
    return reply;
  }

  const data = buildPromptData(
    context,
    interpretation,
    ownerMessage.message,
    reply.text,
  );
  try {
    const text = await languageModel.generateText({
      instructions: INSTRUCTIONS,
      data: JSON.stringify(data),
      abortSignal: AbortSignal.timeout(timeoutMs),
    });
    const rejectionReason = findRejectionReason(
      text,
      context.dog.name,
      getFigureSource(data),
    );
    if (!rejectionReason) {
      return { ...reply, text };
    }
    logWarning('language model reply rejected', { rejectionReason });
  } catch (error) {
    // The error object holds the request body, which contains the owner's text.
    logWarning('language model request failed', { error: String(error) });
  }
  return reply;
}
