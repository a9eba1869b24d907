import {
  FEATURE_ID_COUNT,
  getFeatureValue,
  MAX_WEIGHT,
  type FeatureIds,
  type Weights,
} from '../../packages/core/src/safety/classifier/linearModel';

export interface Sample {
  passages: readonly FeatureIds[];
  isPositive: boolean;
  lossWeight: number;
}

/** A passage’s log-odds are `bias + scale * scorePassage(passage, weights)`. */
export interface QuantizedModel {
  weights: Weights;
  scale: number;
  bias: number;
}

interface DenseModel {
  weights: Float64Array;
  bias: number;
}

const EPOCH_COUNT = 20;
const INITIAL_LEARNING_RATE = 3;
const BIAS_LEARNING_RATIO = 0.02;
const WEIGHT_DECAY = 0.02;
const MIN_SAMPLE_COUNT = 2;
const MAX_FEATURE_COUNT = 1200;

function computeLogOdds(
  passage: FeatureIds,
  { weights, bias }: DenseModel,
): number {
  const sum = passage.reduce((total, id) => total + (weights[id] ?? 0), 0);
  return bias + sum * getFeatureValue(passage);
}

/** Runs stochastic gradient descent on each sample’s highest-scoring passage. Only `featureIds` get a weight. */
function fitModel(
  samples: readonly Sample[],
  featureIds: FeatureIds,
): DenseModel {
  const weights = new Float64Array(FEATURE_ID_COUNT);
  const model = { weights, bias: 0 };
  const trainableIds = new Set(featureIds);
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    const learningRate = INITIAL_LEARNING_RATE * (1 - epoch / EPOCH_COUNT);
    for (const { passages, isPositive, lossWeight } of samples) {
      const logOdds = passages.map(passage => computeLogOdds(passage, model));
      const maxLogOdds = Math.max(...logOdds);
      const passage = passages[logOdds.indexOf(maxLogOdds)] ?? [];
      const residual = Number(isPositive) - 1 / (1 + Math.exp(-maxLogOdds));
      const step = learningRate * lossWeight * residual;
      const weightStep = step * getFeatureValue(passage);
      model.bias += step * BIAS_LEARNING_RATIO;
      for (const id of passage) {
        if (trainableIds.has(id)) {
          weights[id] = (weights[id] ?? 0) + weightStep;
        }
      }
    }
    for (const id of featureIds) {
      weights[id] = (weights[id] ?? 0) * (1 - learningRate * WEIGHT_DECAY);
    }
  }
  return model;
}

function listRecurringFeatures(samples: readonly Sample[]): number[] {
  const sampleCounts = new Map<number, number>();
  for (const { passages } of samples) {
    new Set(passages.flat()).forEach(id =>
      sampleCounts.set(id, (sampleCounts.get(id) ?? 0) + 1),
    );
  }
  return [...sampleCounts]
    .filter(([, sampleCount]) => sampleCount >= MIN_SAMPLE_COUNT)
    .map(([id]) => id);
}

function quantizeModel(
  { weights, bias }: DenseModel,
  featureIds: FeatureIds,
): QuantizedModel {
  const scale =
    Math.max(...featureIds.map(id => Math.abs(weights[id] ?? 0))) / MAX_WEIGHT;
  const entries = featureIds
    .map(id => [id, Math.round((weights[id] ?? 0) / scale)] as const)
    .filter(([, weight]) => weight !== 0);
  return { weights: new Map(entries), scale, bias };
}

/** Fits an L2-regularized logistic regression, prunes it to MAX_FEATURE_COUNT, fits it again and quantizes it. */
export function trainModel(samples: readonly Sample[]): QuantizedModel {
  const candidateIds = listRecurringFeatures(samples);
  const { weights } = fitModel(samples, candidateIds);
  const getMagnitude = (id: number): number => Math.abs(weights[id] ?? 0);
  const featureIds = candidateIds
    .sort((first, second) => getMagnitude(second) - getMagnitude(first))
    .slice(0, MAX_FEATURE_COUNT);
  return quantizeModel(fitModel(samples, featureIds), featureIds);
}
