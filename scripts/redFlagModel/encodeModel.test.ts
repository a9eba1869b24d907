import { PROPERTY_OPTIONS } from '@doorstep/core/testing/arbitraries';
import fc from 'fast-check';
import {
  decodeWeights,
  FEATURE_ID_COUNT,
  MAX_WEIGHT,
} from '../../packages/core/src/safety/classifier/linearModel';
import { encodeModel } from './encodeModel';

it('encodes weights that decodeWeights restores', () => {
  const entryArbitrary = fc.tuple(
    fc.nat(FEATURE_ID_COUNT - 1),
    fc.integer({ min: -MAX_WEIGHT, max: MAX_WEIGHT }),
  );
  fc.assert(
    fc.property(fc.array(entryArbitrary), entries => {
      const weights = new Map(entries);
      const encodedModel = encodeModel({ weights, scale: 1, bias: 0 }, 0);
      expect(decodeWeights(encodedModel.weights)).toEqual(weights);
    }),
    PROPERTY_OPTIONS,
  );
});

it('converts minLogOdds to the scale of the integer weights', () => {
  const model = { weights: new Map(), scale: 0.5, bias: -3 };
  expect(encodeModel(model, 1).threshold).toBe(8);
});
