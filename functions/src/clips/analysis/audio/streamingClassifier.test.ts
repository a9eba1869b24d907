import { createSeededRandom } from '@doorstep/core/testing';
import { predictSteps, STEP_SAMPLE_COUNT } from './network';
import {
  CHUNK_STEP_COUNT,
  CONTEXT_STEP_COUNT,
  StreamingClassifier,
} from './streamingClassifier';

/** Returns white noise whose level changes at every step. */
function generateNoiseSteps(stepCount) {
  const getRandomValue = createSeededRandom(1);
  return Array.from({ length: stepCount }, () => {
    const amplitude = 2 ** (15 * getRandomValue());
    return Int16Array.from(
      { length: STEP_SAMPLE_COUNT },
      () => amplitude * (getRandomValue() - 0.5),
    );
  });
}

async function classifyStream(noiseSteps) {
  const steps = [];
  const classifier = new StreamingClassifier(step => steps.push(step));
  for (const samples of noiseSteps) {
    await classifier.pushSamples(Buffer.from(samples.buffer));
  }
  await classifier.flushSteps();
  return steps;
}

async function classifyAtOnce(noiseSteps) {
  const silence = new Int16Array(CONTEXT_STEP_COUNT * STEP_SAMPLE_COUNT);
  const steps = await predictSteps(
    Float32Array.from(
      [silence, ...noiseSteps, silence].flatMap(samples => [...samples]),
      sample => sample / 2 ** 15,
    ),
  );
  return steps.slice(CONTEXT_STEP_COUNT, -CONTEXT_STEP_COUNT);
}

it('gives the same logits across a chunk boundary as for the whole stream', async () => {
  const noiseSteps = generateNoiseSteps(CHUNK_STEP_COUNT);
  const expectedSteps = await classifyAtOnce(noiseSteps);
  const steps = await classifyStream(noiseSteps);
  expect(steps.map(step => step.dogLogit)).toEqual(
    expectedSteps.map(step => expect.closeTo(step.dogLogit, 4)),
  );
});

it.each([0, 1, CHUNK_STEP_COUNT - CONTEXT_STEP_COUNT])(
  'reports each of %i steps once',
  async stepCount => {
    expect(await classifyStream(generateNoiseSteps(stepCount))).toHaveLength(
      stepCount,
    );
  },
);
