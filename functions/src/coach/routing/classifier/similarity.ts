import type { Scorer, TrainingSet, Vector } from './types';

/** Compresses a centroid’s values, so that a class’s rarer wordings still count. */
const CENTROID_EXPONENT = 0.35;

function sumVectors(
  vectors: readonly Vector[],
  tfIdfs: Float32Array,
): Float32Array {
  const sums = new Float32Array(tfIdfs.length);
  vectors.forEach(({ features, length }) =>
    features.forEach(({ index }) => {
      sums[index] = (sums[index] ?? 0) + (tfIdfs[index] ?? 0) / length;
    }),
  );
  return sums;
}

function computeDotProduct(
  { features, length }: Vector,
  denseValues: Float32Array,
  tfIdfs: Float32Array,
): number {
  return (
    features.reduce(
      (sum, { index }) =>
        sum + (tfIdfs[index] ?? 0) * (denseValues[index] ?? 0),
      0,
    ) / length
  );
}

/** Applies `CENTROID_EXPONENT` in place and returns the resulting squared length. */
function compressValues(values: Float32Array): number {
  let squaredLength = 0;
  for (let index = 0; index < values.length; index += 1) {
    const sum = values[index];
    if (sum) {
      const value = sum ** CENTROID_EXPONENT;
      values[index] = value;
      squaredLength += value * value;
    }
  }
  return squaredLength;
}

/** Scores each class by the cosine similarity of its centroid. */
export function createCentroidScorer({
  tfIdfs,
  vectorsByClass,
}: TrainingSet): Scorer {
  const centroids = vectorsByClass.map(vectors => {
    const values = sumVectors(vectors, tfIdfs);
    return { values, length: Math.sqrt(compressValues(values)) };
  });
  return vector =>
    centroids.map(
      ({ values, length }) =>
        computeDotProduct(vector, values, tfIdfs) / length,
    );
}

/** Scores each class by the cosine similarity of its nearest example. */
export function createNeighborScorer({
  tfIdfs,
  vectorsByClass,
}: TrainingSet): Scorer {
  return vector => {
    const denseValues = sumVectors([vector], tfIdfs);
    return vectorsByClass.map(examples =>
      Math.max(
        ...examples.map(example =>
          computeDotProduct(example, denseValues, tfIdfs),
        ),
      ),
    );
  };
}
