import {
  CLIP_CONTENT_TYPES,
  getClipObjectKey,
  idSchema,
  MAX_CLIP_SIZE_BYTES,
  type CreateUploadRequest,
  type CreateUploadResponse,
} from '@doorstep/core';
import { number, object, string, type ObjectSchema } from 'yup';
import { assertPaidAccess } from '../billing/paidAccess';
import type { Dependencies } from '../dependencies';
import { requireClip, requireSession } from './clipRecords';
import { requireClipStorage } from './requireClipStorage';

export const createUploadSchema: ObjectSchema<CreateUploadRequest> = object({
  clipId: idSchema.required(),
  contentType: string().oneOf(CLIP_CONTENT_TYPES).required(),
  sizeBytes: number().integer().min(1).max(MAX_CLIP_SIZE_BYTES).required(),
});

export async function createUpload(
  dependencies: Dependencies,
  uid: string,
  clipId: string,
): Promise<CreateUploadResponse> {
  requireClipStorage(dependencies);
  const { sessionId } = await requireClip(dependencies, uid, clipId);
  await Promise.all([
    requireSession(dependencies, uid, sessionId),
    assertPaidAccess(dependencies, uid, sessionId),
  ]);
  return { objectKey: getClipObjectKey(uid, clipId) };
}
