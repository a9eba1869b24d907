import {
  getSessionElapsedSec,
  isRecordable,
  toRecordedSec,
  type RecordingCommand,
} from '@doorstep/core';
import { withTimeout } from '../../api/withTimeout';
import type { Recording, RecordingResult } from '../../services/media';
import type { AccountStore } from '../../store/accountStore';
import { subscribeToRecords } from '../../sync/unsyncedRecords';
import {
  getClipFilePath,
  getUploadJobs,
  setUploadStatus,
  type UploadJob,
} from '../uploads/uploadJobs';
import type { DeviceContext } from './deviceContext';
import { streamStills } from './streamStills';

interface RecordClipOptions {
  command: RecordingCommand;
  /** The server's clock minus this device's. */
  clockOffsetMs: number;
  signal: AbortSignal;
  onStart(startedAt: number): void;
}

/** False while the records have not arrived, since a command travels faster than sync. */
export function isCommandCanceled(
  store: AccountStore,
  { sessionId, clipId }: RecordingCommand,
): boolean {
  const session = store.sessions.findRecord(sessionId);
  return (
    (session !== undefined && !isRecordable(session)) ||
    store.clips.findRecord(clipId)?.deletedAt !== undefined
  );
}

async function startRecording(
  { camera, fileSystem }: DeviceContext,
  job: UploadJob,
  maxDurationSec: number,
): Promise<Recording> {
  const filePath = getClipFilePath(fileSystem, job);
  await fileSystem.ensureClipDirectory();
  try {
    return await withTimeout(
      camera.startRecording({ filePath, maxDurationSec }),
    );
  } catch (error) {
    await fileSystem.removeFile(filePath);
    throw error;
  }
}

async function waitUntilFinished(
  store: AccountStore,
  recording: Recording,
  { command, signal }: RecordClipOptions,
): Promise<RecordingResult> {
  function stopIfCanceled(): void {
    if (signal.aborted || isCommandCanceled(store, command)) {
      recording.stopRecording();
    }
  }
  const unsubscribe = subscribeToRecords(store, stopIfCanceled);
  signal.addEventListener('abort', stopIfCanceled);
  stopIfCanceled();
  const result = await recording.finished;
  signal.removeEventListener('abort', stopIfCanceled);
  unsubscribe();
  return result;
}

/**
 * Records until the session ends, the deadline passes or `signal` aborts, and queues
 * the upload. Rejects when the recorder fails; a partial file is still queued.
 */
export async function recordClip(
  context: DeviceContext,
  options: RecordClipOptions,
): Promise<void> {
  const { store, clock } = context;
  const { command, clockOffsetMs, signal, onStart } = options;
  const jobs = getUploadJobs(store);
  const job: UploadJob = {
    id: command.clipId,
    sessionId: command.sessionId,
    contentType: 'video/mp4',
    durationSec: 0,
  };

  const recording = await startRecording(context, job, command.maxDurationSec);
  const startedAt = clock.getNow();
  const startOffsetSec = getSessionElapsedSec(
    command,
    startedAt + clockOffsetMs,
  );
  // Stored now, so that the file is not orphaned if the app is terminated.
  setUploadStatus(store, job.id, { kind: 'recording' });
  jobs.putRows([{ ...job, startOffsetSec }]);
  onStart(startedAt);

  const stopStills = streamStills(context, job.id);
  const result = await waitUntilFinished(store, recording, options);
  stopStills();

  // After an abort the account may have been erased. The reading then supplies the duration.
  if (!signal.aborted) {
    const durationSec = toRecordedSec(clock.getNow() - startedAt);
    jobs.putRows([{ ...job, startOffsetSec, durationSec }]);
  }
  setUploadStatus(store, job.id, undefined);
  if (result === 'failed') {
    throw new Error(`the recorder failed during clip ${job.id}`);
  }
}
