import type { Clip } from '@doorstep/core';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { ApiError } from '../../api/ApiError';
import { REQUEST_TIMEOUT_MS } from '../../api/withTimeout';
import { getClipStatus, type ClipStatus } from '../../monitor/clipStatus';
import { retryUpload } from '../../monitor/uploads/uploadJobs';
import { useServices } from '../../services/Services';
import { useAccount } from '../useAccount';
import { useApiMutation } from '../useApiMutation';
import { useIsOnline } from '../useIsOnline';
import { useUploadJob, useUploadStatus } from './useClip';

/** A server that crashes during the analysis stores no failure, so a retry is offered after this. */
const READING_TIMEOUT_MS = 3 * REQUEST_TIMEOUT_MS;

const RETRYABLE_STATUSES: ClipStatus[] = [
  'needsConnection',
  'uploadFailed',
  'readingFailed',
];

interface ClipProgress {
  status: ClipStatus;
  /** Known only on the device that uploads. */
  uploadFraction: number | undefined;
  canRetry: boolean;
  retryClip(): void;
}

function useHasReadingTimedOut(isReading: boolean): boolean {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    if (!isReading) {
      return undefined;
    }
    const timer = setTimeout(() => setHasTimedOut(true), READING_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
    };
  }, [isReading]);
  return hasTimedOut;
}

/** Follows a clip from its upload to its reading. */
export function useClipProgress(
  clip: Clip,
  onRetryError: (error: ApiError) => void,
): ClipProgress {
  const { backend } = useServices();
  const { store, sync } = useAccount();
  const isOnline = useIsOnline();
  const syncErrorCode = useStore(sync.status, ({ error }) => error?.code);
  const isLocal = useUploadJob(clip.id) !== undefined;
  const uploadStatus = useUploadStatus(clip.id);
  const status = getClipStatus({
    clip,
    isLocal,
    uploadStatus,
    isServerReachable: isOnline && syncErrorCode !== 'connection',
  });

  const retry = useApiMutation(
    async () => {
      retryUpload(store, clip.id);
      if (clip.uploadState === 'done') {
        await backend.clips.readClip(clip.sessionId);
      }
      await sync.syncNow();
    },
    { onError: onRetryError },
  );
  const hasReadingTimedOut = useHasReadingTimedOut(
    status === 'reading' && !retry.isPending,
  );

  return {
    status: retry.isPending && status === 'readingFailed' ? 'reading' : status,
    uploadFraction:
      status === 'uploading' && uploadStatus?.kind === 'uploading'
        ? uploadStatus.fraction
        : undefined,
    canRetry:
      !retry.isPending &&
      (hasReadingTimedOut || RETRYABLE_STATUSES.includes(status)),
    retryClip: () => retry.mutate(),
  };
}
