import type {
  CoachQuestion,
  CoachReply,
  CoachRequest,
  Dog,
  LocalDate,
  SafetyAssessment,
  Session,
} from '@doorstep/core';
import type { Query } from './query/types';

export type OwnerMessage = Pick<
  CoachRequest,
  'message' | 'sessionId' | 'askedOn'
>;

export interface DogHistory {
  dog: Dog;
  /** This dog's sessions, in any order. */
  sessions: readonly Session[];
}

export interface AccountHistory extends DogHistory {
  /** The owner's other dogs. */
  otherHistories: readonly DogHistory[];
}

/** Server-only state that lets a later reply continue from this one. */
interface ReplyState {
  /** The owner's local date. Only replies of the same date count as repetition. */
  date: LocalDate;
  answerIds: string[];
  /** What a follow-up such as "why?" refers to. */
  query?: Query;
  /** Set when the message raised a safety concern, which its follow-ups inherit. */
  safety?: SafetyAssessment;
  /** Set when the message was about another of the owner's dogs. */
  otherDogId?: string;
}

export interface ReplyContent extends Pick<
  CoachReply,
  'text' | 'topics' | 'vetAdvice' | 'followUps' | 'attachments'
> {
  state: ReplyState;
}

export type StoredReply = CoachReply & ReplyContent;
export type StoredMessage = CoachQuestion | StoredReply;
