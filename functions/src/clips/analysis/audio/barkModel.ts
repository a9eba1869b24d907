import { getLengthSec } from '../intervals';
import { getWeightedMean, sumBy } from '../statistics';
import type { Sound } from './sounds';

const TYPICAL_BARK = { lengthSec: 0.15, centroidHz: 900, periodicity: 0.72 };
// Below these levels a band's power depends on the microphone and the codec.
const MIN_LOW_BAND_DB = -25;
const MIN_HIGH_BAND_DB = -35;

/** Each is 0 for a typical bark, and of the order of 1 for a clearly different sound. */
const DEVIATIONS = {
  length: (sound: Sound): number =>
    Math.abs(Math.log2(getLengthSec(sound) / TYPICAL_BARK.lengthSec)),
  centroid: (sound: Sound): number =>
    Math.abs(Math.log2(sound.centroidHz / TYPICAL_BARK.centroidHz)) * 2,
  periodicity: (sound: Sound): number =>
    Math.abs(sound.periodicity - TYPICAL_BARK.periodicity) * 10,
  lowBand: (sound: Sound): number =>
    Math.max(0, sound.lowBandDb - MIN_LOW_BAND_DB) / 10,
  highBand: (sound: Sound): number =>
    Math.max(0, sound.highBandDb - MIN_HIGH_BAND_DB) / 10,
};

export type BarkFeatures = Record<keyof typeof DEVIATIONS, number>;
export const BARK_FEATURE_NAMES = Object.keys(
  DEVIATIONS,
) as (keyof BarkFeatures)[];

export interface BarkModel {
  intercept: number;
  weights: BarkFeatures;
}

/** A logistic regression, printed by `npm run evaluate:audio -- DIRECTORY --fit`. */
export const BARK_MODEL: BarkModel = {
  intercept: 8.9,
  weights: {
    length: -2.69,
    centroid: -2.05,
    periodicity: -1.83,
    lowBand: -1.6,
    highBand: -2.63,
  },
};

/** Averages over `context`, since one syllable of a cry or a sneeze can resemble a bark. */
export function extractBarkFeatures(context: readonly Sound[]): BarkFeatures {
  return Object.fromEntries(
    BARK_FEATURE_NAMES.map(name => [
      name,
      getWeightedMean(context, DEVIATIONS[name], sound => sound.energy),
    ]),
  ) as BarkFeatures;
}

/** Returns the log odds of barking. */
export function scoreBarkFeatures(
  features: BarkFeatures,
  { intercept, weights }: BarkModel,
): number {
  return (
    intercept +
    sumBy(BARK_FEATURE_NAMES, name => weights[name] * features[name])
  );
}
