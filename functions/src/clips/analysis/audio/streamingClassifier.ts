import { predictSteps, STEP_SAMPLE_COUNT, type AudioStep } from './network';

/** Bounds the memory that a long clip uses. */
export const CHUNK_STEP_COUNT = 400;
/** Covers the network's receptive field and its input normalization on one side of a step. */
export const CONTEXT_STEP_COUNT = 40;
const CONTEXT_SAMPLE_COUNT = CONTEXT_STEP_COUNT * STEP_SAMPLE_COUNT;
export const BYTES_PER_SAMPLE = 2;
const FULL_SCALE = 2 ** 15;

/**
 * Runs the network on overlapping chunks, with the same result as on the whole stream.
 * Silence is the context of the stream's first and last steps.
 */
export class StreamingClassifier {
  private readonly samples = new Float32Array(
    CHUNK_STEP_COUNT * STEP_SAMPLE_COUNT,
  );
  private sampleCount = CONTEXT_SAMPLE_COUNT;
  private readonly onStep: (step: AudioStep) => void;

  constructor(onStep: (step: AudioStep) => void) {
    this.onStep = onStep;
  }

  /** `pcm` holds the next `STEP_SAMPLE_COUNT` signed 16-bit little-endian samples. */
  async pushSamples(pcm: Buffer): Promise<void> {
    const { samples } = this;
    for (let offset = 0; offset < pcm.length; offset += BYTES_PER_SAMPLE) {
      samples[this.sampleCount] = pcm.readInt16LE(offset) / FULL_SCALE;
      this.sampleCount += 1;
    }
    if (this.sampleCount === samples.length) {
      await this.classifyChunk(samples);
      this.sampleCount = 2 * CONTEXT_SAMPLE_COUNT;
      samples.copyWithin(0, -this.sampleCount);
    }
  }

  /** Call it once, at the end of the stream. */
  async flushSteps(): Promise<void> {
    const chunk = new Float32Array(this.sampleCount + CONTEXT_SAMPLE_COUNT);
    chunk.set(this.samples.subarray(0, this.sampleCount));
    await this.classifyChunk(chunk);
  }

  private async classifyChunk(chunk: Float32Array): Promise<void> {
    const steps = await predictSteps(chunk);
    steps
      .slice(CONTEXT_STEP_COUNT, -CONTEXT_STEP_COUNT)
      .forEach(step => this.onStep(step));
  }
}
