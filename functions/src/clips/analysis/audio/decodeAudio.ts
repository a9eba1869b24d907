import type { ClipInterval } from '@doorstep/core';
import {
  MAX_DECODED_SEC,
  readBlocks,
  runMediaCommand,
  type MediaSource,
} from '../ffmpeg';
import { getMean } from '../statistics';
import {
  AudioFrameAnalyzer,
  combineBandPowers,
  HOP_SAMPLE_COUNT,
  HOP_SEC,
  SAMPLE_RATE_HZ,
  type AudioFrame,
  type BandPowers,
} from './audioFrames';
import { SoundSegmenter, type SoundSegment } from './soundSegments';

export const BLOCK_SEC = 0.25;

/** The mean power of `BLOCK_SEC` of audio. */
export interface AudioBlock extends ClipInterval, BandPowers {}

export interface DecodedAudio {
  blocks: AudioBlock[];
  segments: SoundSegment[];
}

const OUTPUT_ARGUMENTS = [
  ['-map', '0:a:0'],
  ['-t', String(MAX_DECODED_SEC)],
  // Pads a late start and gaps with silence, so that a sample's index gives its clip time.
  ['-af', `aresample=${SAMPLE_RATE_HZ}:async=1:first_pts=0`],
  ['-ac', '1'],
  ['-f', 's16le', 'pipe:1'],
].flat();

/** Streams the first audio track, retaining its features and none of its samples. */
export async function decodeAudio(source: MediaSource): Promise<DecodedAudio> {
  const analyzer = new AudioFrameAnalyzer();
  const segmenter = new SoundSegmenter();
  const blocks: AudioBlock[] = [];
  let blockFrames: AudioFrame[] = [];
  let timeSec = 0;

  function processHop(hop: Buffer): void {
    const frame = analyzer.analyzeHop(hop);
    segmenter.pushFrame(frame, timeSec);
    timeSec += HOP_SEC;
    blockFrames.push(frame);
    if (blockFrames.length * HOP_SEC >= BLOCK_SEC) {
      blocks.push({
        startSec: timeSec - BLOCK_SEC,
        endSec: timeSec,
        ...combineBandPowers(blockFrames, getMean),
      });
      blockFrames = [];
    }
  }

  await runMediaCommand(
    'ffmpeg',
    source,
    { output: OUTPUT_ARGUMENTS },
    stdout =>
      readBlocks(
        stdout,
        HOP_SAMPLE_COUNT * Int16Array.BYTES_PER_ELEMENT,
        processHop,
      ),
  );
  segmenter.endSegment(timeSec);
  return { blocks, segments: segmenter.segments };
}
