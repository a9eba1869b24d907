import type { Clip } from '@doorstep/core';
import type { UploadStatus } from './uploads/uploadJobs';

/** Why a clip has no reading yet. */
export type ClipStatus =
  | 'needsConnection'
  | 'waitingForDevice'
  | 'uploading'
  | 'uploadFailed'
  | 'remoteUploadFailed'
  | 'subscriptionRequired'
  | 'unavailable'
  | 'reading'
  | 'readingFailed';

interface ClipStatusInput {
  clip: Clip;
  /** Whether the file is on this device. */
  isLocal: boolean;
  uploadStatus: UploadStatus | undefined;
  isOnline: boolean;
}

const REMOTE_STATUSES = {
  pending: 'waitingForDevice',
  uploading: 'uploading',
  failed: 'remoteUploadFailed',
} as const;

export function getClipStatus({
  clip,
  isLocal,
  uploadStatus,
  isOnline,
}: ClipStatusInput): ClipStatus {
  if (!isOnline) {
    return 'needsConnection';
  }
  if (uploadStatus?.kind === 'failed') {
    const { errorCode } = uploadStatus;
    return errorCode === 'subscriptionRequired' || errorCode === 'unavailable'
      ? errorCode
      : 'uploadFailed';
  }
  if (clip.uploadState === 'done') {
    return clip.readingFailedAt === undefined ? 'reading' : 'readingFailed';
  }
  return isLocal ? 'uploading' : REMOTE_STATUSES[clip.uploadState];
}
