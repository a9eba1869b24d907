import { MAX_TARGET_SEC, MIN_TARGET_SEC } from '../model/limits';

const INCREASE_PERCENT = 115;
const MIN_INCREASE_SEC = 5;
const DECREASE_PERCENT = 80;

export function clampTarget(durationSec: number): number {
  return Math.min(MAX_TARGET_SEC, Math.max(MIN_TARGET_SEC, durationSec));
}

/** Returns `percent`% of `durationSec`, rounded half up. */
export function scaleDuration(durationSec: number, percent: number): number {
  // Integer arithmetic: 50 * 1.15 evaluates to 57.499… and would round down.
  return Math.floor((durationSec * percent + 50) / 100);
}

export function increaseTarget(targetSec: number): number {
  return clampTarget(
    Math.max(
      targetSec + MIN_INCREASE_SEC,
      scaleDuration(targetSec, INCREASE_PERCENT),
    ),
  );
}

export function decreaseTarget(lastCalmAbsenceSec: number): number {
  return clampTarget(scaleDuration(lastCalmAbsenceSec, DECREASE_PERCENT));
}
