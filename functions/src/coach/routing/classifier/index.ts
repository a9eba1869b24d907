import type { Feature } from '../vocabulary';
import { trainLogisticRegression } from './logisticRegression';
import { createCentroidScorer, createNeighborScorer } from './similarity';
import { createVectorizer } from './vectors';

export { applySoftmax } from './softmax';

export interface ClassMatch {
  logit: number;
  /** Cosine similarity to the class’s nearest example. */
  exampleSimilarity: number;
}

export interface Classifier {
  /** Returns one match per class, in the order of training. */
  matchClasses: (features: readonly Feature[]) => ClassMatch[];
  /** Returns the fraction of the examples with `feature` that belong to the class. */
  computeClassShare: (feature: Feature, classIndex: number) => number;
}

/** Fitted by cross-validation on the phrasings, so that probabilities approximate accuracy. */
const REGRESSION_SCALE = 0.7;
const CENTROID_SCALE = 30;
const NEIGHBOR_SCALE = 3;

/** Keeps a feature that occurs in a single example from having a share of 1. */
const SHARE_SMOOTHING = 2;

/** Trains an ensemble of logistic regression, nearest centroid and nearest neighbor. */
export function trainClassifier(
  examplesByClass: readonly Feature[][][],
  featureCount: number,
): Classifier {
  const { exampleCounts, tfIdfs, createVector } = createVectorizer(
    examplesByClass.flat(),
    featureCount,
  );
  const trainingSet = {
    tfIdfs,
    vectorsByClass: examplesByClass.map(classExamples =>
      classExamples.map(createVector),
    ),
  };
  const scoreRegression = trainLogisticRegression(trainingSet);
  const scoreCentroids = createCentroidScorer(trainingSet);
  const scoreNeighbors = createNeighborScorer(trainingSet);

  function matchClasses(features: readonly Feature[]): ClassMatch[] {
    const vector = createVector(features);
    const regressionLogits = scoreRegression(vector);
    const centroidSimilarities = scoreCentroids(vector);
    return scoreNeighbors(vector).map((exampleSimilarity, classIndex) => ({
      exampleSimilarity,
      logit:
        REGRESSION_SCALE * (regressionLogits[classIndex] ?? 0) +
        CENTROID_SCALE * (centroidSimilarities[classIndex] ?? 0) +
        NEIGHBOR_SCALE * exampleSimilarity,
    }));
  }

  function computeClassShare(feature: Feature, classIndex: number): number {
    const classExamples = examplesByClass[classIndex] ?? [];
    return (
      classExamples.filter(features => features.includes(feature)).length /
      ((exampleCounts[feature.index] ?? 0) + SHARE_SMOOTHING)
    );
  }

  return { matchClasses, computeClassShare };
}
