import {
  BARK_FEATURE_NAMES,
  scoreBarkFeatures,
  type BarkModel,
} from '../audio/barkModel';
import { getCandidateFeatures } from '../audio/classifySound';
import { flatMapWithContext, type Sound } from '../audio/sounds';
import { sumBy } from '../statistics';

const BARK_CLASS_WEIGHT = 2;
const L2_PENALTY = 0.3;
const LEARNING_RATE = 0.005;
const ITERATION_COUNT = 10_000;

export interface LabelledSounds {
  sign: string;
  sounds: readonly Sound[];
}

/** Weights each recording equally, whatever its number of candidates. */
function buildExamples({ sign, sounds }: LabelledSounds) {
  const candidates = flatMapWithContext(sounds, (sound, context) => [
    getCandidateFeatures(sound, context),
  ]).filter(features => features !== null);
  const isBark = sign === 'bark';
  const weight = (isBark ? BARK_CLASS_WEIGHT : 1) / candidates.length;
  return candidates.map(features => ({ features, isBark, weight }));
}

/** Fits a logistic regression by gradient descent to the recordings labelled `bark` or `none`. */
export function fitBarkModel(recordings: readonly LabelledSounds[]): BarkModel {
  const examples = recordings
    .filter(({ sign }) => sign === 'bark' || sign === 'none')
    .flatMap(buildExamples);
  const model = {
    intercept: 0,
    weights: {
      length: 0,
      centroid: 0,
      periodicity: 0,
      lowBand: 0,
      highBand: 0,
    },
  };
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    const residuals = examples.map(({ features, isBark, weight }) => {
      const probability =
        1 / (1 + Math.exp(-scoreBarkFeatures(features, model)));
      return { features, error: weight * (probability - Number(isBark)) };
    });
    model.intercept -= LEARNING_RATE * sumBy(residuals, ({ error }) => error);
    for (const name of BARK_FEATURE_NAMES) {
      const gradient = sumBy(
        residuals,
        ({ features, error }) => error * features[name],
      );
      model.weights[name] -=
        LEARNING_RATE * (gradient + L2_PENALTY * model.weights[name]);
    }
  }
  return model;
}
