import type { CoachTopic, GuideId } from '@doorstep/core';

/**
 * One template, or alternatives in order of preference. `{fact}` inserts a
 * fact and `{Fact}` capitalizes it; a leading `[fact !other]` states conditions.
 * A template applies when its conditions hold and each inserted fact exists.
 */
export type Templates = string | readonly string[];

/** The answers to "why?", "tell me more" and "what if that doesn't work?". */
export const ELABORATIONS = ['more', 'reason', 'fallback'] as const;
export type Elaboration = (typeof ELABORATIONS)[number];

export type AttachmentSource =
  'chart' | 'askedSession' | 'bestSession' | 'easierTarget';

export interface Answer extends Partial<Record<Elaboration, Templates>> {
  /** Words that the question must contain; see `matchesWords`. */
  pattern?: RegExp;
  /** A follow-up to tap that leads to this answer. */
  question?: Templates;
  /** An optional "Yes." or "No." before `lead`. */
  verdict?: Templates;
  /** Answers the question and names the dog. The answer is skipped when no alternative applies. */
  lead: Templates;
  /** Fits the answer to the dog. An alternative that was already used gives way to the next. */
  detail?: Templates;
  /** The next step. An alternative that was already used gives way to the next. */
  step?: Templates;
  attachments?: readonly AttachmentSource[];
  /** True when a repeated question gets this whole answer again. */
  isRepeatable?: boolean;
}

export interface TopicGuidance extends Record<Elaboration, Templates> {
  /** A follow-up to tap that leads to this topic. Its last alternative has no condition. */
  question: Templates;
  /** The first answer that matches is used, so the last has no pattern and no condition. */
  answers: Record<string, Answer>;
  /** Used when no `detail` of the answer applies. */
  detail?: Templates;
  relatedTopics: readonly CoachTopic[];
  guideId?: GuideId;
  /** True when every answer of the topic is repeatable. */
  isRepeatable?: boolean;
}

export type GuidanceByTopic = Partial<Record<CoachTopic, TopicGuidance>>;
