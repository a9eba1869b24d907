import path from 'node:path';
import type { InferenceSession } from 'onnxruntime-node';

// These describe the model that scripts/audioModel/export.py writes.
export const SAMPLE_RATE_HZ = 16_000;
export const STEP_SAMPLE_COUNT = 1280;
export const STEP_SEC = STEP_SAMPLE_COUNT / SAMPLE_RATE_HZ;
export const VOCAL_SIGNS = ['bark', 'howl', 'whine'] as const;
/** The functions build copies the file next to its bundle. */
export const MODEL_PATH = path.join(__dirname, 'dogSounds.onnx');

/** The network's output for `STEP_SEC` of audio. */
export interface AudioStep {
  /** The mean square amplitude in 60–7,000 Hz. */
  totalPower: number;
  /** The same in 250–3,800 Hz, which excludes engines, footsteps and hiss. */
  vocalPower: number;
  /** The log odds of any dog sound. */
  dogLogit: number;
  /** One per `VOCAL_SIGNS`. */
  signLogits: number[];
}

let sessionPromise: Promise<InferenceSession> | undefined;

/** `samples` holds a whole number of steps, with full scale at 1. */
export async function predictSteps(
  samples: Float32Array,
): Promise<AudioStep[]> {
  // Every function shares one bundle, and only those that read a clip need the runtime.
  const runtime = await import('onnxruntime-node');
  sessionPromise ??= runtime.InferenceSession.create(MODEL_PATH, {
    // ffmpeg uses the other cores.
    intraOpNumThreads: 1,
  });
  const session = await sessionPromise;
  const { steps } = await session.run({ samples: new runtime.Tensor(samples) });
  if (!(steps?.data instanceof Float32Array)) {
    throw new Error(`${MODEL_PATH} must have a float32 output named steps`);
  }
  const { data, dims } = steps;
  const [rowCount = 0, columnCount = 0] = dims;
  return Array.from({ length: rowCount }, (_, row) => {
    const [totalPower = 0, vocalPower = 0, dogLogit = 0, ...signLogits] =
      data.subarray(row * columnCount, (row + 1) * columnCount);
    return { totalPower, vocalPower, dogLogit, signLogits };
  });
}
