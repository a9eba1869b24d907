import { createSeededRandom } from '@doorstep/core/testing';
import { BAND_COUNT } from './melSpectrum';
import { FRAMES_PER_STEP, predictSteps } from './network';
import {
  CHUNK_FRAME_COUNT,
  SILENT_CONTEXT,
  StreamingClassifier,
} from './streamingClassifier';

function generateSpectra(frameCount) {
  const getRandomValue = createSeededRandom(1);
  return Array.from({ length: frameCount }, () => {
    const gain = 10 ** (-8 * getRandomValue());
    return Array.from({ length: BAND_COUNT }, () => gain * getRandomValue());
  });
}

function classifyStream(spectra) {
  const steps = [];
  const classifier = new StreamingClassifier(step => steps.push(step));
  spectra.forEach(spectrum => classifier.pushSpectrum(spectrum));
  classifier.flushSteps();
  return steps;
}

it('gives the same logits across a chunk boundary as for the whole stream', () => {
  const spectra = generateSpectra(CHUNK_FRAME_COUNT);
  const contextStepCount = SILENT_CONTEXT.length / FRAMES_PER_STEP;
  const expectedSteps = predictSteps([
    ...SILENT_CONTEXT,
    ...spectra,
    ...SILENT_CONTEXT,
  ]).slice(contextStepCount, -contextStepCount);
  expect(classifyStream(spectra).map(step => step.dogLogit)).toEqual(
    expectedSteps.map(step => expect.closeTo(step.dogLogit, 4)),
  );
});

it.each([
  [0, 0],
  [1, 1],
  [FRAMES_PER_STEP, 1],
  [FRAMES_PER_STEP + 1, 2],
])('maps %i frames to %i steps', (frameCount, stepCount) => {
  expect(classifyStream(generateSpectra(frameCount))).toHaveLength(stepCount);
});
