import type { Clip } from '@doorstep/core';
import type { UploadErrorCode, UploadStatus } from './uploads/uploadJobs';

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
  isServerReachable: boolean;
}

const REMOTE_STATUSES = {
  pending: 'waitingForDevice',
  uploading: 'uploading',
  failed: 'remoteUploadFailed',
} as const;

const FAILURE_STATUSES: Partial<Record<UploadErrorCode, ClipStatus>> = {
  connection: 'needsConnection',
  subscriptionRequired: 'subscriptionRequired',
  unavailable: 'unavailable',
};

export function getClipStatus({
  clip,
  isLocal,
  uploadStatus,
  isServerReachable,
}: ClipStatusInput): ClipStatus {
  if (!isServerReachable) {
    return 'needsConnection';
  }
  if (uploadStatus?.kind === 'failed') {
    return FAILURE_STATUSES[uploadStatus.errorCode] ?? 'uploadFailed';
  }
  if (clip.uploadState === 'done') {
    return clip.readingFailedAt === undefined ? 'reading' : 'readingFailed';
  }
  return isLocal ? 'uploading' : REMOTE_STATUSES[clip.uploadState];
}
