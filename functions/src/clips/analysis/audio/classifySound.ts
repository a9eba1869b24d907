import type { DetectableSign } from '@doorstep/core';
import { getLengthSec } from '../intervals';
import { sumBy } from '../statistics';
import {
  extractBarkFeatures,
  scoreBarkFeatures,
  type BarkFeatures,
  type BarkModel,
} from './barkModel';
import { getEnergyFraction, type Sound } from './sounds';

const SPEECH = { maxPitchHz: 220, minEnergyFraction: 0.4 };
const ELECTRONIC_TONE = { minPeriodicity: 0.9, maxPitchVariation: 0.015 };
const BARK = { minSec: 0.04, maxSec: 0.7, minRelativeEnergy: 0.05 };
const TONAL = {
  minPeriodicity: 0.9,
  maxLowBandDb: -12,
  minTotalSec: 0.5,
  minEnergyFraction: 0.4,
};
const HOWL = { minSec: 0.45, maxCentroidHz: 1100, maxHighBandDb: -28 };
const WHINE = {
  minSec: 0.08,
  minPitchHz: 350,
  maxPitchHz: 2000,
  maxCentroidToPitchRatio: 1.25,
};

function hasSpeechPitch(sound: Sound): boolean {
  return sound.pitchHz <= SPEECH.maxPitchHz;
}

function isElectronicTone(sound: Sound): boolean {
  return (
    sound.periodicity >= ELECTRONIC_TONE.minPeriodicity &&
    sound.pitchVariation <= ELECTRONIC_TONE.maxPitchVariation
  );
}

function isTonalVoice(sound: Sound): boolean {
  return (
    sound.periodicity >= TONAL.minPeriodicity &&
    sound.lowBandDb <= TONAL.maxLowBandDb &&
    !hasSpeechPitch(sound) &&
    !isElectronicTone(sound)
  );
}

/** A howl has weak upper harmonics; an infant's cry has strong ones. */
function isHowl(sound: Sound): boolean {
  return (
    isTonalVoice(sound) &&
    getLengthSec(sound) >= HOWL.minSec &&
    sound.centroidHz <= HOWL.maxCentroidHz &&
    sound.highBandDb <= HOWL.maxHighBandDb
  );
}

/** A whine has nearly all its power in the fundamental. */
function isWhine(sound: Sound): boolean {
  return (
    isTonalVoice(sound) &&
    getLengthSec(sound) >= WHINE.minSec &&
    sound.pitchHz >= WHINE.minPitchHz &&
    sound.pitchHz <= WHINE.maxPitchHz &&
    sound.centroidHz <= sound.pitchHz * WHINE.maxCentroidToPitchRatio
  );
}

function isHowlOrWhine(sound: Sound): boolean {
  return isHowl(sound) || isWhine(sound);
}

function isTonalContext(context: readonly Sound[]): boolean {
  return (
    sumBy(context.filter(isHowlOrWhine), getLengthSec) >= TONAL.minTotalSec &&
    getEnergyFraction(context, isHowlOrWhine) >= TONAL.minEnergyFraction
  );
}

function isBarkCandidate(sound: Sound, context: readonly Sound[]): boolean {
  return (
    getLengthSec(sound) >= BARK.minSec &&
    getLengthSec(sound) <= BARK.maxSec &&
    context.every(
      ({ energy }) => sound.energy >= energy * BARK.minRelativeEnergy,
    ) &&
    !isElectronicTone(sound) &&
    !isHowl(sound) &&
    getEnergyFraction(context, hasSpeechPitch) < SPEECH.minEnergyFraction
  );
}

/** Returns the bark model's input, or `null` when `sound` cannot be a bark. */
export function getCandidateFeatures(
  sound: Sound,
  context: readonly Sound[],
): BarkFeatures | null {
  // Dogs alternate barks and howls, so a howl is no evidence against barking.
  return isBarkCandidate(sound, context)
    ? extractBarkFeatures(context.filter(other => !isHowl(other)))
    : null;
}

export function classifySound(
  sound: Sound,
  context: readonly Sound[],
  barkModel: BarkModel,
): DetectableSign | null {
  const features = getCandidateFeatures(sound, context);
  if (features && scoreBarkFeatures(features, barkModel) > 0) {
    return 'bark';
  }
  if (isHowlOrWhine(sound) && isTonalContext(context)) {
    return isHowl(sound) ? 'howl' : 'whine';
  }
  return null;
}
