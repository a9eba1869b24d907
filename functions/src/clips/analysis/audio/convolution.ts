export interface FeatureMap {
  frameCount: number;
  bandCount: number;
  channelCount: number;
  /** In the order frame, band, channel. */
  values: Float32Array;
}

/** The fields mean what they do in PyTorch's `Conv2d`. */
export interface ConvolutionAxis {
  kernelSize: number;
  stride: number;
  padding: number;
  dilation: number;
}

export interface Convolution {
  time: ConvolutionAxis;
  frequency: ConvolutionAxis;
  /** One per filter. The filter count is a multiple of `FILTERS_PER_PASS`. */
  biases: readonly number[];
  /** In the order filter, time, frequency, input channel. */
  weights: Float64Array;
}

/** The nonzero input values under the kernel. A ReLU leaves many zeros, which cost nothing here. */
interface SparsePatch {
  valueCount: number;
  values: Float64Array;
  /** The index of each value's weight in a filter. */
  weightIndices: Int32Array;
}

const FILTERS_PER_PASS = 4;

function getOutputSize(
  inputSize: number,
  { kernelSize, stride, padding, dilation }: ConvolutionAxis,
): number {
  return Math.ceil(
    (inputSize + 2 * padding - dilation * (kernelSize - 1)) / stride,
  );
}

function getInputIndex(
  outputIndex: number,
  kernelIndex: number,
  { stride, padding, dilation }: ConvolutionAxis,
): number {
  return outputIndex * stride + kernelIndex * dilation - padding;
}

function fillPatch(
  { frameCount, bandCount, channelCount, values }: FeatureMap,
  { time, frequency }: Convolution,
  outputFrame: number,
  outputBand: number,
  patch: SparsePatch,
): void {
  let valueCount = 0;
  for (let row = 0; row < time.kernelSize; row += 1) {
    const frame = getInputIndex(outputFrame, row, time);
    for (let column = 0; column < frequency.kernelSize; column += 1) {
      const band = getInputIndex(outputBand, column, frequency);
      if (frame < 0 || frame >= frameCount || band < 0 || band >= bandCount) {
        continue;
      }
      const inputOffset = (frame * bandCount + band) * channelCount;
      const weightOffset = (row * frequency.kernelSize + column) * channelCount;
      for (let channel = 0; channel < channelCount; channel += 1) {
        const value = values[inputOffset + channel] ?? 0;
        patch.values[valueCount] = value;
        patch.weightIndices[valueCount] = weightOffset + channel;
        valueCount += Number(value !== 0);
      }
    }
  }
  patch.valueCount = valueCount;
}

/** Most of a reading's time is spent here. Independent sums let the processor overlap the additions. */
function applyFilters(
  { valueCount, values, weightIndices }: SparsePatch,
  { biases, weights }: Convolution,
  output: Float32Array,
  outputOffset: number,
): void {
  const { length } = values;
  for (let filter = 0; filter < biases.length; filter += FILTERS_PER_PASS) {
    let sum0 = biases[filter] ?? 0;
    let sum1 = biases[filter + 1] ?? 0;
    let sum2 = biases[filter + 2] ?? 0;
    let sum3 = biases[filter + 3] ?? 0;
    for (let index = 0; index < valueCount; index += 1) {
      const value = values[index] ?? 0;
      const weightIndex = filter * length + (weightIndices[index] ?? 0);
      sum0 += value * (weights[weightIndex] ?? 0);
      sum1 += value * (weights[weightIndex + length] ?? 0);
      sum2 += value * (weights[weightIndex + 2 * length] ?? 0);
      sum3 += value * (weights[weightIndex + 3 * length] ?? 0);
    }
    output[outputOffset + filter] = sum0;
    output[outputOffset + filter + 1] = sum1;
    output[outputOffset + filter + 2] = sum2;
    output[outputOffset + filter + 3] = sum3;
  }
}

/** Overwrites `reusableValues` when it has the output's length, and otherwise allocates. */
export function applyConvolution(
  input: FeatureMap,
  convolution: Convolution,
  reusableValues?: Float32Array,
): FeatureMap {
  const frameCount = getOutputSize(input.frameCount, convolution.time);
  const bandCount = getOutputSize(input.bandCount, convolution.frequency);
  const channelCount = convolution.biases.length;
  const valueCount = frameCount * bandCount * channelCount;
  const values =
    reusableValues?.length === valueCount
      ? reusableValues
      : new Float32Array(valueCount);
  const filterLength = convolution.weights.length / channelCount;
  const patch = {
    valueCount: 0,
    values: new Float64Array(filterLength),
    weightIndices: new Int32Array(filterLength),
  };
  for (let frame = 0; frame < frameCount; frame += 1) {
    for (let band = 0; band < bandCount; band += 1) {
      fillPatch(input, convolution, frame, band, patch);
      applyFilters(
        patch,
        convolution,
        values,
        (frame * bandCount + band) * channelCount,
      );
    }
  }
  return { frameCount, bandCount, channelCount, values };
}
