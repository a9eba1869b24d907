import { HOP_SAMPLE_COUNT, MelAnalyzer, SAMPLE_RATE_HZ } from './melSpectrum';
import { predictSteps } from './network';
import { chirpLogits } from './trainedModel.json';

const MAX_QUANTIZATION_ERROR = 0.25;

/** The signal of `compute_chirp_logits` in scripts/audioModel/train.py. */
function analyzeChirp() {
  const analyzer = new MelAnalyzer();
  const samples = Int16Array.from(
    { length: 3 * SAMPLE_RATE_HZ },
    (_, index) => {
      const timeSec = index / SAMPLE_RATE_HZ;
      return Math.round(
        2 ** 15 * 0.1 * Math.sin(3000 * timeSec ** 2) * Math.sin(5 * timeSec),
      );
    },
  );
  return Array.from(
    { length: samples.length / HOP_SAMPLE_COUNT },
    (_, frame) => {
      const hop = samples.slice(
        frame * HOP_SAMPLE_COUNT,
        (frame + 1) * HOP_SAMPLE_COUNT,
      );
      return analyzer.analyzeHop(Buffer.from(hop.buffer));
    },
  );
}

it('reproduces the logits that the training script computed', () => {
  const steps = predictSteps(analyzeChirp());
  const errors = chirpLogits.map((logit, index) =>
    Math.abs(steps[index].dogLogit - logit),
  );
  expect(Math.max(...errors)).toBeLessThan(MAX_QUANTIZATION_ERROR);
  expect(steps).toHaveLength(chirpLogits.length);
});
