/** Distinct integers below FEATURE_ID_COUNT. */
export type FeatureIds = readonly number[];

/** Maps a feature id to an integer of at most MAX_WEIGHT in magnitude. */
export type Weights = ReadonlyMap<number, number>;

export interface EncodedModel {
  /** A passage whose score exceeds this reports the red flag. */
  threshold: number;
  /** For each feature, ID_LENGTH digits of its id and one digit of `weight + MAX_WEIGHT`, in base RADIX. */
  weights: string;
}

export const RADIX = 36;
export const ID_LENGTH = 4;
export const FEATURE_ID_COUNT = RADIX ** ID_LENGTH;
export const MAX_WEIGHT = 17;

/** Keeps one word from deciding a very short passage. */
const LENGTH_SMOOTHING = 20;

export function decodeWeights(encodedWeights: string): Weights {
  const weights = new Map<number, number>();
  for (let index = 0; index < encodedWeights.length; index += ID_LENGTH + 1) {
    weights.set(
      parseInt(encodedWeights.slice(index, index + ID_LENGTH), RADIX),
      parseInt(encodedWeights.charAt(index + ID_LENGTH), RADIX) - MAX_WEIGHT,
    );
  }
  return weights;
}

/** Returns the value of each feature in a passage, which gives the vector about unit length. */
export function getFeatureValue(featureIds: FeatureIds): number {
  return 1 / Math.sqrt(featureIds.length + LENGTH_SMOOTHING);
}

export function scorePassage(featureIds: FeatureIds, weights: Weights): number {
  return (
    featureIds.reduce((sum, id) => sum + (weights.get(id) ?? 0), 0) *
    getFeatureValue(featureIds)
  );
}
