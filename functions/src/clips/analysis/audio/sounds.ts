import { getLengthSec } from '../intervals';
import { getWeightedMean } from '../statistics';
import { combineBandPowers, convertToDecibels } from './audioFrames';
import { BLOCK_SEC, type DecodedAudio } from './decodeAudio';
import type { SoundSegment } from './soundSegments';

const CONTEXT_SEC = 3;
/** Relative to full scale. */
const MIN_LEVEL_DB = -55;

export interface Sound extends SoundSegment {
  energy: number;
  /** Relative to the vocal band, after subtracting the noise floor. */
  lowBandDb: number;
  highBandDb: number;
}

/** Returns the audible sounds in time order. */
export function extractSounds({ blocks, segments }: DecodedAudio): Sound[] {
  return segments
    .filter(segment => convertToDecibels(segment.vocalPower) >= MIN_LEVEL_DB)
    .map(segment => {
      const nearbyBlocks = blocks.slice(
        Math.max(0, Math.floor((segment.startSec - CONTEXT_SEC) / BLOCK_SEC)),
        Math.ceil((segment.endSec + CONTEXT_SEC) / BLOCK_SEC),
      );
      const noiseFloor = combineBandPowers(nearbyBlocks, powers =>
        Math.min(...powers),
      );
      const getBandDb = (band: 'lowPower' | 'highPower'): number =>
        convertToDecibels(
          (segment[band] - noiseFloor[band]) / segment.vocalPower,
        );
      return {
        energy: segment.vocalPower * getLengthSec(segment),
        lowBandDb: getBandDb('lowPower'),
        highBandDb: getBandDb('highPower'),
        ...segment,
      };
    });
}

/** Calls `mapSound` with each sound and its context: the sounds within `CONTEXT_SEC`, itself included. */
export function flatMapWithContext<Result>(
  sounds: readonly Sound[],
  mapSound: (sound: Sound, context: Sound[]) => Result[],
): Result[] {
  let startIndex = 0;
  let endIndex = 0;
  return sounds.flatMap(sound => {
    while (
      (sounds[startIndex]?.endSec ?? Infinity) <=
      sound.startSec - CONTEXT_SEC
    ) {
      startIndex += 1;
    }
    while (
      (sounds[endIndex]?.startSec ?? Infinity) <
      sound.endSec + CONTEXT_SEC
    ) {
      endIndex += 1;
    }
    return mapSound(sound, sounds.slice(startIndex, endIndex));
  });
}

export function getEnergyFraction(
  sounds: readonly Sound[],
  isCounted: (sound: Sound) => boolean,
): number {
  return getWeightedMean(
    sounds,
    sound => Number(isCounted(sound)),
    sound => sound.energy,
  );
}
