import {
  applyConvolution,
  type Convolution,
  type FeatureMap,
} from './convolution';
import { HOP_SEC, type MelSpectrum } from './melSpectrum';
import { buildNetworkInput } from './networkInput';
import trainedModel from './trainedModel.json';

/** In the order of the network's outputs. */
export const VOCAL_SIGNS = ['bark', 'howl', 'whine'] as const;
export const FRAMES_PER_STEP = 4;
export const STEP_SEC = FRAMES_PER_STEP * HOP_SEC;

/** The network's output for `STEP_SEC` of audio. */
export interface StepPrediction {
  /** The log odds of any dog sound. */
  dogLogit: number;
  /** One per `VOCAL_SIGNS`. */
  signLogits: number[];
}

/** The stored weights are base64 8-bit integers, with one scale per filter. */
function decodeConvolution({
  time,
  frequency,
  biases,
  scales,
  weights,
}: typeof trainedModel.outputLayer): Convolution {
  const quantizedWeights = new Int8Array(Buffer.from(weights, 'base64'));
  const filterLength = quantizedWeights.length / scales.length;
  return {
    time,
    frequency,
    biases,
    weights: Float64Array.from(
      quantizedWeights,
      (weight, index) =>
        weight * (scales[Math.floor(index / filterLength)] ?? 0),
    ),
  };
}

interface HiddenLayer {
  convolution: Convolution;
  isResidual: boolean;
  /** Reused for the next chunk, because V8 lets tens of MB of dead buffers accumulate. */
  outputValues?: Float32Array;
}

const HIDDEN_LAYERS: HiddenLayer[] = trainedModel.hiddenLayers.map(layer => ({
  convolution: decodeConvolution(layer),
  isResidual: layer.isResidual,
}));
const OUTPUT_LAYER = decodeConvolution(trainedModel.outputLayer);

function applyHiddenLayer(input: FeatureMap, layer: HiddenLayer): FeatureMap {
  const output = applyConvolution(input, layer.convolution, layer.outputValues);
  const { values } = output;
  layer.outputValues = values;
  for (let index = 0; index < values.length; index += 1) {
    const residual = layer.isResidual ? (input.values[index] ?? 0) : 0;
    values[index] = Math.max(0, (values[index] ?? 0) + residual);
  }
  return output;
}

/** Returns one prediction per `FRAMES_PER_STEP` of `spectra`. */
export function predictSteps(
  spectra: readonly MelSpectrum[],
): StepPrediction[] {
  const { frameCount, channelCount, values } = applyConvolution(
    HIDDEN_LAYERS.reduce(applyHiddenLayer, buildNetworkInput(spectra)),
    OUTPUT_LAYER,
  );
  return Array.from({ length: frameCount }, (_, step) => {
    const [dogLogit = 0, ...signLogits] = values.subarray(
      step * channelCount,
      (step + 1) * channelCount,
    );
    return { dogLogit, signLogits };
  });
}
