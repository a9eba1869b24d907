import { MAX_RECORDED_SEC, type ClipEvent } from '@doorstep/core';
import { access } from 'node:fs/promises';
import { decodeAudio, type AudioBlock } from './audio/decodeAudio';
import { probeMedia, UnreadableMediaError } from './ffmpeg';
import { decodeKeyframes, type KeyframePair } from './video/decodeKeyframes';

/** Below the 540 s limit of an event-driven Cloud Function. */
const DEFAULT_TIMEOUT_MS = 480_000;

export interface DecodedClip {
  durationSec: number;
  /** Empty when the clip has no decodable audio track. */
  audioBlocks: AudioBlock[];
  vocalizations: ClipEvent[];
  keyframePairs: KeyframePair[];
}

function ignoreUnreadable(error: unknown): null {
  if (error instanceof UnreadableMediaError) {
    return null;
  }
  throw error;
}

/** Returns `null` when no track of the file can be decoded. */
export async function decodeClip(
  filePath: string,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): Promise<DecodedClip | null> {
  // A missing file is the caller's error; ffprobe would report it as unreadable.
  await access(filePath);
  const source = { filePath, signal: AbortSignal.timeout(timeoutMs) };
  const media = await probeMedia(source).catch(ignoreUnreadable);
  if (!media) {
    return null;
  }
  const [audio, keyframePairs] = await Promise.all([
    media.hasAudio ? decodeAudio(source).catch(ignoreUnreadable) : null,
    media.hasVideo ? decodeKeyframes(source).catch(ignoreUnreadable) : null,
  ]);
  if (!audio && !keyframePairs) {
    return null;
  }
  const durationSec = Math.max(
    media.declaredDurationSec ?? 0,
    audio?.blocks.at(-1)?.endSec ?? 0,
    keyframePairs?.at(-1)?.endSec ?? 0,
  );
  return {
    durationSec: Math.min(durationSec, MAX_RECORDED_SEC),
    audioBlocks: audio?.blocks ?? [],
    vocalizations: audio?.vocalizations ?? [],
    keyframePairs: keyframePairs ?? [],
  };
}
