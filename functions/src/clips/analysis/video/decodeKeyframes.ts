import type { ClipInterval } from '@doorstep/core';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import {
  MAX_DECODED_SEC,
  readBlocks,
  runMediaCommand,
  type MediaSource,
} from '../ffmpeg';
import {
  compareFrames,
  FRAME_HEIGHT,
  FRAME_WIDTH,
  isDarkFrame,
  type FrameDifference,
} from './compareFrames';

const MIN_KEYFRAME_GAP_SEC = 0.9;

const FILTERS = [
  `select='isnan(prev_selected_t)+gte(t-prev_selected_t,${MIN_KEYFRAME_GAP_SEC})'`,
  // Area averaging removes most sensor noise.
  `scale=${FRAME_WIDTH}:${FRAME_HEIGHT}:flags=area`,
  'format=gray',
  // Raw video has no timestamps. `print` writes one for each frame that has the key.
  'metadata=mode=add:key=sampled:value=1',
  "metadata=mode=print:key=sampled:file='pipe\\:3'",
];
const COMMAND_OPTIONS = {
  input: ['-discard', 'nokey', '-skip_frame', 'nokey'],
  output: [
    ['-map', '0:v:0'],
    ['-t', String(MAX_DECODED_SEC)],
    ['-vf', FILTERS.join(',')],
    ['-vsync', 'passthrough'],
    ['-f', 'rawvideo', 'pipe:1'],
  ].flat(),
};

interface FrameComparison extends FrameDifference {
  isDark: boolean;
}

/** The comparison of the keyframes at `startSec` and `endSec`. */
export interface KeyframePair extends ClipInterval, FrameComparison {}

async function readComparisons(stream: Readable): Promise<FrameComparison[]> {
  const comparisons: FrameComparison[] = [];
  let previous: Buffer | null = null;
  await readBlocks(stream, FRAME_WIDTH * FRAME_HEIGHT, frame => {
    if (previous) {
      comparisons.push({
        isDark: isDarkFrame(previous) || isDarkFrame(frame),
        ...compareFrames(previous, frame),
      });
    }
    previous = frame;
  });
  return comparisons;
}

async function readTimestamps(stream: Readable): Promise<number[]> {
  const matches = (await text(stream)).matchAll(/pts_time:(\S+)/g);
  return Array.from(matches, match => Number(match[1]));
}

/** Streams the keyframes of the first video track and compares each with the one before. */
export async function decodeKeyframes(
  source: MediaSource,
): Promise<KeyframePair[]> {
  const [comparisons, timestampsSec] = await runMediaCommand(
    'ffmpeg',
    source,
    COMMAND_OPTIONS,
    (stdout, metadata) =>
      Promise.all([readComparisons(stdout), readTimestamps(metadata)]),
  );
  return comparisons
    .map((comparison, index) => ({
      startSec: timestampsSec[index] ?? NaN,
      endSec: timestampsSec[index + 1] ?? NaN,
      ...comparison,
    }))
    .filter(({ startSec, endSec }) => endSec > startSec);
}
