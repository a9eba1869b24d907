import {
  MAX_PREDEPARTURE_LEVEL,
  MAX_TARGET_SEC,
  MIN_TARGET_SEC,
} from '@doorstep/core';

const MINUTE_SEC = 60;
const HOUR_SEC = 3600;
const LINEAR_STEPS_SEC = [5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600];
const LARGEST_STEP_SEC = 6 * HOUR_SEC;
const MAX_LINEAR_INTERVAL_COUNT = 5;

const LOG_TICKS_SEC = [0, 10, 60, 300, 1200, 3600, MAX_TARGET_SEC];
/** With this divisor, `log1p` spaces `LOG_TICKS_SEC` almost evenly. */
const LOG_DIVISOR_SEC = 5;
const MIN_LOG_RANGE_SEC = 600;
const NEAR_BASELINE_FRACTION = 0.04;
const MAX_NEAR_BASELINE_SHARE = 0.25;

export interface ValueAxis {
  /** Lowest first. */
  ticks: { value: number; label: string }[];
  /** Maps `value` to 0 at the baseline and 1 at the top. */
  getFraction(value: number): number;
}

/** Formats `valueSec` in the unit of `stepSec`, so that one axis does not mix units. */
function formatTick(valueSec: number, stepSec: number): string {
  if (valueSec === 0) {
    return '0';
  }
  if (stepSec >= HOUR_SEC) {
    return `${valueSec / HOUR_SEC} h`;
  }
  return stepSec >= MINUTE_SEC
    ? `${valueSec / MINUTE_SEC} min`
    : `${valueSec} s`;
}

function buildLinearAxis(maxSec: number): ValueAxis {
  const stepSec =
    LINEAR_STEPS_SEC.find(step => maxSec <= step * MAX_LINEAR_INTERVAL_COUNT) ??
    LARGEST_STEP_SEC;
  const intervalCount = Math.ceil(maxSec / stepSec);
  return {
    ticks: Array.from({ length: intervalCount + 1 }, (_, index) => ({
      value: index * stepSec,
      label: formatTick(index * stepSec, stepSec),
    })),
    getFraction: valueSec => valueSec / (intervalCount * stepSec),
  };
}

function buildLogAxis(maxSec: number): ValueAxis {
  const topSec = LOG_TICKS_SEC.find(tickSec => tickSec >= maxSec) ?? maxSec;
  return {
    ticks: LOG_TICKS_SEC.filter(tickSec => tickSec <= topSec).map(value => ({
      value,
      label: formatTick(value, value),
    })),
    getFraction: valueSec =>
      Math.log1p(valueSec / LOG_DIVISOR_SEC) /
      Math.log1p(topSec / LOG_DIVISOR_SEC),
  };
}

/** The axis is logarithmic when a linear one would flatten many of `valuesSec` onto the baseline. */
export function buildDurationAxis(valuesSec: readonly number[]): ValueAxis {
  const maxSec = Math.max(MIN_TARGET_SEC, ...valuesSec);
  const nearBaselineCount = valuesSec.filter(
    valueSec => valueSec < maxSec * NEAR_BASELINE_FRACTION,
  ).length;
  return maxSec > MIN_LOG_RANGE_SEC &&
    nearBaselineCount > valuesSec.length * MAX_NEAR_BASELINE_SHARE
    ? buildLogAxis(maxSec)
    : buildLinearAxis(maxSec);
}

export const LEVEL_AXIS: ValueAxis = {
  ticks: Array.from({ length: MAX_PREDEPARTURE_LEVEL }, (_, index) => ({
    value: index + 1,
    label: `Level ${index + 1}`,
  })),
  getFraction: level => (level - 1) / (MAX_PREDEPARTURE_LEVEL - 1),
};
