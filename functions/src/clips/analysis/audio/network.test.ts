import { predictSteps, SAMPLE_RATE_HZ, STEP_SAMPLE_COUNT } from './network';

const STEP_COUNT = 10;
const AMPLITUDE = 0.5;
const MEAN_SQUARE = AMPLITUDE ** 2 / 2;

function predictTone(frequencyHz) {
  return predictSteps(
    Float32Array.from(
      { length: STEP_COUNT * STEP_SAMPLE_COUNT },
      (_, index) =>
        AMPLITUDE *
        Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ),
    ),
  );
}

it('returns one step per STEP_SAMPLE_COUNT samples', async () => {
  expect(await predictTone(1000)).toHaveLength(STEP_COUNT);
});

it.each([150, 1000, 6000])(
  'measures the total power of a %i Hz tone',
  async frequencyHz => {
    const steps = await predictTone(frequencyHz);
    expect(steps.at(-1).totalPower).toBeCloseTo(MEAN_SQUARE, 3);
  },
);

it.each([
  [150, 0],
  [1000, MEAN_SQUARE],
  [6000, 0],
])('gives a %i Hz tone the vocal power %d', async (frequencyHz, expected) => {
  const steps = await predictTone(frequencyHz);
  expect(steps.at(-1).vocalPower).toBeCloseTo(expected, 3);
});
