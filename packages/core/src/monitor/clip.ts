import { object, string, type ObjectSchema } from 'yup';
import { durationSchema, idSchema, timestampSchema } from '../model/schemas';

export const UPLOAD_STATES = [
  'pending',
  'uploading',
  'done',
  'failed',
] as const;
export type UploadState = (typeof UPLOAD_STATES)[number];

export interface Clip {
  id: string;
  sessionId: string;
  objectKey: string;
  durationSec: number;
  uploadState: UploadState;
  deletedAt?: number;
}

export const clipSchema: ObjectSchema<Clip> = object({
  id: idSchema.required(),
  sessionId: idSchema.required(),
  objectKey: string().required(),
  durationSec: durationSchema.required(),
  uploadState: string().oneOf(UPLOAD_STATES).required(),
  deletedAt: timestampSchema,
});

/** Every object key of an account starts with this prefix. */
export function getObjectKeyPrefix(uid: string): string {
  return `users/${uid}/`;
}

export function getClipObjectKey(uid: string, clipId: string): string {
  return `${getObjectKeyPrefix(uid)}clips/${clipId}`;
}
