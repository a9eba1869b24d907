import type { Feature } from '../vocabulary';
import type { Vector } from './types';

interface Vectorizer {
  /** The number of examples that have each feature. */
  exampleCounts: Uint32Array;
  tfIdfs: Float32Array;
  createVector: (features: readonly Feature[]) => Vector;
}

const FREQUENCY_SMOOTHING = 3;

export function createVectorizer(
  examples: readonly Feature[][],
  featureCount: number,
): Vectorizer {
  const exampleCounts = new Uint32Array(featureCount);
  const tfIdfs = new Float32Array(featureCount);
  const distinctFeatures: Feature[] = [];

  function countFeature(feature: Feature): void {
    const count = exampleCounts[feature.index] ?? 0;
    exampleCounts[feature.index] = count + 1;
    if (count === 0) {
      distinctFeatures.push(feature);
    }
  }

  function computeTfIdf({ index, kind }: Feature): number {
    const count = (exampleCounts[index] ?? 0) + FREQUENCY_SMOOTHING;
    return kind.weight * Math.log(examples.length / count);
  }

  // A feature that no example has still adds to `length`, which lowers every score.
  function createVector(features: readonly Feature[]): Vector {
    const squaredLength = features.reduce(
      (sum, feature) =>
        sum + (tfIdfs[feature.index] || computeTfIdf(feature)) ** 2,
      0,
    );
    return { features, length: Math.sqrt(squaredLength) || 1 };
  }

  examples.forEach(features => features.forEach(countFeature));
  distinctFeatures.forEach(feature => {
    tfIdfs[feature.index] = computeTfIdf(feature);
  });
  return { exampleCounts, tfIdfs, createVector };
}
