import { array, boolean, number, object, string, type ObjectSchema } from 'yup';
import { isLocalDate } from '../time/localDate';
import {
  AGE_BANDS,
  ONSET_TIMINGS,
  OUTCOMES,
  RED_FLAGS,
  SESSION_STATUSES,
  SESSION_TYPES,
  SIGNS,
} from './enums';
import {
  MAX_DOG_NAME_LENGTH,
  MAX_ID_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PREDEPARTURE_LEVEL,
  MAX_RECORDED_SEC,
  MIN_PREDEPARTURE_LEVEL,
} from './limits';
import type { Dog, Session, User } from './records';

/** Ids are used as Firestore path segments and in object keys. */
export const idSchema = string()
  .max(MAX_ID_LENGTH)
  .matches(/^[\w-]+$/);

export const localDateSchema = string().test(
  'local-date',
  ({ path, value }) => `${path} must be a YYYY-MM-DD date, received ${value}`,
  value => value === undefined || isLocalDate(value),
);

export const timestampSchema = number().integer().min(0);
export const durationSchema = number().integer().min(0).max(MAX_RECORDED_SEC);

const signsSchema = array(string().oneOf(SIGNS).required())
  .max(SIGNS.length)
  .required();

export const userSchema: ObjectSchema<User> = object({
  id: idSchema.required(),
  authSubject: idSchema.required(),
  createdAt: timestampSchema.required(),
  reminderTime: string()
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/)
    .required(),
  isReminderEnabled: boolean().required(),
  activeDogId: idSchema,
});

export const dogSchema: ObjectSchema<Dog> = object({
  id: idSchema.required(),
  userId: idSchema.required(),
  name: string().max(MAX_DOG_NAME_LENGTH).required(),
  ageBand: string().oneOf(AGE_BANDS).required(),
  isRescue: boolean().required(),
  adoptedOn: localDateSchema,
  symptoms: signsSchema,
  onsetTiming: string().oneOf(ONSET_TIMINGS).required(),
  redFlags: array(string().oneOf(RED_FLAGS).required())
    .max(RED_FLAGS.length)
    .required(),
  baselineCalmSec: durationSchema.required(),
  vetAdviceAcknowledgedAt: array(timestampSchema.required()).required(),
  dismissedGuideIds: array(idSchema.required()),
  goalSec: durationSchema,
  goalDate: localDateSchema,
  createdAt: timestampSchema.required(),
  deletedAt: timestampSchema,
});

export const sessionSchema: ObjectSchema<Session> = object({
  id: idSchema.required(),
  dogId: idSchema.required(),
  date: localDateSchema.required(),
  startedAt: timestampSchema.required(),
  type: string().oneOf(SESSION_TYPES).required(),
  status: string().oneOf(SESSION_STATUSES).required(),
  plannedSec: durationSchema.required(),
  actualSec: durationSchema.required(),
  reps: number().integer().min(1).max(100).required(),
  predepartureLevel: number()
    .integer()
    .min(MIN_PREDEPARTURE_LEVEL)
    .max(MAX_PREDEPARTURE_LEVEL),
  completedCueCount: number().integer().min(0).max(600),
  outcome: string().oneOf(OUTCOMES),
  signs: signsSchema,
  firstSignSec: durationSchema,
  note: string().max(MAX_NOTE_LENGTH),
  logSkippedAt: timestampSchema,
  clipId: idSchema,
  monitorLostAt: timestampSchema,
  aiSuggestion: object({
    outcome: string().oneOf(OUTCOMES).required(),
    signs: signsSchema,
    confidence: number().min(0).max(1).required(),
  }).default(undefined),
  importedAt: timestampSchema,
  deletedAt: timestampSchema,
});
