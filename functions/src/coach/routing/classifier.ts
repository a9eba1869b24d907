import type { Features } from './features';

export interface Example {
  features: Features;
  labelIndex: number;
}

/** Returns the probability of each label, by label index. */
export type Classifier = (features: Features) => number[];

interface FeatureModel {
  inverseFrequency: number;
  labelWeights: Float64Array;
}

type Vector = { value: number; labelWeights: Float64Array }[];

const EPOCH_COUNT = 6;
const LEARNING_RATE = 3;
/** Skipping smaller errors removes most updates and leaves accuracy unchanged. */
const MIN_ERROR = 0.005;
/** A prime stride visits every example once an epoch and interleaves the labels. */
const EXAMPLE_STRIDE = 104_729;
/** Unknown features lengthen the vector, so unfamiliar text gets low confidence. */
const UNKNOWN_INVERSE_FREQUENCY = 4;

function createModel(
  examples: readonly Example[],
  labelCount: number,
): Map<string, FeatureModel> {
  const exampleCounts = new Map<string, number>();
  for (const { features } of examples) {
    features.forEach((_, name) =>
      exampleCounts.set(name, (exampleCounts.get(name) ?? 0) + 1),
    );
  }
  const model = new Map<string, FeatureModel>();
  const weights = new Float64Array(exampleCounts.size * labelCount);
  exampleCounts.forEach((exampleCount, name) => {
    const offset = model.size * labelCount;
    model.set(name, {
      inverseFrequency: Math.log(examples.length / (exampleCount + 3)),
      labelWeights: weights.subarray(offset, offset + labelCount),
    });
  });
  return model;
}

/** Returns the unit-length TF-IDF vector of `features`. */
function createVector(
  model: Map<string, FeatureModel>,
  features: Features,
): Vector {
  const vector: Vector = [];
  let squaredLength = 0;
  features.forEach((weight, name) => {
    const feature = model.get(name);
    const value =
      weight * (feature?.inverseFrequency ?? UNKNOWN_INVERSE_FREQUENCY);
    squaredLength += value ** 2;
    if (feature) {
      vector.push({ value, labelWeights: feature.labelWeights });
    }
  });
  for (const entry of vector) {
    entry.value /= Math.sqrt(squaredLength);
  }
  return vector;
}

function computeProbabilities(
  vector: Vector,
  labelCount: number,
): Float64Array {
  const scores = new Float64Array(labelCount);
  for (const { value, labelWeights } of vector) {
    for (let index = 0; index < labelCount; index += 1) {
      scores[index] = (scores[index] ?? 0) + value * (labelWeights[index] ?? 0);
    }
  }
  const exponentials = scores.map(Math.exp);
  const total = exponentials.reduce((sum, value) => sum + value, 0);
  return exponentials.map(value => value / total);
}

function updateWeights(
  vector: Vector,
  labelIndex: number,
  labelCount: number,
): void {
  computeProbabilities(vector, labelCount).forEach((probability, index) => {
    const error = (index === labelIndex ? 1 : 0) - probability;
    if (Math.abs(error) >= MIN_ERROR) {
      for (const { value, labelWeights } of vector) {
        labelWeights[index] =
          (labelWeights[index] ?? 0) + LEARNING_RATE * error * value;
      }
    }
  });
}

/** Fits a multinomial logistic regression by gradient descent, deterministically. */
export function trainClassifier(
  examples: readonly Example[],
  labelCount: number,
): Classifier {
  const model = createModel(examples, labelCount);
  const rows = examples.map(({ features, labelIndex }) => ({
    vector: createVector(model, features),
    labelIndex,
  }));
  for (let step = 0; step < EPOCH_COUNT * rows.length; step += 1) {
    const row = rows[(step * EXAMPLE_STRIDE) % rows.length];
    if (row) {
      updateWeights(row.vector, row.labelIndex, labelCount);
    }
  }
  return features =>
    Array.from(computeProbabilities(createVector(model, features), labelCount));
}
