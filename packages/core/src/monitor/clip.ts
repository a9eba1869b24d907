import { array, object, string, type ObjectSchema } from 'yup';
import { clipReadingSchema } from '../clips/clipReadingSchema';
import type { ClipInterval, ClipReading } from '../clips/types';
import type { Session } from '../model/records';
import { durationSchema, idSchema, timestampSchema } from '../model/schemas';

const UPLOAD_STATES = ['pending', 'uploading', 'done', 'failed'] as const;
type UploadState = (typeof UPLOAD_STATES)[number];

const CLIP_SOURCES = ['monitor', 'file'] as const;
type ClipSource = (typeof CLIP_SOURCES)[number];

/** Seven warm-ups and the target. Equal to the limit in firestore.rules. */
export const MAX_DEPARTURE_COUNT = 8;

/** Created by the owner's phone. The device that holds the file writes the upload fields. */
export interface Clip {
  id: string;
  sessionId: string;
  objectKey: string;
  source: ClipSource;
  /** 0 until it is known. */
  durationSec: number;
  uploadState: UploadState;
  /** When a monitor began to record, counted from the start of the session. */
  startOffsetSec?: number;
  /** Counted from the start of the session. Set on a monitor's clip when the session ends. */
  departures?: ClipInterval[];
  /** Written only by the server. */
  reading?: ClipReading;
  /** Written only by the server. */
  readingFailedAt?: number;
  deletedAt?: number;
}

export const clipSchema: ObjectSchema<Clip> = object({
  id: idSchema.required(),
  sessionId: idSchema.required(),
  objectKey: string().required(),
  source: string().oneOf(CLIP_SOURCES).required(),
  durationSec: durationSchema.required(),
  uploadState: string().oneOf(UPLOAD_STATES).required(),
  startOffsetSec: durationSchema,
  departures: array(
    object({
      startSec: durationSchema.required(),
      endSec: durationSchema.required(),
    }),
  ).max(MAX_DEPARTURE_COUNT),
  reading: clipReadingSchema.default(undefined),
  readingFailedAt: timestampSchema,
  deletedAt: timestampSchema,
});

/** Every object key of an account starts with this prefix. */
export function getObjectKeyPrefix(uid: string): string {
  return `users/${uid}/`;
}

export function getClipObjectKey(uid: string, clipId: string): string {
  return `${getObjectKeyPrefix(uid)}clips/${clipId}`;
}

export function createPendingClip(
  uid: string,
  fields: Pick<Clip, 'id' | 'sessionId' | 'source'>,
): Clip {
  return {
    ...fields,
    objectKey: getClipObjectKey(uid, fields.id),
    durationSec: 0,
    uploadState: 'pending',
  };
}

/** A monitor's clip also needs its departures, which come from the owner's phone. */
export function isClipReadable(clip: Clip): boolean {
  return (
    clip.uploadState === 'done' &&
    clip.deletedAt === undefined &&
    (clip.source === 'file' || clip.departures !== undefined)
  );
}

export function canHaveClip(session: Session): boolean {
  return session.deletedAt === undefined && session.status !== 'abandoned';
}
