import type { FeatureMap } from './convolution';
import { BAND_COUNT, convertToDecibels, type MelSpectrum } from './melSpectrum';

// The model is trained on the same input: see scripts/audioModel/features.py.
/** A frame is normalized by the frames at most this far from it. */
const NORMALIZATION_RADIUS = 50;
const MIN_PEAK_DB = -55;
const DYNAMIC_RANGE_DB = 50;
const INPUT_SCALE_DB = 20;
const CHANNEL_COUNT = 2;

/** Returns the start and the exclusive end of the frames that normalize `frame`. */
function getWindow(frame: number, frameCount: number): [number, number] {
  return [
    Math.max(0, frame - NORMALIZATION_RADIUS),
    Math.min(frameCount, frame + NORMALIZATION_RADIUS + 1),
  ];
}

function computeFloorsDb(spectra: readonly MelSpectrum[]): number[] {
  const peaksDb = spectra.map(spectrum =>
    convertToDecibels(Math.max(...spectrum)),
  );
  return peaksDb.map((_, frame) => {
    const nearbyPeaksDb = peaksDb.slice(...getWindow(frame, spectra.length));
    return Math.max(MIN_PEAK_DB, ...nearbyPeaksDb) - DYNAMIC_RANGE_DB;
  });
}

/**
 * Channel 0 is the level relative to the nearby peak, which removes the gain. Channel 1
 * is the level relative to the band's nearby mean, which removes stationary sound.
 */
export function buildNetworkInput(spectra: readonly MelSpectrum[]): FeatureMap {
  const frameCount = spectra.length;
  const floorsDb = computeFloorsDb(spectra);
  const values = new Float32Array(frameCount * BAND_COUNT * CHANNEL_COUNT);
  for (let band = 0; band < BAND_COUNT; band += 1) {
    const levelsDb = floorsDb.map((floorDb, frame) =>
      Math.max(floorDb, convertToDecibels(spectra[frame]?.[band] ?? 0)),
    );
    const prefixSums = new Float64Array(frameCount + 1);
    levelsDb.forEach((levelDb, frame) => {
      prefixSums[frame + 1] = (prefixSums[frame] ?? 0) + levelDb;
    });
    levelsDb.forEach((levelDb, frame) => {
      const [start, end] = getWindow(frame, frameCount);
      const meanDb =
        ((prefixSums[end] ?? 0) - (prefixSums[start] ?? 0)) / (end - start);
      const offset = (frame * BAND_COUNT + band) * CHANNEL_COUNT;
      values[offset] = (levelDb - (floorsDb[frame] ?? 0)) / INPUT_SCALE_DB;
      values[offset + 1] = (levelDb - meanDb) / INPUT_SCALE_DB;
    });
  }
  return {
    frameCount,
    bandCount: BAND_COUNT,
    channelCount: CHANNEL_COUNT,
    values,
  };
}
