import {
  array,
  boolean,
  lazy,
  number,
  object,
  string,
  type ObjectSchema,
} from 'yup';
import type { ChartPoint } from '../insights';
import { COACH_TOPICS } from '../model/coachTopics';
import { OUTCOMES, SESSION_TYPES } from '../model/enums';
import {
  durationSchema,
  idSchema,
  localDateSchema,
  timestampSchema,
} from '../model/schemas';
import { GUIDE_IDS } from './guideIds';
import type {
  CoachAttachment,
  CoachMessage,
  CoachQuestion,
  CoachReply,
} from './messages';

const chartPointSchema: ObjectSchema<ChartPoint> = object({
  sessionId: idSchema.required(),
  date: localDateSchema.required(),
  type: string().oneOf(SESSION_TYPES).required(),
  outcome: string().oneOf(OUTCOMES).required(),
  valueSec: durationSchema.required(),
  level: number().required(),
  isEarlyReturn: boolean().default(false),
});

const ATTACHMENT_SCHEMAS = {
  chart: object({
    kind: string<'chart'>().oneOf(['chart']).required(),
    points: array(chartPointSchema).required(),
  }),
  session: object({
    kind: string<'session'>().oneOf(['session']).required(),
    sessionId: idSchema.required(),
    date: localDateSchema.required(),
  }),
  guide: object({
    kind: string<'guide'>().oneOf(['guide']).required(),
    guideId: string().oneOf(GUIDE_IDS).required(),
  }),
  easierTarget: object({
    kind: string<'easierTarget'>().oneOf(['easierTarget']).required(),
    targetSec: durationSchema.required(),
    plannedSec: durationSchema.required(),
  }),
};

// An unknown `kind` fails the fallback schema's own check of `kind`.
const attachmentSchema = lazy(
  (attachment: CoachAttachment) =>
    ATTACHMENT_SCHEMAS[attachment.kind] ?? ATTACHMENT_SCHEMAS.guide,
);

const topicSchema = string().oneOf(COACH_TOPICS).required();

export const coachQuestionSchema: ObjectSchema<CoachQuestion> = object({
  id: idSchema.required(),
  dogId: idSchema.required(),
  role: string<'user'>().oneOf(['user']).required(),
  text: string().required(),
  createdAt: timestampSchema.required(),
});

const coachReplySchema: ObjectSchema<CoachReply> = coachQuestionSchema
  .omit(['role'])
  .shape({
    role: string<'coach'>().oneOf(['coach']).required(),
    questionId: idSchema.required(),
    topics: array(topicSchema)
      .compact(topic => !topicSchema.isValidSync(topic))
      .required(),
    vetAdvice: object({
      reason: string().required(),
      isEmergency: boolean().required(),
    }).default(undefined),
    followUps: array(string().required()).required(),
    attachments: array(attachmentSchema)
      .compact(attachment => !attachmentSchema.isValidSync(attachment))
      .required(),
  });

export const coachMessageSchema = lazy((message: CoachMessage) =>
  message.role === 'user' ? coachQuestionSchema : coachReplySchema,
);

/**
 * Validates a message from the server, dropping the fields, topics and
 * attachments that this version does not know. Throws when the rest is invalid.
 */
export function parseCoachMessage(document: unknown): CoachMessage {
  return coachMessageSchema.validateSync(document, { stripUnknown: true });
}
