import type { ClipInterval, ClipReading } from '@doorstep/core';
import { buildReading, buildUnreadableReading } from './buildReading';
import { decodeClip } from './decodeClip';

export interface AnalyzeClipOptions {
  filePath: string;
  /**
   * Each departure in clip time; the whole clip when omitted. `startSec` is
   * negative when the recording began after the owner left.
   */
  absenceIntervals?: readonly ClipInterval[];
  timeoutMs?: number;
}

function assertValidInterval({ startSec, endSec }: ClipInterval): void {
  if (
    !Number.isFinite(startSec) ||
    !Number.isFinite(endSec) ||
    startSec > endSec
  ) {
    throw new RangeError(
      `absenceIntervals must have finite startSec <= endSec, received ${startSec} and ${endSec}`,
    );
  }
}

/**
 * A file that is not a supported video resolves to an `unreadable` reading.
 * Rejects when ffmpeg or the file is missing, or after `timeoutMs`.
 */
export async function analyzeClip({
  filePath,
  absenceIntervals,
  timeoutMs,
}: AnalyzeClipOptions): Promise<ClipReading> {
  absenceIntervals?.forEach(assertValidInterval);
  const clip = await decodeClip(filePath, timeoutMs);
  return clip ? buildReading(clip, absenceIntervals) : buildUnreadableReading();
}
