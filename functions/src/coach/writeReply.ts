import { composeReply } from './builtIn/composeReply';
import type { CoachContext } from './context';
import type { LanguageModel } from './languageModel';
import type { OwnerMessage, ReplyContent } from './types';

export async function writeReply(
  context: CoachContext,
  ownerMessage: OwnerMessage,
  _languageModel?: LanguageModel,
): Promise<ReplyContent> {
  return composeReply(context, ownerMessage);
}
