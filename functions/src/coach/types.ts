import type {
  CoachQuestion,
  CoachReply,
  CoachRequest,
  LocalDate,
} from '@doorstep/core';

export type OwnerMessage = Pick<CoachRequest, 'message' | 'sessionId'>;

/** Server-only state that lets a later reply continue from this one. */
export interface ReplyState {
  /** The ids of the guidance answers that the reply used, in order. */
  answerIds: string[];
  /** The date that the reply discussed. */
  date?: LocalDate;
  /** The duration that the owner asked about. */
  durationSec?: number;
}

export interface ReplyContent extends Pick<
  CoachReply,
  'text' | 'topics' | 'vetAdvice' | 'followUps' | 'attachments'
> {
  state: ReplyState;
}

export type StoredReply = CoachReply & ReplyContent;
export type StoredMessage = CoachQuestion | StoredReply;
