import { RED_FLAGS, type RedFlag } from '../../model/enums';
import type { IndexedText } from '../matching/types';
import { extractPassageFeatures } from './features';
import { decodeWeights, scorePassage, type Weights } from './linearModel';
import { TRAINED_MODELS } from './trainedModels';

// Weights are decoded on first use, which keeps the work out of app start-up.
const weightsCache: Partial<Record<RedFlag, Weights>> = {};

/** Returns the red flags whose model scores a passage of `text` above its threshold. */
export function classifyRedFlags(text: IndexedText): RedFlag[] {
  const passages = extractPassageFeatures(text);
  return RED_FLAGS.filter(redFlag =>
    passages.some(passage => {
      const { threshold, weights } = TRAINED_MODELS[redFlag];
      weightsCache[redFlag] ??= decodeWeights(weights);
      return scorePassage(passage, weightsCache[redFlag]) > threshold;
    }),
  );
}
