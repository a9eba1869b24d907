import type { DetectableSign } from '@doorstep/core';
import { getLengthSec } from '../intervals';
import { sumBy } from '../statistics';
import {
  combineBandPowers,
  convertToDecibels,
  type BandPowers,
} from './audioFrames';
import type { SoundSegment } from './soundSegments';

export type VocalSign = Exclude<DetectableSign, 'pace'>;

// `minLevelDb` is relative to full scale; band limits are relative to the vocal band.
const VOICE = { minLevelDb: -55, maxLowBandDb: -12, minPitchHz: 250 };
const ELECTRONIC_TONE = { minPeriodicity: 0.9, maxPitchVariation: 0.015 };
const HOWL = { minSec: 1, minPeriodicity: 0.7, maxCentroidHz: 1200 };
const WHINE = {
  minSec: 0.2,
  minPeriodicity: 0.9,
  minPitchHz: 350,
  maxCentroidToPitchRatio: 1.5,
};
const BARK = {
  minSec: 0.07,
  maxSec: 0.4,
  minPeriodicity: 0.5,
  maxCentroidHz: 1800,
  maxHighBandDb: -20,
  maxContextHighBandDb: -19,
  referenceCentroidHz: 1000,
};
/** Stationary noise stays within this multiple of its quietest block. */
const NOISE_FLOOR_MARGIN = 1.5;

function isVoice(sound: SoundSegment, noiseFloor: BandPowers): boolean {
  const lowBandDb = convertToDecibels(
    (sound.lowPower - noiseFloor.lowPower) / sound.vocalPower,
  );
  const isElectronicTone =
    sound.periodicity >= ELECTRONIC_TONE.minPeriodicity &&
    sound.pitchVariation <= ELECTRONIC_TONE.maxPitchVariation;
  return (
    convertToDecibels(sound.vocalPower) >= VOICE.minLevelDb &&
    lowBandDb <= VOICE.maxLowBandDb &&
    sound.pitchHz >= VOICE.minPitchHz &&
    !isElectronicTone
  );
}

function isHowl(sound: SoundSegment): boolean {
  return (
    getLengthSec(sound) >= HOWL.minSec &&
    sound.periodicity >= HOWL.minPeriodicity &&
    sound.centroidHz <= HOWL.maxCentroidHz
  );
}

/** A whine has its power in the fundamental; an infant's cry has it in the harmonics. */
function isWhine(sound: SoundSegment): boolean {
  return (
    getLengthSec(sound) >= WHINE.minSec &&
    sound.periodicity >= WHINE.minPeriodicity &&
    sound.pitchHz >= WHINE.minPitchHz &&
    sound.centroidHz <= sound.pitchHz * WHINE.maxCentroidToPitchRatio
  );
}

function isBark(sound: SoundSegment, noiseFloor: BandPowers): boolean {
  const highBandDb = convertToDecibels(
    (sound.highPower - noiseFloor.highPower) / sound.vocalPower,
  );
  return (
    getLengthSec(sound) >= BARK.minSec &&
    getLengthSec(sound) <= BARK.maxSec &&
    sound.periodicity >= BARK.minPeriodicity &&
    sound.centroidHz <= BARK.maxCentroidHz &&
    highBandDb <= BARK.maxHighBandDb
  );
}

/** The voiced part of a sneeze or a word resembles a bark, but has high-band noise around it. */
function hasFricativeContext(
  sound: SoundSegment,
  context: readonly BandPowers[],
  noiseFloor: BandPowers,
): boolean {
  const highPower = sumBy(context, block =>
    Math.max(0, block.highPower - noiseFloor.highPower * NOISE_FLOOR_MARGIN),
  );
  const vocalPower = sumBy(context, block => block.vocalPower);
  // A smaller dog's whole spectrum is higher, so the limit rises 6 dB per octave.
  const limitOffsetDb = convertToDecibels(
    (sound.centroidHz / BARK.referenceCentroidHz) ** 2,
  );
  return (
    convertToDecibels(highPower / vocalPower) >
    BARK.maxContextHighBandDb + limitOffsetDb
  );
}

/** `context` holds the consecutive audio blocks around and including `sound`. */
export function classifySound(
  sound: SoundSegment,
  context: readonly BandPowers[],
): VocalSign | null {
  const noiseFloor = combineBandPowers(context, powers => Math.min(...powers));
  if (!isVoice(sound, noiseFloor)) {
    return null;
  }
  if (isHowl(sound)) {
    return 'howl';
  }
  if (isWhine(sound)) {
    return 'whine';
  }
  return isBark(sound, noiseFloor) &&
    !hasFricativeContext(sound, context, noiseFloor)
    ? 'bark'
    : null;
}
