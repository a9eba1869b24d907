import type { Features } from './features';

/** Returns the cosine similarity to each class, in the order of training. */
export type Classifier = (features: Features) => number[];

type Vector = { name: string; value: number }[];

interface Centroid {
  values: Map<string, number>;
  length: number;
}

/** Compresses a centroid’s values, so that a class’s rarer wordings still count. */
const CENTROID_EXPONENT = 0.35;
const FREQUENCY_SMOOTHING = 3;

/** Returns a function that converts features to a unit-length TF-IDF vector. */
function createVectorizer(
  examples: readonly Features[],
): (features: Features) => Vector {
  const exampleCounts = new Map<string, number>();
  for (const features of examples) {
    features.forEach((_, name) =>
      exampleCounts.set(name, (exampleCounts.get(name) ?? 0) + 1),
    );
  }
  return features => {
    const vector: Vector = [];
    let squaredLength = 0;
    features.forEach((weight, name) => {
      const exampleCount = (exampleCounts.get(name) ?? 0) + FREQUENCY_SMOOTHING;
      const value = weight * Math.log(examples.length / exampleCount);
      squaredLength += value * value;
      vector.push({ name, value });
    });
    for (const entry of vector) {
      entry.value /= Math.sqrt(squaredLength);
    }
    return vector;
  };
}

function computeCentroid(vectors: readonly Vector[]): Centroid {
  const values = new Map<string, number>();
  for (const vector of vectors) {
    vector.forEach(({ name, value }) =>
      values.set(name, (values.get(name) ?? 0) + value),
    );
  }
  values.forEach((value, name) => values.set(name, value ** CENTROID_EXPONENT));
  return { values, length: Math.hypot(...values.values()) };
}

function computeSimilarity(
  vector: Vector,
  { values, length }: Centroid,
): number {
  return (
    vector.reduce(
      (sum, { name, value }) => sum + value * (values.get(name) ?? 0),
      0,
    ) / length
  );
}

/** Trains a nearest-centroid classifier. */
export function trainClassifier(
  examplesByClass: readonly Features[][],
): Classifier {
  const createVector = createVectorizer(examplesByClass.flat());
  const centroids = examplesByClass.map(examples =>
    computeCentroid(examples.map(createVector)),
  );
  return features => {
    const vector = createVector(features);
    return centroids.map(centroid => computeSimilarity(vector, centroid));
  };
}
