import {
  ID_LENGTH,
  MAX_WEIGHT,
  RADIX,
  type EncodedModel,
} from '../../packages/core/src/safety/classifier/linearModel';
import type { QuantizedModel } from './logisticRegression';

const THRESHOLD_DECIMAL_COUNT = 2;

/** Folds `scale`, `bias` and `minLogOdds` into one threshold on the integer weights’ score. */
export function encodeModel(
  { weights, scale, bias }: QuantizedModel,
  minLogOdds: number,
): EncodedModel {
  return {
    threshold: Number(
      ((minLogOdds - bias) / scale).toFixed(THRESHOLD_DECIMAL_COUNT),
    ),
    weights: [...weights]
      .map(
        ([id, weight]) =>
          id.toString(RADIX).padStart(ID_LENGTH, '0') +
          (weight + MAX_WEIGHT).toString(RADIX),
      )
      .sort()
      .join(''),
  };
}
