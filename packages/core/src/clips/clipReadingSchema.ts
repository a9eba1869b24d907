import { array, number, object, string, type ObjectSchema } from 'yup';
import { OUTCOMES } from '../model/enums';
import { durationSchema } from '../model/schemas';
import {
  ACTIVITY_BAR_COUNT,
  CLIP_LIMITATIONS,
  DETECTABLE_SIGNS,
  MAX_CLIP_EVENT_COUNT,
  type ClipReading,
} from './types';

const signSchema = string().oneOf(DETECTABLE_SIGNS);
const fractionSchema = number().min(0).max(1).required();

export const clipReadingSchema: ObjectSchema<ClipReading> = object({
  outcome: string().oneOf(OUTCOMES).nullable().defined(),
  signs: array(signSchema.required()).max(DETECTABLE_SIGNS.length).required(),
  confidence: fractionSchema,
  firstSignSec: durationSchema.nullable().defined(),
  firstSignClipSec: durationSchema.nullable().defined(),
  durationSec: durationSchema.required(),
  timeline: object({
    events: array(
      object({
        sign: signSchema.required(),
        startSec: durationSchema.required(),
        endSec: durationSchema.required(),
      }),
    )
      .max(MAX_CLIP_EVENT_COUNT)
      .required(),
    bars: array(
      object({ level: fractionSchema, sign: signSchema.nullable().defined() }),
    )
      .max(ACTIVITY_BAR_COUNT)
      .required(),
  }).required(),
  limitations: array(string().oneOf(CLIP_LIMITATIONS).required())
    .max(CLIP_LIMITATIONS.length)
    .required(),
});
