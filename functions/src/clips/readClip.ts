import {
  getAbsenceIntervals,
  getClipObjectKey,
  isClipReadable,
  MAX_CLIP_SIZE_BYTES,
  type Clip,
  type ClipReading,
} from '@doorstep/core';
import { HttpsError } from 'firebase-functions/v2/https';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { assertPaidAccess } from '../billing/paidAccess';
import { consumeRateLimit, type RateLimit } from '../callable/rateLimit';
import type { Dependencies } from '../dependencies';
import { analyzeClip } from './analysis';
import { requireClip, requireSession, updateClipRecords } from './clipRecords';
import { getResultUpdates, getStartUpdates } from './readingUpdates';
import { requireClipStorage } from './requireClipStorage';

const ANALYSIS_RATE_LIMIT: RateLimit = {
  name: 'analyzeClip',
  maxCallCount: 20,
  windowSec: 60 * 60,
};

async function analyzeStoredClip(
  dependencies: Dependencies,
  uid: string,
  clip: Clip,
): Promise<ClipReading> {
  const storage = requireClipStorage(dependencies);
  const objectKey = getClipObjectKey(uid, clip.id);
  const directory = await mkdtemp(path.join(tmpdir(), 'clip-'));
  const filePath = path.join(directory, 'video');
  try {
    if (!(await storage.downloadObject(objectKey, filePath))) {
      throw new HttpsError('not-found', `no object has key ${objectKey}`);
    }
    const { size } = await stat(filePath);
    if (size > MAX_CLIP_SIZE_BYTES) {
      throw new HttpsError(
        'invalid-argument',
        `a clip must have at most ${MAX_CLIP_SIZE_BYTES} bytes, received ${size}`,
      );
    }
    const absenceIntervals = getAbsenceIntervals(clip);
    return await analyzeClip({ filePath, absenceIntervals });
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

/** Analyzes an uploaded clip and stores the reading, or the time of the failure. */
export async function createReading(
  dependencies: Dependencies,
  uid: string,
  clip: Clip,
): Promise<ClipReading> {
  try {
    await updateClipRecords(dependencies, uid, clip, getStartUpdates);
    // Checked again because a client can set `uploadState` without `createUpload`.
    await assertPaidAccess(dependencies, uid, clip.sessionId);
    await consumeRateLimit(dependencies, uid, ANALYSIS_RATE_LIMIT);
    const reading = await analyzeStoredClip(dependencies, uid, clip);
    await updateClipRecords(dependencies, uid, clip, (storedClip, session) =>
      getResultUpdates(storedClip, session, reading),
    );
    return reading;
  } catch (error) {
    await updateClipRecords(dependencies, uid, clip, () => ({
      clip: { readingFailedAt: dependencies.getNow() },
    }));
    throw error;
  }
}

export async function readClip(
  dependencies: Dependencies,
  uid: string,
  sessionId: string,
): Promise<ClipReading> {
  const { clipId } = await requireSession(dependencies, uid, sessionId);
  const clip = clipId && (await requireClip(dependencies, uid, clipId));
  if (!clip || !isClipReadable(clip)) {
    throw new HttpsError(
      'not-found',
      `session ${sessionId} has no uploaded clip`,
    );
  }
  return clip.reading ?? createReading(dependencies, uid, clip);
}
