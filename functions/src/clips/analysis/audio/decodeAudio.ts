import type { ClipEvent, ClipInterval } from '@doorstep/core';
import {
  MAX_DECODED_SEC,
  readBlocks,
  runMediaCommand,
  type MediaSource,
} from '../ffmpeg';
import { sumBy } from '../statistics';
import {
  HOP_SAMPLE_COUNT,
  HOP_SEC,
  MelAnalyzer,
  SAMPLE_RATE_HZ,
  type MelSpectrum,
} from './melSpectrum';
import { StreamingClassifier } from './streamingClassifier';
import { VocalizationSegmenter } from './vocalizations';

const BLOCK_FRAME_COUNT = 10;
/** The first mel band above 250 Hz. */
const VOCAL_START_BAND = 8;

/** The mean power of `BLOCK_FRAME_COUNT` frames. */
export interface AudioBlock extends ClipInterval {
  /** 60–250 Hz: engines, footsteps and the fundamental of speech. */
  lowPower: number;
  /** 250–3,800 Hz. */
  vocalPower: number;
}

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
  spectra: readonly MelSpectrum[],
  blockIndex: number,
): AudioBlock {
  const getMeanPower = (startBand: number, endBand?: number): number =>
    sumBy(spectra, spectrum =>
      sumBy(spectrum.slice(startBand, endBand), power => power),
    ) / spectra.length;
  return {
    startSec: blockIndex * BLOCK_FRAME_COUNT * HOP_SEC,
    endSec: (blockIndex + 1) * BLOCK_FRAME_COUNT * HOP_SEC,
    lowPower: getMeanPower(0, VOCAL_START_BAND),
    vocalPower: getMeanPower(VOCAL_START_BAND),
  };
}

/** Streams the first audio track, retaining none of its samples. */
export async function decodeAudio(source: MediaSource): Promise<DecodedAudio> {
  const analyzer = new MelAnalyzer();
  const segmenter = new VocalizationSegmenter();
  const classifier = new StreamingClassifier(step => segmenter.pushStep(step));
  const blocks: AudioBlock[] = [];
  let blockSpectra: MelSpectrum[] = [];

  function processHop(hop: Buffer): void {
    const spectrum = analyzer.analyzeHop(hop);
    classifier.pushSpectrum(spectrum);
    blockSpectra.push(spectrum);
    if (blockSpectra.length === BLOCK_FRAME_COUNT) {
      blocks.push(buildBlock(blockSpectra, blocks.length));
      blockSpectra = [];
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
  classifier.flushSteps();
  segmenter.endSegment();
  return { blocks, vocalizations: segmenter.vocalizations };
}
