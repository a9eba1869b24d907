import FFT from 'fft.js';

export const SAMPLE_RATE_HZ = 16_000;
export const HOP_SAMPLE_COUNT = 250;
export const HOP_SEC = HOP_SAMPLE_COUNT / SAMPLE_RATE_HZ;

const FFT_SIZE = 512;
const BIN_WIDTH_HZ = SAMPLE_RATE_HZ / FFT_SIZE;
const LOW_BAND_START_BIN = Math.round(60 / BIN_WIDTH_HZ);
const VOCAL_BAND_START_BIN = 250 / BIN_WIDTH_HZ;
const HIGH_BAND_START_BIN = 4000 / BIN_WIDTH_HZ;
const MIN_PITCH_LAG = SAMPLE_RATE_HZ / 4000;
const MAX_PITCH_LAG = SAMPLE_RATE_HZ / 80;
/** Multiples of the period correlate as well as the period, so a longer lag must be clearly better. */
const LONGER_LAG_MARGIN = 0.02;
const MIN_POWER = 1e-12;
/** Converts a one-sided, Hann-windowed spectrum to mean square amplitude. */
const POWER_SCALE = 16 / (3 * FFT_SIZE ** 2);

const HANN_WINDOW = Float64Array.from(
  { length: FFT_SIZE },
  (_, index) => Math.sin((Math.PI * index) / FFT_SIZE) ** 2,
);
const WINDOW_AUTOCORRELATION = HANN_WINDOW.map((_, lag) =>
  HANN_WINDOW.reduce(
    (sum, weight, index) =>
      sum + weight * (HANN_WINDOW[(index + lag) % FFT_SIZE] ?? 0),
    0,
  ),
);

interface Pitch {
  pitchHz: number;
  /** Normalized autocorrelation at the pitch period: about 1 for a tone, under 0.4 for noise. */
  periodicity: number;
}

export interface BandPowers {
  /** 60–250 Hz: engines, footsteps and the fundamental of speech. */
  lowPower: number;
  /** 250–4,000 Hz. */
  vocalPower: number;
  /** 4,000–8,000 Hz: clicks, hiss and sneezes. */
  highPower: number;
}

export interface AudioFrame extends BandPowers, Pitch {
  /** Spectral centroid of the vocal band. */
  centroidHz: number;
}

export function convertToDecibels(power: number): number {
  return 10 * Math.log10(Math.max(power, MIN_POWER));
}

export function combineBandPowers(
  items: readonly BandPowers[],
  combine: (powers: number[]) => number,
): BandPowers {
  return {
    lowPower: combine(items.map(item => item.lowPower)),
    vocalPower: combine(items.map(item => item.vocalPower)),
    highPower: combine(items.map(item => item.highPower)),
  };
}

/** `autocorrelation` interleaves real and imaginary parts. */
function estimatePitch(autocorrelation: Float64Array): Pitch {
  const getCorrelation = (lag: number): number =>
    (autocorrelation[2 * lag] ?? 0) / (WINDOW_AUTOCORRELATION[lag] ?? 1);
  const pitch: Pitch = { pitchHz: 0, periodicity: 0 };
  for (let lag = MIN_PITCH_LAG; lag <= MAX_PITCH_LAG; lag += 1) {
    const previous = getCorrelation(lag - 1);
    const current = getCorrelation(lag);
    const next = getCorrelation(lag + 1);
    if (current > previous && current >= next) {
      // Parabolic interpolation of the local maximum.
      const offset = (next - previous) / (2 * (2 * current - previous - next));
      const periodicity =
        (current + ((next - previous) * offset) / 4) / getCorrelation(0);
      if (periodicity > pitch.periodicity + LONGER_LAG_MARGIN) {
        pitch.periodicity = periodicity;
        pitch.pitchHz = SAMPLE_RATE_HZ / (lag + offset);
      }
    }
  }
  return pitch;
}

/** Computes the features of overlapping 32 ms windows, reusing its buffers. */
export class AudioFrameAnalyzer {
  private readonly fft = new FFT(FFT_SIZE);
  private readonly samples = new Float64Array(FFT_SIZE);
  private readonly windowedSamples = new Float64Array(FFT_SIZE);
  private readonly spectrum = new Float64Array(2 * FFT_SIZE);
  private readonly vocalSpectrum = new Float64Array(FFT_SIZE);
  private readonly autocorrelation = new Float64Array(2 * FFT_SIZE);

  /** `hop` holds the next `HOP_SAMPLE_COUNT` signed 16-bit little-endian samples. */
  analyzeHop(hop: Buffer): AudioFrame {
    this.updateSpectrum(hop);
    let lowPower = 0;
    let vocalPower = MIN_POWER;
    let highPower = 0;
    let weightedBinSum = 0;
    for (let bin = LOW_BAND_START_BIN; bin < FFT_SIZE / 2; bin += 1) {
      const real = this.spectrum[2 * bin] ?? 0;
      const imaginary = this.spectrum[2 * bin + 1] ?? 0;
      const power = (real * real + imaginary * imaginary) * POWER_SCALE;
      if (bin < VOCAL_BAND_START_BIN) {
        lowPower += power;
      } else if (bin < HIGH_BAND_START_BIN) {
        vocalPower += power;
        weightedBinSum += power * bin;
        this.vocalSpectrum[bin] = power;
      } else {
        highPower += power;
      }
    }
    // Wiener–Khinchin theorem: the transform of a power spectrum is the autocorrelation.
    this.fft.realTransform(this.autocorrelation, this.vocalSpectrum);
    const { pitchHz, periodicity } = estimatePitch(this.autocorrelation);
    const centroidHz = (weightedBinSum / vocalPower) * BIN_WIDTH_HZ;
    return {
      lowPower,
      vocalPower,
      highPower,
      centroidHz,
      pitchHz,
      periodicity,
    };
  }

  private updateSpectrum(hop: Buffer): void {
    const { samples, windowedSamples } = this;
    samples.copyWithin(0, HOP_SAMPLE_COUNT);
    for (let index = 0; index < HOP_SAMPLE_COUNT; index += 1) {
      samples[FFT_SIZE - HOP_SAMPLE_COUNT + index] =
        hop.readInt16LE(2 * index) / 2 ** 15;
    }
    for (let index = 0; index < FFT_SIZE; index += 1) {
      windowedSamples[index] =
        (samples[index] ?? 0) * (HANN_WINDOW[index] ?? 0);
    }
    this.fft.realTransform(this.spectrum, windowedSamples);
  }
}
