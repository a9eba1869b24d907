import { canHaveClip, type Clip } from '@doorstep/core';
import { ApiError } from '../../api/ApiError';
import type { ClipApi } from '../../api/clipApi';
import { TimeoutError } from '../../api/withTimeout';
import type { Clock } from '../../services/device';
import type { FileSystem } from '../../services/files';
import type { MediaStore } from '../../services/media';
import type { AccountStore } from '../../store/accountStore';
import { isSynced } from '../../store/syncedRow';
import type { SyncEngine } from '../../sync/syncEngine';
import { deleteClip } from '../clipActions';
import {
  getClipFilePath,
  getUploadJobs,
  setUploadStatus,
  type UploadJob,
} from './uploadJobs';

const STALL_TIMEOUT_MS = 60_000;

export interface UploadContext {
  store: AccountStore;
  sync: SyncEngine;
  api: ClipApi;
  mediaStore: MediaStore;
  fileSystem: FileSystem;
  clock: Clock;
  /** Once aborted, a late response writes no record to `store`. */
  signal: AbortSignal;
}

export function isJobObsolete(store: AccountStore, job: UploadJob): boolean {
  const session = store.sessions.findRecord(job.sessionId);
  return (
    (session !== undefined && !canHaveClip(session)) ||
    store.clips.findRecord(job.id)?.deletedAt !== undefined
  );
}

async function removeJob(
  { store, fileSystem }: UploadContext,
  job: UploadJob,
): Promise<void> {
  await fileSystem.removeFile(getClipFilePath(fileSystem, job));
  getUploadJobs(store).removeRow(job.id);
}

async function discardJob(
  context: UploadContext,
  job: UploadJob,
): Promise<void> {
  const { store, mediaStore, clock } = context;
  const clip = store.clips.findRecord(job.id);
  if (clip) {
    deleteClip(store, clip, clock.getNow());
    // Releases a partial upload. A failure is harmless: the server removes a stored object.
    mediaStore.remove(clip.objectKey).catch(() => {});
  }
  await removeJob(context, job);
}

/** Resolves to 0 when the file is missing. */
async function getFileSizeBytes(
  { fileSystem }: UploadContext,
  job: UploadJob,
): Promise<number> {
  const filePath = getClipFilePath(fileSystem, job);
  return (await fileSystem.hasFile(filePath))
    ? fileSystem.getSizeBytes(filePath)
    : 0;
}

/** A large file can take any time, so only a transfer without progress times out. */
function putFile(
  { store, mediaStore, fileSystem }: UploadContext,
  job: UploadJob,
): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isSettled = false;
  return new Promise<void>((resolve, reject) => {
    function handleProgress(fraction: number): void {
      if (isSettled) {
        return;
      }
      clearTimeout(timer);
      timer = setTimeout(
        () => reject(new TimeoutError(STALL_TIMEOUT_MS)),
        STALL_TIMEOUT_MS,
      );
      setUploadStatus(store, job.id, { kind: 'uploading', fraction });
    }
    handleProgress(0);
    mediaStore
      .put(job.id, getClipFilePath(fileSystem, job), handleProgress)
      .then(resolve, reject);
  }).finally(() => {
    isSettled = true;
    clearTimeout(timer);
  });
}

async function transferFile(
  context: UploadContext,
  job: UploadJob,
  sizeBytes: number,
): Promise<void> {
  const { store, api, signal } = context;
  const { id: clipId, contentType, durationSec, startOffsetSec } = job;

  function updateClip(changes: Partial<Clip>): void {
    if (signal.aborted) {
      throw new Error(`the queue stopped during the upload of clip ${clipId}`);
    }
    store.clips.updateRecord(clipId, changes);
  }

  try {
    await api.createUpload({ clipId, contentType, sizeBytes });
    updateClip({ uploadState: 'uploading', durationSec, startOffsetSec });
    await putFile(context, job);
  } catch (error) {
    updateClip({ uploadState: 'failed' });
    throw error;
  }
  updateClip({ uploadState: 'done' });
}

/** Uploads or discards the file of `job`. On a rejection the job and its file remain. */
export async function uploadClip(
  context: UploadContext,
  job: UploadJob,
): Promise<void> {
  const { store, sync } = context;
  if (isJobObsolete(store, job)) {
    return discardJob(context, job);
  }

  // The server authorizes only a clip that it knows, and a monitor has to pull the record.
  await sync.syncNow();
  if (store.clips.getRecord(job.id).uploadState !== 'done') {
    const sizeBytes = await getFileSizeBytes(context, job);
    if (sizeBytes === 0) {
      return discardJob(context, job);
    }
    await transferFile(context, job, sizeBytes);
    await sync.syncNow();
  }
  const row = store.clips.getRow(job.id);
  if (!row || !isSynced(row)) {
    throw new ApiError('connection', `clip ${job.id} has unconfirmed edits`);
  }
  await removeJob(context, job);
}
