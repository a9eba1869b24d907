import { findClipContentType, MAX_CLIP_SIZE_BYTES } from '@doorstep/core';
import type { PickedFile } from '../../services/files';
import type { Services } from '../../services/Services';
import type { AccountStore } from '../../store/accountStore';
import { createId } from '../../store/createId';
import { replaceSessionClip } from '../clipActions';
import { getClipFilePath, getUploadJobs } from './uploadJobs';

export type VideoRefusal = 'unsupportedType' | 'empty' | 'tooLarge';

function findSizeRefusal(
  sizeBytes: number | undefined,
): VideoRefusal | undefined {
  if (sizeBytes === 0) {
    return 'empty';
  }
  return sizeBytes && sizeBytes > MAX_CLIP_SIZE_BYTES ? 'tooLarge' : undefined;
}

/** Makes `file` the session's clip and queues its upload, or resolves to the reason for refusing it. */
export async function attachVideo(
  store: AccountStore,
  { fileSystem, clock }: Pick<Services, 'fileSystem' | 'clock'>,
  sessionId: string,
  file: PickedFile,
): Promise<VideoRefusal | undefined> {
  const contentType = findClipContentType(file.name, file.mimeType);
  if (!contentType) {
    return 'unsupportedType';
  }
  const reportedSizeRefusal = findSizeRefusal(file.sizeBytes);
  if (reportedSizeRefusal) {
    return reportedSizeRefusal;
  }

  const id = createId();
  const job = { id, sessionId, contentType, durationSec: 0 };
  const cachePath = await file.copyToCache();
  try {
    // Some providers report no size, so the copy is checked as well.
    const sizeRefusal = findSizeRefusal(
      await fileSystem.getSizeBytes(cachePath),
    );
    if (sizeRefusal) {
      return sizeRefusal;
    }
    await fileSystem.ensureClipDirectory();
    await fileSystem.moveFile(cachePath, getClipFilePath(fileSystem, job));
  } finally {
    await fileSystem.removeFile(cachePath);
  }

  replaceSessionClip(store, { id, sessionId, source: 'file' }, clock.getNow());
  store.sessions.updateRecord(sessionId, { clipId: id });
  getUploadJobs(store).putRows([job]);
  return undefined;
}
