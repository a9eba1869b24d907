import { getQuantile } from '../statistics';

export const FRAME_WIDTH = 64;
export const FRAME_HEIGHT = 48;

const LUMA_LEVEL_COUNT = 256;
const LUMA_BIN_WIDTH = 8;
const MIN_LUMA_CHANGE = 12;
const NOISE_MULTIPLIER = 5;
const MIN_VISIBLE_LUMA = 30;
const MIN_VISIBLE_FRACTION = 0.2;

export interface FrameDifference {
  changedFraction: number;
  /** Centroid of the changed pixels, as fractions of the frame's size. */
  centroidX: number;
  centroidY: number;
}

export function isDarkFrame(frame: Uint8Array): boolean {
  const visibleCount = frame.reduce(
    (count, luma) => count + (luma >= MIN_VISIBLE_LUMA ? 1 : 0),
    0,
  );
  return visibleCount < frame.length * MIN_VISIBLE_FRACTION;
}

/** An exposure change shifts all pixels of equal luma alike, so each luma bin's median shift is subtracted. */
function getResiduals(previous: Uint8Array, current: Uint8Array): number[] {
  const getShift = (luma: number, index: number): number =>
    (current[index] ?? 0) - luma;
  const getBin = (luma: number): number => Math.floor(luma / LUMA_BIN_WIDTH);
  const shiftsByBin = Array.from(
    { length: LUMA_LEVEL_COUNT / LUMA_BIN_WIDTH },
    (): number[] => [],
  );
  previous.forEach((luma, index) =>
    shiftsByBin[getBin(luma)]?.push(getShift(luma, index)),
  );
  const medianShifts = shiftsByBin.map(shifts => getQuantile(shifts, 0.5));
  return Array.from(previous).map((luma, index) =>
    Math.abs(getShift(luma, index) - (medianShifts[getBin(luma)] ?? 0)),
  );
}

/** Both frames hold `FRAME_WIDTH` × `FRAME_HEIGHT` luma values. */
export function compareFrames(
  previous: Uint8Array,
  current: Uint8Array,
): FrameDifference {
  const residuals = getResiduals(previous, current);
  const threshold = Math.max(
    MIN_LUMA_CHANGE,
    getQuantile(residuals, 0.5) * NOISE_MULTIPLIER,
  );
  let changedCount = 0;
  let columnSum = 0;
  let rowSum = 0;
  const isChanged = (index: number): boolean =>
    (residuals[index] ?? 0) >= threshold;
  residuals.forEach((_, index) => {
    // Noise changes isolated pixels; an object also changes the adjacent ones.
    if (
      isChanged(index) &&
      (isChanged(index - 1) || isChanged(index + 1)) &&
      (isChanged(index - FRAME_WIDTH) || isChanged(index + FRAME_WIDTH))
    ) {
      changedCount += 1;
      columnSum += index % FRAME_WIDTH;
      rowSum += Math.floor(index / FRAME_WIDTH);
    }
  });
  return {
    changedFraction: changedCount / residuals.length,
    centroidX: columnSum / Math.max(1, changedCount) / FRAME_WIDTH,
    centroidY: rowSum / Math.max(1, changedCount) / FRAME_HEIGHT,
  };
}
