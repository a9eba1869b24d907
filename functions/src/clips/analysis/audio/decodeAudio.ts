import type { ClipEvent, ClipInterval } from '@doorstep/core';
import {
  MAX_DECODED_SEC,
  readBlocks,
  runMediaCommand,
  type MediaSource,
} from '../ffmpeg';
import { sumBy } from '../statistics';
import {
  SAMPLE_RATE_HZ,
  STEP_SAMPLE_COUNT,
  STEP_SEC,
  type AudioStep,
} from './network';
import { BYTES_PER_SAMPLE, StreamingClassifier } from './streamingClassifier';
import { VocalizationSegmenter } from './vocalizations';

const BLOCK_STEP_COUNT = 3;

/** The mean powers of `BLOCK_STEP_COUNT` steps. */
export type AudioBlock = ClipInterval &
  Pick<AudioStep, 'totalPower' | 'vocalPower'>;

export interface DecodedAudio {
  blocks: AudioBlock[];
  /** Each single bark, howl and whine, in time order. */
  vocalizations: ClipEvent[];
}

const OUTPUT_ARGUMENTS = [
  ['-map', '0:a:0'],
  ['-t', String(MAX_DECODED_SEC)],
  // Pads a late start and gaps with silence, so that a sample's index gives its clip time.
  ['-af', `aresample=${SAMPLE_RATE_HZ}:async=1:first_pts=0`],
  ['-ac', '1'],
  ['-f', 's16le', 'pipe:1'],
].flat();

function buildBlock(
  steps: readonly AudioStep[],
  blockIndex: number,
): AudioBlock {
  return {
    startSec: blockIndex * BLOCK_STEP_COUNT * STEP_SEC,
    endSec: (blockIndex + 1) * BLOCK_STEP_COUNT * STEP_SEC,
    totalPower: sumBy(steps, step => step.totalPower) / steps.length,
    vocalPower: sumBy(steps, step => step.vocalPower) / steps.length,
  };
}

/** Streams the first audio track, retaining only one chunk of its samples. */
export async function decodeAudio(source: MediaSource): Promise<DecodedAudio> {
  const segmenter = new VocalizationSegmenter();
  const blocks: AudioBlock[] = [];
  let blockSteps: AudioStep[] = [];
  const classifier = new StreamingClassifier(step => {
    segmenter.pushStep(step);
    blockSteps.push(step);
    if (blockSteps.length === BLOCK_STEP_COUNT) {
      blocks.push(buildBlock(blockSteps, blocks.length));
      blockSteps = [];
    }
  });

  await runMediaCommand(
    'ffmpeg',
    source,
    { output: OUTPUT_ARGUMENTS },
    stdout =>
      readBlocks(stdout, STEP_SAMPLE_COUNT * BYTES_PER_SAMPLE, pcm =>
        classifier.pushSamples(pcm),
      ),
  );
  await classifier.flushSteps();
  segmenter.endSegment();
  return { blocks, vocalizations: segmenter.vocalizations };
}
