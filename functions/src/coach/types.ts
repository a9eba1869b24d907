import type {
  CoachQuestion,
  CoachReply,
  CoachRequest,
  LocalDate,
  SafetyAssessment,
} from '@doorstep/core';
import type { Query } from './query/types';

export type OwnerMessage = Pick<CoachRequest, 'message' | 'sessionId'>;

/** Server-only state that lets a later reply continue from this one. */
export interface ReplyState {
  /** The owner's local date. Only replies of the same date count as repetition. */
  date: LocalDate;
  answerIds: string[];
  /** What a follow-up such as "why?" refers to. */
  query?: Query;
  /** Set when the message raised a safety concern, which its follow-ups inherit. */
  safety?: SafetyAssessment;
}

export interface ReplyContent extends Pick<
  CoachReply,
  'text' | 'topics' | 'vetAdvice' | 'followUps' | 'attachments'
> {
  state: ReplyState;
}

export type StoredReply = CoachReply & ReplyContent;
export type StoredMessage = CoachQuestion | StoredReply;
