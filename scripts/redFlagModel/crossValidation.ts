import { RED_FLAGS, type RedFlag } from '@doorstep/core';
import { scorePassage } from '../../packages/core/src/safety/classifier/linearModel';
import { indexText } from '../../packages/core/src/safety/matching/findTerms';
import { matchesRedFlagRule } from '../../packages/core/src/safety/rules/redFlagRules';
import type { Example } from './corpus';
import { trainModel, type QuantizedModel } from './logisticRegression';

export interface Prediction {
  example: Example;
  /** Log-odds from models that did not train on `example`, or Infinity where the rule matches. */
  scores: { redFlag: RedFlag; logOdds: number }[];
}

export interface RedFlagModel extends QuantizedModel {
  redFlag: RedFlag;
}

const FOLD_COUNT = 5;

// Without these weights, a model learns a flag’s subject instead of whether the flag is reported.
const UNFLAGGED_NOTE_LOSS_WEIGHT = 2;
const QUESTION_LOSS_WEIGHT = 0.6;
const OTHER_FLAG_LOSS_WEIGHT = 0.3;

function getLossWeight(
  { redFlags, source }: Example,
  redFlag: RedFlag,
): number {
  if (redFlags.length > 0) {
    return redFlags.includes(redFlag) ? 1 : OTHER_FLAG_LOSS_WEIGHT;
  }
  return source === 'question'
    ? QUESTION_LOSS_WEIGHT
    : UNFLAGGED_NOTE_LOSS_WEIGHT;
}

export function trainRedFlagModels(
  examples: readonly Example[],
): RedFlagModel[] {
  return RED_FLAGS.map(redFlag => ({
    redFlag,
    ...trainModel(
      examples.map(example => ({
        passages: example.passages,
        isPositive: example.redFlags.includes(redFlag),
        lossWeight: getLossWeight(example, redFlag),
      })),
    ),
  }));
}

function predictExample(
  example: Example,
  models: readonly RedFlagModel[],
): Prediction {
  const text = indexText(example.text);
  const scores = models.map(({ redFlag, weights, scale, bias }) => ({
    redFlag,
    logOdds: matchesRedFlagRule(text, redFlag)
      ? Infinity
      : bias +
        scale *
          Math.max(
            ...example.passages.map(passage => scorePassage(passage, weights)),
          ),
  }));
  return { example, scores };
}

export function crossValidate(examples: readonly Example[]): Prediction[] {
  return Array.from({ length: FOLD_COUNT }, (_, fold) => fold).flatMap(fold => {
    const models = trainRedFlagModels(
      examples.filter((_, index) => index % FOLD_COUNT !== fold),
    );
    return examples
      .filter((_, index) => index % FOLD_COUNT === fold)
      .map(example => predictExample(example, models));
  });
}

export function computeRecall(
  predictions: readonly Prediction[],
  minLogOdds: number,
): number {
  const expectedScores = predictions.flatMap(({ example, scores }) =>
    scores.filter(({ redFlag }) => example.redFlags.includes(redFlag)),
  );
  return (
    expectedScores.filter(({ logOdds }) => logOdds > minLogOdds).length /
    expectedScores.length
  );
}

function listNegativeLogOdds(predictions: readonly Prediction[]): number[] {
  return predictions
    .filter(({ example }) => example.redFlags.length === 0)
    .map(({ scores }) => Math.max(...scores.map(({ logOdds }) => logOdds)));
}

export function computeFalsePositiveRate(
  predictions: readonly Prediction[],
  minLogOdds: number,
): number {
  const negativeLogOdds = listNegativeLogOdds(predictions);
  return (
    negativeLogOdds.filter(logOdds => logOdds > minLogOdds).length /
    negativeLogOdds.length
  );
}

/** Returns the lowest log-odds threshold at which the rules and models together stay within `maxFalsePositiveRate`. */
export function chooseThreshold(
  predictions: readonly Prediction[],
  maxFalsePositiveRate: number,
): number {
  const descendingLogOdds = Float64Array.from(listNegativeLogOdds(predictions))
    .sort()
    .reverse();
  const threshold =
    descendingLogOdds[
      Math.floor(maxFalsePositiveRate * descendingLogOdds.length)
    ];
  if (threshold === undefined || threshold === Infinity) {
    throw new Error(
      `The rules alone exceed maxFalsePositiveRate=${maxFalsePositiveRate}`,
    );
  }
  return threshold;
}
