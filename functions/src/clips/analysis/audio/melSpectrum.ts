import FFT from 'fft.js';

// The model is trained on the same spectrum: see scripts/audioModel/features.py.
export const SAMPLE_RATE_HZ = 8000;
export const HOP_SAMPLE_COUNT = 160;
export const HOP_SEC = HOP_SAMPLE_COUNT / SAMPLE_RATE_HZ;
export const BAND_COUNT = 64;

const FFT_SIZE = 256;
const BIN_WIDTH_HZ = SAMPLE_RATE_HZ / FFT_SIZE;
const MIN_FREQUENCY_HZ = 60;
const MAX_FREQUENCY_HZ = 3800;
const MEL_BREAK_HZ = 700;
const MIN_POWER = 1e-12;
/** Converts a one-sided, Hann-windowed spectrum to mean square amplitude. */
const POWER_SCALE = 16 / (3 * FFT_SIZE ** 2);

const HANN_WINDOW = Float64Array.from(
  { length: FFT_SIZE },
  (_, index) => Math.sin((Math.PI * index) / FFT_SIZE) ** 2,
);

/** The power of one frame in each of `BAND_COUNT` mel bands. */
export type MelSpectrum = number[];

interface MelFilter {
  startBin: number;
  weights: Float64Array;
}

export function convertToDecibels(power: number): number {
  return 10 * Math.log10(Math.max(power, MIN_POWER));
}

function getBandCenterHz(band: number): number {
  const start = MEL_BREAK_HZ + MIN_FREQUENCY_HZ;
  const end = MEL_BREAK_HZ + MAX_FREQUENCY_HZ;
  return (
    start * (end / start) ** ((band + 1) / (BAND_COUNT + 1)) - MEL_BREAK_HZ
  );
}

/** Returns a triangular filter that ends at the centers of the adjacent bands. */
function buildMelFilter(band: number): MelFilter {
  const low = getBandCenterHz(band - 1) / BIN_WIDTH_HZ;
  const center = getBandCenterHz(band) / BIN_WIDTH_HZ;
  const high = getBandCenterHz(band + 1) / BIN_WIDTH_HZ;
  const startBin = Math.ceil(low);
  const weights = Float64Array.from(
    { length: Math.ceil(high) - startBin },
    (_, index) =>
      POWER_SCALE *
      Math.min(
        (startBin + index - low) / (center - low),
        (high - startBin - index) / (high - center),
      ),
  );
  return { startBin, weights };
}

const MEL_FILTERS = Array.from({ length: BAND_COUNT }, (_, band) =>
  buildMelFilter(band),
);

/** `spectrum` interleaves real and imaginary parts. */
function computeBandPower(
  spectrum: Float64Array,
  { startBin, weights }: MelFilter,
): number {
  let power = 0;
  for (let index = 0; index < weights.length; index += 1) {
    const real = spectrum[2 * (startBin + index)] ?? 0;
    const imaginary = spectrum[2 * (startBin + index) + 1] ?? 0;
    power += (real * real + imaginary * imaginary) * (weights[index] ?? 0);
  }
  return power;
}

/** Computes the spectra of overlapping 32 ms frames, reusing its buffers. */
export class MelAnalyzer {
  private readonly fft = new FFT(FFT_SIZE);
  private readonly samples = new Float64Array(FFT_SIZE);
  private readonly windowedSamples = new Float64Array(FFT_SIZE);
  private readonly spectrum = new Float64Array(2 * FFT_SIZE);

  /** `hop` holds the next `HOP_SAMPLE_COUNT` signed 16-bit little-endian samples. */
  analyzeHop(hop: Buffer): MelSpectrum {
    const { samples, windowedSamples, spectrum } = this;
    samples.copyWithin(0, HOP_SAMPLE_COUNT);
    for (let index = 0; index < HOP_SAMPLE_COUNT; index += 1) {
      samples[FFT_SIZE - HOP_SAMPLE_COUNT + index] =
        hop.readInt16LE(2 * index) / 2 ** 15;
    }
    for (let index = 0; index < FFT_SIZE; index += 1) {
      windowedSamples[index] =
        (samples[index] ?? 0) * (HANN_WINDOW[index] ?? 0);
    }
    this.fft.realTransform(spectrum, windowedSamples);
    return MEL_FILTERS.map(filter => computeBandPower(spectrum, filter));
  }
}
