import { ApiError } from '../../api/ApiError';
import type { Connectivity, Unsubscribe } from '../../services/device';
import { getRetryDelayMs } from '../../sync/backoff';
import { isJobObsolete, uploadClip, type UploadContext } from './uploadClip';
import {
  getUploadJobs,
  getUploadStatuses,
  retryAllUploads,
  retryUpload,
  setUploadStatus,
  type UploadErrorCode,
  type UploadJob,
} from './uploadJobs';

/** Waiting does not resolve these, so they are not retried on a timer. */
const REFUSAL_CODES: UploadErrorCode[] = [
  'invalidRequest',
  'subscriptionRequired',
  'unavailable',
];

interface UploadQueueOptions extends Omit<UploadContext, 'signal'> {
  connectivity: Connectivity;
}

/** Uploads this device's clip files, one at a time, until the returned function is called. */
export function startUploadQueue(options: UploadQueueOptions): Unsubscribe {
  const { store, connectivity } = options;
  const jobs = getUploadJobs(store);
  const statuses = getUploadStatuses(store);
  const abortController = new AbortController();
  const { signal } = abortController;
  const failureCounts = new Map<string, number>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let isUploading = false;

  function scheduleRetry(clipId: string): void {
    const failureCount = (failureCounts.get(clipId) ?? 0) + 1;
    failureCounts.set(clipId, failureCount);
    const delayMs = getRetryDelayMs(failureCount);
    const timer = setTimeout(() => retryUpload(store, clipId), delayMs);
    retryTimers.set(clipId, timer);
  }

  function handleFailure(clipId: string, error: unknown): void {
    if (signal.aborted) {
      // Leaves the job to the next queue, which may be running already.
      setUploadStatus(store, clipId, undefined);
      return;
    }
    const errorCode = error instanceof ApiError ? error.code : 'transferFailed';
    setUploadStatus(store, clipId, { kind: 'failed', errorCode });
    if (!REFUSAL_CODES.includes(errorCode)) {
      scheduleRetry(clipId);
    }
  }

  async function runJob(job: UploadJob): Promise<void> {
    clearTimeout(retryTimers.get(job.id));
    setUploadStatus(store, job.id, { kind: 'uploading', fraction: 0 });
    try {
      await uploadClip({ ...options, signal }, job);
      setUploadStatus(store, job.id, undefined);
    } catch (error) {
      handleFailure(job.id, error);
    }
  }

  function isRunnable(job: UploadJob): boolean {
    return (
      statuses.getState()[job.id] === undefined &&
      (connectivity.isOnline() || isJobObsolete(store, job))
    );
  }

  async function runNextJob(): Promise<void> {
    const job = jobs.getAllRows().find(isRunnable);
    if (job && !isUploading && !signal.aborted) {
      isUploading = true;
      await runJob(job);
      isUploading = false;
      runNextJob();
    }
  }

  function queueObsoleteJobs(): void {
    jobs
      .getAllRows()
      .filter(job => isJobObsolete(store, job))
      .forEach(job => retryUpload(store, job.id));
    runNextJob();
  }

  function queueAllJobs(): void {
    retryAllUploads(store);
    runNextJob();
  }

  const subscriptions = [
    jobs.rows.subscribe(runNextJob),
    statuses.subscribe(runNextJob),
    store.sessions.rows.subscribe(queueObsoleteJobs),
    store.clips.rows.subscribe(queueObsoleteJobs),
    connectivity.subscribe(queueAllJobs),
  ];
  queueAllJobs();
  return () => {
    abortController.abort();
    retryTimers.forEach(timer => clearTimeout(timer));
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
