import {
  idSchema,
  localDateSchema,
  MAX_COACH_MESSAGE_LENGTH,
  type CoachRequest,
} from '@doorstep/core';
import { object, string, type ObjectSchema } from 'yup';

function isTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const coachRequestSchema: ObjectSchema<CoachRequest> = object({
  requestId: idSchema.required(),
  dogId: idSchema.required(),
  message: string()
    .max(MAX_COACH_MESSAGE_LENGTH)
    .matches(/\S/, 'message must not be blank')
    .required(),
  sessionId: idSchema,
  askedOn: localDateSchema,
  currentDate: localDateSchema.required(),
  timeZone: string()
    .required()
    .test('time-zone', 'timeZone must be an IANA time zone', isTimeZone),
});
