import { applySoftmax } from './softmax';
import type { Scorer, TrainingSet, Vector } from './types';

interface Example {
  vector: Vector;
  label: number;
}

/** One per epoch. A third slows the cold start and adds little cross-validated accuracy. */
const LEARNING_RATES = [6, 3];
/** Skipping smaller errors leaves few classes to update per example. */
const MIN_UPDATED_ERROR = 0.03;
const GOLDEN_RATIO = 1.618034;

/** Orders `items` by a low-discrepancy sequence, so that training is deterministic. */
function shuffleItems<Item>(items: readonly Item[]): Item[] {
  return items
    .map((item, index) => ({ item, sortKey: (index * GOLDEN_RATIO) % 1 }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** Trains multinomial logistic regression by stochastic gradient descent. The scores are logits. */
export function trainLogisticRegression({
  tfIdfs,
  vectorsByClass,
}: TrainingSet): Scorer {
  const classCount = vectorsByClass.length;
  // One row per feature and one column per class.
  const weights = new Float32Array(tfIdfs.length * classCount);
  const outputs = new Float64Array(classCount);

  function writeLogits({ features, length }: Vector): void {
    outputs.fill(0);
    for (const { index } of features) {
      const value = (tfIdfs[index] ?? 0) / length;
      const rowOffset = index * classCount;
      for (let column = 0; column < classCount; column += 1) {
        outputs[column] =
          (outputs[column] ?? 0) + value * (weights[rowOffset + column] ?? 0);
      }
    }
  }

  function updateWeights(
    { features, length }: Vector,
    column: number,
    step: number,
  ): void {
    for (const { index } of features) {
      const offset = index * classCount + column;
      weights[offset] =
        (weights[offset] ?? 0) + (step * (tfIdfs[index] ?? 0)) / length;
    }
  }

  function fitExample({ vector, label }: Example, learningRate: number): void {
    writeLogits(vector);
    applySoftmax(outputs);
    for (let column = 0; column < classCount; column += 1) {
      const error = (column === label ? 1 : 0) - (outputs[column] ?? 0);
      if (Math.abs(error) >= MIN_UPDATED_ERROR) {
        updateWeights(vector, column, learningRate * error);
      }
    }
  }

  const examples = shuffleItems(
    vectorsByClass.flatMap((vectors, label) =>
      vectors.map(vector => ({ vector, label })),
    ),
  );
  for (const learningRate of LEARNING_RATES) {
    examples.forEach(example => fitExample(example, learningRate));
  }
  return vector => {
    writeLogits(vector);
    return [...outputs];
  };
}
