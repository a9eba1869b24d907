import {
  CLIP_CONTENT_TYPES,
  CLIP_FILE_EXTENSIONS,
  durationSchema,
  idSchema,
  type ClipContentType,
} from '@doorstep/core';
import { object, string, type ObjectSchema } from 'yup';
import { createStore } from 'zustand/vanilla';
import type { ApiErrorCode } from '../../api/ApiError';
import type { FileSystem } from '../../services/files';
import type { AccountStore } from '../../store/accountStore';
import type { Table } from '../../store/table';
import { memoizeByAccount } from '../memoizeByAccount';

/** A clip file on this device. Both remain until the server has confirmed the upload. */
export interface UploadJob {
  /** The id of the clip. */
  id: string;
  sessionId: string;
  contentType: ClipContentType;
  durationSec: number;
  startOffsetSec?: number;
}

/** `transferFailed` is any failure other than an `ApiError`, usually from `MediaStore.put`. */
export type UploadErrorCode = ApiErrorCode | 'transferFailed';

/** Kept in memory, so a restart queues every job again. A job without a status is queued. */
export type UploadStatus =
  | { kind: 'recording' }
  | { kind: 'uploading'; fraction: number }
  | { kind: 'failed'; errorCode: UploadErrorCode };

const uploadJobSchema: ObjectSchema<UploadJob> = object({
  id: idSchema.required(),
  sessionId: idSchema.required(),
  contentType: string().oneOf(CLIP_CONTENT_TYPES).required(),
  durationSec: durationSchema.required(),
  startOffsetSec: durationSchema,
});

export function getUploadJobs(store: AccountStore): Table<UploadJob> {
  return store.getLocalTable<UploadJob>({
    name: 'uploadJobs',
    schema: uploadJobSchema,
  });
}

/** Keyed by clip id. */
export const getUploadStatuses = memoizeByAccount(() =>
  createStore<Record<string, UploadStatus | undefined>>(() => ({})),
);

export function setUploadStatus(
  store: AccountStore,
  clipId: string,
  status: UploadStatus | undefined,
): void {
  getUploadStatuses(store).setState({ [clipId]: status });
}

export function retryUpload(store: AccountStore, clipId: string): void {
  if (getUploadStatuses(store).getState()[clipId]?.kind === 'failed') {
    setUploadStatus(store, clipId, undefined);
  }
}

export function retryAllUploads(store: AccountStore): void {
  getUploadJobs(store)
    .getAllRows()
    .forEach(job => retryUpload(store, job.id));
}

/** Derived and never stored, because iOS moves the app's directory on an update. */
export function getClipFilePath(
  { clipDirectory }: FileSystem,
  { id, contentType }: UploadJob,
): string {
  return `${clipDirectory}/${id}.${CLIP_FILE_EXTENSIONS[contentType]}`;
}
