import type { ChartPoint } from '../insights';
import type { CoachTopic } from '../model/coachTopics';
import type { LocalDate } from '../model/records';
import type { GuideId } from './guideIds';

export const MAX_COACH_MESSAGE_LENGTH = 2000;

export type CoachAttachment =
  | { kind: 'chart'; points: ChartPoint[] }
  | { kind: 'session'; sessionId: string; date: LocalDate }
  | { kind: 'guide'; guideId: GuideId }
  | { kind: 'easierTarget'; targetSec: number; plannedSec: number };

export interface VetAdvice {
  reason: string;
  isEmergency: boolean;
}

export interface CoachRequest {
  /** Makes a retry idempotent, and becomes the id of the stored question. */
  requestId: string;
  dogId: string;
  message: string;
  /** The session that the owner is asking about. */
  sessionId?: string;
  /** The date of the first attempt, which "today" in `message` refers to. Defaults to `currentDate`. */
  askedOn?: LocalDate;
  currentDate: LocalDate;
  /** An IANA name. */
  timeZone: string;
}

interface CoachMessageBase {
  id: string;
  dogId: string;
  text: string;
  createdAt: number;
}

export interface CoachQuestion extends CoachMessageBase {
  role: 'user';
}

/** `text` is plain, with a blank line between paragraphs. */
export interface CoachReply extends CoachMessageBase {
  role: 'coach';
  questionId: string;
  topics: CoachTopic[];
  vetAdvice?: VetAdvice;
  followUps: string[];
  attachments: CoachAttachment[];
}

/** The server writes both roles. */
export type CoachMessage = CoachQuestion | CoachReply;

export interface CoachResponse {
  question: CoachQuestion;
  reply: CoachReply;
}
